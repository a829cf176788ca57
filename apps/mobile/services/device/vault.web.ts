import type { Vault } from '@/services/api/createClient';

/** The refresh token lives in an HttpOnly cookie, out of this code's reach. */
export const usesCookie = true;

export const vault: Vault = { read: async () => undefined, write: async () => undefined };
