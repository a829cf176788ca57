import Big from 'big.js';
import { datesFrom, lastDayOf, monthOf, rangeOfMonth } from '../calendar';
import { gapOn, type Gap } from '../people/gaps';
import { compareText } from '../text';
import { daysInPayMonth, type Carried, type LeftOut, type Payslip, type Unpaid } from './schemas';

interface Employment {
  hireDate: string | null;
  lastDay: string | null;
  gaps?: Gap[];
}

/** The part of one month in which someone was employed, and their working days in it. */
export interface PayPeriod {
  from: string;
  to: string;
  /** Times between leaving and returning that reach into it. */
  gaps?: Gap[];
  workingDates: string[];
}

export type ProcessedLine = Pick<Payslip, 'month' | 'base' | 'unpaidDays' | 'unpaid'> & {
  period: PayPeriod;
};

const clamp = (value: number, min: number, max: number) => Math.max(min, Math.min(max, value));

export const sumDays = (parts: Carried[]) => parts.reduce((sum, { days }) => sum + days, 0);

export function employedPart({ hireDate, lastDay, gaps = [] }: Employment, month: string) {
  const whole = rangeOfMonth(month);
  const from = hireDate && hireDate > whole.from ? hireDate : whole.from;
  const to = lastDay && lastDay < whole.to ? lastDay : whole.to;
  return { from, to, gaps: gaps.filter((gap) => gap.leftOn < to && from < gap.returnedOn) };
}

/** Why someone has no line in a month; nothing, if they have one. */
export function whyLeftOut(
  person: Employment & { inviteWithdrawn: boolean },
  month: string,
): Pick<LeftOut, 'reason' | 'date'> | undefined {
  if (person.inviteWithdrawn) return { reason: 'invite_withdrawn', date: null };
  const { from, to, gaps } = employedPart(person, month);
  const gap = gapOn(gaps, from);
  if (gap && to < gap.returnedOn) return { reason: 'left_earlier', date: gap.leftOn };
  if (from <= to) return undefined;
  return from > lastDayOf(month)
    ? { reason: 'hired_later', date: from }
    : { reason: 'left_earlier', date: to };
}

function countMonth({ from, to, gaps = [], workingDates }: PayPeriod, unpaidLeave: string[]) {
  const whole = rangeOfMonth(monthOf(from));
  const isEmployed = (date: string) => from <= date && date <= to && !gapOn(gaps, date);
  const dates = datesFrom(whole.from, whole.to);
  const daysEmployed = dates.filter(isEmployed).length;
  const cutShort = daysEmployed < dates.length;
  const notEmployedDays = cutShort ? daysInPayMonth - daysEmployed : 0;
  const leaveDates = unpaidLeave.filter(isEmployed);
  // Otherwise a whole month of unpaid leave would still pay for its weekends.
  const noPayableDay =
    (cutShort || leaveDates.length > 0) &&
    workingDates.filter(isEmployed).every((date) => leaveDates.includes(date));
  const monthDays = noPayableDay
    ? daysInPayMonth
    : Math.min(daysInPayMonth, leaveDates.length + notEmployedDays);
  return { leaveDates, notEmployedDays, noPayableDay, monthDays };
}

/**
 * A line's unpaid days by the month they belong to, with how many of them really cost pay. Days
 * that HR waived come off the carried ones first, and days that HR added are the month's own.
 */
function sharesOf({ month, unpaid, unpaidDays }: ProcessedLine) {
  let waived = Math.max(0, unpaid.total - unpaidDays);
  const added = Math.max(0, unpaidDays - unpaid.total);
  return [...unpaid.carried, { month, days: unpaid.monthDays }].map((part) => {
    const spared = clamp(part.days, 0, waived);
    waived -= spared;
    return { ...part, deducted: part.days - spared + (part.month === month ? added : 0) };
  });
}

/**
 * What one person's unpaid leave, as it stands now, has changed in their processed months and no
 * processed line has carried yet. A month never costs more than 30 days, and days that HR waived
 * are never paid back.
 */
export function unsettledDays(lines: ProcessedLine[], unpaidLeave: string[]): Carried[] {
  const shares = lines.flatMap(sharesOf);
  return lines.flatMap(({ month, base, period }) => {
    if (new Big(base).eq(0)) return [];
    const settled = shares.filter((share) => share.month === month);
    const cost = settled.reduce((sum, share) => sum + share.deducted, 0);
    const deducted = clamp(cost, 0, daysInPayMonth);
    const change = countMonth(period, unpaidLeave).monthDays - sumDays(settled);
    const days = clamp(change, -deducted, daysInPayMonth - deducted);
    return days === 0 ? [] : [{ month, days }];
  });
}

/** What would take the total past 30 either way stays unsettled, for the month after. */
export function countUnpaid(
  period: PayPeriod,
  unpaidLeave: string[],
  unsettled: Carried[],
): Unpaid {
  const own = countMonth(period, unpaidLeave);
  const paidBackFirst = [...unsettled].sort(
    (a, b) => Math.sign(a.days) - Math.sign(b.days) || compareText(a.month, b.month),
  );
  const carried: Carried[] = [];
  let total = own.monthDays;
  for (const part of paidBackFirst) {
    const days = clamp(total + part.days, -daysInPayMonth, daysInPayMonth) - total;
    if (days !== 0) carried.push({ month: part.month, days });
    total += days;
  }
  return { ...own, carried, total };
}
