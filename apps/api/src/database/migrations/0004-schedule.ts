import type { Kysely } from 'kysely';
import { belongsTo, pointsTo, primary, required } from '../columns';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('shifts')
    .addColumn('id', 'text', primary)
    .addColumn('orgId', 'text', belongsTo('workspaces'))
    .addColumn('name', 'text', required)
    .addColumn('deletedOn', 'text')
    .addColumn('version', 'integer', required)
    .execute();
  await schema.createIndex('shiftsByOrg').on('shifts').column('orgId').execute();

  await schema
    .createTable('shiftHours')
    .addColumn('shiftId', 'text', belongsTo('shifts'))
    .addColumn('startsOn', 'text', required)
    .addColumn('start', 'text', required)
    .addColumn('end', 'text', required)
    .addColumn('graceMinutes', 'integer', required)
    .addColumn('workingDays', 'text', required)
    .addPrimaryKeyConstraint('oneSetOfHoursPerDate', ['shiftId', 'startsOn'])
    .execute();

  await schema
    .createTable('shiftAssignments')
    .addColumn('orgId', 'text', belongsTo('workspaces'))
    .addColumn('employeeId', 'text', belongsTo('employees'))
    .addColumn('startsOn', 'text', required)
    .addColumn('shiftId', 'text', pointsTo('shifts'))
    .addPrimaryKeyConstraint('oneShiftPerDate', ['employeeId', 'startsOn'])
    .execute();
  await schema
    .createIndex('assignmentsByOrg')
    .on('shiftAssignments')
    .columns(['orgId', 'startsOn'])
    .execute();

  await schema
    .createTable('holidays')
    .addColumn('id', 'text', primary)
    .addColumn('orgId', 'text', belongsTo('workspaces'))
    .addColumn('date', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('version', 'integer', required)
    .addUniqueConstraint('oneHolidayPerDate', ['orgId', 'date'])
    .execute();
}
