import { dayMs } from './calendar';

// Built on `formatToParts` with numeric fields, which Node, browsers and Hermes all have.
const wallClocks = new Map<string, Intl.DateTimeFormat>();

function wallClockOf(timeZone: string): Intl.DateTimeFormat {
  let clock = wallClocks.get(timeZone);
  if (!clock) {
    clock = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
    wallClocks.set(timeZone, clock);
  }
  return clock;
}

/** An instant as ISO text or as milliseconds. */
export type Instant = string | number;

/** What the calendar and the clock on the wall show in a zone: `2027-03-01` and `22:30`. */
export function wallTime(instant: Instant, timeZone: string): { date: string; time: string } {
  const shown: Partial<Record<string, string>> = {};
  for (const { type, value } of wallClockOf(timeZone).formatToParts(new Date(instant))) {
    shown[type] = value;
  }
  return {
    date: `${shown.year}-${shown.month}-${shown.day}`,
    time: `${shown.hour}:${shown.minute}`,
  };
}

export function dateIn(instant: Instant, timeZone: string): string {
  return wallTime(instant, timeZone).date;
}

/**
 * The instant at which a zone's clocks show a date and `HH:MM`. A time that a clock change repeats
 * is its first occurrence, and one that it skips moves forward by the gap.
 */
export function instantAt(date: string, time: string, timeZone: string): string {
  const offsetAt = (instant: number) => {
    const shown = wallTime(instant, timeZone);
    return Date.parse(`${shown.date}T${shown.time}:00Z`) - instant;
  };
  const wall = Date.parse(`${date}T${time}:00Z`);
  const before = offsetAt(wall - dayMs);
  const after = offsetAt(wall + dayMs);
  const offset = [before, after].find((guess) => offsetAt(wall - guess) === guess) ?? before;
  return new Date(wall - offset).toISOString();
}

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}
