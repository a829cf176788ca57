import { randomUUID } from 'node:crypto';
import { addMonths, firstDayOf, monthOf } from '@ttpm/domain/calendar';
import type { Kysely } from 'kysely';
import { groupsBy } from '../../groups';

interface Salary {
  amount: string | null;
  currency: string;
}

export interface SalaryTables {
  employees: { id: string; orgId: string; baseSalary: string | null; salaryCurrency: string };
  payrollRuns: { id: string; processedAt: string | null };
  payslips: {
    runId: string;
    employeeId: string;
    month: string;
    salary: string | null;
    currency: string;
  };
  payRates: Salary & {
    id: string;
    orgId: string;
    employeeId: string;
    kind: 'salary';
    startsOn: string | null;
    enteredOn: string;
    isUsed: number;
    version: number;
  };
}

/** No salary of the earlier release counts as entered today. */
const longAgo = '1900-01-01';

/** Each processed payslip names its month's salary. Today's holds from the month after the last. */
export async function addSalaryHistory(db: Kysely<SalaryTables>): Promise<void> {
  const lines = await db
    .selectFrom('payslips')
    .innerJoin('payrollRuns', 'payrollRuns.id', 'payslips.runId')
    .select(['employeeId', 'payslips.month', 'salary as amount', 'currency', 'processedAt'])
    .orderBy('payslips.month')
    .execute();
  // A month could be processed years ahead, and then says nothing of when a salary changed.
  const linesOf = groupsBy(
    lines.filter(
      ({ month, processedAt }) => processedAt && month <= addMonths(monthOf(processedAt), 1),
    ),
    'employeeId',
  );

  for (const person of await db.selectFrom('employees').selectAll().execute()) {
    const paid = linesOf(person.id);
    const lastMonth = paid.at(-1)?.month;
    const today = {
      month: lastMonth && addMonths(lastMonth, 1),
      amount: person.baseSalary,
      currency: person.salaryCurrency,
    };
    const all = [...paid, today];
    // With no salary at all, only today's entry stays, for its currency.
    const salaries = all.slice(all.findIndex(({ amount }) => amount));
    const changes = salaries.filter((salary, index) => {
      const before = salaries[index - 1];
      return salary.amount !== before?.amount || salary.currency !== before.currency;
    });
    const rates = changes.map(({ month, amount, currency }, index) => ({
      id: randomUUID(),
      orgId: person.orgId,
      employeeId: person.id,
      kind: 'salary' as const,
      startsOn: index > 0 && month ? firstDayOf(month) : null,
      amount,
      currency,
      enteredOn: longAgo,
      isUsed: 1,
      version: 1,
    }));
    await db.insertInto('payRates').values(rates).execute();
  }
}
