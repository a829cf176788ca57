import type { ShiftInForce, WorkCalendar } from '@ttpm/domain/schedule/schemas';
import type { Sql } from '../database/database';
import { groupsBy } from '../database/groups';
import type { ReadContext } from '../http/context';
import { readWeekendHistory } from './weekends';

interface Dated {
  startsOn: string;
}

/** Of rows in date order, those in force at any time from one date until before another. */
function inForce<Row extends Dated>(rows: Row[], from: string, until?: string): Row[] {
  const overlapping = rows.filter((row, index) => {
    const next = rows[index + 1];
    return (!next || next.startsOn > from) && (!until || row.startsOn < until);
  });
  return overlapping.map((row) => (row.startsOn < from ? { ...row, startsOn: from } : row));
}

async function loadShiftPeriods(db: Sql, orgId: string, to: string) {
  const rows = await db
    .selectFrom('shifts')
    .innerJoin('shiftHours', 'shiftHours.shiftId', 'shifts.id')
    .select(['id', 'name', 'startsOn', 'start', 'end', 'graceMinutes', 'workingDays'])
    .where('orgId', '=', orgId)
    .where('startsOn', '<=', to)
    .orderBy('startsOn')
    .execute();
  const periods = rows.map(({ startsOn, workingDays, ...row }) => {
    const shift: ShiftInForce = { ...row, workingDays: JSON.parse(workingDays) as number[] };
    return { shiftId: shift.id, startsOn, shift };
  });
  return groupsBy(periods, 'shiftId');
}

/**
 * Loads the work calendars of a whole organization, or of the one person named, in four queries at
 * most. The result gives a person's calendar by Employee id.
 */
export async function loadWorkCalendars(
  { db, actor }: ReadContext,
  { from, to, employeeId }: { from: string; to: string; employeeId?: string },
): Promise<(employeeId: string) => WorkCalendar> {
  const { workspaceId: orgId, weekend } = actor;
  const { pastWeekends } = await readWeekendHistory(db, orgId);
  const holidayRows = await db
    .selectFrom('holidays')
    .select(['date', 'name'])
    .where('orgId', '=', orgId)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .execute();
  const holidays = Object.fromEntries(holidayRows.map(({ date, name }) => [date, name]));

  const assignments = await db
    .selectFrom('shiftAssignments')
    .select(['employeeId', 'startsOn', 'shiftId'])
    .where((where) => where.and(employeeId ? { employeeId, orgId } : { orgId }))
    .where('startsOn', '<=', to)
    .orderBy('startsOn')
    .execute();
  const assignmentsOf = groupsBy(assignments, 'employeeId');
  const periodsOf = assignments.length > 0 ? await loadShiftPeriods(db, orgId, to) : undefined;

  return (id) => {
    const own = inForce(assignmentsOf(id), from);
    const periods = own.flatMap(({ startsOn, shiftId }, index): WorkCalendar['periods'] => {
      if (!shiftId) return [{ startsOn, shift: null }];
      return inForce(periodsOf?.(shiftId) ?? [], startsOn, own[index + 1]?.startsOn);
    });
    return { weekend, pastWeekends, holidays, periods };
  };
}

export async function loadWorkCalendar(
  context: ReadContext,
  range: { from: string; to: string; employeeId: string },
): Promise<WorkCalendar> {
  return (await loadWorkCalendars(context, range))(range.employeeId);
}
