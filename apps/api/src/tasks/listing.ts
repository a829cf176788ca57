import type { Page, PageQuery } from '@ttpm/domain/fields';
import { can } from '@ttpm/domain/permissions';
import { firstDoneUrgency, urgencyDueAt } from '@ttpm/domain/tasks/listing';
import { maxCounted, type Task, type TaskFilter } from '@ttpm/domain/tasks/schemas';
import { foldForSearch } from '@ttpm/domain/text';
import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';
import { compiled, type Slots } from '../database/compiled';
import type { Sql } from '../database/database';
import { compiledPage, mapPage } from '../database/paging';
import type { Tables } from '../database/tables';
import { ownEmployeeId } from '../http/actor';
import type { ReadContext } from '../http/context';
import { selectTasks, toTask } from './queries';

interface Listing extends Omit<TaskFilter, 'search'> {
  workspaceId: string;
  /** Set for a caller who sees only their own tasks. */
  holderId?: string;
  urgencyNow: string;
  patterns: string[];
}

function listingOf({ actor, now }: ReadContext, { search, ...filter }: TaskFilter): Listing {
  const words = search ? foldForSearch(search).split(' ') : [];
  return {
    ...filter,
    workspaceId: actor.workspaceId,
    holderId: can(actor.role, 'manageTasks') ? undefined : ownEmployeeId(actor),
    // These also name a range of the index, so finished tasks are never read to find open ones.
    open: filter.open ?? (filter.stuck || (filter.status && filter.status !== 'done')),
    urgencyNow: urgencyDueAt(now),
    patterns: words.map((word) => `%${word.replace(/[%_!]/g, '!$&')}%`),
  };
}

/** Everything that a listing asks of a task, but its workspace. */
function matching(listing: Slots<Listing>): Expression<SqlBool> {
  const { holderId, projectId, assigneeId, status, priority } = listing;
  const { open, overdue, unassigned, stuck } = listing;
  const task = expressionBuilder<Tables, 'tasks'>();
  const conditions: Expression<SqlBool>[] = [
    task('tasks.archived', '=', Number(listing.archived ?? false)),
    ...listing.patterns.map((pattern) => sql<boolean>`"searchedText" like ${pattern} escape '!'`),
  ];
  const add = (condition: Expression<SqlBool>) => conditions.push(condition);
  if (holderId) add(task('assigneeId', '=', holderId));
  if (projectId) add(task('projectId', '=', projectId));
  if (assigneeId) add(task('assigneeId', '=', assigneeId));
  if (status) add(task('status', '=', status));
  if (priority) add(task('priority', '=', priority));
  if (unassigned !== undefined) add(task('assigneeId', unassigned ? 'is' : 'is not', null));
  if (stuck !== undefined) add(task('stuckAt', stuck ? 'is not' : 'is', null));
  if (overdue !== undefined) add(task('urgency', overdue ? '<' : '>=', listing.urgencyNow));
  if (open !== undefined) add(task('urgency', open ? '<' : '>=', firstDoneUrgency));
  return task.and(conditions);
}

const readListed = compiledPage(
  (db: Sql, listing: Slots<Listing>) =>
    selectTasks(db, listing.workspaceId).where(matching(listing)),
  ['urgency', 'tasks.id'],
);

export async function listTasks(
  context: ReadContext,
  { limit, cursor, ...filter }: TaskFilter & PageQuery,
): Promise<Page<Task>> {
  const page = await readListed(context.db, listingOf(context, filter), { limit, cursor });
  return mapPage(page, toTask);
}

const countListed = compiled((db, listing: Slots<Listing>) =>
  db
    .selectFrom(
      db
        .selectFrom('tasks')
        .select('id')
        .where('workspaceId', '=', listing.workspaceId)
        .where(matching(listing))
        .limit(maxCounted)
        .as('matched'),
    )
    .select(({ fn }) => fn.countAll<number>().as('count')),
);

export async function countTasks(context: ReadContext, filter: TaskFilter) {
  const [counted] = await countListed(context.db, listingOf(context, filter));
  return { count: counted?.count ?? 0 };
}
