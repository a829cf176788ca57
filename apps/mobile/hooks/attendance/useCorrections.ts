import { dayEffects } from '@ttpm/domain/attendance/edits';
import type { Change, Day, Times } from '@ttpm/domain/attendance/schemas';
import type { PersonDay } from '@ttpm/domain/attendance/sheets';
import { noTimes } from '@ttpm/domain/attendance/times';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useEdits, usePendingEdits } from '@/hooks/data/useEdits';
import { useFormat } from '@/hooks/ui/useFormat';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { withUnsent } from '@/services/queue/effects';
import { dayKey } from './paths';
import { useServerClock } from './useClock';

export function useCorrections() {
  const { t } = useTranslation('attendance');
  const format = useFormat();
  const { id: orgId } = useWorkspace();
  const { submit } = useEdits();

  const about = (
    label: 'correct' | 'checkOutFor' | 'excuse',
    { date, employeeId, name }: PersonDay,
  ) => ({
    label: t(`queued.${label}`, { name, date: format.day(date) }),
    recordId: dayKey(employeeId, date),
  });

  const correct = (day: PersonDay, change: Change) =>
    submit({
      ...about('correct', day),
      kind: 'correctDay',
      input: { ...change, employeeId: day.employeeId },
      seen: day.record ?? { ...noTimes, version: 0 },
    });

  const checkOut = (day: PersonDay) =>
    submit({
      ...about('checkOutFor', day),
      kind: 'checkOutFor',
      input: { employeeId: day.employeeId, date: day.date, reason: t('reasons.checkedOut') },
    });

  const excuse = (day: PersonDay, reason: string | null) =>
    submit({
      ...about('excuse', day),
      kind: 'excuseDay',
      input: { employeeId: day.employeeId, date: day.date, reason },
    });

  function correctSeveral(
    date: string,
    entries: { day: PersonDay; times: Times }[],
    reason: string,
  ) {
    const people = entries.map(({ day, times }) => ({
      ...times,
      employeeId: day.employeeId,
      date: day.date,
      version: day.record?.version ?? 0,
    }));
    return submit({
      kind: 'correctSeveral',
      input: { orgId, date, people, reason },
      label: t('queued.correctSeveral', { date: format.day(date) }),
      recordId: date,
    });
  }

  return { correct, checkOut, excuse, correctSeveral };
}

const editsOfDays = { correctDay: true, correctSeveral: true, checkOutFor: true, excuseDay: true };

/** Gives a person's day with the unsent corrections to it laid over. */
export function useWithUnsentCorrections() {
  const { timeZone } = useWorkspace();
  const edits = usePendingEdits(editsOfDays);
  const serverNow = useServerClock();
  return useCallback(
    <Shown extends Day>(employeeId: string, day: Shown): Shown =>
      edits.length > 0
        ? withUnsent(day, edits, dayEffects<Shown>(employeeId, serverNow()), timeZone)
        : day,
    [edits, timeZone, serverNow],
  );
}
