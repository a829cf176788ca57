import { addDays, dayMs, hourMs, minuteMs } from '../calendar';
import { dateIn, instantAt, wallTime } from '../zones';
import type { Task } from './schemas';
import { isOverdue } from './task';

export const deadlineShortcuts = { today: 0, tomorrow: 1, nextWeek: 7 } as const;
export type DeadlineShortcut = keyof typeof deadlineShortcuts;

export const lastMinuteOfDay = '23:59';

/** A deadline moved to another date, with its time kept. One that had none takes the day's end. */
export const deadlineOn = (date: string, current: string | null, timeZone: string) =>
  instantAt(date, current ? wallTime(current, timeZone).time : lastMinuteOfDay, timeZone);

/**
 * The day that a shortcut names, at the time of the current deadline or else at the day's end. In a
 * day's last minute, today is still not overdue.
 */
export function shortcutDeadline(
  shortcut: DeadlineShortcut,
  now: string,
  timeZone: string,
  current: string | null = null,
): string {
  const date = addDays(dateIn(now, timeZone), deadlineShortcuts[shortcut]);
  const dueAt = deadlineOn(date, current, timeZone);
  const isLastMinute = dueAt <= now && wallTime(dueAt, timeZone).time === lastMinuteOfDay;
  return isLastMinute ? dueAt.replace(':00.000Z', ':59.999Z') : dueAt;
}

type Pressure = 'overdue' | 'soon' | 'calm';

export function pressureOf(task: Pick<Task, 'status' | 'dueAt'>, now: string): Pressure {
  if (isOverdue(task, now)) return 'overdue';
  if (task.status === 'done' || !task.dueAt) return 'calm';
  return Date.parse(task.dueAt) - Date.parse(now) <= dayMs ? 'soon' : 'calm';
}

const unitMs = { days: dayMs, hours: hourMs, minutes: minuteMs };

interface Span {
  unit: keyof typeof unitMs;
  count: number;
}

/** The time to a deadline, or since it, in whole units of the largest size that fits. */
export function countdown(dueAt: string, now: string): Span {
  const ms = Math.abs(Date.parse(dueAt) - Date.parse(now));
  const unit = (['days', 'hours'] as const).find((size) => ms >= unitMs[size]) ?? 'minutes';
  return { unit, count: Math.max(1, Math.floor(ms / unitMs[unit])) };
}

/** A number of minutes in the largest unit that loses none of them. */
export function spanOfMinutes(minutes: number): Span {
  const ms = minutes * minuteMs;
  const unit = (['days', 'hours'] as const).find((size) => ms % unitMs[size] === 0) ?? 'minutes';
  return { unit, count: ms / unitMs[unit] };
}

type AgendaSection = 'overdue' | 'today' | 'upcoming';

/** Places open tasks on one day's agenda. Undated ones count as upcoming. */
export function agendaAt(now: string, timeZone: string): (task: Task) => AgendaSection {
  const tomorrow = instantAt(addDays(dateIn(now, timeZone), 1), '00:00', timeZone);
  return ({ dueAt }) => {
    if (!dueAt || dueAt >= tomorrow) return 'upcoming';
    return dueAt < now ? 'overdue' : 'today';
  };
}
