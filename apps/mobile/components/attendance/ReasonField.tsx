import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type FieldProps } from '@/components/forms/Fields';
import { Chip, ChipRow } from '@/components/ui/Choices';
import { Column } from '@/components/ui/Layout';

const commonReasons = {
  correction: ['paper', 'forgot', 'noPhone', 'elsewhere', 'mistake'],
  request: ['forgot', 'noPhone', 'elsewhere', 'mistake'],
  excuse: ['toldUs', 'traffic', 'unwell', 'family'],
} as const;

type Props<Values extends FieldValues, Output> = Pick<
  FieldProps<Values, Output>,
  'control' | 'name'
> & {
  offers: keyof typeof commonReasons;
};

/** A reason that is typed, or chosen from the common ones. */
export function ReasonField<Values extends FieldValues, Output>({
  offers,
  ...controlled
}: Props<Values, Output>) {
  const { t } = useTranslation('attendance');
  const { field } = useController(controlled);
  return (
    <Column gap="xs">
      <TextField {...controlled} label={t('fields.reason')} />
      <ChipRow>
        {commonReasons[offers].map((key) => {
          const reason = t(`reasons.${key}`);
          return (
            <Chip
              key={key}
              label={reason}
              selected={field.value === reason}
              onPress={() => field.onChange(reason)}
            />
          );
        })}
      </ChipRow>
    </Column>
  );
}
