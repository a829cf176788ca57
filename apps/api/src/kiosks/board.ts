// What a kiosk may know: names, and where each person's day stands.
import { clockFace } from '@ttpm/domain/attendance/clock';
import type { TapFacts } from '@ttpm/domain/attendance/taps';
import { lastTimeOf } from '@ttpm/domain/attendance/times';
import { addDays } from '@ttpm/domain/calendar';
import type { PageQuery } from '@ttpm/domain/fields';
import type { Board, KioskStatus } from '@ttpm/domain/kiosks/schemas';
import { dateIn } from '@ttpm/domain/zones';
import { loadTapFacts } from '../attendance/taps';
import { readPage } from '../database/paging';
import type { ReadContext } from '../http/context';
import type { AtKiosk } from '../http/kioskCaller';
import { selectStaff } from './access';

const todayOf = ({ now, actor }: ReadContext) => dateIn(now, actor.timeZone);

/** Someone whose last day was yesterday may still be finishing that night. */
export function selectAtWork(context: ReadContext) {
  const today = todayOf(context);
  return selectStaff(context, addDays(today, -1))
    .select('lastDay')
    .where((where) => where.or([where('hireDate', 'is', null), where('hireDate', '<=', today)]));
}

/** Anyone can tap a colleague's name with no PIN, which must not keep them from checking in or out. */
function tapsIfUnconfirmedWereFalse(person: TapFacts, now: string) {
  const requests = person.requests.filter(({ taps }) => !taps.some((tap) => tap.unconfirmed));
  if (requests.length === person.requests.length) return [];
  const { nextTaps } = clockFace({ ...person, requests }, now);
  return nextTaps.filter((kind) => kind === 'checkIn' || kind === 'checkOut');
}

export async function loadStatuses(context: ReadContext, employeeIds: string[]) {
  const today = todayOf(context);
  const factsOf = await loadTapFacts(context, { from: today, to: today, employeeIds });
  return (employeeId: string): KioskStatus => {
    const person = factsOf(employeeId);
    const { stance, times, nextTaps } = clockFace(person, context.now);
    const offered = new Set([...nextTaps, ...tapsIfUnconfirmedWereFalse(person, context.now)]);
    return { stance, nextTaps: [...offered], since: lastTimeOf(times) ?? null };
  };
}

export async function readBoard(context: AtKiosk<ReadContext>, page: PageQuery): Promise<Board> {
  const { kiosk, now } = context;
  const { items, nextCursor } = await readPage(selectAtWork(context), page, ['employees.id']);
  if (items.length === 0) return { items: [], nextCursor, kiosk, now };
  const statusOf = await loadStatuses(
    context,
    items.map(({ id }) => id),
  );
  const today = todayOf(context);
  const people = items.flatMap(({ id, name, lastDay, pinHolder }) => {
    const status = statusOf(id);
    const hasLeft = (lastDay ?? today) < today && !status.nextTaps.includes('checkOut');
    return hasLeft ? [] : { ...status, id, name, hasPin: pinHolder !== null };
  });
  return { items: people, nextCursor, kiosk, now };
}
