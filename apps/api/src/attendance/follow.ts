// A day's date and figures follow its schedule as that now stands, until its month is closed.
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { measure } from '@ttpm/domain/attendance/measure';
import { planOn } from '@ttpm/domain/attendance/plan';
import { isClosedOn, type DayFacts } from '@ttpm/domain/attendance/record';
import { regroup } from '@ttpm/domain/attendance/regroup';
import {
  measuredSchema,
  type AttendanceRecord,
  type HistoryEntry,
} from '@ttpm/domain/attendance/schemas';
import { groupsBy } from '../database/groups';
import type { FactChange, WriteContext } from '../http/context';
import { inBatches, inSlices } from './batches';
import { loadDayFacts, rangeOver, widened } from './dayFacts';
import { appendHistory, type RecordChange } from './history';
import { recordsIn, saveRecords, type Range } from './records';
import { moveRequestsToTheirShifts } from './requestDates';
import { loadPendingRequests } from './requestStore';

type Cause = NonNullable<HistoryEntry['details']['cause']>;

/** Every record of a batch may have to be written, which costs far more than reading it. */
const daysPerBatch = 500;

const rangeOf = ({ from = '1900-01-01', to = '2199-12-28', employeeIds }: FactChange): Range => ({
  from,
  to,
  employeeIds,
});

const isIn = ({ from, to }: Range, date: string) => from <= date && date <= to;

/** The facts of the people who have records in a range, a few people at a time. */
async function* eachBatchOfFacts(context: WriteContext, range: Range) {
  const { db, actor } = context;
  const edge = (order: 'asc' | 'desc') =>
    recordsIn(context, {
      ...range,
      employeeIds: range.employeeIds?.length === 1 ? range.employeeIds : undefined,
    })
      .select('date')
      .orderBy('date', order)
      .limit(1)
      .executeTakeFirst();
  const first = await edge('asc');
  const last = first && (await edge('desc'));
  if (!first || !last) return;
  const recorded = { from: first.date, to: last.date };
  const everyone = db.selectFrom('employees').select('id').where('orgId', '=', actor.workspaceId);
  const ids = range.employeeIds ?? (await everyone.execute()).map(({ id }) => id);
  for await (const employeeIds of inBatches(ids, widened(recorded), daysPerBatch)) {
    const around = widened({ ...recorded, employeeIds });
    const factsOf = await loadDayFacts(context, around);
    yield { around, people: employeeIds.map(factsOf) };
  }
}

/**
 * Moves times to the work dates that their check-ins now belong to. Gives the change back, grown to
 * hold every date that gained or lost times.
 */
export async function moveDaysToTheirShifts(
  context: WriteContext,
  change: FactChange,
): Promise<FactChange> {
  if (change.cause !== 'schedule') return change;
  const range = rangeOf(change);
  const reach = widened(range, 1);
  await moveRequestsToTheirShifts(context, reach);
  const moved = [];
  for await (const { around, people } of eachBatchOfFacts(context, reach)) {
    const requestsOf = groupsBy(await loadPendingRequests(context, around), 'employeeId');
    const changes = people.flatMap((person) => {
      const isFixed = (date: string) =>
        !isIn(reach, date) ||
        isClosedOn(person, date) ||
        requestsOf(person.employeeId).some((request) => request.date === date);
      return regroup(person, { isFixed, newId: randomUUID });
    });
    const records = changes.map(({ after }) => after);
    await saveRecords(context, records);
    await appendHistory(context, { kind: 'moved' }, changes);
    moved.push(...records);
  }
  if (moved.length === 0) return change;
  const { from, to } = rangeOver(moved);
  return {
    ...change,
    from: from < range.from ? from : change.from,
    to: to > range.to ? to : change.to,
  };
}

function measureAgain(person: DayFacts, before: AttendanceRecord, cause: Cause): RecordChange[] {
  const measured = measure(before, before, planOn(person, before.date));
  if (isDeepStrictEqual(measured, { ...before })) return [];
  const after = { ...measured, version: before.version + 1 };
  const figures = { before: measuredSchema.parse(before), after: measuredSchema.parse(after) };
  const isWorthSaying = before.checkIn && !isDeepStrictEqual(figures.before, figures.after);
  return [{ before, after, details: isWorthSaying ? { cause, figures } : undefined }];
}

async function measureDays(context: WriteContext, range: Range, cause: Cause): Promise<void> {
  for await (const { people } of eachBatchOfFacts(context, range)) {
    const days = people.flatMap((person) =>
      person.records
        .filter(({ date }) => isIn(range, date) && !isClosedOn(person, date))
        .map((record) => ({ person, record })),
    );
    const changes: RecordChange[] = [];
    for await (const slice of inSlices(days)) {
      changes.push(...slice.flatMap(({ person, record }) => measureAgain(person, record, cause)));
    }
    await saveRecords(
      context,
      changes.map(({ after }) => after),
    );
    await appendHistory(
      context,
      { kind: 'measured' },
      changes.filter(({ details }) => details),
    );
  }
}

/** Whatever changes a record measures it, so only a leave day that it gives back or takes is left. */
async function touchesLeave({ db, actor }: WriteContext, { from, to, employeeIds }: Range) {
  const approved = db
    .selectFrom('leaveRequests')
    .select('id')
    .where('status', '=', 'approved')
    .where('endDate', '>=', from)
    .where('startDate', '<=', to)
    .limit(1);
  const theirs = employeeIds
    ? approved.where('employeeId', 'in', employeeIds)
    : approved.where('orgId', '=', actor.workspaceId);
  return Boolean(await theirs.executeTakeFirst());
}

export async function measureDaysAgain(context: WriteContext, change: FactChange): Promise<void> {
  const { cause } = change;
  const range = rangeOf(change);
  if (cause === 'salary' || range.employeeIds?.length === 0) return;
  if (cause === 'attendance' || cause === 'employment') {
    if (await touchesLeave(context, range)) await measureDays(context, range, 'leave');
  } else await measureDays(context, range, cause);
}
