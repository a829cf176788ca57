import { noTimes } from '@ttpm/domain/attendance/corrections';
import { dayAfter } from '@ttpm/domain/attendance/editing';
import type { Change, Day, Times } from '@ttpm/domain/attendance/schemas';
import { Refusal } from '@ttpm/domain/refusal';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useEdits, usePendingEdits } from '@/hooks/data/useEdits';
import { useFormat } from '@/hooks/ui/useFormat';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { dayKey, recordsPath } from './paths';
import { useServerClock } from './useClock';

export type PersonDay = Day & { employeeId: string; name: string };

const seenIn = ({ employeeId, record }: PersonDay) => ({
  employeeId,
  version: record?.version ?? 0,
});

export function useCorrections() {
  const { t } = useTranslation('attendance');
  const format = useFormat();
  const { id: orgId } = useWorkspace();
  const { submit } = useEdits();

  function correct(day: PersonDay, change: Change) {
    const { date, employeeId, name, record } = day;
    return submit({
      method: 'POST',
      path: '/attendance/corrections',
      body: { ...change, ...seenIn(day) },
      label: t('queued.correct', { name, date: format.day(date) }),
      areas: ['attendance'],
      collection: recordsPath,
      recordId: dayKey(employeeId, date),
      seen: record ?? noTimes,
      changes: timesIn(change),
      compares: ['checkIn', 'checkOut'],
    });
  }

  function correctSeveral(days: PersonDay[], change: Change) {
    return submit({
      method: 'POST',
      path: '/attendance/corrections/bulk',
      body: { ...change, orgId, people: days.map(seenIn) },
      label: t('queued.correctSeveral', { date: format.day(change.date) }),
      areas: ['attendance'],
      collection: recordsPath,
      refersTo: days.map(({ employeeId, date }) => dayKey(employeeId, date)),
      changes: timesIn(change),
    });
  }

  return { correct, correctSeveral };
}

const timesIn = ({ date, reason, ...times }: Change): Partial<Times> => times;

/** Gives a person's day with the unsent corrections to it laid over. */
export function useWithUnsentCorrections() {
  const { timeZone } = useWorkspace();
  const edits = usePendingEdits(recordsPath);
  const serverNow = useServerClock();
  return useCallback(
    <Shown extends Day>(employeeId: string, fetched: Shown): Shown => {
      const key = dayKey(employeeId, fetched.date);
      return edits.reduce((day, { recordId, refersTo, changes, problem }) => {
        if (problem || !changes || (recordId !== key && !refersTo?.includes(key))) return day;
        try {
          return dayAfter(day, changes, timeZone, serverNow());
        } catch (error) {
          // The day has moved on, and the server will say so when the edit reaches it.
          if (error instanceof Refusal) return day;
          throw error;
        }
      }, fetched);
    },
    [edits, timeZone, serverNow],
  );
}
