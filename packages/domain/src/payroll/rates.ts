// A person's salaries, or their standing allowances, form a history in date order.
import Big from 'big.js';
import { addDays, daysBetween, firstDayOf, monthOf, rangeOfMonth } from '../calendar';
import { roundMoney } from '../money/amounts';
import { Refusal } from '../refusal';
import { compareText } from '../text';
import type { PayRate, RateKind } from './rateSchemas';

export type Rate = Pick<PayRate, 'kind' | 'startsOn' | 'amount' | 'currency'>;

export function historyOf<Each extends Rate>(rates: Each[], kind: RateKind): Each[] {
  return rates
    .filter((rate) => rate.kind === kind)
    .sort((a, b) => compareText(a.startsOn ?? '', b.startsOn ?? ''));
}

/** The earliest salary also holds for all time before it. An allowance does not. */
export function rateOn<Each extends Rate>(history: Each[], date: string): Each | undefined {
  const started = history.filter(({ startsOn }) => (startsOn ?? '') <= date).at(-1);
  return started ?? (history[0]?.kind === 'salary' ? history[0] : undefined);
}

/** The rates in force during a month, each with its number of calendar days. */
export function ratesIn<Each extends Rate>(history: Each[], month: string) {
  const { from, to } = rangeOfMonth(month);
  const changes = history.flatMap(({ startsOn }) =>
    startsOn && from < startsOn && startsOn <= to ? [startsOn] : [],
  );
  const starts = [from, ...changes];
  return starts.flatMap((start, index) => {
    const rate = rateOn(history, start);
    const days = daysBetween(start, starts[index + 1] ?? addDays(to, 1));
    return rate ? [{ rate, from: start, days }] : [];
  });
}

/** The average over the month's calendar days; nothing, if no amount in that currency was in force. */
export function monthlyAmount(history: Rate[], month: string, currency: string): string | null {
  const amounts = ratesIn(history, month).flatMap(({ rate, days }) =>
    rate.amount && rate.currency === currency ? [new Big(rate.amount).times(days)] : [],
  );
  if (amounts.length === 0) return null;
  const { from, to } = rangeOfMonth(month);
  const sum = amounts.reduce((total, amount) => total.plus(amount));
  return roundMoney(sum.div(daysBetween(from, to) + 1), currency);
}

/** A month is paid in one currency. */
export function checkCurrencyChanges(salaries: Rate[]): void {
  const paid = salaries.filter(({ amount }) => amount);
  paid.forEach(({ currency, startsOn }, index) => {
    const changesCurrency = index > 0 && currency !== paid[index - 1]?.currency;
    if (!changesCurrency || !startsOn || startsOn === firstDayOf(monthOf(startsOn))) return;
    throw new Refusal(
      'currency_changes_mid_month',
      'A salary in another currency must start on the first of a month.',
    );
  });
}

/** An allowance in another currency than the salary beside it would never be paid. */
export function checkAllowanceCurrency(allowance: Rate, rates: Rate[]): void {
  const salary = rateOn(historyOf(rates, 'salary'), allowance.startsOn ?? '');
  if (!allowance.amount || !salary?.amount || salary.currency === allowance.currency) return;
  const { currency } = salary;
  throw new Refusal(
    'allowance_currency',
    `The allowance must be in ${currency}, as the salary is.`,
    {
      currency,
    },
  );
}
