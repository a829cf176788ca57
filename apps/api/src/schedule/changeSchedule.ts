import { setImmediate } from 'node:timers/promises';
import { addDays, datesFrom } from '@ttpm/domain/calendar';
import type { WorkCalendar } from '@ttpm/domain/schedule/schemas';
import { calledShiftOn } from '@ttpm/domain/schedule/workCalendar';
import { dateIn } from '@ttpm/domain/zones';
import { followFacts } from '../facts';
import type { FactChange, WriteContext } from '../http/context';
import { selectPeople } from '../organizations/members';
import { announceSchedule } from './announce';
import { tellOfChanges, type ChangedDay } from './tellOfChanges';
import { loadWorkCalendars } from './workCalendar';

type Reach = FactChange & { from: string };

/** Shifts repeat weekly, so a change that shows at all shows within a few weeks of its start. */
const daysCompared = 28;

/** The part of a day that its worker needs to hear about. */
function callOn(calendar: WorkCalendar, date: string): string {
  const shift = calledShiftOn(calendar, date);
  return JSON.stringify(shift && [shift.id, shift.start, shift.end, shift.plannedBreak]);
}

/** Notes people's coming shifts, and gives a function that finds the first that differs for each. */
async function watchShifts(context: WriteContext, reach: Reach) {
  const { db, actor, now } = context;
  const today = dateIn(now, actor.timeZone);
  const from = reach.from > today ? reach.from : today;
  const horizon = addDays(from, daysCompared - 1);
  const to = reach.to && reach.to < horizon ? reach.to : horizon;
  if (to < from) return async () => [];

  const scope = { from, to, employeeIds: reach.employeeIds };
  const named = reach.employeeIds && new Set(reach.employeeIds);
  const staff = await selectPeople(db, actor.workspaceId)
    .where('status', '!=', 'removed')
    .execute();
  const before = await loadWorkCalendars(context, scope);
  await setImmediate();
  return async (): Promise<ChangedDay[]> => {
    const after = await loadWorkCalendars(context, scope);
    await setImmediate();
    const dates = datesFrom(from, to);
    return staff.flatMap(({ id: employeeId }) => {
      if (named && !named.has(employeeId)) return [];
      const [was, is] = [before(employeeId), after(employeeId)];
      const date = dates.find((each) => callOn(was, each) !== callOn(is, each));
      return date ? { employeeId, date } : [];
    });
  };
}

/** Stores a change that reaches these people and dates, tells them, and has their figures follow. */
export async function changeSchedule(
  context: WriteContext,
  reaches: Reach[],
  store: () => Promise<unknown>,
): Promise<void> {
  const touching = reaches.filter(({ employeeIds }) => employeeIds?.length !== 0);
  const watches = [];
  for (const reach of touching) watches.push(await watchShifts(context, reach));
  await store();
  const changed = [];
  for (const findChanges of watches) changed.push(...(await findChanges()));
  await tellOfChanges(context, changed);
  announceSchedule(context);
  for (const reach of touching) await followFacts(context, reach);
}
