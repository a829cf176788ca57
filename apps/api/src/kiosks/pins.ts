import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { noWrongTries, pauseLeftMs, withWrongTry } from '@ttpm/domain/kiosks/pins';
import { Refusal } from '@ttpm/domain/refusal';
import type { Sql } from '../database/database';
import { announce, type WriteContext } from '../http/context';

/** A light cost: other writes wait meanwhile, and no cost could protect so few digits for long. */
const hashOf = (pin: string, salt: string) =>
  new Promise<Buffer>((resolve, reject) =>
    scrypt(pin, salt, 32, { N: 4096 }, (error, hash) => (error ? reject(error) : resolve(hash))),
  );

/** Also ends any pause that wrong tries have caused. */
export async function storePin(context: WriteContext, employeeId: string, pin: string) {
  const salt = randomBytes(16).toString('base64url');
  const row = { salt, hash: (await hashOf(pin, salt)).toString('base64url'), ...noWrongTries };
  await context.db
    .insertInto('kioskPins')
    .values({ ...row, employeeId })
    .onConflict((conflict) => conflict.column('employeeId').doUpdateSet(row))
    .execute();
  announce(context, 'kiosks', { holding: 'manageAttendance', employeeIds: [employeeId] });
}

/** For someone who has left, whose PIN may be one that they use elsewhere. */
export async function forgetPin(db: Sql, employeeId: string): Promise<void> {
  await db.deleteFrom('kioskPins').where('employeeId', '=', employeeId).execute();
}

function paused(leftMs: number) {
  const seconds = Math.ceil(leftMs / 1000);
  const message = `Too many wrong PINs. Try again in ${seconds} seconds.`;
  return new Refusal('pin_paused', message, { seconds });
}

/** Counts the try, and gives its refusal if it has one. Throwing that would undo the count. */
export async function tryPin(
  { db, now }: WriteContext,
  employeeId: string,
  pin: string,
): Promise<Refusal | undefined> {
  const stored = await db
    .selectFrom('kioskPins')
    .selectAll()
    .where('employeeId', '=', employeeId)
    .executeTakeFirst();
  if (!stored) return new Refusal('no_pin', 'You have no PIN yet. Ask a manager for one.');
  if (pauseLeftMs(stored, now) > 0) return paused(pauseLeftMs(stored, now));

  const hash = await hashOf(pin, stored.salt);
  const isRight = timingSafeEqual(hash, Buffer.from(stored.hash, 'base64url'));
  const tries = isRight ? noWrongTries : withWrongTry(stored, now);
  await db.updateTable('kioskPins').set(tries).where('employeeId', '=', employeeId).execute();
  if (isRight) return undefined;
  const leftMs = pauseLeftMs(tries, now);
  return leftMs > 0 ? paused(leftMs) : new Refusal('wrong_pin', 'That PIN is wrong.');
}
