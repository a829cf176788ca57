import type { Activity, Task } from './schemas';

/** How much of new notes the feed keeps. */
const notesExcerpt = 140;

const followed = [
  'status',
  'title',
  'dueAt',
  'priority',
  'repeat',
  'reminderMinutes',
  'archived',
  'needsPhoto',
] as const;

const stepTexts = ({ steps }: Task) => JSON.stringify(steps.map(({ text }) => text));

/** What the activity feed says about an edit; empty if the edit changed nothing. */
export function describeChanges(before: Task, after: Task): Activity['changes'] {
  const changed = followed.filter((field) => before[field] !== after[field]);
  return {
    ...Object.fromEntries(changed.map((field) => [field, after[field]])),
    ...(before.notes !== after.notes && { notes: after.notes.slice(0, notesExcerpt) }),
    ...(stepTexts(before) !== stepTexts(after) && { stepCount: after.steps.length }),
    ...(before.assigneeId !== after.assigneeId && { assigneeName: after.assigneeName }),
    ...(before.projectId !== after.projectId && { projectName: after.projectName }),
  };
}
