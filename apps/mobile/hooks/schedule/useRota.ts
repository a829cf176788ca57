import { addDays, datesFrom } from '@ttpm/domain/calendar';
import { compareNames } from '@ttpm/domain/names';
import { plannedDay, usual } from '@ttpm/domain/schedule/layers';
import { sheetEffects } from '@ttpm/domain/schedule/sheetEffects';
import { rowMaker, sheetRangeOf, weekStartOf } from '@ttpm/domain/schedule/week';
import { useMemo } from 'react';
import { useToday } from '@/hooks/attendance/useDays';
import { useWithUnsent } from '@/hooks/data/useEdits';
import { useServer } from '@/hooks/data/useServer';
import type { Area } from '@ttpm/domain/events';
import { useCan, useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { useShifts } from './useSchedule';

export const sheetAreas: Area[] = ['schedule', 'leave', 'people'];

export const datesOfWeek = (weekStart: string) => datesFrom(weekStart, addDays(weekStart, 6));

const useThisWeek = () => weekStartOf(useToday(), useWorkspace().weekend);

/** Keeps a week fetched without drawing it, so that it opens at once and offline. */
export function useWeekAtHand(weekStart: string, enabled = true) {
  const input = { orgId: useWorkspace().id, ...sheetRangeOf(weekStart) };
  return useServer('GET /rota/sheet', input, { follows: sheetAreas, enabled });
}

/** Keeps this week's rota and the shifts ready for going offline, for those who may open them. */
export function useRotaAhead(): void {
  const enabled = useCan('manageAttendance');
  useWeekAtHand(useThisWeek(), enabled);
  useShifts(enabled);
}

function useSheet(weekStart: string, enabled = true) {
  const { data, error, refetch } = useWeekAtHand(weekStart, enabled);
  const withUnsent = useWithUnsent(sheetEffects);
  const sheet = useMemo(
    () => (enabled && data ? withUnsent(data) : undefined),
    [enabled, data, withUnsent],
  );
  return { data: sheet, error, refetch };
}

export function useRotaWeek(weekStart: string) {
  const { data: sheet, ...query } = useSheet(weekStart);
  const { from, holidays, hours, swaps, weekend, pastWeekends, timeZone, people } = sheet ?? {};
  const rowOf = useMemo(
    () => sheet && rowMaker(sheet),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- All but the people, so that one person's change redraws one row.
    [from, holidays, hours, swaps, weekend, pastWeekends, timeZone],
  );
  const rows = useMemo(
    () => people && rowOf && [...people].sort(compareNames).map(rowOf),
    [people, rowOf],
  );
  return { ...query, data: rows, holidays };
}

/**
 * Reads people's days in the weeks that end with the one named, as a pattern to repeat. It is not
 * there until each of those weeks has been fetched.
 */
export function usePattern(lastWeek: string, weeks: number) {
  const shifts = useShifts().data;
  const startOf = (weeksBack: number) => addDays(lastWeek, -7 * weeksBack);
  const sources = [
    useSheet(startOf(3), weeks > 3),
    useSheet(startOf(2), weeks > 2),
    useSheet(startOf(1), weeks > 1),
    useSheet(lastWeek),
  ].slice(-weeks);
  const missing = sources.find(({ data }) => !data);
  if (missing || !shifts) return { error: missing?.error };

  const canBeGiven = new Set([null, ...shifts.map(({ id }) => id)]);
  const readers = sources.map(({ data: sheet }, index) => {
    const dates = datesOfWeek(startOf(weeks - 1 - index));
    const people = new Map(sheet?.people.map((person) => [person.id, person]));
    return (employeeId: string) => {
      const person = people.get(employeeId);
      return dates.map((date) => {
        const planned = sheet && person ? plannedDay(sheet, person, date) : usual;
        return canBeGiven.has(planned) ? planned : usual;
      });
    };
  });
  return { patternOf: (employeeId: string) => readers.flatMap((read) => read(employeeId)) };
}
