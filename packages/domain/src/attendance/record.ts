import { hourMs, monthOf } from '../calendar';
import { maxShiftHours } from '../schedule/shiftTimes';
import { planOn, type Schedule } from './plan';
import type { AttendanceRecord, Plan, Times } from './schemas';
import { lastAway, later, noTimes } from './times';

/** What the rules know of one person around a date. */
export interface DayFacts extends Schedule {
  employeeId: string;
  records: AttendanceRecord[];
  closedMonths?: string[];
}

export const isClosedOn = ({ closedMonths }: Pick<DayFacts, 'closedMonths'>, date: string) =>
  closedMonths?.includes(monthOf(date)) ?? false;

export const recordOn = ({ records }: Pick<DayFacts, 'records'>, date: string) =>
  records.find((record) => record.date === date);

export const hasStarted = <Day extends Times>(day: Day): day is Day & { checkIn: string } =>
  day.checkIn !== null;

export function isRunning({ openUntil }: Pick<AttendanceRecord, 'openUntil'>, now: string) {
  return openUntil !== null && now < openUntil;
}

/** A day before anything is recorded on it. */
export function blankRecord(
  known: Pick<AttendanceRecord, 'id' | 'employeeId' | 'date'>,
  plan: Plan,
): AttendanceRecord {
  return {
    ...known,
    ...noTimes,
    ...plan,
    minutes: null,
    earlierMinutes: 0,
    breakMinutes: 0,
    overtimeMinutes: 0,
    shortMinutes: 0,
    lateMinutes: 0,
    leftEarlyMinutes: 0,
    openUntil: null,
    overtimeStatus: null,
    overtimeDecidedAt: null,
    excuse: null,
    keepsDate: false,
    checkInReceivedAt: null,
    checkOutReceivedAt: null,
    breakReceivedAt: null,
    unconfirmed: false,
    correctedBy: null,
    correctedAt: null,
    reason: null,
    version: 0,
  };
}

export function recordOrBlank(person: DayFacts, date: string, id: string): AttendanceRecord {
  const { employeeId } = person;
  return recordOn(person, date) ?? blankRecord({ id, employeeId, date }, planOn(person, date));
}

/** When work last began: the last Back to work, or else the check-in. */
export const workBeganAt = (times: Times & { checkIn: string }) =>
  lastAway(times)?.end ?? times.checkIn;

/** When open times become a missing check-out, given the person's other days. */
export function openUntilOf(times: Times, all: Times[]): string | null {
  if (!hasStarted(times) || times.checkOut) return null;
  const nextCheckIns = all.flatMap(({ checkIn }) =>
    checkIn && checkIn > times.checkIn ? [checkIn] : [],
  );
  return [later(workBeganAt(times), maxShiftHours * hourMs), ...nextCheckIns].sort()[0] ?? null;
}

export function replaceRecords(records: AttendanceRecord[], saved: AttendanceRecord[]) {
  const kept = records.filter(({ date }) => !saved.some((record) => record.date === date));
  return [...kept, ...saved];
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
