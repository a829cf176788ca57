import { minuteMs } from '@ttpm/domain/calendar';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SignInScreen } from '@/components/account/SignInScreen';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Skeleton } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { brand, palettes, space } from '@/constants/theme';
import { useTimeout } from '@/hooks/kiosks/useTimeout';
import { ColorsContext } from '@/hooks/ui/useColors';
import { problemOf } from '@/services/api/ApiError';
import { switchOffHere } from '@/services/kiosks/conversion';
import type { OpenKiosk } from '@/services/kiosks/openKiosk';
import { describeError } from '@/services/language/i18n';
import type { DevicePairing } from '@/stores/kiosk';
import { useSession } from '@/stores/session';
import { showToast } from '@/stores/toast';

/** Long enough for a code to arrive by mail. */
const giveUpMs = 5 * minuteMs;

interface Props {
  kiosk: OpenKiosk;
  pairing: DevicePairing;
  onBack: () => void;
}

/** The way out of a kiosk, on the device itself. */
export function ManagerSignIn({ kiosk, pairing, onBack }: Props) {
  const { t } = useTranslation('kiosks');
  const { top } = useSafeAreaInsets();
  const isSignedIn = useSession(({ user }) => user !== undefined);
  useTimeout(onBack, isSignedIn ? undefined : giveUpMs);

  const switchOff = useEffectEvent(async () => {
    try {
      await kiosk.sync();
      await switchOffHere(pairing);
    } catch (error) {
      showToast(problemOf(error).status === 403 ? t('door.managersOnly') : describeError(error));
      onBack();
    }
  });
  useEffect(() => {
    if (isSignedIn) void switchOff();
  }, [isSignedIn]);

  if (isSignedIn) return <Skeleton />;
  return (
    <Column grow gap="none">
      <ColorsContext value={palettes.dark}>
        <Row role="banner" style={[styles.bar, { paddingTop: top + space.sm }]}>
          <Text grow>{t('door.signInToStop')}</Text>
          <Button kind="tinted" tone="text" label={t('door.backToKiosk')} onPress={onBack} />
        </Row>
      </ColorsContext>
      <SignInScreen />
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: brand.navy, paddingHorizontal: space.lg, paddingBottom: space.sm },
});
