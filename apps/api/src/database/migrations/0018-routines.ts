import { sql, type Kysely } from 'kysely';
import { belongsTo, pointsTo, primary, required } from '../columns';

async function addProjectPlans(db: Kysely<unknown>) {
  const projects = db.schema.alterTable('projects');
  await projects.addColumn('brief', 'text', (column) => column.notNull().defaultTo('')).execute();
  await projects.addColumn('deadline', 'text').execute();
  await projects.addColumn('leadId', 'text', pointsTo('employees')).execute();
  await projects.addColumn('startedOn', 'text').execute();
  await projects.addColumn('deletedAt', 'text').execute();
  await db.schema
    .alterTable('projectDays')
    .addColumn('finished', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();

  await sql`
    update projects
    set "startedOn" = (select min(date) from "projectDays" where "projectId" = projects.id)
  `.execute(db);
  // Until now a day held only its totals, so its finished tasks are taken to be the rise in `done`.
  await sql`
    update "projectDays"
    set finished = done - coalesce((
      select earlier.done from "projectDays" as earlier
      where earlier."projectId" = "projectDays"."projectId" and earlier.date < "projectDays".date
      order by earlier.date desc limit 1
    ), 0)
  `.execute(db);
  await sql`update "projectDays" set finished = 0 where finished < 0`.execute(db);

  await db.schema
    .createTable('tasksToCopy')
    .addColumn('projectId', 'text', belongsTo('projects'))
    .addColumn('position', 'integer', required)
    // No references: a task that is deleted meanwhile is skipped.
    .addColumn('taskId', 'text', required)
    .addColumn('creatorId', 'text')
    .addColumn('movedByDays', 'integer', required)
    .addPrimaryKeyConstraint('oneTaskPerPlaceInCopy', ['projectId', 'position'])
    .execute();
}

async function addRoutines({ schema }: Kysely<unknown>) {
  await schema
    .createTable('routines')
    .addColumn('id', 'text', primary)
    .addColumn('orgId', 'text', belongsTo('workspaces'))
    .addColumn('managerId', 'text', pointsTo('employees'))
    .addColumn('title', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('madeThrough', 'text', required)
    .addColumn('weekdays', 'text', required)
    .addColumn('dueTime', 'text', required)
    .addColumn('dueNextDay', 'integer', required)
    .addColumn('peopleIds', 'text', required)
    .addColumn('givenTo', 'text', required)
    .addColumn('onHolidays', 'integer', required)
    .addColumn('needsPhoto', 'integer', required)
    .addColumn('reminderMinutes', 'integer')
    .addColumn('createdAt', 'text', required)
    .addColumn('version', 'integer', required)
    .addColumn('steps', 'text', required)
    .addColumn('notes', 'text', required)
    .execute();

  await schema
    .createTable('routineTasks')
    .addColumn('id', 'text', primary)
    .addColumn('routineId', 'text', belongsTo('routines'))
    .addColumn('date', 'text', required)
    // No reference: it is only ever compared with the routine's people.
    .addColumn('holderId', 'text')
    .addColumn('taskId', 'text', pointsTo('tasks'))
    .addColumn('wasMissed', 'integer', required)
    .execute();

  await schema
    .createTable('morningMails')
    .addColumn('orgId', 'text', belongsTo('workspaces'))
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('isOn', 'integer', required)
    .addColumn('language', 'text', required)
    .addColumn('sentThrough', 'text', required)
    .addPrimaryKeyConstraint('oneMorningMailPerManager', ['orgId', 'userId'])
    .execute();
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await addProjectPlans(db);
  await addRoutines(db);

  const index = (name: string, table: string, columns: string[]) =>
    db.schema.createIndex(name).on(table).columns(columns);
  await index('projectsByLead', 'projects', ['leadId']).execute();
  await index('projectsBeingDeleted', 'projects', ['deletedAt']).execute();
  await index('routinesByTitle', 'routines', ['orgId', 'title', 'id']).execute();
  await index('routinesByManager', 'routines', ['managerId']).execute();
  await index('routineTasksByDay', 'routineTasks', ['routineId', 'date', 'holderId'])
    .unique()
    .execute();
  await index('routineTasksByTask', 'routineTasks', ['taskId']).execute();
  await index('morningMailsByUser', 'morningMails', ['userId']).execute();
}
