import Constants from 'expo-constants';
import { impactAsync } from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import * as SecureStore from 'expo-secure-store';
import { deviceLanguage, deviceName, deviceTimeZone } from './about';
import { tapFeedback } from './haptics';
import { newId } from './ids';
import { defaultServerUrl } from './server';
import { readStoredJson } from './storedJson';
import { inOneTab } from './tabs';
import { vault } from './vault';
import { id } from '@ttpm/domain/fields';

jest.mock('expo-constants', () => ({}));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));
jest.mock('expo-haptics', () => ({
  impactAsync: jest.fn(async () => undefined),
  ImpactFeedbackStyle: { Light: 'light' },
}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

test.each([
  ['ar', 'Asia/Dubai', 'ar', 'Asia/Dubai'],
  ['ckb', null, 'en', 'Asia/Baghdad'],
])('a phone set to %s and %s gets %s and %s', (languageCode, timeZone, language, zone) => {
  getLocales.mockReturnValue([{ languageCode }]);
  getCalendars.mockReturnValue([{ timeZone }]);
  expect([deviceLanguage(), deviceTimeZone()]).toEqual([language, zone]);
});

test("the phone's name is cut to what the server takes, and left out when empty", () => {
  Constants.deviceName = 'x'.repeat(300);
  expect(deviceName()).toHaveLength(100);
  Constants.deviceName = '';
  expect(deviceName()).toBeUndefined();
});

test('a tap is felt lightly', () => {
  tapFeedback();
  expect(impactAsync).toHaveBeenCalledWith('light');
});

test('new ids differ, and the server takes them', () => {
  const ids = Array.from({ length: 200 }, newId);
  expect(new Set(ids.map((made) => id.parse(made))).size).toBe(200);
});

test("the server is the build's, or else the one beside Expo's, or else none", () => {
  delete process.env.EXPO_PUBLIC_SERVER_URL;
  expect(defaultServerUrl()).toBe('');
  Constants.expoConfig = { hostUri: 'laptop.local:8081' };
  process.env.EXPO_PUBLIC_DEV_API_PORT = '3000';
  expect(defaultServerUrl()).toBe('http://laptop.local:3000');
  process.env.EXPO_PUBLIC_SERVER_URL = 'https://work.example/';
  expect(defaultServerUrl()).toBe('https://work.example');
});

test('the refresh token is kept in the keychain, out of backups, and can be erased', async () => {
  const options = { keychainAccessible: 'this device only' };
  await vault.write('token');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('refreshToken', 'token', options);
  SecureStore.getItemAsync.mockResolvedValueOnce('token').mockResolvedValueOnce(null);
  expect([await vault.read(), await vault.read()]).toEqual(['token', undefined]);
  await vault.write(undefined);
  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('refreshToken', options);
});

test('a missing or damaged entry reads as nothing', () => {
  expect(['{"a":1}', '{"a"', null].map(readStoredJson)).toEqual([{ a: 1 }, undefined, undefined]);
});

test('a phone has no other tab to wait for', async () => {
  expect(await inOneTab('refresh', async () => 'done')).toBe('done');
});
