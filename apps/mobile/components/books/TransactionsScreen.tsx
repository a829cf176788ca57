import type { Transaction } from '@ttpm/domain/books/schemas';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { RecordList } from '@/components/ui/RecordList';
import { useCategories } from '@/hooks/books/useCategories';
import { useTransactions, type TransactionFilter } from '@/hooks/books/useTransactions';
import { usePages } from '@/hooks/workspaces/useWorkspace';
import { TransactionFilters } from './TransactionFilters';
import { TransactionRow } from './TransactionRow';
import { TransactionSheet } from './TransactionSheet';

export function TransactionsScreen() {
  const { t } = useTranslation(['books', 'common']);
  const pages = usePages();
  const [filter, setFilter] = useState<TransactionFilter>({});
  const [editing, setEditing] = useState<{ seen?: Transaction }>();
  const list = useTransactions(filter);
  const { data: categories } = useCategories();

  const open = useCallback(
    (seen: Transaction) =>
      seen.isPayment ? pages.open(`invoices/${seen.invoiceId}`) : setEditing({ seen }),
    [pages],
  );
  const add = { label: t('transactions.new'), onPress: () => setEditing({}) };
  const clear = { label: t('filters.clear'), onPress: () => setFilter({}) };

  return (
    <>
      <RecordList
        title={t('common:destinations.transactions')}
        subtitle={t('transactions.subtitle')}
        action={<Button icon="plus" label={t('common:add')} onPress={add.onPress} />}
        list={list}
        empty={
          Object.values(filter).some(Boolean)
            ? { icon: 'search', message: t('common:nothingFound'), action: clear }
            : { icon: 'repeat', message: t('transactions.empty'), action: add }
        }
        renderItem={(transaction) => (
          <TransactionRow
            transaction={transaction}
            category={categories?.find(({ id }) => id === transaction.categoryId)?.name}
            onOpen={open}
          />
        )}
      >
        <Row>
          <Button
            kind="outlined"
            icon="tag"
            label={t('categories.title')}
            onPress={() => pages.open('categories')}
          />
        </Row>
        <TransactionFilters filter={filter} onChange={setFilter} />
      </RecordList>
      {editing && <TransactionSheet {...editing} onClose={() => setEditing(undefined)} />}
    </>
  );
}
