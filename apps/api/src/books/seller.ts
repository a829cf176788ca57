import type { Seller, SellerChanges } from '@ttpm/domain/books/seller';
import type { ReadContext, WriteContext } from '../http/context';
import { checkVersion } from '../http/errors';

export function readSeller({ db, actor }: ReadContext): Promise<Seller> {
  return db
    .selectFrom('sellers')
    .selectAll()
    .where('orgId', '=', actor.workspaceId)
    .executeTakeFirstOrThrow();
}

export async function updateSeller(
  context: WriteContext,
  { id, version, ...changes }: SellerChanges & { id: string },
): Promise<Seller> {
  const current = await readSeller(context);
  checkVersion(current, version);
  const next = { ...current, ...changes, version: current.version + 1 };
  await context.db.updateTable('sellers').set(next).where('id', '=', id).execute();
  return next;
}
