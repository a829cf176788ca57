import { minutesBetween } from '@ttpm/domain/attendance/record';
import type { Times } from '@ttpm/domain/attendance/schemas';
import { daysBetween } from '@ttpm/domain/calendar';
import type { ShiftHours } from '@ttpm/domain/schedule/schemas';
import { endsNextDay } from '@ttpm/domain/schedule/shiftTimes';
import { wallTime } from '@ttpm/domain/zones';
import { useTranslation } from 'react-i18next';
import { leftToRight, useFormat } from '@/hooks/ui/useFormat';

export function useTimeWords() {
  const { t } = useTranslation('attendance');
  const { timeZone } = useFormat();

  /** `7 h 45 min` */
  function duration(total: number) {
    const [hours, minutes] = [Math.floor(total / 60), total % 60];
    if (hours === 0) return t('duration.minutes', { minutes });
    return t(minutes === 0 ? 'duration.hours' : 'duration.both', { hours, minutes });
  }

  /** `06:00 (+1)`, counting days from the work date. */
  function timeOn(date: string, instant: string) {
    const wall = wallTime(instant, timeZone);
    const days = daysBetween(date, wall.date);
    return days === 0 ? wall.time : `${wall.time} (${days > 0 ? '+' : '−'}${Math.abs(days)})`;
  }

  const time = (date: string, instant: string | null | undefined) =>
    instant ? leftToRight(timeOn(date, instant)) : '—';

  return {
    duration,
    time,
    /** `22:00–06:00 (+1) · 8 h` */
    span(date: string, times: Times | null) {
      const { checkIn, checkOut } = times ?? {};
      if (!checkIn) return checkOut ? t('onlyOut', { time: time(date, checkOut) }) : t('noTimes');
      if (!checkOut) return t('onlyIn', { time: time(date, checkIn) });
      const range = leftToRight(`${timeOn(date, checkIn)}–${timeOn(date, checkOut)}`);
      return checkOut < checkIn
        ? range
        : `${range} · ${duration(minutesBetween(checkIn, checkOut))}`;
    },
    shiftHours: (hours: Pick<ShiftHours, 'start' | 'end'>) =>
      leftToRight(`${hours.start}–${hours.end}${endsNextDay(hours) ? ' (+1)' : ''}`),
  };
}
