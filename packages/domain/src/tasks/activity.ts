import { minuteMs } from '../calendar';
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

/** Photos that one person sends this close to a comment, or to a Done, belong with it. */
const togetherMs = minuteMs;

/**
 * Groups a feed's photos: each id of an entry that shows photos, with their ids. A photo goes with its
 * author's nearby comment or Done, or else with the first of its own batch.
 */
export function photosByEntry(feed: Activity[]): Map<string, string[]> {
  const hosts = feed.filter(({ kind, changes }) => kind === 'comment' || changes.status === 'done');
  const groups = new Map<string, string[]>();
  for (const photo of feed.filter(({ kind }) => kind === 'photo')) {
    const gapTo = ({ createdAt }: Activity) =>
      Math.abs(Date.parse(createdAt) - Date.parse(photo.createdAt));
    const [host = photo] = hosts
      .filter((entry) => entry.authorId === photo.authorId && gapTo(entry) <= togetherMs)
      .sort((a, b) => gapTo(a) - gapTo(b));
    if (host === photo) hosts.push(photo);
    groups.set(host.id, [...(groups.get(host.id) ?? []), photo.id]);
  }
  return groups;
}
