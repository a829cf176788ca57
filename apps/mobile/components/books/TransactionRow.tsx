import type { Transaction } from '@ttpm/domain/books/schemas';
import { baseCurrency } from '@ttpm/domain/money/amounts';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncMark } from '@/components/sync/SyncMark';
import { Column } from '@/components/ui/Layout';
import type { TableColumn } from '@/components/ui/Table';
import { Text } from '@/components/ui/Text';
import { useMoney } from '@/hooks/money/useMoney';
import { useFormat } from '@/hooks/ui/useFormat';
import { MarkedRow } from './MarkedRow';
import { kindTones } from './tones';

interface Props {
  transaction: Transaction;
  category: string | undefined;
  onOpen: (transaction: Transaction) => void;
}

export const TransactionRow = memo(function TransactionRow(props: Props) {
  const { transaction, category = '', onOpen } = props;
  const { id, type, date, amount, currency, amountBase, note, invoiceNumber } = transaction;
  const { t } = useTranslation('books');
  const [format, money] = [useFormat(), useMoney()];
  const dollars = currency !== baseCurrency && money.show(amountBase, baseCurrency);
  return (
    <MarkedRow
      id={id}
      title={note || category}
      caption={joined(format.date(date), invoiceNumber, note && category)}
      onPress={() => onOpen(transaction)}
      end={
        <>
          <Text variant="strong" tone={kindTones[type]}>
            {money.show(amount, currency)}
          </Text>
          <Text variant="caption" tone="secondary">
            {joined(t(`values.type.${type}`), dollars)}
          </Text>
        </>
      }
    />
  );
});

const joined = (...parts: (string | false | null)[]) => parts.filter(Boolean).join(' · ');

export function useTransactionColumns(
  categoryOf: (transaction: Transaction) => string | undefined,
): TableColumn<Transaction>[] {
  const { t } = useTranslation('books');
  const [format, money] = [useFormat(), useMoney()];
  const typeOf = ({ type }: Transaction) => t(`values.type.${type}`);
  return [
    {
      key: 'date',
      title: t('fields.date'),
      share: 1.5,
      cell: ({ date }) => format.date(date),
      sortValue: ({ date }) => date,
    },
    { key: 'type', title: t('fields.type'), share: 0.8, cell: typeOf, sortValue: typeOf },
    {
      key: 'category',
      title: t('fields.categoryId'),
      share: 1.4,
      cell: categoryOf,
      sortValue: categoryOf,
    },
    {
      key: 'note',
      title: t('fields.note'),
      share: 2.6,
      cell: ({ id, note }) => (
        <Column grow gap="none">
          <Text numberOfLines={1}>{note}</Text>
          <SyncMark recordId={id} />
        </Column>
      ),
      sortValue: ({ note }) => note,
    },
    {
      key: 'invoice',
      title: t('fields.invoiceId'),
      cell: ({ invoiceNumber }) => invoiceNumber,
      sortValue: ({ invoiceNumber }) => invoiceNumber,
    },
    {
      key: 'amount',
      title: t('fields.amount'),
      share: 1.5,
      numeric: true,
      cell: ({ type, amount, currency }) => (
        <Text variant="strong" tone={kindTones[type]}>
          {money.show(amount, currency)}
        </Text>
      ),
    },
    {
      key: 'amountBase',
      title: t('rate.amountBase'),
      share: 1.2,
      numeric: true,
      cell: ({ amountBase }) => money.amount(amountBase, baseCurrency),
      sortValue: ({ amountBase }) => Number(amountBase),
    },
  ];
}
