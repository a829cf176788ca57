import type { Sql } from '../database/database';
import type { JobTables } from '../jobs/tables';

type Event = JobTables['upkeep']['event'];

/** When each event last happened. */
export type Upkeep = Partial<Record<Event, string>>;

export async function readUpkeep(db: Sql): Promise<Upkeep> {
  const rows = await db.selectFrom('upkeep').selectAll().execute();
  return Object.fromEntries(rows.map(({ event, at }) => [event, at]));
}

export async function noteUpkeep(db: Sql, times: Upkeep): Promise<void> {
  await db
    .insertInto('upkeep')
    .values(Object.entries(times).map(([event, at]) => ({ event: event as Event, at })))
    .onConflict((conflict) =>
      conflict.column('event').doUpdateSet(({ ref }) => ({ at: ref('excluded.at') })),
    )
    .execute();
}
