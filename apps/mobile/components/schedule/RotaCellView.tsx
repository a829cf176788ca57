import type { ShiftInForce } from '@ttpm/domain/schedule/schemas';
import type { RotaCell } from '@ttpm/domain/schedule/week';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, size, tint, type Tone } from '@/constants/theme';
import type { IconName } from '@/constants/destinations';
import { stretches, useShiftWords } from '@/hooks/schedule/useShiftWords';
import { useColors } from '@/hooks/ui/useColors';
import { fillOf } from './shiftColors';

interface Props {
  cell: RotaCell;
  /** Whose day it is, and which, for screen readers. */
  name: string;
  color?: string;
  isWide: boolean;
  isChosen: boolean;
  onPress?: () => void;
}

const tones: Partial<Record<RotaCell['state'], Tone>> = { leave: 'leave', holiday: 'gold' };
const oneLine = { center: true, numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

function Corner({ icon, color, side }: { icon: IconName; color: string; side: 'start' | 'end' }) {
  return (
    <View style={[styles.corner, { backgroundColor: color, [side]: -2 }]}>
      <Icon name={icon} size={10} color={useColors().page} />
    </View>
  );
}

/** A narrow cell has room for the start over the end. A wide one adds the name, or the gap. */
function ShiftLines({ shift, isWide }: { shift: ShiftInForce; isWide: boolean }) {
  const [firstPart, secondPart] = stretches(shift);
  const line = { backgroundColor: useColors().text };
  return (
    <>
      <Text {...oneLine} variant="label">
        {isWide ? firstPart : shift.start}
      </Text>
      {secondPart && !isWide && <View style={[styles.split, line]} />}
      <Text
        {...oneLine}
        variant={isWide && secondPart ? 'label' : 'caption'}
        style={!isWide && styles.small}
      >
        {isWide ? (secondPart ?? shift.name) : shift.end}
      </Text>
    </>
  );
}

export function RotaCellView({ cell, name, color, isWide, isChosen, onPress }: Props) {
  const { t } = useTranslation('schedule');
  const colors = useColors();
  const words = useShiftWords();
  const { state, shift, shortRest, hasAskedLeave } = cell;
  const tone = tones[state];
  const inWords = [
    shift ? `${shift.name} ${words.hours(shift)}` : t(`states.${state}`),
    shortRest !== null && t('rota.restOf', { hours: words.length(shortRest) }),
    hasAskedLeave && t('rota.askedLeave'),
  ];
  const label = `${name}: ${inWords.filter(Boolean).join(' · ')}`;
  const style = [
    styles.cell,
    { backgroundColor: color ? fillOf(color) : tone && tint(colors[tone]) },
    { borderColor: isChosen ? colors.text : (color ?? (tone ? 'transparent' : colors.border)) },
    isWide && styles.wide,
    isChosen && styles.chosen,
  ];
  const content = (
    <>
      {shift ? (
        <ShiftLines shift={shift} isWide={isWide} />
      ) : (
        <Text {...oneLine} variant="caption" tone={tone ?? 'secondary'} style={styles.small}>
          {t(`cells.${state === 'shift' ? 'no_shift' : state}`)}
        </Text>
      )}
      {isChosen && <Corner icon="check" color={colors.text} side="start" />}
      {!isChosen && hasAskedLeave && <Corner icon="sun" color={colors.leave} side="start" />}
      {shortRest !== null && <Corner icon="moon" color={colors.warning} side="end" />}
    </>
  );
  return onPress ? (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChosen}
      onPress={onPress}
      style={style}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minWidth: 0,
    height: size.target,
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.control,
  },
  wide: { paddingHorizontal: 2 },
  chosen: { borderWidth: 2 },
  small: { fontSize: 11, lineHeight: 15 },
  split: { alignSelf: 'center', width: 16, height: 1 },
  corner: {
    position: 'absolute',
    top: -6,
    width: 15,
    height: 15,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
