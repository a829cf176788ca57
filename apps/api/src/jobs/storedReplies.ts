import { dayMs } from '@ttpm/domain/calendar';
import type { Services } from '../services';

const replyKeptMs = 30 * dayMs;
const repliesPerWrite = 200;

/** The key stays, so that a repeated write changes nothing however late it comes. */
export async function forgetOldReplies({ database, clock }: Services): Promise<void> {
  const old = database.db
    .selectFrom('storedReplies')
    .select(['userId', 'key', 'route'])
    .where('body', 'is not', null)
    .where('createdAt', '<', new Date(clock() - replyKeptMs).toISOString())
    .limit(repliesPerWrite)
    .$asTuple('userId', 'key', 'route');
  for (;;) {
    const { numUpdatedRows } = await database.write((db) =>
      db
        .updateTable('storedReplies')
        .set({ body: null })
        .where((row) => row(row.refTuple('userId', 'key', 'route'), 'in', old))
        .executeTakeFirstOrThrow(),
    );
    if (numUpdatedRows < repliesPerWrite) return;
  }
}
