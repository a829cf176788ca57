import { addDays, dayMs, hourMs, minuteMs } from '../calendar';
import { dateIn, instantAt } from '../zones';
import type { Task } from './schemas';
import { isOverdue } from './task';

export const deadlineShortcuts = { today: 0, tomorrow: 1, nextWeek: 7 } as const;
export type DeadlineShortcut = keyof typeof deadlineShortcuts;

export const lastMinuteOfDay = '23:59';

/** The end of the day that a shortcut names. In a day's last minute, today is still not overdue. */
export function shortcutDeadline(
  shortcut: DeadlineShortcut,
  now: string,
  timeZone: string,
): string {
  const date = addDays(dateIn(now, timeZone), deadlineShortcuts[shortcut]);
  const lastMinute = instantAt(date, lastMinuteOfDay, timeZone);
  return lastMinute > now ? lastMinute : lastMinute.replace(':00.000Z', ':59.999Z');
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
