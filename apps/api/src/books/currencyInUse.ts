import { baseCurrency } from '@ttpm/domain/money/amounts';
import type { Sql } from '../database/database';
import { readOrganization } from '../organizations/workspaces';

/** Whether any transaction or invoice is in the local currency, which then may not change. */
export async function booksUseLocalCurrency(db: Sql, orgId: string): Promise<boolean> {
  const { localCurrency } = await readOrganization(db, orgId);
  if (localCurrency === baseCurrency) return false;
  const usedIn = (table: 'transactions' | 'invoices') =>
    db
      .selectFrom(table)
      .select('id')
      .where('orgId', '=', orgId)
      .where('currency', '=', localCurrency)
      .limit(1)
      .executeTakeFirst();
  return Boolean((await usedIn('transactions')) ?? (await usedIn('invoices')));
}
