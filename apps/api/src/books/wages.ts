import type { Transaction } from '@ttpm/domain/books/schemas';
import type { Wages, WagesBooking } from '@ttpm/domain/books/wages';
import type { ReadContext, WriteContext } from '../http/context';
import { readAllCategories } from './categories';
import { readTransaction } from './transactionQueries';
import { createTransaction } from './transactions';

/** Months that HR has sent. One is booked for as long as its expense exists. */
export async function listUnbookedWages(context: ReadContext): Promise<Wages[]> {
  const totals = await context.db
    .selectFrom('payrollTotals as wages')
    .leftJoin('transactions', 'transactions.wagesId', 'wages.id')
    .select(['wages.id', 'wages.month', 'wages.currency', 'wages.amount', 'categoryId'])
    .where('wages.orgId', '=', context.actor.workspaceId)
    .orderBy('wages.month')
    .orderBy('wages.currency')
    .execute();
  const unbooked = totals.filter(({ categoryId }) => categoryId === null);
  if (unbooked.length === 0) return [];

  const lastUsed = totals.findLast(({ categoryId }) => categoryId !== null)?.categoryId;
  const usable = (await readAllCategories(context)).filter(
    ({ kind, archived }) => kind === 'expense' && !archived,
  );
  const usual =
    usable.find(({ id }) => id === lastUsed) ??
    usable.find(({ starter }) => starter === 'salaries');
  return unbooked.map((total) => ({ ...total, categoryId: usual?.id ?? null }));
}

/** The first booking stands, whoever sends another and however late. */
export async function bookWages(
  context: WriteContext,
  { wagesId, ...booking }: WagesBooking & { wagesId: string },
): Promise<Transaction> {
  const { db } = context;
  const booked = await db
    .selectFrom('transactions')
    .select('id')
    .where('wagesId', '=', wagesId)
    .executeTakeFirst();
  if (booked) return readTransaction(db, booked.id);

  const total = await db
    .selectFrom('payrollTotals')
    .select(['orgId', 'amount', 'currency'])
    .where('id', '=', wagesId)
    .executeTakeFirstOrThrow();
  return createTransaction(context, { ...booking, ...total, type: 'expense', wagesId });
}
