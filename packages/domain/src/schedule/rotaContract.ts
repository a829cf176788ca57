import { z } from 'zod';
import { deletedSchema, id, okSchema, pageOf } from '../fields';
import type { Routes } from '../routes';
import { swapSchema } from './layers';
import {
  assignmentKey,
  newAssignment,
  newSwap,
  rosterEntrySchema,
  rotaDaySchema,
  rotaEdit,
  rotaQuery,
  rotaRepeat,
  rotaSheetSchema,
  sheetQuery,
  swapEdit,
} from './rotaSchemas';

/** Room for a week, or a four-week pattern, of as many people as one edit may name. */
const bodyLimit = 700_000;

export const rotaContract = {
  'GET /roster': {
    summary: "Each person's shift today, with their recent and coming assignments",
    needs: 'manageAttendance',
    input: z.object({ orgId: id }),
    reply: pageOf(rosterEntrySchema),
  },
  'POST /roster': {
    summary: 'Put people on a shift, or on none, from a date on or between two dates',
    needs: 'manageAttendance',
    input: newAssignment,
    reply: pageOf(rosterEntrySchema),
  },
  'DELETE /roster': {
    summary: 'Take one assignment away, so that what lay under it holds again',
    needs: 'manageAttendance',
    input: assignmentKey,
    reply: okSchema,
  },
  'GET /rota': {
    summary: "Each person's shift on every date of a range; for an employee, their own only",
    needs: 'ownRecords',
    input: rotaQuery,
    reply: pageOf(rotaDaySchema),
  },
  'PUT /rota': {
    summary: 'Give people a shift or a day off on single dates',
    needs: 'manageAttendance',
    input: rotaEdit,
    reply: pageOf(rotaDaySchema),
    bodyLimit,
  },
  'POST /rota/repeat': {
    summary: "Repeat each person's pattern of days between two dates",
    needs: 'manageAttendance',
    input: rotaRepeat,
    reply: okSchema,
    bodyLimit,
  },
  'GET /rota/sheet': {
    summary: 'The assignments, entries, leave and holidays behind a range of the rota',
    needs: 'ownRecords',
    input: sheetQuery,
    reply: rotaSheetSchema,
  },
  'GET /shift-swaps': {
    summary: 'Recent and coming swaps of one shift for another',
    needs: 'manageAttendance',
    input: z.object({ orgId: id }),
    reply: pageOf(swapSchema),
  },
  'POST /shift-swaps': {
    summary: 'Have everybody on one shift work another between two dates',
    needs: 'manageAttendance',
    input: newSwap,
    reply: swapSchema,
  },
  'PATCH /shift-swaps/:id': {
    summary: "Move a swap's dates",
    needs: 'manageAttendance',
    input: swapEdit,
    reply: swapSchema,
  },
  'DELETE /shift-swaps/:id': {
    summary: 'Delete a swap, for its past days too',
    needs: 'manageAttendance',
    reply: deletedSchema,
  },
} satisfies Routes;
