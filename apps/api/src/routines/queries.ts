import type { Page, PageQuery } from '@ttpm/domain/fields';
import type { Routine } from '@ttpm/domain/routines/schemas';
import { mapPage, readPage } from '../database/paging';
import type { ReadContext } from '../http/context';
import { notFound } from '../http/errors';
import type { RoutineTables } from './tables';

type Row = RoutineTables['routines'];

export const selectRoutines = ({ db, actor }: ReadContext) =>
  db.selectFrom('routines').selectAll().where('orgId', '=', actor.workspaceId);

export const toRoutine = ({ madeThrough, ...row }: Row): Routine => ({
  ...row,
  steps: JSON.parse(row.steps) as Routine['steps'],
  weekdays: JSON.parse(row.weekdays) as number[],
  peopleIds: JSON.parse(row.peopleIds) as string[],
  dueNextDay: row.dueNextDay === 1,
  onHolidays: row.onHolidays === 1,
  needsPhoto: row.needsPhoto === 1,
});

export const toRoutineRow = (routine: Routine): Omit<Row, 'madeThrough'> => ({
  ...routine,
  steps: JSON.stringify(routine.steps),
  weekdays: JSON.stringify(routine.weekdays),
  peopleIds: JSON.stringify(routine.peopleIds),
  dueNextDay: Number(routine.dueNextDay),
  onHolidays: Number(routine.onHolidays),
  needsPhoto: Number(routine.needsPhoto),
});

export async function readRoutine(context: ReadContext, { id }: { id: string }): Promise<Routine> {
  return toRoutine(
    await selectRoutines(context).where('id', '=', id).executeTakeFirstOrThrow(notFound),
  );
}

export async function listRoutines(
  context: ReadContext,
  paging: PageQuery,
): Promise<Page<Routine>> {
  return mapPage(await readPage(selectRoutines(context), paging, ['title', 'id']), toRoutine);
}
