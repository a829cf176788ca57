import { pinLength } from '@ttpm/domain/kiosks/pins';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Directed, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, size, space } from '@/constants/theme';
import { useColors } from '@/hooks/ui/useColors';

const erase = 'erase';
const rows = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['', '0', erase],
];

interface Props {
  isBusy: boolean;
  onKey: () => void;
  /** Called with the last digit, after which the keypad holds nothing. */
  onEnter: (pin: string) => void;
}

/** Left to right in both languages, as every phone's is. */
export function Keypad({ isBusy, onKey, onEnter }: Props) {
  const { t } = useTranslation('kiosks');
  const colors = useColors();
  // Two quick taps may both arrive before the next draw.
  const digits = useRef('');
  const [count, setCount] = useState(0);

  function press(key: string) {
    const typed = key === erase ? digits.current.slice(0, -1) : digits.current + key;
    const isWhole = typed.length === pinLength;
    digits.current = isWhole ? '' : typed;
    setCount(digits.current.length);
    onKey();
    if (isWhole) onEnter(typed);
  }

  const filled = isBusy ? pinLength : count;
  const look = { backgroundColor: colors.card, borderColor: colors.border };
  return (
    <Directed direction="ltr" style={styles.pad}>
      <Row
        gap="lg"
        role="img"
        aria-label={t('door.digitsTyped', { number: filled })}
        style={styles.dots}
      >
        {Array.from({ length: pinLength }, (_, place) => (
          <View
            key={place}
            style={[
              styles.dot,
              { borderColor: colors.gold },
              place < filled && { backgroundColor: colors.gold },
            ]}
          />
        ))}
      </Row>
      {rows.map((keys) => (
        <Row key={keys.join()} style={styles.keys}>
          {keys.map((key) =>
            key ? (
              <Touchable
                key={key}
                aria-label={key === erase ? t('door.erase') : key}
                disabled={isBusy}
                onPress={() => press(key)}
                style={[styles.key, look]}
              >
                {key === erase ? (
                  <Icon name="delete" size={26} />
                ) : (
                  <Text variant="title">{key}</Text>
                )}
              </Touchable>
            ) : (
              <View key={key} style={[styles.key, styles.gap]} />
            ),
          )}
        </Row>
      ))}
    </Directed>
  );
}

const styles = StyleSheet.create({
  pad: { gap: space.sm, maxHeight: 420, minHeight: 256 },
  dots: { justifyContent: 'center', height: 36 },
  dot: { width: 18, height: 18, borderWidth: 2, borderRadius: radius.round },
  keys: { flex: 1, alignItems: 'stretch', minHeight: size.target },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.card,
  },
  gap: { opacity: 0 },
});
