import type { Problem } from '../api/ApiError';
import { isRefused, isSetAside, kindOf, type Command } from './command';
import { unheld } from './order';

/** Uploads go beside the other edits, so that a slow photo holds up only what needs it. */
export type LaneName = 'edits' | 'uploads';

export const laneOf = (command: Command): LaneName =>
  kindOf(command).upload ? 'uploads' : 'edits';

/** What a lane needs of its queue. */
interface LaneParts {
  /** Lets one browser tab send at a time. */
  exclusively: (work: () => Promise<void>, lane: LaneName) => Promise<void>;
  steady: () => number;
  isStopped: () => boolean;
  /** Reads the commands that other tabs have stored. */
  catchUp: () => Promise<void>;
  unconfirmed: () => Command[];
  /** Reads a command from storage again, and says whether it is unchanged. */
  isCurrent: (command: Command) => Promise<boolean>;
  /** Returns the problem, if it is one that holds the whole lane up. */
  send: (command: Command) => Promise<Problem | undefined>;
  endBatch: () => Promise<void>;
}

/** A long queue is drawn and stored this often as it drains, and not after every edit. */
const batchMs = 2000;

/**
 * Returns a function that sends what can be sent, in order. It resolves with the problem to try
 * again after, if there is one. Calls made during one flush share the next.
 */
export function createLane(name: LaneName, parts: LaneParts) {
  let lastFlush: Promise<unknown> = Promise.resolve();
  let nextFlush: Promise<Problem | undefined> | undefined;

  /** An edit that was set aside, or that waits for a choice, is sent once in each flush. */
  async function nextToSend(tried: Set<string>): Promise<Command | undefined> {
    const isStuck = (command: Command) =>
      laneOf(command) !== name ||
      isRefused(command) ||
      (command.problem !== undefined && tried.has(command.id));
    for (const command of unheld(parts.unconfirmed(), isStuck)) {
      if (isStuck(command)) continue;
      return (await parts.isCurrent(command)) ? command : nextToSend(tried);
    }
    return undefined;
  }

  async function sendAll(): Promise<Problem | undefined> {
    let holdUp: Problem | undefined;
    nextFlush = undefined;
    await parts.exclusively(async () => {
      await parts.catchUp();
      const tried = new Set<string>();
      let batchEnd = parts.steady() + batchMs;
      while (!holdUp && !parts.isStopped()) {
        const next = await nextToSend(tried);
        if (!next) break;
        tried.add(next.id);
        holdUp = await parts.send(next);
        if (parts.steady() < batchEnd) continue;
        await parts.endBatch();
        batchEnd = parts.steady() + batchMs;
      }
      await parts.endBatch();
    }, name);
    const setAside = parts.unconfirmed().find((each) => isSetAside(each) && laneOf(each) === name);
    return holdUp ?? setAside?.problem;
  }

  return () => {
    nextFlush ??= lastFlush.then(sendAll, sendAll);
    lastFlush = nextFlush;
    return nextFlush;
  };
}
