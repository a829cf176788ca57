import Big from 'big.js';
import type { Deleted, Page } from '@ttpm/domain/fields';
import type { Cause, DifferenceQuery, OpenDifference } from '@ttpm/domain/payroll/schemas';
import { withOutcome, type Account, type Outcome } from '@ttpm/domain/payroll/settling';
import { mayActOn } from '@ttpm/domain/permissions';
import { Refusal } from '@ttpm/domain/refusal';
import type { Sql } from '../database/database';
import { mapPage, readPage } from '../database/paging';
import { announce, type ReadContext, type WriteContext } from '../http/context';
import { forbidden, notFound } from '../http/errors';
import type { DifferenceRow } from './tables';

const causesIn = (json: string) => JSON.parse(json) as Cause[];

export function toAccount(row: DifferenceRow): Account {
  const { currency, shortfall, amount, waived } = row;
  const [causes, waivedCauses] = [causesIn(row.causes), causesIn(row.waivedCauses)];
  return { currency, shortfall, amount, causes, waived, waivedCauses };
}

export const accountColumns = (account: Account) => ({
  ...account,
  isOpen: Number(!new Big(account.amount).eq(0)),
  causes: JSON.stringify(account.causes),
  waivedCauses: JSON.stringify(account.waivedCauses),
});

const selectOpen = (db: Sql, orgId: string) =>
  db
    .selectFrom('payDifferences')
    .innerJoin('employees', 'employees.id', 'payDifferences.employeeId')
    .select(['payDifferences.id', 'employeeId', 'name as employeeName'])
    .select(['month', 'amount', 'currency', 'causes'])
    .where('payDifferences.orgId', '=', orgId)
    .where('isOpen', '=', 1);

const toDifference = (row: Omit<OpenDifference, 'causes'> & { causes: string }) => ({
  ...row,
  causes: causesIn(row.causes),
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
