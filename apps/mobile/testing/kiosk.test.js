import { press, serveDemo, until } from './wholeApp';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, unlockAsync } from 'expo-screen-orientation';
import { getItemAsync } from 'expo-secure-store';
import { Text } from 'react-native';
import { KioskGate } from '@/components/kiosks/KioskGate';
import { AppRoot } from '@/components/shell/AppRoot';
import { beginSession } from '@/services/account/session';
import { api } from '@/services/api/api';
import { becomeKiosk } from '@/services/kiosks/conversion';
import { stopBeingKiosk } from '@/services/kiosks/pairing';
import { usePreferences } from '@/stores/preferences';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));
jest.mock('expo-screen-orientation', () => ({
  OrientationLock: { PORTRAIT_UP: 'upright' },
  lockAsync: jest.fn(async () => undefined),
  unlockAsync: jest.fn(async () => undefined),
}));

let demo;

beforeAll(async () => {
  demo = await serveDemo();
}, 300_000);
afterAll(() => demo.stop());

test('a phone becomes a kiosk that stays awake, turns, and keeps its credential in the keychain', async () => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  process.env.EXPO_PUBLIC_SERVER_URL = demo.url;
  render(
    <AppRoot>
      <KioskGate>
        <Text>The usual app</Text>
      </KioskGate>
    </AppRoot>,
  );
  await until(() => screen.getByText('The usual app'));
  await beginSession(demo.owner);
  const { orgId } = demo;
  const { id: employeeId } = await api.call('POST /employees', { orgId, name: 'Aa test cook' });
  await api.call('PUT /kiosk-access/:id/pin', { id: employeeId, pin: '4071' });
  const { id } = await api.call('POST /kiosks', { orgId, name: 'Test door' });
  const pairing = await api.call('POST /kiosks/:id/pair', { id });
  await becomeKiosk(pairing);
  // Anyone can type another server at the sign-in, which must never be sent the credential.
  usePreferences.setState({ serverUrl: 'http://127.0.0.1:0' });

  await press(/^Aa test cook, Not in/);
  for (const digit of '4071') await press(digit);
  await press('Check in');
  await until(() => screen.getByText('Checked in'));
  expect(screen.queryByText(/Saved here|manager/)).toBeNull();
  expect([activateKeepAwakeAsync, unlockAsync].map(({ mock }) => mock.calls.length)).toEqual([
    1, 1,
  ]);
  expect(await getItemAsync('kioskCredential')).toBe(pairing.credential);
  expect(await getItemAsync('refreshToken')).toBeNull();
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(stored)).not.toContain(pairing.credential);

  await stopBeingKiosk();
  await until(() => expect(lockAsync).toHaveBeenCalledWith('upright'));
  screen.getByText('The usual app');
  expect(deactivateKeepAwake).toHaveBeenCalled();
  expect(await getItemAsync('kioskCredential')).toBeNull();
}, 120_000);
