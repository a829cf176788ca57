import type { RecordQuery, SeenRecords } from '@ttpm/domain/attendance/inputs';
import type { AttendanceRecord, Break } from '@ttpm/domain/attendance/schemas';
import type { Page } from '@ttpm/domain/fields';
import { Refusal } from '@ttpm/domain/refusal';
import { sql } from 'kysely';
import { mapPage, readPage } from '../database/paging';
import { announce, publish, type ReadContext, type WriteContext } from '../http/context';
import { notFound } from '../http/errors';
import type { Audience } from '../hub/signals';
import { narrowedTo, peopleToChange, personToRead } from '../schedule/access';
import { inSlices } from './batches';
import type { RecordRow } from './tables';

export interface Range {
  from: string;
  to: string;
  /** Everyone, when left out. */
  employeeIds?: string[];
}

/** Past this many records, one event tells everybody to fetch again. */
const maxEventsPerSave = 50;

export const toBreaks = (stored: string) => JSON.parse(stored) as Break[];

/** Works in place, since copying a month of fresh rows costs as much as reading it. */
export function fromRow<Row extends RecordRow>(row: Row) {
  const parsed = {
    breaks: toBreaks(row.breaks),
    plannedBreak: JSON.parse(row.plannedBreak ?? 'null') as AttendanceRecord['plannedBreak'],
    isAllOvertime: row.isAllOvertime === 1,
    keepsDate: row.keepsDate === 1,
    unconfirmed: row.unconfirmed === 1,
  };
  const rest: Omit<Row, keyof typeof parsed> = row;
  return Object.assign(rest, parsed);
}

const toRow = (record: AttendanceRecord, orgId: string): RecordRow => ({
  ...record,
  orgId,
  breaks: JSON.stringify(record.breaks),
  plannedBreak: record.plannedBreak && JSON.stringify(record.plannedBreak),
  isAllOvertime: Number(record.isAllOvertime),
  keepsDate: Number(record.keepsDate),
  unconfirmed: Number(record.unconfirmed),
});

/** Selects no columns yet. The caller has made sure that people named are of this organization. */
export function recordsIn({ db, actor }: ReadContext, { from, to, employeeIds }: Range) {
  const dated = db
    .selectFrom('attendanceRecords')
    .where('date', '>=', from)
    .where('date', '<=', to);
  return employeeIds
    ? dated.where('employeeId', 'in', employeeIds)
    : dated.where('orgId', '=', actor.workspaceId);
}

export async function loadRecords(context: ReadContext, range: Range): Promise<AttendanceRecord[]> {
  return (await recordsIn(context, range).selectAll().execute()).map(fromRow);
}

export async function readRecords(
  { db, actor }: ReadContext,
  ids: string[],
): Promise<AttendanceRecord[]> {
  const rows = await db
    .selectFrom('attendanceRecords')
    .selectAll()
    .where('id', 'in', ids)
    .execute();
  const byId = new Map(rows.map((row) => [row.id, row]));
  return [...new Set(ids)].map((id) => {
    const row = byId.get(id);
    if (row?.orgId !== actor.workspaceId) throw notFound();
    return fromRow(row);
  });
}

export async function readRecord(context: ReadContext, id: string): Promise<AttendanceRecord> {
  const [record] = await readRecords(context, [id]);
  if (!record) throw notFound();
  return record;
}

export const dayChanged = (name: string) =>
  new Refusal('day_changed', `${name}: that day changed since you opened it.`, { name });

/** Records that the caller is about to decide on, if they may, and if each is as they saw it. */
export async function recordsToChange(context: ReadContext, seen: SeenRecords['records']) {
  const versions = new Map(seen.map(({ id, version }) => [id, version]));
  const records = await readRecords(context, [...versions.keys()]);
  const names = await peopleToChange(
    context,
    records.map(({ employeeId }) => employeeId),
  );
  const stale = records.find(({ id, version }) => (versions.get(id) ?? version) !== version);
  if (stale) throw dayChanged(names.get(stale.employeeId) ?? '');
  return records;
}

export async function listRecords(
  context: ReadContext,
  { orgId, from = '1900-01-01', to = '2200-01-01', ...query }: RecordQuery,
): Promise<Page<AttendanceRecord>> {
  const employeeId = narrowedTo(context.actor, query.employeeId);
  const employeeIds = employeeId ? [await personToRead(context, employeeId)] : undefined;
  const rows = recordsIn(context, { from, to, employeeIds })
    .selectAll()
    // A record whose times moved to another date is kept only for its history.
    .where(({ eb, or }) =>
      or([
        eb('checkIn', 'is not', null),
        eb('correctedAt', 'is not', null),
        eb('excuse', 'is not', null),
      ]),
    );
  return mapPage(await readPage(rows, query, ['date', 'id']), fromRow);
}

function tellOf(context: WriteContext, records: AttendanceRecord[]) {
  const audience = (employeeIds: string[]): Audience => ({
    holding: 'manageAttendance',
    employeeIds,
  });
  if (records.length > maxEventsPerSave) {
    const employeeIds = new Set(records.map(({ employeeId }) => employeeId));
    announce(context, 'attendance', audience([...employeeIds]));
    return;
  }
  for (const { id, version, employeeId } of records) {
    publish(context, 'AttendanceChanged', { id, version }, audience([employeeId]));
  }
}

/** Inserts or replaces records, and tells their people and the managers. */
export async function saveRecords(context: WriteContext, records: AttendanceRecord[]) {
  const { db, actor } = context;
  const rows = records.map((record) => toRow(record, actor.workspaceId));
  const keys = ['id', 'orgId', 'employeeId', 'date'];
  const replaced = Object.keys(rows[0] ?? {})
    .filter((column) => !keys.includes(column))
    .map((column) => [column, sql.ref(`excluded.${column}`)]);
  for await (const slice of inSlices(rows)) {
    await db
      .insertInto('attendanceRecords')
      .values(slice)
      .onConflict((conflict) => conflict.column('id').doUpdateSet(Object.fromEntries(replaced)))
      .execute();
  }
  tellOf(context, records);
}
