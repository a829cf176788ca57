import type { Language } from '@ttpm/domain/accounts/schemas';
import { addDays, firstDayOf } from '@ttpm/domain/calendar';
import { toAsciiDigits } from '@ttpm/domain/text';
import { dateIn, wallTime, type Instant } from '@ttpm/domain/zones';
import { use, useMemo } from 'react';
import { WorkspaceContext } from '@/hooks/workspaces/useWorkspace';
import { deviceTimeZone } from '@/services/device/about';
import { useIsRtl } from './useIsRtl';

const aSunday = '2023-01-01';
const formats = new Map<string, Intl.DateTimeFormat>();

/** Keeps a time range, an amount or a code in left-to-right order inside Arabic text. */
export const leftToRight = (text: string) => `\u2066${text}\u2069`;

export function createFormat(language: Language, timeZone: string) {
  const locale = language === 'ar' ? 'ar-IQ-u-nu-latn' : 'en-GB';
  /** Calendar dates are read and shown in UTC, so that no zone can shift them. */
  function show(date: string, options: Intl.DateTimeFormatOptions) {
    const key = locale + JSON.stringify(options);
    const format =
      formats.get(key) ?? new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
    formats.set(key, format);
    // Hermes on iOS may ignore the locale's request for Latin digits.
    return toAsciiDigits(format.format(new Date(date)));
  }
  const today = () => dateIn(Date.now(), timeZone);
  const yearOf = (date: string) =>
    date.slice(0, 4) === today().slice(0, 4) ? undefined : 'numeric';
  const date = (day: string) => show(day, { day: 'numeric', month: 'short', year: yearOf(day) });

  return {
    timeZone,
    today,
    /** `6 Jan`, with the year unless it is this one. */
    date,
    /** `Wed 6 Jan` */
    day: (day: string) =>
      show(day, { weekday: 'short', day: 'numeric', month: 'short', year: yearOf(day) }),
    /** `January 2027`, or `Jan` */
    month: (month: string, width: 'long' | 'short' = 'long') =>
      show(firstDayOf(month), { month: width, year: width === 'long' ? 'numeric' : undefined }),
    weekday: (weekday: number, width: 'long' | 'short' | 'narrow' = 'short') =>
      show(addDays(aSunday, weekday), { weekday: width }),
    /** `08:02` in the workspace's zone. */
    time: (instant: Instant) => wallTime(instant, timeZone).time,
    /** `6 Jan 08:02` in the workspace's zone. */
    dateTime(instant: Instant) {
      const wall = wallTime(instant, timeZone);
      return `${date(wall.date)} ${wall.time}`;
    },
  };
}

export type Format = ReturnType<typeof createFormat>;

/** Dates and times in the user's language and the open workspace's zone, always with Latin digits. */
export function useFormat(): Format {
  const timeZone = use(WorkspaceContext)?.timeZone ?? deviceTimeZone();
  const language = useIsRtl() ? 'ar' : 'en';
  return useMemo(() => createFormat(language, timeZone), [language, timeZone]);
}
