import { wallTime } from '@ttpm/domain/zones';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/theme';
import { useIsSettled } from '@/hooks/kiosks/useTimeout';
import type { ReceiptStep } from '@/hooks/kiosks/useVisit';

interface Props {
  name: string;
  receipt: ReceiptStep;
  timeZone: string;
  onEnd: () => void;
}

/** A tap anywhere on it lets the next person start. */
export function Receipt({ name, receipt: { kind, at, outcome }, timeZone, onEnd }: Props) {
  const { t } = useTranslation('kiosks');
  const isSettled = useIsSettled();
  const isCounted = outcome === 'counted';
  const tone = isCounted ? 'good' : 'warning';
  return (
    <Touchable onPress={() => isSettled && onEnd()} style={styles.page}>
      <Column role="alert" gap="xs" style={styles.lines}>
        <Icon name={isCounted ? 'check-circle' : 'clock'} size={56} tone={tone} />
        <Text center variant="heading">
          {name}
        </Text>
        <Text center variant="title" tone={tone}>
          {t(`door.done.${kind}`)}
        </Text>
        <Text center variant="title" tone="gold" maxFontSizeMultiplier={1} style={styles.time}>
          {wallTime(at, timeZone).time}
        </Text>
        {!isCounted && (
          <Text center variant="cardTitle" tone="secondary">
            {t(`door.outcomes.${outcome}`)}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', padding: space.lg },
  lines: { alignItems: 'center' },
  time: { fontSize: 72, lineHeight: 92 },
});
