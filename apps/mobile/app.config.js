const { createHash } = require('node:crypto');
const { readdirSync, readFileSync } = require('node:fs');
const { join } = require('node:path');
const { withEntitlementsPlist, withGradleProperties } = require('expo/config-plugins');

/** Reminders are local, so the app needs no right to push, which expo-notifications adds unasked. */
const withoutPush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** Android stops at 6 MB unless told. A cache in Arabic can fill that, leaving the queue no room. */
const withRoomToStore = (config) =>
  withGradleProperties(config, (mod) => {
    const key = 'AsyncStorage_db_size_in_MB';
    const others = mod.modResults.filter((line) => line.key !== key);
    return { ...mod, modResults: [...others, { type: 'property', key, value: '50' }] };
  });

/** Lets the app use a server's passkeys and open its invite links. */
function linksTo(host) {
  const inviteLinks = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: [{ scheme: 'https', host, pathPrefix: '/invite/' }],
  };
  return {
    ios: { associatedDomains: [`webcredentials:${host}`, `applinks:${host}`] },
    android: { intentFilters: [inviteLinks] },
  };
}

/** Lets an installed app tell whether its cache was written under the same contract. */
function hashDomain() {
  const folder = join(__dirname, '../../packages/domain/src');
  const files = readdirSync(folder, { recursive: true }).filter((file) => file.endsWith('.ts'));
  const hash = createHash('sha256');
  for (const file of files.sort()) hash.update(readFileSync(join(folder, file)));
  return hash.digest('hex').slice(0, 16);
}

// Adds to app.json what depends on the server that a build is made for.
module.exports = ({ config }) => {
  const server = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
  const links = server.startsWith('https://') ? linksTo(new URL(server).hostname) : {};
  const allowsPlainHttp = server.startsWith('http://') || process.env.ALLOW_PLAIN_HTTP === '1';
  const infoPlist = {
    ...config.ios?.infoPlist,
    NSAppTransportSecurity: {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: allowsPlainHttp,
    },
  };
  const forServer = {
    ...config,
    extra: { ...config.extra, domainHash: hashDomain() },
    ios: { ...config.ios, ...links.ios, infoPlist },
    android: { ...config.android, ...links.android },
    plugins: [
      ...config.plugins,
      ['expo-build-properties', { android: { usesCleartextTraffic: allowsPlainHttp } }],
    ],
  };
  return withRoomToStore(withoutPush(forServer));
};
