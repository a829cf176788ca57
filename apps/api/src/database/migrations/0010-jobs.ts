import type { Kysely } from 'kysely';
import { primary, required } from '../columns';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('jobs')
    .addColumn('name', 'text', primary)
    .addColumn('dueAt', 'text', required)
    .execute();
}
