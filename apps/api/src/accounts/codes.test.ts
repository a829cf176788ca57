import { randomUUID } from 'node:crypto';
import { afterEach, describe, expect, test } from 'vitest';
import { startServer } from '../../testing/server';

const server = await startServer();
const { nobody } = server;
afterEach(() => server.setTime());

const newAddress = () => `${randomUUID()}@example.com`;
const ask = (email) => nobody.send('POST', '/auth/otp/request', { email });
const verify = async (email, code) =>
  (await nobody.send('POST', '/auth/otp/verify', { email, code })).status;
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

async function codeFor(email = newAddress()) {
  await ask(email);
  return { email, code: server.lastCode(email) };
}

describe('a sign-in code', () => {
  test('is asked for with the same answer, whether or not the account exists', async () => {
    const { email } = await server.signIn();
    expect((await ask(email)).body).toEqual({ ok: true });
    expect((await ask(newAddress())).body).toEqual({ ok: true });
  });

  test('is stored only as a keyed hash', async () => {
    const { email, code } = await codeFor();
    const { id, ...row } = await server.services.database.db
      .selectFrom('signInCodes')
      .selectAll()
      .where('email', '=', email)
      .executeTakeFirstOrThrow();
    expect(row.hash).toMatch(/^[\w-]{43}$/);
    expect(Object.values(row)).not.toContain(code);
  });

  test('works once, also when sent twice at the same moment', async () => {
    const { email, code } = await codeFor();
    expect((await Promise.all([verify(email, code), verify(email, code)])).sort()).toEqual([
      200, 422,
    ]);
    expect(await verify(email, code)).toBe(422);
  });

  test('works only for its own address', async () => {
    const { code } = await codeFor();
    expect(await verify(newAddress(), code)).toBe(422);
  });

  test('lasts ten minutes', async () => {
    server.setTime('2027-03-01T09:00:00Z');
    const [inTime, late] = [await codeFor(), await codeFor()];
    server.setTime('2027-03-01T09:09:59Z');
    expect(await verify(inTime.email, inTime.code)).toBe(200);
    server.setTime('2027-03-01T09:10:00Z');
    expect(await verify(late.email, late.code)).toBe(422);
  });

  test.each([
    [4, 200],
    [5, 422],
  ])('after %i wrong tries answers %i', async (tries, status) => {
    const { email, code } = await codeFor();
    await Promise.all(Array.from({ length: tries }, () => verify(email, otherThan(code))));
    expect(await verify(email, code)).toBe(status);
  });

  test('stays usable when another is asked for', async () => {
    const first = await codeFor();
    const second = await codeFor(first.email);
    expect(await verify(first.email, first.code)).toBe(200);
    expect(await verify(second.email, second.code)).toBe(200);
  });

  test('is read in Arabic digits with a space, for an address in any case', async () => {
    const { email, code } = await codeFor();
    const arabic = code.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);
    const typed = `${arabic.slice(0, 3)} ${arabic.slice(3)}`;
    expect(await verify(` ${email.toUpperCase()} `, typed)).toBe(200);
  });
});

describe('requests for codes', () => {
  test('are not capped while codes are only printed', async () => {
    const email = newAddress();
    await Promise.all(Array.from({ length: 25 }, () => ask(email)));
    const lines = server.outbox.filter(({ to }) => to === email).map((mail) => mail.terminalLine);
    expect(lines).toHaveLength(25);
    expect(await verify(email, lines.at(-1).split(': ')[1])).toBe(200);
  });

  test('let a hundred people behind one IP address sign in together', async () => {
    const people = await Promise.all(Array.from({ length: 100 }, () => server.signIn()));
    expect(new Set(people.map(({ user }) => user.id)).size).toBe(100);
  });
});
