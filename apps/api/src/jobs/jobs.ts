import { dayMs, hourMs } from '@ttpm/domain/calendar';
import { sessionIdleMs } from '../accounts/sessions';
import { backUp } from '../backups/folder';
import type { Services } from '../services';
import type { Job } from './schedule';

const replyKeptMs = 30 * dayMs;

async function prune({ database, clock }: Services) {
  const ago = (ms: number) => new Date(clock() - ms).toISOString();
  await database.write(async (db) => {
    // An expired code still counts towards its address's hourly limit.
    await db.deleteFrom('signInCodes').where('createdAt', '<', ago(hourMs)).execute();
    await db.deleteFrom('sessions').where('refreshedAt', '<', ago(sessionIdleMs)).execute();
    // The key stays, so that a replay changes nothing however late it comes.
    await db
      .updateTable('storedReplies')
      .set({ body: null })
      .where('body', 'is not', null)
      .where('createdAt', '<', ago(replyKeptMs))
      .execute();
  });
}

export const jobs: Job[] = [
  { name: 'pruning', everyMs: dayMs, run: prune },
  { name: 'backup', everyMs: dayMs, run: (services) => backUp(services, 'daily') },
];
