import { addDays } from '@ttpm/domain/calendar';
import { comingDays, type ComingDay } from '@ttpm/domain/schedule/comingDays';
import { isInLeave } from '@ttpm/domain/schedule/changes';
import { calendarOf } from '@ttpm/domain/schedule/layers';
import { dateIn } from '@ttpm/domain/zones';
import { useMemo } from 'react';
import { useOwnAttendance, useServerNow } from '@/hooks/attendance/useClock';
import { useServer, type Loaded } from '@/hooks/data/useServer';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { sheetAreas } from './useRota';

/** The clock keeps three weeks on the device, so these show offline after a week away. */
export const nearDays = 14;

/** The user's own days from today on, with a night that is still running. */
export function useNearDays(): Loaded<ComingDay[]> & { today: string; now: string } {
  const { timeZone } = useWorkspace();
  const { data, error, refetch } = useOwnAttendance();
  const now = useServerNow();
  const today = dateIn(now, timeZone);
  const { calendar, leaveDates } = data?.person ?? {};
  const days = useMemo(() => {
    if (!calendar || !leaveDates) return undefined;
    const range = { from: addDays(today, -1), to: addDays(today, nearDays - 1) };
    return comingDays(calendar, (date) => leaveDates.includes(date), range, timeZone);
  }, [calendar, leaveDates, today, timeZone]);
  const isComing = ({ date, plan }: ComingDay) => date >= today || (plan && plan.endsAt > now);
  return { data: days?.filter(isComing), error, refetch, today, now };
}

/** The user's own days in a later range, fetched when they are asked for. */
export function useLaterDays(range: { from: string; to: string }): Loaded<ComingDay[]> {
  const { id: orgId, employeeId } = useWorkspace();
  const { data: sheet, ...query } = useServer(
    'GET /rota/sheet',
    { orgId, ...range, employeeId: employeeId ?? undefined },
    { follows: sheetAreas },
  );
  const days = useMemo(() => {
    const own = sheet?.people[0];
    if (!sheet || !own) return undefined;
    const isLeave = (date: string) => isInLeave(own.leave, date);
    return comingDays(calendarOf(sheet, own, sheet), isLeave, sheet, sheet.timeZone);
  }, [sheet]);
  return { ...query, data: days };
}
