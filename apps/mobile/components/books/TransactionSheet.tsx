import { dateDoubts, rateDoubts } from '@ttpm/domain/books/doubts';
import { transactionForm, type TransactionForm } from '@ttpm/domain/books/formSchemas';
import type { Transaction } from '@ttpm/domain/books/schemas';
import { baseCurrency } from '@ttpm/domain/money/amounts';
import { useEffect, useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { DateField, SegmentsField, SelectField, TextField } from '@/components/forms/Fields';
import { AmountField } from '@/components/money/AmountField';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { ConfirmSheet } from '@/components/ui/Sheet';
import { useCategories } from '@/hooks/books/useCategories';
import { useInvoices } from '@/hooks/books/useInvoices';
import { deleteTransaction, saveTransaction, useLastRate } from '@/hooks/books/useTransactions';
import { useEdits } from '@/hooks/data/useEdits';
import { useMoney } from '@/hooks/money/useMoney';
import { useFormat } from '@/hooks/ui/useFormat';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { DoubtingSheet } from './DoubtingSheet';
import { resolverBy, typedRate, useCurrencyOptions, useKindOptions } from './forms';
import { InvoiceLinkField } from './InvoiceLinkField';
import { RateFields } from './RateFields';

const resolver = resolverBy(({ currency, rateWay }: z.input<TransactionForm>) =>
  transactionForm(currency, rateWay),
);

interface Props {
  /** Left out for a new transaction. */
  seen?: Transaction;
  onClose: () => void;
}

export function TransactionSheet({ seen, onClose }: Props) {
  const { t } = useTranslation(['books', 'common']);
  const { id: orgId, localCurrency } = useWorkspace();
  const [format, money] = [useFormat(), useMoney()];
  const [kinds, currencies] = [useKindOptions(), useCurrencyOptions()];
  const { data: categories = [] } = useCategories();
  const invoices = useInvoices();
  const lastRate = useLastRate();
  const { submit } = useEdits();
  const [isDeleting, setDeleting] = useState(false);

  const form = useForm({
    resolver,
    defaultValues: {
      type: seen?.type ?? 'expense',
      date: seen?.date ?? format.today(),
      amount: seen?.amount ?? '',
      currency: seen?.currency ?? localCurrency,
      ...typedRate(seen && seen.currency !== baseCurrency ? seen.rateToBase : lastRate),
      categoryId: seen?.categoryId ?? '',
      note: seen?.note ?? '',
      invoiceId: seen?.invoiceId ?? null,
    },
  });
  const { control, setValue } = form;
  const [type, currency, categoryId] = useWatch({
    control,
    name: ['type', 'currency', 'categoryId'],
  });

  // A category belongs to one type, so changing the type asks for it again.
  const isMisfiled = categories.some(({ id, kind }) => id === categoryId && kind !== type);
  useEffect(() => {
    if (isMisfiled) setValue('categoryId', '');
  }, [isMisfiled, setValue]);
  const offered = categories.filter(
    ({ id, kind, archived }) => kind === type && (!archived || id === seen?.categoryId),
  );

  const labelOf = (entry: Pick<Transaction, 'type' | 'amount' | 'currency'>) =>
    `${t(`values.type.${entry.type}`)}: ${money.show(entry.amount, entry.currency)}`;

  /** What an edit leaves alone has been asked about already. */
  const doubtsOf = ({ date, rateToBase }: z.output<TransactionForm>) => [
    ...(rateToBase === seen?.rateToBase ? [] : rateDoubts(rateToBase, currency, lastRate)),
    ...(date === seen?.date ? [] : dateDoubts(date, format.today())),
  ];

  function save({ rateWay, ...entry }: z.output<TransactionForm>) {
    const linked = invoices.data?.find(({ id }) => id === entry.invoiceId);
    const invoiceNumber = entry.invoiceId && (linked?.number ?? seen?.invoiceNumber ?? null);
    return submit(saveTransaction({ label: labelOf(entry), orgId, entry, invoiceNumber, seen }));
  }

  return (
    <DoubtingSheet
      title={t(seen ? 'transactions.edit' : 'transactions.new')}
      form={form}
      doubtsOf={doubtsOf}
      onSubmit={save}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <SegmentsField control={control} name="type" label={t('fields.type')} options={kinds} />
        <Row wrap>
          <AmountField
            grow
            control={control}
            name="amount"
            label={t('fields.amount')}
            currency={currency}
          />
          <SegmentsField
            grow
            control={control}
            name="currency"
            label={t('fields.currency')}
            options={currencies}
          />
        </Row>
        <RateFields currency={currency} />
        <SelectField
          control={control}
          name="categoryId"
          label={t('fields.categoryId')}
          options={offered.map(({ id, name }) => ({ value: id, label: name }))}
        />
        <DateField control={control} name="date" label={t('fields.date')} />
        <TextField control={control} name="note" label={t('fields.note')} multiline />
        <InvoiceLinkField invoices={invoices} linkedNumber={seen?.invoiceNumber} />
      </FormProvider>
      {seen && (
        <Button
          kind="plain"
          tone="danger"
          icon="trash-2"
          label={t('transactions.delete')}
          onPress={() => setDeleting(true)}
        />
      )}
      {seen && isDeleting && (
        <ConfirmSheet
          danger
          title={t('transactions.deleteTitle')}
          message={labelOf(seen)}
          confirmLabel={t('common:delete')}
          onConfirm={() => submit(deleteTransaction(labelOf(seen), seen)).then(onClose)}
          onClose={() => setDeleting(false)}
        />
      )}
    </DoubtingSheet>
  );
}
