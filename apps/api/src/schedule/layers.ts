import type { Assignments, DateRange, OwnLayers, SharedLayers } from '@ttpm/domain/schedule/layers';
import type { ExpressionBuilder } from 'kysely';
import type { Sql } from '../database/database';
import { groupsBy } from '../database/groups';
import type { Tables } from '../database/tables';
import { hoursColumns, hoursOfRow } from './hoursRows';
import { readWeekendHistory } from './weekendHistory';

/** Any request's context is one. A job, which has no caller, makes its own. */
export interface Reader {
  db: Sql;
  actor: { workspaceId: string };
}

/** The dates to load, for one person, for some, or else for everybody. */
export interface Scope extends DateRange {
  employeeId?: string;
  employeeIds?: string[];
}

export async function loadShiftHours({ db, actor }: Reader): Promise<SharedLayers['hours']> {
  const rows = await db
    .selectFrom('shifts')
    .innerJoin('shiftHours', 'shiftHours.shiftId', 'shifts.id')
    .select(['id', 'name', 'startsOn', ...hoursColumns])
    .where('orgId', '=', actor.workspaceId)
    .orderBy('startsOn')
    .execute();
  const hours: SharedLayers['hours'] = {};
  for (const { id, name, startsOn, ...row } of rows) {
    (hours[id] ??= []).push({ startsOn, shift: { id, name, ...hoursOfRow(row) } });
  }
  return hours;
}

export function selectSwaps({ db, actor }: Reader, from: string) {
  return db
    .selectFrom('shiftSwaps')
    .select(['id', 'fromShiftId', 'toShiftId', 'startsOn', 'endsOn', 'version'])
    .where('orgId', '=', actor.workspaceId)
    .where('endsOn', '>=', from)
    .orderBy('startsOn')
    .orderBy('id');
}

export async function loadSharedLayers(
  reader: Reader,
  { from, to }: DateRange,
): Promise<SharedLayers> {
  const { db, actor } = reader;
  const { weekend, pastWeekends } = await readWeekendHistory(db, actor.workspaceId);
  const holidays = await db
    .selectFrom('holidays')
    .select(['date', 'name'])
    .where('orgId', '=', actor.workspaceId)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .execute();
  return {
    weekend,
    pastWeekends,
    holidays: Object.fromEntries(holidays.map(({ date, name }) => [date, name])),
    hours: await loadShiftHours(reader),
    swaps: await selectSwaps(reader, from).execute(),
  };
}

/** For a range with no end. */
export const endOfTime = '2199-12-31';

type PersonTable = 'shiftAssignments' | 'datedAssignments' | 'rotaDays' | 'leaveRequests';

function isAbout({ actor }: Reader, { employeeId, employeeIds }: Scope) {
  const people = employeeId ? [employeeId] : employeeIds;
  return ({ eb, or }: ExpressionBuilder<Tables, PersonTable>) => {
    if (!people) return eb('orgId', '=', actor.workspaceId);
    return people.length > 0 ? eb('employeeId', 'in', people) : or([]);
  };
}

/** The standing and dated assignments that reach into the dates. */
export function selectAssignments(reader: Reader, scope: Scope) {
  const { db } = reader;
  const { from, to } = scope;
  const standing = db
    .selectFrom('shiftAssignments')
    .where(isAbout(reader, scope))
    .where('startsOn', '<=', to)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('shiftAssignments as next')
            .select('next.startsOn')
            .whereRef('next.employeeId', '=', 'shiftAssignments.employeeId')
            .whereRef('next.startsOn', '>', 'shiftAssignments.startsOn')
            .where('next.startsOn', '<=', from),
        ),
      ),
    );
  const dated = db
    .selectFrom('datedAssignments')
    .where(isAbout(reader, scope))
    .where('endsOn', '>=', from)
    .where('startsOn', '<=', to);
  return { standing, dated };
}

export async function loadAssignments(reader: Reader, scope: Scope) {
  const { standing, dated } = selectAssignments(reader, scope);
  const standingOf = groupsBy(
    await standing.select(['employeeId', 'shiftId', 'startsOn']).orderBy('startsOn').execute(),
    'employeeId',
  );
  const datedOf = groupsBy(
    await dated
      .select(['employeeId', 'shiftId', 'startsOn', 'endsOn'])
      .orderBy('position')
      .execute(),
    'employeeId',
  );
  return (id: string): Assignments => ({
    standing: standingOf(id).map(({ startsOn, shiftId }) => ({ startsOn, shiftId })),
    dated: datedOf(id).map(({ startsOn, endsOn, shiftId }) => ({ startsOn, endsOn, shiftId })),
  });
}

/** Each person's assignments and one-day entries, by Employee id. */
export async function loadOwnLayers(reader: Reader, scope: Scope) {
  const assignmentsOf = await loadAssignments(reader, scope);
  const days = await reader.db
    .selectFrom('rotaDays')
    .select(['employeeId', 'shiftId', 'date'])
    .where(isAbout(reader, scope))
    .where('date', '>=', scope.from)
    .where('date', '<=', scope.to)
    .execute();
  const daysOf = groupsBy(days, 'employeeId');
  return (id: string): OwnLayers => ({
    ...assignmentsOf(id),
    days: Object.fromEntries(daysOf(id).map(({ date, shiftId }) => [date, shiftId])),
  });
}

/** Each person's requests for leave that have a status and reach into the dates. */
export async function loadLeave(reader: Reader, scope: Scope, status: 'approved' | 'pending') {
  const rows = await reader.db
    .selectFrom('leaveRequests')
    .select(['employeeId', 'startDate', 'endDate'])
    .where(isAbout(reader, scope))
    .where('status', '=', status)
    .where('endDate', '>=', scope.from)
    .where('startDate', '<=', scope.to)
    .execute();
  const leaveOf = groupsBy(rows, 'employeeId');
  return (id: string) => leaveOf(id).map(({ startDate, endDate }) => ({ startDate, endDate }));
}
