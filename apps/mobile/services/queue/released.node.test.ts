// A phone that release 0.1.0 left with a full cache and every kind of unsent edit.
import { contract } from '@ttpm/domain/contract';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { memoryStorage } from '@/testing/parts';
import { eventually, launch } from '@/testing/phone';
import { releasedDevice, releasedQueue, sendAsReleased } from '../../../api/releases/device';
import { facts, startReleasedServer } from '../../../api/releases/released';

const { ids, people } = facts;
const org = `orgId=${ids.org}`;

function releasedStorage() {
  const storage = memoryStorage();
  for (const [key, text] of releasedDevice()) storage.entries.set(key, text);
  return storage;
}

async function startAt(server, storage, keychain) {
  vi.useFakeTimers({ toFake: ['Date'], now: new Date(facts.now), shouldAdvanceTime: true });
  onTestFinished(() => vi.useRealTimers());
  server.setTime();
  return launch(server, ids.org, { storage, keychain });
}

const lockedKeychain = { read: () => Promise.reject(new Error('Locked')) };
const ownKeychain = () => ({ read: () => people.owner.refreshToken });

async function expectEachEditOnce({ people: { owner }, services }) {
  const named = async (path, field, value) =>
    (await owner.list(path)).filter((item) => item[field] === value);
  const day = (person, date) =>
    owner.get(`/attendance/day?${org}&employeeId=${person.employeeId}&date=${date}`);

  const keys = await services.database.db.selectFrom('storedReplies').select('key').execute();
  expect(keys.map(({ key }) => key)).toEqual(
    expect.arrayContaining(releasedQueue().map(({ id }) => id)),
  );

  expect(await named(`/projects?${org}`, 'name', 'Dropped idea')).toEqual([]);
  expect(await named(`/tasks?workspaceId=${ids.org}`, 'title', 'Order parasols')).toMatchObject([
    { projectName: 'Garden tables', status: 'in_progress', version: 2 },
  ]);
  expect((await owner.get(`/tasks/${ids.task}`)).notes).toBe('Written offline');
  await expect(owner.get(`/tasks/${ids.overdueTask}`)).rejects.toThrow();
  expect(await named(`/tasks/${ids.task}/activity`, 'text', 'Kept comment')).toHaveLength(1);
  expect(await named(`/tasks/${ids.task}/activity`, 'text', 'Withdrawn comment')).toEqual([]);

  const [garden] = await named(`/categories?${org}`, 'name', 'Garden');
  expect(await named(`/transactions?${org}`, 'note', 'Pots')).toMatchObject([
    { amount: '140000', currency: 'IQD', amountBase: '106.40', categoryId: garden.id, version: 2 },
  ]);
  expect(await named(`/invoices?${org}`, 'clientName', 'Garden club')).toMatchObject([
    { total: '500.00', paid: '200.00', status: 'partially_paid' },
  ]);
  expect(await named(`/invoices?${org}`, 'clientName', 'Called off')).toMatchObject([
    { status: 'void' },
  ]);
  expect(await named(`/invoices?${org}`, 'id', ids.draftInvoice)).toEqual([]);

  const evenings = await named(`/shifts?${org}`, 'name', 'Evening');
  expect(evenings).toMatchObject([{ end: '23:00' }]);
  expect(await named(`/roster?${org}`, 'id', people.newcomer.employeeId)).toMatchObject([
    { planned: [{ startsOn: '2027-08-01', shiftId: evenings[0].id }] },
  ]);
  expect(await owner.list(`/holidays?${org}&from=2027-10-01&to=2027-11-30`)).toMatchObject([
    { date: '2027-10-04' },
  ]);

  for (const person of [people.accountant, people.hr, people.admin]) {
    expect(await day(person, '2027-06-10')).toMatchObject({
      record: { minutes: 420 },
      history: [{}],
    });
  }
  expect((await day(people.owner, '2027-06-10')).requests).toMatchObject([{ status: 'withdrawn' }]);
  const { record } = await day(people.owner, '2027-06-15');
  expect([record.checkIn.slice(11, 16), record.checkOut.slice(11, 16)]).toEqual(['08:50', '08:59']);

  expect(await named(`/leave?${org}`, 'reason', 'Trip')).toMatchObject([{ status: 'cancelled' }]);
  const { payslips } = await owner.get(`/payroll/${ids.payroll06}`);
  expect(
    Number(
      payslips.find(({ employeeId }) => employeeId === people.accountant.employeeId).allowances,
    ),
  ).toBe(25);
  expect(await owner.get(`/employees/${people.cook.employeeId}`)).toMatchObject({
    jobTitle: 'Head cook',
    leaveBalances: { vacation: 9, sick: 9 },
  });
  expect((await owner.get(`/organizations/${ids.org}`)).invoicePrefix).toBe('G-');
  expect((await owner.get('/account')).phone).toBe('07700000001');
}

