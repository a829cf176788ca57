import { randomUUID } from 'node:crypto';
import { firstDayOf, monthOf } from '@ttpm/domain/calendar';
import { amountIn, baseCurrency } from '@ttpm/domain/money/amounts';
import { checkCurrencyChanges, historyOf, rateOn, type Rate } from '@ttpm/domain/payroll/rates';
import { mayActOn } from '@ttpm/domain/permissions';
import { Refusal } from '@ttpm/domain/refusal';
import { dateIn } from '@ttpm/domain/zones';
import { insertAll } from '../database/insertAll';
import { followFacts } from '../facts';
import { announce, type WriteContext } from '../http/context';
import { forbidden } from '../http/errors';
import { loadRates } from './rates';
import type { RateRow } from './tables';

const todayIn = ({ now, actor }: WriteContext) => dateIn(now, actor.timeZone);

/** The amount as it is stored, once it fits its currency and that is one of the organization's. */
export function checkRate({ actor: { localCurrency } }: WriteContext, { amount, currency }: Rate) {
  if (currency !== baseCurrency && currency !== localCurrency) {
    throw new Refusal('salary_currency', `A salary is in USD or ${localCurrency}.`, {
      localCurrency,
    });
  }
  return amount && amountIn(amount, currency);
}

export function newRate(context: WriteContext, employeeId: string, rate: Rate): RateRow {
  const { kind, startsOn, currency } = rate;
  return {
    id: randomUUID(),
    orgId: context.actor.workspaceId,
    employeeId,
    kind,
    startsOn,
    amount: checkRate(context, rate),
    currency,
    enteredOn: todayIn(context),
    isUsed: 0,
    version: 1,
  };
}

/** The first date on which two histories differ, which is empty if they do from the start. */
function firstDifference(before: Rate[], after: Rate[]): string | undefined {
  const dates = [...before, ...after].map(({ startsOn }) => startsOn ?? '');
  const differs = (date: string) => {
    const [was, is] = [rateOn(before, date), rateOn(after, date)];
    return was?.amount !== is?.amount || was?.currency !== is?.currency;
  };
  return ['', ...dates].sort().find(differs);
}

/** Puts one history of a person's in place of another, and settles the months that this touches. */
export async function storeHistory(
  context: WriteContext,
  { employeeId, kind }: Pick<RateRow, 'employeeId' | 'kind'>,
  before: RateRow[],
  wanted: RateRow[],
): Promise<void> {
  const { db, actor } = context;
  if (!mayActOn(actor, employeeId)) throw forbidden();
  const sorted = historyOf(wanted, kind);
  // The first real salary holds from the start, so "no salary" can't come before it.
  const firstPaid = kind === 'salary' ? sorted.findIndex(({ amount }) => amount) : 0;
  const after = firstPaid < 0 ? sorted.slice(-1) : sorted.slice(firstPaid);
  if (kind === 'salary') checkCurrencyChanges(after);

  await db
    .deleteFrom('payRates')
    .where((where) => where.and({ employeeId, kind }))
    .execute();
  await insertAll(db, 'payRates', after);
  announce(context, 'people', { holding: 'managePay' });
  const from = firstDifference(before, after);
  if (from === undefined) return;
  await followFacts(context, {
    cause: 'salary',
    employeeIds: [employeeId],
    from: from || undefined,
  });
}

interface SalaryChange {
  baseSalary?: string | null;
  salaryCurrency?: string;
  salaryFrom?: string;
}

/**
 * Sets a salary from a date. With no date it holds from the first of this month, unless it corrects
 * one that was entered today and that no processed run has used. Says whether anything changed.
 */
export async function setSalary(
  context: WriteContext,
  employeeId: string,
  { baseSalary, salaryCurrency, salaryFrom }: SalaryChange,
): Promise<boolean> {
  if (baseSalary === undefined && salaryCurrency === undefined) return false;
  const today = todayIn(context);
  const history = historyOf((await loadRates(context, [employeeId]))(employeeId), 'salary');
  const current = rateOn(history, salaryFrom ?? today);
  const was = { amount: current?.amount ?? null, currency: current?.currency ?? baseCurrency };
  const salary = newRate(context, employeeId, {
    kind: 'salary',
    startsOn: salaryFrom ?? null,
    amount: baseSalary === undefined ? was.amount : baseSalary,
    currency: salaryCurrency ?? was.currency,
  });
  if (!salaryFrom && salary.amount === was.amount && salary.currency === was.currency) return false;

  const isFirst = history.every(({ amount }) => !amount);
  let kept = isFirst ? [] : history.filter(({ startsOn }) => startsOn !== salary.startsOn);
  if (!salaryFrom && !isFirst) {
    const fresh = history.filter(({ enteredOn, isUsed }) => enteredOn === today && !isUsed);
    const mistyped = fresh.find((rate) => rate === current) ?? fresh.at(-1);
    const monthStart = firstDayOf(monthOf(today));
    salary.startsOn = mistyped ? mistyped.startsOn : monthStart;
    kept = history.filter((rate) =>
      mistyped
        ? rate !== mistyped
        : (rate.startsOn ?? '') < monthStart || (rate.startsOn ?? '') > today,
    );
  }
  await storeHistory(context, salary, history, [...kept, salary]);
  return true;
}

/** For people who are being added. The caller follows the facts, once for all of them. */
export async function addFirstSalaries(
  context: WriteContext,
  people: (SalaryChange & { employeeId: string })[],
): Promise<void> {
  const rates = people.flatMap(({ employeeId, baseSalary: amount = null, salaryCurrency }) => {
    const currency = salaryCurrency ?? baseCurrency;
    if (!amount && currency === baseCurrency) return [];
    return [newRate(context, employeeId, { kind: 'salary', startsOn: null, amount, currency })];
  });
  await insertAll(context.db, 'payRates', rates);
}
