import { describe, expect, test } from 'vitest';
import { startServer } from '../../testing/server';

const server = await startServer();
const key = (value) => ({ 'idempotency-key': value });
const organizationsOf = async (person) => (await person.list('/workspaces')).slice(1);

describe('a write with an Idempotency-Key', () => {
  test('happens once and keeps its first answer, however late or different the repeat', async () => {
    const person = await server.signIn();
    const first = await person.post('/organizations', { name: 'First' }, key('a'));
    server.setTime(Date.now() + 400 * 86_400_000);
    expect(await person.post('/organizations', { name: 'Second' }, key('a'))).toEqual(first);
    expect(await organizationsOf(person)).toHaveLength(1);
    server.setTime();
  });

  test('happens once when ten repeats arrive together, with one mail', async () => {
    const { orgId, owner } = await server.company([]);
    const invite = { orgId, email: 'once@example.com', name: 'New hire', role: 'hr' };
    const answers = await Promise.all(
      Array.from({ length: 10 }, () => owner.post('/invites', invite, key('a'))),
    );
    expect(answers).toEqual(Array(10).fill(answers[0]));
    expect(server.outbox.filter(({ to }) => to === invite.email)).toHaveLength(1);
  });

  test('does not undo a later change', async () => {
    const person = await server.signIn();
    await person.patch('/account', { name: 'Earlier' }, key('a'));
    await person.patch('/account', { name: 'Later' }, key('b'));
    await person.patch('/account', { name: 'Earlier' }, key('a'));
    expect((await person.get('/account')).name).toBe('Later');
  });

  test('belongs to one user, route and record', async () => {
    const { owner, hr, employee } = await server.company(['hr', 'employee']);
    const retitle = async (by, { employeeId }, jobTitle) =>
      (await by.patch(`/employees/${employeeId}`, { jobTitle }, key('a'))).jobTitle;
    expect(await retitle(owner, employee, 'One')).toBe('One');
    expect(await retitle(hr, employee, 'Two')).toBe('Two');
    expect(await retitle(owner, hr, 'Three')).toBe('Three');
    expect((await owner.patch('/account', { name: 'Four' }, key('a'))).name).toBe('Four');
  });

  test('is refused in a second workspace', async () => {
    const { orgId, owner } = await server.company([]);
    const second = await owner.post('/organizations', { name: 'Second' });
    const invite = { email: 'new@example.com', name: 'New hire', role: 'hr' };
    await owner.post('/invites', { ...invite, orgId }, key('a'));
    const { body } = await owner.send(
      'POST',
      '/invites',
      { ...invite, orgId: second.id },
      key('a'),
    );
    expect(body.code).toBe('key_in_use');
  });

  test('may be tried again after a refusal', async () => {
    const { owner } = await server.company([]);
    const pay = (salaryCurrency) =>
      owner.send('PATCH', `/employees/${owner.employeeId}`, { salaryCurrency }, key('a'));
    expect((await pay('EUR')).status).toBe(422);
    expect((await pay('IQD')).body.salaryCurrency).toBe('IQD');
  });

  test('gives its answer again only to someone who may still see it', async () => {
    const { owner, hr } = await server.company(['hr']);
    const setSalary = () =>
      hr.send('PATCH', `/employees/${owner.employeeId}`, { baseSalary: '900' }, key('a'));
    expect((await setSalary()).status).toBe(200);
    await owner.patch(`/memberships/${hr.membershipId}`, { role: 'manager' });
    expect((await setSalary()).status).toBe(403);
  });

  test('still changes nothing once its answer has been pruned', async () => {
    const person = await server.signIn();
    await person.post('/organizations', { name: 'First' }, key('a'));
    await server.services.database.write((db) =>
      db
        .updateTable('storedReplies')
        .set({ body: null })
        .where('userId', '=', person.user.id)
        .execute(),
    );
    const { body } = await person.send('POST', '/organizations', { name: 'First' }, key('a'));
    expect(body.code).toBe('already_applied');
    expect(await organizationsOf(person)).toHaveLength(1);
  });

  test('is malformed when the key is too long', async () => {
    const person = await server.signIn();
    expect((await person.send('PATCH', '/account', {}, key('k'.repeat(201)))).status).toBe(400);
  });
});

describe('writes that arrive together', () => {
  test('take turns, so one of ten edits from the same version wins', async () => {
    const { owner } = await server.company([]);
    const replies = await Promise.all(
      Array.from({ length: 10 }, (_, index) =>
        owner.send('PATCH', `/employees/${owner.employeeId}`, { version: 1, jobTitle: `${index}` }),
      ),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, ...Array(9).fill(409)]);
  });

  test('fail alone, leaving no part of the failed one and none of its signals', async () => {
    const { database } = server.services;
    const heard = [];
    database.listen((signals) =>
      heard.push(...signals.flatMap(({ sessionId }) => sessionId ?? [])),
    );
    const write = (name) =>
      database.write(async (db, signals) => {
        await db.insertInto('secrets').values({ name, value: 'test' }).execute();
        signals.push({ type: 'sessionEnded', sessionId: name });
        if (name === 'b') throw new Error('Failed halfway');
      });
    await Promise.allSettled(['a', 'b', 'c'].map(write));

    const kept = database.db.selectFrom('secrets').select('name').where('value', '=', 'test');
    expect(await kept.orderBy('name').execute()).toEqual([{ name: 'a' }, { name: 'c' }]);
    await expect.poll(() => heard.sort(), { timeout: 10_000 }).toEqual(['a', 'c']);
  });
});
