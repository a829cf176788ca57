import { randomUUID } from 'node:crypto';
import { Refusal } from '@ttpm/domain/refusal';
import { sql } from 'kysely';
import type { Sql } from './database';
import type { Tables } from './tables';

/** The id for a new record: the client's own, so long as it is free, or a fresh one. */
export async function claimId(db: Sql, table: keyof Tables, wanted?: string): Promise<string> {
  if (!wanted) return randomUUID();
  const { rows } = await sql`select 1 from ${sql.table(table)} where id = ${wanted}`.execute(db);
  if (rows.length > 0) throw new Refusal('id_in_use', 'That id is already in use.');
  return wanted;
}
