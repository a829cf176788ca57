import { sql, type Kysely } from 'kysely';
import type { BackupRules } from '../backupRules';
import { primary, required } from '../columns';

export const inBackups: BackupRules = {
  leftOut: [
    // These would let a backup's reader sign in.
    'secrets',
    'sessions',
    'signInCodes',
    'passkeyChallenges',
    // These describe one installation, not its data.
    'upkeep',
    'owedErasures',
  ],
  keptOnce: ['photos.uri'],
};

export async function up(db: Kysely<unknown>): Promise<void> {
  const { schema } = db;
  await schema
    .createTable('upkeep')
    .addColumn('event', 'text', primary)
    .addColumn('at', 'text', required)
    .execute();
  // A backup is due at once, so that Settings has one to show.
  await sql`delete from jobs where name = 'backup'`.execute(db);

  await schema.createTable('owedErasures').addColumn('id', 'text', primary).execute();
  // Accounts that were deleted before this release can still be read in the file.
  await sql`insert into "owedErasures" select 'upgrade' from users limit 1`.execute(db);

  await schema
    .createIndex('repliesByWorkspace')
    .on('storedReplies')
    .column('workspaceId')
    .execute();
  await schema
    .createIndex('repliesWithBodyByAge')
    .on('storedReplies')
    .column('createdAt')
    .where(sql.ref('body'), 'is not', null)
    .execute();
}
