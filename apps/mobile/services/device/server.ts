import Constants from 'expo-constants';

export const canChooseServer = true;

/** The address built into the app. In development, the API beside the Expo server. */
export function defaultServerUrl(): string {
  const devHost = Constants.expoConfig?.hostUri?.split(':')[0];
  const devPort = process.env.EXPO_PUBLIC_DEV_API_PORT;
  return (
    process.env.EXPO_PUBLIC_SERVER_URL ?? (devHost && devPort ? `http://${devHost}:${devPort}` : '')
  );
}
