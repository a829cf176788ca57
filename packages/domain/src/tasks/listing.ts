import { compareText, matchesSearch } from '../text';
import type { Task, TaskFilter } from './schemas';
import { isOverdue } from './task';

// A task's urgency is one string that sorts it: open tasks by deadline and then priority, undated
// ones after those, and finished ones last, newest first. The server stores and indexes it, so open,
// overdue and lately finished tasks are each one range. It is all digits, which every collation
// orders alike.

const digitsOf = (instant: string) => instant.replace(/\D/g, '');
const priorityRank = { high: 0, normal: 1, low: 2 };

/** Open tasks due before the instant sort before this, and all others after it. */
export const urgencyDueAt = (instant: string) => `0${digitsOf(instant)}`;
/** The deadline that the urgency of an open, dated task holds. */
export const dueAtIn = (urgency: string) =>
  urgency.replace(/^0(....)(..)(..)(..)(..)(..)(...).*/, '$1-$2-$3T$4:$5:$6.$7Z');
export const firstUndatedUrgency = '09';
export const firstDoneUrgency = '1';
export const urgencyDoneAt = (instant: string) =>
  firstDoneUrgency + digitsOf(instant).replace(/\d/g, (digit) => String(9 - Number(digit)));

export function urgencyOf({ completedAt, dueAt, priority, createdAt }: Task): string {
  if (completedAt) return urgencyDoneAt(completedAt);
  const deadline = dueAt ? urgencyDueAt(dueAt) : firstUndatedUrgency;
  return `${deadline}${priorityRank[priority]}${digitsOf(createdAt)}`;
}

const urgencies = new WeakMap<Task, string>();

/** Sorting thousands of tasks asks for each one's urgency many times. */
function knownUrgency(task: Task): string {
  const urgency = urgencies.get(task) ?? urgencyOf(task);
  urgencies.set(task, urgency);
  return urgency;
}

/** The order of every task list, the server's included. */
export function compareTasks(a: Task, b: Task): number {
  return compareText(knownUrgency(a), knownUrgency(b)) || compareText(a.id, b.id);
}

export const searchedTextOf = ({ title, notes }: Task) => `${title} ${notes}`;

const allows = <Value>(wanted: Value | undefined, actual: Value) =>
  wanted === undefined || wanted === actual;

/** Gives the same answer as the server's query. */
export function matchesFilter(task: Task, filter: TaskFilter, now: string): boolean {
  return (
    task.archived === (filter.archived ?? false) &&
    allows(filter.projectId, task.projectId) &&
    allows(filter.assigneeId, task.assigneeId) &&
    allows(filter.status, task.status) &&
    allows(filter.priority, task.priority) &&
    allows(filter.open, task.status !== 'done') &&
    allows(filter.overdue, isOverdue(task, now)) &&
    allows(filter.unassigned, task.assigneeId === null) &&
    allows(filter.stuck, task.stuckAt !== null) &&
    (!filter.search || matchesSearch(searchedTextOf(task), filter.search))
  );
}
