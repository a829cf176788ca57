import { randomUUID } from 'node:crypto';
import { rangeOfMonth } from '@ttpm/domain/calendar';
import { emptyAccount, withShortfall, type Change } from '@ttpm/domain/payroll/account';
import type { Rate } from '@ttpm/domain/payroll/rates';
import { shortfallOf, type Paid, type PaidOvertime } from '@ttpm/domain/payroll/settling';
import { countUnpaid } from '@ttpm/domain/payroll/unpaidDays';
import Big from 'big.js';
import { loadAbsences, loadApprovedOvertime } from '../attendance/figures';
import { groupsBy } from '../database/groups';
import { announce, type ReadContext, type WriteContext } from '../http/context';
import { accountColumns, toAccount } from './differences';
import { loadMonthOfWork, minutesOf, termsIn } from './monthFacts';
import type { Person } from './staff';
import type { DifferenceRow } from './tables';
import { inTurns } from './turns';

export async function readPaidMonths(
  { db, actor }: ReadContext,
  month: string,
  employeeIds?: string[],
) {
  let rows = db.selectFrom('paidMonths').selectAll().where('month', '=', month);
  rows = employeeIds
    ? rows.where('employeeId', 'in', employeeIds)
    : rows.where('orgId', '=', actor.workspaceId);
  return (await rows.execute()).map((row) => ({
    ...row,
    paid: JSON.parse(row.paid ?? 'null') as Paid | null,
    overtimePaidLater: JSON.parse(row.overtimePaidLater) as PaidOvertime[],
  }));
}

interface Repricing {
  month: string;
  change: Change;
  /** Left out where `staff` is everybody. */
  employeeIds?: string[];
  staff: Person[];
  ratesOf: (employeeId: string) => Rate[];
}

/** Moves a person's open differences by however much the month's shortfall has moved. */
async function storeShortfall(
  context: WriteContext,
  { month, change, employeeId }: { month: string; change: Change; employeeId: string },
  stored: DifferenceRow[],
  shortfall: Map<string, Big>,
): Promise<void> {
  const currencies = new Set([...shortfall.keys(), ...stored.map(({ currency }) => currency)]);
  for (const currency of currencies) {
    const row = stored.find((each) => each.currency === currency);
    const account = row ? toAccount(row) : emptyAccount(currency);
    const now = shortfall.get(currency) ?? new Big(0);
    if (now.eq(account.shortfall)) continue;
    const columns = accountColumns(withShortfall(account, now, change));
    const identity = { id: row?.id ?? randomUUID(), orgId: context.actor.workspaceId };
    await context.db
      .insertInto('payDifferences')
      .values({ ...columns, ...identity, employeeId, month })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(columns))
      .execute();
  }
}

/** Works out what one processed month owes now. Returns the Employee ids of those with a line in it. */
export async function priceMonthAgain(
  context: WriteContext,
  { month, change, employeeIds, staff, ratesOf }: Repricing,
): Promise<Set<string>> {
  const { db } = context;
  const lines = await readPaidMonths(context, month, employeeIds);
  const hadLine = new Set(lines.map(({ employeeId }) => employeeId));
  if (lines.length === 0) return hadLine;

  const range = { ...rangeOfMonth(month), employeeIds };
  const personOf = groupsBy(staff, 'id');
  const workOf = await loadMonthOfWork(context, month, employeeIds);
  const overtimeOf = groupsBy(await loadApprovedOvertime(context, range), 'employeeId');
  const ticked = lines.filter(({ paid }) => paid?.absenceDates.length).map((row) => row.employeeId);
  const absences =
    ticked.length > 0 ? await loadAbsences(context, { ...range, employeeIds: ticked }) : [];
  const absencesOf = groupsBy(absences, 'employeeId');
  const stored = await db
    .selectFrom('payDifferences')
    .selectAll()
    .where('employeeId', 'in', [...hadLine])
    .where('month', '=', month)
    .execute();
  const storedOf = groupsBy(stored, 'employeeId');

  await inTurns(lines, async ({ employeeId, paid, overtimePaidLater, lateOvertime }) => {
    const [person] = personOf(employeeId);
    if (!person) return;
    const work = workOf(person);
    const approvedOvertime = minutesOf(overtimeOf(employeeId));
    const stillAbsent = absencesOf(employeeId)
      .map(({ date }) => date)
      .filter((date) => paid?.absenceDates.includes(date));
    const shortfall = shortfallOf(paid, {
      ...termsIn(ratesOf(employeeId), month),
      isEmployed: work.daysEmployed > 0,
      approvedOvertime,
      overtimePaidLater,
      unpaidDays: countUnpaid(work, stillAbsent).total,
    });
    await storeShortfall(context, { month, change, employeeId }, storedOf(employeeId), shortfall);

    const paidOvertime = (paid?.overtimeMinutes ?? 0) + minutesOf(overtimePaidLater);
    const late = Math.max(0, approvedOvertime - paidOvertime);
    if (late === lateOvertime) return;
    await db
      .updateTable('paidMonths')
      .set({ lateOvertime: late })
      .where((where) => where.and({ employeeId, month }))
      .execute();
  });
  if (change.cause === 'attendance') announce(context, 'payroll', { holding: 'managePay' });
  return hadLine;
}
