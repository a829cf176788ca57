import { z } from 'zod';
import { date, id, requiredText, text, version } from '../fields';

export const projectSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  name: z.string(),
  brief: z.string().default(''),
  /** The last day on which finishing it is still on time. */
  deadline: z.string().nullable().default(null),
  leadId: z.string().nullable().default(null),
  archived: z.boolean(),
  /** Counts leave archived tasks out. */
  total: z.number(),
  done: z.number(),
  inProgress: z.number(),
  overdue: z.number(),
  progress: z.number(),
  /** Tasks finished in the last `paceDays` days, today included. */
  finishedLately: z.number().default(0),
  /** The day on which it got its first task. */
  startedOn: z.string().nullable().default(null),
  /** The nearest deadline of a task that is still ahead. */
  nextDueAt: z.string().nullable(),
  /** The few people who hold most of its tasks, out of `peopleCount`. */
  peopleIds: z.array(z.string()),
  peopleCount: z.number(),
  createdAt: z.string(),
  /** Rises when the project itself is edited, not when its tasks are. */
  version: z.number(),
});
export type Project = z.infer<typeof projectSchema>;

export const projectFields = z.object({
  name: requiredText(100),
  brief: text(2000),
  deadline: date.nullable(),
  leadId: id.nullable(),
});
export type ProjectFields = z.infer<typeof projectFields>;

export const newProject = projectFields
  .partial()
  .extend({
    id: id.optional(),
    orgId: id,
    name: projectFields.shape.name,
    /** A project whose tasks it starts with, moved to the new deadline. */
    copyOf: id.optional(),
  })
  .refine(({ copyOf, deadline }) => !copyOf || deadline, { path: ['deadline'], error: 'required' });
export type NewProject = z.infer<typeof newProject>;

export const projectUpdate = projectFields.extend({ archived: z.boolean(), version }).partial();
export type ProjectUpdate = z.infer<typeof projectUpdate>;

/** A project's counts at the end of a day. */
export const projectDaySchema = z.object({ date: z.string(), total: z.number(), done: z.number() });
export type ProjectDay = z.infer<typeof projectDaySchema>;
