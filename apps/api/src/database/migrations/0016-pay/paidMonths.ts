// Release 0.1.0 settled late unpaid leave in days, by reading every payslip. This turns its payslips
// into the months that are now kept beside them, with whatever it had yet to carry as differences.
import { randomUUID } from 'node:crypto';
import { roundMoney } from '@ttpm/domain/money/amounts';
import Big from 'big.js';
import type { Kysely } from 'kysely';
import { groupsBy } from '../../groups';

interface Carried {
  month: string;
  days: number;
}

interface Unpaid {
  notEmployedDays: number;
  noPayableDay: boolean;
  leaveDates: string[];
  monthDays: number;
  carried: Carried[];
  total: number;
}

interface Period {
  from: string;
  to: string;
  gaps?: { leftOn: string; returnedOn: string }[];
  workingDates: string[];
}

interface Line {
  id: string;
  orgId: string;
  runId: string;
  employeeId: string;
  month: string;
  base: string;
  allowances: string;
  deductions: string;
  unpaidDays: number;
  currency: string;
  salary: string | null;
  unpaid: string;
  period: string;
  workings: string;
}

type Row = Record<string, string | number | null>;

export interface PaidMonthTables {
  employees: { id: string };
  payrollRuns: { id: string; status: string };
  payslips: Line;
  leaveRequests: { employeeId: string; type: string; status: string; countedDates: string };
  paidMonths: Row;
  payDifferences: Row;
}

const clamp = (value: number, min: number, max: number) => Math.max(min, Math.min(max, value));

/** A line's unpaid days by their month, and how many of them cost pay once HR had edited it. */
function sharesOf(line: Line) {
  const unpaid = JSON.parse(line.unpaid) as Unpaid;
  let waived = Math.max(0, unpaid.total - line.unpaidDays);
  const added = Math.max(0, line.unpaidDays - unpaid.total);
  return [...unpaid.carried, { month: line.month, days: unpaid.monthDays }].map((part) => {
    const spared = clamp(part.days, 0, waived);
    waived -= spared;
    return { ...part, deducted: part.days - spared + (part.month === line.month ? added : 0) };
  });
}

/** The unpaid days that the earlier release would count for the line's month today. */
function daysOnRecord(line: Line, unpaidLeave: string[]): number {
  const { from, to, gaps = [], workingDates } = JSON.parse(line.period) as Period;
  const { notEmployedDays } = JSON.parse(line.unpaid) as Unpaid;
  const isEmployed = (date: string) =>
    from <= date && date <= to && !gaps.some((gap) => gap.leftOn < date && date < gap.returnedOn);
  const leave = unpaidLeave.filter(isEmployed);
  const days = leave.length + notEmployedDays;
  const noPayableDay = workingDates.filter(isEmployed).every((date) => leave.includes(date));
  return days > 0 && noPayableDay ? 30 : Math.min(30, days);
}

function netWith(line: Line, unpaidDays: number): Big {
  const earned = new Big(line.base).times(30 - unpaidDays).div(30);
  const net = earned.plus(line.allowances).minus(line.deductions);
  return new Big(roundMoney(net.lt(0) ? '0' : net, line.currency));
}

function convert(line: Line, shares: ReturnType<typeof sharesOf>, unpaidLeave: string[]) {
  const { orgId, employeeId, month, currency, salary, base, allowances, deductions } = line;
  const counted = shares.reduce((sum, { days }) => sum + days, 0);
  const cost = shares.reduce((sum, { deducted }) => sum + deducted, 0);
  const unpaidDays = clamp(cost, 0, 30);
  const typedUnpaidDays = unpaidDays - counted;
  const paid = {
    ...{ currency, salary, base, allowances, deductions, unpaidDays, typedUnpaidDays },
    ...{ standingAllowance: '0', absenceDates: [], overtimeMinutes: 0, overtimeRate: '1.5' },
  };
  const due = clamp(daysOnRecord(line, unpaidLeave) + typedUnpaidDays, 0, 30);
  const shortfall = netWith(line, due).minus(netWith(line, unpaidDays));
  const amount = roundMoney(shortfall, currency);
  const whose = { orgId, employeeId, month };
  const difference = {
    ...{ id: randomUUID(), ...whose, currency, shortfall: amount, amount, isOpen: 1 },
    changes: '[{"cause":"leave"}]',
  };
  return {
    paidMonth: { ...whose, paid: JSON.stringify(paid), lateOvertime: 0 },
    differences: shortfall.eq(0) ? [] : [difference],
  };
}

/** Days carried from other months leave a draft's unpaid days, so only its own edit stays. */
async function keepTypedDays(db: Kysely<PaidMonthTables>, draft: Line): Promise<void> {
  const own = sharesOf(draft).at(-1);
  const typedUnpaidDays = own ? own.deducted - own.days : 0;
  await db
    .updateTable('payslips')
    .set({ workings: JSON.stringify({ typedUnpaidDays }) })
    .where('id', '=', draft.id)
    .execute();
}

export async function addPaidMonths(db: Kysely<PaidMonthTables>): Promise<void> {
  for (const { id } of await db.selectFrom('employees').select('id').execute()) {
    const lines = await db
      .selectFrom('payslips')
      .innerJoin('payrollRuns', 'payrollRuns.id', 'payslips.runId')
      .selectAll('payslips')
      .select('status')
      .where('employeeId', '=', id)
      .execute();
    const withStatus = groupsBy(lines, 'status');
    for (const draft of withStatus('draft')) await keepTypedDays(db, draft);

    const leave = await db
      .selectFrom('leaveRequests')
      .select('countedDates')
      .where((where) => where.and({ employeeId: id, type: 'unpaid', status: 'approved' }))
      .execute();
    const unpaidLeave = leave.flatMap(({ countedDates }) => JSON.parse(countedDates) as string[]);
    const sharesIn = groupsBy(withStatus('processed').flatMap(sharesOf), 'month');
    // A payslip of 0.00 for someone with no salary counts as no line.
    const converted = withStatus('processed')
      .filter(({ salary, base }) => salary !== null || !new Big(base).eq(0))
      .map((line) => convert(line, sharesIn(line.month), unpaidLeave));
    const months = converted.map(({ paidMonth }) => paidMonth);
    const differences = converted.flatMap((each) => each.differences);
    if (months.length > 0) await db.insertInto('paidMonths').values(months).execute();
    if (differences.length > 0) await db.insertInto('payDifferences').values(differences).execute();
  }
}
