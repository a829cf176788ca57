import { addDays, datesFrom } from '../calendar';
import { shiftInstants } from '../schedule/shiftTimes';
import { shiftOn } from '../schedule/workCalendar';
import { dateIn } from '../zones';
import { timeOffOn } from './day';
import type { Circumstances } from './record';
import type { Tap } from './schemas';

/** A phone holds only so many scheduled notifications, and tasks need their share. */
const daysAhead = 7;

export interface ShiftReminder extends Tap {
  date: string;
  shiftName: string;
}

/** The starts and ends of shifts after an instant, less days off and what is already tapped. */
export function shiftReminders(person: Circumstances, after: string): ShiftReminder[] {
  const { calendar, timeZone, records } = person;
  const today = dateIn(after, timeZone);
  return datesFrom(addDays(today, -1), addDays(today, daysAhead)).flatMap((date) => {
    const shift = shiftOn(calendar, date);
    if (!shift || timeOffOn(person, date)) return [];
    const { startsAt, endsAt } = shiftInstants(shift, date, timeZone);
    const record = records.find((recorded) => recorded.date === date);
    const taps: Tap[] = [
      { kind: 'checkIn', at: startsAt },
      { kind: 'checkOut', at: endsAt },
    ];
    return taps
      .filter(({ kind, at }) => at > after && !record?.[kind])
      .map((tap) => ({ ...tap, date, shiftName: shift.name }));
  });
}
