import { taskEffects } from '@ttpm/domain/tasks/effects';
import { randomUUID } from 'node:crypto';
import { compareTasks } from '@ttpm/domain/tasks/listing';
import { afterAll, afterEach, expect, onTestFinished, vi } from 'vitest';
import { noFaults } from '../../api/standIn/faults';
import { startStandIn } from '../../api/standIn/standIn';
import { change, creation, memoryStorage, taskSource } from './parts';

export const eventually = (read) => expect.poll(read, { timeout: 30_000, interval: 20 });

/** A stand-in for one test file, whose faults are switched off after each test. */
export async function standInForTests() {
  const standIn = await startStandIn();
  afterEach(() => {
    standIn.faults.set(noFaults);
    standIn.faults.script();
  });
  afterAll(standIn.close);
  return standIn;
}

/** A fresh copy of the app's services, with only the device's own modules replaced. */
async function loadApp(url, { storage, keychain, photos, build = 'today' }) {
  const device = {
    '@react-native-async-storage/async-storage': { default: storage },
    '@/services/device/about': { deviceName: () => 'Test phone' },
    '@/services/device/build': { buildId: () => build },
    '@/services/device/ids': { newId: randomUUID },
    '@/services/device/photoStore': {
      photoStore: {
        read: async (_userId, id) => photos.get(id),
        remove: async (_userId, id) => void photos.delete(id),
      },
    },
    '@/services/device/server': { canChooseServer: false, defaultServerUrl: () => url },
    '@/services/device/vault': {
      usesCookie: false,
      vault: {
        read: async () => keychain.read(),
        write: async (token) => void (keychain.read = () => token),
      },
    },
    '@/services/reminders/scheduler': { eraseReminders: async () => undefined },
  };
  vi.resetModules();
  for (const [path, module] of Object.entries(device)) vi.doMock(path, () => module);
  return {
    ...(await import('@/services/account/session')),
    ...(await import('@/services/api/api')),
    ...(await import('@/services/cache/assembleList')),
    ...(await import('@/services/cache/queries')),
    ...(await import('@/services/cache/persistence')),
    ...(await import('@/services/cache/queryClient')),
    ...(await import('@/services/cache/recent')),
    ...(await import('@/services/hub/hub')),
    ...(await import('@/services/queue/queue')),
    ...(await import('@/services/api/repeatableCalls')),
    ...(await import('@/services/cache/records')),
    ...(await import('@/services/queue/conflicts')),
    ...(await import('@/services/queue/effects')),
    ...(await import('@/stores/connection')),
    ...(await import('@/stores/queue')),
    ...(await import('@/stores/session')),
    ...(await import('@tanstack/react-query')),
  };
}

/** Starts the app on a device, as `start.ts` does, with a workspace's tasks on screen. */
export async function launch(standIn, workspaceId, device, tokens) {
  const app = await loadApp(standIn.url, device);
  await (tokens ? app.beginSession(tokens) : app.restoreSession());
  const query = app.listQuery(taskSource, workspaceId, {}, 200);
  const leaveScreen = new app.InfiniteQueryObserver(app.queryClient, query).subscribe(() => null);
  const queue = (edit) => app.queueEdit(workspaceId, edit);

  function quit() {
    leaveScreen();
    app.closeHub();
    app.closeQueue();
    app.api.actAs(undefined);
    return app.storeCacheNow();
  }
  onTestFinished(quit);

  const unsent = () => app.useQueue.getState().commands;
  const tasks = () =>
    app.assembleList({
      pages: app.queryClient.getQueryData(query.queryKey)?.pages,
      recent:
        app.queryClient.getQueryData(app.recentQuery(workspaceId, 'GET /tasks').queryKey) ?? [],
      withUnsent: (records) => app.withUnsent(records, unsent(), taskEffects, 'Asia/Baghdad'),
      matches: () => true,
      order: compareTasks,
    });
  const task = (title) => tasks().find((shown) => shown.title === title);

  return {
    ...app,
    ...device,
    queue,
    unsent,
    conflicts: () => app.conflictsIn(unsent()).map(({ conflict }) => conflict),
    /** Makes the same choice in every conflict. */
    keep: (choice) =>
      app.chooseVersions(
        app.conflictsIn(unsent()).map(({ command, conflict }) => [command, choice, conflict]),
      ),
    task,
    tasks,
    titles: () =>
      tasks()
        .map(({ title }) => title)
        .sort(),
    hub: () => app.useConnection.getState().hub,
    add: (title) => queue(creation('Task', { workspaceId, title })),
    change: (title, values) => queue(change('Task', task(title), values)),
    /** Resolves once the hub is live and what it set off has been fetched. */
    async settle() {
      await eventually(() => app.useConnection.getState().hub).toBe('live');
      await eventually(() => app.queryClient.isFetching()).toBe(0);
    },
    restart: (changes) =>
      quit().then(() => launch(standIn, workspaceId, { ...device, ...changes })),
  };
}

/** Signs a person in, on a new phone unless one is given. */
export async function openPhone(standIn, person, workspaceId, device) {
  const { storage = memoryStorage(), keychain = { read: () => undefined } } = device ?? {};
  const tokens = await standIn.signIn(person.email);
  const phone = await launch(
    standIn,
    workspaceId,
    { storage, keychain, photos: new Map() },
    tokens,
  );
  await phone.settle();
  return phone;
}
