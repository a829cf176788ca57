import { randomUUID } from 'node:crypto';
import { later } from '@ttpm/domain/attendance/record';
import type { Clock, Tap, TapAnswer, TapInput } from '@ttpm/domain/attendance/schemas';
import { judgeTap } from '@ttpm/domain/attendance/taps';
import { addDays } from '@ttpm/domain/calendar';
import { dateIn } from '@ttpm/domain/zones';
import { ownEmployeeId } from '../http/actor';
import type { ReadContext, WriteContext } from '../http/context';
import { loadCircumstances, rangeAround } from './circumstances';
import { saveRecords, type Range } from './records';
import { addTapToRequest, loadPendingRequests } from './requests';

/** How far ahead the app can remind of shifts and judge taps without hearing from the server. */
const daysAhead = 21;

async function loadOwn(context: ReadContext, { from, to }: Range) {
  const employeeId = ownEmployeeId(context.actor);
  const range = { from, to, employeeId };
  const circumstancesOf = await loadCircumstances(context, range);
  return { ...circumstancesOf(employeeId), requests: await loadPendingRequests(context, range) };
}

export async function readClock(context: ReadContext): Promise<Clock> {
  const { actor, now } = context;
  const today = dateIn(now, actor.timeZone);
  const range = { ...rangeAround(today), to: addDays(today, daysAhead) };
  return { ...(await loadOwn(context, range)), now };
}

/** The server's clock decides: the app only says how long ago the tap was. */
export async function recordTap(
  context: WriteContext,
  kind: Tap['kind'],
  { waitedMs }: TapInput,
): Promise<TapAnswer> {
  const { actor, now } = context;
  const at = later(now, -Math.round(waitedMs));
  const person = await loadOwn(context, rangeAround(dateIn(at, actor.timeZone)));
  const outcome = judgeTap({ kind, at, receivedAt: now, newId: randomUUID() }, person);
  if ('records' in outcome) {
    await saveRecords(context, outcome.records);
    return outcome.records[0];
  }
  const date = outcome.requestFor;
  const pending = person.requests.find((request) => request.date === date);
  return { request: await addTapToRequest(context, { kind, at }, date, pending) };
}
