import { balanceOf } from '@ttpm/domain/books/invoices';
import type { Invoice, InvoiceStatus } from '@ttpm/domain/books/schemas';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncMark } from '@/components/sync/SyncMark';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Choices';
import { Hairline, Row } from '@/components/ui/Layout';
import { RecordList } from '@/components/ui/RecordList';
import { Text } from '@/components/ui/Text';
import { useInvoices } from '@/hooks/books/useInvoices';
import { useMoney } from '@/hooks/money/useMoney';
import { useFormat } from '@/hooks/ui/useFormat';
import { usePages } from '@/hooks/workspaces/useWorkspace';
import { InvoiceSheet } from './InvoiceSheet';
import { statusTones } from './tones';

const statuses = Object.keys(statusTones) as InvoiceStatus[];

const InvoiceRow = memo(function InvoiceRow({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation('books');
  const [format, money, pages] = [useFormat(), useMoney(), usePages()];
  const { id, number, clientName, status, total, currency, dueDate, payments } = invoice;
  const due = t('invoices.due', { date: format.date(dueDate) });
  return (
    <Card onPress={() => pages.open(`invoices/${id}`)}>
      <Row wrap spread>
        <Text variant="cardTitle" numberOfLines={2}>
          {clientName}
        </Text>
        <Badge tone={statusTones[status]} label={t(`invoices.status.${status}`)} />
      </Row>
      <Text variant="caption" tone="secondary">
        {`${number || t('invoices.unnumbered')} · ${due}`}
      </Text>
      <Hairline />
      <Row spread wrap>
        <Text variant="cardTitle">{money.show(total, currency)}</Text>
        {payments.length > 0 && status !== 'paid' && (
          <Text tone="secondary">
            {t('invoices.left', { amount: money.show(balanceOf(invoice), currency) })}
          </Text>
        )}
      </Row>
      <SyncMark recordId={id} />
    </Card>
  );
});

const renderInvoice = (invoice: Invoice) => <InvoiceRow invoice={invoice} />;

export function InvoicesScreen() {
  const { t } = useTranslation(['books', 'common']);
  const pages = usePages();
  const [status, setStatus] = useState<InvoiceStatus>();
  const [isAdding, setAdding] = useState(false);
  const list = useInvoices(status);
  const add = { label: t('invoices.new'), onPress: () => setAdding(true) };
  return (
    <>
      <RecordList
        title={t('common:destinations.invoices')}
        subtitle={t('invoices.subtitle')}
        action={<Button icon="plus" label={t('common:add')} onPress={add.onPress} />}
        list={list}
        empty={
          status
            ? { icon: 'search', message: t('common:nothingFound') }
            : { icon: 'file-text', message: t('invoices.empty'), action: add }
        }
        renderItem={renderInvoice}
      >
        <Chips
          label={t('filters.status')}
          value={status}
          onChange={setStatus}
          options={[
            { value: undefined, label: t('common:all') },
            ...statuses.map((value) => ({ value, label: t(`invoices.status.${value}`) })),
          ]}
        />
      </RecordList>
      {isAdding && (
        <InvoiceSheet
          onCreated={(id) => pages.open(`invoices/${id}`)}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}
