import { statuses, type Task } from '@ttpm/domain/tasks/schemas';
import { movesFrom, type Status } from '@ttpm/domain/tasks/task';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SyncMark } from '@/components/sync/SyncMark';
import { Deadline } from '@/components/tasks/Deadline';
import { moveButtonStyles, statusTones } from '@/components/tasks/status';
import { SwipeToMove } from '@/components/tasks/SwipeToMove';
import { HighlightingCard, PriorityBadge } from '@/components/tasks/TaskParts';
import { Button, IconButton } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { NotLoaded } from '@/components/ui/States';
import { SectionLabel, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { size, space, tint } from '@/constants/theme';
import { useTaskEdits } from '@/hooks/tasks/useTaskEdits';
import { useTasks } from '@/hooks/tasks/useTasks';
import { useColors } from '@/hooks/ui/useColors';
import { useHeldRows, useThumbRest } from '@/hooks/ui/useThumbRest';
import { usePages } from '@/hooks/workspaces/useWorkspace';

const cardsPerPage = 20;

const BoardCard = memo(function BoardCard({ task, isWide }: { task: Task; isWide: boolean }) {
  const { t } = useTranslation('tasks');
  const colors = useColors();
  const pages = usePages();
  const { move } = useTaskEdits();
  const [next] = movesFrom[task.status];
  const { icon, tone } = moveButtonStyles[next];
  const label = t(`moves.${next}`);
  const name = `${label}: ${task.title}`;
  const action = { icon, tone, onPress: () => move(task, next) };
  return (
    <SwipeToMove task={task}>
      <HighlightingCard task={task} style={{ padding: isWide ? space.md : space.sm }}>
        <Touchable role="link" onPress={() => pages.open(`tasks/${task.id}`)} style={styles.words}>
          <Text variant={isWide ? 'strong' : 'label'} numberOfLines={4}>
            {task.title}
          </Text>
          <Text variant="caption" tone="secondary" numberOfLines={1}>
            {task.assigneeName ?? t('unassigned')}
          </Text>
          {task.status !== 'done' && task.dueAt !== null && (
            <Deadline task={task} brief={!isWide} />
          )}
          {task.status !== 'done' && task.priority === 'high' && (
            <Row>
              <PriorityBadge task={task} />
            </Row>
          )}
          <SyncMark recordId={task.id} />
        </Touchable>
        {isWide ? (
          <Button {...action} kind="tinted" label={label} name={name} />
        ) : (
          <IconButton
            {...action}
            label={name}
            style={{ width: '100%', backgroundColor: tint(colors[tone]) }}
          />
        )}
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
  const isWide = useWindowDimensions().width >= size.content;
  const list = useTasks({ projectId, status }, cardsPerPage);
  const cards = useHeldRows(list.data, isHeld, ({ id }) => id);
  const name = t(`tasks:values.status.${status}`);
  const tone = statusTones[status];
  return (
    <Column role="region" aria-label={name} gap="sm" grow>
      <View style={[styles.heading, { borderColor: colors[tone] }]}>
        <SectionLabel tone={tone}>{name}</SectionLabel>
      </View>
      {!cards && <NotLoaded {...list} />}
      {cards?.length === 0 && (
        <Text center variant="caption" tone="secondary">
          {t('emptyColumn')}
        </Text>
      )}
      {cards?.map((task) => (
        <BoardCard key={task.id} task={task} isWide={isWide} />
      ))}
      {list.hasMore && <Button kind="plain" label={t('more')} onPress={() => list.loadMore?.()} />}
    </Column>
  );
}

/** All three columns fit the screen, on a phone too, so a card that moves stays visible. */
export function Board({ projectId }: { projectId: string }) {
  const { isResting, touch } = useThumbRest();
  return (
    <Row {...touch} style={styles.board}>
      {statuses.map((status) => (
        <BoardColumn key={status} projectId={projectId} status={status} isHeld={isResting} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  board: { alignItems: 'flex-start' },
  heading: { borderBottomWidth: 2, paddingVertical: space.xs },
  words: { gap: space.xs, minHeight: size.target },
});
