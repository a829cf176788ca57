import { useEffect } from 'react';
import { useProjects } from '@/hooks/projects/useProjects';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { refresh } from '@/services/cache/refresh';
import { useMinute, useOpenTasks, useOwnTasks } from './useTasks';
import { useWorkload } from './useWorkload';

/** Keeps tasks ready for going offline, and counts overdue ones again whenever a deadline passes. */
export function useTasksAhead(): void {
  const { id } = useWorkspace();
  const now = useMinute();
  useOpenTasks();
  useOwnTasks();
  useProjects();
  const hasPassed = useWorkload().data?.some(({ nextDueAt }) => nextDueAt && nextDueAt < now);
  // A device whose clock runs ahead asks again each minute, until the server agrees.
  useEffect(() => {
    if (hasPassed) refresh(id, 'tasks');
  }, [hasPassed, now, id]);
}
