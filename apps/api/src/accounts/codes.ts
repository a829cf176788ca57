import { randomInt, randomUUID } from 'node:crypto';
import type { Language } from '@ttpm/domain/accounts/schemas';
import { hourMs, minuteMs } from '@ttpm/domain/calendar';
import { Refusal } from '@ttpm/domain/refusal';
import { HttpError } from '../http/errors';
import { codeMail } from '../mail/messages';
import type { Services } from '../services';

const codeLifeMs = 10 * minuteMs;
const triesPerCode = 5;
const codesPerHour = 10;

const signedText = (email: string, code: string) => `code ${email} ${code}`;

export async function sendCode(services: Services, email: string, language: Language) {
  const { database, signer, mailer, clock } = services;
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const id = randomUUID();

  await database.write(async (db) => {
    // Requests take turns here. Side by side, each would miss the others and pass the limit.
    await database.lock(db, `codes ${email}`);
    const recent = await db
      .updateTable('signInCodes')
      .set({ triesLeft: 0 })
      .where('email', '=', email)
      .where('createdAt', '>', new Date(clock() - hourMs).toISOString())
      .executeTakeFirstOrThrow();
    if (recent.numUpdatedRows >= codesPerHour) {
      throw new HttpError(429, 'too_many_codes', 'Too many codes for this address. Wait an hour.');
    }
    await db
      .insertInto('signInCodes')
      .values({
        id,
        email,
        hash: signer.digest(signedText(email, code)),
        triesLeft: triesPerCode,
        createdAt: new Date(clock()).toISOString(),
      })
      .execute();
  });
  await mailer(codeMail(email, language, code)).catch(async (error) => {
    // An outage must not use up the hour's codes. One that was guessed at still counts.
    await database.write((db) =>
      db
        .deleteFrom('signInCodes')
        .where('id', '=', id)
        .where('triesLeft', '=', triesPerCode)
        .execute(),
    );
    throw error;
  });
}

/** Uses the code up, or refuses it. A wrong try is committed, so that it counts. */
export async function spendCode(services: Services, email: string, code: string): Promise<void> {
  const { database, signer, clock } = services;
  const isRight = await database.write(async (db) => {
    const live = await db
      .updateTable('signInCodes')
      .set((column) => ({ triesLeft: column('triesLeft', '-', 1) }))
      .where('email', '=', email)
      .where('triesLeft', '>', 0)
      .where('createdAt', '>', new Date(clock() - codeLifeMs).toISOString())
      .returning('hash')
      .execute();
    if (!live.some(({ hash }) => signer.isDigestOf(signedText(email, code), hash))) return false;
    await db.deleteFrom('signInCodes').where('email', '=', email).execute();
    return true;
  });
  if (!isRight) throw new Refusal('wrong_code', 'That code is wrong or has expired.');
}
