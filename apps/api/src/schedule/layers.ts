import type { DateRange, OwnLayers, SharedLayers } from '@ttpm/domain/schedule/layers';
import type { ExpressionBuilder } from 'kysely';
import type { Sql } from '../database/database';
import { groupsBy } from '../database/groups';
import type { Tables } from '../database/tables';
import { hoursColumns, hoursOfRow } from './hoursRows';
import { readWeekendHistory } from './weekends';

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
    .select(['id', 'fromShiftId', 'toShiftId', 'startsOn', 'endsOn'])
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
    swaps: await selectSwaps(reader, from).where('startsOn', '<=', to).execute(),
  };
}

type PersonTable = 'shiftAssignments' | 'datedAssignments' | 'rotaDays';

/** Each person's assignments and one-day entries that reach into the dates, by Employee id. */
export async function loadOwnLayers({ db, actor }: Reader, scope: Scope) {
  const { from, to } = scope;
  const people = scope.employeeId ? [scope.employeeId] : scope.employeeIds;
  const isInScope = ({ eb, or }: ExpressionBuilder<Tables, PersonTable>) => {
    if (!people) return eb('orgId', '=', actor.workspaceId);
    return people.length > 0 ? eb('employeeId', 'in', people) : or([]);
  };

  const standing = await db
    .selectFrom('shiftAssignments')
    .select(['employeeId', 'shiftId', 'startsOn'])
    .where(isInScope)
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
    )
    .orderBy('startsOn')
    .execute();
  const dated = await db
    .selectFrom('datedAssignments')
    .select(['employeeId', 'shiftId', 'startsOn', 'endsOn'])
    .where(isInScope)
    .where('endsOn', '>=', from)
    .where('startsOn', '<=', to)
    .orderBy('position')
    .execute();
  const days = await db
    .selectFrom('rotaDays')
    .select(['employeeId', 'shiftId', 'date'])
    .where(isInScope)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .execute();

  const standingOf = groupsBy(standing, 'employeeId');
  const datedOf = groupsBy(dated, 'employeeId');
  const daysOf = groupsBy(days, 'employeeId');
  return (id: string): OwnLayers => ({
    standing: standingOf(id).map(({ startsOn, shiftId }) => ({ startsOn, shiftId })),
    dated: datedOf(id).map(({ startsOn, endsOn, shiftId }) => ({ startsOn, endsOn, shiftId })),
    days: Object.fromEntries(daysOf(id).map(({ date, shiftId }) => [date, shiftId])),
  });
}
