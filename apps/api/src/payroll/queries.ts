import type { Page } from '@ttpm/domain/fields';
import { calculateLine, paymentOf } from '@ttpm/domain/payroll/lines';
import { totalsOf } from '@ttpm/domain/payroll/pay';
import type {
  LeftOut,
  Missed,
  PayrollRun,
  Payslip,
  PayslipQuery,
  RunQuery,
  RunSummary,
} from '@ttpm/domain/payroll/schemas';
import { can } from '@ttpm/domain/permissions';
import { isMonthClosed } from '../attendance/closedMonths';
import type { Sql } from '../database/database';
import { mapPage, readPage } from '../database/paging';
import { ownEmployeeId } from '../http/actor';
import type { ReadContext } from '../http/context';
import { forbidden, notFound } from '../http/errors';
import { readLines, selectPayslips, toPayslip } from './lines';
import { readMissed } from './missedMonths';
import { readPayRecords } from './records';
import { inTurns } from './turns';

export const readRunRow = (db: Sql, id: string) =>
  db.selectFrom('payrollRuns').selectAll().where('id', '=', id).executeTakeFirstOrThrow(notFound);

/** A draft is out of date if calculating it again would change whom it pays, what or why. */
async function checkAgainstRecords(context: ReadContext, month: string, lines: Payslip[]) {
  const ticked = lines.filter(({ unpaid }) => unpaid.absenceDates.length > 0);
  const absencesFor = ticked.map(({ employeeId }) => employeeId);
  const { records, leftOut } = await readPayRecords(context, month, absencesFor);
  const drafted = new Map(lines.map((line) => [line.employeeId, line]));
  const areCurrent = await inTurns(records, (record) => {
    const line = drafted.get(record.employeeId);
    return line !== undefined && paymentOf(calculateLine(record, line)) === paymentOf(line);
  });
  return { leftOut, outdated: records.length !== lines.length || areCurrent.includes(false) };
}

export async function describeDraft(
  context: ReadContext,
  run: RunSummary,
  payslips: Payslip[],
  checked: Pick<PayrollRun, 'leftOut' | 'outdated'>,
): Promise<PayrollRun> {
  return {
    ...run,
    ...checked,
    payslips,
    totals: totalsOf(payslips),
    missed: await readMissed(context),
    isAttendanceOpen: !(await isMonthClosed(context, run.month)),
  };
}

export async function readRun(context: ReadContext, { id }: { id: string }): Promise<PayrollRun> {
  const run = await readRunRow(context.db, id);
  const payslips = await readLines(context.db, id);
  if (run.status === 'draft') {
    const checked = await checkAgainstRecords(context, run.month, payslips);
    return describeDraft(context, run, payslips, checked);
  }
  return {
    ...run,
    payslips,
    totals: totalsOf(payslips),
    leftOut: JSON.parse(run.leftOut) as LeftOut[],
    missed: JSON.parse(run.missed) as Missed[],
    outdated: false,
    isAttendanceOpen: false,
  };
}

export function listRuns({ db }: ReadContext, input: RunQuery) {
  let runs = db.selectFrom('payrollRuns').selectAll().where('orgId', '=', input.orgId);
  if (input.month) runs = runs.where('month', '=', input.month);
  return readPage(runs, input, ['month'], 'desc');
}

export async function readPayslip(
  { db, actor }: ReadContext,
  { id }: { id: string },
): Promise<Payslip> {
  const row = await selectPayslips(db)
    .where('payslips.id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  const ownAndFinal = row.employeeId === actor.employeeId && row.status === 'processed';
  if (!ownAndFinal && !can(actor.role, 'managePay')) throw forbidden();
  return toPayslip(row);
}

export async function listPayslips(
  { db, actor }: ReadContext,
  input: PayslipQuery,
): Promise<Page<Payslip>> {
  const { orgId, employeeId, month, status } = input;
  let slips = selectPayslips(db).where('payslips.orgId', '=', orgId);
  if (!can(actor.role, 'managePay')) {
    if (employeeId && employeeId !== actor.employeeId) throw forbidden();
    slips = slips.where('employeeId', '=', ownEmployeeId(actor)).where('status', '=', 'processed');
  }
  if (employeeId) slips = slips.where('employeeId', '=', employeeId);
  if (month) slips = slips.where('payslips.month', '=', month);
  if (status) slips = slips.where('status', '=', status);
  const page = await readPage(slips, input, ['payslips.month', 'payslips.id'], 'desc');
  return mapPage(page, toPayslip);
}
