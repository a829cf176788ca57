import { randomUUID } from 'node:crypto';
import type { Passkey, PasskeyRegistration } from '@ttpm/domain/accounts/passkeySchemas';
import type { Deleted } from '@ttpm/domain/fields';
import { Refusal } from '@ttpm/domain/refusal';
import { announce, type ReadContext, type WriteContext } from '../../http/context';
import { notFound } from '../../http/errors';
import type { Settings } from '../../settings';
import { readUser } from '../users';
import { challengeLifeMs, keepChallenge, spendChallenge } from './challenges';
import {
  challengeOf,
  domainOf,
  expectations,
  loadWebAuthn,
  passkeyRefused,
  refusePasskey,
} from './webAuthn';

const maxPasskeys = 20;

export function listPasskeys({ db, actor }: ReadContext) {
  return db
    .selectFrom('passkeys')
    .select(['id', 'credentialId', 'name', 'createdAt', 'usedAt'])
    .where('userId', '=', actor.userId)
    .orderBy('createdAt')
    .execute();
}

function checkRoom(passkeys: unknown[]): void {
  if (passkeys.length < maxPasskeys) return;
  const message = `An account holds ${maxPasskeys} passkeys. Remove one first.`;
  throw new Refusal('too_many_passkeys', message, { most: maxPasskeys });
}

export async function offerRegistration(context: WriteContext, settings: Settings) {
  const { db, actor, now } = context;
  const user = await readUser(db, actor.userId);
  const passkeys = await listPasskeys(context);
  checkRoom(passkeys);
  const { generateRegistrationOptions } = await loadWebAuthn();
  const options = await generateRegistrationOptions({
    rpName: 'Team Task Payroll Manager',
    rpID: domainOf(settings),
    userID: new TextEncoder().encode(user.id),
    userName: user.email,
    userDisplayName: user.name || user.email,
    timeout: challengeLifeMs,
    excludeCredentials: passkeys.map(({ credentialId }) => ({ id: credentialId })),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  await keepChallenge(db, options.challenge, `add from ${actor.sessionId}`, now);
  return { ...options };
}

async function verify(
  credential: PasskeyRegistration['credential'],
  expectedChallenge: string,
  settings: Settings,
) {
  // No attestation was asked for, and checking a certificate would fetch the addresses in it.
  const { decodeAttestationObject, isoBase64URL } = await import('@simplewebauthn/server/helpers');
  const attestation = decodeAttestationObject(
    isoBase64URL.toBuffer(credential.response.attestationObject),
  );
  const selfAttested =
    attestation.get('fmt') === 'packed' && !attestation.get('attStmt').get('x5c');
  if (attestation.get('fmt') !== 'none' && !selfAttested) throw passkeyRefused();

  const { verifyRegistrationResponse } = await loadWebAuthn();
  const { registrationInfo } = await verifyRegistrationResponse({
    ...expectations(settings),
    expectedChallenge,
    response: { ...credential, clientExtensionResults: {} },
  });
  if (registrationInfo?.credential.id !== credential.id) throw passkeyRefused();
  return registrationInfo.credential;
}

export async function addPasskey(
  context: WriteContext,
  { credential, name }: PasskeyRegistration,
  settings: Settings,
): Promise<Passkey> {
  const { db, actor, now } = context;
  checkRoom(await listPasskeys(context));
  const challenge = challengeOf(credential.response);
  if (!(await spendChallenge(db, challenge, `add from ${actor.sessionId}`, now))) refusePasskey();
  const verified = await verify(credential, challenge, settings).catch(refusePasskey);

  announce(context, 'account', { holding: 'ownTasks' });
  return db
    .insertInto('passkeys')
    .values({
      id: randomUUID(),
      userId: actor.userId,
      credentialId: verified.id,
      publicKey: Buffer.from(verified.publicKey).toString('base64url'),
      counter: verified.counter,
      name,
      createdAt: now,
    })
    .onConflict((conflict) => conflict.column('credentialId').doNothing())
    .returning(['id', 'name', 'createdAt', 'usedAt'])
    .executeTakeFirstOrThrow(passkeyRefused);
}

export async function removePasskey(
  context: WriteContext,
  { id }: { id: string },
): Promise<Deleted> {
  await context.db
    .deleteFrom('passkeys')
    .where('id', '=', id)
    .where('userId', '=', context.actor.userId)
    .returning('id')
    .executeTakeFirstOrThrow(notFound);
  announce(context, 'account', { holding: 'ownTasks' });
  return { id, deleted: true };
}
