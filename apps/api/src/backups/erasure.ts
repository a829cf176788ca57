import { randomUUID } from 'node:crypto';
import type { Database } from '../database/database';
import type { WriteContext } from '../http/context';
import { messageOf } from '../log';

export async function settleErasures(database: Database, effort: 'quick' | 'thorough') {
  const owed = await database.db.selectFrom('owedErasures').select('id').execute();
  if (owed.length === 0 || !(await database.eraseDeleted(effort))) return;
  const ids = owed.map(({ id }) => id);
  await database.write((db) => db.deleteFrom('owedErasures').where('id', 'in', ids).execute());
}

/**
 * Clears what this write deletes out of the database's files, before the caller is answered. The
 * debt commits with the write, so a job settles it after a crash or a failure.
 */
export async function eraseFromFiles({ db, afterCommit }: WriteContext): Promise<void> {
  await db.insertInto('owedErasures').values({ id: randomUUID() }).execute();
  afterCommit.push(({ database }) =>
    settleErasures(database, 'quick').catch((error) =>
      console.error(`Erasing deleted data failed and will be tried again: ${messageOf(error)}`),
    ),
  );
}
