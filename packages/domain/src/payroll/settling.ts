// A processed run never changes. When the facts of its month do, the month is priced again, and
// the difference waits until a later run carries it or HR waives it.
import Big from 'big.js';
import { roundMoney } from '../money/amounts';
import type { Outcome } from './account';
import { isSameAmount, typedOn, type Line } from './lines';
import { atLeastZero, carriedIn, leftOver, lesserOf, netPay, overtimePay } from './pay';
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

/** The same month as the records have it now. */
export interface Due {
  isEmployed: boolean;
  currency: string;
  salary: string | null;
  standingAllowance: string;
  unpaidDays: number;
  /** Overtime that was paid and is no longer approved. */
  overpaidOvertime: { minutes: number; rate: string };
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

/** What a month should have paid less what it did, by currency. `paid` is empty if it had no line. */
export function shortfallOf(paid: Paid | null, due: Due): Map<string, Big> {
  const terms = due.isEmployed
    ? { ...due, unpaidDays: withinMonth(due.unpaidDays + (paid?.typedUnpaidDays ?? 0)) }
    : { ...due, standingAllowance: '0', unpaidDays: daysInPayMonth };
  const shortfall = new Map<string, Big>();
  const changedCurrency = paid?.currency !== due.currency && paid?.salary !== null;
  if (paid) {
    const nothing = { salary: paid.salary, standingAllowance: '0', unpaidDays: daysInPayMonth };
    const sameCurrency =
      paid.currency === due.currency ? terms : { ...terms, standingAllowance: '0' };
    const now = pricedAgain(paid, changedCurrency ? nothing : sameCurrency);
    shortfall.set(paid.currency, new Big(now).minus(netPay(paid, paid.currency)));
  }
  if (changedCurrency) {
    const { salary, standingAllowance: allowances, unpaidDays } = terms;
    const figures = { base: salary ?? '0', allowances, deductions: '0', unpaidDays };
    shortfall.set(due.currency, new Big(netPay(figures, due.currency)));
  }
  // Overtime goes back in the currency that it was paid in.
  const { currency, salary } =
    paid && changedCurrency ? paid : { ...due, currency: paid?.currency ?? due.currency };
  const { minutes, rate } = due.overpaidOvertime;
  const overpaid = overtimePay(baseNow(paid, salary), minutes, rate, currency);
  return shortfall.set(currency, new Big(shortfall.get(currency) ?? 0).minus(overpaid));
}

/** Hands out an amount to one taker after another, each up to what they ask. */
function sharing(total: Big) {
  let rest = atLeastZero(total);
  return (asked: Big) => {
    const share = lesserOf(rest, asked);
    rest = rest.minus(share);
    return share;
  };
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
