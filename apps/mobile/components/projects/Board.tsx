import { statuses, type Task } from '@ttpm/domain/tasks/schemas';
import { movesFrom, type Status } from '@ttpm/domain/tasks/task';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PartialNote } from '@/components/sync/PartialNote';
import { SyncMark } from '@/components/sync/SyncMark';
import { Deadline } from '@/components/tasks/Deadline';
import { moveButtonStyles, statusTones } from '@/components/tasks/status';
import { SwipeToMove } from '@/components/tasks/SwipeToMove';
import {
  HighlightingCard,
  PriorityBadge,
  StatusBadge,
  TaskMarks,
} from '@/components/tasks/TaskParts';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { NotLoaded } from '@/components/ui/States';
import { SectionLabel, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { size, space } from '@/constants/theme';
import { useTaskEdits } from '@/hooks/tasks/useTaskEdits';
import { useTasks } from '@/hooks/tasks/useTasks';
import { useColors } from '@/hooks/ui/useColors';
import { useHeldRows, useThumbRest } from '@/hooks/ui/useThumbRest';
import { usePages } from '@/hooks/workspaces/useWorkspace';

const cardsPerPage = 20;
/** A narrower column would break ordinary words in two. */
const narrowestColumn = 200;

const BoardCard = memo(function BoardCard({ task }: { task: Task }) {
  const { t } = useTranslation('tasks');
  const pages = usePages();
  const { move } = useTaskEdits();
  const [next] = movesFrom[task.status];
  const { icon, tone } = moveButtonStyles[next];
  const isOpen = task.status !== 'done';
  return (
    <SwipeToMove task={task}>
      <HighlightingCard task={task} style={styles.card}>
        <Touchable role="link" onPress={() => pages.open(`tasks/${task.id}`)} style={styles.words}>
          <Text variant="strong" numberOfLines={3}>
            {task.title}
          </Text>
          <Text variant="caption" tone="secondary" numberOfLines={1}>
            {task.assigneeName ?? t('unassigned')}
          </Text>
        </Touchable>
        <Row>
          <Row grow wrap gap="xs">
            {isOpen && task.dueAt !== null && <Deadline task={task} brief />}
            {isOpen && task.priority === 'high' && <PriorityBadge task={task} />}
            {task.stuckAt !== null && <StatusBadge task={task} />}
            <TaskMarks task={task} brief />
            <SyncMark recordId={task.id} />
          </Row>
          <Button
            kind="tinted"
            icon={icon}
            tone={tone}
            label={t(`moves.${next}`)}
            name={`${t(`moves.${next}`)}: ${task.title}`}
            onPress={() => move(task, next)}
          />
        </Row>
      </HighlightingCard>
    </SwipeToMove>
  );
});

function BoardColumn({
  projectId,
  status,
  isHeld,
}: {
  projectId: string;
  status: Status;
  isHeld: boolean;
}) {
  const { t } = useTranslation(['projects', 'tasks']);
  const colors = useColors();
  const list = useTasks({ projectId, status }, cardsPerPage);
  const cards = useHeldRows(list.data, isHeld, ({ id }) => id);
  const name = t(`tasks:values.status.${status}`);
  const tone = statusTones[status];
  return (
    <Column role="region" aria-label={name} gap="sm">
      <View style={[styles.heading, { borderColor: colors[tone] }]}>
        <SectionLabel tone={tone}>{name}</SectionLabel>
      </View>
      {!cards && <NotLoaded {...list} />}
      {list.isPartial && cards && <PartialNote />}
      {cards?.length === 0 && !list.isPartial && (
        <Text center variant="caption" tone="secondary">
          {t('emptyColumn')}
        </Text>
      )}
      {cards?.map((task) => (
        <BoardCard key={task.id} task={task} />
      ))}
      {list.hasMore && <Button kind="plain" label={t('more')} onPress={() => list.loadMore?.()} />}
    </Column>
  );
}

/** Three columns where they fit. On a phone they are stacked, so that a swipe still moves a card. */
export function Board({ projectId }: { projectId: string }) {
  const { isResting, touch } = useThumbRest();
  const { width, fontScale } = useWindowDimensions();
  const isSideBySide = width >= statuses.length * (narrowestColumn * fontScale + space.lg);
  return (
    <Column {...touch} style={isSideBySide && styles.sideBySide}>
      {statuses.map((status) => (
        <Column key={status} grow={isSideBySide}>
          <BoardColumn projectId={projectId} status={status} isHeld={isResting} />
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start' },
  heading: { borderBottomWidth: 2, paddingVertical: space.xs },
  card: { padding: space.md, gap: space.xs },
  words: { minHeight: size.target },
});
