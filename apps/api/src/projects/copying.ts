import { addDays, daysBetween } from '@ttpm/domain/calendar';
import { Refusal } from '@ttpm/domain/refusal';
import { dateIn, instantAt, wallTime } from '@ttpm/domain/zones';
import { sql } from 'kysely';
import { notify } from '../bell/notify';
import type { WriteContext } from '../http/context';
import { selectPeople } from '../organizations/members';
import { copyOf, createTasks } from '../tasks/create';
import { selectTasks, toTask } from '../tasks/queries';
import { tasksPerSlice, type Slice } from './slices';

/** Of a repeat, only its latest task is copied. */
const selectCopied = ({ db, actor }: WriteContext, sourceId: string) =>
  db
    .selectFrom('tasks')
    .where('projectId', '=', sourceId)
    .where('workspaceId', '=', actor.workspaceId)
    .where('archived', '=', 0)
    .where('successorId', 'is', null);

/** The date that moves to the copy's deadline: the project's own, or else that of its last task. */
async function readEndDate(context: WriteContext, sourceId: string): Promise<string | null> {
  const { db, actor } = context;
  const source = await db
    .selectFrom('projects')
    .select('deadline')
    .where((where) => where.and({ id: sourceId, orgId: actor.workspaceId }))
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  if (!source) throw new Refusal('project_unknown', 'That project does not exist here.');
  if (source.deadline) return source.deadline;
  const { last } = await selectCopied(context, sourceId)
    .select(({ fn }) => fn.max('dueAt').as('last'))
    .executeTakeFirstOrThrow();
  return last && dateIn(last, actor.timeZone);
}

/** Notes which tasks a new project is to copy, and tells those who will hold them, once each. */
export async function planCopy(
  context: WriteContext,
  sourceId: string,
  copy: { id: string; name: string; deadline: string },
): Promise<void> {
  const { db, actor } = context;
  const movedByDays = daysBetween(
    (await readEndDate(context, sourceId)) ?? copy.deadline,
    copy.deadline,
  );
  await db
    .insertInto('tasksToCopy')
    .columns(['projectId', 'position', 'taskId', 'movedByDays', 'creatorId'])
    .expression(
      selectCopied(context, sourceId).select([
        sql.val(copy.id).as('projectId'),
        sql`row_number() over (order by "createdAt", id)`.as('position'),
        'id',
        sql`cast(${movedByDays} as integer)`.as('movedByDays'),
        sql.val(actor.employeeId).as('creatorId'),
      ]),
    )
    .execute();

  const holders = await selectPeople(db, actor.workspaceId)
    .where('status', '!=', 'removed')
    .where('employees.id', 'in', selectCopied(context, sourceId).select('assigneeId'))
    .execute();
  await notify(
    context,
    holders.map(({ id }) => id),
    { kind: 'project_tasks_given', details: { name: copy.name }, link: 'my-tasks' },
  );
}

/** The same time of day on another date, whatever the clocks do in between. */
function moved(dueAt: string, days: number, timeZone: string): string {
  const { date, time } = wallTime(dueAt, timeZone);
  return instantAt(addDays(date, days), time, timeZone);
}

/** A project that is archived or deleted before its copy is complete takes no more tasks. */
export const copyNextTasks: Slice = async (context, projectId) => {
  const { db, actor } = context;
  const next = db
    .selectFrom('tasksToCopy')
    .select('position')
    .where('projectId', '=', projectId)
    .orderBy('position')
    .limit(tasksPerSlice);
  const planned = await db
    .deleteFrom('tasksToCopy')
    .where('projectId', '=', projectId)
    .where('position', 'in', next)
    .returningAll()
    .execute();
  const hasMore = planned.length === tasksPerSlice;
  const project = await db
    .selectFrom('projects')
    .select('createdAt')
    .where((where) => where.and({ id: projectId, archived: 0 }))
    .executeTakeFirst();
  if (!project || planned.length === 0) return hasMore;

  // The plan holds only this workspace's tasks. Naming it too would have SQLite read them all.
  const rows = await selectTasks(db, actor.workspaceId)
    .clearWhere()
    .where(
      'tasks.id',
      'in',
      planned.map(({ taskId }) => taskId),
    )
    .execute();
  const sources = new Map(rows.map((row) => [row.id, toTask(row)]));
  const gone = await selectPeople(db, actor.workspaceId).where('status', '=', 'removed').execute();
  const leavers = new Set<string | null>(gone.map(({ id }) => id));

  const drafts = planned.flatMap(({ taskId, movedByDays, creatorId }) => {
    const source = sources.get(taskId);
    if (!source) return [];
    const dueAt = source.dueAt && moved(source.dueAt, movedByDays, actor.timeZone);
    const assigneeId = leavers.has(source.assigneeId) ? null : source.assigneeId;
    return { ...copyOf(source), projectId, creatorId, assigneeId, dueAt };
  });
  await createTasks(context, drafts, { quiet: true });
  return hasMore;
};
