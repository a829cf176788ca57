import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { addNetworkStateListener } from 'expo-network';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { openKiosk, type OpenKiosk } from '@/services/kiosks/openKiosk';
import { allowTurning } from '@/services/kiosks/turning';
import { useKiosk } from '@/stores/kiosk';

/** A kiosk may not join the hub, whose events say more than it needs. So it asks this often. */
const syncEveryMs = 30_000;
const awakeTag = 'kiosk';
const ignore = () => undefined;

/** Keeps the screen on, and lets it turn. Where a device can do neither, the kiosk still works. */
export function useKioskScreen(): void {
  useEffect(() => {
    const keepAwake = () => void activateKeepAwakeAsync(awakeTag).catch(ignore);
    keepAwake();
    allowTurning(true).catch(ignore);
    // A browser lets the screen go whenever its page is hidden.
    const changes = AppState.addEventListener(
      'change',
      (state) => state === 'active' && keepAwake(),
    );
    return () => {
      changes.remove();
      deactivateKeepAwake(awakeTag).catch(ignore);
      allowTurning(false).catch(ignore);
    };
  }, []);
}

/** Runs this device's kiosk for as long as the caller is on screen. Nothing, until storage is read. */
export function useOpenKiosk(): OpenKiosk | undefined {
  const [kiosk, setKiosk] = useState<OpenKiosk>();
  const [failure, setFailure] = useState<unknown>();

  useEffect(() => {
    const { pairing } = useKiosk.getState();
    if (pairing) openKiosk(pairing).then(setKiosk, setFailure);
  }, []);

  useEffect(() => {
    if (!kiosk) return;
    void kiosk.sync();
    const timer = setInterval(kiosk.sync, syncEveryMs);
    const network = addNetworkStateListener(({ isConnected }) => {
      if (isConnected === false) useKiosk.setState({ isOnline: false });
      else if (!useKiosk.getState().isOnline) void kiosk.sync();
    });
    const front = AppState.addEventListener('change', (state) => {
      kiosk.setInFront(state === 'active');
      if (state === 'active') void kiosk.sync();
    });
    return () => {
      clearInterval(timer);
      network.remove();
      front.remove();
      kiosk.close();
    };
  }, [kiosk]);

  if (failure) throw failure;
  return kiosk;
}
