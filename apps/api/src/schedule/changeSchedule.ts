import { addDays, datesFrom } from '@ttpm/domain/calendar';
import type { WorkCalendar } from '@ttpm/domain/schedule/schemas';
import { calledShiftOn } from '@ttpm/domain/schedule/workCalendar';
import { dateIn } from '@ttpm/domain/zones';
import { followFacts } from '../facts';
import type { FactChange, WriteContext } from '../http/context';
import { selectPeople } from '../organizations/members';
import { announceSchedule } from './announce';
import { inTurns } from './inTurns';
import { tellOfChanges, type ChangedDay } from './tellOfChanges';
import { loadWorkCalendars } from './workCalendar';

type Reach = FactChange & { from: string };

/** Shifts repeat weekly, so a change that shows at all shows within a few weeks of its start. */
const daysCompared = 28;

/** The part of each day that its worker needs to hear about. */
function callsOn(calendar: WorkCalendar, dates: string[]): string[] {
  return dates.map((date) => {
    const shift = calledShiftOn(calendar, date);
    return JSON.stringify(shift && [shift.id, shift.start, shift.end, shift.plannedBreak]);
  });
}

/** Notes people's coming shifts, and gives a function that finds the first that differs for each. */
async function watchShifts(context: WriteContext, reach: Reach) {
  const { db, actor, now } = context;
  const today = dateIn(now, actor.timeZone);
  const from = reach.from > today ? reach.from : today;
  const horizon = addDays(from, daysCompared - 1);
  const to = reach.to && reach.to < horizon ? reach.to : horizon;
  if (to < from) return async () => [];

  const dates = datesFrom(from, to);
  const staff = await selectPeople(db, actor.workspaceId)
    .where('status', '!=', 'removed')
    .execute();
  const named = reach.employeeIds && new Set(reach.employeeIds);
  const people = staff.map(({ id }) => id).filter((id) => named?.has(id) ?? true);

  async function readCalls() {
    const calls = new Map<string, string[]>();
    for await (const employeeIds of inTurns(people)) {
      const calendarOf = await loadWorkCalendars(context, { from, to, employeeIds });
      for (const id of employeeIds) calls.set(id, callsOn(calendarOf(id), dates));
    }
    return calls;
  }
  const before = await readCalls();
  return async (): Promise<ChangedDay[]> =>
    [...(await readCalls())].flatMap(([employeeId, calls]) => {
      const date = dates.find((_, day) => calls[day] !== before.get(employeeId)?.[day]);
      return date ? { employeeId, date } : [];
    });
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
