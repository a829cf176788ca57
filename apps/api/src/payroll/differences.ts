import Big from 'big.js';
import type { Deleted, Page } from '@ttpm/domain/fields';
import { withOutcome, type Account, type Change, type Outcome } from '@ttpm/domain/payroll/account';
import type { DifferenceQuery, OpenDifference } from '@ttpm/domain/payroll/schemas';
import { mayActOn } from '@ttpm/domain/permissions';
import { Refusal } from '@ttpm/domain/refusal';
import type { Sql } from '../database/database';
import { mapPage, readPage } from '../database/paging';
import { announce, type ReadContext, type WriteContext } from '../http/context';
import { forbidden, notFound } from '../http/errors';
import type { DifferenceRow } from './tables';

const changesIn = (json: string) => JSON.parse(json) as Change[];

export function toAccount(row: DifferenceRow): Account {
  const { currency, shortfall, amount } = row;
  const settled = JSON.parse(row.settled) as Account['settled'];
  return { currency, shortfall, amount, changes: changesIn(row.changes), settled };
}

export const accountColumns = (account: Account) => ({
  ...account,
  isOpen: Number(!new Big(account.amount).eq(0)),
  changes: JSON.stringify(account.changes),
  settled: JSON.stringify(account.settled),
});

const selectOpen = (db: Sql, orgId: string) =>
  db
    .selectFrom('payDifferences')
    .innerJoin('employees', 'employees.id', 'payDifferences.employeeId')
    .select(['payDifferences.id', 'employeeId', 'name as employeeName'])
    .select(['month', 'amount', 'currency', 'changes'])
    .where('payDifferences.orgId', '=', orgId)
    .where('isOpen', '=', 1);

const toDifference = ({
  changes,
  ...row
}: Omit<OpenDifference, 'causes'> & { changes: string }) => ({
  ...row,
  causes: [...new Set(changesIn(changes).map(({ cause }) => cause))],
});

/** What waits from the months before this one, oldest first. */
export async function readOpenBefore({ db, actor }: ReadContext, month: string) {
  const open = selectOpen(db, actor.workspaceId).where('month', '<', month);
  return (await open.orderBy('month').orderBy('currency').execute()).map(toDifference);
}

export async function listDifferences(
  { db, actor }: ReadContext,
  query: DifferenceQuery,
): Promise<Page<OpenDifference>> {
  let open = selectOpen(db, actor.workspaceId);
  if (query.employeeId) open = open.where('employeeId', '=', query.employeeId);
  if (query.month) open = open.where('month', '=', query.month);
  return mapPage(await readPage(open, query, ['month', 'payDifferences.id']), toDifference);
}

const readDifference = (db: Sql, id: string) =>
  db
    .selectFrom('payDifferences')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);

export async function settleDifference(db: Sql, id: string, outcome: Outcome): Promise<void> {
  const account = withOutcome(toAccount(await readDifference(db, id)), outcome);
  await db
    .updateTable('payDifferences')
    .set(accountColumns(account))
    .where('id', '=', id)
    .execute();
}

/** For a difference that no line will carry, such as what a leaver owes. */
export async function waiveDifference(
  context: WriteContext,
  { id, amount: seen }: { id: string; amount?: string },
): Promise<Deleted> {
  const { employeeId, amount } = await readDifference(context.db, id);
  if (!mayActOn(context.actor, employeeId)) throw forbidden();
  if (seen !== undefined && seen !== amount) {
    throw new Refusal('difference_changed', 'That amount has changed. Look at it again.');
  }
  await settleDifference(context.db, id, { open: new Big(0), waived: new Big(amount) });
  announce(context, 'payroll', { holding: 'managePay' });
  return { id, deleted: true };
}
