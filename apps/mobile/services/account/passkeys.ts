import { Refusal } from '@ttpm/domain/refusal';
import { api } from '@/services/api/api';
import { deviceName } from '@/services/device/about';
import { createPasskey, presentPasskey } from '@/services/device/passkeys';
import { beginSession, signInOptions } from './session';

/** Devices don't say reliably whether the user backed out or had no passkey, so both read alike. */
async function answerOf<Answer>(asking: Promise<Answer | null>, failure: string) {
  const credential = await asking.catch((error) => {
    // The library turns away an iPhone that has only a passcode.
    if (!/Biometrics must be enabled/.test(String(error))) return undefined;
    throw new Refusal('passkey_needs_biometrics', 'The device has no Face ID or Touch ID set up.');
  });
  if (!credential) throw new Refusal(failure, 'The device gave no passkey.');
  return credential;
}

export async function addPasskey(): Promise<void> {
  const options = await api.call('POST /auth/passkey/register/options');
  const credential = await answerOf(createPasskey(options), 'passkey_not_made');
  await api.call('POST /auth/passkey/register', { credential, name: deviceName() });
}

export async function signInWithPasskey(): Promise<void> {
  const options = await api.callPublic('POST /auth/passkey/assert/options');
  const credential = await answerOf(presentPasskey(options), 'passkey_not_used');
  const body = { credential, ...signInOptions() };
  await beginSession(await api.callPublic('POST /auth/passkey/assert', body));
}
