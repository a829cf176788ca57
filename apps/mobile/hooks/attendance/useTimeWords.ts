import { defaultBreakRules, type Break, type Times } from '@ttpm/domain/attendance/schemas';
import { lengthsUntil, minutesBetween } from '@ttpm/domain/attendance/times';
import { weekdayOf } from '@ttpm/domain/calendar';
import type { ShiftHours } from '@ttpm/domain/schedule/schemas';
import { maxShiftHours } from '@ttpm/domain/schedule/shiftTimes';
import { wallTime } from '@ttpm/domain/zones';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { leftToRight, useFormat } from '@/hooks/ui/useFormat';

/** `7:45` */
export const clockLength = (minutes: number) =>
  `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;

const range = (start: string, end: string) => leftToRight(`${start}–${end}`);

export function useTimeWords() {
  const { t } = useTranslation('attendance');
  const format = useFormat();
  return useMemo(() => {
    /** `7 h 45 min` */
    function duration(total: number) {
      const [hours, minutes] = [Math.floor(total / 60), total % 60];
      if (hours === 0) return t('duration.minutes', { minutes });
      return t(minutes === 0 ? 'duration.hours' : 'duration.both', { hours, minutes });
    }

    /** Puts the weekday first, where an instant is not on its work date. */
    function onItsDay(date: string, instant: string, words: (time: string) => string) {
      const wall = wallTime(instant, format.timeZone);
      const shown = words(wall.time);
      return wall.date === date ? shown : `${format.weekday(weekdayOf(wall.date))} ${shown}`;
    }

    const time = (date: string, instant: string | null | undefined) =>
      instant ? onItsDay(date, instant, leftToRight) : '—';

    /** `22:00–06:00`. A night needs no explaining, but a longer day names the day it ends on. */
    function inAndOut(date: string, { checkIn, checkOut }: Pick<Times, 'checkIn' | 'checkOut'>) {
      if (!checkIn) return checkOut ? t('onlyOut', { time: time(date, checkOut) }) : t('noTimes');
      if (!checkOut) return t('onlyIn', { time: time(date, checkIn) });
      if (minutesBetween(checkIn, checkOut) > maxShiftHours * 60) {
        return t('fromTo', { from: time(date, checkIn), to: time(date, checkOut) });
      }
      return onItsDay(date, checkIn, (start) => range(start, format.time(checkOut)));
    }

    const fromUntil = ({ start, end }: Omit<Break, 'kind'>) =>
      end ? range(format.time(start), format.time(end)) : t('since', { time: format.time(start) });

    return {
      duration,
      time,
      inAndOut,
      fromUntil,
      /** `Lunch 13:00–13:30` */
      breakLine: (each: Break) => `${t(`values.breakKind.${each.kind}`)} ${fromUntil(each)}`,
      /** `22:00–06:00 · 7 h 30 min`, with the time worked. */
      span(date: string, times: Times, paidBreakMinutes = defaultBreakRules.paidBreakMinutes) {
        const { checkIn, checkOut } = times;
        if (!checkIn || !checkOut || checkOut < checkIn) return inAndOut(date, times);
        const { worked } = lengthsUntil(times, paidBreakMinutes, checkOut);
        return `${inAndOut(date, times)} · ${duration(worked)}`;
      },
      shiftHours: ({
        start,
        end,
        plannedBreak: gap,
      }: Pick<ShiftHours, 'start' | 'end' | 'plannedBreak'>) =>
        gap?.kind === 'gap'
          ? `${range(start, gap.start)} · ${range(gap.end, end)}`
          : range(start, end),
    };
  }, [t, format]);
}
