// A kiosk stands where anyone can reach its clock, and may go hours without hearing the server's.
import type { Clocks } from '../queue/waiting';

export interface KnownTime {
  /** How far the server's clock is ahead of the device's. */
  aheadMs: number;
  /** The server's time when this was noted. No later reading can be before it. */
  atMs: number;
}

export function timeHeard(serverNow: string, deviceMs: number): KnownTime {
  const atMs = Date.parse(serverNow);
  return { atMs, aheadMs: atMs - deviceMs };
}

/** Smaller jumps are only the two clocks' rounding and drift. */
const jumpMs = 2000;

/** The server's time, carried on by the steady clock when somebody sets the device's. */
export function createKioskTime(
  { now, steady }: Pick<Clocks, 'now' | 'steady'>,
  known?: KnownTime,
) {
  // A device whose battery ran out may start years ago.
  let aheadMs = known ? Math.max(known.aheadMs, known.atMs - now()) : 0;
  let setting = now() - steady();
  let mayHaveSlept = false;
  let isInFront = true;

  function read(): KnownTime {
    const jump = now() - steady() - setting;
    setting += jump;
    // Sleep stops the steady clock, and so looks just like a clock set forward.
    if (jump < -jumpMs || (jump > jumpMs && !mayHaveSlept)) aheadMs -= jump;
    mayHaveSlept = !isInFront;
    return { aheadMs, atMs: now() + aheadMs };
  }

  return {
    read,

    hear(serverNow: string): number {
      read();
      aheadMs = timeHeard(serverNow, now()).aheadMs;
      return aheadMs;
    },

    /** The screen is kept awake, so the device can sleep only while the app is not in front. */
    setInFront(value: boolean) {
      isInFront = value;
      if (!value) mayHaveSlept = true;
    },
  };
}
