import { randomUUID } from 'node:crypto';
import type {
  AttendanceRecord,
  HistoryEntry,
  RecordQuery,
  Times,
} from '@ttpm/domain/attendance/schemas';
import type { Page } from '@ttpm/domain/fields';
import { sql } from 'kysely';
import type { Sql } from '../database/database';
import { mapPage, readPage } from '../database/paging';
import { publish, type ReadContext, type WriteContext } from '../http/context';
import type { Audience } from '../hub/signals';
import { narrowedTo, personToRead } from '../schedule/access';

export interface Range {
  from: string;
  to: string;
  /** Everyone, when left out. */
  employeeId?: string;
}

/** Turns a fresh row's flag into a boolean, in place: copying a month of rows costs as much as reading it. */
export function fromRow<Row extends { unconfirmed: number }>(row: Row) {
  const rest: Omit<Row, 'unconfirmed'> = row;
  return Object.assign(rest, { unconfirmed: row.unconfirmed === 1 });
}

/** Selects no columns yet. The caller has made sure that a person named is of this organization. */
export function recordsIn({ db, actor }: ReadContext, { from, to, employeeId }: Range) {
  return db
    .selectFrom('attendanceRecords')
    .where((where) => where.and(employeeId ? { employeeId } : { orgId: actor.workspaceId }))
    .where('date', '>=', from)
    .where('date', '<=', to);
}

export async function loadRecords(context: ReadContext, range: Range): Promise<AttendanceRecord[]> {
  return (await recordsIn(context, range).selectAll().execute()).map(fromRow);
}

export async function listRecords(
  context: ReadContext,
  { orgId, from = '1900-01-01', to = '2200-01-01', ...query }: RecordQuery,
): Promise<Page<AttendanceRecord>> {
  const employeeId = narrowedTo(context.actor, query.employeeId);
  if (employeeId) await personToRead(context, employeeId);
  const rows = recordsIn(context, { from, to, employeeId }).selectAll();
  return mapPage(await readPage(rows, query, ['date', 'id']), fromRow);
}

/** Inserts or replaces records in one statement, and tells their people and the managers. */
export async function saveRecords(context: WriteContext, records: AttendanceRecord[]) {
  const { db, actor } = context;
  const rows = records.map((record) => ({
    ...record,
    orgId: actor.workspaceId,
    unconfirmed: Number(record.unconfirmed),
  }));
  const keys = ['id', 'orgId', 'employeeId', 'date'];
  const replaced = Object.keys(rows[0] ?? {})
    .filter((column) => !keys.includes(column))
    .map((column) => [column, sql.ref(`excluded.${column}`)]);
  await db
    .insertInto('attendanceRecords')
    .values(rows)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(Object.fromEntries(replaced)))
    .execute();
  for (const { id, version, employeeId } of records) {
    const audience = { holding: 'manageAttendance', employeeIds: [employeeId] } satisfies Audience;
    publish(context, 'AttendanceChanged', { id, version }, audience);
  }
}

export async function appendHistory(
  { db, actor, now }: WriteContext,
  { kind, reason }: Pick<HistoryEntry, 'kind' | 'reason'>,
  changes: { before: Times; after: AttendanceRecord }[],
): Promise<void> {
  const entries = changes.map(({ before, after }) => ({
    id: randomUUID(),
    recordId: after.id,
    recordVersion: after.version,
    kind,
    reason,
    byName: actor.name,
    at: now,
    checkInBefore: before.checkIn,
    checkOutBefore: before.checkOut,
    checkInAfter: after.checkIn,
    checkOutAfter: after.checkOut,
  }));
  await db.insertInto('attendanceHistory').values(entries).execute();
}

/** Newest first. */
export async function readHistory(db: Sql, recordId: string): Promise<HistoryEntry[]> {
  const rows = await db
    .selectFrom('attendanceHistory')
    .selectAll()
    .where('recordId', '=', recordId)
    .orderBy('recordVersion', 'desc')
    .execute();
  return rows.map((row) => ({
    ...row,
    before: { checkIn: row.checkInBefore, checkOut: row.checkOutBefore },
    after: { checkIn: row.checkInAfter, checkOut: row.checkOutAfter },
  }));
}
