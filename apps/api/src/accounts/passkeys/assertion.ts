import type { PasskeyAssertion } from '@ttpm/domain/accounts/passkeySchemas';
import type { Services } from '../../services';
import { challengeLifeMs, keepChallenge, spendChallenge } from './challenges';
import {
  challengeOf,
  domainOf,
  expectations,
  loadWebAuthn,
  passkeyRefused,
  refusePasskey,
} from './webAuthn';

/** Names no account: the device offers its own passkeys, so nobody learns who has one. */
export async function offerSignIn({ database, settings, clock }: Services) {
  const { generateAuthenticationOptions } = await loadWebAuthn();
  const options = await generateAuthenticationOptions({
    rpID: domainOf(settings),
    userVerification: 'required',
    timeout: challengeLifeMs,
  });
  const now = new Date(clock()).toISOString();
  await database.write((db) => keepChallenge(db, options.challenge, 'sign in', now));
  return { ...options };
}

/** The id of the user whose passkey answered a live challenge. */
export async function checkPasskey(
  { database, settings, clock }: Services,
  credential: PasskeyAssertion['credential'],
): Promise<string> {
  const now = new Date(clock()).toISOString();
  const challenge = challengeOf(credential.response);
  if (!(await database.write((db) => spendChallenge(db, challenge, 'sign in', now)))) {
    throw passkeyRefused();
  }
  const passkey = await database.db
    .selectFrom('passkeys')
    .selectAll()
    .where('credentialId', '=', credential.id)
    .executeTakeFirstOrThrow(passkeyRefused);

  const { verifyAuthenticationResponse } = await loadWebAuthn();
  const { verified, authenticationInfo } = await verifyAuthenticationResponse({
    ...expectations(settings),
    expectedChallenge: challenge,
    response: { ...credential, clientExtensionResults: {} },
    credential: {
      id: passkey.credentialId,
      publicKey: new Uint8Array(Buffer.from(passkey.publicKey, 'base64url')),
      counter: passkey.counter,
    },
  }).catch(refusePasskey);
  if (!verified) throw passkeyRefused();

  const { userId } = await database.write((db) =>
    db
      .updateTable('passkeys')
      .set({ counter: authenticationInfo.newCounter, usedAt: now })
      .where('id', '=', passkey.id)
      .returning('userId')
      .executeTakeFirstOrThrow(passkeyRefused),
  );
  return userId;
}
