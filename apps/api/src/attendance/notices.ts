import { notify } from '../bell/notify';
import { groupsBy } from '../database/groups';
import type { WriteContext } from '../http/context';

/** The app's page for one's own day. */
export const dayLink = (date: string) => `attendance/day/${date}`;

const kinds = { oneDay: 'attendance_corrected', manyDays: 'attendance_days_corrected' };

/** Takes away these people's unread notices of corrections, and gives the dates that they named. */
async function takeUnread({ db }: WriteContext, employeeIds: string[]) {
  const unread = await db
    .deleteFrom('notices')
    .where('employeeId', 'in', employeeIds)
    .where('readAt', 'is', null)
    .where('kind', 'in', Object.values(kinds))
    .returning(['employeeId', 'details'])
    .execute();
  return unread.flatMap(({ employeeId, details }) => {
    const { date, firstDate, lastDate } = JSON.parse(details) as Partial<Record<string, string>>;
    return [date, firstDate, lastDate].flatMap((each) =>
      each ? [{ employeeId, date: each }] : [],
    );
  });
}

/** A person has at most one unread notice of corrections, which grows to cover them all. */
export async function notifyCorrected(
  context: WriteContext,
  days: { employeeId: string; date: string }[],
  reason: string,
): Promise<void> {
  const others = days.filter(({ employeeId }) => employeeId !== context.actor.employeeId);
  const employeeIds = [...new Set(others.map(({ employeeId }) => employeeId))];
  if (employeeIds.length === 0) return;
  const daysOf = groupsBy([...others, ...(await takeUnread(context, employeeIds))], 'employeeId');
  const spans = employeeIds.map((employeeId) => {
    const dates = daysOf(employeeId)
      .map(({ date }) => date)
      .sort();
    return { employeeId, span: `${dates[0]} ${dates.at(-1)}` };
  });
  const peopleWith = groupsBy(spans, 'span');
  for (const span of new Set(spans.map((each) => each.span))) {
    const [from = '', to = ''] = span.split(' ');
    const recipients = peopleWith(span).map(({ employeeId }) => employeeId);
    await notify(
      context,
      recipients,
      from === to
        ? { kind: kinds.oneDay, details: { date: from, reason }, link: dayLink(from) }
        : { kind: kinds.manyDays, details: { firstDate: from, lastDate: to }, link: 'attendance' },
    );
  }
}
