import type { Deleted } from '@ttpm/domain/fields';
import { editFigures, editsOf } from '@ttpm/domain/payroll/pay';
import type { PayrollRun, Payslip, PayslipEdit } from '@ttpm/domain/payroll/schemas';
import { mayActOn } from '@ttpm/domain/permissions';
import { Refusal } from '@ttpm/domain/refusal';
import { notify } from '../bell/notify';
import { announce, type WriteContext } from '../http/context';
import { checkVersion, forbidden } from '../http/errors';
import { readPayslip, readRun } from './queries';

export function checkDraft({ status, month }: Pick<PayrollRun, 'status' | 'month'>): void {
  if (status === 'draft') return;
  throw new Refusal('payroll_processed', `Payroll for ${month} is already processed.`, { month });
}

export async function editPayslip(
  context: WriteContext,
  { id, version, ...edit }: PayslipEdit & { id: string },
): Promise<Payslip> {
  const { db, actor } = context;
  const line = await readPayslip(context, { id });
  if (!mayActOn(actor, line.employeeId)) throw forbidden();
  checkDraft(line);
  checkVersion(line, version);

  const changes = { ...editFigures(line, edit), version: line.version + 1 };
  await db.updateTable('payslips').set(changes).where('id', '=', id).execute();
  await db
    .updateTable('payrollRuns')
    .set((run) => ({ version: run('version', '+', 1) }))
    .where('id', '=', line.runId)
    .execute();
  announce(context, 'payroll', { holding: 'managePay' });
  return { ...line, ...changes };
}

/** `version` names the lines that the caller was looking at when they agreed to the totals. */
export async function processPayroll(
  context: WriteContext,
  { id, version }: { id: string; version?: number },
): Promise<PayrollRun> {
  const run = await readRun(context, { id });
  checkDraft(run);
  checkVersion(run, version);
  if (run.outdated) {
    throw new Refusal(
      'payroll_outdated',
      'People, salaries or unpaid leave have changed. Calculate the draft again.',
    );
  }
  if (run.payslips.length === 0) {
    throw new Refusal('payroll_empty', 'Nobody was employed in that month.');
  }

  await context.db
    .updateTable('payrollRuns')
    .set({ status: 'processed', processedAt: context.now, version: run.version + 1 })
    .where('id', '=', id)
    .execute();
  const paid = run.payslips.map(({ employeeId }) => employeeId);
  await notify(context, paid, {
    kind: 'payslip_ready',
    details: { month: run.month },
    link: 'payslips',
  });
  announce(context, 'payroll', { holding: 'ownRecords' });
  return readRun(context, { id });
}

export async function discardDraft(
  context: WriteContext,
  { id }: { id: string },
): Promise<Deleted> {
  const run = await readRun(context, { id });
  checkDraft(run);
  // Starting afresh would otherwise undo what somebody else entered on one's own line.
  const ownLine = run.payslips.find(({ employeeId }) => !mayActOn(context.actor, employeeId));
  if (ownLine && Object.keys(editsOf(ownLine)).length > 0) throw forbidden();

  await context.db.deleteFrom('payrollRuns').where('id', '=', id).execute();
  announce(context, 'payroll', { holding: 'managePay' });
  return { id, deleted: true };
}
