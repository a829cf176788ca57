import type { Tokens } from '@ttpm/domain/accounts/schemas';
import { Refusal } from '@ttpm/domain/refusal';
import { api } from '@/services/api/api';
import { deviceName } from '@/services/device/about';
import { createPasskey, presentPasskey } from '@/services/device/passkeys';
import { beginSession, signInOptions } from './session';

/** Devices don't say reliably whether the user backed out or had no passkey, so both read alike. */
async function answerOf(asking: Promise<unknown>, failure: string) {
  const credential = await asking.catch(() => undefined);
  if (!credential) throw new Refusal(failure, 'The device gave no passkey.');
  return credential;
}

export async function addPasskey(): Promise<void> {
  const path = '/auth/passkey/register';
  const options = await api.call({ method: 'POST', path: `${path}/options` });
  const credential = await answerOf(createPasskey(options), 'passkey_not_made');
  await api.call({ method: 'POST', path, body: { credential, name: deviceName() } });
}

export async function signInWithPasskey(): Promise<void> {
  const path = '/auth/passkey/assert';
  const options = await api.callPublic({ method: 'POST', path: `${path}/options` });
  const credential = await answerOf(presentPasskey(options), 'passkey_not_used');
  const body = { credential, ...signInOptions() };
  await beginSession(await api.callPublic<Tokens>({ method: 'POST', path, body }));
}
