// The dates between which someone is employed. Attendance, leave and pay all follow from them.
import type { Gap } from '@ttpm/domain/people/gaps';
import { Refusal } from '@ttpm/domain/refusal';
import { dateIn } from '@ttpm/domain/zones';
import type { Sql } from '../database/database';
import { followFacts } from '../facts';
import type { WriteContext } from '../http/context';
import { firstRecordedDay } from './records';

export interface Employment {
  hireDate: string | null;
  joinedOn: string | null;
  lastDay: string | null;
  gaps: Gap[];
}

export async function readEmployment(db: Sql, employeeId: string): Promise<Employment> {
  const row = await db
    .selectFrom('employees')
    .select(['hireDate', 'joinedOn', 'lastDay', 'gaps'])
    .where('id', '=', employeeId)
    .executeTakeFirstOrThrow();
  return { ...row, gaps: JSON.parse(row.gaps) as Gap[] };
}

export function checkLastDay({ hireDate, lastDay, gaps = [] }: Partial<Employment>): void {
  const date = gaps.at(-1)?.returnedOn ?? hireDate;
  if (!lastDay || !date || lastDay >= date) return;
  const message = `The last day can't be before the first, which is ${date}.`;
  throw new Refusal('last_day_too_early', message, { date });
}

/** A hire date after a spell that has ended would take back all the pay for it. */
export function checkHireDate({ hireDate, gaps: [firstGap] }: Employment): void {
  if (!hireDate || !firstGap || hireDate <= firstGap.leftOn) return;
  const date = firstGap.leftOn;
  const message = `The hire date can't be after ${date}, when they first left.`;
  throw new Refusal('hire_date_too_late', message, { date });
}

/** The first date whose figures may differ. A start date that is missing reaches back for ever. */
function firstDateAffected(before: Employment, after: Employment): string | undefined {
  const changed = (['hireDate', 'joinedOn', 'lastDay'] as const).filter(
    (name) => before[name] !== after[name],
  );
  const dates = changed.flatMap((name) => {
    const both = [before[name], after[name]];
    return name === 'lastDay' ? both.filter(Boolean) : both;
  });
  return dates.includes(null) ? undefined : (dates.sort()[0] ?? undefined);
}

/** Stores the dates and has everything that rests on them worked out again. */
export async function changeEmployment(
  context: WriteContext,
  employeeId: string,
  changes: Partial<Employment>,
): Promise<void> {
  const { db } = context;
  const before = await readEmployment(db, employeeId);
  const after = { ...before, ...changes };
  if (JSON.stringify(after) === JSON.stringify(before)) return;
  await db
    .updateTable('employees')
    .set((column) => ({
      ...after,
      gaps: JSON.stringify(after.gaps),
      version: column('version', '+', 1),
    }))
    .where('id', '=', employeeId)
    .execute();
  const from = firstDateAffected(before, after);
  await followFacts(context, { cause: 'employment', employeeIds: [employeeId], from });
}

/** Starts tracking someone today, or on an earlier day that was recorded for them. */
export async function startTracking(context: WriteContext, employeeId: string): Promise<void> {
  const { db, actor, now } = context;
  if ((await readEmployment(db, employeeId)).joinedOn) return;
  const today = dateIn(now, actor.timeZone);
  const first = await firstRecordedDay(db, employeeId);
  await changeEmployment(context, employeeId, { joinedOn: first && first < today ? first : today });
}

/** Someone who comes back keeps their first day, and the time away is noted. */
export async function resumeEmployment(context: WriteContext, employeeId: string): Promise<void> {
  const { db, actor, now } = context;
  const returnedOn = dateIn(now, actor.timeZone);
  const { lastDay: leftOn, gaps } = await readEmployment(db, employeeId);
  if (leftOn && leftOn < returnedOn) gaps.push({ leftOn, returnedOn });
  await changeEmployment(context, employeeId, { lastDay: null, gaps });
}
