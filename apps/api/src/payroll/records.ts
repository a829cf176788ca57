import { addMonths, firstDayOf, rangeOfMonth } from '@ttpm/domain/calendar';
import { whyNotEmployed } from '@ttpm/domain/payroll/employment';
import type { LineRecords } from '@ttpm/domain/payroll/lines';
import { sumOf } from '@ttpm/domain/payroll/pay';
import type { Difference, LeftOut, LineDifference, Payslip } from '@ttpm/domain/payroll/schemas';
import { countUnpaid, noUnpaidDays } from '@ttpm/domain/payroll/unpaidDays';
import { compareText } from '@ttpm/domain/text';
import { loadAbsences, loadApprovedOvertime } from '../attendance/figures';
import { groupsBy } from '../database/groups';
import type { ReadContext } from '../http/context';
import { readOpenBefore } from './differences';
import { loadMonthOfWork, minutesOf, termsIn } from './monthFacts';
import { loadRates } from './rates';
import { readPaySettings } from './settings';
import { loadStaff, type Person } from './staff';
import { inTurns } from './turns';

type PayRecord = LineRecords &
  Pick<Payslip, 'employeeId' | 'employeeName' | 'salaries' | 'excusedDates'>;

/** Adding one half of a month whose currency was changed afterwards would pay that month twice. */
function onLine(differences: Difference[], currency: string): LineDifference[] {
  return differences.map(({ id, month, amount, causes, currency: own }) => ({
    ...{ id, month, amount, causes, currency: own },
    byHand: differences.some((other) => other.month === month && other.currency !== currency),
    isWaived: false,
  }));
}

/** The currency in which someone with no pay this month is owed money, if they are. */
function owedIn(differences: Difference[]): string | undefined {
  const inCurrency = groupsBy(differences, 'currency');
  return differences
    .map(({ currency }) => currency)
    .find((currency) => sumOf(inCurrency(currency).map(({ amount }) => amount)).gt(0));
}

/** Sorted and narrowed here, so that the database reads by its index of the few late rows. */
async function readLateOvertime({ db, actor }: ReadContext, month: string) {
  const rows = await db
    .selectFrom('paidMonths')
    .select(['employeeId', 'month', 'lateOvertime as minutes'])
    .where('orgId', '=', actor.workspaceId)
    .where('lateOvertime', '>', 0)
    .execute();
  return rows.filter((row) => row.month < month).sort((a, b) => compareText(a.month, b.month));
}

/**
 * What the records say of everyone's pay for a month, as of now. Finding absences is slow, so
 * `absencesFor` can narrow it to some people.
 */
export async function readPayRecords(context: ReadContext, month: string, absencesFor?: string[]) {
  const range = rangeOfMonth(month);
  const staff = (await loadStaff(context)).filter(({ isWithdrawn }) => !isWithdrawn);
  const ratesOf = await loadRates(context);
  const workOf = await loadMonthOfWork(context, month);
  const differencesOf = groupsBy(await readOpenBefore(context, month), 'employeeId');
  const overtimeOf = groupsBy(await loadApprovedOvertime(context, range), 'employeeId');
  const lateOvertimeOf = groupsBy(await readLateOvertime(context, month), 'employeeId');
  const { overtimeRate: rate } = await readPaySettings(context);
  const absences =
    absencesFor?.length === 0
      ? []
      : await loadAbsences(context, { ...range, employeeIds: absencesFor });
  const absencesOf = groupsBy(absences, 'employeeId');
  const lastMonthStart = firstDayOf(addMonths(month, -1));

  const records: PayRecord[] = [];
  const leftOut: LeftOut[] = [];

  function place(person: Person): void {
    const { id: employeeId, name: employeeName } = person;
    const [work, terms] = [workOf(person), termsIn(ratesOf(employeeId), month)];
    const differences = differencesOf(employeeId);
    // Hours wait until their month has a salary to price them.
    const lateOvertime = lateOvertimeOf(employeeId)
      .map((late) => ({ ...late, terms: termsIn(ratesOf(employeeId), late.month) }))
      .filter((late) => late.terms.salary !== null);
    const isPaid = work.daysEmployed > 0 && terms.salary !== null;
    const currency = isPaid
      ? terms.currency
      : (owedIn(differences) ?? lateOvertime[0]?.terms.currency);

    if (!isPaid) {
      const why =
        work.daysEmployed > 0
          ? ({ reason: 'no_salary', date: null } as const)
          : whyNotEmployed(person, range.from);
      const leftLongAgo = why.reason === 'left_earlier' && (why.date ?? '') < lastMonthStart;
      const isWorthNaming = currency
        ? why.reason === 'no_salary'
        : !leftLongAgo || differences.length > 0;
      const unsettled = currency ? [] : differences;
      if (isWorthNaming) leftOut.push({ ...why, employeeId, employeeName, differences: unsettled });
    }
    if (!currency) return;

    const offers = lateOvertime.map(({ month: worked, minutes, terms: then }) => ({
      ...{ month: worked, isLate: true, minutes, addedMinutes: 0 },
      base: then.currency === currency ? then.salary : null,
    }));
    const minutes = isPaid ? minutesOf(overtimeOf(employeeId)) : 0;
    if (minutes > 0) offers.push({ month, isLate: false, minutes, addedMinutes: 0, base: null });
    const absent = isPaid ? absencesOf(employeeId) : [];
    records.push({
      employeeId,
      employeeName,
      ...(isPaid ? terms : { salary: null, currency, standingAllowance: '0', salaries: [] }),
      unpaid: isPaid ? countUnpaid(work) : noUnpaidDays,
      absenceDates: absent.map(({ date }) => date).sort(),
      excusedDates: absent.filter(({ isExcused }) => isExcused).map(({ date }) => date),
      differences: onLine(differences, currency),
      overtime: { rate, offers },
    });
  }

  await inTurns(staff, place);
  return { records, leftOut };
}
