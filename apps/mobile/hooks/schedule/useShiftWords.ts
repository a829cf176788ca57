import { monthOf } from '@ttpm/domain/calendar';
import type { ShiftHours } from '@ttpm/domain/schedule/schemas';
import { endsNextDay } from '@ttpm/domain/schedule/shiftTimes';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { leftToRight, useFormat } from '@/hooks/ui/useFormat';

type Times = Pick<ShiftHours, 'start' | 'end'> & Partial<Pick<ShiftHours, 'plannedBreak'>>;

const span = (start: string, end: string) => leftToRight(`${start}–${end}`);

/** The stretches that are worked: two for a split shift, and otherwise one. */
export function stretches({ start, end, plannedBreak }: Times): string[] {
  if (plannedBreak?.kind !== 'gap') return [span(start, end)];
  return [span(start, plannedBreak.start), span(plannedBreak.end, end)];
}

/** To two decimals, which hold any quarter of an hour. */
export const inHours = (minutes: number) => Number((minutes / 60).toFixed(2));

export function useShiftWords() {
  const { t } = useTranslation('schedule');
  const format = useFormat();
  return useMemo(() => {
    const worked = (times: Times) => stretches(times).join(t('words.and'));
    return {
      /** `10:00–14:00 and 18:00–22:00`, or `22:00–06:00 next day` */
      hours: (times: Times) =>
        endsNextDay(times) ? t('words.nextDay', { hours: worked(times) }) : worked(times),
      lunch: ({ plannedBreak }: Times) =>
        plannedBreak?.kind === 'lunch'
          ? t('words.lunch', { hours: span(plannedBreak.start, plannedBreak.end) })
          : undefined,
      /** `37.5 h` */
      length: (minutes: number) => t('words.hours', { hours: inHours(minutes) }),
      weekdays: (days: number[]) => days.map((day) => format.weekday(day)).join(' · '),
      /** `3 to 9 Jan`, or `31 Jan to 6 Feb` */
      dates(from: string, to: string) {
        if (from === to) return format.date(from);
        const first = monthOf(from) === monthOf(to) ? Number(from.slice(8)) : format.date(from);
        return t('words.dates', { from: first, to: format.date(to) });
      },
    };
  }, [t, format]);
}
