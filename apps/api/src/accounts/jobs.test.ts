import { dayMs } from '@ttpm/domain/calendar';
import { expect, test } from 'vitest';
import { tablesHolding } from '../../testing/database';
import { newAddress, startMailingServer } from '../../testing/mailingServer';
import { accountJobs } from './jobs';

async function startWithOneOfEach(time) {
  const server = await startMailingServer();
  server.setTime(time);
  const [person, guessedAt] = [await server.signIn(), newAddress()];
  await server.ask(guessedAt);
  await server.verify(guessedAt, server.smtp.codeFor(guessedAt) === '000000' ? '000001' : '000000');

  async function rowsAfterPruning() {
    for (const job of accountJobs) await job.run(server.services);
    const counts = {};
    for (const table of ['sentMail', 'wrongGuesses', 'signInCodes', 'sessions']) {
      const rows = await server.services.database.db.selectFrom(table).selectAll().execute();
      if (rows.length > 0) counts[table] = rows.length;
    }
    return counts;
  }
  return { ...server, person, guessedAt, rowsAfterPruning };
}

test('what the caps count holds no address, and goes when it no longer counts', async () => {
  const server = await startWithOneOfEach();
  const { person, guessedAt, setTime, rowsAfterPruning } = server;
  expect(await tablesHolding(server, person.email)).toEqual(['users']);
  expect(await tablesHolding(server, guessedAt)).toEqual(['signInCodes']);
  expect(await rowsAfterPruning()).toEqual({
    sentMail: 2,
    wrongGuesses: 1,
    signInCodes: 1,
    sessions: 1,
  });

  setTime(Date.now() + 2 * dayMs);
  expect(await rowsAfterPruning()).toEqual({ wrongGuesses: 1, sessions: 1 });
  setTime(Date.now() + 91 * dayMs);
  await server.signIn();
  expect(await rowsAfterPruning()).toEqual({ sentMail: 1, sessions: 1 });
});

test('a run with the clock a year ahead signs nobody out', async () => {
  const { nobody, person, setTime, rowsAfterPruning } = await startWithOneOfEach();
  setTime(Date.now() + 365 * dayMs);
  await rowsAfterPruning();
  setTime();
  const { refreshToken } = person;
  expect((await nobody.send('POST', '/auth/refresh', { refreshToken })).status).toBe(200);
});

test('what was counted while the clock was a year ahead does not count for a year', async () => {
  const { setTime, rowsAfterPruning } = await startWithOneOfEach(Date.now() + 365 * dayMs);
  setTime();
  expect(await rowsAfterPruning()).toEqual({ sessions: 1 });
});
