import { randomUUID } from 'node:crypto';
import { invoiceEffects, transactionEffects } from '@ttpm/domain/books/edits';
import { taskEffects } from '@ttpm/domain/tasks/effects';
import { compareText } from '@ttpm/domain/text';
import { createClient } from '@/services/api/createClient';
import { assembleList } from '@/services/cache/assembleList';
import { nextMoment } from '@/services/cache/moments';
import { kindOf } from '@/services/queue/command';
import { createQueue } from '@/services/queue/createQueue';
import { withUnsent } from '@/services/queue/effects';
import { memoryStorage } from './parts';

export const lists = {
  Task: { route: 'GET /tasks', scope: 'workspaceId', effects: taskEffects },
  Transaction: { route: 'GET /transactions', scope: 'orgId', effects: transactionEffects },
  Invoice: { route: 'GET /invoices', scope: 'orgId', effects: invoiceEffects },
};

export const byId = (a, b) => compareText(a.id, b.id);

/** The app's API client, queue and lists, with no timers: nothing happens until it is asked for. */
export function simulatedClient({ baseUrl, person, orgId, now, watch }) {
  const storage = memoryStorage();
  const recent = new Map();
  const pages = {};
  const vault = {
    read: async () => person.refreshToken,
    write: async (token) => void (person.refreshToken = token),
  };
  let api;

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
      api = createClient({ baseUrl, vault, onSignedOut });
      api.actAs(person.user.id);
      client.queue = createQueue({
        userId: person.user.id,
        storage,
        call: (call) => watch(client, call, () => api.callAny(call)),
        newId: randomUUID,
        clocks: { now, steady: () => 0, knownLead: () => undefined, askLead: async () => 0 },
        exclusively: (work) => work(),
        onChange: (commands) => (client.commands = commands),
        async onConfirmed(confirmed) {
          for (const { command, reply } of confirmed) {
            const { id, version = Infinity, deleted } = reply;
            const record = deleted ? undefined : reply;
            recent.set(id, {
              route: kindOf(command).records,
              id,
              version,
              record,
              at: nextMoment(),
            });
          }
        },
      });
      return client.queue.load();
    },

    /** As after a forced sign-out: the cache goes, and the queue stays. */
    async signInAgain(tokens) {
      Object.assign(person, tokens);
      recent.clear();
      for (const kind of Object.keys(pages)) pages[kind] = undefined;
      await client.restart();
      await client.queue.distrustVersions();
    },

    async refetch() {
      for (const [kind, { route, scope }] of Object.entries(lists)) {
        const fetchedAt = nextMoment();
        pages[kind] = [{ ...(await api.call(route, { [scope]: orgId, limit: 200 })), fetchedAt }];
      }
    },

    shows: (kind) =>
      assembleList({
        pages: pages[kind],
        recent: [...recent.values()].filter(({ route }) => route === lists[kind].route),
        withUnsent: (records) => withUnsent(records, client.commands, lists[kind].effects, 'UTC'),
        matches: () => true,
        order: byId,
      }),
  };
  return client;
}
