import { afterEach, describe, expect, test } from 'vitest';
import { makePasskey, registerPasskey } from '../../../testing/authenticator';
import { startServer } from '../../../testing/server';

const certificate = Buffer.alloc(32, 0xab);
const fingerprint = Array(32).fill('AB').join(':');
const server = await startServer({
  env: {
    APPLE_APP_IDS: 'ABCDE12345.com.example.app',
    ANDROID_PACKAGES: 'com.example.app',
    ANDROID_CERT_FINGERPRINTS: fingerprint.toLowerCase(),
  },
});
const bareServer = await startServer();
const { nobody } = server;
afterEach(() => server.setTime());

const challenge = () => nobody.post('/auth/passkey/assert/options');
const present = (credential, more) =>
  nobody.send('POST', '/auth/passkey/assert', { credential, ...more });
const signInWith = async (passkey, quirks) => present(passkey.get(await challenge(), quirks));
const refused = { status: 422, body: { code: 'passkey_refused' } };

async function personWithPasskey() {
  const [person, passkey] = [await server.signIn(), makePasskey()];
  const { body } = await registerPasskey(person, passkey);
  return { person, passkey, id: body.id };
}

describe('signing in with a passkey', () => {
  test('opens a session for its account, by token or by cookie', async () => {
    const { person, passkey } = await personWithPasskey();
    const { body } = await signInWith(passkey);
    expect(body).toMatchObject({ user: { email: person.email }, refreshToken: expect.any(String) });

    const inBrowser = await present(passkey.get(await challenge()), { useCookie: true });
    expect(inBrowser.headers.get('set-cookie')).toContain('HttpOnly');
    expect(await person.list('/passkeys')).toMatchObject([
      { name: 'Test phone', usedAt: expect.any(String) },
    ]);
  });

  test('takes each challenge once, and for five minutes', async () => {
    const { passkey } = await personWithPasskey();
    const answer = passkey.get(await challenge());
    const replies = await Promise.all([present(answer), present(answer)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 422]);

    const late = passkey.get(await challenge());
    server.setTime(Date.now() + 5 * 60_000);
    expect(await present(late)).toMatchObject(refused);
  });

  test("is refused for another site, an unlocked device or another key's signature", async () => {
    const { passkey } = await personWithPasskey();
    expect(await signInWith(passkey, { origin: 'https://example.org' })).toMatchObject(refused);
    expect(await signInWith(passkey, { verified: false })).toMatchObject(refused);
    expect(await signInWith(makePasskey())).toMatchObject(refused);
    const forged = { ...makePasskey().get(await challenge()), id: passkey.id, rawId: passkey.id };
    expect(await present(forged)).toMatchObject(refused);
  });

  test('is refused when the signature count falls back', async () => {
    const { passkey } = await personWithPasskey();
    expect((await signInWith(passkey, { counter: 7 })).status).toBe(200);
    expect(await signInWith(passkey, { counter: 6 })).toMatchObject(refused);
  });

  test('works from the Android app that the settings name', async () => {
    const { passkey } = await personWithPasskey();
    const origin = `android:apk-key-hash:${certificate.toString('base64url')}`;
    expect((await signInWith(passkey, { origin })).status).toBe(200);
  });

  test('stops when its holder, and nobody else, removes it', async () => {
    const { person, passkey, id } = await personWithPasskey();
    expect((await (await server.signIn()).send('DELETE', `/passkeys/${id}`)).status).toBe(404);
    await person.delete(`/passkeys/${id}`);
    expect(await signInWith(passkey)).toMatchObject(refused);
  });

  test.each(['clientDataJSON', 'authenticatorData', 'signature'])(
    'is refused with a garbled %s',
    async (part) => {
      const { passkey } = await personWithPasskey();
      const answer = passkey.get(await challenge());
      answer.response[part] = 'AAAA';
      expect(await present(answer)).toMatchObject(refused);
    },
  );
});

describe('adding a passkey', () => {
  test("needs a session, and that session's own challenge", async () => {
    const [person, other] = [await server.signIn(), await server.signIn()];
    const credential = makePasskey().create(await other.post('/auth/passkey/register/options'));
    const add = (by) => by.send('POST', '/auth/passkey/register', { credential });
    expect((await add(nobody)).status).toBe(401);
    expect(await add(person)).toMatchObject(refused);
  });

  test("never takes over another account's passkey", async () => {
    const { person, passkey } = await personWithPasskey();
    expect(await registerPasskey(await server.signIn(), passkey)).toMatchObject(refused);
    expect((await signInWith(passkey)).body.user.id).toBe(person.user.id);
  });

  test('tells the device which passkeys exist, and refuses unasked attestation', async () => {
    const { person, passkey } = await personWithPasskey();
    const options = await person.post('/auth/passkey/register/options');
    expect(options.excludeCredentials).toMatchObject([{ id: passkey.id }]);
    expect(await registerPasskey(person, makePasskey(), { format: 'tpm' })).toMatchObject(refused);
  });
});

test.each([
  ['apple-app-site-association', { webcredentials: { apps: ['ABCDE12345.com.example.app'] } }],
  [
    'assetlinks.json',
    [{ target: { package_name: 'com.example.app', sha256_cert_fingerprints: [fingerprint] } }],
  ],
])('/.well-known/%s comes from the settings', async (file, content) => {
  expect(await nobody.get(`/.well-known/${file}`)).toMatchObject(content);
  expect((await bareServer.nobody.send('GET', `/.well-known/${file}`)).status).toBe(404);
});
