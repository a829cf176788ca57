import { taskEffects } from '@ttpm/domain/tasks/edits';
import { compareTasks, matchesFilter } from '@ttpm/domain/tasks/listing';
import type { Task, TaskFilter } from '@ttpm/domain/tasks/schemas';
import { isOverdue, type Status } from '@ttpm/domain/tasks/task';
import { useMemo } from 'react';
import type { Collection } from '@/hooks/data/collection';
import { useRecord } from '@/hooks/data/useRecord';
import { useRecords, type LoadedList } from '@/hooks/data/useRecords';
import { useNow } from '@/hooks/ui/useNow';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';

const urgentTasks = { filter: { open: true }, pageSize: 600 };

const tasks = {
  records: 'GET /tasks',
  one: 'GET /tasks/:id',
  scope: 'workspaceId',
  // Events carry the task itself. Only the names on it come from elsewhere.
  follows: ['projects', 'people'],
  matches: (task, filter) => matchesFilter(task, filter, new Date().toISOString()),
  order: compareTasks,
  effects: taskEffects,
  offlineSource: {
    ...urgentTasks,
    answers: ({ open, status, archived }) => !archived && (open || (status ?? 'done') !== 'done'),
  },
} satisfies Collection<'GET /tasks'>;

/** The time as tasks hold it, renewed each minute. */
export const useMinute = () => new Date(useNow()).toISOString();

/** Overdue tasks head the open ones. Cutting that list by the clock keeps it right with no request. */
export function useTasks({ overdue, ...filter }: TaskFilter, pageSize?: number): LoadedList<Task> {
  const now = useMinute();
  const list = useRecords(tasks, overdue ? { ...filter, open: true } : filter, { pageSize });
  const { data } = list;
  const late = useMemo(
    () => (overdue ? data?.filter((task) => isOverdue(task, now)) : undefined),
    [data, overdue, now],
  );
  if (!overdue) return list;
  return { ...list, data: late, hasMore: list.hasMore && late?.length === data?.length };
}

/** The open tasks that the user may read. Every other filter works from these while offline. */
export const useOpenTasks = () =>
  useRecords(tasks, urgentTasks.filter, { pageSize: urgentTasks.pageSize });

/** The user's own tasks, which in a personal workspace is all of them. Open ones, unless told. */
export function useOwnTasks(status?: Status, search?: string) {
  const assigneeId = useWorkspace().employeeId ?? undefined;
  const filter = { assigneeId, search, ...(status ? { status } : { open: true }) };
  const pageSize = status === 'done' ? undefined : urgentTasks.pageSize;
  return useRecords(tasks, filter, { pageSize });
}

export const useTask = (id: string) => useRecord(tasks, id);
