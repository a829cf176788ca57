import { minuteMs } from '@ttpm/domain/calendar';
import { messageOf } from '../log';
import type { Services } from '../services';

export interface Job {
  name: string;
  everyMs: number;
  run(services: Services): Promise<unknown>;
}

/** A job that failed, or whose process died, is taken up again after this long. */
const retryMs = 15 * minuteMs;

/** Of all the processes that find a job due, one wins this statement. */
async function claim({ database, clock }: Services, name: string): Promise<boolean> {
  const dueAt = new Date(clock() + retryMs).toISOString();
  const claimed = await database.write((db) =>
    db
      .insertInto('jobs')
      .values({ name, dueAt })
      .onConflict((conflict) =>
        conflict
          .column('name')
          .doUpdateSet({ dueAt })
          .where('jobs.dueAt', '<=', new Date(clock()).toISOString()),
      )
      .returning('name')
      .execute(),
  );
  return claimed.length > 0;
}

async function runIfDue(services: Services, { name, everyMs, run }: Job) {
  const dueAt = new Date(services.clock() + everyMs).toISOString();
  if (!(await claim(services, name))) return;
  await run(services);
  await services.database.write((db) =>
    db.updateTable('jobs').set({ dueAt }).where('name', '=', name).execute(),
  );
}

export async function runDueJobs(services: Services, jobs: Job[]): Promise<void> {
  for (const job of jobs) {
    await runIfDue(services, job).catch((error) =>
      console.error(`The ${job.name} job failed and will be tried again: ${messageOf(error)}`),
    );
  }
}

/** Looks for due jobs now and every minute. Returns what stops that, once the job in hand ends. */
export function startJobs(services: Services, jobs: Job[]): () => Promise<void> {
  let round = runDueJobs(services, jobs);
  const timer = setInterval(() => (round = round.then(() => runDueJobs(services, jobs))), minuteMs);
  return () => {
    clearInterval(timer);
    return round;
  };
}
