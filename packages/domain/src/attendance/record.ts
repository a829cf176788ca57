import { hourMs, minuteMs } from '../calendar';
import type { WorkCalendar } from '../schedule/schemas';
import { maxShiftHours, shiftInstants } from '../schedule/shiftTimes';
import { isWorkingDay, shiftOn } from '../schedule/workCalendar';
import type { AttendanceRecord, Times } from './schemas';

/** What the rules know of one person around a date. */
export interface DayFacts {
  employeeId: string;
  timeZone: string;
  calendar: WorkCalendar;
  leaveDates: string[];
  records: AttendanceRecord[];
}

export type Started = AttendanceRecord & { checkIn: string };

export const hasStarted = (record: AttendanceRecord): record is Started => record.checkIn !== null;

export function later(instant: string, ms: number): string {
  return new Date(Date.parse(instant) + ms).toISOString();
}

/** Seconds are dropped from both ends first, so a total always agrees with the times shown. */
export function minutesBetween(from: string, to: string): number {
  return Math.floor(Date.parse(to) / minuteMs) - Math.floor(Date.parse(from) / minuteMs);
}

export function isRunning({ openUntil }: Pick<AttendanceRecord, 'openUntil'>, now: string) {
  return openUntil !== null && now < openUntil;
}

/** A day before anything is recorded on it. It takes the shift along for good, if one is due. */
export function blankRecord(person: DayFacts, date: string, id: string): AttendanceRecord {
  const { employeeId, calendar, leaveDates, timeZone } = person;
  const due = isWorkingDay(calendar, date) && !leaveDates.includes(date);
  const shift = due ? shiftOn(calendar, date) : null;
  const instants = shift && shiftInstants(shift, date, timeZone);
  return {
    id,
    employeeId,
    date,
    checkIn: null,
    checkOut: null,
    minutes: null,
    openUntil: null,
    shiftStart: instants?.startsAt ?? null,
    shiftEnd: instants?.endsAt ?? null,
    graceMinutes: shift?.graceMinutes ?? 0,
    lateMinutes: 0,
    leftEarlyMinutes: 0,
    checkInReceivedAt: null,
    checkOutReceivedAt: null,
    unconfirmed: false,
    correctedBy: null,
    correctedAt: null,
    reason: null,
    version: 0,
  };
}

/** Gives a record new times and works out its figures. Lateness past the grace counts in full. */
export function withTimes(record: AttendanceRecord, times: Times): AttendanceRecord {
  const { checkIn, checkOut } = times;
  const { shiftStart, shiftEnd, graceMinutes } = record;
  const late = checkIn && shiftStart ? minutesBetween(shiftStart, checkIn) : 0;
  return {
    ...record,
    checkIn,
    checkOut,
    minutes: checkIn && checkOut ? minutesBetween(checkIn, checkOut) : null,
    lateMinutes: late > graceMinutes ? late : 0,
    leftEarlyMinutes: checkOut && shiftEnd ? Math.max(0, minutesBetween(checkOut, shiftEnd)) : 0,
  };
}

function openUntilOf({ checkIn, checkOut }: Times, all: AttendanceRecord[]): string | null {
  if (!checkIn || checkOut) return null;
  const nextCheckIns = all.flatMap((other) =>
    other.checkIn && other.checkIn > checkIn ? [other.checkIn] : [],
  );
  return [later(checkIn, maxShiftHours * hourMs), ...nextCheckIns].sort()[0] ?? null;
}

/**
 * What to store when one record changes: that record, then any open neighbour that the change cuts
 * short or sets running again. Each has its next version.
 */
export function settle(
  changed: AttendanceRecord,
  records: AttendanceRecord[],
): [AttendanceRecord, ...AttendanceRecord[]] {
  const others = records.filter(({ date }) => date !== changed.date);
  const moved = [changed, ...records.filter(({ date }) => date === changed.date)];
  const all = [changed, ...others];
  const next = (record: AttendanceRecord) => ({
    ...record,
    openUntil: openUntilOf(record, all),
    version: record.version + 1,
  });
  const affected = others.filter(
    (other) =>
      other.openUntil !== openUntilOf(other, all) &&
      moved.some(({ checkIn }) => checkIn && other.checkIn && checkIn > other.checkIn),
  );
  return [next(changed), ...affected.map(next)];
}

/** An open record has no length, so only its check-in can collide. */
export function overlaps(a: Times, b: Times): boolean {
  if (!a.checkIn || !b.checkIn) return false;
  if (a.checkIn === b.checkIn) return true;
  return a.checkIn < b.checkIn ? b.checkIn < (a.checkOut ?? '') : a.checkIn < (b.checkOut ?? '');
}

export function replaceRecords(records: AttendanceRecord[], saved: AttendanceRecord[]) {
  const kept = records.filter(({ date }) => !saved.some((record) => record.date === date));
  return [...kept, ...saved];
}
