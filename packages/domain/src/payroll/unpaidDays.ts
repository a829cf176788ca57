import { daysInPayMonth, type Unpaid } from './schemas';

/** A month never has fewer unpaid days than none, nor more than 30. */
export const withinMonth = (days: number) => Math.max(0, Math.min(daysInPayMonth, days));

export interface MonthOfWork {
  daysInMonth: number;
  daysEmployed: number;
  /** Days of unpaid leave. */
  leaveDates: string[];
  /** Working days in employment on which the person is not on unpaid leave. */
  payableDays: number;
}

/** The same month with just these absences unpaid. None of them is a day of leave. */
export function withAbsences(unpaid: Unpaid, absenceDates: string[]): Unpaid {
  const { leaveDates, notEmployedDays, payableDays } = unpaid;
  if (payableDays === null) return unpaid;
  const days = leaveDates.length + absenceDates.length + notEmployedDays;
  // Otherwise a whole month of unpaid leave would still pay for its weekends.
  const noPayableDay = days > 0 && payableDays <= absenceDates.length;
  const monthDays = noPayableDay ? daysInPayMonth : withinMonth(days);
  return { ...unpaid, absenceDates, noPayableDay, monthDays, total: monthDays };
}

export const noUnpaidDays: Unpaid = {
  leaveDates: [],
  absenceDates: [],
  notEmployedDays: 0,
  payableDays: null,
  noPayableDay: false,
  monthDays: 0,
  carried: [],
  total: 0,
};

export function countUnpaid(month: MonthOfWork, absenceDates: string[] = []): Unpaid {
  const { daysInMonth, daysEmployed, leaveDates, payableDays } = month;
  const notEmployedDays = daysEmployed < daysInMonth ? daysInPayMonth - daysEmployed : 0;
  return withAbsences({ ...noUnpaidDays, leaveDates, notEmployedDays, payableDays }, absenceDates);
}
