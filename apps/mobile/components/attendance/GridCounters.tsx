import { counters, type Counter } from '@ttpm/domain/attendance/counters';
import type { GridRow } from '@ttpm/domain/attendance/sheets';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChipRow } from '@/components/ui/Choices';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { withText } from '@/components/ui/textScale';
import { tones } from '@/constants/attendance';
import { radius, space, tint } from '@/constants/theme';
import { useColors } from '@/hooks/ui/useColors';

interface Props {
  rows: GridRow[];
  chosen: Counter | undefined;
  onChoose: (counter: Counter | undefined) => void;
}

const alwaysShown: Counter[] = ['working', 'on_break', 'late', 'missing'];

export function GridCounters({ rows, chosen, onChoose }: Props) {
  const { t } = useTranslation('attendance');
  const colors = useColors();
  return (
    <ChipRow>
      {(Object.keys(counters) as Counter[]).map((counter) => {
        const count = rows.filter(counters[counter]).length;
        const isChosen = counter === chosen;
        if (!alwaysShown.includes(counter) && count === 0 && !isChosen) return null;
        const color = colors[tones[counter]];
        const label = t(`counters.${counter}`);
        return (
          <Touchable
            key={counter}
            role="checkbox"
            aria-checked={isChosen}
            aria-label={`${label}: ${count}`}
            onPress={() => onChoose(isChosen ? undefined : counter)}
            style={[
              styles.counter,
              { backgroundColor: colors.card, borderColor: colors.border, borderStartColor: color },
              isChosen && { backgroundColor: tint(color), borderColor: color },
            ]}
          >
            <Text variant="heading" tone={count > 0 ? 'text' : 'secondary'}>
              {count}
            </Text>
            <Text variant="caption" tone={isChosen ? 'text' : 'secondary'}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  counter: {
    minWidth: withText(72),
    borderRadius: radius.card,
    borderWidth: 1,
    borderStartWidth: 4,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
  },
});
