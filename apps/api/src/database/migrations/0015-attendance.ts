import { sql, type ColumnDefinitionBuilder as Column, type Kysely } from 'kysely';
import { belongsTo, emptyList, primary, required } from '../columns';

const startsAt = (value: number) => (column: Column) => column.notNull().defaultTo(value);

async function addColumns({ schema }: Kysely<unknown>) {
  const add = (
    table: string,
    name: string,
    type: 'text' | 'integer',
    build?: (column: Column) => Column,
  ) => schema.alterTable(table).addColumn(name, type, build).execute();
  const records = 'attendanceRecords';
  await add(records, 'breaks', 'text', emptyList);
  await add(records, 'paidBreakMinutes', 'integer', startsAt(15));
  for (const name of [
    'scheduledMinutes',
    'earlierMinutes',
    'breakMinutes',
    'overtimeMinutes',
    'shortMinutes',
    'isAllOvertime',
    'keepsDate',
  ]) {
    await add(records, name, 'integer', startsAt(0));
  }
  for (const name of [
    'plannedBreak',
    'overtimeStatus',
    'overtimeDecidedAt',
    'excuse',
    'breakReceivedAt',
  ]) {
    await add(records, name, 'text');
  }
  await add('attendanceHistory', 'breaksBefore', 'text', emptyList);
  await add('attendanceHistory', 'breaksAfter', 'text', emptyList);
  await add('attendanceHistory', 'details', 'text', (column) => column.notNull().defaultTo('{}'));
  await add('correctionRequests', 'breaks', 'text');
  await add('correctionRequests', 'reopensDay', 'integer', startsAt(0));

  await schema
    .createIndex('waitingOvertime')
    .on(records)
    .columns(['orgId', 'overtimeStatus', 'date'])
    .where(sql.ref('overtimeStatus'), '=', 'waiting')
    .execute();
  await schema
    .createIndex('openRecordsByEmployee')
    .on(records)
    .columns(['employeeId', 'openUntil'])
    .where(sql.ref('openUntil'), 'is not', null)
    .execute();
}

async function addTables({ schema }: Kysely<unknown>) {
  await schema
    .createTable('breakRules')
    .addColumn('orgId', 'text', belongsTo('workspaces'))
    .addColumn('startsOn', 'text', required)
    .addColumn('paidBreakMinutes', 'integer', required)
    .addColumn('lunchMinutes', 'integer', required)
    .addPrimaryKeyConstraint('breakRulesKey', ['orgId', 'startsOn'])
    .execute();
  await schema
    .createTable('monthClosings')
    .addColumn('id', 'text', primary)
    .addColumn('orgId', 'text', belongsTo('workspaces'))
    .addColumn('month', 'text', required)
    .addColumn('turn', 'integer', required)
    .addColumn('closedAt', 'text', required)
    .addColumn('closedByName', 'text', required)
    .addColumn('reopenedAt', 'text')
    .addColumn('reopenedByName', 'text')
    .addColumn('reason', 'text')
    .addUniqueConstraint('oneClosingPerTurn', ['orgId', 'month', 'turn'])
    .execute();
  await schema
    .createTable('closedDays')
    .addColumn('closingId', 'text', belongsTo('monthClosings'))
    .addColumn('employeeId', 'text', belongsTo('employees'))
    .addColumn('expected', 'text', required)
    .addPrimaryKeyConstraint('closedDaysKey', ['closingId', 'employeeId'])
    .execute();
  await schema.createIndex('closedDaysByEmployee').on('closedDays').column('employeeId').execute();
  await schema
    .createTable('reportedNoShows')
    .addColumn('employeeId', 'text', belongsTo('employees'))
    .addColumn('date', 'text', required)
    .addPrimaryKeyConstraint('reportedNoShowsKey', ['employeeId', 'date'])
    .execute();
}

interface StoredShift {
  orgId: string;
  date: string;
  shiftStart: string;
  shiftEnd: string;
}

/** A record's scheduled time is the length of the shift that it was measured against. */
async function fillScheduledTime(db: Kysely<unknown>) {
  const { rows } = await sql<StoredShift>`
    select distinct "orgId", "date", "shiftStart", "shiftEnd" from "attendanceRecords"
    where "shiftStart" is not null
  `.execute(db);
  for (const { orgId, date, shiftStart, shiftEnd } of rows) {
    const minutes = Math.round((Date.parse(shiftEnd) - Date.parse(shiftStart)) / 60_000);
    await sql`
      update "attendanceRecords" set "scheduledMinutes" = ${minutes}
      where "orgId" = ${orgId} and "date" = ${date}
        and "shiftStart" = ${shiftStart} and "shiftEnd" = ${shiftEnd}
    `.execute(db);
  }
}

/** Work on a holiday, or outside the weekdays of the person's shift, is all overtime. */
async function markDaysOff(db: Kysely<unknown>) {
  const { rows } = await sql<{
    id: string;
    date: string;
    holiday: string | null;
    workingDays: string | null;
  }>`
    select record."id", record."date",
      (select "name" from "holidays" where "orgId" = record."orgId" and "date" = record."date") as "holiday",
      (select "workingDays" from "shiftHours"
        where "startsOn" <= record."date" and "shiftId" = (
          select "shiftId" from "shiftAssignments"
          where "employeeId" = record."employeeId" and "startsOn" <= record."date"
          order by "startsOn" desc limit 1)
        order by "startsOn" desc limit 1) as "workingDays"
    from "attendanceRecords" as record
    where record."shiftStart" is null and not exists (
      select 1 from "leaveRequests"
      where "employeeId" = record."employeeId" and "status" = 'approved'
        and "countedDates" like '%' || record."date" || '%')
  `.execute(db);
  for (const { id, date, holiday, workingDays } of rows) {
    const isOff = workingDays && !workingDays.includes(String(new Date(date).getUTCDay()));
    if (holiday === null && !isOff) continue;
    await sql`update "attendanceRecords" set "isAllOvertime" = 1 where "id" = ${id}`.execute(db);
  }
}

/**
 * Earlier days keep their hours and lateness, and gain overtime and short time. That overtime is
 * given no status, so that years of it don't wait for approval.
 */
export async function up(db: Kysely<unknown>): Promise<void> {
  await addColumns(db);
  await addTables(db);
  await fillScheduledTime(db);
  await markDaysOff(db);
  await sql`
    update "attendanceRecords" set
      "overtimeMinutes" = case when "minutes" > "scheduledMinutes" then "minutes" - "scheduledMinutes" else 0 end,
      "shortMinutes" = case when "minutes" < "scheduledMinutes" then "scheduledMinutes" - "minutes" else 0 end
    where "minutes" is not null and ("shiftStart" is not null or "isAllOvertime" = 1)
  `.execute(db);
  await sql`
    update "attendanceRecords" set "keepsDate" = 1
    where "correctedAt" is not null and "checkIn" is not null
  `.execute(db);
}
