import type { Transaction } from '@ttpm/domain/books/schemas';
import { netOf } from '@ttpm/domain/books/totals';
import { baseCurrency, sumMoney } from '@ttpm/domain/money/amounts';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Choices';
import { Menu } from '@/components/ui/Menu';
import { RecordList } from '@/components/ui/RecordList';
import { useCategories } from '@/hooks/books/useCategories';
import { useSearch } from '@/hooks/books/useSearch';
import { useTransactionTotals } from '@/hooks/books/useTotals';
import { useTransactions, type TransactionFilter } from '@/hooks/books/useTransactions';
import type { LoadedList } from '@/hooks/data/useRecords';
import { useCsvExport } from '@/hooks/files/useCsvExport';
import { useMoney } from '@/hooks/money/useMoney';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { usePages, useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { useKindOptions } from './forms';
import { ListControls, TitleActions, TotalLine } from './ListControls';
import { ChosenFilters, FiltersButton } from './TransactionFilters';
import { TransactionRow, useTransactionColumns } from './TransactionRow';
import { TransactionSheet } from './TransactionSheet';
import { WagesToBook } from './WagesToBook';

/** Each side in dollars, and in the local currency too where all of it is in that. */
function Total({ filter, list }: { filter: TransactionFilter; list: LoadedList<Transaction> }) {
  const { t } = useTranslation('books');
  const money = useMoney();
  const totals = useTransactionTotals(filter, list);
  if (!totals?.length) return null;

  const sides = (['income', 'expense'] as const).flatMap((kind) => {
    const [first, ...others] = totals.filter(({ type }) => type === kind);
    if (!first) return [];
    const inDollars = [first, ...others].map(({ amountBase }) => amountBase);
    const dollars = money.show(sumMoney(inDollars, baseCurrency), baseCurrency);
    const isAllLocal = others.length === 0 && first.currency !== baseCurrency;
    const value = isAllLocal ? `${money.show(first.amount, first.currency)} · ${dollars}` : dollars;
    return { label: t(`groups.${kind}`), value };
  });
  const count = totals.reduce((sum, total) => sum + total.count, 0);
  const net = { label: t('cashFlow.net'), value: money.show(netOf(totals), baseCurrency) };
  return (
    <TotalLine
      figures={[
        { label: t('totals.found'), value: String(count) },
        ...sides,
        ...(sides.length > 1 ? [net] : []),
      ]}
    />
  );
}

export function TransactionsScreen() {
  const { t } = useTranslation(['books', 'common']);
  const [pages, isWide, kinds] = [usePages(), useIsWide(), useKindOptions()];
  const { id: orgId } = useWorkspace();
  const [picked, setPicked] = useState<TransactionFilter>({});
  const { search, ...searchBox } = useSearch();
  const [editing, setEditing] = useState<{ seen?: Transaction }>();

  const filter = { ...picked, search };
  const isFiltered = Object.values(filter).some(Boolean);
  const list = useTransactions(filter);
  const { data: categories } = useCategories();
  const categoryOf = ({ categoryId }: Transaction) =>
    categories?.find(({ id }) => id === categoryId)?.name;
  const columns = useTransactionColumns(categoryOf);
  const csv = useCsvExport((call, language) =>
    call('GET /transactions/export', { ...filter, orgId, language }),
  );

  const open = useCallback(
    (seen: Transaction) =>
      seen.isPayment ? pages.open(`invoices/${seen.invoiceId}`) : setEditing({ seen }),
    [pages],
  );
  const add = { label: t('transactions.new'), onPress: () => setEditing({}) };
  const clear = {
    label: t('filters.clear'),
    onPress() {
      setPicked({});
      searchBox.onType('');
    },
  };
  const toCategories = {
    label: t('categories.title'),
    icon: 'tag' as const,
    onPress: () => pages.open('categories'),
  };

  const controls = (
    <>
      <ListControls
        {...searchBox}
        chips={
          <Chips
            label={t('fields.type')}
            options={[{ value: undefined, label: t('common:all') }, ...kinds]}
            value={picked.type}
            onChange={(type) => setPicked({ ...picked, type })}
          />
        }
        end={<FiltersButton filter={picked} onChange={setPicked} />}
      />
      <WagesToBook />
    </>
  );

  return (
    <>
      <RecordList
        dense
        title={t('common:destinations.transactions')}
        action={
          <TitleActions controls={controls}>
            <Button icon="plus" label={t('common:add')} onPress={add.onPress} />
            <Menu label={t('more')} items={[toCategories, csv]} />
          </TitleActions>
        }
        list={list}
        table={{ columns, onOpen: open }}
        empty={
          isFiltered
            ? { icon: 'search', message: t('common:nothingFound'), action: clear }
            : { icon: 'repeat', message: t('transactions.empty'), action: add }
        }
        renderItem={(transaction) => (
          <TransactionRow
            transaction={transaction}
            category={categoryOf(transaction)}
            onOpen={open}
          />
        )}
      >
        {!isWide && controls}
        <ChosenFilters filter={picked} onChange={setPicked} />
        {isFiltered && <Total filter={filter} list={list} />}
      </RecordList>
      {editing && <TransactionSheet {...editing} onClose={() => setEditing(undefined)} />}
    </>
  );
}
