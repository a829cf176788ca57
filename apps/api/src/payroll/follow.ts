import { setImmediate as letOthersRun } from 'node:timers/promises';
import { monthOf } from '@ttpm/domain/calendar';
import { datesIn, isPaidOn } from '@ttpm/domain/payroll/employment';
import { dateIn } from '@ttpm/domain/zones';
import { insertAll } from '../database/insertAll';
import { announce, type FactChange, type WriteContext } from '../http/context';
import { noteMissed } from './missedMonths';
import { termsIn } from './monthFacts';
import { loadRates } from './rates';
import { priceMonthAgain, readPaidMonths } from './repricing';
import { loadStaff, type Person } from './staff';

async function processedMonths({ db, actor }: WriteContext, from?: string): Promise<string[]> {
  const runs = await db
    .selectFrom('payrollRuns')
    .select('month')
    .where('orgId', '=', actor.workspaceId)
    .where('month', '>=', monthOf(from ?? ''))
    .where('status', '=', 'processed')
    .orderBy('month')
    .execute();
  return runs.map(({ month }) => month);
}

/** Someone hired in the latest processed month counts as having had a line in it, which paid nothing. */
async function admitLateHires(context: WriteContext, staff: Person[], month: string) {
  const hired = staff.filter(({ hireDate }) => hireDate && monthOf(hireDate) === month);
  if (hired.length === 0) return;
  const hiredIds = hired.map(({ id }) => id);
  const paid = new Set(
    (await readPaidMonths(context, month, hiredIds)).map((row) => row.employeeId),
  );
  const blank = { orgId: context.actor.workspaceId, month, lateOvertime: 0 };
  const rows = hiredIds
    .filter((id) => !paid.has(id))
    .map((employeeId) => ({ ...blank, employeeId }));
  await insertAll(context.db, 'paidMonths', rows);
}

/** Prices the processed months that a change touches again, for the people whom it touches. */
export async function settlePayAgain(
  context: WriteContext,
  { employeeIds, ...change }: FactChange,
): Promise<void> {
  const { cause, from, to } = change;
  if (employeeIds?.length === 0) return;
  // A draft may be out of date now. Taps are too many to say so each time.
  if (cause !== 'attendance') announce(context, 'payroll', { holding: 'managePay' });
  const processed = await processedMonths(context, from);
  const months = processed.filter((month) => !to || month <= monthOf(to));
  if (months.length === 0) return;

  const staff = (await loadStaff(context, employeeIds)).filter(({ isWithdrawn }) => !isWithdrawn);
  const ratesOf = await loadRates(context, employeeIds);
  const changesWhoIsPaid = cause === 'employment' || cause === 'salary';
  // Release 0.1.0 could process a month years ahead, which must not count as the latest.
  const thisMonth = monthOf(dateIn(context.now, context.actor.timeZone));
  const latest = processed.findLast((month) => month <= thisMonth) ?? thisMonth;
  const missedBy = new Map<string, string[]>(staff.map(({ id }) => [id, []]));
  for (const [index, month] of months.entries()) {
    if (index > 0) await letOthersRun();
    if (changesWhoIsPaid && month >= latest) await admitLateHires(context, staff, month);
    const hadLine = await priceMonthAgain(context, { month, change, employeeIds, staff, ratesOf });
    if (!changesWhoIsPaid) continue;
    const dates = datesIn(month);
    for (const person of staff) {
      if (hadLine.has(person.id) || !dates.some((date) => isPaidOn(person, date))) continue;
      if (termsIn(ratesOf(person.id), month).salary) missedBy.get(person.id)?.push(month);
    }
  }
  if (changesWhoIsPaid) await noteMissed(context, months, missedBy);
}
