import type { RoutineDay } from '@ttpm/domain/routines/schemas';
import { sql, type RawBuilder } from 'kysely';
import type { ReadContext } from '../http/context';
import { selectTasks, toTask, type StoredTask } from '../tasks/queries';

// How a routine went is read from its tasks as they now are, so a Done that arrives late mends it.

const isDone = sql`"completedAt" is not null`;
const isLate = sql`${isDone} and "completedAt" > "dueAt"`;
const isOpen = sql`"completedAt" is null and archived = 0`;
/** Deleting a missed task does not wipe the miss. */
const isMissed = sql`"missedAt" is not null or (tasks.id is null and "wasMissed" = 1)`;

const countOf = (condition: RawBuilder<unknown>) =>
  sql<number>`count(case when ${condition} then 1 end)`;
const ofOnlyTask = (column: 'tasks.id' | 'employees.name') =>
  sql<string | null>`case when count(*) = 1 then min(${sql.ref(column)}) end`;

export async function listRoutineDays(
  { db, actor }: ReadContext,
  { from, to, routineId }: { from: string; to: string; routineId?: string },
): Promise<RoutineDay[]> {
  const days = await db
    .selectFrom('routines')
    .innerJoin('routineTasks', 'routineTasks.routineId', 'routines.id')
    .leftJoin('tasks', 'tasks.id', 'routineTasks.taskId')
    .leftJoin('employees', 'employees.id', 'tasks.assigneeId')
    .select(['routines.id as routineId', 'routines.title', 'date'])
    .select([
      countOf(isDone).as('done'),
      countOf(isLate).as('late'),
      countOf(isMissed).as('missed'),
      countOf(isOpen).as('open'),
      countOf(sql`${isOpen} and "assigneeId" is null`).as('unassigned'),
      sql<string | null>`min(case when ${isOpen} then "dueAt" end)`.as('dueAt'),
      ofOnlyTask('tasks.id').as('taskId'),
      ofOnlyTask('employees.name').as('assigneeName'),
    ])
    .where('routines.orgId', '=', actor.workspaceId)
    .where((where) => where.and(routineId ? { 'routines.id': routineId } : {}))
    .where('date', '>=', from)
    .where('date', '<=', to)
    .where(sql<boolean>`(${isDone} or ${isOpen} or ${isMissed})`)
    .groupBy(['routines.id', 'routines.title', 'date'])
    .orderBy('date')
    .orderBy('routines.title')
    .execute();
  return days.map(({ done, ...day }) => ({ ...day, onTime: done - day.late }));
}

/** The tasks that a routine made for a date and that still exist, by their holders' names. */
export async function readTasksOfDay(
  { db, actor }: ReadContext,
  { id, date }: { id: string; date: string },
): Promise<StoredTask[]> {
  const made = db
    .selectFrom('routineTasks')
    .select('taskId')
    .where((where) => where.and({ routineId: id, date }));
  // The routine is this workspace's. Naming the workspace too would have SQLite read all its tasks.
  const rows = await selectTasks(db, actor.workspaceId)
    .clearWhere()
    .where('tasks.id', 'in', made)
    .orderBy('employees.name')
    .execute();
  return rows.map(toTask);
}
