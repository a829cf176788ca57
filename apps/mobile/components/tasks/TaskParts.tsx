import type { Task } from '@ttpm/domain/tasks/schemas';
import { movesFrom } from '@ttpm/domain/tasks/task';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { radius, tint } from '@/constants/theme';
import { useJustChanged } from '@/hooks/tasks/useJustChanged';
import { useTaskEdits } from '@/hooks/tasks/useTaskEdits';
import { useColors } from '@/hooks/ui/useColors';
import { moveButtonStyles, statusTones } from './status';

interface Props {
  task: Task;
}

/** A task's card, which lights up for a moment when the task changes. */
export function HighlightingCard({
  task,
  style,
  children,
}: Props & { style?: StyleProp<ViewStyle>; children: ReactNode }) {
  const { gold } = useColors();
  const isHighlighted = useJustChanged(task);
  return (
    <View role="group" aria-label={task.title}>
      <Card style={style}>{children}</Card>
      {isHighlighted && (
        <View
          testID="just-changed"
          style={[styles.light, { borderColor: gold, backgroundColor: tint(gold) }]}
        />
      )}
    </View>
  );
}

export function StatusBadge({ task: { status, archived } }: Props) {
  const { t } = useTranslation('tasks');
  if (archived) return <Badge icon="archive" label={t('fields.archived')} />;
  return <Badge tone={statusTones[status]} label={t(`values.status.${status}`)} />;
}

/** Shows nothing for normal priority, which most tasks have. */
export function PriorityBadge({ task: { priority } }: Props) {
  const { t } = useTranslation('tasks');
  if (priority === 'normal') return null;
  const look = priority === 'high' ? ({ tone: 'danger', icon: 'flag' } as const) : {};
  return <Badge {...look} label={t(`values.priority.${priority}`)} />;
}

/** A button for each status that the task may go to next. */
export function MoveButtons({ task }: Props) {
  const { t } = useTranslation('tasks');
  const { move } = useTaskEdits();
  if (task.archived) return null;
  return (
    <Row wrap>
      {movesFrom[task.status].map((status) => (
        <Button
          key={status}
          grow
          kind="tinted"
          {...moveButtonStyles[status]}
          label={t(`moves.${status}`)}
          name={`${t(`moves.${status}`)}: ${task.title}`}
          onPress={() => move(task, status)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  light: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderRadius: radius.card,
    opacity: 0.7,
    pointerEvents: 'none',
  },
});
