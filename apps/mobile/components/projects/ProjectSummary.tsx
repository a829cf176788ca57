import type { Project } from '@ttpm/domain/projects/schemas';
import { statuses } from '@ttpm/domain/tasks/schemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SyncMark } from '@/components/sync/SyncMark';
import { statusTones } from '@/components/tasks/status';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/theme';
import { useColors } from '@/hooks/ui/useColors';
import { ProjectCounts, ProjectFooter, ProjectRing } from './ProjectCard';

/** The bar shows done tasks first. */
const barOrder = [...statuses].reverse();

export function ProjectSummary({ project }: { project: Project }) {
  const { t } = useTranslation('tasks');
  const colors = useColors();
  const { total, done, inProgress } = project;
  const split = { todo: total - done - inProgress, in_progress: inProgress, done };
  return (
    <Card style={{ gap: space.md }}>
      <Row gap="lg">
        <ProjectRing project={project} size={72} />
        <Column gap="sm" grow>
          <ProjectCounts project={project} />
          <Row aria-hidden style={[styles.bar, { backgroundColor: colors.border }]}>
            {barOrder
              .filter((status) => split[status] > 0)
              .map((status) => (
                <View
                  key={status}
                  style={{ flex: split[status], backgroundColor: colors[statusTones[status]] }}
                />
              ))}
          </Row>
          <Row wrap style={styles.legend}>
            {barOrder.map((status) => (
              <Text key={status} variant="label" tone={statusTones[status]}>
                {`${t(`values.status.${status}`)} ${split[status]}`}
              </Text>
            ))}
          </Row>
        </Column>
      </Row>
      <SyncMark recordId={project.id} />
      <ProjectFooter project={project} />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, gap: 2, alignItems: 'stretch', borderRadius: radius.round, overflow: 'hidden' },
  legend: { rowGap: 0, columnGap: space.md },
});
