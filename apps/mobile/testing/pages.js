// The app's real routes, for tests that import `wholeApp` first.
import { serveDemo, until } from './wholeApp';
import './native/installed';
import { render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { Dimensions } from 'react-native';
import { signOut } from '@/services/account/session';

const folder = join(__dirname, '../app');
const files = readdirSync(folder, { recursive: true }).filter((file) => /\.tsx?$/.test(file));
const context = Object.assign((file) => require(join(folder, file)), {
  keys: () => files.map((file) => `./${file}`),
});

export const routes = files
  .filter((file) => !/_layout|\+native-intent/.test(file))
  .map((file) => `/${file}`.replace(/\/\(.+?\)|(\/index)?\.tsx$/g, '') || '/');

/** With no location, the router asks the system which link started the app. */
export const open = (location) => render(<ExpoRoot context={context} location={location} />);

export const shows = (text) => screen.getAllByText(text, { exact: false });
export const untilShown = (text) => until(() => shows(text));

/** Runs one demo server for a test file, and fills the result with its address and people. */
export function demoForTests() {
  const demo = {};
  beforeAll(async () => {
    Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
    const starting = serveDemo();
    files.forEach(context);
    Object.assign(demo, await starting);
  }, 300_000);

  beforeEach(() => {
    // Answers from a real server arrive when they will, outside any `act`.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    jest.spyOn(console, 'error').mockClear();
  });

  // Signing out closes the hub and stops the timers of the queue, the cache and the reminders.
  afterAll(async () => {
    await signOut();
    await demo.stop();
  });
  return demo;
}
