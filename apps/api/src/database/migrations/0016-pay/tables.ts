import type { SchemaModule } from 'kysely';
import { belongsTo, emptyList, primary, required } from '../../columns';

const indexes: Record<string, [table: string, ...columns: string[]]> = {
  payRatesByOrg: ['payRates', 'orgId'],
  paidMonthsByOrg: ['paidMonths', 'orgId', 'month'],
  paidMonthsWithLateOvertime: ['paidMonths', 'orgId', 'lateOvertime'],
  openDifferences: ['payDifferences', 'orgId', 'isOpen', 'month', 'id'],
  missedMonthsByOrg: ['missedMonths', 'orgId'],
  leaveByReviewer: ['leaveRequests', 'reviewerId'],
  leaveByEmployeeAndEnd: ['leaveRequests', 'employeeId', 'endDate'],
};

export async function createTables(schema: SchemaModule): Promise<void> {
  const ofPerson = (table: string) =>
    schema
      .createTable(table)
      .addColumn('orgId', 'text', belongsTo('workspaces'))
      .addColumn('employeeId', 'text', belongsTo('employees'));

  await ofPerson('payRates')
    .addColumn('id', 'text', primary)
    .addColumn('kind', 'text', required)
    .addColumn('startsOn', 'text')
    .addColumn('amount', 'text')
    .addColumn('currency', 'text', required)
    .addColumn('enteredOn', 'text', required)
    .addColumn('isUsed', 'integer', required)
    .addColumn('version', 'integer', required)
    .addUniqueConstraint('oneRatePerDate', ['employeeId', 'kind', 'startsOn'])
    .execute();

  await ofPerson('paidMonths')
    .addColumn('month', 'text', required)
    .addColumn('paid', 'text')
    .addColumn('lateOvertime', 'integer', required)
    .addColumn('overtimePaidLater', 'text', emptyList)
    .addPrimaryKeyConstraint('onePaidMonth', ['employeeId', 'month'])
    .execute();

  await ofPerson('payDifferences')
    .addColumn('id', 'text', primary)
    .addColumn('month', 'text', required)
    .addColumn('currency', 'text', required)
    .addColumn('shortfall', 'text', required)
    .addColumn('amount', 'text', required)
    .addColumn('isOpen', 'integer', required)
    .addColumn('changes', 'text', emptyList)
    .addColumn('settled', 'text', emptyList)
    .addUniqueConstraint('oneDifferencePerMonth', ['employeeId', 'month', 'currency'])
    .execute();

  await schema.alterTable('memberships').addColumn('declinedAt', 'text').execute();

  await ofPerson('missedMonths')
    .addColumn('toName', 'text', emptyList)
    .addColumn('named', 'text', emptyList)
    .addPrimaryKeyConstraint('missedMonthsOfPerson', ['employeeId'])
    .execute();

  await schema
    .createTable('paySettings')
    .addColumn('orgId', 'text', (column) => belongsTo('workspaces')(column).primaryKey())
    .addColumn('overtimeRate', 'text', required)
    .execute();

  await schema
    .createTable('payrollTotals')
    .addColumn('id', 'text', primary)
    .addColumn('orgId', 'text', belongsTo('workspaces'))
    .addColumn('month', 'text', required)
    .addColumn('currency', 'text', required)
    .addColumn('amount', 'text', required)
    .addColumn('sentAt', 'text', required)
    .addUniqueConstraint('oneTotalPerCurrency', ['orgId', 'month', 'currency'])
    .execute();

  for (const [name, [table, ...columns]] of Object.entries(indexes)) {
    await schema.createIndex(name).on(table).columns(columns).execute();
  }
}
