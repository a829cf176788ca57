import { paymentDateDoubts, rateDoubts } from '@ttpm/domain/books/doubts';
import { paymentForm, type PaymentForm } from '@ttpm/domain/books/formSchemas';
import { balanceOf } from '@ttpm/domain/books/invoices';
import type { Invoice } from '@ttpm/domain/books/schemas';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { DateField } from '@/components/forms/Fields';
import { AmountField } from '@/components/money/AmountField';
import { Fact } from '@/components/ui/Card';
import { useInvoiceEdits } from '@/hooks/books/useInvoices';
import { useLastRate } from '@/hooks/books/useTransactions';
import { useMoney } from '@/hooks/money/useMoney';
import { useFormat } from '@/hooks/ui/useFormat';
import { DoubtingSheet } from './DoubtingSheet';
import { resolverBy, typedRate } from './forms';
import { RateFields } from './RateFields';

export function PaymentSheet({ seen, onClose }: { seen: Invoice; onClose: () => void }) {
  const { t } = useTranslation('books');
  const [format, money] = [useFormat(), useMoney()];
  const edits = useInvoiceEdits();
  const lastRate = useLastRate();
  const { currency } = seen;
  const balance = balanceOf(seen);
  const form = useForm({
    resolver: resolverBy(({ rateWay }: z.input<PaymentForm>) => paymentForm(currency, rateWay)),
    defaultValues: { amount: balance, date: format.today(), ...typedRate(lastRate) },
  });
  const { control } = form;
  return (
    <DoubtingSheet
      title={t('invoices.pay')}
      form={form}
      doubtsOf={({ date, rateToBase }) => [
        ...rateDoubts(rateToBase, currency, lastRate),
        ...paymentDateDoubts(date, seen.issueDate, format.today()),
      ]}
      onSubmit={(payment) => edits.pay(seen, payment)}
      onClose={onClose}
    >
      <Fact label={t('invoices.balance')} value={money.show(balance, currency)} />
      <AmountField control={control} name="amount" label={t('fields.amount')} currency={currency} />
      <FormProvider {...form}>
        <RateFields currency={currency} />
      </FormProvider>
      <DateField control={control} name="date" label={t('fields.date')} />
    </DoubtingSheet>
  );
}
