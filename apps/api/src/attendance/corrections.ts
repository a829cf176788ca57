import { randomUUID } from 'node:crypto';
import { checkTimes, correct, noTimes, timesAfter } from '@ttpm/domain/attendance/corrections';
import type { DayFacts } from '@ttpm/domain/attendance/record';
import type {
  AttendanceRecord,
  BulkCorrection,
  Change,
  NewCorrection,
} from '@ttpm/domain/attendance/schemas';
import { mayActOn } from '@ttpm/domain/permissions';
import { Refusal } from '@ttpm/domain/refusal';
import { notify } from '../bell/notify';
import { ownEmployeeId } from '../http/actor';
import type { WriteContext } from '../http/context';
import { checkVersion, forbidden, notFound } from '../http/errors';
import { peopleToChange } from '../schedule/access';
import { loadDayFacts, rangeAround } from './dayFacts';
import { appendHistory, fromRow, saveRecords } from './records';

/** The app's page for one's own day. */
export const dayLink = (date: string) => `attendance/day/${date}`;

function planCorrection({ actor, now }: WriteContext, change: Change, person: DayFacts) {
  const before = person.records.find(({ date }) => date === change.date);
  const records = correct(change, person, { by: ownEmployeeId(actor), now, newId: randomUUID() });
  return { before: before ?? noTimes, after: records[0], records };
}

/** Corrects one person's day and appends to its history. The caller has checked who may. */
export async function applyCorrection(
  context: WriteContext,
  { employeeId, version, ...change }: NewCorrection,
  kind: 'corrected' | 'approved',
): Promise<AttendanceRecord> {
  const factsOf = await loadDayFacts(context, rangeAround(change.date, employeeId));
  const person = factsOf(employeeId);
  const current = person.records.find(({ date }) => date === change.date);
  if (current) checkVersion(current, version);
  const plan = planCorrection(context, change, person);
  await saveRecords(context, plan.records);
  await appendHistory(context, { kind, reason: change.reason }, [plan]);
  return plan.after;
}

function notifyCorrected(context: WriteContext, employeeIds: string[], { date, reason }: Change) {
  const details = { date, reason };
  return notify(context, employeeIds, {
    kind: 'attendance_corrected',
    details,
    link: dayLink(date),
  });
}

export async function correctDay(context: WriteContext, input: NewCorrection) {
  if (!mayActOn(context.actor, input.employeeId)) throw forbidden();
  const record = await applyCorrection(context, input, 'corrected');
  await notifyCorrected(context, [input.employeeId], input);
  return record;
}

/** All or nothing. A refusal names the person that it is about. */
export async function correctSeveral(
  context: WriteContext,
  { orgId, people, ...change }: BulkCorrection,
): Promise<AttendanceRecord[]> {
  const seen = new Map(people.map(({ employeeId, version }) => [employeeId, version]));
  const names = await peopleToChange(context, [...seen.keys()]);
  checkTimes(timesAfter(noTimes, change), context.now);
  const factsOf = await loadDayFacts(context, rangeAround(change.date));

  const plans = [...names].map(([employeeId, name]) => {
    const person = factsOf(employeeId);
    const version = person.records.find(({ date }) => date === change.date)?.version ?? 0;
    if ((seen.get(employeeId) ?? version) !== version) {
      throw new Refusal('day_changed', `${name}: that day changed since you opened it.`, { name });
    }
    try {
      return planCorrection(context, change, person);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      throw new Refusal('clashes_for_person', `${name}: ${error.message}`, { name });
    }
  });
  await saveRecords(
    context,
    plans.flatMap(({ records }) => records),
  );
  await appendHistory(context, { kind: 'corrected', reason: change.reason }, plans);
  await notifyCorrected(context, [...names.keys()], change);
  return plans.map(({ after }) => after);
}

/** Accepts offline check-ins as they were claimed. One already confirmed is left as it is. */
export async function confirmCheckIns(
  context: WriteContext,
  { ids }: { ids: string[] },
): Promise<AttendanceRecord[]> {
  const { db, actor } = context;
  const rows = await db
    .selectFrom('attendanceRecords')
    .selectAll()
    .where('id', 'in', ids)
    .execute();
  const own = rows.filter(({ orgId }) => orgId === actor.workspaceId).map(fromRow);
  if (own.length < new Set(ids).size) throw notFound();
  if (!own.every(({ employeeId }) => mayActOn(actor, employeeId))) throw forbidden();

  const changes = own
    .filter(({ unconfirmed }) => unconfirmed)
    .map((before) => ({
      before,
      after: { ...before, unconfirmed: false, version: before.version + 1 },
    }));
  const confirmed = changes.map(({ after }) => after);
  if (changes.length > 0) {
    await saveRecords(context, confirmed);
    await appendHistory(context, { kind: 'confirmed', reason: '' }, changes);
  }
  return [...confirmed, ...own.filter(({ unconfirmed }) => !unconfirmed)];
}
