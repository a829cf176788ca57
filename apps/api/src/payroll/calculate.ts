import { randomUUID } from 'node:crypto';
import { calculateLine, paymentOf, type Line } from '@ttpm/domain/payroll/lines';
import type { PayrollMonth, PayrollRun, Payslip } from '@ttpm/domain/payroll/schemas';
import { loadMonthTotals } from '../attendance/timesheet';
import { insertAll } from '../database/insertAll';
import { announce, type WriteContext } from '../http/context';
import { checkDraft } from './commands';
import { readLines, toRow } from './lines';
import { describeDraft } from './queries';
import { readPayRecords } from './records';
import { inTurns } from './turns';

/** A line keeps its id, and its version while it pays the same, so edits on their way still fit. */
function identityOf(line: Line, earlier?: Payslip) {
  if (!earlier) return { id: randomUUID(), version: 1 };
  const changed = paymentOf(line) !== paymentOf(earlier);
  return { id: earlier.id, version: earlier.version + Number(changed) };
}

async function openDraft({ db }: WriteContext, { orgId, month }: PayrollMonth) {
  const existing = await db
    .selectFrom('payrollRuns')
    .selectAll()
    .where((where) => where.and({ orgId, month }))
    .executeTakeFirst();
  if (existing) checkDraft(existing);
  const [id, version] = [existing?.id ?? randomUUID(), (existing?.version ?? 0) + 1];
  return db
    .insertInto('payrollRuns')
    .values({ id, orgId, month, version, status: 'draft', leftOut: '[]' })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ version }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function calculatePayroll(
  context: WriteContext,
  { orgId, month }: PayrollMonth,
): Promise<PayrollRun> {
  const { db } = context;
  const run = await openDraft(context, { orgId, month });
  const { records, leftOut } = await readPayRecords(context, month);
  const attendance = await loadMonthTotals(context, month);
  const earlierLines = new Map(
    (await readLines(db, run.id)).map((line) => [line.employeeId, line]),
  );

  const lines = await inTurns(records, (record): Payslip => {
    const earlier = earlierLines.get(record.employeeId);
    const line = calculateLine(record, earlier);
    const totals = attendance.get(record.employeeId);
    return {
      ...record,
      ...line,
      ...identityOf(line, earlier),
      ...{ orgId, runId: run.id, month, status: 'draft' },
      hours: totals
        ? { scheduledMinutes: totals.scheduledMinutes, workedMinutes: totals.minutes }
        : null,
      absences: record.absenceDates.length,
      missingCheckOuts: totals?.missingCheckOuts ?? 0,
    };
  });
  await db.deleteFrom('payslips').where('runId', '=', run.id).execute();
  await insertAll(db, 'payslips', await inTurns(lines, toRow));

  announce(context, 'payroll', { holding: 'managePay' });
  return describeDraft(context, run, lines, { leftOut, outdated: false });
}
