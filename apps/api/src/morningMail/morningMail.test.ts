import { expect, test, vi } from 'vitest';
import { january, openKitchen } from '../../testing/routines';
import { startServer } from '../../testing/server';
import { HttpError } from '../http/errors';
import { sendMorningMails } from './send';

const server = await startServer({ env: { RATE_LIMIT: '1000000' } });

const mailsTo = ({ email }) =>
  server.outbox.filter(({ to, kind }) => to === email && kind === 'notice');
const linesOf = ({ text }) => text.replace(/\p{Cf}/gu, '').split('\n');

async function subscribed(language = 'en') {
  const kitchen = await openKitchen(server);
  const choose = (isOn) =>
    kitchen.manager.put('/morning-mail', { orgId: kitchen.orgId, isOn, language });
  await choose(true);
  return { ...kitchen, choose };
}

test('it names what is overdue, stuck and missed, and who was absent', async () => {
  const { orgId, owner, manager, first, second, addRoutine, runAt } = await subscribed();
  await runAt('02 15:00');
  await second.post('/attendance/check-in', { orgId });
  await addRoutine();
  const add = (title, fields) => manager.post('/tasks', { workspaceId: orgId, title, ...fields });
  await add('Order rice', { dueAt: january('02 17:00') });
  await add('Not due yet', { dueAt: january('09 17:00') });
  const { id } = await add('Fix the oven', { assigneeId: second.employeeId });
  await second.put(`/tasks/${id}/stuck`, { reason: 'No spare\npart' });
  await first.post('/tasks', {
    workspaceId: first.user.id,
    title: 'Private',
    dueAt: january('02 16:00'),
  });

  await runAt('03 07:00');
  expect(linesOf(mailsTo(manager).at(-1)).slice(0, 14)).toEqual([
    'Example Trading, Sun 3 Jan',
    '',
    'Overdue (1)',
    '- Order rice · Unassigned · Sat 2 Jan 17:00',
    '',
    'Stuck (1)',
    '- Fix the oven · Second cook · No spare part',
    '',
    'Missed routines (1)',
    '- Close the kitchen · First cook · Sat 2 Jan 23:00',
    '',
    'Absent yesterday (1)',
    '- First cook',
    '',
  ]);
  expect(mailsTo(owner)).toEqual([]);

  await runAt('04 07:00');
  expect(linesOf(mailsTo(manager).at(-1))).toContain('Missed routines (1)');
});

test('it comes once a day from 07:00, whatever runs and however it is switched', async () => {
  const { manager, runAt, choose } = await subscribed();
  for (const time of ['01 09:05', '02 06:59']) await runAt(time);
  expect(mailsTo(manager)).toEqual([]);

  server.setTime(january('02 07:00'));
  await Promise.all([1, 2, 3].map(() => sendMorningMails(server.services)));
  for (const isOn of [false, true]) await choose(isOn);
  await runAt('02 12:00');
  expect(mailsTo(manager)).toHaveLength(1);

  // Three mornings of downtime bring one mail, not three.
  for (const time of ['06 03:00', '06 11:00', '06 11:05']) await runAt(time);
  expect(mailsTo(manager)).toHaveLength(2);
  await choose(false);
  await runAt('07 08:00');
  expect(mailsTo(manager)).toHaveLength(2);
});

test('a mail that could not be sent goes at the next try', async () => {
  const { manager, runAt } = await subscribed();
  const down = new HttpError(503, 'mail_failed', 'Down');
  const mailer = vi.spyOn(server.services, 'mailer').mockRejectedValue(down);
  await expect(runAt('02 07:00')).rejects.toBe(down);
  mailer.mockRestore();
  for (const time of ['02 07:05', '02 07:10']) await runAt(time);
  expect(mailsTo(manager)).toHaveLength(1);
});

test.each([
  ['is no longer a manager', (owner, path) => owner.patch(path, { role: 'employee' })],
  ['was removed', (owner, path) => owner.delete(path)],
])('someone who %s gets none', async (_name, change) => {
  const { owner, manager, runAt } = await subscribed();
  await change(owner, `/memberships/${manager.membershipId}`);
  await runAt('02 07:00');
  expect(mailsTo(manager)).toEqual([]);
});

test("it is in the reader's language, cuts a long list short, and isolates users' text", async () => {
  const { orgId, manager, runAt } = await subscribed('ar');
  for (let count = 0; count < 17; count += 1) {
    const title = `Order \u202erice ${count}`;
    await manager.post('/tasks', { workspaceId: orgId, title, dueAt: january('01 17:00') });
  }
  await runAt('02 07:00');
  const [mail] = mailsTo(manager);
  expect(mail.subject).toMatch(/^ملخّص الصباح/);
  expect(linesOf(mail)).toEqual(expect.arrayContaining(['مهام متأخرة (17)', 'و2 غير ذلك']));
  expect(mail.text).toMatch(/^\u200f- \u2068Order rice \d+\u2069/m);
});
