// What the whole app needs around it to run under Jest against a real server.
import { timeoutManager } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

// Jest has no native networking, so Node's stands in.
jest.mock('axios', () => {
  const axios = jest.requireActual('../../../node_modules/axios/dist/node/axios.cjs');
  return axios.create({ adapter: 'http', proxy: false });
});
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});
jest.mock('expo-notifications', () => require('./native/notifications').library);
// With no layout to measure, FlashList would draw no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(844),
    measureFirstChildLayout: sized(844),
    measureItemLayout: sized(100),
  };
});

// SignalR then takes its React Native path, which sends the token as a header.
Object.defineProperty(process, 'release', { value: undefined });
globalThis.WebSocket = require('ws');

// Pictures are kept for half an hour, which Jest would wait out before it exits.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, ms) => setTimeout(callback, ms).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

// Hermes lacks these.
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete Intl.ListFormat;
delete Intl.DisplayNames;
delete Intl.Segmenter;
delete Intl.supportedValuesOf;

export const until = (check) => waitFor(check, { timeout: 20_000, interval: 100 });

export const press = async (name, role = 'button') =>
  fireEvent.press(await until(() => screen.getByRole(role, { name, disabled: false })));

export async function serveDemo() {
  const child = fork(join(__dirname, 'serveDemo.mjs'), { execArgv: ['--import', 'tsx'] });
  const exited = once(child, 'exit');
  const [demo] = await Promise.race([once(child, 'message'), exited]);
  if (!demo?.url) throw new Error('The demo server did not start.');
  return {
    ...demo,
    async stop() {
      child.kill();
      await exited;
    },
  };
}
