import { Refusal } from '@ttpm/domain/refusal';
import { z } from 'zod';
import type { Settings } from '../../settings';

/** Loaded on first use: its certificate parsers would slow every start of the server. */
export const loadWebAuthn = () => import('@simplewebauthn/server');

export const passkeyRefused = () =>
  new Refusal('passkey_refused', 'That passkey was not accepted. Try again, or use a code.');

export function refusePasskey(): never {
  throw passkeyRefused();
}

/** Passkeys belong to this host name, and stop working if it changes. */
export const domainOf = ({ publicUrl }: Settings) => new URL(publicUrl).hostname;

/** Browsers and iOS name the site as the origin. Android names the app's signing certificate. */
export function expectations(settings: Settings) {
  const androidOrigins = settings.androidFingerprints.map((fingerprint) => {
    const hash = Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url');
    return `android:apk-key-hash:${hash}`;
  });
  return {
    expectedRPID: domainOf(settings),
    expectedOrigin: [settings.publicUrl, ...settings.corsOrigins, ...androidOrigins],
  };
}

const clientData = z.object({ challenge: z.string().regex(/^[\w-]{1,200}$/) });

/** The challenge that a device says it answered. */
export function challengeOf({ clientDataJSON }: { clientDataJSON: string }): string {
  try {
    const answered: unknown = JSON.parse(Buffer.from(clientDataJSON, 'base64url').toString());
    return clientData.parse(answered).challenge;
  } catch {
    throw passkeyRefused();
  }
}
