import { z } from 'zod';
import { id, instant, requiredText, text, version } from '../fields';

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
});
export type TaskFields = z.infer<typeof taskFields>;
export type TaskChanges = Partial<TaskFields>;

export const newTask = taskFields
  .partial()
  .extend({ id: id.optional(), workspaceId: id, title: taskFields.shape.title });
export type NewTask = z.infer<typeof newTask>;

export const taskUpdate = taskFields.partial().extend({ version });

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
  kind: z.enum(['created', 'repeated', 'changed', 'comment']),
  /** A comment's words; empty for other kinds. */
  text: z.string(),
  /** The new value of each changed field, with people and projects by name. */
  changes: taskSchema
    .omit({ id: true, workspaceId: true, projectId: true, assigneeId: true })
    .omit({ completedAt: true, createdAt: true, updatedAt: true, version: true })
    .partial(),
  createdAt: z.string(),
});
export type Activity = z.infer<typeof activitySchema>;

export const newComment = z.object({ id: id.optional(), text: requiredText(2000) });
export type NewComment = z.infer<typeof newComment>;

/** One person's share of the work. The row without a person holds the unassigned tasks. */
export const workloadSchema = z.object({
  employeeId: z.string().nullable(),
  name: z.string().nullable(),
  open: z.number(),
  inProgress: z.number(),
  overdue: z.number(),
  doneInLastWeek: z.number(),
  /** When `overdue` will next rise by itself. */
  nextDueAt: z.string().nullable(),
});
export type Workload = z.infer<typeof workloadSchema>;
