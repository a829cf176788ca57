import { decimalsOf } from '@ttpm/domain/money/amounts';
import { readAmount } from '@ttpm/domain/money/reading';
import { useWatch, type FieldValues } from 'react-hook-form';
import { TextField, type FieldProps } from '@/components/forms/Fields';
import { useMoney } from '@/hooks/money/useMoney';

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output> & {
  currency: string;
  autoFocus?: boolean;
};

/**
 * Holds the text as typed, for a field from `money/schemas` to read. Unless it is given a hint, it
 * shows below how the text is understood.
 */
export function AmountField<Values extends FieldValues, Output>({
  currency,
  hint,
  ...field
}: Props<Values, Output>) {
  const money = useMoney();
  const typed: unknown = useWatch({ control: field.control, name: field.name });
  const { value } = readAmount(typeof typed === 'string' ? typed : '', currency);
  return (
    <TextField
      {...field}
      hint={hint ?? (value === undefined ? money.currency(currency) : money.show(value, currency))}
      inputMode={decimalsOf(currency) === 0 ? 'numeric' : 'decimal'}
      autoCorrect={false}
    />
  );
}
