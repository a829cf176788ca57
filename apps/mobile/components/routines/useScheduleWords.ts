import { runOfWeekdays } from '@ttpm/domain/routines/routine';
import type { Routine } from '@ttpm/domain/routines/schemas';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/ui/useFormat';

/** "Saturday to Thursday, 23:00" */
export function useScheduleWords(width: 'long' | 'short') {
  const { t } = useTranslation('routines');
  const format = useFormat();
  const nameOf = (weekday: number) => format.weekday(weekday, width);

  function daysInWords(weekdays: number[]) {
    if (weekdays.length === 7) return t('schedule.everyDay');
    const run = runOfWeekdays(weekdays);
    if (run) return t('schedule.run', { first: nameOf(run.first), last: nameOf(run.last) });
    return weekdays.map(nameOf).join(t('separator'));
  }

  return ({ weekdays, dueTime, dueNextDay }: Routine) =>
    t(dueNextDay ? 'schedule.afterMidnight' : 'schedule.sameDay', {
      days: daysInWords(weekdays),
      time: dueTime,
    });
}
