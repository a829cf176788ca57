import { firstDayOf, rangeOfMonth } from '@ttpm/domain/calendar';
import type { LeftOut, Payslip, Unpaid } from '@ttpm/domain/payroll/schemas';
import {
  countUnpaid,
  employedPart,
  sumDays,
  unsettledDays,
  whyLeftOut,
  type PayPeriod,
  type ProcessedLine,
} from '@ttpm/domain/payroll/unpaidDays';
import type { Gap } from '@ttpm/domain/people/gaps';
import { workingDates } from '@ttpm/domain/schedule/workCalendar';
import { groupsBy } from '../database/groups';
import type { ReadContext } from '../http/context';
import { readLeaveDays } from '../leave/approvedLeave';
import { loadWorkCalendars } from '../schedule/workCalendar';

type PayRecord = Pick<Payslip, 'employeeId' | 'salary' | 'currency' | 'unpaid'>;

async function readProcessedLines({ db, actor }: ReadContext) {
  const rows = await db
    .selectFrom('payslips')
    .innerJoin('payrollRuns', 'payrollRuns.id', 'payslips.runId')
    .select(['employeeId', 'payslips.month', 'base', 'unpaidDays', 'unpaid', 'period'])
    .where('payslips.orgId', '=', actor.workspaceId)
    .where('status', '=', 'processed')
    .orderBy('payslips.month')
    .execute();
  return rows.map((row): ProcessedLine & { employeeId: string } => ({
    ...row,
    unpaid: JSON.parse(row.unpaid) as Unpaid,
    period: JSON.parse(row.period) as PayPeriod,
  }));
}

/** What the directory, leave and earlier runs say of everyone's pay for a month, as of now. */
export async function readPayRecords(context: ReadContext, month: string) {
  const { db, actor } = context;
  const orgId = actor.workspaceId;
  const { from, to } = rangeOfMonth(month);
  const people = await db
    .selectFrom('employees')
    .innerJoin('memberships', 'memberships.id', 'employees.membershipId')
    .select(['employees.id', 'name', 'hireDate', 'joinedOn', 'lastDay', 'gaps', 'status'])
    .select(['baseSalary as salary', 'salaryCurrency as currency'])
    .where('employees.orgId', '=', orgId)
    .orderBy('name')
    .execute();
  const calendarOf = await loadWorkCalendars(context, { from, to });
  const processed = await readProcessedLines(context);
  const earliest = processed.find((line) => line.month < month)?.month ?? month;
  const leave = await readLeaveDays(db, { orgId, from: firstDayOf(earliest), to });
  const [leaveOf, processedOf] = [groupsBy(leave, 'employeeId'), groupsBy(processed, 'employeeId')];

  const records: (PayRecord & { period: PayPeriod })[] = [];
  const leftOut: LeftOut[] = [];
  for (const person of people) {
    const { id: employeeId, name: employeeName, salary, currency } = person;
    const unpaidLeave = leaveOf(employeeId)
      .filter((day) => day.type === 'unpaid')
      .map(({ date }) => date);
    const unsettled = unsettledDays(processedOf(employeeId), unpaidLeave).filter(
      (part) => part.month < month,
    );

    const inviteWithdrawn = person.status === 'removed' && !person.joinedOn;
    const employment = { ...person, gaps: JSON.parse(person.gaps) as Gap[] };
    const why = whyLeftOut({ ...employment, inviteWithdrawn }, month);
    if (why) {
      leftOut.push({ ...why, employeeId, employeeName, unsettledDays: sumDays(unsettled) });
      continue;
    }
    const part = employedPart(employment, month);
    const period = {
      ...part,
      workingDates: workingDates(calendarOf(employeeId), part.from, part.to),
    };
    const unpaid = countUnpaid(period, unpaidLeave, unsettled);
    records.push({ employeeId, salary, currency, period, unpaid });
  }
  return { records, leftOut };
}

const fingerprint = ({ employeeId, salary, currency, unpaid }: PayRecord) =>
  JSON.stringify([employeeId, salary, currency, unpaid.leaveDates, unpaid.carried, unpaid.total]);

/** Whether a draft's people, salaries or unpaid days are no longer those on record. */
export async function isOutdated(context: ReadContext, month: string, lines: PayRecord[]) {
  const { records } = await readPayRecords(context, month);
  const drafted = new Set(lines.map(fingerprint));
  return records.length !== lines.length || records.some((now) => !drafted.has(fingerprint(now)));
}
