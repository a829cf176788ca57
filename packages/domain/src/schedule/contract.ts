import { z } from 'zod';
import { date, deletedSchema, id, pageOf, pageQuery } from '../fields';
import type { Routes } from '../routes';
import { versionQuery } from '../versions';
import { rotaContract } from './rotaContract';
import {
  holidayEdit,
  holidaySchema,
  newHoliday,
  newShift,
  shiftEdit,
  shiftSchema,
  workCalendarQuery,
  workCalendarSchema,
} from './schemas';

export const scheduleContract = {
  'GET /work-calendar': {
    summary: "One's own weekend, holidays and shifts over a range of dates, or a colleague's",
    needs: 'ownRecords',
    input: workCalendarQuery,
    reply: workCalendarSchema,
  },
  'GET /shifts': {
    summary: "The organization's shifts",
    needs: 'manageAttendance',
    input: z.object({ orgId: id }),
    reply: pageOf(shiftSchema),
  },
  'POST /shifts': {
    summary: 'Add a shift',
    needs: 'manageAttendance',
    input: newShift,
    reply: shiftSchema,
  },
  'PATCH /shifts/:id': {
    summary: 'Rename a shift, or change its hours from a date on',
    needs: 'manageAttendance',
    input: shiftEdit,
    reply: shiftSchema,
  },
  'DELETE /shifts/:id': {
    summary: 'End a shift; past days keep it',
    needs: 'manageAttendance',
    input: versionQuery,
    reply: deletedSchema,
  },
  ...rotaContract,
  'GET /holidays': {
    summary: 'Holidays in date order',
    needs: 'ownRecords',
    input: pageQuery.extend({ orgId: id, from: date.optional(), to: date.optional() }),
    reply: pageOf(holidaySchema),
  },
  'POST /holidays': {
    summary: 'Add a holiday',
    needs: 'manageAttendance',
    input: newHoliday,
    reply: holidaySchema,
  },
  'PATCH /holidays/:id': {
    summary: 'Rename or move a holiday',
    needs: 'manageAttendance',
    input: holidayEdit,
    reply: holidaySchema,
  },
  'DELETE /holidays/:id': {
    summary: 'Delete a holiday',
    needs: 'manageAttendance',
    input: versionQuery,
    reply: deletedSchema,
  },
} satisfies Routes;
