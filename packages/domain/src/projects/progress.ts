import { datesFrom } from '../calendar';
import type { Task } from '../tasks/schemas';
import type { Project, ProjectDay } from './schemas';

export type Counts = Pick<Project, 'total' | 'done' | 'inProgress'>;

/** A whole percentage, rounded half up, and 0 with no tasks. */
export function progressOf({ done, total }: Pick<Counts, 'done' | 'total'>): number {
  return total === 0 ? 0 : Math.round((done * 100) / total);
}

function count(shifts: Map<string, Counts>, task: Task | undefined, step: number) {
  if (!task?.projectId || task.archived) return shifts;
  const shift = shifts.get(task.projectId) ?? { total: 0, done: 0, inProgress: 0 };
  shift.total += step;
  if (task.status === 'done') shift.done += step;
  if (task.status === 'in_progress') shift.inProgress += step;
  return shifts.set(task.projectId, shift);
}

/** How a change to one task moves each project's counts. Creation has no before, deletion no after. */
export const countShifts = (before?: Task, after?: Task) =>
  count(count(new Map(), before, -1), after, 1);

/** What some new tasks add to each project's counts. */
export const countAdded = (tasks: Task[]) =>
  tasks.reduce((shifts, task) => count(shifts, task, 1), new Map<string, Counts>());

/** One point for every day. `recorded` is in date order, and a day without a row repeats the last. */
export function countsByDay(recorded: ProjectDay[], first: string, last: string): ProjectDay[] {
  return datesFrom(first, last).map((date) => {
    const { total = 0, done = 0 } = recorded.findLast((day) => day.date <= date) ?? {};
    // A Done can be dated before the day on which its task joined the project.
    return { date, total, done: Math.max(0, Math.min(done, total)) };
  });
}
