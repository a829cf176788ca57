import { addDays, hourMs, weekdayOf } from '../calendar';
import type { Task } from '../tasks/schemas';
import type { NewStep } from '../tasks/steps';
import { compareText } from '../text';
import { instantAt } from '../zones';
import type { NewRoutine, Routine, RoutineDay } from './schemas';

/** An open task is missed this long after its deadline, once the routine has made a later one. */
export const missedAfterMs = 6 * hourMs;

export const usualSettings = {
  notes: '',
  steps: [],
  dueNextDay: false,
  givenTo: 'first',
  onHolidays: false,
  needsPhoto: false,
  reminderMinutes: null,
} satisfies Partial<Routine>;

/** A step that has no id yet gets one from the server. */
export const stepsOf = (steps: NewStep[] = []) => steps.map(({ id = '', text }) => ({ id, text }));

export function draftRoutine(input: NewRoutine & { id: string }, now: string): Routine {
  return {
    ...usualSettings,
    ...input,
    steps: stepsOf(input.steps),
    state: 'active',
    managerId: null,
    createdAt: now,
    version: 1,
  };
}

export function runsOn(
  { weekdays, onHolidays }: Pick<Routine, 'weekdays' | 'onHolidays'>,
  date: string,
  isHoliday: boolean,
): boolean {
  return weekdays.includes(weekdayOf(date)) && (onHolidays || !isHoliday);
}

export function deadlineOn(
  { dueTime, dueNextDay }: Pick<Routine, 'dueTime' | 'dueNextDay'>,
  date: string,
  timeZone: string,
): string {
  return instantAt(addDays(date, Number(dueNextDay)), dueTime, timeZone);
}

export type Outcome = 'on_time' | 'late' | 'missed' | 'overdue' | 'open';

/** A day is as good as its worst task. */
export function outcomeOfDay(
  { late, missed, open, dueAt }: Pick<RoutineDay, 'late' | 'missed' | 'open' | 'dueAt'>,
  now: string,
): Outcome {
  if (missed > 0) return 'missed';
  if (open > 0) return dueAt && dueAt < now ? 'overdue' : 'open';
  return late > 0 ? 'late' : 'on_time';
}

export function outcomeOfTask({ completedAt, dueAt, missedAt }: Task, now: string): Outcome {
  const late = Number(completedAt !== null && dueAt !== null && completedAt > dueAt);
  const open = Number(completedAt === null);
  return outcomeOfDay({ late, open, missed: Number(missedAt !== null), dueAt }, now);
}

const urgentFirst: Outcome[] = ['overdue', 'missed', 'open', 'late', 'on_time'];

/** Today's days, and earlier ones that are open or missed, with what needs a manager first. */
export function todaysRoutines(days: RoutineDay[], today: string, now: string): RoutineDay[] {
  const rankOf = (day: RoutineDay) =>
    day.unassigned > 0 ? -1 : urgentFirst.indexOf(outcomeOfDay(day, now));
  return days
    .filter(({ date, open, missed }) => date === today || open + missed > 0)
    .sort((a, b) => rankOf(a) - rankOf(b) || compareText(a.dueAt ?? '', b.dueAt ?? ''));
}

/** The ends of three to six weekdays in a row, which may run over the end of the week. */
export function runOfWeekdays(weekdays: number[]): { first: number; last: number } | undefined {
  const [first, ...others] = weekdays.filter((day) => !weekdays.includes((day + 6) % 7));
  if (first === undefined || others.length > 0 || weekdays.length < 3) return undefined;
  return { first, last: (first + weekdays.length - 1) % 7 };
}
