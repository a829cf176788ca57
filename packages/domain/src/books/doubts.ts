import Big from 'big.js';
import { addDays } from '../calendar';
import { baseCurrency } from '../money/amounts';
import type { Invoice } from './schemas';

/** Something that is allowed but is more often a slip, so a form asks before saving it. */
export type Doubt =
  | { about: 'unlikelyRate'; rate: string }
  | { about: 'rateJump'; rate: string; lastRate: string }
  | { about: 'future' | 'longAgo'; date: string }
  | { about: 'beforeInvoice' | 'dueMuchLater'; date: string; issueDate: string };

const year = 365;
/** Invoices are often written ahead for the next month. */
const daysToIssueAhead = 31;
/** How many times more or less than the last rate a rate may be. */
const usualRateMove = '1.2';

/** Units to the dollar. */
const likelyRates = (currency: string) =>
  currency === 'IQD' ? { least: 1000, most: 2000 } : { least: 0.25, most: 2_000_000 };

export function rateDoubts(rate: string, currency: string, lastRate?: string): Doubt[] {
  if (currency === baseCurrency) return [];
  const { least, most } = likelyRates(currency);
  const dollars = new Big(rate);
  if (dollars.times(least).gt(1) || dollars.times(most).lt(1)) {
    return [{ about: 'unlikelyRate', rate }];
  }
  if (lastRate === undefined) return [];
  const hasJumped =
    dollars.times(usualRateMove).lt(lastRate) || dollars.div(usualRateMove).gt(lastRate);
  return hasJumped ? [{ about: 'rateJump', rate, lastRate }] : [];
}

export function dateDoubts(date: string, today: string, daysAhead = 0): Doubt[] {
  if (date > addDays(today, daysAhead)) return [{ about: 'future', date }];
  return date <= addDays(today, -year) ? [{ about: 'longAgo', date }] : [];
}

export function paymentDateDoubts(date: string, issueDate: string, today: string): Doubt[] {
  return date < issueDate ? [{ about: 'beforeInvoice', date, issueDate }] : dateDoubts(date, today);
}

type Dates = Pick<Invoice, 'issueDate' | 'dueDate'>;

/** A date that an edit leaves alone has been asked about already. */
export function invoiceDateDoubts({ issueDate, dueDate }: Dates, today: string, seen?: Dates) {
  const isReissued = issueDate !== seen?.issueDate;
  const doubts = isReissued ? dateDoubts(issueDate, today, daysToIssueAhead) : [];
  if ((isReissued || dueDate !== seen.dueDate) && dueDate >= addDays(issueDate, year)) {
    doubts.push({ about: 'dueMuchLater', date: dueDate, issueDate });
  }
  return doubts;
}
