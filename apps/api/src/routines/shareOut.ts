import { randomUUID } from 'node:crypto';
import { deadlineOn, runsOn } from '@ttpm/domain/routines/routine';
import type { Routine } from '@ttpm/domain/routines/schemas';
import { holdersOf, planSharing, type Holder } from '@ttpm/domain/routines/sharing';
import type { TaskChanges } from '@ttpm/domain/tasks/schemas';
import { countTicked } from '@ttpm/domain/tasks/steps';
import { dateIn } from '@ttpm/domain/zones';
import { notify } from '../bell/notify';
import { insertAll } from '../database/insertAll';
import type { WriteContext } from '../http/context';
import { membersWhoCan } from '../organizations/members';
import { updateTask } from '../tasks/commands';
import { createTasks } from '../tasks/create';
import { readTasksOfDay } from './days';
import { loadWorkday } from './working';

/** What a routine puts on its task of a date. */
export function wordingOn(routine: Routine, date: string, timeZone: string) {
  const { title, notes, steps, needsPhoto, reminderMinutes } = routine;
  const dueAt = deadlineOn(routine, date, timeZone);
  return { title, notes, steps, needsPhoto, reminderMinutes, dueAt };
}

/** The tasks already made for a date, each with whom the routine gave it to. */
export async function loadGiven(context: WriteContext, routineId: string, date: string) {
  const tasks = await readTasksOfDay(context, { id: routineId, date });
  const rows = await context.db
    .selectFrom('routineTasks')
    .select(['id', 'holderId', 'taskId'])
    .where((where) => where.and({ routineId, date }))
    .execute();
  return rows.map(({ id, holderId, taskId }) => {
    const task = tasks.find((each) => each.id === taskId);
    const assigneeId = task?.assigneeId ?? null;
    const isBegun = !task || task.archived || task.status !== 'todo' || countTicked(task.steps) > 0;
    const isPassedOn = assigneeId !== null && assigneeId !== holderId;
    return { id, holderId, assigneeId, task, isUntouched: !isBegun && !isPassedOn };
  });
}

type Given = Awaited<ReturnType<typeof loadGiven>>[number];

export async function changeGiven(context: WriteContext, { task }: Given, changes: TaskChanges) {
  if (task) await updateTask(context, { ...changes, id: task.id, version: task.version });
}

async function makeTasks(context: WriteContext, routine: Routine, date: string, holders: Holder[]) {
  const shared = {
    ...wordingOn(routine, date, context.actor.timeZone),
    routineId: routine.id,
    routineDate: date,
    creatorId: routine.managerId,
  };
  const drafts = holders.map((assigneeId) => ({ ...shared, assigneeId }));
  // The same task every day is no news, so it rings no bell.
  const tasks = await createTasks(context, drafts, { quiet: true });
  await insertAll(
    context.db,
    'routineTasks',
    tasks.map(({ id: taskId, assigneeId: holderId }) => ({
      id: randomUUID(),
      routineId: routine.id,
      date,
      holderId,
      taskId,
      wasMissed: 0,
    })),
  );
}

/** Tells the routine's manager, or every manager once that person no longer is one. */
async function tellOfUnassigned(context: WriteContext, { id, title, managerId }: Routine) {
  const managers = await membersWhoCan(context, 'manageProjects');
  // It is news even to a manager whose own edit brought it about.
  const asNobody = { ...context, actor: { ...context.actor, employeeId: null } };
  await notify(asNobody, managerId && managers.includes(managerId) ? [managerId] : managers, {
    kind: 'routine_unassigned',
    details: { title },
    link: `routines/${id}`,
  });
}

/**
 * Brings a day's tasks into line with the routine and the rota as they now stand. Doing it twice
 * changes nothing, and a task that somebody has begun or passed on stays as it is.
 */
export async function shareOut(context: WriteContext, routine: Routine, date: string) {
  const { db, actor, now } = context;
  const { isHoliday, working } = await loadWorkday(context, routine.peopleIds, date);
  const holders = runsOn(routine, date, isHoliday) ? holdersOf(routine.givenTo, working) : [];
  const given = await loadGiven(context, routine.id, date);
  const { handOver, create, withdraw } = planSharing(routine.givenTo, holders, given);

  for (const spare of withdraw) {
    // Archived rather than deleted, since it may hold a comment or a photo.
    await changeGiven(context, spare, { archived: true });
    await db.deleteFrom('routineTasks').where('id', '=', spare.id).execute();
  }
  for (const { task, to } of handOver) {
    await changeGiven(context, task, { assigneeId: to });
    await db.updateTable('routineTasks').set({ holderId: to }).where('id', '=', task.id).execute();
  }
  if (create.length > 0) await makeTasks(context, routine, date, create);

  const isLeftToNobody = [...create, ...handOver.map(({ to }) => to)].includes(null);
  if (isLeftToNobody && date === dateIn(now, actor.timeZone)) {
    await tellOfUnassigned(context, routine);
  }
}

/** Once today's deadline has passed, a change waits for the routine's next day. */
export function isAheadToday({ actor, now }: WriteContext, routine: Routine): boolean {
  return deadlineOn(routine, dateIn(now, actor.timeZone), actor.timeZone) > now;
}
