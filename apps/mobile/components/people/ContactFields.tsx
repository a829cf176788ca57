import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type FieldProps } from '@/components/forms/Fields';

type Props<Values extends FieldValues, Output> = Omit<FieldProps<Values, Output>, 'label'> & {
  autoFocus?: boolean;
};

/** Someone else's address, so the device's own is not offered. */
export function EmailField<Values extends FieldValues, Output>(props: Props<Values, Output>) {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      label={t('fields.email')}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
    />
  );
}

export function NameField<Values extends FieldValues, Output>(props: Props<Values, Output>) {
  const { t } = useTranslation();
  return (
    <TextField {...props} label={t('fields.name')} autoCapitalize="words" autoComplete="off" />
  );
}
