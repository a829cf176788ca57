// What each tap does to a day's times. Which day it lands on, and who must agree, is in taps.ts.
import { minuteMs } from '../calendar';
import { maxBreaks, type Tap, type TapKind, type Times } from './schemas';
import { lastTimeOf, later, noTimes, runningBreak, withBreaksInside } from './times';

/** A Back to work this soon undoes the check-out, and leaves no gap. */
export const undoWithinMs = 2 * minuteMs;

export type Stance = 'not_in' | 'working' | 'lunch' | 'short' | 'out';

export function stanceOf(times: Times): Stance {
  if (!times.checkIn) return 'not_in';
  if (times.checkOut) return 'out';
  const kind = runningBreak(times)?.kind;
  return kind === 'lunch' || kind === 'short' ? kind : 'working';
}

/** What can be tapped next within one day, the usual tap first. */
export const tapsFrom: Record<Stance, TapKind[]> = {
  not_in: ['checkIn'],
  working: ['checkOut', 'lunch', 'short'],
  lunch: ['resume', 'checkOut'],
  short: ['resume', 'checkOut'],
  out: ['resume'],
};

function resumed({ checkIn, checkOut, breaks }: Times, at: string): Times {
  const ended = breaks.map((each) => ({ ...each, end: each.end ?? at }));
  if (checkOut && at >= later(checkOut, undoWithinMs)) {
    ended.push({ kind: 'away', start: checkOut, end: at });
  }
  return withBreaksInside({ checkIn, checkOut: null, breaks: ended });
}

/** The times after a tap. Nothing, if the tap can't follow them. */
export function afterTap(times: Times, { kind, at }: Tap): Times | undefined {
  if (!tapsFrom[stanceOf(times)].includes(kind) || at < (lastTimeOf(times) ?? at)) return undefined;
  const { checkIn, breaks } = times;
  const ifRoom = (after: Times) => (after.breaks.length <= maxBreaks ? after : undefined);
  switch (kind) {
    case 'checkIn':
      return { checkIn: at, checkOut: null, breaks: [] };
    case 'checkOut':
      return at === checkIn ? undefined : withBreaksInside({ checkIn, checkOut: at, breaks });
    case 'lunch':
    case 'short':
      return ifRoom({
        checkIn,
        checkOut: null,
        breaks: [...breaks, { kind, start: at, end: null }],
      });
    case 'resume':
      return ifRoom(resumed(times, at));
  }
}

/** The taps that lead to these times, in order. */
export function tapsOf({ checkIn, checkOut, breaks }: Times): Tap[] {
  const taps: Tap[] = checkIn ? [{ kind: 'checkIn', at: checkIn }] : [];
  breaks.forEach(({ kind, start, end }, index) => {
    taps.push({ kind: kind === 'away' ? 'checkOut' : kind, at: start });
    const next = breaks[index + 1];
    const nextCheckOut = next?.kind === 'away' ? next.start : checkOut;
    // A check-out during a break ended both.
    if (end && (kind === 'away' || end !== nextCheckOut)) taps.push({ kind: 'resume', at: end });
  });
  return checkOut ? [...taps, { kind: 'checkOut', at: checkOut }] : taps;
}

/** The times that some taps lead to. Nothing, if one of them can't follow those before it. */
export const playTaps = (taps: Tap[]) =>
  taps.reduce<Times | undefined>((times, tap) => times && afterTap(times, tap), noTimes);
