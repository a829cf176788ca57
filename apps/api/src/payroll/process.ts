import { monthOf } from '@ttpm/domain/calendar';
import { isSameAmount } from '@ttpm/domain/payroll/lines';
import { historyOf, ratesIn } from '@ttpm/domain/payroll/rates';
import type { PayrollRun, Payslip } from '@ttpm/domain/payroll/schemas';
import { outcomesOf, paidBy } from '@ttpm/domain/payroll/settling';
import { Refusal } from '@ttpm/domain/refusal';
import { dateIn } from '@ttpm/domain/zones';
import { notify } from '../bell/notify';
import { insertAll } from '../database/insertAll';
import { announce, type WriteContext } from '../http/context';
import { checkVersion } from '../http/errors';
import { checkDraft } from './commands';
import { settleDifference } from './differences';
import { markMissedNamed } from './missedMonths';
import { readRun } from './queries';
import { loadRates } from './rates';
import { readPaidMonths } from './repricing';
import { inTurns } from './turns';

function checkReady({ actor, now }: WriteContext, run: PayrollRun): void {
  const { month } = run;
  if (month > monthOf(dateIn(now, actor.timeZone))) {
    throw new Refusal('payroll_not_begun', `${month} has not begun.`, { month });
  }
  if (run.outdated) {
    throw new Refusal('payroll_outdated', 'The records have changed. Calculate the draft again.');
  }
  if (run.payslips.length === 0) {
    throw new Refusal('payroll_empty', 'Nobody with a salary was employed in that month.');
  }
}

/** What a line took over from earlier months is not carried or offered again. */
async function settleEarlierMonths(context: WriteContext, line: Payslip): Promise<void> {
  const { db } = context;
  const { employeeId, currency, overtime } = line;
  for (const [id, outcome] of outcomesOf(line)) await settleDifference(db, id, outcome);
  for (const { month, isLate, minutes, addedMinutes, base } of overtime.offers) {
    if (!isLate || addedMinutes === 0) continue;
    const [paidMonth] = await readPaidMonths(context, month, [employeeId]);
    const added = { minutes: addedMinutes, base: base ?? line.base, rate: overtime.rate, currency };
    await db
      .updateTable('paidMonths')
      .set({
        overtimePaidLater: JSON.stringify([...(paidMonth?.overtimePaidLater ?? []), added]),
        lateOvertime: minutes - addedMinutes,
      })
      .where((where) => where.and({ employeeId, month }))
      .execute();
  }
}

/** Keeps what each line paid and why, so that a later change can be measured against it. */
async function recordPaidMonth(context: WriteContext, { orgId, month, payslips }: PayrollRun) {
  const { db } = context;
  const salaried = payslips.filter(({ salary }) => salary !== null);
  const rows = await inTurns(salaried, (line) => {
    const overtime = line.overtime.offers.find(({ isLate }) => !isLate);
    return {
      ...{ orgId, month, employeeId: line.employeeId },
      paid: JSON.stringify(paidBy(line)),
      lateOvertime: overtime ? overtime.minutes - overtime.addedMinutes : 0,
    };
  });
  await insertAll(db, 'paidMonths', rows);

  const ratesOf = await loadRates(context);
  const usedIds = payslips.flatMap(({ employeeId, differences }) => {
    const salaries = historyOf(ratesOf(employeeId), 'salary');
    const months = [month, ...differences.map((difference) => difference.month)];
    const used = months.flatMap((each) => ratesIn(salaries, each));
    return used.filter(({ rate }) => !rate.isUsed).map(({ rate }) => rate.id);
  });
  if (usedIds.length === 0) return;
  await db.updateTable('payRates').set({ isUsed: 1 }).where('id', 'in', usedIds).execute();
}

/** A line that was there only for earlier months, and took nothing over from them, is no payslip. */
const paysNothing = ({ salary, base, allowances }: Payslip) =>
  salary === null && isSameAmount(base, '0') && isSameAmount(allowances, '0');

/** `version` names the lines that the caller was looking at when they agreed to the totals. */
export async function processPayroll(
  context: WriteContext,
  { id, version }: { id: string; version?: number },
): Promise<PayrollRun> {
  const { db, now } = context;
  const run = await readRun(context, { id });
  checkDraft(run);
  checkVersion(run, version);
  checkReady(context, run);

  await inTurns(run.payslips, (line) => settleEarlierMonths(context, line));
  await recordPaidMonth(context, run);
  await markMissedNamed(context);
  const emptyIds = run.payslips.filter(paysNothing).map((line) => line.id);
  if (emptyIds.length > 0) await db.deleteFrom('payslips').where('id', 'in', emptyIds).execute();
  await db
    .updateTable('payslips')
    .set((line) => ({
      employeeName: line
        .selectFrom('employees')
        .select('name')
        .whereRef('employees.id', '=', 'payslips.employeeId'),
    }))
    .where('runId', '=', id)
    .execute();
  const named = { leftOut: JSON.stringify(run.leftOut), missed: JSON.stringify(run.missed) };
  await db
    .updateTable('payrollRuns')
    .set({ ...named, status: 'processed', processedAt: now, version: run.version + 1 })
    .where('id', '=', id)
    .execute();

  const processed = await readRun(context, { id });
  const paid = processed.payslips.map(({ employeeId }) => employeeId);
  const details = { month: run.month };
  await notify(context, paid, { kind: 'payslip_ready', details, link: 'payslips' });
  announce(context, 'payroll', { holding: 'ownRecords' });
  return processed;
}
