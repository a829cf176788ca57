import type { Task } from '@ttpm/domain/tasks/schemas';
import { countTicked } from '@ttpm/domain/tasks/steps';
import type { Status } from '@ttpm/domain/tasks/task';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/destinations';
import { radius, tint, type Tone } from '@/constants/theme';
import { useJustChanged } from '@/hooks/tasks/useJustChanged';
import { useTaskEdits } from '@/hooks/tasks/useTaskEdits';
import { useColors } from '@/hooks/ui/useColors';
import { moveButtonStyles, statusTones } from './status';
import { useReminderText } from './useReminderText';

interface Props {
  task: Task;
}

/** Lights up whatever it is in for a moment when the task changes. */
export function ChangeLight({ task, rounded }: Props & { rounded?: boolean }) {
  const { gold } = useColors();
  if (!useJustChanged(task)) return null;
  const look = { borderColor: gold, backgroundColor: tint(gold) };
  return <View testID="just-changed" style={[styles.light, look, rounded && styles.rounded]} />;
}

export function HighlightingCard({
  task,
  style,
  children,
}: Props & { style?: StyleProp<ViewStyle>; children: ReactNode }) {
  return (
    <View role="group" aria-label={task.title}>
      <Card edge={task.stuckAt ? 'warning' : undefined} style={style}>
        {children}
      </Card>
      <ChangeLight task={task} rounded />
    </View>
  );
}

export function StatusBadge({ task: { status, archived, missedAt, stuckAt } }: Props) {
  const { t } = useTranslation('tasks');
  if (missedAt) return <Badge tone="danger" icon="slash" label={t('missed')} />;
  if (archived) return <Badge icon="archive" label={t('fields.archived')} />;
  if (stuckAt) return <Badge tone="warning" icon="alert-triangle" label={t('stuck.mark')} />;
  return <Badge tone={statusTones[status]} label={t(`values.status.${status}`)} />;
}

interface MarkProps {
  icon: IconName;
  text: string;
  /** For screen readers, where the text alone is unclear. */
  name?: string;
  tone?: Tone;
}

/** A small icon with a few words. */
export function Mark({ icon, text, name, tone = 'secondary' }: MarkProps) {
  return (
    <Row gap="xs" role={name ? 'img' : undefined} aria-label={name} style={styles.mark}>
      <Icon name={icon} size={14} tone={tone} />
      <Text variant="caption" tone={tone} numberOfLines={1}>
        {text}
      </Text>
    </Row>
  );
}

/** How far a task's steps are and how many photos it has. Unless `brief`, also what it asks for. */
export function TaskMarks({ task, brief }: Props & { brief?: boolean }) {
  const { t } = useTranslation('tasks');
  const reminderText = useReminderText();
  const { steps, photos, reminderMinutes } = task;
  const counts = { done: countTicked(steps), total: steps.length };
  const isOpen = !brief && !task.completedAt;
  return (
    <>
      {counts.total > 0 && (
        <Mark
          icon="check-square"
          text={t('steps.progress', counts)}
          name={t('steps.progressName', counts)}
          tone={counts.done === counts.total ? 'good' : undefined}
        />
      )}
      {photos.length > 0 && (
        <Mark
          icon="image"
          text={`${photos.length}`}
          name={t('photos.count', { number: photos.length })}
        />
      )}
      {isOpen && task.needsPhoto && photos.length === 0 && (
        <Mark icon="camera" text={t('photos.needed')} />
      )}
      {isOpen && task.dueAt !== null && reminderMinutes !== null && (
        <Mark icon="bell" text={reminderText(reminderMinutes)} />
      )}
    </>
  );
}

/** Shows nothing for normal priority, which most tasks have. */
export function PriorityBadge({ task: { priority } }: Props) {
  const { t } = useTranslation('tasks');
  if (priority === 'normal') return null;
  const look = priority === 'high' ? ({ tone: 'danger', icon: 'flag' } as const) : {};
  return <Badge {...look} label={t(`values.priority.${priority}`)} />;
}

/** Start or Reopen, then Done. Each keeps its place, so a second tap never lands on the other. */
export function MoveButtons({ task }: Props) {
  const { t } = useTranslation('tasks');
  const { move } = useTaskEdits();
  if (task.archived) return null;

  const places: Status[] = [task.status === 'done' ? 'todo' : 'in_progress', 'done'];
  return (
    <Row wrap>
      {places.map((status, place) => {
        const isPast = status === task.status;
        const label = t(
          isPast ? `movesMade.${status === 'done' ? 'done' : 'started'}` : `moves.${status}`,
        );
        return (
          <Button
            key={place}
            grow
            kind="tinted"
            {...moveButtonStyles[status]}
            label={label}
            name={`${label}: ${task.title}`}
            disabled={isPast}
            onPress={() => move(task, status)}
          />
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  light: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    opacity: 0.7,
    pointerEvents: 'none',
  },
  rounded: { borderRadius: radius.card },
  mark: { maxWidth: '100%' },
});
