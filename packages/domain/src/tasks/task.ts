import { Refusal } from '../refusal';
import type { NewTask, Task, TaskChanges, TaskFields } from './schemas';
import { withTicksOf } from './steps';
import { latestOf } from './taps';

export type Status = Task['status'];

/** Ticking a task that was never started passes through both steps at once. */
export const movesFrom: Record<Status, [next: Status, ...skipping: Status[]]> = {
  todo: ['in_progress', 'done'],
  in_progress: ['done'],
  done: ['todo'],
};

export function isOverdue({ status, dueAt }: Pick<Task, 'status' | 'dueAt'>, now: string): boolean {
  return status !== 'done' && dueAt !== null && dueAt < now;
}

/** A routine's task that was given up as missed still takes work that was tapped before then. */
const isInTime = ({ missedAt }: Task, at: string) => missedAt !== null && at < missedAt;

export function checkStatusMove(task: Task, { status, archived }: TaskChanges, at: string): void {
  if (!status || status === task.status) return;
  if (task.archived && archived !== false && !isInTime(task, at)) {
    if (task.missedAt) throw new Refusal('task_missed', 'This task was closed as missed.');
    throw new Refusal('task_archived', 'Restore this task before changing its status.');
  }
  if (!movesFrom[task.status].includes(status)) {
    throw new Refusal('status_move_refused', `A task can't go from ${task.status} to ${status}.`);
  }
}

/** The names that go with a changed `projectId` or `assigneeId`. */
export type TaskNames = Partial<Pick<Task, 'projectName' | 'assigneeName'>>;

/** Refuses a reminder that is being set with no date to count from. */
export function checkReminder(changes: TaskChanges, before?: Task): void {
  const { reminderMinutes = null, dueAt = before?.dueAt ?? null } = changes;
  if (reminderMinutes === null || dueAt !== null) return;
  throw new Refusal('reminder_needs_date', 'A reminder needs a date to count from.');
}

/** Whether someone must add a photo before finishing a task. A manager may close another's without. */
export const lacksPhoto = (task: Task, employeeId: string | null) =>
  task.needsPhoto && task.photos.length === 0 && task.assigneeId === employeeId && !!employeeId;

export const notStuck = { stuckReason: null, stuckAt: null };

/** The task after an edit made at that instant. The version is the server's to raise. */
export function applyTaskChanges(
  task: Task,
  { steps, ...changes }: TaskChanges & TaskNames,
  at: string,
): Task {
  const changed = { ...task, ...changes, updatedAt: latestOf(at, task.updatedAt) };
  const isDone = changed.status === 'done';
  changed.completedAt = isDone ? (task.completedAt ?? at) : null;
  if (steps) changed.steps = withTicksOf(task.steps, steps);
  if (changes.dueAt === null) changed.reminderMinutes = null;
  if (changes.status === 'done' && isInTime(task, at)) changed.archived = false;
  if (!changed.archived) changed.missedAt = null;
  const endsWork = isDone || changed.archived || changed.assigneeId !== task.assigneeId;
  return endsWork ? { ...changed, ...notStuck } : changed;
}

export const blankFields: TaskFields = {
  title: '',
  notes: '',
  dueAt: null,
  reminderMinutes: null,
  repeat: 'none',
  priority: 'normal',
  assigneeId: null,
  projectId: null,
  status: 'todo',
  archived: false,
  steps: [],
  needsPhoto: false,
};

/** What every task starts with, whether it is new or the next of a repeat. */
export const freshAt = (at: string) => ({
  ...notStuck,
  photos: [],
  successorId: null,
  missedAt: null,
  completedAt: null,
  createdAt: at,
  updatedAt: at,
  version: 1,
  revision: 0,
});

export function draftTask(
  { id, workspaceId, ...fields }: Omit<NewTask, 'waitedMs'> & TaskNames & { id: string },
  at: string,
): Task {
  const names = { projectName: null, assigneeName: null };
  const origin = { repeatDay: null, routineId: null, routineDate: null };
  const blank = { ...blankFields, ...names, ...origin, ...freshAt(at), steps: [], id, workspaceId };
  return applyTaskChanges(blank, fields, at);
}
