import { counters, type Counter } from '@ttpm/domain/attendance/counters';
import type { GridRow } from '@ttpm/domain/attendance/schemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { withText } from '@/components/ui/textScale';
import { tones } from '@/constants/attendance';
import { radius, space, tint } from '@/constants/theme';
import { useColors } from '@/hooks/ui/useColors';

interface Props {
  rows: GridRow[];
  isPast: boolean;
  chosen: Counter | undefined;
  onChoose: (counter: Counter | undefined) => void;
}

export function GridCounters({ rows, isPast, chosen, onChoose }: Props) {
  const { t } = useTranslation('attendance');
  const colors = useColors();
  // "Not in yet" applies to today and "absent" to past days. The other one is hidden at zero.
  const hiddenAtZero = isPast ? 'not_in_yet' : 'absent';
  return (
    <Row wrap>
      {(Object.keys(counters) as Counter[]).map((counter) => {
        const count = rows.filter(counters[counter]).length;
        const isChosen = counter === chosen;
        if (counter === hiddenAtZero && count === 0 && !isChosen) return null;
        const color = colors[tones[counter]];
        const label = t(`states.${counter}`);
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
    </Row>
  );
}

const styles = StyleSheet.create({
  counter: {
    flexGrow: 1,
    flexBasis: withText(88),
    alignSelf: 'stretch',
    borderRadius: radius.card,
    borderWidth: 1,
    borderStartWidth: 4,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
});
