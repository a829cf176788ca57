import { draftTask } from '@ttpm/domain/tasks/task';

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
export const taskCollection = {
  path: '/tasks',
  scope: 'workspaceId',
  areas: ['tasks'],
  follows: [],
  compares: ['title', 'notes', 'priority', 'status'],
  create(edits, fields) {
    const draft = draftTask({ ...fields, id: '' }, new Date().toISOString());
    return edits.create(fields.title, fields, draft);
  },
};
