import { editKinds } from '@ttpm/domain/edits';
import { readStoredJson } from '../device/storedJson';
import type { Command } from './command';
import { fieldsOf } from './fields';
import { fromFormatOne, type FormatOneCommand } from './formatOne';

/** The part of AsyncStorage that the queue uses. */
export interface QueueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export const queuePrefix = 'queue/';

const inOrder = (a: Command, b: Command) => a.order - b.order || (a.id < b.id ? -1 : 1);

/** One user's commands, one to a key, with a copy in memory so that a step reads only its own. */
export function createCommandStore(storage: QueueStorage, userId: string) {
  const prefix = `${queuePrefix}${userId}/`;
  const held = new Map<string, { text: string; command?: Command }>();
  let sorted: Command[] | undefined;

  function hold(key: string, entry?: { text: string; command?: Command }) {
    if (entry) held.set(key, entry);
    else held.delete(key);
    sorted = undefined;
  }

  async function save(command: Command) {
    const text = JSON.stringify(command);
    await storage.setItem(prefix + command.id, text);
    hold(prefix + command.id, { text, command });
  }

  /** What a later release wrote stays in storage for that release. */
  async function take(key: string, text: string) {
    const stored = readStoredJson<Command | FormatOneCommand>(text);
    const command = stored?.format === 1 ? fromFormatOne(stored) : stored;
    const isKnown = command?.format === 2 && command.kind in editKinds;
    hold(key, { text, command: isKnown ? command : undefined });
    // Format 1 is otherwise left as it is, for a tab that still runs the release that wrote it.
    if (isKnown && stored?.format === 1 && fieldsOf(command).secret) await save(command);
  }

  async function reread(keys: readonly string[]) {
    for (const [key, text] of keys.length > 0 ? await storage.multiGet(keys) : []) {
      if (text === null) hold(key);
      else if (held.get(key)?.text !== text) await take(key, text);
    }
  }

  return {
    save,
    all: () =>
      (sorted ??= [...held.values()].flatMap(({ command }) => command ?? []).sort(inOrder)),
    get: (id: string) => held.get(prefix + id)?.command,

    async remove(id: string) {
      await storage.removeItem(prefix + id);
      hold(prefix + id);
    },

    /** Reads these commands again, as another tab may have changed them. */
    reread: (ids: string[]) => reread(ids.map((id) => prefix + id)),

    /** Reads the commands that have appeared in storage, and forgets those that have left it. */
    async findOthers() {
      const keys = new Set((await storage.getAllKeys()).filter((key) => key.startsWith(prefix)));
      for (const key of held.keys()) if (!keys.has(key)) hold(key);
      await reread([...keys].filter((key) => !held.has(key)));
    },
  };
}
