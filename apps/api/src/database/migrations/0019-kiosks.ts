import type { Kysely } from 'kysely';
import { belongsTo, required } from '../columns';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('kioskOnlyPeople')
    .addColumn('employeeId', 'text', (column) => belongsTo('employees')(column).primaryKey())
    .addColumn('since', 'text', required)
    .execute();
}
