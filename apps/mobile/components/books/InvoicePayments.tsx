import type { Invoice, Payment } from '@ttpm/domain/books/schemas';
import { baseCurrency } from '@ttpm/domain/money/amounts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/Button';
import { Card, Line } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/Sheet';
import { SectionLabel } from '@/components/ui/Text';
import { useInvoiceEdits } from '@/hooks/books/useInvoices';
import { useMoney } from '@/hooks/money/useMoney';
import { useFormat } from '@/hooks/ui/useFormat';

export function InvoicePayments({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation('books');
  const [format, money] = [useFormat(), useMoney()];
  const edits = useInvoiceEdits();
  const [removing, setRemoving] = useState<Payment>();
  const { payments, currency } = invoice;

  const amountOf = ({ amount }: Payment) => money.show(amount, currency);
  const captionOf = ({ date, amountBase }: Payment) =>
    currency === baseCurrency
      ? format.day(date)
      : `${format.day(date)} · ${money.show(amountBase, baseCurrency)}`;

  return (
    <>
      {payments.length > 0 && (
        <Card>
          <SectionLabel>{t('invoices.payments')}</SectionLabel>
          {payments.map((payment) => (
            <Line
              key={payment.id}
              title={amountOf(payment)}
              caption={captionOf(payment)}
              end={
                <IconButton
                  icon="trash-2"
                  label={t('invoices.unpay.name', { amount: amountOf(payment) })}
                  onPress={() => setRemoving(payment)}
                />
              }
            />
          ))}
        </Card>
      )}
      {removing && (
        <ConfirmSheet
          danger
          title={t('invoices.unpay.name', { amount: amountOf(removing) })}
          message={t('invoices.unpay.message')}
          confirmLabel={t('invoices.unpay.action')}
          onConfirm={() => edits.unpay(invoice, removing)}
          onClose={() => setRemoving(undefined)}
        />
      )}
    </>
  );
}
