import { baseCurrency } from '@ttpm/domain/money/amounts';
import { historyOf, rateOn } from '@ttpm/domain/payroll/rates';
import { dateIn } from '@ttpm/domain/zones';
import type { Sql } from '../database/database';
import { groupsBy } from '../database/groups';
import type { ReadContext } from '../http/context';

/** Salaries and standing allowances, by Employee id. */
export async function loadRates({ db, actor }: ReadContext, employeeIds?: string[]) {
  let rates = db.selectFrom('payRates').selectAll();
  rates = employeeIds?.length
    ? rates.where('employeeId', 'in', employeeIds)
    : rates.where('orgId', '=', actor.workspaceId);
  return groupsBy(await rates.execute(), 'employeeId');
}

/** Today's salary, by Employee id. */
export async function loadSalariesToday(context: ReadContext, employeeIds: string[]) {
  const ratesOf = await loadRates(context, employeeIds);
  const today = dateIn(context.now, context.actor.timeZone);
  return (employeeId: string) => {
    const salary = rateOn(historyOf(ratesOf(employeeId), 'salary'), today);
    return { baseSalary: salary?.amount ?? null, salaryCurrency: salary?.currency ?? baseCurrency };
  };
}

/** Frees a currency that was only chosen. False if a salary, an allowance or a payslip is in it. */
export async function releasePayCurrency(db: Sql, orgId: string, currency: string) {
  const inCurrency = { orgId, currency };
  const rate = await db
    .selectFrom('payRates')
    .select('id')
    .where((where) => where.and(inCurrency))
    .where('amount', 'is not', null)
    .limit(1)
    .executeTakeFirst();
  const payslip = await db
    .selectFrom('payslips')
    .select('id')
    .where((where) => where.and(inCurrency))
    .limit(1)
    .executeTakeFirst();
  if (rate || payslip) return false;
  await db
    .updateTable('payRates')
    .set({ currency: baseCurrency })
    .where((where) => where.and(inCurrency))
    .execute();
  return true;
}
