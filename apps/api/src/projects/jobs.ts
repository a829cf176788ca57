import { minuteMs } from '@ttpm/domain/calendar';
import type { Job } from '../jobs/schedule';
import type { Services } from '../services';
import { copyNextTasks } from './copying';
import { releaseNextTasks } from './removal';
import { finishSlices } from './slices';

/** Two processes may work on one project side by side, since each slice takes what is left. */
async function finishInterruptedWork(services: Services): Promise<void> {
  const { db } = services.database;
  const projects = db.selectFrom('projects').select(['id as projectId', 'orgId']);
  const copies = projects.where('id', 'in', db.selectFrom('tasksToCopy').select('projectId'));
  for (const copy of await copies.execute()) await finishSlices(services, copy, copyNextTasks);
  for (const deleted of await projects.where('deletedAt', 'is not', null).execute()) {
    await finishSlices(services, deleted, releaseNextTasks);
  }
}

export const projectJobs: Job[] = [
  { name: 'large projects', everyMs: minuteMs, run: finishInterruptedWork },
];
