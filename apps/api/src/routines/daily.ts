import { addDays } from '@ttpm/domain/calendar';
import { missedAfterMs } from '@ttpm/domain/routines/routine';
import { urgencyDueAt } from '@ttpm/domain/tasks/listing';
import { dateIn } from '@ttpm/domain/zones';
import type { Sql } from '../database/database';
import type { WriteContext } from '../http/context';
import { eachInTurn } from '../jobs/eachInTurn';
import { writeInWorkspace } from '../http/writePath';
import type { Services } from '../services';
import { markMissed } from '../tasks/commands';
import { readTask } from '../tasks/queries';
import { selectRoutines, toRoutine } from './queries';
import { shareOut } from './shareOut';

/**
 * Makes the first day that a routine still lacks, and resolves to whether there was one. The day and
 * its tasks are stored in one write, so no restart and no second process can make it twice.
 */
async function makeNextDay(context: WriteContext, id: string): Promise<boolean> {
  const { db, actor, now } = context;
  const row = await selectRoutines(context)
    .where((where) => where.and({ id, state: 'active' }))
    .where('madeThrough', '<', dateIn(now, actor.timeZone))
    .executeTakeFirst();
  if (!row) return false;
  const date = addDays(row.madeThrough, 1);
  await shareOut(context, toRoutine(row), date);
  await db.updateTable('routines').set({ madeThrough: date }).where('id', '=', id).execute();
  return true;
}

const missedPerWrite = 20;

/** Open tasks whose deadline is long enough past, and whose routine has made a later one. */
const findMissed = (db: Sql, orgId: string, now: number) =>
  db
    .selectFrom('tasks')
    .innerJoin('routineTasks as made', 'made.taskId', 'tasks.id')
    .select('tasks.id')
    .where((where) => where.and({ workspaceId: orgId, archived: 0, wasMissed: 0 }))
    .where('urgency', '<', urgencyDueAt(new Date(now - missedAfterMs + 1).toISOString()))
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('routineTasks as later')
          .select('later.id')
          .whereRef('later.routineId', '=', 'made.routineId')
          .whereRef('later.date', '>', 'made.date'),
      ),
    )
    .limit(missedPerWrite)
    .execute();

async function archiveMissed(context: WriteContext): Promise<void> {
  const { db, actor, now } = context;
  for (const { id } of await findMissed(db, actor.workspaceId, Date.parse(now))) {
    await markMissed(context, await readTask(context, { id }), now);
    await db.updateTable('routineTasks').set({ wasMissed: 1 }).where('taskId', '=', id).execute();
  }
}

export async function keepOrganizationRoutines(
  services: Services,
  orgId: string,
  timeZone: string,
) {
  const { database, clock } = services;
  const behind = await database.db
    .selectFrom('routines')
    .select('id')
    .where((where) => where.and({ orgId, state: 'active' }))
    .where('madeThrough', '<', dateIn(clock(), timeZone))
    .execute();
  for (const { id } of behind) {
    while (await writeInWorkspace(services, orgId, (context) => makeNextDay(context, id)));
  }
  // Looking first spares a write, and its sync to disk, on the many runs that find nothing.
  while ((await findMissed(database.db, orgId, clock())).length > 0) {
    await writeInWorkspace(services, orgId, archiveMissed);
  }
}

/** Makes every task that is due to exist, those of days when the server was off too. */
export async function keepRoutines(services: Services): Promise<void> {
  const { db } = services.database;
  const organizations = await db
    .selectFrom('workspaces')
    .select(['id', 'timeZone'])
    .where('id', 'in', db.selectFrom('routines').select('orgId'))
    .execute();
  await eachInTurn(organizations, ({ id, timeZone }) =>
    keepOrganizationRoutines(services, id, timeZone),
  );
}
