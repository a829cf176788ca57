import Constants from 'expo-constants';

/** Changes whenever the contract may have. A development build reloads its code, so it has none. */
export const buildId = (): string | undefined =>
  __DEV__ ? undefined : Constants.expoConfig?.extra?.domainHash;
