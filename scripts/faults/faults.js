// Each fault strikes a server that is busy with writes. `site.server` is the process now running.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { runCommand, waitFor } from '../../apps/api/testing/process.js';
import { vacationDays } from './traffic.js';

export function writesResume(traffic) {
  const before = traffic.confirmed;
  return waitFor('writes to resume', () => traffic.confirmed > before + 5);
}

const reported = (traffic, code) => waitFor(code, () => traffic.failures[code] >= 10);

export async function kills(site, traffic, count) {
  for (let kill = 0; kill < count; kill += 1) {
    await writesResume(traffic);
    await sleep(randomInt(200));
    await site.server.stop('SIGKILL');
    await site.start();
  }
}

/** The database stops with no checkpoint, as in a crash. */
export async function databaseRestart({ postgres }, traffic) {
  const { owner, orgId } = traffic.company;
  const before = await owner.listen(orgId);
  postgres.stop();
  await reported(traffic, 'database_unavailable');
  assert.equal((await owner.send('GET', '/health')).status, 503);
  postgres.start();

  await waitFor('clients to be sent to refetch', () => before.hub.state === 'Disconnected');
  const after = await owner.listen(orgId);
  await waitFor('events to resume', () => after.events.length > 0);
  await after.hub.stop();
}

/** A limit on the size of the server's own files stands in for the disk. */
export async function fullDisk({ server, env, command }, traffic) {
  const { owner, orgId } = traffic.company;
  const limitTo = (bytes) => execFileSync('prlimit', [`--pid=${server.pid}`, `--fsize=${bytes}:`]);
  limitTo(300_000);
  await reported(traffic, 'disk_full');
  assert.ok((await owner.list(`/tasks?workspaceId=${orgId}`)).length > 0, 'Reading goes on');

  const file = join(env.DATA_DIR, 'too-large.jsonl.gz');
  const cramped = { command: ['prlimit', '--fsize=1000', ...command] };
  assert.equal((await runCommand(['backup', file], env, cramped)).status, 1);
  assert.ok(!existsSync(file), 'A backup that did not fit leaves no file');
  limitTo('unlimited');
}

export async function mailOutage(site, traffic) {
  const { owner, orgId } = traffic.company;
  const email = 'latecomer@example.com';
  const invite = () =>
    owner.send('POST', '/invites', { orgId, email, name: 'Latecomer', role: 'employee' });
  await site.smtp.stop();
  for (let tries = 0; tries < 15; tries += 1) {
    const { status, body } = await site.server.nobody.send('POST', '/auth/otp/request', { email });
    assert.deepEqual([status, body.code], [503, 'mail_failed']);
  }
  assert.equal((await invite()).body.code, 'invite_not_mailed');
  await writesResume(traffic);

  await site.startMail();
  const { body: membership } = await invite();
  await (await site.signIn(email)).post(`/invites/${membership.id}/accept`);
  await owner.patch(`/employees/${membership.employeeId}`, {
    leaveBalances: { vacation: vacationDays },
  });
}
