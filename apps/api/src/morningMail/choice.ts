import { addDays } from '@ttpm/domain/calendar';
import { morningMailTime, type MorningMail } from '@ttpm/domain/routines/schemas';
import { wallTime, type Instant } from '@ttpm/domain/zones';
import { announce, type ReadContext, type WriteContext } from '../http/context';

/** The date of the latest mail that has fallen due. */
export function latestMorning(now: Instant, timeZone: string): string {
  const { date, time } = wallTime(now, timeZone);
  return time < morningMailTime ? addDays(date, -1) : date;
}

export async function readMorningMail({ db, actor }: ReadContext): Promise<MorningMail> {
  const row = await db
    .selectFrom('morningMails')
    .select(['isOn', 'language'])
    .where((where) => where.and({ orgId: actor.workspaceId, userId: actor.userId }))
    .executeTakeFirst();
  return { isOn: row?.isOn === 1, language: row?.language ?? 'en' };
}

/** The first mail comes the next time that it is morning. */
export async function setMorningMail(
  context: WriteContext,
  { isOn, language }: MorningMail,
): Promise<MorningMail> {
  const { db, actor, now } = context;
  const choice = { isOn: Number(isOn), language };
  const sentThrough = latestMorning(now, actor.timeZone);
  const wasOn = (await readMorningMail(context)).isOn;
  await db
    .insertInto('morningMails')
    .values({ ...choice, sentThrough, orgId: actor.workspaceId, userId: actor.userId })
    .onConflict((known) =>
      known.columns(['orgId', 'userId']).doUpdateSet(wasOn ? choice : { ...choice, sentThrough }),
    )
    .execute();
  announce(context, 'routines', { employeeIds: [actor.employeeId] });
  return { isOn, language };
}
