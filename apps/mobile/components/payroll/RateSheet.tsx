import { zodResolver } from '@hookform/resolvers/zod';
import { firstDayOf, monthOf } from '@ttpm/domain/calendar';
import { baseCurrency } from '@ttpm/domain/money/amounts';
import { checkCurrencyChanges, historyOf, rateOn } from '@ttpm/domain/payroll/rates';
import {
  payRateForm,
  type PayRate,
  type PayRateForm,
  type RateKind,
} from '@ttpm/domain/payroll/rateSchemas';
import { Refusal } from '@ttpm/domain/refusal';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { DateField, SegmentsField } from '@/components/forms/Fields';
import { FormSheet } from '@/components/forms/FormSheet';
import { AmountField } from '@/components/money/AmountField';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useRateEdits } from '@/hooks/payroll/usePayRates';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { useWording } from './explain';

export interface RateDraft {
  kind: RateKind;
  /** The entry that is being corrected. Without one, a new amount starts on a date. */
  rate?: PayRate;
}

interface Props extends RateDraft {
  employeeId: string;
  rates: PayRate[];
  onClose: () => void;
}

export function RateSheet({ employeeId, rates, kind, rate, onClose }: Props) {
  const { t, format, money } = useWording();
  const { localCurrency } = useWorkspace();
  const edits = useRateEdits(employeeId, kind);
  const [isRemoving, setRemoving] = useState(false);
  const salaries = historyOf(rates, 'salary');
  const today = format.today();
  const isFirst = !rate && historyOf(rates, kind).every(({ amount }) => !amount);
  const isFromTheStart = rate ? rate.startsOn === null : isFirst && kind === 'salary';
  const form = useForm({
    resolver: zodResolver(payRateForm),
    defaultValues: {
      amount: rate?.amount ?? '',
      currency: (rate ?? rateOn(salaries, today))?.currency ?? localCurrency,
      startsOn: isFromTheStart ? null : (rate?.startsOn ?? firstDayOf(monthOf(today))),
    },
  });
  const { control } = form;
  const currency = form.watch('currency');
  const currencies = [...new Set([localCurrency, baseCurrency])];

  function save(values: PayRateForm) {
    // Saving an empty form must not stop somebody's salary.
    const mayBeEmpty = kind === 'allowance' ? !isFirst : rate?.amount === null;
    if (!values.amount && !mayBeEmpty) throw new Refusal('amount_needed', 'Enter an amount.');
    if (kind === 'salary') {
      const others = salaries.filter((each) => each !== rate && each.startsOn !== values.startsOn);
      checkCurrencyChanges(historyOf([...others, { ...values, kind }], kind));
    }
    return rate ? edits.correct(rate, values) : edits.add(values);
  }

  return (
    <FormSheet
      title={t(`rates.${kind}.${rate ? 'correct' : isFirst ? 'set' : 'change'}`)}
      form={form}
      onSubmit={save}
      onClose={onClose}
    >
      <AmountField
        control={control}
        name="amount"
        label={t(`rates.${kind}.amount`)}
        currency={currency}
      />
      {currencies.length > 1 && (
        <SegmentsField
          control={control}
          name="currency"
          label={t('fields.currency')}
          options={currencies.map((value) => ({ value, label: money.currency(value) }))}
        />
      )}
      {!isFromTheStart && (
        <DateField control={control} name="startsOn" label={t('rates.fromWhen')} />
      )}
      <Text tone="secondary">{t(isFirst ? `rates.${kind}.firstHint` : `rates.${kind}.hint`)}</Text>
      {rate && (
        <Button
          kind="plain"
          tone="danger"
          label={t('rates.remove')}
          onPress={() => setRemoving(true)}
        />
      )}
      {rate && isRemoving && (
        <ConfirmSheet
          danger
          title={t('rates.removeTitle')}
          message={t('rates.removeMessage')}
          confirmLabel={t('rates.remove')}
          onConfirm={() => edits.remove(rate).then(onClose)}
          onClose={() => setRemoving(false)}
        />
      )}
    </FormSheet>
  );
}
