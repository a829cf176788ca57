export interface AccountTables {
  secrets: { name: string; value: string };
  users: { id: string; email: string; name: string; phone: string | null; createdAt: string };
  signInCodes: { id: string; email: string; hash: string; triesLeft: number; createdAt: string };
  sessions: {
    id: string;
    userId: string;
    /** How many times the refresh token has rotated. */
    generation: number;
    deviceName: string | null;
    createdAt: string;
    refreshedAt: string;
  };
  passkeys: {
    id: string;
    userId: string;
    credentialId: string;
    publicKey: string;
    /** The device's count of signatures, which gives a cloned key away. Synced passkeys keep it at 0. */
    counter: number;
    name: string;
    createdAt: string;
    usedAt: string | null;
  };
  passkeyChallenges: { challenge: string; purpose: string; createdAt: string };
}
