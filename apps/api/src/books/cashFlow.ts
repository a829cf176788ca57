import { monthsFrom, summarizeMonth } from '@ttpm/domain/books/cashFlow';
import type { CashFlowMonth, CashFlowQuery, CategoryTotal } from '@ttpm/domain/books/schemas';
import type { Sql } from '../database/database';

export async function readCashFlow(
  db: Sql,
  { orgId, from, to }: CashFlowQuery,
): Promise<CashFlowMonth[]> {
  const totals = await db
    .selectFrom('categories')
    .innerJoin('monthlyTotals', 'monthlyTotals.categoryId', 'categories.id')
    .select(['month', 'categoryId', 'name', 'starter', 'kind', 'total'])
    .where('orgId', '=', orgId)
    .where('month', '>=', from)
    .where('month', '<=', to)
    .where('total', '!=', '0.00')
    .orderBy('name')
    .execute();
  const byMonth = new Map(monthsFrom(from, to).map((month) => [month, [] as CategoryTotal[]]));
  for (const { month, ...total } of totals) byMonth.get(month)?.push(total);
  return [...byMonth].map(([month, categories]) => summarizeMonth(month, categories));
}
