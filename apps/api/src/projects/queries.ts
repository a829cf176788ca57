import { addDays } from '@ttpm/domain/calendar';
import type { Page, PageQuery } from '@ttpm/domain/fields';
import { paceDays } from '@ttpm/domain/projects/forecast';
import { countsByDay, progressOf } from '@ttpm/domain/projects/progress';
import type { Project, ProjectDay } from '@ttpm/domain/projects/schemas';
import { dueAtIn, firstUndatedUrgency, urgencyDueAt } from '@ttpm/domain/tasks/listing';
import { dateIn } from '@ttpm/domain/zones';
import type { ExpressionBuilder, Selectable } from 'kysely';
import type { Operand, Slots } from '../database/compiled';
import type { Sql } from '../database/database';
import { compiledPage, mapPage } from '../database/paging';
import type { Tables } from '../database/tables';
import type { ReadContext } from '../http/context';
import { notFound } from '../http/errors';

const countedTasks = (project: ExpressionBuilder<Tables, 'projects'>) =>
  project
    .selectFrom('tasks')
    .whereRef('tasks.projectId', '=', 'projects.id')
    .whereRef('tasks.workspaceId', '=', 'projects.orgId')
    .where('tasks.archived', '=', 0);

const recordedDays = (project: ExpressionBuilder<Tables, 'projects'>) =>
  project.selectFrom('projectDays').whereRef('projectDays.projectId', '=', 'projects.id');

const scopeOf = ({ actor, now }: ReadContext) => ({
  orgId: actor.workspaceId,
  urgencyNow: urgencyDueAt(now),
  paceFrom: addDays(dateIn(now, actor.timeZone), 1 - paceDays),
});
type Scope = ReturnType<typeof scopeOf>;

/** What depends on the clock can't be kept, and comes from short ranges of indexes. */
function selectProjects(db: Sql, scope: Record<keyof Scope, Operand<string>>) {
  const { orgId, urgencyNow, paceFrom } = scope;
  return db
    .selectFrom('projects')
    .selectAll()
    .select((project) => [
      countedTasks(project)
        .where('urgency', '<', urgencyNow)
        .select(({ fn }) => fn.countAll<number>().as('count'))
        .$asScalar()
        .$notNull()
        .as('overdue'),
      countedTasks(project)
        .where('urgency', '>=', urgencyNow)
        .where('urgency', '<', firstUndatedUrgency)
        .orderBy('urgency')
        .limit(1)
        .select('urgency')
        .as('nextUrgency'),
      recordedDays(project)
        .where('date', '>=', paceFrom)
        .select(({ fn }) => fn.sum<number | null>('finished').as('sum'))
        .as('finishedLately'),
    ])
    .where('orgId', '=', orgId)
    .where('deletedAt', 'is', null);
}

function toProject(
  row: Selectable<Tables['projects']> & {
    overdue: number;
    nextUrgency: string | null;
    finishedLately: number | null;
  },
): Project {
  return {
    nextDueAt: row.nextUrgency && dueAtIn(row.nextUrgency),
    progress: progressOf(row),
    // After the new fields: adding fields behind a spread is ten times slower on Node 20.
    ...row,
    archived: row.archived === 1,
    finishedLately: row.finishedLately ?? 0,
    peopleIds: JSON.parse(row.peopleIds) as string[],
  };
}

export async function readProject(context: ReadContext, { id }: { id: string }): Promise<Project> {
  return toProject(
    await selectProjects(context.db, scopeOf(context))
      .where('id', '=', id)
      .executeTakeFirstOrThrow(notFound),
  );
}

const readListed = compiledPage(
  (db: Sql, { archived, ...scope }: Slots<Scope & { archived?: boolean }>) => {
    const rows = selectProjects(db, scope);
    return archived === undefined ? rows : rows.where('archived', '=', Number(archived));
  },
  ['name', 'id'],
);

export async function listProjects(
  context: ReadContext,
  { archived, ...paging }: PageQuery & { archived?: boolean },
): Promise<Page<Project>> {
  const page = await readListed(context.db, { ...scopeOf(context), archived }, paging);
  return mapPage(page, toProject);
}

/** Daily counts up to today, from no earlier than the day before the project began. */
export async function readHistory(
  context: ReadContext,
  { id, days }: { id: string; days: number },
): Promise<ProjectDay[]> {
  const { db, actor, now } = context;
  const { createdAt } = await readProject(context, { id });
  const today = dateIn(now, actor.timeZone);
  const [eve, earliest] = [
    addDays(dateIn(createdAt, actor.timeZone), -1),
    addDays(today, 1 - days),
  ];
  // With at most one row a day, these reach the last row before the first day shown.
  const recorded = await db
    .selectFrom('projectDays')
    .select(['date', 'total', 'done'])
    .where('projectId', '=', id)
    .orderBy('date', 'desc')
    .limit(days + 1)
    .execute();
  return countsByDay(recorded.reverse(), eve > earliest ? eve : earliest, today);
}
