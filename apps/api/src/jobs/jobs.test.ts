import { dayMs, hourMs, minuteMs } from '@ttpm/domain/calendar';
import { expect, onTestFinished, test, vi } from 'vitest';
import { waitFor } from '../../testing/process';
import { startServer } from '../../testing/server';
import { readTables } from '../../testing/tables';
import { jobs } from './jobs';
import { runDueJobs, startJobs } from './schedule';

const server = await startServer();
const start = Date.UTC(2027, 2, 1);

function runAt(offsetMs, due) {
  server.setTime(start + offsetMs);
  return Promise.all([1, 2, 3].map(() => runDueJobs(server.services, due)));
}

test('a job runs once a period, however many look for it', async () => {
  const job = { name: 'counted', everyMs: dayMs, run: vi.fn() };
  for (const offset of [0, hourMs, dayMs - 1]) await runAt(offset, [job]);
  expect(job.run).toHaveBeenCalledTimes(1);
  await runAt(dayMs, [job]);
  expect(job.run).toHaveBeenCalledTimes(2);
});

test('a job that fails is reported, and tried again after a quarter of an hour', async () => {
  const log = vi.spyOn(console, 'error').mockReturnValue();
  const job = { name: 'shaky', everyMs: dayMs, run: vi.fn().mockRejectedValueOnce('no room') };
  for (const minutes of [0, 5, 15, 60]) await runAt(minutes * minuteMs, [job]);
  expect(job.run).toHaveBeenCalledTimes(2);
  expect(log.mock.calls).toEqual([[expect.stringMatching(/shaky.*no room/)]]);
});

test('every job has a name of its own', () => {
  expect(new Set(jobs.map(({ name }) => name)).size).toBe(jobs.length);
});

test('a job of every minute that fails is tried again a minute later', async () => {
  vi.spyOn(console, 'error').mockReturnValue();
  const job = { name: 'brisk', everyMs: minuteMs, run: vi.fn().mockRejectedValueOnce('away') };
  for (const minutes of [0, 1]) await runAt(minutes * minuteMs, [job]);
  expect(job.run).toHaveBeenCalledTimes(2);
});

test.each([
  ['a year ahead', 365 * dayMs],
  ['back in 1970', -start],
])('one look with the clock %s does not stop a job', async (name, wrongOffset) => {
  const job = { name, everyMs: dayMs, run: vi.fn() };
  await runAt(0, [job]);
  await runAt(wrongOffset, [job]);
  job.run.mockClear();
  for (const offset of [hourMs, 2 * hourMs, hourMs + dayMs]) await runAt(offset, [job]);
  expect(job.run).toHaveBeenCalledTimes(2);
});

test('a long job delays no other, and no second process starts it again', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  let finish;
  const long = { name: 'long', everyMs: dayMs, run: vi.fn(() => new Promise((r) => (finish = r))) };
  const short = { name: 'short', everyMs: minuteMs, run: vi.fn() };
  const isDueAt = async (name, minutes) => {
    const { db } = server.services.database;
    const row = await db.selectFrom('jobs').selectAll().where('name', '=', name).executeTakeFirst();
    return row && Date.parse(row.dueAt) === start + minutes * minuteMs;
  };

  server.setTime(start);
  const stop = startJobs(server.services, [long, short]);
  for (const minutes of [0, 10, 20]) {
    server.setTime(start + minutes * minuteMs);
    await waitFor('both jobs', async () => {
      vi.advanceTimersToNextTimer();
      return (await isDueAt('short', minutes + 1)) && isDueAt('long', minutes + 15);
    });
    await runDueJobs(server.services, [long]);
  }
  finish();
  await stop();
  expect([long.run.mock.calls.length, short.run.mock.calls.length]).toEqual([1, 3]);
});

test('prunes old codes, sessions and replies, and a late replay still changes nothing', async () => {
  server.setTime(start);
  const person = await server.signIn();
  const create = (client) =>
    client.send('POST', '/organizations', { name: 'Once' }, { 'idempotency-key': 'once' });
  await create(person);
  await server.nobody.post('/auth/otp/request', { email: 'never-came@example.com' });

  server.setTime(start + 91 * dayMs);
  const returned = await server.signIn(person.email);
  await runAt(
    91 * dayMs,
    jobs.filter(({ name }) => name.endsWith('pruning')),
  );
  const { signInCodes, sessions, storedReplies } = await readTables(server.services.database);
  expect([signInCodes.length, sessions.length]).toEqual([0, 1]);
  expect(storedReplies).toEqual([expect.stringContaining('"body":null')]);

  expect((await create(returned)).body.code).toBe('already_applied');
  expect(await returned.list('/workspaces')).toHaveLength(2);
});
