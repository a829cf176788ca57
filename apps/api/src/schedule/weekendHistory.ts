import type { PastWeekend } from '@ttpm/domain/schedule/schemas';
import type { Sql } from '../database/database';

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
