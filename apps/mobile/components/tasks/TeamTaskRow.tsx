import type { Task } from '@ttpm/domain/tasks/schemas';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { size, space } from '@/constants/theme';
import { usePages } from '@/hooks/workspaces/useWorkspace';
import { describeProblem } from '@/services/language/i18n';
import { useQueue } from '@/stores/queue';
import { Deadline } from './Deadline';
import { ChangeLight, StatusBadge, TaskMarks } from './TaskParts';

export function SelectionBox({ selected }: { selected: boolean }) {
  return (
    <Icon
      name={selected ? 'check-square' : 'square'}
      size={22}
      tone={selected ? 'link' : 'secondary'}
    />
  );
}

export function HolderAvatar({ task, side }: { task: Task; side: number }) {
  if (!task.assigneeName) return <Icon name="inbox" size={20} />;
  return <Avatar name={task.assigneeName} employeeId={task.assigneeId} size={side} />;
}

/** In a few words, why a task is not yet as the server has it. */
function useUnsentNote({ id }: Task) {
  const { t } = useTranslation('sync');
  const edit = useQueue(({ commands }) => {
    const own = commands.filter(({ recordId }) => recordId === id);
    return own.find(({ problem }) => problem) ?? own[0];
  });
  if (!edit) return undefined;
  return edit.problem
    ? ({ text: describeProblem(edit.problem), tone: 'danger', icon: 'alert-circle' } as const)
    : ({ text: t('waiting'), tone: 'warning', icon: 'upload-cloud' } as const);
}

/** For a table's cell, which has no room for the words. */
export function UnsentIcon({ task }: { task: Task }) {
  const note = useUnsentNote(task);
  if (!note) return null;
  return (
    <View role="img" aria-label={note.text}>
      <Icon name={note.icon} size={14} tone={note.tone} />
    </View>
  );
}

interface Props {
  task: Task;
  showsProject: boolean;
  /** Absent unless tasks are being selected. */
  selected: boolean | undefined;
  onToggle: (id: string) => void;
}

/** Anybody's task in two lines, as a manager scans it. A long press starts selecting. */
export const TeamTaskRow = memo(function TeamTaskRow(props: Props) {
  const { task, showsProject, selected, onToggle } = props;
  const { t } = useTranslation('tasks');
  const pages = usePages();
  const unsent = useUnsentNote(task);
  const toggle = () => onToggle(task.id);
  const isSelecting = selected !== undefined;
  const whose = [task.assigneeName ?? t('unassigned'), showsProject && task.projectName];

  return (
    <View role="group" aria-label={task.title}>
      <Touchable
        role={isSelecting ? 'checkbox' : 'link'}
        aria-checked={selected}
        onPress={isSelecting ? toggle : () => pages.open(`tasks/${task.id}`)}
        onLongPress={toggle}
        style={styles.row}
      >
        <View style={styles.start}>
          {isSelecting ? (
            <SelectionBox selected={selected} />
          ) : (
            <HolderAvatar task={task} side={32} />
          )}
        </View>
        <Column gap="none" grow>
          <Row gap="xs">
            {task.priority === 'high' && (
              <View role="img" aria-label={t('values.priority.high')}>
                <Icon name="flag" size={14} tone="danger" />
              </View>
            )}
            <Text grow variant="strong" numberOfLines={1}>
              {task.title}
            </Text>
            <StatusBadge task={task} />
          </Row>
          <Row>
            <Text grow variant="caption" tone={unsent?.tone ?? 'secondary'} numberOfLines={1}>
              {[unsent?.text, ...whose].filter(Boolean).join(' · ')}
            </Text>
            <Row style={styles.marks}>
              <TaskMarks task={task} brief />
              {task.dueAt && !task.completedAt && !task.archived ? (
                <Deadline task={task} brief />
              ) : null}
            </Row>
          </Row>
        </Column>
      </Touchable>
      <ChangeLight task={task} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.row,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    outlineOffset: -2,
  },
  start: { width: 32, alignItems: 'center' },
  marks: { flexShrink: 0, maxWidth: '72%' },
});
