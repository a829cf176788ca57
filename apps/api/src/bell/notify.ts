import { randomUUID } from 'node:crypto';
import type { Notice } from '@ttpm/domain/bell/schemas';
import { announce, type WriteContext } from '../http/context';

/** Rings these people's bells, never the caller's own. The caller's name joins the details as `by`. */
export async function notify(
  context: WriteContext,
  recipients: (string | null)[],
  { kind, details, link }: Pick<Notice, 'kind' | 'details' | 'link'>,
): Promise<void> {
  const { db, actor, now } = context;
  const employeeIds = [...new Set(recipients)].flatMap((id) =>
    id && id !== actor.employeeId ? [id] : [],
  );
  if (employeeIds.length === 0) return;
  const notice = {
    kind,
    link,
    details: JSON.stringify({ ...details, by: actor.name }),
    createdAt: now,
  };
  await db
    .insertInto('notices')
    .values(employeeIds.map((employeeId) => ({ ...notice, id: randomUUID(), employeeId })))
    .execute();
  announce(context, 'bell', { employeeIds });
}
