import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Language } from '@ttpm/domain/accounts/schemas';
import { Refusal } from '@ttpm/domain/refusal';
import type { Sql } from '../database/database';
import { codeMail } from '../mail/messages';
import { sendMail } from '../mail/sendMail';
import type { Services } from '../services';
import { longCode, roomForCodes, shortCode, wrongGuessCap } from './codeRules';
import { findInviterId, isWelcome } from './signUp';
import { ensureUser } from './users';

const hashOf = ({ signer }: Services, email: string, code: string) =>
  signer.digest(`code ${email} ${code}`);

/** Guesses outlast the account, so they are kept without its address. */
const guessKeyOf = ({ signer }: Services, email: string) => signer.digest(`guesses ${email}`);

const ago = ({ clock }: Services, ms: number) => new Date(clock() - ms).toISOString();

async function takesShortCodes(services: Services, db: Sql, email: string): Promise<boolean> {
  const guesses = await db
    .selectFrom('wrongGuesses')
    .select('id')
    .where('address', '=', guessKeyOf(services, email))
    .where('createdAt', '>', ago(services, wrongGuessCap.withinMs))
    .execute();
  return guesses.length < wrongGuessCap.most;
}

/** Stores a new code beside the earlier ones, unless the address is not to get one. */
async function makeCode(services: Services, db: Sql, email: string) {
  const { database, settings, clock } = services;
  // Requests and guesses take turns here. Side by side, each would miss the others and pass a cap.
  await database.lock(db, `codes ${email}`);
  if (!(await isWelcome(db, settings, email))) return undefined;
  const unused = await db
    .selectFrom('signInCodes')
    .select('createdAt')
    .where('email', '=', email)
    .orderBy('createdAt', 'desc')
    .limit(100)
    .execute();
  const room = roomForCodes(unused.map(({ createdAt }) => clock() - Date.parse(createdAt)));
  if (room <= 0 && settings.smtpUrl) return undefined;

  const { digits } =
    room > 1 && (await takesShortCodes(services, db, email)) ? shortCode : longCode;
  const code = Array.from({ length: digits }, () => randomInt(10)).join('');
  const id = randomUUID();
  const createdAt = new Date(clock()).toISOString();
  await db
    .insertInto('signInCodes')
    .values({ id, email, hash: hashOf(services, email, code), digits, createdAt })
    .execute();
  return { id, code, inviterId: await findInviterId(db, email) };
}

/** Says whether a code went out. One that did not is forgotten, and counts towards no cap. */
async function mailCode(services: Services, email: string, language: Language) {
  const { database } = services;
  const made = await database.write((db) => makeCode(services, db, email));
  if (!made) return false;
  let isSent = false;
  try {
    isSent = await sendMail(services, codeMail(email, language, made.code), made.inviterId);
    return isSent;
  } finally {
    if (!isSent) {
      await database.write((db) =>
        db.deleteFrom('signInCodes').where('id', '=', made.id).execute(),
      );
    }
  }
}

let lastMailMs = 0;

/** Ends the same way, and about as late, whether or not a code goes out: that would tell who works here. */
export async function sendCode(services: Services, email: string, language: Language) {
  const start = performance.now();
  if (await mailCode(services, email, language)) lastMailMs = performance.now() - start;
  else await sleep(lastMailMs);
}

/** Uses the code up if it is right. A wrong guess counts when there was a short code to hit. */
async function spendCode(services: Services, db: Sql, email: string, code: string) {
  const { database, clock } = services;
  await database.lock(db, `codes ${email}`);
  const isShort = code.length === shortCode.digits;
  if (isShort && !(await takesShortCodes(services, db, email))) return false;

  const live = db
    .selectFrom('signInCodes')
    .select('id')
    .where('email', '=', email)
    .where('digits', '=', code.length)
    .where('createdAt', '>', ago(services, (isShort ? shortCode : longCode).lifeMs));
  const right = await live.where('hash', '=', hashOf(services, email, code)).executeTakeFirst();
  if (right) {
    await db.deleteFrom('signInCodes').where('id', '=', right.id).execute();
  } else if (isShort && (await live.executeTakeFirst())) {
    const createdAt = new Date(clock()).toISOString();
    const guess = { id: randomUUID(), address: guessKeyOf(services, email), createdAt };
    await db.insertInto('wrongGuesses').values(guess).execute();
  }
  return Boolean(right);
}

/** The id of the account that a code opens, which is made if it is new. */
export async function checkCode(services: Services, email: string, code: string): Promise<string> {
  const { database, settings, clock } = services;
  const userId = await database.write(async (db) => {
    // Nothing is thrown for a wrong guess, since it must be committed to count.
    if (!(await spendCode(services, db, email, code))) return undefined;
    // Two people may each hold a code for the first account, and an invite may have been withdrawn.
    await database.lock(db, 'sign-up');
    if (!(await isWelcome(db, settings, email))) {
      throw new Refusal('not_invited', 'This server is private. Ask your manager for an invite.');
    }
    return ensureUser(db, email, new Date(clock()).toISOString());
  });
  if (userId) return userId;
  throw new Refusal('wrong_code', 'That code is wrong or has expired. Ask for a new one.');
}
