import { randomUUID } from 'node:crypto';
import type { Notice } from '@ttpm/domain/bell/schemas';
import type { Tap } from '@ttpm/domain/tasks/taps';
import { compiled, type Slots } from '../database/compiled';
import { insertAll } from '../database/insertAll';
import { announce, type WriteContext } from '../http/context';

/**
 * Rings these people's bells, never the caller's own. The caller's name joins the details as `by`.
 * With a `tap`, the notice is dated by it, and its details say if it `waited`.
 */
export async function notify(
  context: WriteContext,
  recipients: (string | null)[],
  { kind, details, link }: Pick<Notice, 'kind' | 'details' | 'link'>,
  tap?: Tap,
): Promise<void> {
  const { db, actor, now } = context;
  const employeeIds = [...new Set(recipients)].flatMap((id) =>
    id && id !== actor.employeeId ? [id] : [],
  );
  if (employeeIds.length === 0) return;

  const notice = {
    kind,
    link,
    details: JSON.stringify({ ...details, by: actor.name, ...(tap?.waited && { waited: 'yes' }) }),
    createdAt: tap?.at ?? now,
  };
  const rows = employeeIds.map((employeeId) => ({ ...notice, id: randomUUID(), employeeId }));
  await insertAll(db, 'notices', rows);
  announce(context, 'bell', { employeeIds });
}

/** The notices that open one record's page: all of them, unless narrowed by kind or by person. */
interface Withdrawn {
  link: string;
  kinds?: string[];
  employeeId?: string;
}

const deleteNotices = compiled((db, { link, kinds, employeeId }: Slots<Withdrawn>) => {
  let notices = db.deleteFrom('notices').where('link', '=', link);
  if (kinds) notices = notices.where('kind', 'in', kinds);
  if (employeeId) notices = notices.where('employeeId', '=', employeeId);
  return notices.returning(['employeeId', 'readAt']);
});

/** Takes back notices that are no longer true. Returns the people who had already read one. */
export async function withdrawNotices(context: WriteContext, which: Withdrawn): Promise<string[]> {
  const gone = await deleteNotices(context.db, which);
  const employeeIds = [...new Set(gone.map(({ employeeId }) => employeeId))];
  if (employeeIds.length > 0) announce(context, 'bell', { employeeIds });
  return gone.filter(({ readAt }) => readAt).map(({ employeeId }) => employeeId);
}
