import { requireOptionalNativeModule } from 'expo';

type Library = typeof import('react-native-passkeys');

/** The library throws when it is loaded without its native module, as in Expo Go. */
const library = () => require('react-native-passkeys') as Library;

export const canUsePasskeys = () =>
  requireOptionalNativeModule('ReactNativePasskeys') !== null && library().isSupported();

/** Both take the server's options, and give the device's answer or throw. */
export const createPasskey = (options: unknown) =>
  library().create(options as Parameters<Library['create']>[0]);

export const presentPasskey = (options: unknown) =>
  library().get(options as Parameters<Library['get']>[0]);
