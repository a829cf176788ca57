import type { Job } from '../jobs/schedule';

export const routineJobs: Job[] = [];
