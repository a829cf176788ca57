// The third kind of caller. A kiosk has no account: its credential alone names its organization.
import type { KioskPlace } from '@ttpm/domain/kiosks/schemas';
import type { FastifyRequest } from 'fastify';
import type { Sql } from '../database/database';
import { findKiosk } from '../kiosks/credential';
import type { Services } from '../services';
import type { ReadContext, WriteContext } from './context';
import { HttpError } from './errors';
import { contextWithoutAccount, writeInWorkspace } from './writePath';

export type AtKiosk<Context> = Context & { kiosk: KioskPlace };

/** A kiosk's taps bring ids of their own, so its writes need no `Idempotency-Key`. */
export interface KioskHandler<Input, Reply, Context> {
  run: (context: AtKiosk<Context>, input: Input) => Promise<Reply>;
}

function orSwitchedOff<Found>(found: Found | undefined): Found {
  if (found !== undefined) return found;
  throw new HttpError(401, 'kiosk_off', 'This needs the credential of a kiosk that is on.');
}

export async function admitKiosk(db: Sql, { headers }: FastifyRequest): Promise<KioskPlace> {
  return orSwitchedOff(await findKiosk(db, headers.authorization?.replace(/^Bearer /i, '')));
}

/** To code that it shares with users, a kiosk has the least of the roles. */
function atKiosk<Context extends ReadContext>(
  context: Context,
  kiosk: KioskPlace,
): AtKiosk<Context> {
  return { ...context, kiosk, actor: { ...context.actor, role: 'employee', name: kiosk.name } };
}

export async function readAtKiosk(
  services: Services,
  request: FastifyRequest,
  read: (context: AtKiosk<ReadContext>) => Promise<string>,
): Promise<string> {
  const kiosk = orSwitchedOff(request.kiosk);
  const context = await contextWithoutAccount(services, services.database.db, kiosk.orgId);
  return read(atKiosk(orSwitchedOff(context), kiosk));
}

export async function writeAtKiosk(
  services: Services,
  request: FastifyRequest,
  write: (context: AtKiosk<WriteContext>) => Promise<string>,
): Promise<string> {
  const { orgId } = orSwitchedOff(request.kiosk);
  // Admitted again under the workspace's lock, in case it was switched off while it waited.
  const answer = await writeInWorkspace(services, orgId, async (context) =>
    write(atKiosk(context, await admitKiosk(context.db, request))),
  );
  return orSwitchedOff(answer);
}
