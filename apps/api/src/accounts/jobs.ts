import { dayMs } from '@ttpm/domain/calendar';
import type { Sql } from '../database/database';
import type { Job } from '../jobs/schedule';
import type { Services } from '../services';
import { longCode, wrongGuessCap } from './codeRules';
import { sessionIdleMs } from './sessions';

/** Measured from the newest use, so that a clock that jumps ahead for a while signs nobody out. */
async function pruneSessions(db: Sql, now: number) {
  const { newest } = await db
    .selectFrom('sessions')
    .select(({ fn }) => fn.max<string | null>('refreshedAt').as('newest'))
    .executeTakeFirstOrThrow();
  if (!newest) return;
  const cutOff = new Date(Math.min(now, Date.parse(newest)) - sessionIdleMs).toISOString();
  await db.deleteFrom('sessions').where('refreshedAt', '<', cutOff).execute();
}

/** A row goes once it can neither be used nor count towards a cap, or if a wrong clock dated it. */
async function pruneSignIns({ database, clock }: Services) {
  const fromNow = (ms: number) => new Date(clock() + ms).toISOString();
  await database.write(async (db) => {
    await pruneSessions(db, clock());
    for (const [table, keptMs] of [
      ['signInCodes', longCode.lifeMs],
      ['wrongGuesses', wrongGuessCap.withinMs],
      ['sentMail', dayMs],
    ] as const) {
      await db
        .deleteFrom(table)
        .where((is) => is('createdAt', '<', fromNow(-keptMs)).or('createdAt', '>', fromNow(dayMs)))
        .execute();
    }
  });
}

export const accountJobs: Job[] = [{ name: 'sign-in pruning', everyMs: dayMs, run: pruneSignIns }];
