import type { Invoice } from '@ttpm/domain/books/schemas';
import { owedOn } from '@ttpm/domain/books/totals';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncMark } from '@/components/sync/SyncMark';
import { Badge } from '@/components/ui/Badge';
import { Column } from '@/components/ui/Layout';
import type { TableColumn } from '@/components/ui/Table';
import { Text } from '@/components/ui/Text';
import { useMoney } from '@/hooks/money/useMoney';
import { useFormat } from '@/hooks/ui/useFormat';
import { usePages } from '@/hooks/workspaces/useWorkspace';
import { MarkedRow } from './MarkedRow';
import { statusTones } from './tones';

export const InvoiceRow = memo(function InvoiceRow({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation('books');
  const [format, money, pages] = [useFormat(), useMoney(), usePages()];
  const { id, number, clientName, status, total, currency, dueDate, payments } = invoice;
  const isPartPaid = payments.length > 0 && status !== 'paid';
  const standing = isPartPaid
    ? t('invoices.left', { amount: money.show(owedOn(invoice), currency) })
    : t('invoices.due', { date: format.date(dueDate) });
  return (
    <MarkedRow
      id={id}
      title={clientName}
      caption={`${number || t('invoices.unnumbered')} · ${standing}`}
      onPress={() => pages.open(`invoices/${id}`)}
      end={
        <>
          <Text variant="strong">{money.show(total, currency)}</Text>
          <Text variant="label" tone={statusTones[status]}>
            {t(`invoices.status.${status}`)}
          </Text>
        </>
      }
    />
  );
});

export function useInvoiceColumns(): TableColumn<Invoice>[] {
  const { t } = useTranslation('books');
  const [format, money] = [useFormat(), useMoney()];
  const statusOf = ({ status }: Invoice) => t(`invoices.status.${status}`);
  const dateColumn = (key: 'issueDate' | 'dueDate'): TableColumn<Invoice> => ({
    key,
    title: t(`fields.${key}`),
    share: 1.45,
    cell: (invoice) => format.date(invoice[key]),
    sortValue: (invoice) => invoice[key],
  });
  const amountColumn = (title: string, of: (invoice: Invoice) => string): TableColumn<Invoice> => ({
    key: title,
    title,
    share: 1.4,
    numeric: true,
    cell: (invoice) => money.show(of(invoice), invoice.currency),
    // Each currency's amounts stay together.
    sortValue: (invoice) => invoice.currency + of(invoice).padStart(20, '0'),
  });
  return [
    {
      key: 'number',
      title: t('invoices.number'),
      cell: ({ number }) => number || t('invoices.unnumbered'),
      sortValue: ({ sequence }) => sequence,
    },
    {
      key: 'client',
      title: t('fields.clientName'),
      share: 2,
      cell: ({ id, clientName }) => (
        <Column grow gap="none">
          <Text variant="strong" numberOfLines={1}>
            {clientName}
          </Text>
          <SyncMark recordId={id} />
        </Column>
      ),
      sortValue: ({ clientName }) => clientName,
    },
    dateColumn('issueDate'),
    dateColumn('dueDate'),
    {
      key: 'status',
      title: t('filters.status'),
      share: 1.2,
      cell: (invoice) => <Badge tone={statusTones[invoice.status]} label={statusOf(invoice)} />,
      sortValue: statusOf,
    },
    amountColumn(t('invoices.total'), ({ total }) => total),
    amountColumn(t('totals.owed'), owedOn),
  ];
}
