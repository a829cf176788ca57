import { dayMs } from '@ttpm/domain/calendar';
import { accountJobs } from '../accounts/jobs';
import { attendanceJobs } from '../attendance/jobs';
import { backupJobs } from '../backups/jobs';
import { routineJobs } from '../routines/jobs';
import { taskJobs } from '../tasks/jobs';
import type { Job } from './schedule';
import { forgetOldReplies } from './storedReplies';

export const jobs: Job[] = [
  { name: 'pruning', everyMs: dayMs, run: forgetOldReplies },
  ...accountJobs,
  ...attendanceJobs,
  ...backupJobs,
  ...routineJobs,
  ...taskJobs,
];
