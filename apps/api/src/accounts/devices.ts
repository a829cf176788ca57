import type { Device } from '@ttpm/domain/accounts/schemas';
import type { Deleted, Page, PageQuery } from '@ttpm/domain/fields';
import { mapPage, readPage } from '../database/paging';
import { announce, type ReadContext, type WriteContext } from '../http/context';
import { notFound } from '../http/errors';
import { endSession, sessionIdleMs } from './sessions';

export async function listDevices(
  { db, actor, now }: ReadContext,
  page: PageQuery,
): Promise<Page<Device>> {
  const sessions = db
    .selectFrom('sessions')
    .select(['id', 'deviceName', 'createdAt', 'refreshedAt'])
    .where('userId', '=', actor.userId)
    .where('refreshedAt', '>', new Date(Date.parse(now) - sessionIdleMs).toISOString());
  return mapPage(await readPage(sessions, page, ['createdAt', 'id'], 'desc'), (session) => ({
    ...session,
    current: session.id === actor.sessionId,
  }));
}

export async function signDeviceOut(
  context: WriteContext,
  { id }: { id: string },
): Promise<Deleted> {
  const { db, actor, signals } = context;
  await db
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', id)
    .where('userId', '=', actor.userId)
    .executeTakeFirstOrThrow(notFound);
  await endSession(db, signals, id);
  announce(context, 'account', { holding: 'ownTasks' });
  return { id, deleted: true };
}
