// What a manager decides about a day without changing its times.
import { randomUUID } from 'node:crypto';
import type { NewExcuse, OvertimeDecision } from '@ttpm/domain/attendance/inputs';
import { recordOrBlank } from '@ttpm/domain/attendance/record';
import type { AttendanceRecord } from '@ttpm/domain/attendance/schemas';
import { canBeExcused } from '@ttpm/domain/attendance/day';
import { mayActOn } from '@ttpm/domain/permissions';
import { Refusal } from '@ttpm/domain/refusal';
import { followFacts } from '../facts';
import type { WriteContext } from '../http/context';
import { forbidden } from '../http/errors';
import { checkDatesOpen } from './closedMonths';
import { factsAround } from './corrections';
import { rangeOver } from './dayFacts';
import { loadDay } from './days';
import { appendHistory, type RecordChange } from './history';
import { readRecords, recordsToChange, saveRecords } from './records';

const changeOf = (before: AttendanceRecord, fields: Partial<AttendanceRecord>) => ({
  before,
  after: { ...before, ...fields, version: before.version + 1 },
});

async function store(
  context: WriteContext,
  entry: Parameters<typeof appendHistory>[1],
  changes: RecordChange[],
) {
  const records = changes.map(({ after }) => after);
  await checkDatesOpen(context, records);
  await saveRecords(context, records);
  await appendHistory(context, entry, changes);
}

/** Accepts offline check-ins as they were claimed. One already confirmed is left as it is. */
export async function confirmCheckIns(context: WriteContext, { ids }: { ids: string[] }) {
  const records = await recordsToChange(
    context,
    ids.map((id) => ({ id })),
  );
  const changes = records
    .filter(({ unconfirmed }) => unconfirmed)
    .map((record) => changeOf(record, { unconfirmed: false }));
  await store(context, { kind: 'confirmed' }, changes);
  return readRecords(context, ids);
}

/** All or nothing. A decision can be turned round, and one that stands already is left as it is. */
export async function decideOvertime(
  context: WriteContext,
  { records: seen, status }: OvertimeDecision,
) {
  const records = await recordsToChange(context, seen);
  if (records.some(({ overtimeMinutes }) => overtimeMinutes === 0)) {
    throw new Refusal('no_overtime', 'That day has no overtime.');
  }
  const changes = records
    .filter(({ overtimeStatus }) => overtimeStatus !== status)
    .map((record) => ({
      ...changeOf(record, { overtimeStatus: status, overtimeDecidedAt: context.now }),
      details: { overtimeMinutes: record.overtimeMinutes },
    }));
  await store(context, { kind: `overtime_${status}` }, changes);
  await followFacts(context, { cause: 'attendance', ...rangeOver(records) });
  return readRecords(
    context,
    records.map(({ id }) => id),
  );
}

export async function excuseDay(context: WriteContext, { employeeId, date, reason }: NewExcuse) {
  if (!mayActOn(context.actor, employeeId)) throw forbidden();
  const person = await factsAround(context, date, employeeId);
  const { day } = await loadDay(context, date, employeeId);
  if (day.record?.excuse === reason) return day.record;
  if (!day.record?.excuse && (!reason || !canBeExcused(day))) {
    throw new Refusal('nothing_to_excuse', 'That day has no lateness or absence to excuse.');
  }
  const change = changeOf(recordOrBlank(person, date, randomUUID()), { excuse: reason });
  await store(context, reason ? { kind: 'excused', reason } : { kind: 'unexcused' }, [change]);
  await followFacts(context, { cause: 'attendance', ...rangeOver([change.after]) });
  return change.after;
}
