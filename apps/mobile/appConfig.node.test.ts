import { execFile } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';

const packages = join(import.meta.dirname, '../../node_modules');

/** The native projects' settings, as Expo would write them. */
async function buildWith(settings) {
  const env = { PATH: process.env.PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings };
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [join(packages, 'expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { cwd: import.meta.dirname, env },
  );
  const { ios, android } = JSON.parse(stdout)._internal.modResults;
  const { manifest } = android.manifest;
  return { ios, android, manifest, application: manifest.application[0] };
}

/** Gradle merges these into the app's own manifest. */
const askedByLibraries = () =>
  readdirSync(packages)
    .map((name) => join(packages, name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap((file) => [...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*?"(.+?)"/g)])
    .map(([, name]) => name);

test.concurrent('a build asks only for what the app uses, and refuses plain HTTP', async () => {
  const { ios, android, manifest, application } = await buildWith({});
  const asked = new Set(askedByLibraries());
  for (const { $: permission } of manifest['uses-permission']) {
    asked[permission['tools:node'] === 'remove' ? 'delete' : 'add'](permission['android:name']);
  }
  expect([...asked].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    // On Android 9 and older, the picker opens the camera only with this too.
    'WRITE_EXTERNAL_STORAGE',
  ]);
  const reasons = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(reasons.sort()).toEqual([
    'NSCameraUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  expect(ios.entitlements).toEqual({});
  expect(Object.values(ios.infoPlist.NSAppTransportSecurity)).toEqual([false, false]);
  expect(application.$).toMatchObject({
    'android:usesCleartextTraffic': 'false',
    'android:allowBackup': 'false',
    // Without this, Android ignores the direction that the app gives its views.
    'android:supportsRtl': 'true',
  });
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '50',
  });
});

test.concurrent("a build for an HTTPS server opens that server's invite links", async () => {
  const { ios, application } = await buildWith({ EXPO_PUBLIC_SERVER_URL: 'https://work.example' });
  expect(ios.entitlements).toEqual({
    'com.apple.developer.associated-domains': [
      'webcredentials:work.example',
      'applinks:work.example',
    ],
  });
  const filters = application.activity[0]['intent-filter'];
  expect(filters.flatMap(({ data = [] }) => data.map(({ $ }) => $))).toEqual([
    { 'android:scheme': 'ttpm' },
    { 'android:scheme': 'https', 'android:host': 'work.example', 'android:pathPrefix': '/invite/' },
  ]);
  expect(application.$['android:usesCleartextTraffic']).toBe('false');
});

test.concurrent.each([
  { EXPO_PUBLIC_SERVER_URL: 'http://office.local:3000' },
  { ALLOW_PLAIN_HTTP: '1' },
])('%o allows plain HTTP', async (settings) => {
  const { ios, application } = await buildWith(settings);
  expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
  expect(application.$['android:usesCleartextTraffic']).toBe('true');
});
