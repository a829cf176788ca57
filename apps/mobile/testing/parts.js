import { randomUUID } from 'node:crypto';

/** AsyncStorage in memory. `beforeWrite` may throw, as a full disk or a crash would. */
export function memoryStorage() {
  const entries = new Map();
  const storage = {
    entries,
    beforeWrite: () => undefined,
    getAllKeys: async () => [...entries.keys()],
    getItem: async (key) => entries.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null]),
    multiRemove: async (keys) => keys.forEach((key) => entries.delete(key)),
    async setItem(key, value) {
      storage.beforeWrite(key, value);
      entries.set(key, value);
    },
    async removeItem(key) {
      storage.beforeWrite(key);
      entries.delete(key);
    },
  };
  return storage;
}

/** Tasks as the data layer needs them described, without the hooks that need a phone. */
export const taskSource = {
  records: 'GET /tasks',
  one: 'GET /tasks/:id',
  scope: 'workspaceId',
  follows: [],
};

/** An edit that creates a record of a kind, such as `Task`. */
export const creation = (kind, fields) => ({
  kind: `create${kind}`,
  input: { id: randomUUID(), ...fields },
  label: '',
});

export const change = (kind, seen, values) => ({
  kind: `change${kind}`,
  input: { ...values, id: seen.id },
  seen,
  label: '',
});

export const deletion = (kind, seen) => ({
  kind: `delete${kind}`,
  input: { id: seen.id },
  seen,
  label: '',
});
