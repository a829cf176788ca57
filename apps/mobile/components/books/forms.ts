import { zodResolver } from '@hookform/resolvers/zod';
import { sayRate } from '@ttpm/domain/books/rates';
import { currenciesOf } from '@ttpm/domain/books/transactions';
import { groupDigits } from '@ttpm/domain/money/format';
import type { FieldValues, Resolver } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useMoney } from '@/hooks/money/useMoney';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';

/** Validates with a schema that depends on the form's own values, such as its currency. */
export function resolverBy<Values extends FieldValues, Output>(
  schemaOf: (values: Values) => z.ZodType<Output, Values>,
): Resolver<Values, unknown, Output> {
  return (values, context, options) => zodResolver(schemaOf(values))(values, context, options);
}

/** A form's starting rate, as its user would type it. */
export function typedRate(rateToBase: string | undefined) {
  const { rate, way } = rateToBase ? sayRate(rateToBase) : { rate: '', way: 'perDollar' as const };
  return { rateToBase: groupDigits(rate), rateWay: way };
}

export function useCurrencyOptions() {
  const money = useMoney();
  const { localCurrency } = useWorkspace();
  return currenciesOf(localCurrency).map((value) => ({ value, label: money.currency(value) }));
}

export function useKindOptions() {
  const { t } = useTranslation('books');
  return (['expense', 'income'] as const).map((value) => ({
    value,
    label: t(`values.type.${value}`),
  }));
}
