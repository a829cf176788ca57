import Constants from 'expo-constants';

export const canChooseServer = true;

/** The address built into the app. In development, the API beside the Expo server. */
export function defaultServerUrl(): string {
  const devHost = Constants.expoConfig?.hostUri?.split(':')[0];
  const devPort = process.env.EXPO_PUBLIC_DEV_API_PORT;
  const builtIn = process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/+$/, '');
  return builtIn || (devHost && devPort ? `http://${devHost}:${devPort}` : '');
}
