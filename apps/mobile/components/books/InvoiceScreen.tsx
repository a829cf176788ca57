import { balanceOf, lineAmount } from '@ttpm/domain/books/invoices';
import type { Invoice } from '@ttpm/domain/books/schemas';
import { formatExact, groupDigits } from '@ttpm/domain/money/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncMark } from '@/components/sync/SyncMark';
import { Badge } from '@/components/ui/Badge';
import { Card, Fact, Line } from '@/components/ui/Card';
import { Hairline, Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { QueryView } from '@/components/ui/States';
import { SectionLabel, Text } from '@/components/ui/Text';
import { useInvoice } from '@/hooks/books/useInvoices';
import { useMoney } from '@/hooks/money/useMoney';
import { leftToRight, useFormat } from '@/hooks/ui/useFormat';
import { InvoiceActions, InvoiceActionSheet, InvoiceEndings, type Opened } from './InvoiceActions';
import { InvoicePayments } from './InvoicePayments';
import { statusTones } from './tones';

function Summary({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation('books');
  const [format, money] = [useFormat(), useMoney()];
  const { id, status, currency, clientEmail, clientPhone } = invoice;
  return (
    <Card edge={statusTones[status]}>
      <Row>
        <Text grow variant="cardTitle">
          {invoice.clientName}
        </Text>
        <Badge tone={statusTones[status]} label={t(`invoices.status.${status}`)} />
      </Row>
      {clientEmail && <Text tone="secondary">{clientEmail}</Text>}
      {clientPhone && <Text tone="secondary">{leftToRight(clientPhone)}</Text>}
      <SyncMark recordId={id} />
      <Hairline />
      <Fact label={t('fields.issueDate')} value={format.day(invoice.issueDate)} />
      <Fact label={t('fields.dueDate')} value={format.day(invoice.dueDate)} />
      <Hairline />
      <Fact label={t('invoices.total')} value={money.show(invoice.total, currency)} />
      <Fact label={t('invoices.paid')} value={money.show(invoice.paid, currency)} />
      <Fact
        label={t('invoices.balance')}
        tone="gold"
        value={money.show(balanceOf(invoice), currency)}
      />
    </Card>
  );
}

function Lines({ invoice: { lines, currency } }: { invoice: Invoice }) {
  const { t } = useTranslation('books');
  const money = useMoney();
  return (
    <Card>
      <SectionLabel>{t('fields.lines')}</SectionLabel>
      {lines.map((line) => (
        <Line
          key={line.id}
          title={line.description}
          caption={`${groupDigits(String(line.qty))} × ${money.show(line.unitPrice, currency)}`}
          end={<Text variant="strong">{formatExact(lineAmount(line), currency)}</Text>}
        />
      ))}
    </Card>
  );
}

export function InvoiceScreen({ id }: { id: string }) {
  const { t } = useTranslation('books');
  const query = useInvoice(id);
  const [opened, setOpened] = useState<Opened>();
  return (
    <Screen title={query.data?.number || t('fields.invoiceId')} backTo="invoices">
      <QueryView query={query}>
        {(invoice) => {
          const onOpen = (action: Opened['action']) => setOpened({ action, seen: invoice });
          return (
            <>
              <Summary invoice={invoice} />
              <InvoiceActions invoice={invoice} onOpen={onOpen} />
              <InvoicePayments invoice={invoice} />
              <Lines invoice={invoice} />
              <InvoiceEndings invoice={invoice} onOpen={onOpen} />
            </>
          );
        }}
      </QueryView>
      {opened && <InvoiceActionSheet {...opened} onClose={() => setOpened(undefined)} />}
    </Screen>
  );
}
