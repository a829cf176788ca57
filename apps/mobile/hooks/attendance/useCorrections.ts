import { noTimes } from '@ttpm/domain/attendance/corrections';
import { dayEffects } from '@ttpm/domain/attendance/edits';
import type { Change, Day } from '@ttpm/domain/attendance/schemas';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useEdits, usePendingEdits } from '@/hooks/data/useEdits';
import { useFormat } from '@/hooks/ui/useFormat';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { withUnsent } from '@/services/queue/effects';
import { dayKey } from './paths';
import { useServerClock } from './useClock';

export type PersonDay = Day & { employeeId: string; name: string };

export function useCorrections() {
  const { t } = useTranslation('attendance');
  const format = useFormat();
  const { id: orgId } = useWorkspace();
  const { submit } = useEdits();

  const correct = ({ date, employeeId, name, record }: PersonDay, change: Change) =>
    submit({
      kind: 'correctDay',
      input: { ...change, employeeId },
      label: t('queued.correct', { name, date: format.day(date) }),
      recordId: dayKey(employeeId, date),
      seen: record ?? { ...noTimes, version: 0 },
    });

  function correctSeveral(days: PersonDay[], change: Change) {
    const people = days.map(({ employeeId, record }) => ({
      employeeId,
      version: record?.version ?? 0,
    }));
    return submit({
      kind: 'correctSeveral',
      input: { ...change, checkIn: change.checkIn ?? '', orgId, people },
      label: t('queued.correctSeveral', { date: format.day(change.date) }),
      recordId: change.date,
    });
  }

  return { correct, correctSeveral };
}

/** Gives a person's day with the unsent corrections to it laid over. */
export function useWithUnsentCorrections() {
  const { timeZone } = useWorkspace();
  const edits = usePendingEdits({ correctDay: true, correctSeveral: true });
  const serverNow = useServerClock();
  return useCallback(
    <Shown extends Day>(employeeId: string, day: Shown): Shown =>
      edits.length > 0
        ? withUnsent(day, edits, dayEffects<Shown>(employeeId, serverNow()), timeZone)
        : day,
    [edits, timeZone, serverNow],
  );
}
