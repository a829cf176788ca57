import { countedMinutes } from './measure';
import type { Day, DayState, Totals } from './schemas';

const missed: DayState[] = ['absent', 'excused'];

/** A day that was missed is short by all of its shift. One that is not over is short by nothing. */
export function shortMinutesOf({ state, record, dueAt, scheduledMinutes }: Day): number {
  if (record?.checkIn) return dueAt ? 0 : record.shortMinutes;
  return missed.includes(state) ? scheduledMinutes : 0;
}

export const lateMinutesOf = ({ record }: Pick<Day, 'record'>) =>
  record && !record.excuse ? record.lateMinutes : 0;

/** Scheduled time counts once a day is begun or missed, so that it compares with worked time. */
export function totalsOf(days: Day[]): Totals {
  const sum = (figure: (day: Day) => number | boolean | null | undefined) =>
    days.reduce((total, day) => total + Number(figure(day) ?? 0), 0);
  return {
    daysPresent: sum(({ record }) => Boolean(record?.checkIn)),
    scheduledMinutes: sum(({ state, record, scheduledMinutes }) =>
      record?.checkIn || missed.includes(state) ? scheduledMinutes : 0,
    ),
    minutes: sum(({ record }) => record && countedMinutes(record)),
    breakMinutes: sum(({ record }) => record?.breakMinutes),
    overtimeMinutes: sum(({ record }) => record?.overtimeMinutes),
    approvedOvertimeMinutes: sum(({ record }) =>
      record?.overtimeStatus === 'approved' ? record.overtimeMinutes : 0,
    ),
    shortMinutes: sum(shortMinutesOf),
    lateMinutes: sum(lateMinutesOf),
    absences: sum(({ state }) => state === 'absent'),
    leaveDays: sum(({ state }) => state === 'on_leave'),
    missingCheckOuts: sum(({ state }) => state === 'missing_check_out'),
    unresolved: sum(({ state, record }) => state === 'missing_check_out' || record?.unconfirmed),
  };
}
