import { sql } from 'kysely';
import type { Caller } from '../accounts/signer';
import type { Sql } from '../database/database';
import type { Tables } from '../database/tables';

/** Finds the workspace that a request acts in; nothing, if the record that it names is unknown. */
export type Locate<Input> = (
  input: Input,
  db: Sql,
  caller: Caller,
) => string | undefined | Promise<string | undefined>;

export const byOrgId: Locate<{ orgId: string }> = ({ orgId }) => orgId;

export const byWorkspaceId: Locate<{ workspaceId: string }> = ({ workspaceId }) => workspaceId;

/** For routes about the account itself, which act in the caller's personal workspace. */
export const ownWorkspace: Locate<unknown> = (_input, _db, caller) => caller.userId;

/** The workspace of the record that the path's `id` names. */
export function byRecord(
  table: keyof Tables,
  column: 'orgId' | 'workspaceId' = 'orgId',
): Locate<{ id: string }> {
  return async ({ id }, db) => {
    const { rows } = await sql<{ workspaceId: string }>`
      select ${sql.ref(column)} as "workspaceId" from ${sql.table(table)} where id = ${id}
    `.execute(db);
    return rows[0]?.workspaceId;
  };
}
