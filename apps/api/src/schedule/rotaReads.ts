import { datesFrom, daysBetween } from '@ttpm/domain/calendar';
import type { Page } from '@ttpm/domain/fields';
import { maxTeamSheetDays, type RotaDay, type RotaSheet } from '@ttpm/domain/schedule/rotaSchemas';
import { rotaShiftOn } from '@ttpm/domain/schedule/workCalendar';
import type { ReadContext } from '../http/context';
import { malformed } from '../http/errors';
import { selectPeople } from '../organizations/members';
import { narrowedTo, personToRead } from './access';
import { loadLeave, loadOwnLayers, loadSharedLayers, type Scope } from './layers';
import { loadWorkCalendars } from './workCalendar';

const daysPerPage = 5000;

/** The dates asked for, narrowed to one person unless the caller may and does ask for all. */
async function scopeOf(context: ReadContext, { from, to, employeeId: named }: Scope) {
  const employeeId = narrowedTo(context.actor, named) && (await personToRead(context, named));
  return { from, to, employeeId };
}

/** Those who work here on some of the dates, or the one person named. */
function selectStaff({ db, actor }: ReadContext, { from, to, employeeId }: Scope) {
  const people = selectPeople(db, actor.workspaceId).select(['hireDate', 'lastDay']);
  if (employeeId) return people.where('employees.id', '=', employeeId);
  return people
    .where(({ eb, or }) => or([eb('hireDate', 'is', null), eb('hireDate', '<=', to)]))
    .where(({ eb, or, and }) =>
      or([
        and([eb('lastDay', 'is', null), eb('status', '!=', 'removed')]),
        and([
          eb('lastDay', '>=', from),
          or([eb('status', '!=', 'removed'), eb('joinedOn', 'is not', null)]),
        ]),
      ]),
    );
}

/** A page holds whole people, and its cursor is the last one's id. */
export async function listRota(
  context: ReadContext,
  query: Scope & { cursor?: string },
): Promise<Page<RotaDay>> {
  const { from, to, employeeId } = await scopeOf(context, query);
  const dates = datesFrom(from, to);
  const perPage = Math.floor(daysPerPage / dates.length);
  const found = await selectStaff(context, { from, to, employeeId })
    .where('employees.id', '>', query.cursor ?? '')
    .orderBy('employees.id')
    .limit(perPage + 1)
    .execute();
  const employeeIds = found.slice(0, perPage).map(({ id }) => id);
  const calendarOf = await loadWorkCalendars(context, { from, to, employeeIds });
  const items = employeeIds.flatMap((id) => {
    const calendar = calendarOf(id);
    return dates.map((date) => ({
      employeeId: id,
      date,
      shiftId: rotaShiftOn(calendar, date)?.id ?? null,
    }));
  });
  return { items, nextCursor: (found.length > perPage && employeeIds.at(-1)) || null };
}

export async function readSheet(context: ReadContext, query: Scope): Promise<RotaSheet> {
  const scope = await scopeOf(context, query);
  const { from, to, employeeId } = scope;
  if (!employeeId && daysBetween(from, to) > maxTeamSheetDays) {
    throw malformed({ to: `range_too_long:${maxTeamSheetDays}` });
  }
  const layersOf = await loadOwnLayers(context, scope);
  const leaveOf = await loadLeave(context, scope, 'approved');
  const askedLeaveOf = await loadLeave(context, scope, 'pending');
  const staff = await selectStaff(context, scope).orderBy('name').execute();
  const people = staff.map(({ status, ...person }) => ({
    ...person,
    ...layersOf(person.id),
    leave: leaveOf(person.id),
    askedLeave: askedLeaveOf(person.id),
  }));
  return {
    ...(await loadSharedLayers(context, scope)),
    timeZone: context.actor.timeZone,
    from,
    to,
    people,
  };
}
