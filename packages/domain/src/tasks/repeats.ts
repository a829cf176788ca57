import { addDays, addMonths, lastDayOf, monthOf } from '../calendar';
import { inSupportedYears } from '../fields';
import { dateIn, instantAt, wallTime } from '../zones';
import type { Task } from './schemas';
import { withTicksOf } from './steps';
import { freshAt } from './task';

interface Occurrence extends Pick<Task, 'repeatDay'> {
  dueAt: string;
}

function followingOccurrence(
  { repeat, dueAt, repeatDay }: Pick<Task, 'repeat' | 'dueAt' | 'repeatDay'>,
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

/** The task that an edit brings round, if it finishes a repeating one that has no successor yet. */
export function successorOf(
  before: Task,
  after: Task,
  id: string,
  timeZone: string,
): Task | undefined {
  const { completedAt } = after;
  if (before.completedAt || !completedAt || after.archived || after.successorId) return undefined;
  const next = nextOccurrence(after, completedAt, timeZone);
  if (!next) return undefined;
  const steps = withTicksOf([], after.steps);
  const outsideRoutine = { routineId: null, routineDate: null };
  return {
    ...after,
    ...next,
    ...freshAt(completedAt),
    ...outsideRoutine,
    id,
    status: 'todo',
    steps,
  };
}

/** Reopening a task takes back a successor that is still as it was made. */
export const isUntouched = ({ version, revision }: Task) => version === 1 && revision === 0;
