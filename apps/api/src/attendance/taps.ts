import { randomUUID } from 'node:crypto';
import { later } from '@ttpm/domain/attendance/record';
import type { Clock, Tap, TapAnswer, TapInput } from '@ttpm/domain/attendance/schemas';
import { judgeTap } from '@ttpm/domain/attendance/taps';
import { addDays } from '@ttpm/domain/calendar';
import { dateIn } from '@ttpm/domain/zones';
import { ownEmployeeId } from '../http/actor';
import type { ReadContext, WriteContext } from '../http/context';
import { loadDayFacts, rangeAround } from './dayFacts';
import { saveRecords } from './records';
import { addTapToRequest, loadPendingRequests } from './requests';

/** How far ahead the app can remind of shifts and judge taps without hearing from the server. */
const daysAhead = 21;

export async function readClock(context: ReadContext): Promise<Clock> {
  const { actor, now } = context;
  const today = dateIn(now, actor.timeZone);
  const employeeId = ownEmployeeId(actor);
  const range = { ...rangeAround(today, employeeId), to: addDays(today, daysAhead) };
  return { ...(await loadDayFacts(context, range))(employeeId), now };
}

/** The server's clock decides: the app only says how long ago the tap was. */
export async function recordTap(
  context: WriteContext,
  kind: Tap['kind'],
  { waitedMs }: TapInput,
): Promise<TapAnswer> {
  const { actor, now } = context;
  const at = later(now, -Math.round(waitedMs));
  const employeeId = ownEmployeeId(actor);
  const range = { ...rangeAround(dateIn(at, actor.timeZone)), employeeId };
  const factsOf = await loadDayFacts(context, range);
  const requests = await loadPendingRequests(context, range);
  const person = { ...factsOf(employeeId), requests };
  const outcome = judgeTap({ kind, at, receivedAt: now, newId: randomUUID() }, person);
  if ('records' in outcome) {
    await saveRecords(context, outcome.records);
    return outcome.records[0];
  }
  const date = outcome.requestFor;
  const pending = person.requests.find((request) => request.date === date);
  return { request: await addTapToRequest(context, { kind, at }, date, pending) };
}
