import { createHash, randomBytes } from 'node:crypto';
import type { KioskPlace } from '@ttpm/domain/kiosks/schemas';
import { compiled, type Slots } from '../database/compiled';
import type { Sql } from '../database/database';

const hashOf = (credential: string) => createHash('sha256').update(credential).digest('base64url');

export function newCredential() {
  const credential = `kiosk_${randomBytes(32).toString('base64url')}`;
  return { credential, credentialHash: hashOf(credential) };
}

const findByHash = compiled((db, { hash }: Slots<{ hash: string }>) =>
  db
    .selectFrom('kiosks')
    .innerJoin('workspaces', 'workspaces.id', 'kiosks.orgId')
    .select(['kiosks.id', 'kiosks.name', 'orgId', 'workspaces.name as orgName', 'timeZone'])
    .where('credentialHash', '=', hash),
);

/** Read afresh on every call, so switching a kiosk off takes effect at once. */
export async function findKiosk(db: Sql, credential = ''): Promise<KioskPlace | undefined> {
  return (await findByHash(db, { hash: hashOf(credential) }))[0];
}
