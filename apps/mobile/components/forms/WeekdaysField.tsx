import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { brand, radius, size } from '@/constants/theme';
import { useColors } from '@/hooks/ui/useColors';
import { useFormat } from '@/hooks/ui/useFormat';
import { useWeekdayNames } from '@/hooks/ui/useWeekdayNames';
import { Labelled, type FieldProps } from './Fields';

export const week = [0, 1, 2, 3, 4, 5, 6];

/** Holds any number of weekdays, in order, where 0 is Sunday. The seven always share one line. */
export function WeekdaysField<Values extends FieldValues, Output>({
  control,
  name,
  ...labels
}: FieldProps<Values, Output>) {
  const format = useFormat();
  const colors = useColors();
  const shortNames = useWeekdayNames();
  const { field, fieldState } = useController({ control, name });
  const chosen: number[] = field.value;
  const toggle = (tapped: number) =>
    field.onChange(week.filter((day) => chosen.includes(day) !== (day === tapped)));
  return (
    <Labelled {...labels} fault={fieldState.error?.message}>
      <Row gap="none" role="group" aria-label={labels.label} style={styles.days}>
        {week.map((day) => {
          const isChosen = chosen.includes(day);
          const look = isChosen
            ? { backgroundColor: colors.button, borderColor: colors.button }
            : { backgroundColor: colors.page, borderColor: colors.border };
          return (
            <Touchable
              key={day}
              role="checkbox"
              aria-label={format.weekday(day)}
              aria-checked={isChosen}
              onPress={() => toggle(day)}
              style={[styles.day, look]}
            >
              <Text
                center
                variant={isChosen ? 'label' : 'caption'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                color={isChosen ? brand.white : colors.secondary}
              >
                {shortNames[day]}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  days: { gap: 2 },
  day: {
    flex: 1,
    minHeight: size.target,
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
