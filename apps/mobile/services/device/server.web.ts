/** The page talks to the server that served it. */
export const canChooseServer = false;

export function defaultServerUrl(): string {
  const devPort = process.env.EXPO_PUBLIC_DEV_API_PORT;
  return __DEV__ && devPort ? `http://${location.hostname}:${devPort}` : location.origin;
}
