import type { ValueInput } from '@ttpm/domain/books/formSchemas';
import { rateWayIsObvious, rateWays, readRateToBase, toBase } from '@ttpm/domain/books/rates';
import { baseCurrency } from '@ttpm/domain/money/amounts';
import { readAmount } from '@ttpm/domain/money/reading';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SegmentsField, TextField } from '@/components/forms/Fields';
import { Fact } from '@/components/ui/Card';
import { useMoney } from '@/hooks/money/useMoney';

/** The rate of an amount in the local currency, and what that makes in dollars as it is typed. */
export function RateFields({ currency }: { currency: string }) {
  const { t } = useTranslation('books');
  const money = useMoney();
  const { control } = useFormContext<ValueInput>();
  const [amount, rate, way] = useWatch({ control, name: ['amount', 'rateToBase', 'rateWay'] });
  if (currency === baseCurrency) return null;

  const { value } = readAmount(amount, currency);
  const { value: rateToBase } = readRateToBase(rate, currency, way);
  const isObvious = rateWayIsObvious(currency);
  return (
    <>
      <TextField
        control={control}
        name="rateToBase"
        label={t('fields.rateToBase')}
        hint={isObvious ? t('rate.eitherWay') : undefined}
        inputMode="decimal"
      />
      {!isObvious && (
        <SegmentsField
          control={control}
          name="rateWay"
          label={t('rate.way')}
          options={rateWays.map((one) => ({ value: one, label: t(`rate.${one}`, { currency }) }))}
        />
      )}
      <Fact
        label={t('rate.amountBase')}
        tone="gold"
        value={value && rateToBase ? money.show(toBase(value, rateToBase), baseCurrency) : '—'}
      />
    </>
  );
}
