import { dayMs, hourMs, minuteMs } from '@ttpm/domain/calendar';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { newAddress, startMailingServer, times } from '../../testing/mailingServer';
import { runDueJobs } from '../jobs/schedule';
import { longCode, shortCode, unusedCodeCaps, wrongGuessCap } from './codeRules';
import { accountJobs } from './jobs';

const start = Date.UTC(2027, 2, 1);
const isShort = (code) => code.length === shortCode.digits;

/** Six digits that are none of the address's codes. */
function wrongGuess({ smtp, verify }, email) {
  let guess = 100_000;
  while (smtp.codesFor(email).includes(String(guess))) guess += 1;
  return verify(email, String(guess));
}

test('a year of guessing opens an account less than one time in a thousand', () => {
  const yearMs = 366 * dayMs;
  const [hourly, daily] = unusedCodeCaps;
  // The code that reaches a cap is long, so one fewer can be short.
  const shortCodesAtOnce = hourly.most - 1;
  const shortGuesses = wrongGuessCap.most * Math.ceil(yearMs / wrongGuessCap.withinMs);
  const byShort = (shortGuesses * shortCodesAtOnce) / 10 ** shortCode.digits;
  // Long codes have no limit on tries, so allow far more a second than a server can answer.
  const longGuesses = 100_000 * (yearMs / 1000);
  const byLong = (longGuesses * daily.most) / 10 ** longCode.digits;

  expect([shortGuesses, shortCodesAtOnce, byShort]).toEqual([65, 9, 0.000585]);
  expect(byShort + byLong).toBeLessThan(0.001);
});

test('six digits are tried five times in thirty days, whatever else happens', async () => {
  const server = await startMailingServer();
  const { smtp, ask, verify, setTime } = server;
  setTime(start);
  const { email } = await server.signIn();
  await ask(email);
  await times(3, () => wrongGuess(server, email));
  // Neither a sign-in, nor a new account, nor the daily job gives the tries back.
  await (await server.signIn(email)).delete('/account');
  setTime(start + 29 * dayMs);
  await runDueJobs(server.services, accountJobs);
  await ask(email);
  await times(40, () => wrongGuess(server, email));

  const guesses = await server.services.database.db
    .selectFrom('wrongGuesses')
    .selectAll()
    .execute();
  expect(guesses).toHaveLength(5);
  expect((await verify(email, smtp.codeFor(email))).body.code).toBe('wrong_code');
  await ask(email);
  expect(smtp.codeFor(email)).toMatch(/^\d{4}( \d{4}){4}$/);

  setTime(start + 30 * dayMs);
  await ask(email);
  expect(smtp.codeFor(email)).toMatch(/^\d{6}$/);
});

test('a long code outlasts any number of wrong tries, works once, and lasts a day', async () => {
  const server = await startMailingServer();
  const { smtp, ask, verify, setTime } = server;
  const email = newAddress();
  setTime(start);
  await ask(email);
  await times(5, () => wrongGuess(server, email));
  await times(2, () => ask(email));
  const [, inTime, late] = smtp.codesFor(email);
  await times(100, () => verify(email, '0'.repeat(20)));

  setTime(start + dayMs - 1);
  await runDueJobs(server.services, accountJobs);
  expect((await verify(email, `\u200e${inTime}`)).status).toBe(200);
  expect((await verify(email, inTime)).status).toBe(422);
  setTime(start + dayMs);
  expect((await verify(email, late)).status).toBe(422);
});

test('an address gets ten unused codes an hour and twenty a day, and all stay usable', async () => {
  const { smtp, ask, verify, setTime } = await startMailingServer();
  const email = newAddress();
  for (const [hours, mailed] of [
    [0, 10],
    [1, 20],
    [23, 20],
    [24, 30],
  ]) {
    setTime(start + hours * hourMs);
    await times(25, () => ask(email));
    expect(smtp.codesFor(email)).toHaveLength(mailed);
  }
  const live = smtp.codesFor(email).slice(20);
  expect(live.filter(isShort)).toHaveLength(9);
  for (const code of live) expect((await verify(email, code)).status).toBe(200);
});

test('ten requests and five wrong guesses lock nobody out, on one device or the next', async () => {
  const server = await startMailingServer();
  const { email } = await server.signIn();
  for (let device = 0; device < 3; device += 1) {
    for (let request = 0; request < 10; request += 1) await server.ask(email);
    await times(5, () => wrongGuess(server, email));
    expect((await server.signIn(email)).user.email).toBe(email);
  }
});

test("whatever a stranger does and when, the mailbox's newest code lets its holder in", async () => {
  const server = await startMailingServer();
  const round = fc.record({
    requests: fc.nat(12),
    guesses: fc.nat(6),
    minutes: fc.constantFrom(0, 9, 11, 59, 61, 23 * 60 + 59),
    signsIn: fc.boolean(),
  });
  const attacks = fc.sample(fc.array(round, { minLength: 4, maxLength: 5 }), {
    seed: 2027,
    numRuns: 12,
  });
  let now = start;
  for (const attack of attacks) {
    const email = newAddress();
    for (const { requests, guesses, minutes, signsIn } of attack) {
      server.setTime(now);
      const before = server.smtp.inbox.length;
      await times(requests, () => server.ask(email));
      // Requests that are sent together may arrive in any order, so the long codes are put last.
      const arrived = server.smtp.inbox.splice(before);
      server.smtp.inbox.push(...arrived.sort((a, b) => a.raw.length - b.raw.length));
      await times(guesses, () => wrongGuess(server, email));
      server.setTime((now += minutes * minuteMs));
      if (signsIn) expect((await server.signIn(email)).user.email).toBe(email);
    }
  }
});
