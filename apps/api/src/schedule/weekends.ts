import { dateIn } from '@ttpm/domain/zones';
import { followFacts } from '../facts';
import type { WriteContext } from '../http/context';
import { announceSchedule } from './announce';
import { readWeekendHistory } from './weekendHistory';

/** A new weekend holds from today. On the organization's first day it only corrects the default. */
export async function changeWeekend(context: WriteContext, weekend: number[]) {
  const { db, actor, now } = context;
  const { workspaceId: orgId, timeZone } = actor;
  if (weekend.join() === actor.weekend.join()) return;
  const today = dateIn(now, timeZone);
  const { createdAt, pastWeekends } = await readWeekendHistory(db, orgId);
  const heldSince = pastWeekends.at(-1)?.before ?? dateIn(createdAt, timeZone);
  if (heldSince < today) pastWeekends.push({ before: today, weekend: actor.weekend });
  await db
    .updateTable('workspaces')
    .set({ weekend: JSON.stringify(weekend), pastWeekends: JSON.stringify(pastWeekends) })
    .where('id', '=', orgId)
    .execute();
  announceSchedule(context);
  const from = pastWeekends.at(-1)?.before;
  await followFacts({ ...context, actor: { ...actor, weekend } }, { cause: 'schedule', from });
}
