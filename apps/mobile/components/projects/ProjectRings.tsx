import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ChipRow } from '@/components/ui/Choices';
import { Column } from '@/components/ui/Layout';
import { SectionLabel, Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useProjects } from '@/hooks/projects/useProjects';
import { usePages } from '@/hooks/workspaces/useWorkspace';
import { ProjectRing } from './ProjectCard';

const maxShown = 8;

/** Home's row of rings. Unfinished projects come first. */
export function ProjectRings() {
  const { t } = useTranslation(['projects', 'tasks']);
  const pages = usePages();
  const projects = (useProjects().data ?? [])
    .filter(({ archived, total }) => !archived && total > 0)
    .sort((a, b) => Number(a.done === a.total) - Number(b.done === b.total));
  if (projects.length === 0) return null;
  return (
    <Column gap="sm">
      <SectionLabel>{t('progress')}</SectionLabel>
      <ChipRow>
        {projects.slice(0, maxShown).map((project) => (
          <Card
            key={project.id}
            onPress={() => pages.open(`projects/${project.id}`)}
            style={styles.card}
          >
            <ProjectRing project={project} size={72} />
            <Column gap="none" style={styles.words}>
              <Text center variant="strong" numberOfLines={2}>
                {project.name}
              </Text>
              <Text center variant="caption" tone="secondary">
                {t('doneOf', { done: project.done, total: project.total })}
              </Text>
              {project.overdue > 0 && (
                <Text center variant="label" tone="danger">
                  {t('tasks:overdueCount', { number: project.overdue })}
                </Text>
              )}
            </Column>
          </Card>
        ))}
      </ChipRow>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { width: 140, alignItems: 'center', padding: space.md },
  words: { alignSelf: 'stretch' },
});
