import { transactionEffects } from '@ttpm/domain/books/edits';
import type { Category, NewTransaction, Transaction } from '@ttpm/domain/books/schemas';
import { categoryText, hasEveryWord, transactionText } from '@ttpm/domain/books/search';
import { valueOf } from '@ttpm/domain/books/transactions';
import { compareText } from '@ttpm/domain/text';
import { useMemo } from 'react';
import type { Collection, FilterOf } from '@/hooks/data/collection';
import { useRecords } from '@/hooks/data/useRecords';
import { useCan, useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { newId } from '@/services/device/ids';
import type { Edit } from '@/services/queue/command';
import { useCategories } from './useCategories';

export type TransactionFilter = FilterOf<'GET /transactions'>;

type Entry = Required<Omit<NewTransaction, 'id' | 'orgId'>>;

const position = ({ date, createdAt, id }: Transaction) => date + createdAt + id;

function textOf(row: Transaction, categories: Category[]): string {
  const category = categories.find(({ id }) => id === row.categoryId);
  return `${transactionText(row)} ${category ? categoryText(category) : ''}`;
}

/** A search also looks in the names of categories, so the list's rules depend on them. */
const transactionsIn = (categories: Category[] = []): Collection<'GET /transactions'> => ({
  records: 'GET /transactions',
  one: 'GET /transactions/:id',
  scope: 'orgId',
  follows: ['books'],
  matches: (row, { type, categoryId, currency, from, to, search }) =>
    (!type || row.type === type) &&
    (!categoryId || row.categoryId === categoryId) &&
    (!currency || row.currency === currency) &&
    (!from || row.date >= from) &&
    (!to || row.date <= to) &&
    (!search || hasEveryWord(textOf(row, categories), search)),
  order: (a, b) => compareText(position(b), position(a)),
  effects: transactionEffects,
  offlineSource: { filter: {}, pageSize: 50 },
});

const transactions = transactionsIn();

export function useTransactions(filter: TransactionFilter) {
  const { data: categories } = useCategories();
  const collection = useMemo(() => transactionsIn(categories), [categories]);
  return useRecords(collection, filter, { enabled: useCan('manageBooks') });
}

/** The rate of the latest transaction in the local currency. */
export function useLastRate(): string | undefined {
  const { localCurrency: currency } = useWorkspace();
  const options = { pageSize: 1, enabled: useCan('manageBooks') };
  return useRecords(transactions, { currency }, options).data?.[0]?.rateToBase;
}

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
  const shown = { invoiceNumber };
  return seen
    ? { kind: 'changeTransaction', input: { ...fields, id: seen.id }, seen, shown, label }
    : { kind: 'createTransaction', input: { ...fields, orgId, id: newId() }, shown, label };
}

export function deleteTransaction(label: string, seen: Transaction): Edit {
  return { kind: 'deleteTransaction', input: { id: seen.id }, seen, label };
}
