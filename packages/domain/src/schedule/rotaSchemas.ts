import { z } from 'zod';
import { date, id, version } from '../fields';
import { ownLayersSchema, sharedLayersSchema, usual } from './layers';
import { rangeQuery, spanCheck } from './schemas';

export const maxPeopleAtOnce = 500;
export const maxPatternWeeks = 4;
export const maxRepeatDays = 92;
const maxCells = 7 * maxPeopleAtOnce;

export const assignmentFields = z.object({
  employeeIds: z.array(id).min(1).max(maxPeopleAtOnce),
  /** With no shift, these people follow the weekend. */
  shiftId: id.nullable(),
  startsOn: date,
  /** Without it, the assignment is a standing one. */
  endsOn: date.nullish(),
});

/** With no date, it starts today. */
export const newAssignment = assignmentFields
  .extend({ orgId: id, startsOn: date.optional() })
  .check(spanCheck('startsOn', 'endsOn'));
export type NewAssignment = z.infer<typeof newAssignment>;

/** Names one assignment: a dated one by both its dates, and a standing one by its start. */
export const assignmentKey = z.object({
  orgId: id,
  employeeId: id,
  startsOn: date,
  endsOn: date.optional(),
});
export type AssignmentKey = z.infer<typeof assignmentKey>;

const leaveSpanSchema = z.object({ startDate: z.string(), endDate: z.string() });
export type LeaveSpan = z.infer<typeof leaveSpanSchema>;

export const rosterEntrySchema = z.object({
  id: z.string(),
  name: z.string(),
  /** The shift that their assignments give today. */
  shiftId: z.string().nullable(),
  /** The standing assignments that start after today. */
  planned: ownLayersSchema.shape.standing,
  /** This and the next two hold what is recent or still to come. */
  standing: ownLayersSchema.shape.standing.default([]),
  dated: ownLayersSchema.shape.dated.default([]),
  leave: z.array(leaveSpanSchema).default([]),
});
export type RosterEntry = z.infer<typeof rosterEntrySchema>;

/** A shift's id, null for a day off, or `usual` to take a one-day entry away. */
const dayChoice = z.union([id, z.literal(usual), z.null()]);

export const rotaEdit = z.object({
  orgId: id,
  days: z
    .array(z.object({ employeeId: id, date, shiftId: dayChoice }))
    .min(1)
    .max(maxCells),
  /** Leaves out the days that lie in approved leave by the time that the edit arrives. */
  keepLeave: z.boolean().optional(),
});
export type RotaEdit = z.infer<typeof rotaEdit>;

export const rotaDaySchema = z.object({
  employeeId: z.string(),
  date: z.string(),
  shiftId: z.string().nullable(),
});
export type RotaDay = z.infer<typeof rotaDaySchema>;

/** Each pattern starts on `startsOn`. Holidays and approved leave are left as they are. */
export const rotaRepeat = z
  .object({
    orgId: id,
    startsOn: date,
    endsOn: date,
    patterns: z
      .array(
        z.object({
          employeeId: id,
          shiftIds: z
            .array(dayChoice)
            .min(1)
            .max(7 * maxPatternWeeks),
        }),
      )
      .min(1)
      .max(maxPeopleAtOnce),
    /** Also replaces the one-day entries that are already there. */
    replace: z.boolean().optional(),
  })
  .check(spanCheck('startsOn', 'endsOn', maxRepeatDays));
export type RotaRepeat = z.infer<typeof rotaRepeat>;

export const rotaQuery = rangeQuery
  .extend({
    cursor: z
      .string()
      .regex(/^[0-9a-f-]{36}$/)
      .optional(),
  })
  .check(spanCheck('from', 'to', 366));

/** Everybody's sheet is for a week or two, and one person's for up to a year. */
export const sheetQuery = rangeQuery.check(spanCheck('from', 'to', 366));
export const maxTeamSheetDays = 16;

const rotaPersonSchema = ownLayersSchema.extend({
  id: z.string(),
  name: z.string(),
  jobTitle: z.string(),
  hireDate: z.string().nullable(),
  lastDay: z.string().nullable(),
  leave: z.array(leaveSpanSchema),
  askedLeave: z.array(leaveSpanSchema),
});
export type RotaPerson = z.infer<typeof rotaPersonSchema>;

/** All that the app needs to draw a range of the rota, and to lay unsent edits over it. */
export const rotaSheetSchema = sharedLayersSchema.extend({
  timeZone: z.string(),
  from: z.string(),
  to: z.string(),
  people: z.array(rotaPersonSchema),
});
export type RotaSheet = z.infer<typeof rotaSheetSchema>;

export const swapFields = z.object({
  fromShiftId: id,
  toShiftId: id,
  startsOn: date,
  endsOn: date,
});

export const newSwap = swapFields.extend({ id: id.optional(), orgId: id });
export type NewSwap = z.infer<typeof newSwap>;

export const swapEdit = swapFields
  .pick({ startsOn: true, endsOn: true })
  .partial()
  .extend({ version: version.optional() });
export type SwapEdit = z.infer<typeof swapEdit>;
