import { z } from 'zod';
import { dayMs, minuteMs } from '../calendar';

/** How long an edit waited on its device. Wide enough for a clock that was reset to 1970. */
export const waitedMs = z
  .number()
  .min(0)
  .max(100 * 365 * dayMs)
  .optional();

/** A shorter wait is only a slow connection. */
const markedAfterMs = 2 * minuteMs;

/** When something was done, as against when the server heard of it. */
export interface Tap {
  at: string;
  /** It reached the server noticeably later. */
  waited: boolean;
}

export const latestOf = (first: string, second: string) => (first > second ? first : second);

/** Dates work by its tap, but never before `earliest` or after `now`. */
export function tapOf(now: string, waitedMs = 0, earliest: string): Tap {
  const tapped = new Date(Date.parse(now) - Math.round(waitedMs)).toISOString();
  return {
    at: earliest > now ? now : latestOf(tapped, earliest),
    waited: waitedMs > markedAfterMs,
  };
}
