import { addDays } from '../calendar';
import { maxShiftHours, shiftMinutes } from '../schedule/shiftTimes';
import { instantAt, wallTime } from '../zones';
import { correct } from './corrections';
import { dayOf, momentOf } from './day';
import type { Day, Times } from './schemas';
import { arrivesFor } from './workDate';

/** What a correction form holds: `HH:MM` on the organization's clocks. */
export interface PickedTimes {
  checkIn: string | null;
  checkOut: string | null;
  /** The user says that a check-out which looks like a slip really was on the next day. */
  longDay: boolean;
}

/** 22:00 to 06:00 is plainly a night, but 09:00 to 08:00 is more likely a mistake. */
export function looksLikeSlip({ checkIn, checkOut }: Omit<PickedTimes, 'longDay'>): boolean {
  if (!checkIn || !checkOut || checkOut > checkIn) return false;
  return shiftMinutes({ start: checkIn, end: checkOut }) > maxShiftHours * 60;
}

/** The instants that differ from the day's record. A time left alone keeps its seconds and marks. */
export function changeOfPicked(
  { date, shift, record }: Pick<Day, 'date' | 'shift' | 'record'>,
  picked: PickedTimes,
  timeZone: string,
): Partial<Times> {
  const { checkIn, checkOut } = picked;
  const [heldIn, heldOut] = [record?.checkIn, record?.checkOut].map((instant) =>
    instant ? wallTime(instant, timeZone) : undefined,
  );
  if (!checkIn) return {};

  // On a night shift, a check-in at 00:10 falls on the day after its work date.
  const daysLater = shift && [0, 1, -1].find((days) => arrivesFor(shift, checkIn, days));
  const keepsIn = heldIn?.time === checkIn;
  const startDate = keepsIn ? heldIn.date : addDays(date, daysLater ?? 0);
  const change = keepsIn ? {} : { checkIn: instantAt(startDate, checkIn, timeZone) };
  if (!checkOut) return heldOut ? { ...change, checkOut: null } : change;

  const nextDay = checkOut <= checkIn && (picked.longDay || !looksLikeSlip(picked));
  const endDate = addDays(startDate, Number(nextDay));
  if (heldOut?.date === endDate && heldOut.time === checkOut) return change;
  return { ...change, checkOut: instantAt(endDate, checkOut, timeZone) };
}

/** A day as it will read once a change is made. Throws what the server would, overlaps aside. */
export function dayAfter<Shown extends Day>(
  day: Shown,
  change: Partial<Times>,
  timeZone: string,
  now: string,
): Shown {
  const { date, shift, timeOff, record: before } = day;
  const person = {
    employeeId: '',
    timeZone,
    calendar: { weekend: [], holidays: {}, periods: [{ startsOn: date, shift }] },
    leaveDates: timeOff ? [date] : [],
    records: before ? [before] : [],
    firstDay: date,
    lastDay: null,
  };
  const [after] = correct({ ...change, date, reason: '' }, person, { by: '', now, newId: '' });
  const { state } = dayOf(person, date, after, momentOf(now, timeZone));
  // The version stays the server's, which is what the next edit must be sent against.
  const record = { ...after, version: before?.version ?? 0 };
  return { ...day, record, state: after.checkIn ? state : (timeOff ?? state) };
}
