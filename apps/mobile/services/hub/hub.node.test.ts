import { randomUUID } from 'node:crypto';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { eventually, openPhone, standInForTests } from '@/testing/phone';

const standIn = await standInForTests();
const { faults } = standIn;
let orgId, owner, manager, phone;

const add = (title) => owner.post('/tasks', { workspaceId: orgId, title });
const count = (call) => faults.calls.filter((made) => made === call).length;

beforeEach(async () => {
  ({ orgId, owner, manager } = await standIn.company(['manager']));
  phone = await openPhone(standIn, manager, orgId);
  faults.calls.length = 0;
});

test('a change made while disconnected arrives by refetch, and the next by event', async () => {
  faults.set({ offline: true });
  await eventually(phone.hub).toBe('down');
  await add('A');
  faults.set({ offline: false });
  await phone.settle();
  expect(phone.titles()).toEqual(['A']);

  faults.calls.length = 0;
  await add('B');
  await eventually(phone.titles).toEqual(['A', 'B']);
  expect(count('GET /tasks')).toBe(0);
});

test('resuming after the token expired takes one refresh, and leaves the lists current', async () => {
  faults.set({ offline: true });
  await eventually(phone.hub).toBe('down');
  await add('A');
  faults.expireTokens();
  faults.set({ offline: false });
  phone.reconnectHub();
  await phone.settle();
  expect(phone.titles()).toEqual(['A']);
  expect(count('POST /auth/refresh')).toBe(1);
});

test('started with no network, it opens from the cache and connects when it can', async () => {
  await add('Cached');
  await eventually(phone.titles).toEqual(['Cached']);
  faults.set({ offline: true });
  phone = await phone.restart();
  expect(phone.titles()).toEqual(['Cached']);
  await eventually(phone.hub).toBe('down');
  await add('New');
  faults.set({ offline: false });
  await eventually(phone.titles).toEqual(['Cached', 'New']);
});

test('edits are sent while only the hub is unreachable', async () => {
  faults.script(({ url }) => ({ offline: url.startsWith('/hubs') }));
  phone.reconnectHub();
  await eventually(phone.hub).toBe('down');
  await phone.add('Sent');
  await eventually(phone.unsent).toEqual([]);
  expect(phone.titles()).toEqual(['Sent']);
});

test('one failed call beside a healthy socket does not leave the app offline', async () => {
  faults.script(() => ({ offline: true }));
  await phone.queryClient.refetchQueries();
  expect(phone.useConnection.getState()).toMatchObject({ isOnline: false, hub: 'live' });
  faults.script();
  await eventually(() => phone.useConnection.getState().isOnline).toBe(true);
});

test('events out of order never go back a version, and a bare one is fetched', async () => {
  const task = await add('First');
  const change = (version, title, id = task.id) => [
    'TaskChanged',
    { workspaceId: orgId, id, version, record: { ...task, id, version, title } },
  ];
  await standIn.emit(change(3, 'Third'), change(2, 'Second'), change(1, 'Other', randomUUID()));
  await eventually(phone.titles).toEqual(['Other', 'Third']);

  await standIn.emit(['TaskChanged', { workspaceId: orgId, id: task.id, version: 4 }]);
  await eventually(phone.titles).toEqual(['First']);
});

test("a deleted task stays gone when the phone's clock is set back", async () => {
  const { id } = await add('Deleted');
  await eventually(phone.titles).toEqual(['Deleted']);
  faults.set({ offline: true });
  await owner.delete(`/tasks/${id}`);
  const now = Date.now;
  const clock = vi.spyOn(Date, 'now').mockImplementation(() => now() - 60_000);
  onTestFinished(() => clock.mockRestore());
  phone = await phone.restart();
  faults.set({ offline: false });
  await phone.settle();
  expect(phone.titles()).toEqual([]);
});

test('a removed member keeps nothing of the organization', async () => {
  await add('Secret');
  await eventually(phone.titles).toEqual(['Secret']);
  await phone.storeCacheNow();
  const stored = () => [...phone.storage.entries.values()].join();
  expect(stored()).toContain('Secret');
  await owner.delete(`/memberships/${manager.membershipId}`);
  await eventually(stored).not.toContain('Secret');
  expect(phone.titles()).toEqual([]);
});
