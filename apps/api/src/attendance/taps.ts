import { randomUUID } from 'node:crypto';
import { recordOn } from '@ttpm/domain/attendance/record';
import type { Tap, TapAnswer, TapKind } from '@ttpm/domain/attendance/schemas';
import type { Clock } from '@ttpm/domain/attendance/sheets';
import { judgeTap } from '@ttpm/domain/attendance/taps';
import { later, noTimes } from '@ttpm/domain/attendance/times';
import { addDays, monthOf } from '@ttpm/domain/calendar';
import { dateIn } from '@ttpm/domain/zones';
import { groupsBy } from '../database/groups';
import { followFacts } from '../facts';
import { ownEmployeeId } from '../http/actor';
import type { ReadContext, WriteContext } from '../http/context';
import { notFound } from '../http/errors';
import { checkMayTapOnPhone, isKioskOnly } from '../kiosks/kioskOnly';
import { loadDayFacts, rangeOn, widened } from './dayFacts';
import { appendHistory } from './history';
import { fromRow, readRecord, saveRecords, type Range } from './records';
import { addTapToRequest } from './requests';
import { loadPendingRequests } from './requestStore';

/** How far ahead the app can remind of shifts and judge taps without hearing from the server. */
const daysAhead = 21;
/** The clock asks about one forgotten check-out at a time, so it needs only the latest few. */
const maxLeftOpen = 10;

export async function readClock(context: ReadContext): Promise<Clock> {
  const { db, actor, now } = context;
  const today = dateIn(now, actor.timeZone);
  const employeeId = ownEmployeeId(actor);
  const range = { ...widened(rangeOn(today, employeeId)), to: addDays(today, daysAhead) };
  const person = (await loadDayFacts(context, range))(employeeId);
  const lapsed = await db
    .selectFrom('attendanceRecords')
    .selectAll()
    .where('employeeId', '=', employeeId)
    .where('openUntil', '<=', now)
    .orderBy('openUntil', 'desc')
    .limit(maxLeftOpen)
    .execute();
  const older = lapsed.filter(({ date }) => date < range.from).map(fromRow);
  const records = [...older, ...person.records];
  const months = [monthOf(range.from), ...older.map(({ date }) => monthOf(date))];
  const closedMonths = person.closedMonths.filter((month) => months.includes(month));
  return { ...person, records, closedMonths, now, kioskOnly: await isKioskOnly(db, employeeId) };
}

/** What `judgeTap` and `clockFace` need for any instant on the range's dates, by Employee id. */
export async function loadTapFacts(context: ReadContext, dates: Range) {
  const range = widened(dates);
  const factsOf = await loadDayFacts(context, range);
  const requestsOf = groupsBy(await loadPendingRequests(context, range), 'employeeId');
  return (employeeId: string) => ({ ...factsOf(employeeId), requests: requestsOf(employeeId) });
}

interface IncomingTap {
  kind: TapKind;
  /** How long ago the tap was. The server's clock decides the rest. */
  waitedMs: number;
  source?: Pick<Tap, 'kioskName' | 'unconfirmed'>;
}

const tappedAt = ({ now }: ReadContext, waitedMs: number) => later(now, -Math.round(waitedMs));

/** Takes a tap of the context's own actor. */
async function take(
  context: WriteContext,
  { kind, waitedMs, source }: IncomingTap,
): Promise<TapAnswer> {
  const { actor, now } = context;
  const employeeId = ownEmployeeId(actor);
  const tap = { ...source, kind, at: tappedAt(context, waitedMs) };
  const factsOf = await loadTapFacts(context, rangeOn(dateIn(tap.at, actor.timeZone), employeeId));
  const person = factsOf(employeeId);
  const outcome = judgeTap({ ...tap, receivedAt: now, newId: randomUUID() }, person);
  if ('requestFor' in outcome) {
    const date = outcome.requestFor;
    const pending = person.requests.find((request) => request.date === date);
    return { request: await addTapToRequest(context, tap, date, pending) };
  }

  const [after] = outcome.records;
  const before = recordOn(person, after.date) ?? noTimes;
  await saveRecords(context, outcome.records);
  if (tap.kioskName)
    await appendHistory(context, { kind: 'tapped' }, [{ before, after, details: { tap } }]);
  // Leave and pay rest on hours that ended in a check-out, and on past days being absences.
  const endsAbsence = !before.checkIn && after.date < dateIn(now, actor.timeZone);
  if (before.checkOut === after.checkOut && !endsAbsence) return after;
  await followFacts(context, { cause: 'attendance', ...rangeOn(after.date, employeeId) });
  return readRecord(context, after.id);
}

export async function takeOwnTap(context: WriteContext, kind: TapKind, waitedMs: number) {
  await checkMayTapOnPhone(context, tappedAt(context, waitedMs));
  return take(context, { kind, waitedMs });
}

/** Takes a tap in a person's name, as a kiosk does. The caller has checked that it may. */
export async function takeTapFor(context: WriteContext, employeeId: string, tap: IncomingTap) {
  const { db, actor } = context;
  const { name } = await db
    .selectFrom('employees')
    .select('name')
    .where('id', '=', employeeId)
    .where('orgId', '=', actor.workspaceId)
    .executeTakeFirstOrThrow(notFound);
  return take({ ...context, actor: { ...actor, employeeId, name } }, tap);
}
