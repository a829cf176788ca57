import { createServer } from 'node:http';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { createClient } from '@/services/api/createClient';
import { eventually, openPhone, standInForTests } from '@/testing/phone';

const standIn = await standInForTests();
const { faults } = standIn;
let orgId, owner, manager, phone;

const signedIn = () => phone.useSession.getState().user?.id;
const readAccount = () => phone.api.call('GET /account');
const isRefresh = ({ url }) => url === '/auth/refresh';
const titlesOnServer = async () =>
  (await owner.list(`/tasks?workspaceId=${orgId}`)).map(({ title }) => title);

beforeEach(async () => {
  ({ orgId, owner, manager } = await standIn.company(['manager']));
  phone = await openPhone(standIn, manager, orgId);
});

test('three calls get 401 at once: one refresh, three retries, still signed in', async () => {
  phone.closeHub();
  faults.expireTokens();
  faults.calls.length = 0;
  await Promise.all([readAccount(), readAccount(), readAccount()]);
  expect(faults.calls.sort()).toEqual([...Array(6).fill('GET /account'), 'POST /auth/refresh']);
  expect(signedIn()).toBe(manager.user.id);
});

test.each([
  ['gets no answer', { offline: true }],
  ['meets a 503', { unavailable: true }],
  ['loses its reply', { losesReplies: true }],
])('a refresh that %s signs nobody out', async (_fate, fault) => {
  faults.script((request) => isRefresh(request) && fault);
  phone = await phone.restart();
  await expect(readAccount()).rejects.toThrow();
  await expect(readAccount()).rejects.toThrow();
  faults.script();
  expect(await readAccount()).toMatchObject({ id: signedIn() });
});

test('a keychain that cannot be opened holds edits up, and refuses none', async () => {
  const { read } = phone.keychain;
  phone.keychain.read = () => Promise.reject(new Error('Locked'));
  phone = await phone.restart();
  await phone.add('Waits');
  await eventually(() => phone.useQueue.getState().holdUp).toBeDefined();
  phone.keychain.read = read;
  await eventually(titlesOnServer).toEqual(['Waits']);
});

test('a forced sign-out erases the cache, and keeps unsent edits for that user alone', async () => {
  await phone.storeCacheNow();
  faults.set({ offline: true });
  await phone.add('Unsent');
  await standIn.nobody.post('/auth/sign-out', { refreshToken: phone.keychain.read() });
  faults.set({ offline: false });
  await eventually(signedIn).toBeUndefined();
  await eventually(() => [...phone.storage.entries.keys()]).toEqual([
    expect.stringContaining(`queue/${manager.user.id}/`),
  ]);

  phone = await openPhone(standIn, owner, orgId, phone);
  await phone.flushQueue();
  expect(phone.titles()).toEqual([]);
  expect(await titlesOnServer()).toEqual([]);
  await phone.signOut();

  phone = await openPhone(standIn, manager, orgId, phone);
  await eventually(titlesOnServer).toEqual(['Unsent']);
});

test('a call that was waiting is never repeated as the next user', async () => {
  phone.closeHub();
  faults.expireTokens();
  const call = phone.api.call('PATCH /account', { name: 'Wrong' });
  phone.api.actAs(owner.user.id, await owner.getToken());
  await expect(call).rejects.toMatchObject({ problem: { status: 401 } });
  expect((await owner.get('/account')).name).toBe('Test owner');
});

test("the stand-in's fixed user holds the chosen role, and is refused beyond it", async () => {
  const employee = await standIn.userWith('employee');
  phone = await openPhone(standIn, employee, employee.orgId);
  const directory = phone.api.call('GET /employees', { orgId: employee.orgId });
  await expect(directory).rejects.toMatchObject({ problem: { status: 403 } });
  expect(signedIn()).toBe((await standIn.userWith('employee')).user.id);
});

test.each([200, 401])(
  "a Wi-Fi portal's page with status %i counts as no answer",
  async (status) => {
    const portal = createServer((_request, reply) => reply.writeHead(status).end('<html>Log in'));
    await new Promise((resolve) => portal.listen(0, '127.0.0.1', resolve));
    onTestFinished(() => void portal.close());
    const api = createClient({
      baseUrl: () => `http://127.0.0.1:${portal.address().port}`,
      vault: { read: async () => 'token' },
      onSignedOut: () => expect.unreachable(),
    });
    api.actAs(manager.user.id);
    await expect(api.call('GET /account')).rejects.toMatchObject({ problem: { status: 0 } });
  },
);
