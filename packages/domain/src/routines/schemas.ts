import { z } from 'zod';
import { language } from '../accounts/schemas';
import { id, version, weekdays } from '../fields';
import { taskFields } from '../tasks/schemas';

const routineStates = ['active', 'paused', 'ended'] as const;
export const sharings = ['first', 'each'] as const;

export const routineSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  title: z.string(),
  notes: z.string(),
  steps: z.array(z.object({ id: z.string(), text: z.string() })),
  weekdays: z.array(z.number()),
  /** `HH:MM` in the organization's zone. */
  dueTime: z.string(),
  /** The deadline is on the next date, as for a kitchen that closes at 01:00. */
  dueNextDay: z.boolean(),
  /** In order of preference. */
  peopleIds: z.array(z.string()),
  /** Whether each of its people who works that day gets a task, or only the first. */
  givenTo: z.enum(sharings),
  onHolidays: z.boolean(),
  needsPhoto: z.boolean(),
  reminderMinutes: z.number().nullable(),
  state: z.enum(routineStates),
  /** Whoever made it, and is told when nobody can take it. */
  managerId: z.string().nullable(),
  createdAt: z.string(),
  version: z.number(),
});
export type Routine = z.infer<typeof routineSchema>;

const maxPeople = 50;

export const routineFields = z.object({
  ...taskFields.pick({ title: true, notes: true, steps: true }).shape,
  ...taskFields.pick({ needsPhoto: true, reminderMinutes: true }).shape,
  weekdays: weekdays.min(1),
  dueTime: z.iso.time({ precision: -1 }),
  dueNextDay: z.boolean(),
  peopleIds: z
    .array(id)
    .min(1)
    .max(maxPeople)
    .overwrite((ids) => [...new Set(ids)]),
  givenTo: z.enum(sharings),
  onHolidays: z.boolean(),
});
export type RoutineFields = z.infer<typeof routineFields>;

export const newRoutine = routineFields.partial().extend({
  ...routineFields.pick({ title: true, weekdays: true, dueTime: true, peopleIds: true }).shape,
  id: id.optional(),
  orgId: id,
});
export type NewRoutine = z.infer<typeof newRoutine>;

export const routineUpdate = routineFields
  .extend({ state: z.enum(routineStates), version })
  .partial();
export type RoutineUpdate = z.infer<typeof routineUpdate>;

/** How the tasks of one routine went on one day. A task that was archived by hand counts nowhere. */
export const routineDaySchema = z.object({
  routineId: z.string(),
  title: z.string(),
  date: z.string(),
  onTime: z.number(),
  late: z.number(),
  missed: z.number(),
  open: z.number(),
  /** Of the open ones. */
  unassigned: z.number(),
  /** The nearest deadline of an open one. */
  dueAt: z.string().nullable(),
  /** These two are set where the day has a single task. */
  taskId: z.string().nullable(),
  assigneeName: z.string().nullable(),
});
export type RoutineDay = z.infer<typeof routineDaySchema>;

/** One manager's choice for one organization. */
export const morningMailSchema = z.object({ isOn: z.boolean(), language });
export type MorningMail = z.infer<typeof morningMailSchema>;

/** In the organization's zone. */
export const morningMailTime = '07:00';
