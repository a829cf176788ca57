import type { MailTables } from '../mail/tables';

export interface AccountTables extends MailTables {
  secrets: { name: string; value: string };
  users: { id: string; email: string; name: string; phone: string | null; createdAt: string };
  /** Codes that were sent and not used. */
  signInCodes: { id: string; email: string; hash: string; digits: number; createdAt: string };
  /** `address` is a keyed hash. */
  wrongGuesses: { id: string; address: string; createdAt: string };
  sessions: {
    id: string;
    userId: string;
    /** How many times the refresh token has rotated. */
    generation: number;
    /** The hash of the refresh token that was last traded in. */
    spentToken: string | null;
    /** When an access token from that trade was first used, which shows that its reply arrived. */
    receivedAt: string | null;
    /** Hashes of the tokens that the device may have held when the signing secret was replaced. */
    tokensAtUpgrade: string | null;
    deviceName: string | null;
    /** Null when it was opened with a mailed code. */
    openedBy: 'passkey' | null;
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
