// A day's times, and the lengths that follow from them alone.
import { minuteMs } from '../calendar';
import type { Break, Times } from './schemas';

export const noTimes: Times = { checkIn: null, checkOut: null, breaks: [] };

export const timesOf = ({ checkIn, checkOut, breaks }: Times): Times => ({
  checkIn,
  checkOut,
  breaks: breaks.map(({ kind, start, end }) => ({ kind, start, end })),
});

export const sameTimes = (a: Times, b: Times) =>
  JSON.stringify(timesOf(a)) === JSON.stringify(timesOf(b));

export function later(instant: string, ms: number): string {
  return new Date(Date.parse(instant) + ms).toISOString();
}

/** Seconds are dropped from both ends first, so a total always agrees with the times shown. */
export function minutesBetween(from: string, to: string): number {
  return Math.floor(Date.parse(to) / minuteMs) - Math.floor(Date.parse(from) / minuteMs);
}

export const runningBreak = ({ breaks }: Times) => breaks.find(({ end }) => end === null);

/** The gap before the last Back to work. */
export const lastAway = ({ breaks }: Times) => breaks.filter(({ kind }) => kind === 'away').at(-1);

/** The minutes of some kinds of break that lie before an instant. */
export function breakMinutesUntil(breaks: Break[], kinds: Break['kind'][], until: string): number {
  return breaks
    .filter(({ kind, start }) => kinds.includes(kind) && start < until)
    .reduce(
      (sum, { start, end }) => sum + minutesBetween(start, end && end < until ? end : until),
      0,
    );
}

/** Splits the time from the check-in until an instant into work and unpaid breaks. */
export function lengthsUntil({ checkIn, breaks }: Times, paidBreakMinutes: number, until: string) {
  if (!checkIn || until < checkIn) return { worked: 0, unpaid: 0 };
  const pastAllowance = Math.max(0, breakMinutesUntil(breaks, ['short'], until) - paidBreakMinutes);
  const unpaid = breakMinutesUntil(breaks, ['lunch', 'away'], until) + pastAllowance;
  return { worked: minutesBetween(checkIn, until) - unpaid, unpaid };
}

export interface Stretch {
  start: string;
  /** Null while it goes on. */
  end: string | null;
}

/** The stretches of work between lunches and gaps. A short break does not end one. */
export function stretchesOf({ checkIn, checkOut, breaks }: Times): Stretch[] {
  const pauses = breaks.filter(({ kind }) => kind !== 'short');
  return [checkIn, ...pauses.map(({ end }) => end)].flatMap((start, index) =>
    start ? [{ start, end: pauses[index]?.start ?? checkOut }] : [],
  );
}

/** Cuts breaks down to the part that lies between the check-in and the check-out. */
export function withBreaksInside({ checkIn, checkOut, breaks }: Times): Times {
  if (!checkIn) return { checkIn, checkOut, breaks: [] };
  const cut = breaks.map(({ kind, start, end }) => ({
    kind,
    start: start < checkIn ? checkIn : start,
    end: checkOut && (end === null || end > checkOut) ? checkOut : end,
  }));
  return { checkIn, checkOut, breaks: cut.filter(({ start, end }) => end === null || start < end) };
}

/** Where a record is known to reach: an open one, as far as its last tap. */
export function lastTimeOf({ checkIn, checkOut, breaks }: Times): string | null {
  const last = breaks.at(-1);
  return checkOut ?? last?.end ?? last?.start ?? checkIn;
}

export function overlaps(a: Times, b: Times): boolean {
  if (!a.checkIn || !b.checkIn) return false;
  if (a.checkIn === b.checkIn) return true;
  const [first, start] = a.checkIn < b.checkIn ? [a, b.checkIn] : [b, a.checkIn];
  return start < (lastTimeOf(first) ?? start);
}
