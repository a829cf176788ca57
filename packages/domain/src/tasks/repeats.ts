import { addDays, addMonths, lastDayOf, monthOf } from '../calendar';
import { inSupportedYears } from '../fields';
import { dateIn, instantAt, wallTime } from '../zones';
import type { Task } from './schemas';

interface Occurrence {
  dueAt: string;
  /** The day of the month that a monthly task returns to after a shorter month. */
  repeatDay: number | null;
}

function followingOccurrence(
  { repeat, dueAt, repeatDay }: Pick<Task, 'repeat' | 'dueAt'> & Pick<Occurrence, 'repeatDay'>,
  now: string,
  timeZone: string,
): Occurrence | undefined {
  if (repeat === 'none') return undefined;
  const { date, time } = wallTime(dueAt ?? now, timeZone);
  // The wall clock has no seconds, so those of the old due time are carried over.
  const seconds = dueAt?.slice(16) ?? ':00.000Z';
  const dueOn = (day: string) => instantAt(day, time, timeZone).slice(0, 16) + seconds;

  if (repeat === 'weekly') return { dueAt: dueOn(addDays(date, 7)), repeatDay: null };
  if (repeat === 'monthly') {
    const day = repeatDay ?? Number(date.slice(8));
    const month = addMonths(monthOf(date), 1);
    const wanted = `${month}-${String(day).padStart(2, '0')}`;
    const last = lastDayOf(month);
    return { dueAt: dueOn(wanted < last ? wanted : last), repeatDay: day };
  }
  const today = dateIn(now, timeZone);
  const first = date < today ? today : addDays(date, 1);
  return { dueAt: dueOn(first) > now ? dueOn(first) : dueOn(addDays(first, 1)), repeatDay: null };
}

/** When a task that was finished just now is due again; never, if it does not repeat or the calendar ends. */
export const nextOccurrence: typeof followingOccurrence = (task, now, timeZone) => {
  const next = followingOccurrence(task, now, timeZone);
  return next && inSupportedYears(next.dueAt) ? next : undefined;
};
