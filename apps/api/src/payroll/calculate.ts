import { randomUUID } from 'node:crypto';
import { amountsOf, calculateFigures, type Amounts } from '@ttpm/domain/payroll/pay';
import type { PayrollMonth, PayrollRun, Payslip } from '@ttpm/domain/payroll/schemas';
import { loadMonthTotals } from '../attendance/timesheet';
import { insertAll } from '../database/insertAll';
import { announce, type WriteContext } from '../http/context';
import { checkDraft } from './commands';
import { readLines, readRun } from './queries';
import { readPayRecords } from './records';

/** A line keeps its id, and its version while its amounts stay, so edits on their way still fit. */
function identityOf(line: Amounts, earlier?: Payslip) {
  if (!earlier) return { id: randomUUID(), version: 1 };
  const changed = amountsOf(line) !== amountsOf(earlier);
  return { id: earlier.id, version: earlier.version + Number(changed) };
}

export async function calculatePayroll(
  context: WriteContext,
  { orgId, month }: PayrollMonth,
): Promise<PayrollRun> {
  const { db } = context;
  const existing = await db
    .selectFrom('payrollRuns')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('month', '=', month)
    .executeTakeFirst();
  if (existing) checkDraft(existing);

  const runId = existing?.id ?? randomUUID();
  const { records, leftOut } = await readPayRecords(context, month);
  const draft = { leftOut: JSON.stringify(leftOut), version: (existing?.version ?? 0) + 1 };
  await db
    .insertInto('payrollRuns')
    .values({ ...draft, id: runId, orgId, month, status: 'draft' })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(draft))
    .execute();

  const attendance = await loadMonthTotals(context, month);
  const earlierLines = new Map((await readLines(db, runId)).map((line) => [line.employeeId, line]));
  const lines = records.map((record) => {
    const earlier = earlierLines.get(record.employeeId);
    const line = { ...record, ...calculateFigures(record, earlier), orgId, runId, month };
    return {
      ...line,
      ...identityOf(line, earlier),
      unpaid: JSON.stringify(record.unpaid),
      period: JSON.stringify(record.period),
      absences: attendance.get(record.employeeId)?.absences ?? 0,
      missingCheckOuts: attendance.get(record.employeeId)?.missingCheckOuts ?? 0,
    };
  });
  await db.deleteFrom('payslips').where('runId', '=', runId).execute();
  await insertAll(db, 'payslips', lines);

  announce(context, 'payroll', { holding: 'managePay' });
  return readRun(context, { id: runId });
}
