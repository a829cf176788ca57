import { Refusal } from '../refusal';
import type { NewTask, Task, TaskChanges, TaskFields } from './schemas';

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

export function checkStatusMove(task: Task, { status, archived }: TaskChanges): void {
  if (!status || status === task.status) return;
  if (task.archived && archived !== false) {
    throw new Refusal('task_archived', 'Restore this task before changing its status.');
  }
  if (!movesFrom[task.status].includes(status)) {
    throw new Refusal('status_move_refused', `A task can't go from ${task.status} to ${status}.`);
  }
}

/** The names that go with a changed `projectId` or `assigneeId`. */
export type TaskNames = Partial<Pick<Task, 'projectName' | 'assigneeName'>>;

/** The task after an edit. The version is the server's to raise. */
export function applyTaskChanges(task: Task, changes: TaskChanges & TaskNames, now: string): Task {
  const changed = { ...task, ...changes, updatedAt: now };
  const completedAt = changed.status === 'done' ? (task.completedAt ?? now) : null;
  return { ...changed, completedAt };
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
};

export function draftTask(
  { id, workspaceId, ...fields }: NewTask & TaskNames & { id: string },
  now: string,
): Task {
  const names = { projectName: null, assigneeName: null };
  const times = { completedAt: null, createdAt: now, updatedAt: now };
  const blank = { ...blankFields, ...names, ...times, id, workspaceId, version: 1 };
  return applyTaskChanges(blank, fields, now);
}
