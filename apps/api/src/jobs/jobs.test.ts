import { dayMs, hourMs, minuteMs } from '@ttpm/domain/calendar';
import { expect, test, vi } from 'vitest';
import { startServer } from '../../testing/server';
import { readTables } from '../../testing/tables';
import { jobs } from './jobs';
import { runDueJobs } from './schedule';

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

test('prunes old codes, sessions and replies, and a late replay still changes nothing', async () => {
  server.setTime(start);
  const person = await server.signIn();
  const create = (client) =>
    client.send('POST', '/organizations', { name: 'Once' }, { 'idempotency-key': 'once' });
  await create(person);
  await server.nobody.post('/auth/otp/request', { email: 'never-came@example.com' });

  server.setTime(start + 91 * dayMs);
  const returned = await server.signIn(person.email);
  await runAt(91 * dayMs, jobs.slice(0, 1));
  const { signInCodes, sessions, storedReplies } = await readTables(server.services.database);
  expect([signInCodes.length, sessions.length]).toEqual([0, 1]);
  expect(storedReplies).toEqual([expect.stringContaining('"body":null')]);

  expect((await create(returned)).body.code).toBe('already_applied');
  expect(await returned.list('/workspaces')).toHaveLength(2);
});
