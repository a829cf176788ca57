import { useController, type FieldValues } from 'react-hook-form';
import { Chip } from '@/components/ui/Choices';
import { Row } from '@/components/ui/Layout';
import { useFormat } from '@/hooks/ui/useFormat';
import { Labelled, type FieldProps } from './Fields';

export const week = [0, 1, 2, 3, 4, 5, 6];

/** Holds any number of weekdays, in order, where 0 is Sunday. */
export function WeekdaysField<Values extends FieldValues, Output>({
  control,
  name,
  ...labels
}: FieldProps<Values, Output>) {
  const format = useFormat();
  const { field, fieldState } = useController({ control, name });
  const chosen: number[] = field.value;
  const toggle = (tapped: number) =>
    field.onChange(week.filter((day) => chosen.includes(day) !== (day === tapped)));
  return (
    <Labelled {...labels} fault={fieldState.error?.message}>
      <Row wrap gap="xs" role="group" aria-label={labels.label}>
        {week.map((day) => (
          <Chip
            key={day}
            role="checkbox"
            label={format.weekday(day)}
            selected={chosen.includes(day)}
            onPress={() => toggle(day)}
          />
        ))}
      </Row>
    </Labelled>
  );
}
