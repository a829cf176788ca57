import type { Capability } from '@ttpm/domain/permissions';
import { Refusal } from '@ttpm/domain/refusal';
import { sql } from 'kysely';
import type { Caller } from '../accounts/signer';
import { compiled, type Slots } from '../database/compiled';
import type { Sql } from '../database/database';
import type { Tables } from '../database/tables';
import type { Services } from '../services';
import { actorWithoutAccount, admit } from './actor';
import type { ReadContext, WriteContext } from './context';
import { notFound } from './errors';

export interface WriteRequest {
  caller: Caller;
  capability: Capability;
  /** Present when the request brought an `Idempotency-Key`. */
  repeatable?: { key: string; route: string };
  locate: (db: Sql) => string | undefined | Promise<string | undefined>;
  recheck?: (context: ReadContext) => Promise<unknown>;
  /** Does the work and returns the answer as JSON. */
  run: (context: WriteContext) => Promise<string>;
}

const raiseRevision = compiled((db, { workspaceId }: Slots<{ workspaceId: string }>) =>
  db
    .updateTable('workspaces')
    .set({ revision: sql`revision + 1` })
    .where('id', '=', workspaceId),
);

/** Lines up a workspace's writes: on PostgreSQL the next one waits here until this one ends. */
export const lockWorkspace = (db: Sql, workspaceId: string) => raiseRevision(db, { workspaceId });

type StoredReply = Tables['storedReplies'];

const storeReply = compiled((db, reply: Slots<StoredReply>) =>
  db.insertInto('storedReplies').values(reply),
);

const findReplies = compiled(
  (db, { userId, key, route }: Slots<Pick<StoredReply, 'userId' | 'key' | 'route'>>) =>
    db
      .selectFrom('storedReplies')
      .select(['workspaceId', 'body'])
      .where('userId', '=', userId)
      .where('key', '=', key)
      .where('route', '=', route),
);

async function findStoredReply(db: Sql, { caller, repeatable }: WriteRequest) {
  return repeatable && (await findReplies(db, { userId: caller.userId, ...repeatable }))[0];
}

type Transaction = Pick<WriteContext, 'db' | 'signals' | 'afterCommit'>;

async function commit<Result>(services: Services, work: (open: Transaction) => Promise<Result>) {
  const afterCommit: WriteContext['afterCommit'] = [];
  const result = await services.database.write((db, signals) => work({ db, signals, afterCommit }));
  for (const task of afterCommit) await task(services);
  return result;
}

/** What a job or a kiosk reads with. Nothing, if the workspace is gone. */
export async function contextWithoutAccount(
  { clock }: Services,
  db: Sql,
  workspaceId: string,
): Promise<ReadContext | undefined> {
  const actor = await actorWithoutAccount(db, workspaceId);
  return actor && { db, actor, now: new Date(clock()).toISOString() };
}

/** The write path for a job or a kiosk, which has no account. Does nothing if the workspace is gone. */
export function writeInWorkspace<Result>(
  services: Services,
  workspaceId: string,
  work: (context: WriteContext) => Promise<Result>,
): Promise<Result | undefined> {
  return commit(services, async (open) => {
    await lockWorkspace(open.db, workspaceId);
    const context = await contextWithoutAccount(services, open.db, workspaceId);
    return context && work({ ...open, ...context });
  });
}

/** The one way in which a signed-in caller changes anything. Returns the answer as JSON. */
export function runWrite(services: Services, request: WriteRequest): Promise<string> {
  const { caller, capability, repeatable } = request;
  return commit(services, async ({ db, signals, afterCommit }) => {
    // A repeated deletion has no record left to find its workspace by.
    const workspaceId =
      (await request.locate(db)) ?? (await findStoredReply(db, request))?.workspaceId;
    if (!workspaceId) throw notFound();
    await lockWorkspace(db, workspaceId);
    const actor = await admit(db, caller, workspaceId, capability);
    const now = new Date(services.clock()).toISOString();

    const stored = await findStoredReply(db, request);
    if (stored) {
      if (stored.workspaceId !== workspaceId) {
        throw new Refusal('key_in_use', 'That Idempotency-Key was used in another workspace.');
      }
      await request.recheck?.({ db, actor, now });
      if (stored.body) return stored.body;
      throw new Refusal('already_applied', 'This change was already made.');
    }

    const body = await request.run({ db, actor, now, signals, afterCommit });
    if (repeatable) {
      await storeReply(db, {
        userId: caller.userId,
        workspaceId,
        body,
        createdAt: now,
        ...repeatable,
      });
    }
    return body;
  });
}
