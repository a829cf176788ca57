import { isRetryable, problemOf, type Problem } from '../api/ApiError';
import type { AnyCall } from '../api/createClient';
import { isConflict, kindOf, type Command, type Edit, type Fields } from './command';
import { afterChoice, type Choice, type Conflict } from './conflicts';
import { isEmpty, startingFrom, withFields } from './fields';
import { createLane, type LaneName } from './lane';
import { afterAdding, afterConfirming, afterDiscarding, afterFailing } from './revisions';
import { createCommandStore, type QueueStorage } from './store';
import { createStopwatch, type Clocks } from './waiting';

export interface Confirmed {
  command: Command;
  reply: unknown;
}

interface QueueParts {
  userId: string;
  storage: QueueStorage;
  call: (call: AnyCall) => Promise<unknown>;
  newId: () => string;
  clocks: Clocks;
  /** Lets one browser tab send at a time. */
  exclusively: (work: () => Promise<void>, lane: LaneName) => Promise<void>;
  /** The bytes of each upload, by its record's id. */
  uploads: { read: (id: string) => Promise<object>; remove: (id: string) => Promise<void> };
  onChange: (commands: Command[]) => void;
  /** Runs before the commands leave storage, so that an edit never blinks out of sight. */
  onConfirmed: (confirmed: Confirmed[]) => Promise<void>;
}

/** Long enough for a photo on a poor connection. */
const uploadTimeoutMs = 120_000;

/** No record reaches this version, so sending it only fetches the server's latest copy. */
const unreachableVersion = 2 ** 31 - 1;

export type Queue = ReturnType<typeof createQueue>;

