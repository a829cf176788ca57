import type { PastWeekend } from '@ttpm/domain/schedule/schemas';
import { dateIn } from '@ttpm/domain/zones';
import type { Sql } from '../database/database';
import type { WriteContext } from '../http/context';

export async function readWeekendHistory(db: Sql, orgId: string) {
  const { createdAt, weekend, pastWeekends } = await db
    .selectFrom('workspaces')
    .select(['createdAt', 'weekend', 'pastWeekends'])
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
  return {
    createdAt,
    weekend: JSON.parse(weekend) as number[],
    pastWeekends: JSON.parse(pastWeekends) as PastWeekend[],
  };
}

/** A new weekend holds from today. On the organization's first day it only corrects the default. */
export async function changeWeekend({ db, actor, now }: WriteContext, weekend: number[]) {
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
}
