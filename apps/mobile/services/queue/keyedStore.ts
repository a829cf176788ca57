/** The part of AsyncStorage that a queue uses. */
export interface QueueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

interface Queued {
  id: string;
  order: number;
}

/** Makes an entry of stored text. One that it can't read stays in storage, for a later release. */
type Read<Entry> = (text: string) => { entry?: Entry; needsRewriting?: boolean };

const inOrder = (a: Queued, b: Queued) => a.order - b.order || (a.id < b.id ? -1 : 1);

/** A queue's entries, one to a key, with a copy in memory so that a step reads only its own. */
export function createKeyedStore<Entry extends Queued>(
  storage: QueueStorage,
  prefix: string,
  read: Read<Entry>,
) {
  const held = new Map<string, { text: string; entry?: Entry }>();
  let sorted: Entry[] | undefined;

  function hold(key: string, copy?: { text: string; entry?: Entry }) {
    if (copy) held.set(key, copy);
    else held.delete(key);
    sorted = undefined;
  }

  async function save(entry: Entry) {
    const text = JSON.stringify(entry);
    await storage.setItem(prefix + entry.id, text);
    hold(prefix + entry.id, { text, entry });
  }

  async function take(key: string, text: string) {
    const { entry, needsRewriting } = read(text);
    hold(key, { text, entry });
    if (entry && needsRewriting) await save(entry);
  }

  async function reread(keys: readonly string[]) {
    for (const [key, text] of keys.length > 0 ? await storage.multiGet(keys) : []) {
      if (text === null) hold(key);
      else if (held.get(key)?.text !== text) await take(key, text);
    }
  }

  return {
    save,
    all: () => (sorted ??= [...held.values()].flatMap(({ entry }) => entry ?? []).sort(inOrder)),
    get: (id: string) => held.get(prefix + id)?.entry,

    async remove(id: string) {
      await storage.removeItem(prefix + id);
      hold(prefix + id);
    },

    /** Reads these entries again, as another tab may have changed them. */
    reread: (ids: string[]) => reread(ids.map((id) => prefix + id)),

    /** Reads the entries that have appeared in storage, and forgets those that have left it. */
    async findOthers() {
      const keys = new Set((await storage.getAllKeys()).filter((key) => key.startsWith(prefix)));
      for (const key of held.keys()) if (!keys.has(key)) hold(key);
      await reread([...keys].filter((key) => !held.has(key)));
    },
  };
}
