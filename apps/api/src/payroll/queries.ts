import type { Page } from '@ttpm/domain/fields';
import { totalsOf } from '@ttpm/domain/payroll/pay';
import type {
  LeftOut,
  PayrollRun,
  Payslip,
  PayslipQuery,
  RunQuery,
  Unpaid,
} from '@ttpm/domain/payroll/schemas';
import { can } from '@ttpm/domain/permissions';
import type { Sql } from '../database/database';
import { mapPage, readPage } from '../database/paging';
import { ownEmployeeId } from '../http/actor';
import type { ReadContext } from '../http/context';
import { forbidden, notFound } from '../http/errors';
import { isOutdated } from './records';

function selectPayslips(db: Sql) {
  return db
    .selectFrom('payslips')
    .innerJoin('payrollRuns', 'payrollRuns.id', 'payslips.runId')
    .innerJoin('employees', 'employees.id', 'payslips.employeeId')
    .selectAll('payslips')
    .select(['status', 'employees.name as employeeName']);
}

type PayslipRow = Omit<Payslip, 'unpaid'> & { unpaid: string; period: string };

function toPayslip({ period, unpaid, ...row }: PayslipRow): Payslip {
  return { ...row, unpaid: JSON.parse(unpaid) as Unpaid };
}

export async function readLines(db: Sql, runId: string): Promise<Payslip[]> {
  const rows = await selectPayslips(db)
    .where('runId', '=', runId)
    .orderBy('employees.name')
    .orderBy('employees.id')
    .execute();
  return rows.map(toPayslip);
}

export async function readRun(context: ReadContext, { id }: { id: string }): Promise<PayrollRun> {
  const { db } = context;
  const run = await db
    .selectFrom('payrollRuns')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  const payslips = await readLines(db, id);
  return {
    ...run,
    payslips,
    totals: totalsOf(payslips),
    leftOut: JSON.parse(run.leftOut) as LeftOut[],
    outdated: run.status === 'draft' && (await isOutdated(context, run.month, payslips)),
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
