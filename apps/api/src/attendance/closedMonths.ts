import { monthClosed } from '@ttpm/domain/attendance/corrections';
import type { Expectation } from '@ttpm/domain/attendance/day';
import type { TimeOff } from '@ttpm/domain/attendance/schemas';
import { monthOf } from '@ttpm/domain/calendar';
import type { ShiftInForce } from '@ttpm/domain/schedule/schemas';
import { compiled, type Slots } from '../database/compiled';
import type { ReadContext } from '../http/context';
import type { Range } from './records';

const findClosings = compiled((db, { orgId }: Slots<{ orgId: string }>) =>
  db
    .selectFrom('monthClosings')
    .select(['id', 'month'])
    .where('orgId', '=', orgId)
    .where('reopenedAt', 'is', null),
);

export async function loadClosedMonths({ db, actor }: ReadContext): Promise<string[]> {
  return (await findClosings(db, { orgId: actor.workspaceId })).map(({ month }) => month);
}

export async function isMonthClosed(context: ReadContext, month: string): Promise<boolean> {
  return (await loadClosedMonths(context)).includes(month);
}

export async function checkDatesOpen(context: ReadContext, days: { date: string }[]) {
  const closed = await loadClosedMonths(context);
  const month = days.map(({ date }) => monthOf(date)).find((each) => closed.includes(each));
  if (month) throw monthClosed(month);
}

/** A person's month. Each day names its shift by its place in the list. */
interface StoredMonth {
  shifts: ShiftInForce[];
  days: [Expectation['tracking'], TimeOff | null, number][];
}

export function toStoredMonth(expected: Expectation[]): string {
  const shifts = [...new Set(expected.flatMap(({ shift }) => shift ?? []))];
  const days: StoredMonth['days'] = expected.map(({ tracking, timeOff, shift }) => [
    tracking,
    timeOff,
    shift ? shifts.indexOf(shift) : -1,
  ]);
  return JSON.stringify({ shifts, days });
}

/** Gives what was expected of someone on a date when its month was closed; nothing, if it is open. */
export async function loadClosedDays({ db, actor }: ReadContext, { from, to, employeeIds }: Range) {
  const closings = await findClosings(db, { orgId: actor.workspaceId });
  const months = new Map<string, Map<string, StoredMonth>>();
  for (const { id, month } of closings) {
    if (month < monthOf(from) || month > monthOf(to)) continue;
    const all = db.selectFrom('closedDays').selectAll().where('closingId', '=', id);
    const rows = await (employeeIds ? all.where('employeeId', 'in', employeeIds) : all).execute();
    months.set(
      month,
      new Map(rows.map((row) => [row.employeeId, JSON.parse(row.expected) as StoredMonth])),
    );
  }
  return (employeeId: string, date: string): Expectation | undefined => {
    const people = months.get(monthOf(date));
    if (!people) return undefined;
    const own = people.get(employeeId);
    // Someone who was added since has no part in it.
    const [tracking, timeOff, place] = own?.days[Number(date.slice(8)) - 1] ?? ['none', null, -1];
    return { tracking, timeOff, shift: own?.shifts[place] ?? null, isClosed: true };
  };
}
