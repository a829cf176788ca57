import { sql, type Kysely } from 'kysely';
import { belongsTo, pointsTo, primary, required } from '../columns';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('attendanceRecords')
    .addColumn('id', 'text', primary)
    .addColumn('orgId', 'text', belongsTo('workspaces'))
    .addColumn('employeeId', 'text', belongsTo('employees'))
    .addColumn('date', 'text', required)
    .addColumn('checkIn', 'text')
    .addColumn('checkOut', 'text')
    .addColumn('minutes', 'integer')
    .addColumn('openUntil', 'text')
    .addColumn('shiftStart', 'text')
    .addColumn('shiftEnd', 'text')
    .addColumn('graceMinutes', 'integer', required)
    .addColumn('lateMinutes', 'integer', required)
    .addColumn('leftEarlyMinutes', 'integer', required)
    .addColumn('checkInReceivedAt', 'text')
    .addColumn('checkOutReceivedAt', 'text')
    .addColumn('unconfirmed', 'integer', required)
    .addColumn('correctedBy', 'text', pointsTo('employees'))
    .addColumn('correctedAt', 'text')
    .addColumn('reason', 'text')
    .addColumn('version', 'integer', required)
    .addUniqueConstraint('oneRecordPerWorkDate', ['employeeId', 'date'])
    .execute();
  const indexRecords = (name: string, columns: string[]) =>
    schema.createIndex(name).on('attendanceRecords').columns(columns);
  await indexRecords('recordsByDate', ['orgId', 'date', 'id']).execute();
  await indexRecords('openRecords', ['orgId', 'openUntil'])
    .where(sql.ref('openUntil'), 'is not', null)
    .execute();
  await indexRecords('unconfirmedRecords', ['orgId', 'unconfirmed', 'date'])
    .where(sql.ref('unconfirmed'), '=', 1)
    .execute();
  await indexRecords('recordsByCorrector', ['correctedBy'])
    .where(sql.ref('correctedBy'), 'is not', null)
    .execute();

  await schema
    .createTable('attendanceHistory')
    .addColumn('id', 'text', primary)
    .addColumn('recordId', 'text', belongsTo('attendanceRecords'))
    .addColumn('recordVersion', 'integer', required)
    .addColumn('kind', 'text', required)
    .addColumn('byName', 'text', required)
    .addColumn('at', 'text', required)
    .addColumn('checkInBefore', 'text')
    .addColumn('checkOutBefore', 'text')
    .addColumn('checkInAfter', 'text')
    .addColumn('checkOutAfter', 'text')
    .addColumn('reason', 'text', required)
    .addUniqueConstraint('oneEntryPerVersion', ['recordId', 'recordVersion'])
    .execute();

  await schema
    .createTable('correctionRequests')
    .addColumn('id', 'text', primary)
    .addColumn('orgId', 'text', belongsTo('workspaces'))
    .addColumn('employeeId', 'text', belongsTo('employees'))
    .addColumn('date', 'text', required)
    .addColumn('checkIn', 'text')
    .addColumn('checkOut', 'text')
    .addColumn('voidsDay', 'integer', required)
    .addColumn('reason', 'text', required)
    .addColumn('taps', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('reviewerName', 'text')
    .addColumn('reviewNote', 'text')
    .addColumn('createdAt', 'text', required)
    .addColumn('version', 'integer', required)
    .execute();
  const indexRequests = (name: string, columns: string[]) =>
    schema.createIndex(name).on('correctionRequests').columns(columns);
  await indexRequests('correctionRequestsByEmployee', ['employeeId', 'date', 'id']).execute();
  await indexRequests('correctionRequestsByDate', ['orgId', 'date', 'id']).execute();
  await indexRequests('correctionRequestsByStatus', ['orgId', 'status', 'date', 'id']).execute();
  await indexRequests('onePendingRequestPerDay', ['employeeId', 'date'])
    .unique()
    .where(sql.ref('status'), '=', 'pending')
    .execute();
}
