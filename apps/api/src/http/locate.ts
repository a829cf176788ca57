import { sql } from 'kysely';
import type { Caller } from '../accounts/signer';
import { compiled, type Slots } from '../database/compiled';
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
  const findWorkspace = compiled((db, { id }: Slots<{ id: string }>) =>
    db
      .selectFrom(sql.table(table).as('record'))
      .select(sql.ref<string>(column).as('workspaceId'))
      .where(sql.ref('id'), '=', id),
  );
  return async ({ id }, db) => (await findWorkspace(db, { id }))[0]?.workspaceId;
}
