import { randomUUID } from 'node:crypto';
import { monthClosed } from '@ttpm/domain/attendance/corrections';
import { expectationOn, isAtWork } from '@ttpm/domain/attendance/day';
import type { MonthStatus } from '@ttpm/domain/attendance/sheets';
import { datesFrom, lastDayOf, monthOf, rangeOfMonth } from '@ttpm/domain/calendar';
import { Refusal } from '@ttpm/domain/refusal';
import { insertAll } from '../database/insertAll';
import { followFacts } from '../facts';
import { announce, type ReadContext, type WriteContext } from '../http/context';
import { countUnsettledIn } from './attention';
import { inBatches } from './batches';
import { toStoredMonth } from './closedMonths';
import { loadPeople } from './dayFacts';
import { eachPersonsDays, momentIn } from './days';

interface OfMonth {
  month: string;
}

const readClosings = ({ db, actor }: ReadContext, month: string) =>
  db
    .selectFrom('monthClosings')
    .selectAll()
    .where('orgId', '=', actor.workspaceId)
    .where('month', '=', month)
    .orderBy('turn', 'desc')
    .execute();

export async function readMonthStatus(
  context: ReadContext,
  { month }: OfMonth,
): Promise<MonthStatus> {
  const closings = await readClosings(context, month);
  const isClosed = closings.some(({ reopenedAt }) => reopenedAt === null);
  return { month, isClosed, closings, unsettled: await countUnsettledIn(context, month) };
}

/** A month is finished once its last night is over too. */
async function checkFinished(context: ReadContext, month: string) {
  const notFinished = new Refusal(
    'month_not_finished',
    'That month, or its last night, is not over yet.',
  );
  if (month >= monthOf(momentIn(context).today)) throw notFinished;
  const last = lastDayOf(month);
  for await (const { days } of eachPersonsDays(context, { from: last, to: last })) {
    if (days.some((day) => isAtWork(day) || day.dueAt)) throw notFinished;
  }
}

function announceMonth(context: WriteContext) {
  announce(context, 'attendance', { holding: 'ownRecords' });
}

export async function closeMonth(context: WriteContext, { month }: OfMonth): Promise<MonthStatus> {
  const { db, actor, now } = context;
  const [latest] = await readClosings(context, month);
  if (latest && !latest.reopenedAt) throw monthClosed(month);
  await checkFinished(context, month);

  const closingId = randomUUID();
  const closing = { month, turn: (latest?.turn ?? 0) + 1, closedAt: now, closedByName: actor.name };
  await insertAll(db, 'monthClosings', [{ ...closing, id: closingId, orgId: actor.workspaceId }]);
  // Days without a record are worked out as they are read, so what they rest on is kept.
  const range = rangeOfMonth(month);
  const dates = datesFrom(range.from, range.to);
  for await (const people of inBatches(await loadPeople(context, range), range)) {
    const rows = people.map((person) => ({
      closingId,
      employeeId: person.employeeId,
      expected: toStoredMonth(dates.map((date) => expectationOn(person, date))),
    }));
    await insertAll(db, 'closedDays', rows);
  }
  announceMonth(context);
  return readMonthStatus(context, { month });
}

export async function reopenMonth(
  context: WriteContext,
  { month, reason }: OfMonth & { reason: string },
) {
  const { db, actor, now } = context;
  const [latest] = await readClosings(context, month);
  if (!latest || latest.reopenedAt)
    throw new Refusal('month_not_closed', 'That month is not closed.');
  await db
    .updateTable('monthClosings')
    .set({ reopenedAt: now, reopenedByName: actor.name, reason })
    .where('id', '=', latest.id)
    .execute();
  await db.deleteFrom('closedDays').where('closingId', '=', latest.id).execute();
  // Its days now follow whatever was planned while it was closed.
  await followFacts(context, { cause: 'schedule', ...rangeOfMonth(month) });
  announceMonth(context);
  return readMonthStatus(context, { month });
}
