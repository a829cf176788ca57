import type { Kysely } from 'kysely';
import { belongsTo, primary, required } from '../columns';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('payrollRuns')
    .addColumn('id', 'text', primary)
    .addColumn('orgId', 'text', belongsTo('workspaces'))
    .addColumn('month', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('processedAt', 'text')
    .addColumn('leftOut', 'text', required)
    .addColumn('version', 'integer', required)
    .addUniqueConstraint('oneRunPerMonth', ['orgId', 'month'])
    .execute();

  await schema
    .createTable('payslips')
    .addColumn('id', 'text', primary)
    .addColumn('orgId', 'text', belongsTo('workspaces'))
    .addColumn('runId', 'text', belongsTo('payrollRuns'))
    .addColumn('month', 'text', required)
    .addColumn('employeeId', 'text', belongsTo('employees'))
    .addColumn('base', 'text', required)
    .addColumn('allowances', 'text', required)
    .addColumn('deductions', 'text', required)
    .addColumn('unpaidDays', 'integer', required)
    .addColumn('net', 'text', required)
    .addColumn('currency', 'text', required)
    .addColumn('salary', 'text')
    .addColumn('unpaid', 'text', required)
    .addColumn('period', 'text', required)
    .addColumn('absences', 'integer', required)
    .addColumn('missingCheckOuts', 'integer', required)
    .addColumn('version', 'integer', required)
    .addUniqueConstraint('onePayslipPerMonth', ['employeeId', 'month'])
    .execute();
  await schema.createIndex('payslipsByRun').on('payslips').column('runId').execute();
  await schema
    .createIndex('payslipsByOrg')
    .on('payslips')
    .columns(['orgId', 'month', 'id'])
    .execute();
}
