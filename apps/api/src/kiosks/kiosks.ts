// Managing an organization's kiosks.
import { randomUUID } from 'node:crypto';
import type { Deleted } from '@ttpm/domain/fields';
import { maxKiosks, type Kiosk, type Pairing } from '@ttpm/domain/kiosks/schemas';
import { compareNames } from '@ttpm/domain/names';
import { Refusal } from '@ttpm/domain/refusal';
import { foldForSearch } from '@ttpm/domain/text';
import type { Updateable } from 'kysely';
import { announce, type ReadContext, type WriteContext } from '../http/context';
import { notFound } from '../http/errors';
import { findKiosk, newCredential } from './credential';
import type { KioskTables } from './tables';

type Row = KioskTables['kiosks'];

const toKiosk = (row: Row): Kiosk => ({ ...row, isOn: row.credentialHash !== null });

const tellManagers = (context: WriteContext) =>
  announce(context, 'kiosks', { holding: 'manageAttendance' });

export async function listKiosks({ db, actor }: ReadContext): Promise<Kiosk[]> {
  const rows = db.selectFrom('kiosks').selectAll().where('orgId', '=', actor.workspaceId);
  return (await rows.execute()).map(toKiosk).sort(compareNames);
}

/** A day's history tells kiosks apart by name alone. */
function checkNameFree(name: string, others: Kiosk[]) {
  if (others.some((other) => foldForSearch(other.name) === foldForSearch(name))) {
    throw new Refusal('kiosk_name_taken', 'Another kiosk has that name.');
  }
}

export async function addKiosk(
  context: WriteContext,
  { orgId, name }: Pick<Row, 'orgId' | 'name'>,
) {
  const others = await listKiosks(context);
  checkNameFree(name, others);
  if (others.length >= maxKiosks) {
    const message = `An organization has at most ${maxKiosks} kiosks.`;
    throw new Refusal('too_many_kiosks', message, { limit: maxKiosks });
  }
  const row = { id: randomUUID(), orgId, name, credentialHash: null, lastTapAt: null };
  await context.db.insertInto('kiosks').values(row).execute();
  tellManagers(context);
  return toKiosk(row);
}

export async function changeKiosk(context: WriteContext, id: string, changes: Updateable<Row>) {
  const changed = context.db.updateTable('kiosks').set(changes).where('id', '=', id);
  tellManagers(context);
  return toKiosk(await changed.returningAll().executeTakeFirstOrThrow(notFound));
}

export async function renameKiosk(context: WriteContext, { id, name }: Pick<Row, 'id' | 'name'>) {
  const others = (await listKiosks(context)).filter((kiosk) => kiosk.id !== id);
  checkNameFree(name, others);
  return changeKiosk(context, id, { name });
}

export async function pairKiosk(context: WriteContext, { id }: Pick<Row, 'id'>): Promise<Pairing> {
  const { credential, credentialHash } = newCredential();
  await changeKiosk(context, id, { credentialHash });
  const kiosk = await findKiosk(context.db, credential);
  if (!kiosk) throw notFound();
  return { credential, kiosk, now: context.now };
}

export async function deleteKiosk(
  context: WriteContext,
  { id }: Pick<Row, 'id'>,
): Promise<Deleted> {
  await context.db.deleteFrom('kiosks').where('id', '=', id).execute();
  tellManagers(context);
  return { id, deleted: true };
}
