import { dayMs, hourMs } from '@ttpm/domain/calendar';
import { sessionIdleMs } from '../accounts/sessions';
import { backupJobs } from '../backups/jobs';
import type { Services } from '../services';
import type { Job } from './schedule';
import { forgetOldReplies } from './storedReplies';

async function pruneSignIns({ database, clock }: Services) {
  const ago = (ms: number) => new Date(clock() - ms).toISOString();
  await database.write(async (db) => {
    // An expired code still counts towards its address's hourly limit.
    await db.deleteFrom('signInCodes').where('createdAt', '<', ago(hourMs)).execute();
    await db.deleteFrom('sessions').where('refreshedAt', '<', ago(sessionIdleMs)).execute();
  });
}

export const jobs: Job[] = [
  { name: 'pruning', everyMs: dayMs, run: forgetOldReplies },
  { name: 'sign-in pruning', everyMs: dayMs, run: pruneSignIns },
  ...backupJobs,
];
