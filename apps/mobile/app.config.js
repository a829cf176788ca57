// Adds to app.json what depends on the server that a build is made for.
module.exports = ({ config }) => {
  const server = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!server?.startsWith('https://')) return config;

  // Lets the app use that server's passkeys and open its invite links.
  const { hostname } = new URL(server);
  const inviteLinks = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: [{ scheme: 'https', host: hostname, pathPrefix: '/invite/' }],
  };
  return {
    ...config,
    ios: {
      ...config.ios,
      associatedDomains: [`webcredentials:${hostname}`, `applinks:${hostname}`],
    },
    android: { ...config.android, intentFilters: [inviteLinks] },
  };
};
