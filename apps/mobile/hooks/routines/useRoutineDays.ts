import { addDays } from '@ttpm/domain/calendar';
import { dateIn } from '@ttpm/domain/zones';
import { useServer } from '@/hooks/data/useServer';
import { useNow } from '@/hooks/ui/useNow';
import { useCan, useWorkspace } from '@/hooks/workspaces/useWorkspace';
import type { Followed } from '@/services/cache/queryClient';

const follows: Followed[] = ['routines', 'tasks'];

/** The instant and the organization's date, renewed each minute, so that a day turns overdue by itself. */
export function useMoment() {
  const { timeZone } = useWorkspace();
  const now = useNow();
  return { now: new Date(now).toISOString(), today: dateIn(now, timeZone) };
}

/** Never loads for a role that may not see routines. */
export function useRoutineDays(range: { from: string; to: string; routineId?: string }) {
  const { id: orgId } = useWorkspace();
  const enabled = useCan('manageProjects');
  return useServer('GET /routine-days', { ...range, orgId }, { follows, enabled });
}

/** Every routine's last few days, today included. */
export const useRecentRoutineDays = (today: string, days: number) =>
  useRoutineDays({ from: addDays(today, 1 - days), to: today });

export const useTasksOfDay = (id: string, date: string) =>
  useServer('GET /routines/:id/tasks', { id, date }, { follows });
