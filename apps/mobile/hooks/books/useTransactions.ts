import type { Transaction, TransactionQuery } from '@ttpm/domain/books/schemas';
import { valueOf } from '@ttpm/domain/books/transactions';
import { compareText } from '@ttpm/domain/text';
import { editsTo, type Collection } from '@/hooks/data/collection';
import { useRecords } from '@/hooks/data/useRecords';
import { useCan, useWorkspace } from '@/hooks/workspaces/useWorkspace';
import type { Edit } from '@/services/queue/command';

export type TransactionFilter = Omit<TransactionQuery, 'orgId' | 'limit' | 'cursor'>;

const editable = [
  'date',
  'type',
  'amount',
  'currency',
  'rateToBase',
  'categoryId',
  'note',
  'invoiceId',
] as const;
type Entry = Pick<Transaction, (typeof editable)[number]>;

const position = ({ date, createdAt, id }: Transaction) => date + createdAt + id;

export const transactions: Collection<Transaction, TransactionFilter> = {
  path: '/transactions',
  scope: 'orgId',
  areas: ['books'],
  follows: ['books'],
  matches: (row, { type, categoryId, currency, from, to }) =>
    (!type || row.type === type) &&
    (!categoryId || row.categoryId === categoryId) &&
    (!currency || row.currency === currency) &&
    (!from || row.date >= from) &&
    (!to || row.date <= to),
  compare: (a, b) => compareText(position(b), position(a)),
  compares: [...editable],
  offlineSource: { filter: {}, pageSize: 50 },
};

export const useTransactions = (filter: TransactionFilter) =>
  useRecords(transactions, filter, { enabled: useCan('manageBooks') });

/** The rate of the latest transaction in the local currency. */
export function useLastRate(): string | undefined {
  const { localCurrency: currency } = useWorkspace();
  const options = { pageSize: 1, enabled: useCan('manageBooks') };
  return useRecords(transactions, { currency }, options).data?.[0]?.rateToBase;
}

const edits = editsTo(transactions);

interface Saving {
  label: string;
  orgId: string;
  entry: Entry;
  invoiceNumber: string | null;
  /** Left out for a new transaction. */
  seen?: Transaction;
}

export function saveTransaction({ label, orgId, entry, invoiceNumber, seen }: Saving): Edit {
  const { amountBase, ...value } = valueOf(entry.amount, entry.currency, entry.rateToBase);
  const fields = { ...entry, ...value };
  const shown = { amountBase, invoiceNumber };
  const createdAt = new Date().toISOString();
  const edit = seen
    ? edits.update(label, seen, fields, shown)
    : edits.create(
        label,
        { ...fields, orgId },
        { ...fields, ...shown, orgId, createdAt, isPayment: false },
      );
  return { ...edit, refersTo: [entry.categoryId, entry.invoiceId] };
}

export const deleteTransaction = edits.remove;
