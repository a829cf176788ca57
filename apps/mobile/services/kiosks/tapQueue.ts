import type { TapKind } from '@ttpm/domain/attendance/schemas';
import type { Call } from '@ttpm/domain/contract';
import type { Receipt } from '@ttpm/domain/kiosks/schemas';
import { problemOf, type Problem } from '../api/ApiError';
import { readStoredJson } from '../device/storedJson';
import { createKeyedStore, type QueueStorage } from '../queue/keyedStore';
import { createStopwatch, type Clocks, type Dated } from '../queue/waiting';

export interface NewTap {
  /** The server takes a tap once for its id, however often it is sent. */
  id: string;
  employeeId: string;
  kind: TapKind;
}

/** Stored on devices, so any change to this shape needs a new `format`. It holds no PIN. */
interface WaitingTap extends NewTap, Dated {
  format: 1;
  order: number;
}

export type Verdict = { receipt: Receipt } | { refusal: Problem };

function readTap(text: string) {
  const tap = readStoredJson<WaitingTap>(text);
  return { entry: tap?.format === 1 ? tap : undefined };
}

/** Kept by organization and not by credential, so taps outlast a new pairing. */
export const createTapStore = (storage: QueueStorage, orgId: string) =>
  createKeyedStore<WaitingTap>(storage, `kioskTaps/${orgId}/`, readTap);

interface Parts {
  orgId: string;
  storage: QueueStorage;
  clocks: Clocks;
  call: Call;
  /** Lets one browser tab send at a time, which keeps the order. */
  exclusively: (work: () => Promise<void>) => Promise<void>;
  onVerdict: (id: string, verdict: Verdict) => void;
}

/** The server refuses a tap only if it repeats another, or if its person's record was deleted. */
const isFinal = ({ status }: Problem) => status === 404 || status === 422;
const isAboutOneTap = ({ status }: Problem) => status === 400 || status === 500;

export function createTapQueue({ orgId, storage, clocks, call, exclusively, onVerdict }: Parts) {
  const store = createTapStore(storage, orgId);
  const stopwatch = createStopwatch(clocks);
  const steadyAtTap = new Map<string, number>();
  let lastFlush = Promise.resolve();
  let nextFlush: Promise<void> | undefined;

  async function send(tap: WaitingTap): Promise<Verdict> {
    const { id, employeeId, kind } = tap;
    // Whatever became of the device's clock, at least this long has passed.
    const leastMs = clocks.steady() - (steadyAtTap.get(id) ?? Infinity);
    const waitedMs = Math.max(leastMs, await stopwatch.waitedMs(tap));
    try {
      return { receipt: await call('POST /kiosk/taps', { id, employeeId, kind, waitedMs }) };
    } catch (error) {
      if (isFinal(problemOf(error))) return { refusal: problemOf(error) };
      stopwatch.doubt();
      throw error;
    }
  }

  async function sendAll() {
    await store.findOthers();
    const heldUp = new Set<string>();
    for (const tap of store.all()) {
      if (heldUp.has(tap.employeeId)) continue;
      try {
        const verdict = await send(tap);
        await store.remove(tap.id);
        steadyAtTap.delete(tap.id);
        onVerdict(tap.id, verdict);
      } catch (error) {
        if (!isAboutOneTap(problemOf(error))) throw error;
        heldUp.add(tap.employeeId);
      }
    }
  }

  return {
    load: store.findOthers,
    waiting: store.all,

    /** Resolves once the tap is in storage. */
    async add(tap: NewTap): Promise<void> {
      const dated = { aheadMs: clocks.knownLead(), createdAt: clocks.now() };
      stopwatch.start(tap.id);
      steadyAtTap.set(tap.id, clocks.steady());
      await store.save({
        ...tap,
        ...dated,
        format: 1,
        order: (store.all().at(-1)?.order ?? 0) + 1,
      });
    },

    /** Sends what waits, oldest first. Calls that arrive during one round share the next. */
    flush(): Promise<void> {
      nextFlush ??= lastFlush.then(() => {
        nextFlush = undefined;
        return exclusively(sendAll);
      });
      lastFlush = nextFlush.catch(() => undefined);
      return nextFlush;
    },
  };
}
