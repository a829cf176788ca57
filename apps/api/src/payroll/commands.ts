import type { Deleted } from '@ttpm/domain/fields';
import { editLine, isEdited } from '@ttpm/domain/payroll/lines';
import { overtimeOnOffer } from '@ttpm/domain/payroll/pay';
import type { PayrollRun, Payslip, PayslipEdit } from '@ttpm/domain/payroll/schemas';
import { mayActOn } from '@ttpm/domain/permissions';
import { Refusal } from '@ttpm/domain/refusal';
import { announce, type WriteContext } from '../http/context';
import { checkVersion, forbidden } from '../http/errors';
import { readLines, toRow } from './lines';
import { readPayslip, readRun, readRunRow } from './queries';
import { inTurns } from './turns';

export function checkDraft({ status, month }: Pick<PayrollRun, 'status' | 'month'>): void {
  if (status === 'draft') return;
  throw new Refusal('payroll_processed', `Payroll for ${month} is already processed.`, { month });
}

async function storeEdit({ db }: WriteContext, line: Payslip, edit: PayslipEdit): Promise<Payslip> {
  const edited = { ...line, ...editLine(line, edit), version: line.version + 1 };
  await db.updateTable('payslips').set(toRow(edited)).where('id', '=', line.id).execute();
  return edited;
}

async function noteLinesChanged(context: WriteContext, runId: string): Promise<void> {
  await context.db
    .updateTable('payrollRuns')
    .set((run) => ({ version: run('version', '+', 1) }))
    .where('id', '=', runId)
    .execute();
  announce(context, 'payroll', { holding: 'managePay' });
}

export async function editPayslip(
  context: WriteContext,
  { id, version, ...edit }: PayslipEdit & { id: string },
): Promise<Payslip> {
  const line = await readPayslip(context, { id });
  if (!mayActOn(context.actor, line.employeeId)) throw forbidden();
  checkDraft(line);
  checkVersion(line, version);
  await noteLinesChanged(context, line.runId);
  return storeEdit(context, line, edit);
}

export async function addAllOvertime(
  context: WriteContext,
  { id, version }: { id: string; version?: number },
): Promise<PayrollRun> {
  const run = await readRunRow(context.db, id);
  checkDraft(run);
  if (version !== undefined && version !== run.version) {
    checkVersion(await readRun(context, { id }), version);
  }
  const lines = (await readLines(context.db, id)).filter(
    (line) => mayActOn(context.actor, line.employeeId) && overtimeOnOffer(line).minutes > 0,
  );
  await inTurns(lines, (line) => storeEdit(context, line, { withOvertime: true }));
  await noteLinesChanged(context, id);
  return readRun(context, { id });
}

export async function discardDraft(
  context: WriteContext,
  { id }: { id: string },
): Promise<Deleted> {
  const { db, actor } = context;
  checkDraft(await readRunRow(db, id));
  // Starting afresh would otherwise undo what somebody else entered on one's own line.
  const ownLine = (await readLines(db, id)).find(({ employeeId }) => !mayActOn(actor, employeeId));
  if (ownLine && isEdited(ownLine)) throw forbidden();

  await db.deleteFrom('payrollRuns').where('id', '=', id).execute();
  announce(context, 'payroll', { holding: 'managePay' });
  return { id, deleted: true };
}
