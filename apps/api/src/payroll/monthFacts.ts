import { rangeOfMonth } from '@ttpm/domain/calendar';
import { baseCurrency } from '@ttpm/domain/money/amounts';
import { datesIn, isPaidOn } from '@ttpm/domain/payroll/employment';
import { historyOf, monthlyAmount, ratesIn, type Rate } from '@ttpm/domain/payroll/rates';
import type { MonthOfWork } from '@ttpm/domain/payroll/unpaidDays';
import { isWorkingDay } from '@ttpm/domain/schedule/workCalendar';
import { groupsBy } from '../database/groups';
import type { ReadContext } from '../http/context';
import { readLeaveDays } from '../leave/approvedLeave';
import { loadWorkCalendars } from '../schedule/workCalendar';
import type { Person } from './staff';

/** A person's salary and standing allowance for a month. */
export function termsIn(rates: Rate[], month: string) {
  const history = historyOf(rates, 'salary');
  const inForce = ratesIn(history, month);
  const { rate } = inForce.find((each) => each.rate.amount) ?? inForce[0] ?? {};
  const currency = rate?.currency ?? baseCurrency;
  const salary = monthlyAmount(history, month, currency);
  const allowance = salary && monthlyAmount(historyOf(rates, 'allowance'), month, currency);
  return {
    salary,
    currency,
    standingAllowance: allowance ?? '0',
    salaries:
      inForce.length > 1
        ? inForce.map(({ from, days, rate: { amount } }) => ({ from, days, amount }))
        : [],
  };
}

/** Each person's days in a month, as their employment, rota and leave now stand. */
export async function loadMonthOfWork(context: ReadContext, month: string, employeeIds?: string[]) {
  const range = { ...rangeOfMonth(month), employeeIds };
  const calendarOf = await loadWorkCalendars(context, range);
  const leave = await readLeaveDays(context.db, {
    ...range,
    orgId: context.actor.workspaceId,
    employeeId: employeeIds?.length === 1 ? employeeIds[0] : undefined,
  });
  const unpaidLeaveOf = groupsBy(
    leave.filter(({ type }) => type === 'unpaid'),
    'employeeId',
  );
  const dates = datesIn(month);

  return (person: Person): MonthOfWork => {
    const employed = dates.filter((date) => isPaidOn(person, date));
    const away = unpaidLeaveOf(person.id).filter(({ date }) => isPaidOn(person, date));
    const calendar = calendarOf(person.id);
    const payable = employed.filter(
      (date) => isWorkingDay(calendar, date) && !away.some((day) => day.date === date),
    );
    return {
      daysInMonth: dates.length,
      daysEmployed: employed.length,
      leaveDates: away.filter(({ isCounted }) => isCounted).map(({ date }) => date),
      payableDays: payable.length,
    };
  };
}

/** The sum of some days' minutes. */
export const minutesOf = (days: { minutes: number }[]) =>
  days.reduce((sum, { minutes }) => sum + minutes, 0);
