import { addDays, hourMs } from '../calendar';
import { comingDays } from '../schedule/comingDays';
import type { ShiftPlan } from '../schedule/shiftTimes';
import { dateIn } from '../zones';
import type { DayFacts } from './record';
import type { AttendanceRecord } from './schemas';
import { later } from './times';

/** A phone holds only so many scheduled notifications, and tasks need their share. */
const daysAhead = 7;

interface Moment {
  kind: 'checkIn' | 'gapStart' | 'gapEnd' | 'checkOut';
  at: string;
}

/** The moments of one shift at which a tap is still to come. */
function momentsOf(plan: ShiftPlan, record: AttendanceRecord | undefined, now: string): Moment[] {
  const gap = plan.plannedBreak?.kind === 'gap' ? plan.plannedBreak : undefined;
  const start: Moment = { kind: 'checkIn', at: plan.startsAt };
  const end: Moment = { kind: 'checkOut', at: plan.endsAt };
  const leave: Moment[] = gap ? [{ kind: 'gapStart', at: gap.startsAt }] : [];
  const comeBack: Moment[] = gap ? [{ kind: 'gapEnd', at: gap.endsAt }] : [];

  // Someone who never came in, or never came back, has nothing to check out of.
  if (!record?.checkIn) return now < plan.startsAt ? [start, ...leave, ...comeBack, end] : [start];
  if (record.checkOut) {
    if (!gap || record.checkOut >= gap.endsAt) return [];
    return now < gap.endsAt ? [...comeBack, end] : comeBack;
  }
  if (!gap || record.checkIn >= gap.startsAt) return [end];
  const lastBreak = record.breaks.at(-1);
  // A break can stand in for the check-out, and then only the way back is still to tap.
  if (lastBreak?.end === null && lastBreak.start >= later(gap.startsAt, -hourMs)) {
    return [...comeBack, end];
  }
  const isBack = now >= gap.endsAt || (lastBreak?.end ?? '') > gap.startsAt;
  return isBack ? [end] : [...leave, ...comeBack, end];
}

/** The coming taps of a person's shifts as the rota now stands, and those of the last hour. */
export function shiftReminders(person: DayFacts, now: string) {
  const { calendar, leaveDates, timeZone, records } = person;
  const today = dateIn(now, timeZone);
  const range = { from: addDays(today, -1), to: addDays(today, daysAhead) };
  const days = comingDays(calendar, (date) => leaveDates.includes(date), range, timeZone);
  return days.flatMap(({ date, shift, plan }) => {
    if (!shift || !plan) return [];
    const record = records.find((recorded) => recorded.date === date);
    return momentsOf(plan, record, now)
      .filter(({ at }) => at > later(now, -hourMs))
      .map((moment) => ({ ...moment, date, shiftName: shift.name }));
  });
}
