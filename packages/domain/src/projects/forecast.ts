import { addDays, daysBetween } from '../calendar';
import { compareNames } from '../names';
import type { Project } from './schemas';

/** The pace is that of this many days, today included. */
export const paceDays = 14;

// A project's first week gives a forecast only after a few days and a few finished tasks.
const firstWeekDays = 7;
const fewestDays = 3;
const fewestFinished = 3;

export type Forecast =
  | { outlook: 'empty' | 'finished' | 'too_little_history' }
  /** Nothing was finished in this many days, so there is no pace to go by. */
  | { outlook: 'stalled'; days: number }
  | { outlook: 'on_track' | 'no_deadline'; finishOn: string }
  | { outlook: 'late'; finishOn: string; daysLate: number }
  | { outlook: 'past_deadline'; finishOn?: string; daysLate: number };

type Facts = Pick<Project, 'total' | 'done' | 'deadline' | 'finishedLately' | 'startedOn'>;

/** When the open tasks will be done, if they are finished as fast as tasks lately were. */
export function forecastOf(project: Facts, today: string): Forecast {
  const { total, done, deadline, finishedLately, startedOn } = project;
  if (total === 0) return { outlook: 'empty' };
  if (done === total) return { outlook: 'finished' };

  const days = Math.min(paceDays, daysBetween(startedOn ?? today, today) + 1);
  const canTell = days >= firstWeekDays || (days >= fewestDays && finishedLately >= fewestFinished);
  const finishOn =
    canTell && finishedLately > 0
      ? addDays(today, Math.ceil(((total - done) * days) / finishedLately))
      : undefined;

  if (deadline && deadline < today) {
    return { outlook: 'past_deadline', finishOn, daysLate: daysBetween(deadline, today) };
  }
  if (!finishOn) return canTell ? { outlook: 'stalled', days } : { outlook: 'too_little_history' };
  if (!deadline) return { outlook: 'no_deadline', finishOn };
  if (finishOn <= deadline) return { outlook: 'on_track', finishOn };
  return { outlook: 'late', finishOn, daysLate: daysBetween(deadline, finishOn) };
}

/** A standstill is no risk while the deadline is far off and no task is overdue. */
export function isAtRisk(project: Facts & Pick<Project, 'overdue'>, today: string): boolean {
  const { deadline, overdue } = project;
  if (!deadline) return false;
  const { outlook } = forecastOf(project, today);
  if (outlook === 'stalled') return overdue > 0 || daysBetween(today, deadline) <= paceDays;
  return outlook === 'late' || outlook === 'past_deadline';
}

function rankOf(project: Project, today: string): number {
  if (isAtRisk(project, today)) return 0;
  if (project.overdue > 0) return 1;
  return project.total > 0 && project.done === project.total ? 3 : 2;
}

const afterEveryDate = '9999-12-31';

/** Those at risk, then those with overdue tasks, and finished ones last; each by nearest deadline. */
export function atRiskFirst(projects: Project[], today: string): Project[] {
  return projects
    .map((project) => ({
      project,
      rank: rankOf(project, today),
      deadline: Date.parse(project.deadline ?? afterEveryDate),
    }))
    .sort(
      (a, b) => a.rank - b.rank || a.deadline - b.deadline || compareNames(a.project, b.project),
    )
    .map(({ project }) => project);
}
