import { recordOn, type DayFacts } from '@ttpm/domain/attendance/record';
import type { CorrectionRequest } from '@ttpm/domain/attendance/schemas';
import { leavingDateOf, workDateOf } from '@ttpm/domain/attendance/workDate';
import { groupsBy } from '../database/groups';
import type { WriteContext } from '../http/context';
import { inBatches } from './batches';
import { loadDayFacts, rangeOver, widened } from './dayFacts';
import type { Range } from './records';
import { loadPendingRequests, saveRequest } from './requestStore';

/** Only a day that is all taps moves: a typed request names its date, and others mend a record. */
function dateNow({ date, checkIn, reason, taps }: CorrectionRequest, person: DayFacts): string {
  if (reason || !checkIn || recordOn(person, date)?.checkIn) return date;
  const { calendar, timeZone } = person;
  const workDate = workDateOf(checkIn, calendar, timeZone);
  const isOneDay = taps.every(
    ({ at }) => at === checkIn || leavingDateOf(at, calendar, timeZone) === workDate,
  );
  return isOneDay ? workDate : date;
}

/** A date holds one pending request, so a move may have to wait for the move that frees its date. */
async function moveOwn(context: WriteContext, person: DayFacts, requests: CorrectionRequest[]) {
  const taken = new Set(requests.map(({ date }) => date));
  const moves = requests.map((request) => ({ request, date: dateNow(request, person) }));
  for (;;) {
    const move = moves.find(({ request, date }) => date !== request.date && !taken.has(date));
    if (!move) return;
    const { request, date } = move;
    taken.delete(request.date);
    taken.add(date);
    move.request = await saveRequest(context, { ...request, date, version: request.version + 1 });
  }
}

/** Taps that still wait for a manager follow a changed schedule, as recorded ones do. */
export async function moveRequestsToTheirShifts(context: WriteContext, range: Range) {
  const requests = await loadPendingRequests(context, widened(range, 2));
  if (requests.length === 0) return;
  const requestsOf = groupsBy(requests, 'employeeId');
  const { employeeIds: people = [], ...dates } = widened(rangeOver(requests));
  for await (const employeeIds of inBatches(people, dates)) {
    const factsOf = await loadDayFacts(context, { ...dates, employeeIds });
    for (const id of employeeIds) await moveOwn(context, factsOf(id), requestsOf(id));
  }
}
