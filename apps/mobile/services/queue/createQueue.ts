import { isRetryable, problemOf, type Problem } from '../api/ApiError';
import type { Call } from '../api/createClient';
import { readStoredJson } from '../device/storedJson';
import {
  atVersion,
  behindOwnEdits,
  sendable,
  versionOf,
  type Command,
  type Edit,
  type Fields,
} from './command';
import { contests, isRealConflict } from './conflicts';

/** The part of AsyncStorage that the queue uses. */
export interface QueueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

interface QueueParts {
  userId: string;
  storage: QueueStorage;
  call: (call: Call) => Promise<unknown>;
  newId: () => string;
  now: () => number;
  /** Lets one browser tab send at a time. */
  exclusively: (work: () => Promise<void>) => Promise<void>;
  onChange: (commands: Command[]) => void;
  /** Runs before the command leaves storage, so that the edit never blinks out of sight. */
  onConfirmed: (command: Command, reply: unknown) => Promise<void>;
}

export const queuePrefix = 'queue/';

const othersOn = (recordId: string | undefined, id: string, commands: Command[]) =>
  commands.filter((other) => recordId && other.recordId === recordId && other.id !== id);

export type Queue = ReturnType<typeof createQueue>;

/** One user's edits, stored one to a key, and sent in order until each is confirmed or discarded. */
export function createQueue(parts: QueueParts) {
  const { storage, now } = parts;
  const prefix = `${queuePrefix}${parts.userId}/`;
  let isStopped = false;
  let lastStep: Promise<unknown> = Promise.resolve();
  let lastFlush: Promise<unknown> = Promise.resolve();
  /** A stored command keeps its identity until it changes, so that its row is not redrawn. */
  let parsed = new Map<string, Command>();

  async function read(): Promise<Command[]> {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
    const texts = (await storage.multiGet(keys)).flatMap(([, text]) => text ?? []);
    parsed = new Map(
      texts.flatMap((text) => {
        const command = parsed.get(text) ?? readStoredJson<Command>(text);
        // One in a later release's format stays in storage for that release.
        return command?.format === 1 ? [[text, command] as const] : [];
      }),
    );
    return [...parsed.values()].sort((a, b) => a.order - b.order || (a.id < b.id ? -1 : 1));
  }

  const save = (command: Command) => storage.setItem(prefix + command.id, JSON.stringify(command));
  const remove = (id: string) => storage.removeItem(prefix + id);

  /** Changes storage one step at a time, always from what it holds now: another tab may have written. */
  function step(change?: (commands: Command[]) => Promise<unknown>): Promise<Command[]> {
    const run = async () => {
      if (change) await change(await read());
      const commands = await read();
      if (!isStopped) parts.onChange(commands);
      return commands;
    };
    const result = lastStep.then(run, run);
    lastStep = result;
    return result;
  }

  /** Leaves alone a command that was discarded meanwhile. */
  const revise = (id: string, change: (command: Command, others: Command[]) => Promise<void>) =>
    step(async (commands) => {
      const command = commands.find((stored) => stored.id === id);
      if (command) await change(command, othersOn(command.recordId, id, commands));
    });

  /** Moves a command onto the server's copy, with the later edits that overwrite nothing unseen there. */
  async function rebase(
    command: Command,
    others: Command[],
    current: Fields & { version: number },
  ) {
    for (const later of others) {
      if (versionOf(later) === versionOf(command) && !contests(later, command, current))
        await save(atVersion(later, current.version));
    }
    await save({ ...atVersion(command, current.version), seen: command.seen && current });
  }

  /** Later edits that started from the same version as this one go on from the version that it made. */
  async function confirm(command: Command, reply: unknown) {
    await parts.onConfirmed(command, reply);
    const { id, version = 0 } = (reply ?? {}) as { id?: string; version?: number };
    await step(async (commands) => {
      for (const later of othersOn(id, command.id, commands)) {
        if (versionOf(later) === (versionOf(command) ?? version - 1))
          await save(atVersion(later, version));
      }
      await remove(command.id);
    });
  }

  /** Returns the problem, if it is one that will pass. */
  async function send(command: Command): Promise<Problem | undefined> {
    const { id, method, path, sendsWait, createdAt } = command;
    const body = sendsWait
      ? { ...command.body, waitedMs: Math.max(0, now() - createdAt) }
      : command.body;
    const outcome = await parts.call({ method, path, body, idempotencyKey: id }).then(
      (reply) => ({ reply, problem: undefined }),
      (error) => ({ reply: undefined, problem: problemOf(error) }),
    );
    const { reply, problem } = outcome;
    if (problem && isRetryable(problem)) return problem;

    const current = problem?.current;
    if (!problem || problem.code === 'already_applied') await confirm(command, reply);
    else if (
      current &&
      current.version !== versionOf(command) &&
      !isRealConflict(command, current)
    ) {
      await revise(id, (stored, others) => rebase(stored, others, current));
    } else await revise(id, (stored) => save({ ...stored, problem }));
    return undefined;
  }

  async function sendAll(): Promise<Problem | undefined> {
    let holdUp: Problem | undefined;
    await parts.exclusively(async () => {
      while (!holdUp) {
        const [next] = sendable(await step());
        if (!next || isStopped) return;
        holdUp = await send(next);
      }
    });
    return holdUp;
  }

  return {
    /** Reads storage again, and reports what it holds. */
    load: () => step(),

    /** Resolves once the edit is in storage. */
    async add(workspaceId: string, edit: Edit): Promise<Command> {
      const createdAt = now();
      const command: Command = {
        ...edit,
        format: 1,
        id: parts.newId(),
        workspaceId,
        createdAt,
        order: 0,
      };
      await step((commands) => {
        command.order = Math.max(createdAt, (commands.at(-1)?.order ?? 0) + 1);
        return save(behindOwnEdits(command, commands));
      });
      return command;
    },

    /** Sends what can be sent. Resolves with the problem that stopped it, if one did. */
    flush(): Promise<Problem | undefined> {
      const result = lastFlush.then(sendAll, sendAll);
      lastFlush = result;
      return result;
    },

    /** Makes a refused edit sendable again. After a conflict, this is "Keep mine". */
    retry: (id: string) =>
      revise(id, (command, others) => {
        const current = command.problem?.current;
        return current
          ? rebase(command, others, current)
          : save({ ...command, problem: undefined });
      }),

    discard: (id: string) => step(() => remove(id)),

    /** Sends and reports nothing more. What is stored stays for this user's next sign-in. */
    stop() {
      isStopped = true;
    },
  };
}
