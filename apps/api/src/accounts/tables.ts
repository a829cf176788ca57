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
}
