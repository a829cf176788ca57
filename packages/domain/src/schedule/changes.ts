// What each change does to the layers of a schedule. The app lays unsent edits over its screens
// with these, and the tests hold the server to the same results.
import { addDays, datesFrom, daysBetween } from '../calendar';
import { compareText } from '../text';
import {
  assignedDay,
  assignedShiftId,
  holdingOn,
  usual,
  type Assignments,
  type DateRange,
  type OwnLayers,
  type SharedLayers,
} from './layers';
import type { LeaveSpan, RotaDay, RotaRepeat } from './rotaSchemas';
import type { ShiftEdit, ShiftHours } from './schemas';

interface Dates {
  startsOn: string;
  endsOn?: string | null;
}

const byStart = (a: Dates, b: Dates) => compareText(a.startsOn, b.startsOn);

export function withoutAssignment<Own extends Assignments>(own: Own, dates: Dates): Own {
  const isOther = ({ startsOn, endsOn }: Dates) =>
    startsOn !== dates.startsOn || (endsOn ?? null) !== (dates.endsOn ?? null);
  return { ...own, standing: own.standing.filter(isOther), dated: own.dated.filter(isOther) };
}

/** It replaces only an assignment with the very same dates. */
export function withAssignment<Own extends Assignments>(
  own: Own,
  { startsOn, endsOn, shiftId }: Dates & { shiftId: string | null },
): Own {
  const { standing, dated } = withoutAssignment(own, { startsOn, endsOn });
  if (endsOn) return { ...own, dated: [...dated, { startsOn, endsOn, shiftId }] };
  return { ...own, standing: [...standing, { startsOn, shiftId }].sort(byStart) };
}

export const shiftsAsOf = (own: Assignments, today: string) => ({
  shiftId: assignedShiftId(own, today),
  planned: own.standing.filter(({ startsOn }) => startsOn > today),
});

export function withDays<Own extends OwnLayers>(own: Own, entries: RotaDay[]): Own {
  const days = new Map(Object.entries(own.days));
  for (const { date, shiftId } of entries) {
    if (shiftId === usual) days.delete(date);
    else days.set(date, shiftId);
  }
  return { ...own, days: Object.fromEntries(days) };
}

/** Something that ran between two dates, cut off before a third. */
export function endedBefore<Item extends { startsOn: string; endsOn: string }>(
  item: Item,
  date: string,
): Item[] {
  if (item.startsOn >= date) return [];
  return [item.endsOn < date ? item : { ...item, endsOn: addDays(date, -1) }];
}

/** From today on, those on a deleted shift have none, and its entries and dated assignments go. */
export function withoutShift<Own extends OwnLayers>(own: Own, id: string, today: string): Own {
  const isWorked = holdingOn(own.standing, today)?.shiftId === id;
  const { standing } = isWorked ? withAssignment(own, { startsOn: today, shiftId: null }) : own;
  const days = Object.entries(own.days).filter(([date, each]) => each !== id || date < today);
  return {
    ...own,
    standing: standing.map((each) =>
      each.shiftId === id && each.startsOn > today ? { ...each, shiftId: null } : each,
    ),
    dated: own.dated.flatMap((each) => (each.shiftId === id ? endedBefore(each, today) : each)),
    days: Object.fromEntries(days),
  };
}

export const isInLeave = (leave: LeaveSpan[], date: string) =>
  leave.some(({ startDate, endDate }) => startDate <= date && date <= endDate);

/**
 * Gives the entries that repeating a person's pattern makes inside a range. Where their assignments
 * already give the same, it makes none, so that later assignments still show through.
 */
export function repeatedDays(
  shared: SharedLayers,
  { startsOn, endsOn, replace }: Pick<RotaRepeat, 'startsOn' | 'endsOn' | 'replace'>,
  { from, to }: DateRange,
) {
  const dates = datesFrom(from, to)
    .filter((date) => startsOn <= date && date <= endsOn && !(date in shared.holidays))
    .map((date) => ({ date, offset: daysBetween(startsOn, date) }));
  return (
    own: OwnLayers & { leave: LeaveSpan[] },
    { employeeId, shiftIds }: RotaRepeat['patterns'][number],
  ): RotaDay[] =>
    dates.flatMap(({ date, offset }) => {
      const isSet = date in own.days;
      if ((isSet && !replace) || isInLeave(own.leave, date)) return [];
      const wanted = shiftIds[offset % shiftIds.length] ?? null;
      const shiftId = wanted === assignedDay(shared, own, date) ? usual : wanted;
      return shiftId === usual && !isSet ? [] : { employeeId, date, shiftId };
    });
}

export type DatedHours = ShiftHours & { startsOn: string };

export function hoursOf(shift: ShiftHours): ShiftHours {
  const { start, end, graceMinutes, workingDays, plannedBreak } = shift;
  return { start, end, graceMinutes, workingDays, plannedBreak };
}

export const sameHours = (a: ShiftHours, b: ShiftHours) =>
  JSON.stringify(hoursOf(a)) === JSON.stringify(hoursOf(b));

/** A shift's first hours hold for any date that it is assigned from. */
export const sinceAlways = '1900-01-01';

/**
 * A shift's hours after an edit. The new ones hold from its date through today, and then until the
 * next change that is planned. Hours that only repeat those before them are dropped.
 */
export function withHours(history: DatedHours[], edit: ShiftEdit, today: string): DatedHours[] {
  const { hoursFrom: startsOn = today } = edit;
  const through = startsOn > today ? startsOn : today;
  const current = holdingOn(history, through);
  if (!current) return history;
  const {
    start = current.start,
    end = current.end,
    graceMinutes = current.graceMinutes,
    workingDays = current.workingDays,
    plannedBreak = current.plannedBreak,
  } = edit;
  const changed = [
    ...history.filter((hours) => hours.startsOn < startsOn),
    { startsOn, start, end, graceMinutes, workingDays, plannedBreak },
    ...history.filter((hours) => hours.startsOn > through),
  ];
  return changed.filter((hours, index) => {
    const before = changed[index - 1];
    return !before || !sameHours(before, hours);
  });
}

/** Today's hours, and the changes planned after today. */
export function hoursAsOf(history: DatedHours[], today: string) {
  const current = holdingOn(history, today);
  if (!current) throw new Error('A shift always has hours.');
  return { ...hoursOf(current), planned: history.filter(({ startsOn }) => startsOn > today) };
}
