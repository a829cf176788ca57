import { compareRows } from '@ttpm/domain/attendance/counters';
import type { ExportQuery } from '@ttpm/domain/attendance/inputs';
import { totalsOf } from '@ttpm/domain/attendance/totals';
import type { Area } from '@ttpm/domain/events';
import { dateIn } from '@ttpm/domain/zones';
import { useMemo } from 'react';
import { useServer } from '@/hooks/data/useServer';
import { useCsvExport } from '@/hooks/files/useCsvExport';
import { useCan, useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { dayAreas } from './paths';
import { useServerNow } from './useClock';
import { useWithUnsentCorrections } from './useCorrections';
import { useRefetchAt } from './useRefetchAt';

const asDays = { follows: dayAreas };
const withRequests: { follows: Area[] } = { follows: [...dayAreas, 'requests'] };

export const useToday = () => dateIn(useServerNow(), useWorkspace().timeZone);

/** Keeps today's grid ready for going offline, for those who may open it. */
export function useGridAhead(): void {
  const { id: orgId } = useWorkspace();
  const enabled = useCan('manageAttendance');
  useServer('GET /attendance/grid', { orgId, date: useToday() }, { ...withRequests, enabled });
}

/** Problems first. */
export function useGrid(date: string) {
  const { id: orgId } = useWorkspace();
  const { data, ...query } = useRefetchAt(
    useServer('GET /attendance/grid', { orgId, date }, withRequests),
  );
  const withUnsent = useWithUnsentCorrections();
  const rows = useMemo(
    () =>
      data?.rows
        .map((row) => ({ ...withUnsent(row.employeeId, row), id: row.employeeId }))
        .sort(compareRows),
    [data, withUnsent],
  );
  return { ...query, data: rows, holidayName: data?.holidayName };
}

export function usePersonMonth(employeeId: string, month: string) {
  const { id: orgId } = useWorkspace();
  const { data, ...query } = useRefetchAt(
    useServer('GET /attendance/month', { orgId, employeeId, month }, asDays),
  );
  const withUnsent = useWithUnsentCorrections();
  const days = data?.days.map((day) => withUnsent(employeeId, day));
  return { ...query, data: days && { days, totals: totalsOf(days) } };
}

export function useDayDetail(employeeId: string, date: string) {
  const { id: orgId } = useWorkspace();
  const { data, ...query } = useRefetchAt(
    useServer('GET /attendance/day', { orgId, employeeId, date }, withRequests),
  );
  const withUnsent = useWithUnsentCorrections();
  return { ...query, data: data && withUnsent(employeeId, data) };
}

export const useTimesheet = (month: string) =>
  useRefetchAt(useServer('GET /attendance/timesheet', { orgId: useWorkspace().id, month }, asDays));

export function useTimesheetExport(view: Pick<ExportQuery, 'month' | 'layout' | 'search'>) {
  const { id: orgId } = useWorkspace();
  return useCsvExport((call, language) =>
    call('GET /attendance/timesheet/export', { ...view, orgId, language }),
  );
}
