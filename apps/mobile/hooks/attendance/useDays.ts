import { totalsOf } from '@ttpm/domain/attendance/day';
import { isRunning } from '@ttpm/domain/attendance/record';
import type {
  DayDetail,
  ExportQuery,
  Grid,
  PersonMonth,
  Timesheet,
  TimesheetExport,
} from '@ttpm/domain/attendance/schemas';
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

export function useSheet<Data>(name: string, params: object = {}, follows: Area[] = dayAreas) {
  const { id: orgId } = useWorkspace();
  const path = `/attendance/${name}`;
  return useServer<Data>({ workspaceId: orgId, path, params: { ...params, orgId }, follows });
}

export const useToday = () => dateIn(useServerNow(), useWorkspace().timeZone);

/** Keeps today's grid ready for going offline, for those who may open it. */
export function useGridAhead(): void {
  const { id: orgId } = useWorkspace();
  const params = { date: useToday(), orgId };
  const enabled = useCan('manageAttendance');
  useServer({ workspaceId: orgId, path: '/attendance/grid', params, follows: dayAreas, enabled });
}

export function useGrid(date: string) {
  const { data, ...query } = useSheet<Grid>('grid', { date });
  const withUnsent = useWithUnsentCorrections();
  const rows = useMemo(
    () => data?.rows.map((row) => ({ ...withUnsent(row.employeeId, row), id: row.employeeId })),
    [data, withUnsent],
  );

  // No event marks the moment at which an open record turns into a missing check-out.
  const { id: orgId } = useWorkspace();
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
  const { data, ...query } = useSheet<PersonMonth>('month', { employeeId, month });
  const withUnsent = useWithUnsentCorrections();
  const days = data?.days.map((day) => withUnsent(employeeId, day));
  return { ...query, data: days && { days, totals: totalsOf(days) } };
}

export function useDayDetail(employeeId: string, date: string) {
  const follows: Area[] = [...dayAreas, 'requests'];
  const { data, ...query } = useSheet<DayDetail>('day', { employeeId, date }, follows);
  const withUnsent = useWithUnsentCorrections();
  return { ...query, data: data && withUnsent(employeeId, data) };
}

export const useTimesheet = (month: string) => useSheet<Timesheet>('timesheet', { month });

export function useTimesheetExport(month: string) {
  const { id: orgId } = useWorkspace();
  return useOnlineAction<TimesheetExport, ExportQuery['layout']>((layout) => ({
    path: '/attendance/timesheet/export',
    params: { orgId, month, layout, language: currentLanguage() },
  }));
}
