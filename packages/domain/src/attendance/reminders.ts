import { addDays, datesFrom, hourMs } from '../calendar';
import { shiftInstants } from '../schedule/shiftTimes';
import { shiftOn } from '../schedule/workCalendar';
import { dateIn } from '../zones';
import { timeOffOn } from './day';
import { later, type DayFacts } from './record';
import type { Tap } from './schemas';

/** A phone holds only so many scheduled notifications, and tasks need their share. */
const daysAhead = 7;

interface ShiftReminder extends Tap {
  date: string;
  shiftName: string;
}

/** The coming starts and ends of shifts, and the last hour's, less days off and what is tapped. */
export function shiftReminders(person: DayFacts, now: string): ShiftReminder[] {
  const { calendar, timeZone, records } = person;
  const today = dateIn(now, timeZone);
  return datesFrom(addDays(today, -1), addDays(today, daysAhead)).flatMap((date) => {
    const shift = shiftOn(calendar, date);
    if (!shift || timeOffOn(person, date)) return [];
    const { startsAt, endsAt } = shiftInstants(shift, date, timeZone);
    const record = records.find((recorded) => recorded.date === date);
    const taps: Tap[] = [];
    if (!record?.checkIn) taps.push({ kind: 'checkIn', at: startsAt });
    // Someone who never came in has nothing to check out of.
    if (record?.checkIn ? !record.checkOut : now < startsAt)
      taps.push({ kind: 'checkOut', at: endsAt });
    return taps
      .filter(({ at }) => at > later(now, -hourMs))
      .map((tap) => ({ ...tap, date, shiftName: shift.name }));
  });
}
