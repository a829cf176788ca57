import { useQuery } from '@tanstack/react-query';
import { clockFace, withUnsentTaps } from '@ttpm/domain/attendance/clock';
import { tapEffects } from '@ttpm/domain/attendance/edits';
import { useMemo } from 'react';
import { useWithUnsent } from '@/hooks/data/useEdits';
import { useRecent } from '@/hooks/data/useRecent';
import { toLoaded } from '@/hooks/data/useServer';
import { useNow } from '@/hooks/ui/useNow';
import { useCan, useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { api } from '@/services/api/api';
import { problemOf } from '@/services/api/ApiError';
import { nextMoment } from '@/services/cache/moments';
import { withRecent } from '@/services/cache/overlay';
import { serverQuery } from '@/services/cache/queries';
import { noteServerTime, useServerClockLead } from '@/stores/serverClock';
import { dayAreas } from './paths';
import { usePendingRequests } from './useRequests';

function useClockQuery() {
  const { id: orgId } = useWorkspace();
  const query = serverQuery(orgId, 'GET /attendance/clock', { orgId }, dayAreas);
  return toLoaded(
    useQuery({
      ...query,
      enabled: useCan('ownRecords'),
      async queryFn() {
        const fetchedAt = nextMoment();
        const reply = await api.call('GET /attendance/clock', { orgId });
        noteServerTime(reply.now);
        return { reply, fetchedAt };
      },
    }),
  );
}

function useKnownServerClock(): () => string {
  const aheadMs = useServerClockLead((lead) => lead.aheadMs ?? 0);
  return useMemo(() => () => new Date(Date.now() + aheadMs).toISOString(), [aheadMs]);
}

/** Reads the server's time, so that a phone whose clock is wrong still shows and judges rightly. */
export function useServerClock(): () => string {
  useClockQuery();
  return useKnownServerClock();
}

/** For the rows of a list, whose screen has already asked the server for its time. */
export function useServerNowInRow(): string {
  useNow();
  return useKnownServerClock()();
}

/** The server's time, read again as each period turns. */
export function useServerNow(periodMs?: number): string {
  useNow(periodMs);
  return useServerClock()();
}

/** The user's latest days: what the server said, then its replies since, then the unsent taps. */
export function useOwnAttendance() {
  const { id, employeeId, timeZone, weekend } = useWorkspace();
  const { data: clock, fetchedAt, error, refetch } = useClockQuery();
  const requests = usePendingRequests(employeeId).data;
  const recent = useRecent(id, 'GET /attendance');
  const withTaps = useWithUnsent(tapEffects);
  // With no connection and nothing cached, a tap must still be possible.
  const isBlind = Boolean(error) && problemOf(error).status === 0;

  const data = useMemo(() => {
    if (!employeeId || (!clock && !isBlind)) return undefined;
    const known = withRecent(clock?.records ?? [], fetchedAt, recent);
    const unsent = withTaps([]);
    const confirmed = {
      employeeId,
      timeZone,
      calendar: clock?.calendar ?? { weekend, holidays: {}, periods: [] },
      leaveDates: clock?.leaveDates ?? [],
      breakRules: clock?.breakRules,
      closedMonths: clock?.closedMonths,
      records: [...known.values()].filter((record) => record.employeeId === employeeId),
      requests: requests ?? [],
    };
    return { person: withUnsentTaps(confirmed, unsent), unsent, kioskOnly: clock?.kioskOnly };
  }, [employeeId, timeZone, weekend, clock, fetchedAt, isBlind, recent, withTaps, requests]);
  return { data, error, refetch };
}

export function useClock() {
  const { data, ...query } = useOwnAttendance();
  const now = useServerNow();
  return { ...query, data: data && { ...data, ...clockFace(data.person, now) } };
}

export type OwnClock = NonNullable<ReturnType<typeof useClock>['data']>;
