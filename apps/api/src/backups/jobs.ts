import { dayMs, minuteMs } from '@ttpm/domain/calendar';
import type { Job } from '../jobs/schedule';
import { settleErasures } from './erasure';
import { backUpDaily, warnIfOverdue } from './status';

export const backupJobs: Job[] = [
  { name: 'backup', everyMs: dayMs, run: backUpDaily },
  { name: 'backup warning', everyMs: 30 * minuteMs, run: warnIfOverdue },
  { name: 'erasing', everyMs: minuteMs, run: ({ database }) => settleErasures(database, 'quick') },
  {
    name: 'thorough erasing',
    everyMs: dayMs,
    run: ({ database }) => settleErasures(database, 'thorough'),
  },
];
