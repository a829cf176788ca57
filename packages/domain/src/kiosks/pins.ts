import { hourMs, minuteMs } from '../calendar';

export const pinLength = 4;

const freeTries = 5;
const firstPauseMs = minuteMs / 2;
/** Short, since anyone at the door can type wrong PINs under a colleague's name. */
const longestPauseMs = 5 * minuteMs;
const forgetAfterMs = hourMs;

export interface WrongTries {
  wrongTries: number;
  lastWrongAt: string | null;
}

export const noWrongTries: WrongTries = { wrongTries: 0, lastWrongAt: null };

const msSince = ({ lastWrongAt }: WrongTries, now: string) =>
  lastWrongAt ? Date.parse(now) - Date.parse(lastWrongAt) : Infinity;

/** How long until this PIN may be tried again. */
export function pauseLeftMs(tries: WrongTries, now: string): number {
  if (tries.wrongTries < freeTries) return 0;
  const pauseMs = Math.min(longestPauseMs, firstPauseMs * 2 ** (tries.wrongTries - freeTries));
  return Math.max(0, pauseMs - msSince(tries, now));
}

export function withWrongTry(tries: WrongTries, now: string): WrongTries {
  const earlier = msSince(tries, now) < forgetAfterMs ? tries.wrongTries : 0;
  return { wrongTries: earlier + 1, lastWrongAt: now };
}

/** A right PIN confirms a tap made about then. The margin covers a slow reply and a slow finger. */
export const confirms = (provedAt: string | null | undefined, at: string) =>
  Boolean(provedAt) && Math.abs(Date.parse(at) - Date.parse(provedAt ?? '')) <= 2 * minuteMs;