test('its queue is sent exactly once', async () => {
  const server = await startReleasedServer();
  const phone = await startAt(server, releasedStorage(), ownKeychain());
  await phone.flushQueue();
  expect(phone.unsent()).toEqual([]);
  await expectEachEditOnce(server);
});

test('a tab left open across the upgrade shares the queue, and each edit still applies once', async () => {
  const server = await startReleasedServer();
  const storage = releasedStorage();
  const queue = releasedQueue();
  const keyOf = ({ id }) => `queue/${people.owner.userId}/${id}`;
  const last = queue.at(-1);
  storage.entries.delete(keyOf(last));
  const keychain = { ...lockedKeychain };
  const phone = await startAt(server, storage, keychain);

  // The old tab sends the first edits, is too slow to remove them, and makes one more.
  for (const command of queue.slice(0, 8)) {
    expect((await sendAsReleased(server.url, server.people.owner, command)).status).toBe(200);
  }
  storage.entries.set(keyOf(last), JSON.stringify(last));
  await phone.reloadQueue(keyOf(last));
  expect(phone.unsent()).toHaveLength(queue.length);

  Object.assign(keychain, ownKeychain());
  await phone.flushQueue();
  await eventually(phone.unsent).toEqual([]);
  for (const command of queue) await sendAsReleased(server.url, server.people.owner, command);
  await expectEachEditOnce(server);
});

describe('opened with no connection', () => {
  const openOffline = async (storage = releasedStorage()) =>
    startAt(await startReleasedServer(), storage, lockedKeychain);
  const cached = (phone, route) =>
    phone.queryClient.getQueriesData({ queryKey: [ids.org, route] }).map(([, data]) => data);

  test('every edit is there, and none holds a salary that it does not change', async () => {
    const phone = await openOffline();
    expect(phone.unsent().map(({ id }) => id)).toEqual(releasedQueue().map(({ id }) => id));
    expect(
      [...phone.storage.entries].filter(([key]) => key.startsWith('queue/')).join(),
    ).not.toContain('baseSalary');
  });

  // If this fails, a reply has gained a field: give it a default in its schema.
  test.each([
    'GET /tasks',
    'GET /projects',
    'GET /people',
    'GET /employees',
    'GET /notices',
    'GET /leave',
    'GET /shifts',
    'GET /holidays',
    'GET /categories',
    'GET /transactions',
    'GET /invoices',
    'GET /attendance/clock',
    'GET /attendance/grid',
    'GET /attendance/requests',
  ])("%s is still cached, in today's shape", async (route) => {
    const [data] = cached(await openOffline(), route).filter((each) => each?.pages ?? each?.reply);
    const reply = data.reply ?? data.pages[0];
    expect(reply).toMatchObject(contract[route].reply.parse(reply));
  });

  test('the workspaces are known', async () => {
    const phone = await openOffline();
    const { reply } = phone.queryClient.getQueryData([people.owner.userId, 'GET /workspaces', {}]);
    expect(reply.items).toContainEqual(expect.objectContaining({ id: ids.org, role: 'owner' }));
  });

  test('a cached record that lacks a required field is left out, whichever build wrote it', async () => {
    const upgraded = await openOffline();
    await upgraded.storeCacheNow();
    const { entries } = upgraded.storage;
    for (const [key, text] of entries)
      if (key.includes('GET /projects')) entries.set(key, text.replaceAll('"name":', '"title":'));
    const phone = await upgraded.restart({ build: 'tomorrow' });
    expect(cached(phone, 'GET /projects')).toEqual([]);
    expect(cached(phone, 'GET /categories')).not.toEqual([]);
  });
});
