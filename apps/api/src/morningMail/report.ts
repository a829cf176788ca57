import { setImmediate as giveWay } from 'node:timers/promises';
import { addDays } from '@ttpm/domain/calendar';
import { urgencyDueAt } from '@ttpm/domain/tasks/listing';
import { dateIn } from '@ttpm/domain/zones';
import type { SelectQueryBuilder } from 'kysely';
import { eachPersonsDays } from '../attendance/days';
import type { ReadContext } from '../http/context';

const linesPerSection = 15;

export interface TaskLine {
  title: string;
  assigneeName: string | null;
  dueAt: string | null;
  stuckReason: string | null;
}

/** The first few of `count`. */
export interface Section<Line> {
  count: number;
  lines: Line[];
}

export interface Report {
  today: string;
  timeZone: string;
  overdue: Section<TaskLine>;
  stuck: Section<TaskLine>;
  missed: Section<TaskLine>;
  absent: Section<string>;
}

const selectLines = ({ db }: ReadContext) =>
  db
    .selectFrom('tasks')
    .leftJoin('employees', 'employees.id', 'tasks.assigneeId')
    .select(['tasks.title', 'employees.name as assigneeName', 'dueAt', 'stuckReason']);

async function readSection<Schema, From extends keyof Schema>(
  rows: SelectQueryBuilder<Schema, From, TaskLine>,
): Promise<Section<TaskLine>> {
  const { count } = await rows
    .clearSelect()
    .clearOrderBy()
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .$castTo<{ count: number }>()
    .executeTakeFirstOrThrow();
  return { count, lines: await rows.limit(linesPerSection).execute() };
}

async function readAbsent(context: ReadContext, date: string): Promise<Section<string>> {
  await giveWay();
  const names: string[] = [];
  for await (const { person, days } of eachPersonsDays(context, { from: date, to: date })) {
    if (days[0]?.state === 'absent') names.push(person.name);
  }
  return { count: names.length, lines: names.slice(0, linesPerSection) };
}

/** A weekly routine's task is given up a week after its day, and a late deadline adds to that. */
const missedWithinDays = 10;

/** What a manager should know this morning. `since` is when the mail before this one was due. */
export async function readReport(context: ReadContext, since: string): Promise<Report> {
  const { db, actor, now } = context;
  const { workspaceId, timeZone } = actor;
  const today = dateIn(now, timeZone);
  const ours = selectLines(context).where((where) => where.and({ workspaceId }));
  const madeLately = db
    .selectFrom('routines')
    .innerJoin('routineTasks', 'routineTasks.routineId', 'routines.id')
    .select('taskId')
    .where('orgId', '=', workspaceId)
    .where('date', '>=', addDays(dateIn(since, timeZone), -missedWithinDays))
    .where('wasMissed', '=', 1);
  return {
    today,
    timeZone,
    overdue: await readSection(
      ours.where('archived', '=', 0).where('urgency', '<', urgencyDueAt(now)).orderBy('urgency'),
    ),
    // Written so that SQLite reads the small index of stuck tasks, not that of all open ones.
    stuck: await readSection(
      ours.where('stuckAt', 'is not', null).where('archived', '!=', 1).orderBy('assigneeId'),
    ),
    missed: await readSection(
      selectLines(context)
        .where('tasks.id', 'in', madeLately)
        .where('missedAt', '>', since)
        .orderBy('dueAt'),
    ),
    absent: await readAbsent(context, addDays(today, -1)),
  };
}
