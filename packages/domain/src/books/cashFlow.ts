import Big from 'big.js';
import { addMonths } from '../calendar';
import { baseCurrency, roundMoney, sumMoney } from '../money/amounts';
import type { CashFlowMonth, CategoryTotal, Kind } from './schemas';

export const mostCashFlowMonths = 120;

/** Every month from the first to the last, both included. */
export function monthsFrom(first: string, last: string): string[] {
  const months = [];
  for (let month = first; month <= last; month = addMonths(month, 1)) months.push(month);
  return months;
}

/** A month's figures from its categories' totals, with the largest category first. */
export function summarizeMonth(month: string, totals: CategoryTotal[]): CashFlowMonth {
  const sumOf = (kind: Kind) =>
    sumMoney(
      totals.filter((category) => category.kind === kind).map(({ total }) => total),
      baseCurrency,
    );
  const [income, expense] = [sumOf('income'), sumOf('expense')];
  return {
    month,
    income,
    expense,
    net: roundMoney(new Big(income).minus(expense), baseCurrency),
    categories: [...totals].sort((a, b) => new Big(b.total).cmp(a.total)),
  };
}
