import type { Project } from '@ttpm/domain/projects/schemas';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SyncMark } from '@/components/sync/SyncMark';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Hairline, Row } from '@/components/ui/Layout';
import { Ring } from '@/components/ui/Progress';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { usePeople } from '@/hooks/people/usePeople';
import { useColors } from '@/hooks/ui/useColors';
import { useFormat } from '@/hooks/ui/useFormat';
import { usePages } from '@/hooks/workspaces/useWorkspace';

interface Props {
  project: Project;
}

/** Green only when every task is done, since 199 of 200 also rounds to 100%. */
export function ProjectRing({ project, size }: Props & { size?: number }) {
  const { id, name, progress, done, total } = project;
  // The key stops a recycled row from animating from another project's percentage.
  return (
    <Ring
      key={id}
      label={name}
      percent={progress}
      size={size}
      tone={done === total ? 'good' : 'link'}
    />
  );
}

export function ProjectCounts({ project: { done, total, overdue } }: Props) {
  const { t } = useTranslation(['projects', 'tasks']);
  return (
    <Text tone="secondary">
      {total === 0 ? t('noTasks') : t('doneOf', { done, total })}
      {overdue > 0 && ' · '}
      {overdue > 0 && (
        <Text variant="strong" tone="danger">
          {t('tasks:overdueCount', { number: overdue })}
        </Text>
      )}
    </Text>
  );
}

/** The people on a project, and its next deadline. */
export function ProjectFooter({ project: { peopleIds, peopleCount, nextDueAt } }: Props) {
  const { t } = useTranslation('projects');
  const format = useFormat();
  const { card } = useColors();
  const people = usePeople().data?.filter(({ id }) => peopleIds.includes(id)) ?? [];
  const more = peopleCount > people.length ? `+${peopleCount - people.length}` : '';
  if (peopleCount === 0 && !nextDueAt) return null;
  const names = `${people.map(({ name }) => name).join(', ')} ${more}`.trim();
  return (
    <>
      <Hairline />
      <Row spread wrap>
        <Row gap="none" role="img" accessible aria-label={names || t('nobody')}>
          {people.map(({ id, name }) => (
            <View key={id} style={{ marginEnd: -space.xs }}>
              <Avatar name={name} employeeId={id} size={30} ring={card} />
            </View>
          ))}
          <Text variant="label" tone="secondary" style={{ marginHorizontal: space.sm }}>
            {more}
          </Text>
        </Row>
        {nextDueAt && (
          <Row gap="xs">
            <Icon name="calendar" size={14} />
            <Text variant="caption" tone="secondary">
              {t('nextDeadline', { time: format.dateTime(nextDueAt) })}
            </Text>
          </Row>
        )}
      </Row>
    </>
  );
}

export const ProjectCard = memo(function ProjectCard({ project }: Props) {
  const pages = usePages();
  return (
    <Card onPress={() => pages.open(`projects/${project.id}`)} style={{ gap: space.md }}>
      <Row gap="md">
        <Column gap="xs" grow>
          <Text variant="cardTitle" numberOfLines={3}>
            {project.name}
          </Text>
          <ProjectCounts project={project} />
          <SyncMark recordId={project.id} />
        </Column>
        <ProjectRing project={project} />
      </Row>
      <ProjectFooter project={project} />
    </Card>
  );
});
