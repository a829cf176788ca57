import { totalsOf } from '@ttpm/domain/attendance/day';
import { isRunning } from '@ttpm/domain/attendance/record';
import type { ExportQuery } from '@ttpm/domain/attendance/schemas';
import type { Area } from '@ttpm/domain/events';
import { dateIn } from '@ttpm/domain/zones';
import { useEffect, useMemo } from 'react';
import { useOnlineAction } from '@/hooks/data/useOnline';
import { useServer } from '@/hooks/data/useServer';
import { useCan, useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { refresh } from '@/services/cache/refresh';
import { currentLanguage } from '@/services/language/i18n';
import { dayAreas } from './paths';
import { useServerNow } from './useClock';
import { useWithUnsentCorrections } from './useCorrections';

const asDays = { follows: dayAreas };

export const useToday = () => dateIn(useServerNow(), useWorkspace().timeZone);

/** Keeps today's grid ready for going offline, for those who may open it. */
export function useGridAhead(): void {
  const { id: orgId } = useWorkspace();
  const enabled = useCan('manageAttendance');
  useServer('GET /attendance/grid', { orgId, date: useToday() }, { ...asDays, enabled });
}

export function useGrid(date: string) {
  const { id: orgId } = useWorkspace();
  const { data, ...query } = useServer('GET /attendance/grid', { orgId, date }, asDays);
  const withUnsent = useWithUnsentCorrections();
  const rows = useMemo(
    () => data?.rows.map((row) => ({ ...withUnsent(row.employeeId, row), id: row.employeeId })),
    [data, withUnsent],
  );

  // No event marks the moment at which an open record turns into a missing check-out.
  const now = useServerNow();
  const lapsed = data?.rows.filter(({ state, record, stillWorking }) => {
    const running = state === 'working' ? record : stillWorking;
    return running && !isRunning(running, now);
  }).length;
  useEffect(() => {
    if (lapsed) refresh(orgId, 'attendance');
  }, [lapsed, orgId]);

  return { ...query, data: rows, holidayName: data?.holidayName };
}

export function usePersonMonth(employeeId: string, month: string) {
  const { data, ...query } = useServer(
    'GET /attendance/month',
    { orgId: useWorkspace().id, employeeId, month },
    asDays,
  );
  const withUnsent = useWithUnsentCorrections();
  const days = data?.days.map((day) => withUnsent(employeeId, day));
  return { ...query, data: days && { days, totals: totalsOf(days) } };
}

export function useDayDetail(employeeId: string, date: string) {
  const follows: Area[] = [...dayAreas, 'requests'];
  const { data, ...query } = useServer(
    'GET /attendance/day',
    { orgId: useWorkspace().id, employeeId, date },
    { follows },
  );
  const withUnsent = useWithUnsentCorrections();
  return { ...query, data: data && withUnsent(employeeId, data) };
}

export const useTimesheet = (month: string) =>
  useServer('GET /attendance/timesheet', { orgId: useWorkspace().id, month }, asDays);

export function useTimesheetExport(month: string) {
  const { id: orgId } = useWorkspace();
  return useOnlineAction((call, layout: ExportQuery['layout']) =>
    call('GET /attendance/timesheet/export', { orgId, month, layout, language: currentLanguage() }),
  );
}
