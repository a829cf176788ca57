// A processed run never changes. When the facts of its month do, the month is priced again, and
// the difference waits until a later run carries it or HR waives it.
import Big from 'big.js';
import { roundMoney } from '../money/amounts';
import type { Outcome } from './account';
import { isSameAmount, typedOn, type Line } from './lines';
import { atLeastZero, carriedIn, leftOver, netPay, overtimePay, sharing } from './pay';
import { daysInPayMonth, type PayslipFigures } from './schemas';
import { withinMonth } from './unpaidDays';

/** What a processed line paid and why. Its deductions leave out those of earlier months. */
export interface Paid extends PayslipFigures {
  currency: string;
  salary: string | null;
  standingAllowance: string;
  typedUnpaidDays: number;
  absenceDates: string[];
  overtimeMinutes: number;
  overtimeRate: string;
}

export function paidBy(line: Line): Paid {
  const { currency, salary, standingAllowance, base, allowances, unpaidDays, overtime } = line;
  const typed = typedOn(line);
  return {
    ...{ currency, salary, standingAllowance, base, allowances, unpaidDays },
    deductions: roundMoney(atLeastZero(typed.deductions), currency),
    typedUnpaidDays: typed.unpaidDays,
    absenceDates: line.unpaid.absenceDates,
    overtimeMinutes: overtime.offers.find(({ isLate }) => !isLate)?.addedMinutes ?? 0,
    overtimeRate: overtime.rate,
  };
}

/** Some of a month's overtime, and the terms on which a run paid it. */
export interface PaidOvertime {
  minutes: number;
  base: string;
  rate: string;
  currency: string;
}

/** The same month as the records have it now. */
export interface Due {
  isEmployed: boolean;
  currency: string;
  salary: string | null;
  standingAllowance: string;
  unpaidDays: number;
  /** In minutes, paid or not. */
  approvedOvertime: number;
  overtimePaidLater: PaidOvertime[];
}

/** An edited base stays until that month's salary changes. */
function baseNow(paid: Paid | null, salary: string | null): string {
  const keepsBase = paid && (paid.salary === null || isSameAmount(paid.salary, salary));
  return keepsBase ? paid.base : (salary ?? '0');
}

/** The processed line with today's salary and days in it, and HR's other edits as they were. */
function pricedAgain(
  paid: Paid,
  due: Pick<Due, 'salary' | 'standingAllowance' | 'unpaidDays'>,
): string {
  const base = baseNow(paid, due.salary);
  const overtimeAt = (salary: string) =>
    overtimePay(salary, paid.overtimeMinutes, paid.overtimeRate, paid.currency);
  const allowances = new Big(paid.allowances)
    .plus(due.standingAllowance)
    .minus(paid.standingAllowance)
    .plus(overtimeAt(base))
    .minus(overtimeAt(paid.base));
  const figures = {
    base,
    allowances: atLeastZero(allowances).toFixed(),
    unpaidDays: due.unpaidDays,
  };
  return netPay({ ...figures, deductions: paid.deductions }, paid.currency);
}

/**
 * Overtime that later runs paid follows its month's salary. Hours that are no longer approved go
 * back, those paid last first, at the rate and in the currency that they were paid in.
 */
function overtimeShortfalls(paid: Paid | null, due: Due): [string, Big][] {
  const stillApproved = sharing(new Big(due.approvedOvertime));
  const keptOf = (minutes: number) => stillApproved(new Big(minutes)).toNumber();
  const shortfalls: [string, Big][] = [];
  if (paid) {
    const { currency, overtimeMinutes: minutes, overtimeRate: rate } = paid;
    const base = baseNow(paid, currency === due.currency ? due.salary : paid.salary);
    const overpaid = overtimePay(base, minutes - keptOf(minutes), rate, currency);
    shortfalls.push([currency, new Big(overpaid).neg()]);
  }
  for (const { minutes, base, rate, currency } of due.overtimePaidLater) {
    const salary = currency === due.currency ? (due.salary ?? '0') : base;
    const now = overtimePay(salary, keptOf(minutes), rate, currency);
    shortfalls.push([currency, new Big(now).minus(overtimePay(base, minutes, rate, currency))]);
  }
  return shortfalls;
}

/** What a month should have paid less what it did, by currency. `paid` is empty if it had no line. */
export function shortfallOf(paid: Paid | null, due: Due): Map<string, Big> {
  const terms = due.isEmployed
    ? { ...due, unpaidDays: withinMonth(due.unpaidDays + (paid?.typedUnpaidDays ?? 0)) }
    : { ...due, standingAllowance: '0', unpaidDays: daysInPayMonth };
  const { salary, standingAllowance: allowances, unpaidDays } = terms;
  const figures = { base: salary ?? '0', allowances, deductions: '0', unpaidDays };
  const changedCurrency = paid?.currency !== due.currency && paid?.salary !== null;
  const inNewCurrency = new Big(changedCurrency ? netPay(figures, due.currency) : 0);

  const shortfall = new Map<string, Big>();
  if (paid) {
    const nothing = { salary: paid.salary, standingAllowance: '0', unpaidDays: daysInPayMonth };
    const sameCurrency =
      paid.currency === due.currency ? terms : { ...terms, standingAllowance: '0' };
    // Pay in the new currency covers the deductions, so the floor at zero must not swallow them.
    const line = inNewCurrency.gt(0) ? { ...paid, deductions: '0' } : paid;
    const now = pricedAgain(line, changedCurrency ? nothing : sameCurrency);
    shortfall.set(paid.currency, new Big(now).minus(netPay(line, paid.currency)));
  }
  if (changedCurrency) shortfall.set(due.currency, inNewCurrency);
  for (const [currency, amount] of overtimeShortfalls(paid, due)) {
    shortfall.set(currency, amount.plus(shortfall.get(currency) ?? 0));
  }
  return shortfall;
}

/**
 * What processing a line does to each of its differences, by id. A total typed below the records
 * waives the rest, and a deduction that the pay can't cover waits. One for HR to enter stays open
 * until it is ticked.
 */
export function outcomesOf(line: Line): Map<string, Outcome> {
  const none = new Big(0);
  const outcomes = new Map<string, Outcome>();
  for (const { id, amount, byHand, isWaived } of line.differences) {
    if (isWaived) outcomes.set(id, { open: none, waived: byHand ? none : new Big(amount) });
  }
  const [typed, carried] = [typedOn(line), carriedIn(line)];
  const cutAllowance = sharing(typed.allowances.neg());
  for (const { id, amount } of carried.allowances) {
    outcomes.set(id, { open: none, waived: cutAllowance(new Big(amount)) });
  }
  const cutDeduction = sharing(typed.deductions.neg());
  const uncovered = sharing(new Big(leftOver(line, line.currency)));
  for (const { id, amount } of [...carried.deductions].reverse()) {
    const debt = new Big(amount).abs();
    const waived = cutDeduction(debt);
    outcomes.set(id, { open: uncovered(debt.minus(waived)).neg(), waived: waived.neg() });
  }
  return outcomes;
}
