import { datesFrom } from '../calendar';
import type { Task } from '../tasks/schemas';
import type { Project, ProjectDay } from './schemas';

export type Counts = Pick<Project, 'total' | 'done' | 'inProgress'>;

/** A whole percentage, rounded half up, and 0 with no tasks. */
export function progressOf({ done, total }: Pick<Counts, 'done' | 'total'>): number {
  return total === 0 ? 0 : Math.round((done * 100) / total);
}

/** How a change to one task moves each project's counts. Creation has no before, deletion no after. */
export function countShifts(before?: Task, after?: Task): Map<string, Counts> {
  const shifts = new Map<string, Counts>();
  const count = (task: Task | undefined, step: number) => {
    if (!task?.projectId || task.archived) return;
    const shift = shifts.get(task.projectId) ?? { total: 0, done: 0, inProgress: 0 };
    shift.total += step;
    if (task.status === 'done') shift.done += step;
    if (task.status === 'in_progress') shift.inProgress += step;
    shifts.set(task.projectId, shift);
  };
  count(before, -1);
  count(after, 1);
  return shifts;
}

/** One point for every day. `recorded` is in date order, and a day without a row repeats the last. */
export function burnUp(recorded: ProjectDay[], first: string, last: string): ProjectDay[] {
  return datesFrom(first, last).map((date) => {
    const { total = 0, done = 0 } = recorded.findLast((day) => day.date <= date) ?? {};
    return { date, total, done };
  });
}
