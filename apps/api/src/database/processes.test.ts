import { readdirSync } from 'node:fs';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { freePort } from '../../../../scripts/lib/ports';
import { makeCompany } from '../../testing/client';
import { onPostgres } from '../../testing/database';
import { makeInstallation } from '../../testing/installation';
import { waitFor } from '../../testing/process';
import { startSmtp } from '../../testing/smtp';
import { readUpkeep } from '../backups/upkeep';

/** Both start at once, on one DATA_DIR and an empty database, so they also race to migrate it. */
async function startTwo(env, readMail) {
  const site = await makeInstallation(env);
  const [first, second] = await Promise.all([site.start(), site.start()]);
  const company = await makeCompany(() => first.signIn(undefined, readMail), ['employee']);
  const assign = (client, title) =>
    client.post('/tasks', {
      workspaceId: company.orgId,
      assigneeId: company.employee.employeeId,
      title,
    });
  return { site, first, second, assign, ...company };
}

const heard = ({ events }, { id }) =>
  waitFor('the event', () => events.some((event) => event.id === id));

const dropped = ({ hub }) => waitFor('the socket to close', () => hub.state === 'Disconnected');

describe.runIf(onPostgres)('two processes on one PostgreSQL', () => {
  test('share events, and one carries on when the other is killed', async () => {
    const { site, first, second, assign, orgId, owner, employee } = await startTwo();
    const listener = await second.as(employee).listen(orgId);
    await heard(listener, await assign(owner, 'Written through the first'));

    const { database } = await site.open();
    await waitFor('the backup', async () => (await readUpkeep(database.db)).backedUp);
    expect(readdirSync(site.settings.backupDir)).toHaveLength(1);

    await first.stop('SIGKILL');
    await heard(listener, await assign(second.as(owner), 'Written through the second'));
    expect(await second.as(employee).list(`/tasks?workspaceId=${orgId}`)).toHaveLength(2);
  });

  test('agree at once on a removal and on an ended session', async () => {
    const { second, orgId, owner, employee } = await startTwo();
    const [leaver, witness] = await Promise.all(
      [employee, owner].map((person) => second.as(person).listen(orgId)),
    );
    await owner.patch(`/memberships/${employee.membershipId}`, { role: 'manager' });
    await owner.delete(`/memberships/${employee.membershipId}`);
    expect((await second.as(employee).send('GET', `/tasks?workspaceId=${orgId}`)).status).toBe(403);
    const task = await owner.post('/tasks', { workspaceId: orgId, title: 'After the removal' });
    await heard(witness, task);
    await heard(
      leaver,
      await employee.post('/tasks', { workspaceId: employee.user.id, title: 'Own' }),
    );
    expect(leaver.events.map(({ id }) => id)).not.toContain(task.id);

    await owner.post('/auth/sign-out', { refreshToken: owner.refreshToken });
    expect((await second.as(owner).send('GET', '/account')).status).toBe(401);
    await dropped(witness);
  });

  test('count codes, check-ins and repeated writes together', async () => {
    const port = await freePort();
    const smtp = await startSmtp(port);
    onTestFinished(smtp.stop);
    const mailing = { SMTP_URL: `smtp://127.0.0.1:${port}` };
    const { first, second, orgId, employee } = await startTwo(mailing, smtp.codeFor);
    const onBoth = (times, call) =>
      Promise.all(Array.from({ length: times }, (_, turn) => call(turn % 2 ? first : second)));
    const successes = (replies) => replies.filter(({ status }) => status === 200);

    await onBoth(24, ({ nobody }) =>
      nobody.send('POST', '/auth/otp/request', { email: 'eager@example.com' }),
    );
    expect(smtp.codesFor('eager@example.com')).toHaveLength(10);
    const taps = await onBoth(8, (server) =>
      server.as(employee).send('POST', '/attendance/check-in', { orgId }),
    );
    expect(successes(taps)).toHaveLength(1);
    const task = { workspaceId: employee.user.id, title: 'Once' };
    const repeats = await onBoth(8, (server) =>
      server.as(employee).post('/tasks', task, { 'idempotency-key': 'once' }),
    );
    expect(new Set(repeats.map(({ id }) => id)).size).toBe(1);
  });

  test('send their clients to fetch again after losing LISTEN', async () => {
    const { site, second, assign, orgId, owner, employee } = await startTwo();
    const before = await second.as(employee).listen(orgId);
    const { database } = await site.open();
    await sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and query like 'listen %'
    `.execute(database.db);
    const missed = await assign(owner, 'While nobody listened');
    await dropped(before);

    const after = await second.as(employee).listen(orgId);
    expect(await second.as(employee).get(`/tasks/${missed.id}`)).toMatchObject({ id: missed.id });
    await heard(after, await assign(owner, 'Afterwards'));
  });
});
