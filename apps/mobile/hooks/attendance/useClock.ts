import { useQuery } from '@tanstack/react-query';
import { clockFace, withUnsentTaps } from '@ttpm/domain/attendance/clock';
import type { AttendanceRecord, Clock, Tap } from '@ttpm/domain/attendance/schemas';
import { useMemo } from 'react';
import { usePendingEdits } from '@/hooks/data/useEdits';
import { useRecent } from '@/hooks/data/useRecords';
import { toLoaded } from '@/hooks/data/useServer';
import { useNow } from '@/hooks/ui/useNow';
import { useCan, useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { api } from '@/services/api/api';
import { problemOf } from '@/services/api/ApiError';
import { nextMoment } from '@/services/cache/moments';
import { withRecent } from '@/services/cache/overlay';
import type { Key } from '@/services/cache/queryClient';
import { dayAreas, recordsPath, tapPaths } from './paths';
import { usePendingRequests } from './useRequests';

const path = '/attendance/clock';
const tapKinds = ['checkIn', 'checkOut'] as const;

function useClockQuery() {
  const { id: orgId } = useWorkspace();
  const queryKey: Key = [orgId, path, {}, dayAreas];
  return toLoaded(
    useQuery({
      queryKey,
      enabled: useCan('ownRecords'),
      async queryFn() {
        const fetchedAt = nextMoment();
        const clock = await api.call<Clock>({ path, params: { orgId } });
        return { ...clock, fetchedAt, aheadMs: Date.parse(clock.now) - Date.now() };
      },
    }),
  );
}

/** Reads the server's time, so that a phone whose clock is wrong still shows and judges rightly. */
export function useServerClock(): () => string {
  const aheadMs = useClockQuery().data?.aheadMs ?? 0;
  return useMemo(() => () => new Date(Date.now() + aheadMs).toISOString(), [aheadMs]);
}

/** The server's time, read again as each period turns. */
export function useServerNow(periodMs?: number): string {
  useNow(periodMs);
  return useServerClock()();
}

/** The user's latest days: what the server said, then its replies since, then the unsent taps. */
export function useOwnAttendance() {
  const { id, employeeId, timeZone, weekend } = useWorkspace();
  const { data: clock, error, refetch } = useClockQuery();
  const requests = usePendingRequests(employeeId).data;
  const recent = useRecent(id, recordsPath);
  const edits = usePendingEdits(recordsPath);
  // With no connection and nothing cached, a tap must still be possible.
  const isBlind = Boolean(error) && problemOf(error).status === 0;

  const data = useMemo(() => {
    if (!employeeId || (!clock && !isBlind)) return undefined;
    const known = withRecent<AttendanceRecord>(clock?.records ?? [], clock?.fetchedAt ?? 0, recent);
    const unsent = edits.flatMap((edit): Tap[] => {
      const kind = tapKinds.find((each) => tapPaths[each] === edit.path);
      const at = new Date(edit.createdAt + (clock?.aheadMs ?? 0)).toISOString();
      return kind && !edit.problem ? [{ kind, at }] : [];
    });
    const confirmed = {
      employeeId,
      timeZone,
      calendar: clock?.calendar ?? { weekend, holidays: {}, periods: [] },
      leaveDates: clock?.leaveDates ?? [],
      records: [...known.values()].filter((record) => record.employeeId === employeeId),
      requests: requests ?? [],
    };
    return { person: withUnsentTaps(confirmed, unsent), unsent };
  }, [employeeId, timeZone, weekend, clock, isBlind, recent, edits, requests]);
  return { data, error, refetch };
}

export function useClock() {
  const { data, ...query } = useOwnAttendance();
  const now = useServerNow();
  return { ...query, data: data && { ...data, ...clockFace(data.person, now) } };
}

export type OwnClock = NonNullable<ReturnType<typeof useClock>['data']>;
