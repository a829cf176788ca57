import type { Invoice, Transaction } from '@ttpm/domain/books/schemas';
import { totalInvoices, totalTransactions } from '@ttpm/domain/books/totals';
import type { LoadedList } from '@/hooks/data/useRecords';
import { useServer } from '@/hooks/data/useServer';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import type { InvoiceFilter } from './useInvoices';
import type { TransactionFilter } from './useTransactions';

// A list that is all here is added up here, unsent edits included. The server adds up a longer one.
// One that may be incomplete offline has no total.

const wholeOf = <Item>({ data, hasMore, isPartial }: LoadedList<Item>) =>
  hasMore || isPartial ? undefined : data;

export function useTransactionTotals(filter: TransactionFilter, list: LoadedList<Transaction>) {
  const input = { ...filter, orgId: useWorkspace().id };
  const enabled = Boolean(list.hasMore && !list.isPartial);
  const { data } = useServer('GET /transactions/totals', input, { follows: ['books'], enabled });
  const whole = wholeOf(list);
  return enabled ? data?.items : whole && totalTransactions(whole);
}

export function useInvoiceTotals(filter: InvoiceFilter, list: LoadedList<Invoice>) {
  const input = { ...filter, orgId: useWorkspace().id };
  const enabled = Boolean(list.hasMore && !list.isPartial);
  const { data } = useServer('GET /invoices/totals', input, { follows: ['books'], enabled });
  const whole = wholeOf(list);
  return enabled ? data?.items : whole && totalInvoices(whole, filter.status);
}
