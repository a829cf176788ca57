import { dateDoubts, rateDoubts } from '@ttpm/domain/books/doubts';
import { wagesForm, type WagesForm } from '@ttpm/domain/books/formSchemas';
import { wagesDate } from '@ttpm/domain/books/wages';
import { baseCurrency } from '@ttpm/domain/money/amounts';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { DateField, SelectField } from '@/components/forms/Fields';
import { Fact } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useCategories } from '@/hooks/books/useCategories';
import { useLastRate } from '@/hooks/books/useTransactions';
import { bookWages, type WagesMonth } from '@/hooks/books/useWages';
import { useEdits } from '@/hooks/data/useEdits';
import { useMoney } from '@/hooks/money/useMoney';
import { useFormat } from '@/hooks/ui/useFormat';
import { DoubtingSheet } from './DoubtingSheet';
import { resolverBy, typedRate } from './forms';
import { RateFields } from './RateFields';

export function WagesSheet({ month, totals, onClose }: WagesMonth & { onClose: () => void }) {
  const { t } = useTranslation('books');
  const [format, money, lastRate] = [useFormat(), useMoney(), useLastRate()];
  const { submit } = useEdits();
  const categories = (useCategories().data ?? [])
    .filter(({ kind, archived }) => kind === 'expense' && !archived)
    .map(({ id, name }) => ({ value: id, label: name }));

  // The rate is for the total that is not in dollars, if there is one.
  const rated = totals.find(({ currency }) => currency !== baseCurrency) ?? totals[0];
  const currency = rated?.currency ?? baseCurrency;
  const usualDate = wagesDate(month, format.today());
  const note = t('wages.title', { month: format.month(month) });
  const form = useForm({
    resolver: resolverBy(({ rateWay }: z.input<WagesForm>) => wagesForm(currency, rateWay)),
    defaultValues: {
      amount: rated?.amount ?? '',
      categoryId: rated?.categoryId ?? '',
      date: usualDate,
      ...typedRate(lastRate),
    },
  });
  const { control } = form;

  async function book({ date, categoryId, rateToBase }: z.output<WagesForm>) {
    for (const total of totals) {
      const label = `${note}: ${money.show(total.amount, total.currency)}`;
      await submit(bookWages(label, total, { date, categoryId, rateToBase, note }));
    }
  }

  return (
    <DoubtingSheet
      title={note}
      submitLabel={t('wages.bookWages')}
      form={form}
      doubtsOf={({ date, rateToBase }) => [
        ...rateDoubts(rateToBase, currency, lastRate),
        ...(date === usualDate ? [] : dateDoubts(date, format.today())),
      ]}
      onSubmit={book}
      onClose={onClose}
    >
      <Text tone="secondary">{t('wages.hint')}</Text>
      {totals.map((total) => (
        <Fact
          key={total.id}
          label={t('wages.paidIn', { currency: money.currency(total.currency) })}
          value={money.show(total.amount, total.currency)}
        />
      ))}
      <FormProvider {...form}>
        <RateFields currency={currency} />
      </FormProvider>
      <SelectField
        control={control}
        name="categoryId"
        label={t('fields.categoryId')}
        options={categories}
      />
      <DateField control={control} name="date" label={t('fields.date')} />
    </DoubtingSheet>
  );
}
