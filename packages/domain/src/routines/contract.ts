import { z } from 'zod';
import { daysBetween } from '../calendar';
import { date, id, pageOf, pageQuery } from '../fields';
import type { Routes } from '../routes';
import { taskSchema } from '../tasks/schemas';
import {
  morningMailSchema,
  newRoutine,
  routineDaySchema,
  routineSchema,
  routineUpdate,
} from './schemas';

/** One routine is read by the month, and all of them by the week. */
const daysQuery = z
  .object({ orgId: id, from: date, to: date, routineId: id.optional() })
  .superRefine(({ from, to, routineId }, { addIssue }) => {
    const limit = routineId ? 31 : 7;
    if (daysBetween(from, to) < limit) return;
    addIssue({ code: 'custom', path: ['to'], message: `range_too_long:${limit}` });
  });

export const routineContract = {
  'GET /routines': {
    summary: 'Routines by title',
    needs: 'manageProjects',
    input: pageQuery.extend({ orgId: id }),
    reply: pageOf(routineSchema),
  },
  'POST /routines': {
    summary: "Create a routine, and today's task unless its deadline has passed",
    needs: 'manageProjects',
    input: newRoutine,
    reply: routineSchema,
  },
  'GET /routines/:id': { summary: 'One routine', needs: 'manageProjects', reply: routineSchema },
  'PATCH /routines/:id': {
    summary: 'Edit, pause, resume or end a routine',
    needs: 'manageProjects',
    input: routineUpdate,
    reply: routineSchema,
  },
  'GET /routines/:id/tasks': {
    summary: "A routine's tasks of one day, the missed ones included",
    needs: 'manageProjects',
    input: z.object({ date }),
    reply: pageOf(taskSchema),
  },
  'GET /routine-days': {
    summary: 'On time, late, missed and open by day: 7 days of all routines, or 31 of one',
    needs: 'manageProjects',
    input: daysQuery,
    reply: pageOf(routineDaySchema),
  },
  'GET /morning-mail': {
    summary: "Whether the caller gets this organization's morning mail",
    needs: 'manageProjects',
    input: z.object({ orgId: id }),
    reply: morningMailSchema,
  },
  'PUT /morning-mail': {
    summary: "Turn the caller's morning mail on or off",
    needs: 'manageProjects',
    input: morningMailSchema.extend({ orgId: id }),
    reply: morningMailSchema,
  },
} satisfies Routes;
