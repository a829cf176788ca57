import { z } from 'zod';
import { id, instant, requiredText, text, version } from '../fields';
import { newSteps, stepSchema } from './steps';
import { waitedMs } from './taps';

export const statuses = ['todo', 'in_progress', 'done'] as const;
export const priorities = ['low', 'normal', 'high'] as const;
export const repeats = ['none', 'daily', 'weekly', 'monthly'] as const;

export const maxTitleLength = 200;

export const taskSchema = z.object({
  id: z.string(),
  workspaceId: z.string(),
  projectId: z.string().nullable(),
  /** Names travel with the task, since an employee may list neither projects nor people. */
  projectName: z.string().nullable(),
  assigneeId: z.string().nullable(),
  assigneeName: z.string().nullable(),
  title: z.string(),
  notes: z.string(),
  dueAt: z.string().nullable(),
  reminderMinutes: z.number().nullable(),
  repeat: z.enum(repeats),
  priority: z.enum(priorities),
  status: z.enum(statuses),
  archived: z.boolean(),
  completedAt: z.string().nullable(),
  createdAt: z.string(),
  updatedAt: z.string(),
  version: z.number(),
  /** Rises with every write. Ticks, photos and being stuck raise it and leave the version alone. */
  revision: z.number().default(0),
  steps: z.array(stepSchema).default([]),
  /** Its holder can't finish it until it has a photo. */
  needsPhoto: z.boolean().default(false),
  photos: z.array(z.object({ id: z.string(), authorId: z.string() })).default([]),
  stuckReason: z.string().nullable().default(null),
  stuckAt: z.string().nullable().default(null),
  /** Set on a monthly task's successors; otherwise the day is that of `dueAt`. */
  repeatDay: z.number().nullable().default(null),
  /** The next task of a repeat, once this one has been finished. */
  successorId: z.string().nullable().default(null),
  /** The routine that made it, and for which day. */
  routineId: z.string().nullable().default(null),
  routineDate: z.string().nullable().default(null),
  /** When its routine gave it up and archived it. */
  missedAt: z.string().nullable().default(null),
});
export type Task = z.infer<typeof taskSchema>;

const minutesIn30Days = 43_200;

/** What a person may set on a task. */
export const taskFields = z.object({
  title: requiredText(maxTitleLength),
  notes: text(5000),
  dueAt: instant.nullable(),
  reminderMinutes: z.int().min(0).max(minutesIn30Days).nullable(),
  repeat: z.enum(repeats),
  priority: z.enum(priorities),
  assigneeId: id.nullable(),
  projectId: id.nullable(),
  status: z.enum(statuses),
  archived: z.boolean(),
  steps: newSteps,
  needsPhoto: z.boolean(),
});
export type TaskFields = z.infer<typeof taskFields>;
export type TaskChanges = Partial<TaskFields>;

export const newTask = taskFields
  .partial()
  .extend({ id: id.optional(), workspaceId: id, title: taskFields.shape.title, waitedMs });
export type NewTask = z.infer<typeof newTask>;

export const taskUpdate = taskFields.partial().extend({
  version,
  waitedMs,
  /** The id for the next task, should this edit finish a repeating one. */
  successorId: id.optional(),
  /** The photo that shows it done. The edit is refused unless the task has that photo. */
  photoId: id.optional(),
});
export type TaskUpdate = z.infer<typeof taskUpdate>;

export const stepTick = z.object({ done: z.boolean(), waitedMs });

export const stuckReason = requiredText(500);

/** A null reason clears the mark. */
export const stuckReport = z.object({ reason: stuckReason.nullable(), waitedMs });

/** Counting stops here, so that its cost does not grow with the years. */
export const maxCounted = 10_000;

/** Every part given must hold. Archived tasks are listed only when asked for, and then alone. */
export const taskFilter = z
  .object({
    projectId: id,
    assigneeId: id,
    status: z.enum(statuses),
    priority: z.enum(priorities),
    open: z.stringbool(),
    overdue: z.stringbool(),
    unassigned: z.stringbool(),
    stuck: z.stringbool(),
    archived: z.stringbool(),
    search: text(100),
  })
  .partial();
export type TaskFilter = z.infer<typeof taskFilter>;

export const activitySchema = z.object({
  id: z.string(),
  taskId: z.string(),
  taskTitle: z.string(),
  authorId: z.string(),
  authorName: z.string(),
  kind: z.enum([
    'created',
    'repeated',
    'scheduled',
    'changed',
    'movedOut',
    'comment',
    'photo',
    'stuck',
    'unstuck',
    'nudged',
  ]),
  /** A comment's words, or why its author is stuck. A `photo` entry has the id of its photo. */
  text: z.string(),
  /** The new value of each changed field, with people and projects by name. */
  changes: taskSchema
    .pick({ title: true, notes: true, status: true, dueAt: true, priority: true, repeat: true })
    .extend({
      ...taskSchema.pick({ reminderMinutes: true, archived: true }).shape,
      ...taskSchema.pick({ assigneeName: true, projectName: true }).shape,
      needsPhoto: z.boolean(),
      stepCount: z.number(),
    })
    .partial(),
  /** When it was done, which is earlier than its arrival if it `waited` on a device. */
  createdAt: z.string(),
  waited: z.boolean().default(false),
});
export type Activity = z.infer<typeof activitySchema>;

export const newComment = z.object({ id: id.optional(), text: requiredText(2000), waitedMs });
export type NewComment = z.infer<typeof newComment>;

/** One person's share of the work. The row without a person holds the unassigned tasks. */
export const workloadSchema = z.object({
  employeeId: z.string().nullable(),
  name: z.string().nullable(),
  /** Listed only for what they finished in the last week. */
  hasLeft: z.boolean().default(false),
  open: z.number(),
  inProgress: z.number(),
  overdue: z.number(),
  stuck: z.number().default(0),
  doneInLastWeek: z.number(),
  /** When `overdue` will next rise by itself. */
  nextDueAt: z.string().nullable(),
});
export type Workload = z.infer<typeof workloadSchema>;
