import { atRiskFirst } from '@ttpm/domain/projects/forecast';
import type { Project } from '@ttpm/domain/projects/schemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { SectionLabel, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/constants/theme';
import { useProjects } from '@/hooks/projects/useProjects';
import { useFormat } from '@/hooks/ui/useFormat';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { usePages } from '@/hooks/workspaces/useWorkspace';
import { useForecastWords } from './forecastWords';
import { ProjectRing } from './ProjectParts';

function RingButton({ project }: { project: Project }) {
  const { t } = useTranslation(['projects', 'tasks']);
  const pages = usePages();
  const { brief, tone, isRisky } = useForecastWords()(project);
  const { done, total, overdue } = project;
  const state =
    !isRisky && overdue > 0
      ? ({ words: t('tasks:overdueCount', { number: overdue }), tone: 'danger' } as const)
      : { words: brief || t('doneOf', { done, total }), tone };
  return (
    <Touchable onPress={() => pages.open(`projects/${project.id}`)} style={styles.button}>
      <ProjectRing project={project} size={48} />
      <Column gap="none" style={styles.words}>
        <Text center variant="label" numberOfLines={1}>
          {project.name}
        </Text>
        <Text center variant="caption" tone={state.tone} numberOfLines={2}>
          {state.words}
        </Text>
      </Column>
    </Touchable>
  );
}

/** For a manager's Home: the projects most in trouble, on one line. Nothing if there are none. */
export function ProjectRings() {
  const { t } = useTranslation('projects');
  const today = useFormat().today();
  const maxShown = useIsWide() ? 5 : 3;
  const running = (useProjects().data ?? []).filter(
    ({ archived, total }) => !archived && total > 0,
  );
  if (running.length === 0) return null;
  return (
    <Card style={styles.card}>
      <SectionLabel>{t('progress')}</SectionLabel>
      <Row gap="xs" style={styles.rings}>
        {atRiskFirst(running, today)
          .slice(0, maxShown)
          .map((project) => (
            <RingButton key={project.id} project={project} />
          ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md },
  rings: { alignItems: 'flex-start' },
  button: { flex: 1, alignItems: 'center', gap: space.xs, borderRadius: radius.control },
  words: { alignSelf: 'stretch' },
});
