import type { Kysely } from 'kysely';
import { belongsTo, primary, required } from '../columns';
import { addSalaryHistory, type SalaryTables } from './0016-pay/salaryHistory';

export async function up(db: Kysely<unknown>): Promise<void> {
  const { schema } = db;
  await schema
    .createTable('payRates')
    .addColumn('id', 'text', primary)
    .addColumn('orgId', 'text', belongsTo('workspaces'))
    .addColumn('employeeId', 'text', belongsTo('employees'))
    .addColumn('kind', 'text', required)
    .addColumn('startsOn', 'text')
    .addColumn('amount', 'text')
    .addColumn('currency', 'text', required)
    .addColumn('enteredOn', 'text', required)
    .addColumn('isUsed', 'integer', required)
    .addColumn('version', 'integer', required)
    .addUniqueConstraint('oneRatePerDate', ['employeeId', 'kind', 'startsOn'])
    .execute();
  await schema.createIndex('payRatesByOrg').on('payRates').column('orgId').execute();
  await addSalaryHistory(db as Kysely<SalaryTables>);
}
