import type { Kysely } from 'kysely';
import { belongsTo, pointsTo, primary, required } from '../columns';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('leaveRequests')
    .addColumn('id', 'text', primary)
    .addColumn('orgId', 'text', belongsTo('workspaces'))
    .addColumn('employeeId', 'text', belongsTo('employees'))
    .addColumn('type', 'text', required)
    .addColumn('startDate', 'text', required)
    .addColumn('endDate', 'text', required)
    .addColumn('days', 'integer', required)
    .addColumn('countedDates', 'text', required)
    .addColumn('reason', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('reviewerId', 'text', pointsTo('employees'))
    .addColumn('reviewNote', 'text')
    .addColumn('createdAt', 'text', required)
    .addColumn('version', 'integer', required)
    .execute();

  const indexes = {
    leaveByOrg: ['orgId', 'startDate', 'id'],
    leaveByStatus: ['orgId', 'status', 'startDate', 'id'],
    leaveByEmployee: ['employeeId', 'startDate', 'id'],
    leaveByEnd: ['orgId', 'status', 'endDate'],
  };
  for (const [name, columns] of Object.entries(indexes)) {
    await schema.createIndex(name).on('leaveRequests').columns(columns).execute();
  }
}
