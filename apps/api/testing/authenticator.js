import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

const sha256 = (data) => createHash('sha256').update(data).digest();
const encode = (bytes) => Buffer.from(bytes).toString('base64url');
const flags = { present: 0x01, verified: 0x04, holdsKey: 0x40 };

/** One passkey in software, which answers as WebAuthn says a device does. */
export function makePasskey() {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const id = randomBytes(16);
  const credential = { id: encode(id), rawId: encode(id), type: 'public-key' };

  function answer(type, challenge, rpId, extraFlags, quirks) {
    const { origin = 'http://localhost:3000', counter = 0, verified = true } = quirks;
    const state = Buffer.from([flags.present | extraFlags | (verified ? flags.verified : 0)]);
    return {
      clientData: JSON.stringify({ type, challenge, origin }),
      header: Buffer.concat([sha256(rpId), state, Buffer.from([0, 0, 0, counter])]),
    };
  }

  function create({ challenge, rp }, quirks = {}) {
    const { clientData, header } = answer(
      'webauthn.create',
      challenge,
      rp.id,
      flags.holdsKey,
      quirks,
    );
    const { x, y } = publicKey.export({ format: 'jwk' });
    const coseKey = new Map([
      [1, 2],
      [3, -7],
      [-1, 1],
      [-2, Buffer.from(x, 'base64url')],
      [-3, Buffer.from(y, 'base64url')],
    ]);
    const model = Buffer.alloc(16);
    const keyData = [model, Buffer.from([0, id.length]), id, isoCBOR.encode(coseKey)];
    const attestation = new Map([
      ['fmt', quirks.format ?? 'none'],
      ['attStmt', new Map()],
      ['authData', Buffer.concat([header, ...keyData])],
    ]);
    const attestationObject = encode(isoCBOR.encode(attestation));
    return { ...credential, response: { clientDataJSON: encode(clientData), attestationObject } };
  }

  function get({ challenge, rpId }, quirks = {}) {
    const { clientData, header } = answer('webauthn.get', challenge, rpId, 0, quirks);
    const response = {
      clientDataJSON: encode(clientData),
      authenticatorData: encode(header),
      signature: encode(sign('sha256', Buffer.concat([header, sha256(clientData)]), privateKey)),
    };
    return { ...credential, response };
  }

  return { id: credential.id, create, get };
}

/** Adds a passkey to a signed-in client's account, and returns the server's answer. */
export async function registerPasskey(person, passkey, quirks) {
  const options = await person.post('/auth/passkey/register/options');
  const credential = passkey.create(options, quirks);
  return person.send('POST', '/auth/passkey/register', { credential, name: 'Test phone' });
}
