import type { Task } from '@ttpm/domain/tasks/schemas';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SyncMark } from '@/components/sync/SyncMark';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/theme';
import { useTaskEdits } from '@/hooks/tasks/useTaskEdits';
import { Deadline } from './Deadline';
import { SwipeToMove } from './SwipeToMove';
import { HighlightingCard, PriorityBadge, StatusBadge, TaskMarks } from './TaskParts';

interface Props {
  task: Task;
  onOpen: (task: Task) => void;
}

export const PersonalTaskRow = memo(function PersonalTaskRow({ task, onOpen }: Props) {
  const { t } = useTranslation('tasks');
  const { move } = useTaskEdits();
  const isDone = task.status === 'done';
  const next = isDone ? 'todo' : 'done';
  return (
    <SwipeToMove task={task} to={next}>
      <HighlightingCard task={task} style={styles.card}>
        <Touchable
          role="checkbox"
          aria-checked={isDone}
          aria-label={`${t('moves.done')}: ${task.title}`}
          onPress={() => move(task, next)}
          style={styles.tick}
        >
          <Icon
            name={isDone ? 'check-circle' : 'circle'}
            size={24}
            tone={isDone ? 'good' : 'secondary'}
          />
        </Touchable>
        <Touchable onPress={() => onOpen(task)} style={styles.words}>
          <Text
            variant="cardTitle"
            tone={isDone ? 'secondary' : 'text'}
            numberOfLines={3}
            style={isDone && styles.struck}
          >
            {task.title}
          </Text>
          {task.notes !== '' && (
            <Text tone="secondary" numberOfLines={2}>
              {task.notes}
            </Text>
          )}
          <Row wrap style={styles.marks}>
            {Boolean(task.dueAt || isDone) && <Deadline task={task} />}
            {task.status === 'in_progress' && <StatusBadge task={task} />}
            <TaskMarks task={task} />
            <PriorityBadge task={task} />
            {task.repeat !== 'none' && (
              <Badge icon="repeat" label={t(`values.repeat.${task.repeat}`)} />
            )}
            <SyncMark recordId={task.id} />
          </Row>
        </Touchable>
      </HighlightingCard>
    </SwipeToMove>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 0, gap: 0 },
  tick: { width: 52, alignItems: 'center', paddingVertical: space.md },
  words: { flex: 1, gap: 2, paddingVertical: space.md, paddingEnd: space.lg },
  marks: { rowGap: space.xs },
  struck: { textDecorationLine: 'line-through' },
});
