import { byId, date, deletedSchema, id, pageOf, pageQuery } from '@ttpm/domain/fields';
import {
  holidayEdit,
  holidaySchema,
  newAssignment,
  newHoliday,
  newShift,
  rosterEntrySchema,
  shiftEdit,
  shiftSchema,
  workCalendarQuery,
  workCalendarSchema,
} from '@ttpm/domain/schedule/schemas';
import { z } from 'zod';
import { readPage, wholePage } from '../database/paging';
import { byOrgId, byRecord } from '../http/locate';
import { command, query } from '../http/route';
import { personToRead } from './access';
import { createHoliday, deleteHoliday, editHoliday, selectHolidays } from './holidays';
import { changeRoster, listRoster } from './roster';
import { createShift, deleteShift, editShift, listShifts } from './shifts';
import { loadWorkCalendar } from './workCalendar';

const needs = 'manageAttendance';

export const scheduleRoutes = [
  query({
    url: '/work-calendar',
    summary: "One's own weekend, holidays and shifts over a range of dates, or a colleague's",
    needs: 'ownRecords',
    workspace: byOrgId,
    input: workCalendarQuery,
    reply: workCalendarSchema,
    run: async (context, { from, to, employeeId }) =>
      loadWorkCalendar(context, { from, to, employeeId: await personToRead(context, employeeId) }),
  }),
  query({
    url: '/shifts',
    summary: "The organization's shifts",
    needs,
    workspace: byOrgId,
    input: z.object({ orgId: id }),
    reply: pageOf(shiftSchema),
    run: async (context) => wholePage(await listShifts(context)),
  }),
  command({
    method: 'POST',
    url: '/shifts',
    summary: 'Add a shift',
    needs,
    workspace: byOrgId,
    input: newShift,
    reply: shiftSchema,
    run: createShift,
  }),
  command({
    method: 'PATCH',
    url: '/shifts/:id',
    summary: 'Change a shift from today on',
    needs,
    workspace: byRecord('shifts'),
    params: byId,
    input: shiftEdit,
    reply: shiftSchema,
    run: editShift,
  }),
  command({
    method: 'DELETE',
    url: '/shifts/:id',
    summary: 'End a shift; past days keep it',
    needs,
    workspace: byRecord('shifts'),
    params: byId,
    reply: deletedSchema,
    run: deleteShift,
  }),
  query({
    url: '/roster',
    summary: "Each person's shift today and the changes planned",
    needs,
    workspace: byOrgId,
    input: z.object({ orgId: id }),
    reply: pageOf(rosterEntrySchema),
    run: async (context) => wholePage(await listRoster(context)),
  }),
  command({
    method: 'POST',
    url: '/roster',
    summary: 'Put people on a shift, or on none, from a date on',
    needs,
    workspace: byOrgId,
    input: newAssignment,
    reply: pageOf(rosterEntrySchema),
    run: async (context, input) => wholePage(await changeRoster(context, input)),
  }),
  query({
    url: '/holidays',
    summary: 'Holidays in date order',
    needs: 'ownRecords',
    workspace: byOrgId,
    input: pageQuery.extend({ orgId: id, from: date.optional(), to: date.optional() }),
    reply: pageOf(holidaySchema),
    run({ db }, { orgId, from, to, ...page }) {
      let holidays = selectHolidays(db, orgId);
      if (from) holidays = holidays.where('date', '>=', from);
      if (to) holidays = holidays.where('date', '<=', to);
      return readPage(holidays, page, ['date']);
    },
  }),
  command({
    method: 'POST',
    url: '/holidays',
    summary: 'Add a holiday',
    needs,
    workspace: byOrgId,
    input: newHoliday,
    reply: holidaySchema,
    run: createHoliday,
  }),
  command({
    method: 'PATCH',
    url: '/holidays/:id',
    summary: 'Rename or move a holiday',
    needs,
    workspace: byRecord('holidays'),
    params: byId,
    input: holidayEdit,
    reply: holidaySchema,
    run: editHoliday,
  }),
  command({
    method: 'DELETE',
    url: '/holidays/:id',
    summary: 'Delete a holiday',
    needs,
    workspace: byRecord('holidays'),
    params: byId,
    reply: deletedSchema,
    run: deleteHoliday,
  }),
];
