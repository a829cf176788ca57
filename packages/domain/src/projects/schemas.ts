import { z } from 'zod';
import { id, requiredText, version } from '../fields';

export const projectSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  name: z.string(),
  archived: z.boolean(),
  /** Counts leave archived tasks out. */
  total: z.number(),
  done: z.number(),
  inProgress: z.number(),
  overdue: z.number(),
  progress: z.number(),
  /** The nearest deadline still ahead. */
  nextDueAt: z.string().nullable(),
  /** The few people who hold most of its tasks, out of `peopleCount`. */
  peopleIds: z.array(z.string()),
  peopleCount: z.number(),
  createdAt: z.string(),
  /** Rises when the project itself is edited, not when its tasks are. */
  version: z.number(),
});
export type Project = z.infer<typeof projectSchema>;

export const projectFields = z.object({ name: requiredText(100) });

export const newProject = projectFields.extend({ id: id.optional(), orgId: id });
export type NewProject = z.infer<typeof newProject>;

export const projectUpdate = projectFields.extend({ archived: z.boolean(), version }).partial();
export type ProjectUpdate = z.infer<typeof projectUpdate>;

/** A project's counts at the end of a day. */
export const projectDaySchema = z.object({ date: z.string(), total: z.number(), done: z.number() });
export type ProjectDay = z.infer<typeof projectDaySchema>;
