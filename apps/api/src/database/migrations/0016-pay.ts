import { sql, type Kysely } from 'kysely';
import { emptyList } from '../columns';
import { addPaidMonths, type PaidMonthTables } from './0016-pay/paidMonths';
import { addSalaryHistory, type SalaryTables } from './0016-pay/salaryHistory';
import { createTables } from './0016-pay/tables';

interface RunTables {
  payrollRuns: { id: string; leftOut: string };
}

/** Withdrawn invites are no longer named, and what a leaver has unsettled is now an amount. */
async function tidyLeftOut(db: Kysely<RunTables>): Promise<void> {
  for (const run of await db.selectFrom('payrollRuns').select(['id', 'leftOut']).execute()) {
    const people = (JSON.parse(run.leftOut) as { reason: string }[])
      .filter(({ reason }) => reason !== 'invite_withdrawn')
      .map((person) => ({ ...person, differences: [] }));
    const leftOut = JSON.stringify(people);
    await db.updateTable('payrollRuns').set({ leftOut }).where('id', '=', run.id).execute();
  }
}

export async function up(db: Kysely<unknown>): Promise<void> {
  const { schema } = db;
  await createTables(schema);

  for (const column of ['leaveDates', 'approvedDates']) {
    await schema.alterTable('leaveRequests').addColumn(column, 'text', emptyList).execute();
  }
  await sql`update "leaveRequests"
    set "leaveDates" = "countedDates", "approvedDates" = "countedDates"`.execute(db);

  await schema.alterTable('payrollRuns').addColumn('missed', 'text', emptyList).execute();
  await schema.alterTable('payrollRuns').addColumn('sentToBooksAt', 'text').execute();
  await tidyLeftOut(db as Kysely<RunTables>);

  for (const [name, empty] of Object.entries({ workings: '{}', employeeName: '' })) {
    await schema
      .alterTable('payslips')
      .addColumn(name, 'text', (column) => column.notNull().defaultTo(empty))
      .execute();
  }
  await sql`update payslips set "employeeName" =
    (select name from employees where employees.id = payslips."employeeId")`.execute(db);

  await addSalaryHistory(db as Kysely<SalaryTables>);
  await addPaidMonths(db as Kysely<PaidMonthTables>);
  await schema.alterTable('payslips').dropColumn('period').execute();
  for (const column of ['baseSalary', 'salaryCurrency']) {
    await schema.alterTable('employees').dropColumn(column).execute();
  }
}
