import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '@/components/ui/Layout';
import { Empty } from '@/components/ui/States';
import { space } from '@/constants/theme';
import { useKioskScreen, useOpenKiosk } from '@/hooks/kiosks/useOpenKiosk';
import { signOut } from '@/services/account/session';
import { stopBeingKiosk } from '@/services/kiosks/pairing';
import { useKiosk, type DevicePairing } from '@/stores/kiosk';
import { useSession } from '@/stores/session';
import { KioskHeader } from './KioskHeader';
import { ManagerSignIn } from './ManagerSignIn';
import { NameTiles } from './NameTiles';
import { Visit } from './Visit';

interface Props {
  pairing: DevicePairing;
}

function RunningKiosk({ pairing }: Props) {
  useKioskScreen();
  const kiosk = useOpenKiosk();
  const { left, right, bottom } = useSafeAreaInsets();
  const [visitorId, setVisitorId] = useState<string>();
  const [isLeaving, setLeaving] = useState(false);
  const visitor = useKiosk(({ people }) => people?.find(({ id }) => id === visitorId));
  const isSignedIn = useSession(({ user }) => user !== undefined);
  // A sign-in can still succeed after its screen was left.
  useEffect(() => {
    if (isSignedIn && !isLeaving) void signOut();
  }, [isSignedIn, isLeaving]);
  if (!kiosk) return null;
  if (isLeaving) {
    return <ManagerSignIn kiosk={kiosk} pairing={pairing} onBack={() => setLeaving(false)} />;
  }

  const place = pairing.kiosk;
  const insets = { paddingHorizontal: Math.max(left, right), paddingBottom: bottom };
  return (
    <Column grow gap="none">
      <KioskHeader kiosk={kiosk} place={place} isSmall={Boolean(visitor)} />
      <Column grow role="main" style={insets}>
        {visitor ? (
          <Visit
            kiosk={kiosk}
            person={visitor}
            timeZone={place.timeZone}
            onEnd={() => setVisitorId(undefined)}
          />
        ) : (
          <NameTiles
            kiosk={kiosk}
            timeZone={place.timeZone}
            onChoose={({ id, hasPin }) => {
              // A manager may have given them one a moment ago.
              if (!hasPin) void kiosk.sync();
              setVisitorId(id);
            }}
            onLeave={() => setLeaving(true)}
          />
        )}
      </Column>
    </Column>
  );
}

function SwitchedOff({ pairing }: Props) {
  const { t } = useTranslation(['kiosks', 'common']);
  return (
    <Column grow role="main" style={styles.centred}>
      <Empty
        icon="power"
        message={t('door.switchedOff', { name: pairing.kiosk.name })}
        action={{ label: t('common:account.signIn'), onPress: stopBeingKiosk }}
      />
    </Column>
  );
}

export function KioskApp({ pairing }: Props) {
  return pairing.isOn ? <RunningKiosk pairing={pairing} /> : <SwitchedOff pairing={pairing} />;
}

const styles = StyleSheet.create({ centred: { justifyContent: 'center', padding: space.lg } });
