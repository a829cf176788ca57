import { can } from '@ttpm/domain/permissions';
import { workCalendarQuery, workCalendarSchema } from '@ttpm/domain/schedule/schemas';
import { ownEmployeeId } from '../http/actor';
import { forbidden } from '../http/errors';
import { byOrgId } from '../http/locate';
import { query } from '../http/route';
import { loadWorkCalendar } from './workCalendar';

export const scheduleRoutes = [
  query({
    url: '/work-calendar',
    summary: "One's own weekend, holidays and shifts over a range of dates, or a colleague's",
    needs: 'ownRecords',
    workspace: byOrgId,
    input: workCalendarQuery,
    reply: workCalendarSchema,
    run(context, { from, to, employeeId = ownEmployeeId(context.actor) }) {
      const { actor } = context;
      if (employeeId !== actor.employeeId && !can(actor.role, 'manageAttendance'))
        throw forbidden();
      return loadWorkCalendar(context, { from, to, employeeId });
    },
  }),
];
