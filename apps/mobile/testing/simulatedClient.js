import { randomUUID } from 'node:crypto';
import { compareTasks } from '@ttpm/domain/tasks/listing';
import { createClient } from '@/services/api/createClient';
import { assembleList } from '@/services/cache/assembleList';
import { nextMoment } from '@/services/cache/moments';
import { createQueue } from '@/services/queue/createQueue';
import { memoryStorage } from './parts';

/** The app's API client, queue and list, with no timers: nothing happens until it is asked for. */
export function simulatedClient(url, person, params, now) {
  const storage = memoryStorage();
  const recent = new Map();
  const vault = {
    read: async () => person.refreshToken,
    write: async (token) => void (person.refreshToken = token),
  };
  let api, pages;

  const client = {
    person,
    storage,
    commands: [],
    isSignedOut: false,

    /** Keeps only what a device stores. */
    restart() {
      client.queue?.stop();
      storage.beforeWrite = () => undefined;
      const onSignedOut = () => (client.isSignedOut = true);
      api = createClient({ baseUrl: () => url, vault, onSignedOut });
      api.actAs(person.user.id);
      client.queue = createQueue({
        userId: person.user.id,
        storage,
        call: api.call,
        newId: randomUUID,
        now,
        exclusively: (work) => work(),
        onChange: (commands) => (client.commands = commands),
        async onConfirmed({ collection }, reply) {
          const { id, version = Infinity, deleted } = reply;
          if (!collection || recent.get(id)?.version > version) return;
          recent.set(id, { id, version, record: deleted ? undefined : reply, at: nextMoment() });
        },
      });
      return client.queue.load();
    },

    async refetch() {
      const fetchedAt = nextMoment();
      pages = [{ ...(await api.call({ path: '/tasks', params })), fetchedAt }];
    },

    tasks: () =>
      assembleList({
        pages,
        recent: [...recent.values()],
        edits: client.commands,
        matches: () => true,
        compare: compareTasks,
      }),
  };
  return client;
}
