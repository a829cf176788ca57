import { minuteMs } from '@ttpm/domain/calendar';
import type { Job } from '../jobs/schedule';
import { sendMorningMails } from '../morningMail/send';
import { projectJobs } from '../projects/jobs';
import { keepRoutines } from './daily';

export const routineJobs: Job[] = [
  { name: 'routines', everyMs: minuteMs, run: keepRoutines },
  { name: 'morning mail', everyMs: 5 * minuteMs, run: sendMorningMails },
  ...projectJobs,
];
