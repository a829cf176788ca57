import { priorities, statuses, type Task } from '@ttpm/domain/tasks/schemas';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TableColumn } from '@/components/ui/Table';
import { Text } from '@/components/ui/Text';
import { Deadline } from './Deadline';
import { PriorityBadge, StatusBadge, TaskMarks } from './TaskParts';
import { HolderAvatar, SelectionBox, UnsentIcon } from './TeamTaskRow';

/** The table of team tasks. Beside an open task it keeps only the columns that matter most. */
export function useTaskColumns(selectedIds: ReadonlySet<string> | undefined, isNarrow: boolean) {
  const { t } = useTranslation('tasks');
  return useMemo(() => {
    const columns: (TableColumn<Task> & { isMinor?: true })[] = [
      {
        key: 'title',
        title: t('task'),
        share: 3,
        sortValue: ({ title }) => title.toLowerCase(),
        cell: (task) => (
          <>
            {selectedIds && (
              <View role="checkbox" aria-label={task.title} aria-checked={selectedIds.has(task.id)}>
                <SelectionBox selected={selectedIds.has(task.id)} />
              </View>
            )}
            <Text variant="strong" numberOfLines={1}>
              {task.title}
            </Text>
            <UnsentIcon task={task} />
          </>
        ),
      },
      {
        key: 'marks',
        title: t('fields.steps'),
        share: 1.3,
        isMinor: true,
        cell: (task) => <TaskMarks task={task} brief />,
      },
      {
        key: 'assignee',
        title: t('fields.assigneeId'),
        share: 2,
        sortValue: ({ assigneeName }) => assigneeName?.toLowerCase(),
        cell: (task) => (
          <>
            <HolderAvatar task={task} side={24} />
            <Text numberOfLines={1}>{task.assigneeName ?? t('unassigned')}</Text>
          </>
        ),
      },
      {
        key: 'project',
        title: t('fields.projectId'),
        share: 1.8,
        isMinor: true,
        sortValue: ({ projectName }) => projectName?.toLowerCase(),
        cell: ({ projectName }) => <Text numberOfLines={1}>{projectName}</Text>,
      },
      {
        key: 'deadline',
        title: t('deadline'),
        share: 1.8,
        sortValue: ({ dueAt }) => dueAt,
        cell: (task) => <Deadline task={task} brief />,
      },
      {
        key: 'priority',
        title: t('fields.priority'),
        share: 1.1,
        isMinor: true,
        sortValue: ({ priority }) => -priorities.indexOf(priority),
        cell: (task) => <PriorityBadge task={task} />,
      },
      {
        key: 'status',
        title: t('fields.status'),
        share: 1.5,
        sortValue: ({ status }) => statuses.indexOf(status),
        cell: (task) => <StatusBadge task={task} />,
      },
    ];
    return columns.filter(({ isMinor }) => !isNarrow || !isMinor);
  }, [t, selectedIds, isNarrow]);
}
