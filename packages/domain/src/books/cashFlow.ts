import Big from 'big.js';
import { addMonths } from '../calendar';
import { baseCurrency, roundMoney, sumMoney } from '../money/amounts';
import type { CashFlowMonth, CategoryTotal, Kind } from './schemas';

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

const chartMonths = 6;

/** The chart's months come in runs of six, one of which ends with the current month. */
export function spanAround(month: string, thisMonth: string): { from: string; to: string } {
  let to = thisMonth;
  while (to < month) to = addMonths(to, chartMonths);
  while (addMonths(to, -chartMonths) >= month) to = addMonths(to, -chartMonths);
  return { from: addMonths(to, 1 - chartMonths), to };
}

/** The tallest bar, and the distance from there down to zero or to the lowest net. */
export function chartRange(months: CashFlowMonth[]): { top: string; span: string } {
  let [top, bottom] = [new Big(1), new Big(0)];
  for (const { income, expense, net } of months) {
    for (const bar of [income, expense]) if (top.lt(bar)) top = new Big(bar);
    if (bottom.gt(net)) bottom = new Big(net);
  }
  return { top: top.toFixed(), span: top.minus(bottom).toFixed() };
}

/** A proportion to draw with, which is no longer money. */
export const shareOf = (part: string, whole: string) => new Big(part).div(whole).toNumber();
