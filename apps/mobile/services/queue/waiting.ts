import { minuteMs } from '@ttpm/domain/calendar';
import type { Command } from './command';

export interface Clocks {
  /** The device's time, which its user can change. */
  now: () => number;
  /** Milliseconds that nobody can set, but that stand still while the device sleeps. */
  steady: () => number;
  /** How far the server's clock was ahead of the device's when last heard. */
  knownLead: () => number | undefined;
  /** Asks the server how far it is ahead now. */
  askLead: () => Promise<number>;
}

export type Dated = Pick<Command, 'id' | 'createdAt' | 'aheadMs'>;

/** Two clocks that differ by less than this are taken to agree. */
const toleranceMs = minuteMs / 2;

/** Times how long edits wait, whatever is done to the device's clock meanwhile. */
export function createStopwatch({ now, steady, askLead }: Clocks) {
  /** The device's clock less the steady one. It changes when the clock is set, or the device sleeps. */
  const setting = () => now() - steady();
  const isUnchanged = (earlier = Infinity) => Math.abs(setting() - earlier) < toleranceMs;
  const settingAtTap = new Map<string, number>();
  let asked: { lead: number; setting: number } | undefined;

  return {
    start: (id: string) => settingAtTap.set(id, setting()),

    /** Once sending has been held up, the device may have slept for as long as its clock went back. */
    doubt() {
      settingAtTap.clear();
      asked = undefined;
    },

    async waitedMs({ id, createdAt, aheadMs }: Dated): Promise<number> {
      const elapsed = () => now() - createdAt;
      // With no earlier word from the server, only a wait below zero shows that the clock was set.
      if (isUnchanged(settingAtTap.get(id)) || (aheadMs === undefined && elapsed() >= 0)) {
        return Math.max(0, elapsed());
      }
      if (!asked || !isUnchanged(asked.setting))
        asked = { lead: await askLead(), setting: setting() };
      const setBackMs = asked.lead - (aheadMs ?? 0);
      return Math.max(0, elapsed() + (Math.abs(setBackMs) < toleranceMs ? 0 : setBackMs));
    },
  };
}
