import { taskEffects } from '@ttpm/domain/tasks/effects';
import { compareTasks, matchesFilter } from '@ttpm/domain/tasks/listing';
import { maxCounted, type Task, type TaskFilter } from '@ttpm/domain/tasks/schemas';
import { isOverdue, type Status } from '@ttpm/domain/tasks/task';
import { useMemo } from 'react';
import type { Collection } from '@/hooks/data/collection';
import { useWithUnsent } from '@/hooks/data/useEdits';
import { useRecent } from '@/hooks/data/useRecent';
import { useRecord } from '@/hooks/data/useRecord';
import { useRecords, type LoadedList } from '@/hooks/data/useRecords';
import { useServer } from '@/hooks/data/useServer';
import { useNow } from '@/hooks/ui/useNow';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { findCached } from '@/services/cache/records';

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
function useFiltered({ overdue, ...filter }: TaskFilter, pageSize?: number): LoadedList<Task> {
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

export interface TaskTotal {
  count: number;
  /** Otherwise there are at least this many. */
  isExact: boolean;
}

/** The tasks that match a filter, with their total. The server counts only a list that has more pages. */
export function useTasks(
  filter: TaskFilter,
  pageSize?: number,
): LoadedList<Task> & { total?: TaskTotal } {
  const { id: workspaceId } = useWorkspace();
  const list = useFiltered(filter, pageSize);
  const { data, hasMore = false, isPartial } = list;
  const counted = useServer(
    'GET /task-count',
    { ...filter, workspaceId },
    { follows: ['tasks'], enabled: hasMore },
  );
  if (!data) return list;
  if (!hasMore) return { ...list, total: { count: data.length, isExact: !isPartial } };
  const count = Math.max(counted.data?.count ?? 0, data.length);
  return { ...list, total: { count, isExact: Boolean(counted.data) && count < maxCounted } };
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

/** Tasks that were on screen, as they now stand, whether or not any list still holds them. */
export function useTasksById(ids: ReadonlySet<string> | undefined): Task[] {
  const { id: workspaceId } = useWorkspace();
  const recent = useRecent(workspaceId, 'GET /tasks');
  const withUnsent = useWithUnsent(taskEffects);
  return useMemo(() => {
    if (!ids?.size) return [];
    const cached = findCached<Task>(workspaceId, tasks, new Set(ids));
    const byId = withUnsent(new Map(cached.map((task) => [task.id, task])));
    return [...ids].flatMap((id) => byId.get(id) ?? []);
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `findCached` reads `recent` itself.
  }, [workspaceId, ids, withUnsent, recent]);
}
