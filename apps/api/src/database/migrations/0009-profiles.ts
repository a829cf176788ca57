import type { Kysely } from 'kysely';
import { belongsTo, primary, required } from '../columns';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('photos')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', (column) => belongsTo('users')(column).unique())
    .addColumn('uri', 'text', required)
    .execute();

  await schema
    .createTable('passkeys')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('credentialId', 'text', (column) => column.notNull().unique())
    .addColumn('publicKey', 'text', required)
    .addColumn('counter', 'bigint', required)
    .addColumn('name', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('usedAt', 'text')
    .execute();
  await schema.createIndex('passkeysByUser').on('passkeys').column('userId').execute();

  await schema
    .createTable('passkeyChallenges')
    .addColumn('challenge', 'text', primary)
    .addColumn('purpose', 'text', required)
    .addColumn('createdAt', 'text', required)
    .execute();
  await schema.createIndex('challengesByAge').on('passkeyChallenges').column('createdAt').execute();
}
