import { randomUUID } from 'node:crypto';
import type { AttendanceRecord, HistoryEntry, Times } from '@ttpm/domain/attendance/schemas';
import type { Sql } from '../database/database';
import { insertAll } from '../database/insertAll';
import type { WriteContext } from '../http/context';
import { inSlices } from './batches';
import { toBreaks } from './records';

export interface RecordChange {
  before: Times;
  after: AttendanceRecord;
  details?: HistoryEntry['details'];
}

export async function appendHistory(
  { db, actor, now }: WriteContext,
  { kind, reason = '' }: { kind: HistoryEntry['kind']; reason?: string },
  changes: RecordChange[],
): Promise<void> {
  const entries = changes.map(({ before, after, details = {} }) => ({
    id: randomUUID(),
    recordId: after.id,
    recordVersion: after.version,
    kind,
    reason,
    byName: actor.name,
    at: now,
    checkInBefore: before.checkIn,
    checkOutBefore: before.checkOut,
    breaksBefore: JSON.stringify(before.breaks),
    checkInAfter: after.checkIn,
    checkOutAfter: after.checkOut,
    breaksAfter: JSON.stringify(after.breaks),
    details: JSON.stringify(details),
  }));
  for await (const slice of inSlices(entries)) await insertAll(db, 'attendanceHistory', slice);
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
    before: {
      checkIn: row.checkInBefore,
      checkOut: row.checkOutBefore,
      breaks: toBreaks(row.breaksBefore),
    },
    after: {
      checkIn: row.checkInAfter,
      checkOut: row.checkOutAfter,
      breaks: toBreaks(row.breaksAfter),
    },
    details: JSON.parse(row.details) as HistoryEntry['details'],
  }));
}
