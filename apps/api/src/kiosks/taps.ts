// The PIN is checked first, under the id of the tap to come. So a device never has to keep a PIN,
// and a tap stays confirmed even if the signal drops between the two.
import { later } from '@ttpm/domain/attendance/times';
import type { ParsedInputOf } from '@ttpm/domain/contract';
import { confirms } from '@ttpm/domain/kiosks/pins';
import type { KioskStatus, Receipt } from '@ttpm/domain/kiosks/schemas';
import { Refusal } from '@ttpm/domain/refusal';
import type { Insertable } from 'kysely';
import { takeTapFor } from '../attendance/taps';
import type { WriteContext } from '../http/context';
import { notFound } from '../http/errors';
import type { AtKiosk } from '../http/kioskCaller';
import { selectAccess } from './access';
import { loadStatuses, selectAtWork } from './board';
import { changeKiosk } from './kiosks';
import { storePin, tryPin } from './pins';
import type { KioskTables } from './tables';

type Context = AtKiosk<WriteContext>;

async function findTap({ db }: Context, id: string, employeeId: string) {
  const tap = await db.selectFrom('kioskTaps').selectAll().where('id', '=', id).executeTakeFirst();
  if (tap && tap.employeeId !== employeeId) {
    throw new Refusal('id_in_use', 'That id is already in use.');
  }
  return tap;
}

const saveTap = ({ db }: Context, tap: Insertable<KioskTables['kioskTaps']>) =>
  db
    .insertInto('kioskTaps')
    .values(tap)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(tap))
    .execute();

const checkAtWork = (context: Context, employeeId: string) =>
  selectAtWork(context).where('employees.id', '=', employeeId).executeTakeFirstOrThrow(notFound);

export async function checkPin(
  context: Context,
  { id, employeeId, pin }: ParsedInputOf<'POST /kiosk/pin-checks'>,
): Promise<KioskStatus> {
  await checkAtWork(context, employeeId);
  await findTap(context, id, employeeId);
  const refusal = await tryPin(context, employeeId, pin);
  // Refused only after the commit, which keeps the count of wrong tries.
  if (refusal) context.afterCommit.push(() => Promise.reject(refusal));
  else await saveTap(context, { id, employeeId, provedAt: context.now });
  return (await loadStatuses(context, [employeeId]))(employeeId);
}

/** For those with no account, the kiosk is the only place to change a PIN. */
export async function changePin(
  context: Context,
  { tapId, employeeId, pin }: ParsedInputOf<'POST /kiosk/pin-changes'>,
) {
  await checkAtWork(context, employeeId);
  const tap = await findTap(context, tapId, employeeId);
  if (tap?.at || !confirms(tap?.provedAt, context.now)) {
    throw new Refusal('pin_check_lapsed', 'That took too long. Start again from your name.');
  }
  await storePin(context, employeeId, pin);
  return { ok: true } as const;
}

export async function takeKioskTap(
  context: Context,
  { id, employeeId, kind, waitedMs }: ParsedInputOf<'POST /kiosk/taps'>,
): Promise<Receipt> {
  const { kiosk, now } = context;
  // A tap that waited still arrives, even if its person has left meanwhile.
  await selectAccess(context)
    .where('employees.id', '=', employeeId)
    .executeTakeFirstOrThrow(notFound);
  const known = await findTap(context, id, employeeId);
  if (known?.at) return { at: known.at, needsManager: known.needsManager === 1 };

  const at = later(now, -Math.round(waitedMs));
  const source = { kioskName: kiosk.name, unconfirmed: !confirms(known?.provedAt, at) };
  const answer = await takeTapFor(context, employeeId, { kind, waitedMs, source });
  const needsManager = 'request' in answer;
  await saveTap(context, { id, employeeId, at, needsManager: Number(needsManager) });
  await changeKiosk(context, kiosk.id, { lastTapAt: now });
  return { at, needsManager };
}
