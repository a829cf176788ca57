import { randomUUID } from 'node:crypto';
import type { User } from '@ttpm/domain/accounts/schemas';
import type { Page, PageQuery } from '@ttpm/domain/fields';
import type { Photo, Portrait } from '@ttpm/domain/people/schemas';
import { can } from '@ttpm/domain/permissions';
import { shareProfile } from '../accounts/users';
import { readPage } from '../database/paging';
import type { ReadContext, WriteContext } from '../http/context';
import { forbidden, notFound } from '../http/errors';
import { toDataUri } from '../http/pictures';

/** With no picture, removes the photo. */
export async function setPhoto(context: WriteContext, base64?: string): Promise<User> {
  const { db, actor } = context;
  const { userId } = actor;
  await db.deleteFrom('photos').where('userId', '=', userId).execute();
  if (base64) {
    const photo = { id: randomUUID(), userId, uri: toDataUri(Buffer.from(base64, 'base64')) };
    await db.insertInto('photos').values(photo).execute();
  }
  return shareProfile(context);
}

/** The photos of the organization's active members. */
function selectPortraits({ db, actor }: ReadContext) {
  return db
    .selectFrom('memberships')
    .innerJoin('employees', 'employees.membershipId', 'memberships.id')
    .innerJoin('photos', 'photos.userId', 'memberships.userId')
    .where('memberships.orgId', '=', actor.workspaceId)
    .where('status', '=', 'active');
}

export function listPortraits(context: ReadContext, page: PageQuery): Promise<Page<Portrait>> {
  const rows = selectPortraits(context).select([
    'employees.id as employeeId',
    'employees.membershipId',
    'photos.id',
  ]);
  return readPage(rows, page, ['membershipId']);
}

/** One's own photo in any workspace, and a colleague's for those who may see colleagues. */
export async function readPhoto(context: ReadContext, { id }: { id: string }): Promise<Photo> {
  const { db, actor } = context;
  const own = await db
    .selectFrom('photos')
    .select(['id', 'uri'])
    .where('id', '=', id)
    .where('userId', '=', actor.userId)
    .executeTakeFirst();
  if (own) return own;
  if (!can(actor.role, 'seeColleagues')) throw forbidden();
  return selectPortraits(context)
    .select(['photos.id', 'uri'])
    .where('photos.id', '=', id)
    .executeTakeFirstOrThrow(notFound);
}