/** One user's edits, sent in order until each is confirmed or discarded. */
export function createQueue(parts: QueueParts) {
  const { newId, clocks } = parts;
  const store = createCommandStore(parts.storage, parts.userId);
  const stopwatch = createStopwatch(clocks);
  /** Taken by the server, and still in storage until their replies are. */
  const confirmed = new Map<string, Confirmed>();
  let isStopped = false;
  let lastStep: Promise<unknown> = Promise.resolve();

  const unconfirmed = () => store.all().filter(({ id }) => !confirmed.has(id));
  const editsOf = (recordId: string) => unconfirmed().filter((each) => each.recordId === recordId);
  const report = () => void (isStopped || parts.onChange(store.all()));

  /** Storage changes one step at a time. */
  function inTurn<Result>(step: () => Promise<Result>): Promise<Result> {
    const result = lastStep.then(step, step);
    lastStep = result;
    return result;
  }

  /** The bytes go second, so that a crash never leaves an upload without them. */
  async function remove(command: Command) {
    await store.remove(command.id);
    if (kindOf(command).upload) await parts.uploads.remove(command.recordId);
  }

  /** Later edits are written first, so a crash part-way leaves the earliest to be sent again. */
  async function replace(before: Command[], after: Command[]) {
    const untouched = new Set(before);
    for (const command of [...after].reverse())
      if (!untouched.has(command)) await store.save(command);
    const keptIds = new Set(after.map(({ id }) => id));
    for (const command of before)
      if (!keptIds.has(command.id) && !confirmed.has(command.id)) await remove(command);
  }

  /** Rewrites the edits of a command's record, unless the command was discarded meanwhile. */
  const revise = (id: string, change: (command: Command, onRecord: Command[]) => Command[]) =>
    inTurn(async () => {
      await store.reread([id]);
      const command = store.get(id);
      if (!command || confirmed.has(id)) return;
      const onRecord = editsOf(command.recordId);
      await replace(onRecord, change(command, onRecord));
    });

  async function deliver(command: Command) {
    const { route, dated, upload } = kindOf(command);
    const { id, base } = command;
    const input = {
      ...command.input,
      ...(base && { version: isConflict(command) ? unreachableVersion : base.version }),
      ...(upload && { upload: await parts.uploads.read(command.recordId) }),
      ...(dated && { waitedMs: await stopwatch.waitedMs(command) }),
    };
    return parts.call({ route, input, idempotencyKey: id, timeoutMs: upload && uploadTimeoutMs });
  }

  /** Returns the problem, if it is one that holds every edit up. */
  async function send(command: Command): Promise<Problem | undefined> {
    const { reply, problem } = await deliver(command).then(
      (reply) => ({ reply, problem: undefined }),
      (error) => ({ reply: undefined, problem: problemOf(error) }),
    );
    if (problem && problem.status !== 500 && isRetryable(problem)) {
      stopwatch.doubt();
      return problem;
    }
    if (problem && problem.code !== 'already_applied') {
      await revise(command.id, (_stored, onRecord) =>
        afterFailing(command, problem, onRecord, newId),
      );
      return undefined;
    }
    await inTurn(async () => {
      const onRecord = editsOf(command.recordId).filter(({ id }) => id !== command.id);
      await replace(onRecord, afterConfirming(command, reply, onRecord));
      confirmed.set(command.id, { command, reply });
    });
    return undefined;
  }

  async function endBatch() {
    // The other lane may confirm more meanwhile.
    const batch = [...confirmed.values()];
    if (batch.length > 0 && !isStopped) await parts.onConfirmed(batch);
    await inTurn(async () => {
      for (const { command } of batch) {
        await remove(command);
        confirmed.delete(command.id);
      }
    });
    report();
  }

  const laneNamed = (name: LaneName) =>
    createLane(name, {
      unconfirmed,
      send,
      endBatch,
      exclusively: parts.exclusively,
      steady: clocks.steady,
      isStopped: () => isStopped,
      catchUp: () => inTurn(store.findOthers),
      isCurrent: (command) =>
        inTurn(() => store.reread([command.id]).then(() => store.get(command.id) === command)),
    });

  return {
    /** Reads what is new in storage, and the commands named again. */
    load: (ids: string[] = []) =>
      inTurn(() => store.reread(ids).then(store.findOthers)).then(report),

    /**
     * Resolves once the edit is in storage, with the id of the command that carries it: its own,
     * that of the refused create which it mends, or none if there is nothing to send.
     */
    async add(workspaceId: string, { seen, ...edit }: Edit) {
      const input: Fields = edit.input;
      const made: Command = {
        ...edit,
        format: 2,
        id: newId(),
        workspaceId,
        recordId: edit.recordId ?? (typeof input.id === 'string' ? input.id : workspaceId),
        createdAt: clocks.now(),
        aheadMs: clocks.knownLead(),
        order: 0,
      };
      const command = seen ? startingFrom(made, seen) : made;
      if (isEmpty(command)) return undefined;
      stopwatch.start(command.id);
      await inTurn(() => {
        const order = Math.max(command.createdAt, (store.all().at(-1)?.order ?? 0) + 1);
        const onRecord = editsOf(command.recordId);
        return replace(onRecord, afterAdding({ ...command, order }, onRecord));
      });
      report();
      const isOwn = store.get(command.id) !== undefined;
      return { isOwn, id: isOwn ? command.id : editsOf(command.recordId)[0]?.id };
    },

    flush: laneNamed('edits'),
    flushUploads: laneNamed('uploads'),

    /** Makes a refused edit sendable again, with these fields mended. */
    retry: (id: string, mended: Fields = {}) =>
      revise(id, (refused, onRecord) =>
        onRecord.map((command) =>
          command === refused && !isConflict(refused)
            ? { ...withFields(refused, mended), problem: undefined }
            : command,
        ),
      ).then(report),

    /** Settles a conflict as it was shown. If the server has moved on again, it will say so. */
    choose: (id: string, choice: Choice, conflict: Conflict) =>
      revise(id, (_stale, onRecord) => afterChoice(choice, conflict, onRecord, newId)).then(report),

    /** Has each edit compared with the server's copy by its fields, since a restore reuses version numbers. */
    distrustVersions: () =>
      inTurn(async () => {
        for (const { base, ...command } of unconfirmed()) {
          if (base)
            await store.save({ ...command, base: { ...base, version: unreachableVersion } });
        }
      }),

    discard: (id: string) => revise(id, afterDiscarding).then(report),

    /** Sends and reports nothing more. What is stored stays for this user's next sign-in. */
    stop() {
      isStopped = true;
    },
  };
}
