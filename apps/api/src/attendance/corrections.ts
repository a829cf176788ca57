import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { changeFor, checkTimes, correct, timesAfter } from '@ttpm/domain/attendance/corrections';
import type {
  BulkCorrection,
  CheckOutFor,
  NewCorrection,
  PlannedBreaks,
} from '@ttpm/domain/attendance/inputs';
import { withPlannedBreak } from '@ttpm/domain/attendance/measure';
import { recordOn, type DayFacts } from '@ttpm/domain/attendance/record';
import type { AttendanceRecord, Change } from '@ttpm/domain/attendance/schemas';
import { lastTimeOf, later, noTimes } from '@ttpm/domain/attendance/times';
import { daysBetween } from '@ttpm/domain/calendar';
import { mayActOn } from '@ttpm/domain/permissions';
import { Refusal } from '@ttpm/domain/refusal';
import { groupsBy } from '../database/groups';
import { followFacts } from '../facts';
import { ownEmployeeId } from '../http/actor';
import type { WriteContext } from '../http/context';
import { checkVersion, forbidden, malformed } from '../http/errors';
import { peopleToChange } from '../schedule/access';
import { checkDatesOpen } from './closedMonths';
import { loadDayFacts, rangeOn, rangeOver, widened } from './dayFacts';
import { appendHistory } from './history';
import { notifyCorrected } from './notices';
import {
  dayChanged,
  loadRecords,
  readRecord,
  readRecords,
  recordsToChange,
  saveRecords,
} from './records';

function planCorrection({ actor, now }: WriteContext, change: Change, person: DayFacts) {
  const records = correct(change, person, { by: ownEmployeeId(actor), now, newId: randomUUID() });
  return { before: recordOn(person, change.date) ?? noTimes, after: records[0], records };
}

async function storeCorrections(
  context: WriteContext,
  entry: { kind: 'corrected' | 'approved'; reason: string },
  plans: ReturnType<typeof planCorrection>[],
) {
  await saveRecords(
    context,
    plans.flatMap(({ records }) => records),
  );
  await appendHistory(context, entry, plans);
  await followFacts(context, {
    cause: 'attendance',
    ...rangeOver(plans.map(({ after }) => after)),
  });
}

export async function factsAround(context: WriteContext, date: string, employeeId: string) {
  return (await loadDayFacts(context, widened(rangeOn(date, employeeId))))(employeeId);
}

/** Corrects one person's day and appends to its history. The caller has checked who may. */
export async function applyCorrection(
  context: WriteContext,
  person: DayFacts,
  change: Change,
  kind: 'corrected' | 'approved',
): Promise<AttendanceRecord> {
  const plan = planCorrection(context, change, person);
  await storeCorrections(context, { kind, reason: change.reason }, [plan]);
  return readRecord(context, plan.after.id);
}

export async function correctDay(
  context: WriteContext,
  { employeeId, version, ...change }: NewCorrection,
) {
  if (!mayActOn(context.actor, employeeId)) throw forbidden();
  const person = await factsAround(context, change.date, employeeId);
  const current = recordOn(person, change.date);
  if (current) checkVersion(current, version);
  const record = await applyCorrection(context, person, change, 'corrected');
  await notifyCorrected(context, [record], change.reason);
  return record;
}

/** Dated by the manager's tap. A check-out that the person made meanwhile is left as it is. */
export async function checkOutFor(context: WriteContext, { waitedMs, ...input }: CheckOutFor) {
  const { employeeId, date } = input;
  const names = await peopleToChange(context, [employeeId]);
  const [current] = await loadRecords(context, rangeOn(date, employeeId));
  if (current?.checkOut) return current;
  const checkOut = later(context.now, -Math.round(waitedMs));
  // They have tapped since, so they did not leave then.
  if (current && (lastTimeOf(current) ?? '') > checkOut)
    throw dayChanged(names.get(employeeId) ?? '');
  return correctDay(context, { ...input, checkOut });
}

/** All or nothing. A refusal names the person that it is about. */
export async function correctSeveral(
  context: WriteContext,
  { orgId, people, ...shared }: BulkCorrection,
): Promise<AttendanceRecord[]> {
  const byPerson = new Map(
    people.map((own) => [own.employeeId, { ...own, ...changeFor(own, shared) }]),
  );
  const changes = [...byPerson.values()];
  const names = await peopleToChange(context, [...byPerson.keys()]);
  if (changes.some(({ date }) => Math.abs(daysBetween(date, shared.date)) > 2)) {
    throw malformed({ people: 'malformed' });
  }
  await checkDatesOpen(context, changes);
  for (const change of changes) checkTimes(timesAfter(noTimes, change), context.now);
  const factsOf = await loadDayFacts(context, widened(rangeOver(changes)));

  const plans = changes.map(({ employeeId, version: seen, ...change }) => {
    const [person, name = ''] = [factsOf(employeeId), names.get(employeeId)];
    const version = recordOn(person, change.date)?.version ?? 0;
    if ((seen ?? version) !== version) throw dayChanged(name);
    try {
      return planCorrection(context, change, person);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      throw new Refusal('clashes_for_person', `${name}: ${error.message}`, { name });
    }
  });
  await storeCorrections(context, { kind: 'corrected', reason: shared.reason }, plans);
  await notifyCorrected(context, changes, shared.reason);
  return readRecords(
    context,
    plans.map(({ after }) => after.id),
  );
}

export async function applyPlannedBreaks(
  context: WriteContext,
  { records: seen, reason }: PlannedBreaks,
): Promise<AttendanceRecord[]> {
  const records = await recordsToChange(context, seen);
  const recordsOn = groupsBy(records, 'date');
  // A date at a time, since the days may lie years apart.
  for (const date of new Set(records.map((record) => record.date))) {
    const factsOf = await loadDayFacts(context, widened(rangeOver(recordsOn(date))));
    const plans = recordsOn(date).map((record) => {
      const breaks = withPlannedBreak(record);
      if (!breaks)
        throw new Refusal('no_planned_break', 'That day has no planned break left to apply.');
      return planCorrection(context, { date, breaks, reason }, factsOf(record.employeeId));
    });
    await storeCorrections(context, { kind: 'corrected', reason }, plans);
    await setImmediate();
  }
  await notifyCorrected(context, records, reason);
  return readRecords(
    context,
    records.map(({ id }) => id),
  );
}
