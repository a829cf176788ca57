import type { KioskPlace } from '@ttpm/domain/kiosks/schemas';
import { wallTime } from '@ttpm/domain/zones';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { brand, palettes, space } from '@/constants/theme';
import { ColorsContext } from '@/hooks/ui/useColors';
import { useFormat } from '@/hooks/ui/useFormat';
import { useIsRtl } from '@/hooks/ui/useIsRtl';
import type { OpenKiosk } from '@/services/kiosks/openKiosk';
import { usePreferences } from '@/stores/preferences';

interface Props {
  kiosk: OpenKiosk;
  place: KioskPlace;
  /** Makes room for the keypad. */
  isSmall: boolean;
}

/** The server's time in the organization's zone, whatever the device is set to. */
function Clock({ kiosk, place, isSmall }: Props) {
  const format = useFormat();
  const [nowMs, setNowMs] = useState(kiosk.nowMs);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(kiosk.nowMs()), 1000);
    return () => clearInterval(timer);
  }, [kiosk]);
  const { date, time } = wallTime(nowMs, place.timeZone);
  return (
    <Row grow gap="md">
      <Text
        variant="title"
        color={brand.gold}
        maxFontSizeMultiplier={1}
        style={isSmall ? styles.smallClock : styles.clock}
      >
        {time}
      </Text>
      <Column grow gap="none">
        <Text role="heading" aria-level={1} variant="strong" numberOfLines={1}>
          {place.name}
        </Text>
        <Text variant="caption" color={brand.caption} numberOfLines={1}>
          {format.day(date)}
        </Text>
      </Column>
    </Row>
  );
}

export function KioskHeader(props: Props) {
  const { t } = useTranslation();
  const { top, left, right } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isCramped = width < 360 || height < 500;
  const otherLanguage = useIsRtl() ? 'en' : 'ar';
  const insets = {
    paddingTop: top + space.xs,
    paddingHorizontal: Math.max(left, right) + space.lg,
  };
  return (
    <ColorsContext value={palettes.dark}>
      <Row role="banner" style={[styles.header, insets]}>
        <Clock {...props} isSmall={props.isSmall || isCramped} />
        <Button
          kind="tinted"
          tone="text"
          label={t(`values.language.${otherLanguage}`)}
          onPress={() => usePreferences.setState({ language: otherLanguage })}
        />
      </Row>
    </ColorsContext>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: brand.navy, paddingBottom: space.xs },
  clock: { fontSize: 52, lineHeight: 84, flexShrink: 0 },
  smallClock: { fontSize: 32, lineHeight: 48, flexShrink: 0 },
});
