import type { Kysely } from 'kysely';
import { belongsTo, primary, required } from '../columns';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('secrets')
    .addColumn('name', 'text', primary)
    .addColumn('value', 'text', required)
    .execute();

  await schema
    .createTable('users')
    .addColumn('id', 'text', primary)
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('name', 'text', required)
    .addColumn('phone', 'text')
    .addColumn('createdAt', 'text', required)
    .execute();

  await schema
    .createTable('signInCodes')
    .addColumn('id', 'text', primary)
    .addColumn('email', 'text', required)
    .addColumn('hash', 'text', required)
    .addColumn('triesLeft', 'integer', required)
    .addColumn('createdAt', 'text', required)
    .execute();
  await schema.createIndex('codesByEmail').on('signInCodes').column('email').execute();

  await schema
    .createTable('sessions')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('generation', 'integer', required)
    .addColumn('deviceName', 'text')
    .addColumn('createdAt', 'text', required)
    .addColumn('refreshedAt', 'text', required)
    .execute();
  await schema.createIndex('sessionsByUser').on('sessions').column('userId').execute();
}
