import { minuteMs } from '@ttpm/domain/calendar';
import { messageOf } from '../log';
import type { Services } from '../services';

/** An area lists its jobs in its own `jobs.ts`. A job must cope with being run early, or again. */
export interface Job {
  name: string;
  /** A minute or more. */
  everyMs: number;
  run(services: Services): Promise<unknown>;
}

const lookEveryMs = 15_000;
/** How far the clocks of two processes may differ. */
const clockSkewMs = minuteMs;

/** A job that failed, or whose process died, is taken up again after this long. */
const retryMsOf = ({ everyMs }: Job) => Math.min(everyMs, 15 * minuteMs);

const fromNow = ({ clock }: Services, ms: number) => new Date(clock() + ms).toISOString();

/** Of all the processes that find a job due, one wins this statement. */
async function claim(services: Services, job: Job): Promise<boolean> {
  const dueAt = fromNow(services, retryMsOf(job));
  const claimed = await services.database.write((db) =>
    db
      .insertInto('jobs')
      .values({ name: job.name, dueAt })
      .onConflict((conflict) =>
        conflict
          .column('name')
          .doUpdateSet({ dueAt })
          .where((row) =>
            row.or([
              row('jobs.dueAt', '<=', fromNow(services, 0)),
              // Only a wrong clock, then or now, puts a job more than its period away.
              row('jobs.dueAt', '>', fromNow(services, job.everyMs + clockSkewMs)),
            ]),
          ),
      )
      .returning('name')
      .execute(),
  );
  return claimed.length > 0;
}

const postpone = ({ database }: Services, { name }: Job, dueAt: string) =>
  database.write((db) => db.updateTable('jobs').set({ dueAt }).where('name', '=', name).execute());

/** Renews the claim while the job runs, so that no other process starts a long job again. */
async function runClaimed(services: Services, job: Job) {
  let renewal: Promise<unknown> | undefined;
  const timer = setInterval(() => {
    // If the database is away, the job itself fails and says so.
    renewal = postpone(services, job, fromNow(services, retryMsOf(job))).catch(() => undefined);
  }, lookEveryMs);
  try {
    await job.run(services);
  } finally {
    clearInterval(timer);
    await renewal;
  }
}

async function runIfDue(services: Services, job: Job) {
  try {
    const nextDueAt = fromNow(services, job.everyMs);
    if (!(await claim(services, job))) return;
    await runClaimed(services, job);
    await postpone(services, job, nextDueAt);
  } catch (error) {
    console.error(`The ${job.name} job failed and will be tried again: ${messageOf(error)}`);
  }
}

export async function runDueJobs(services: Services, jobs: Job[]): Promise<void> {
  await Promise.all(jobs.map((job) => runIfDue(services, job)));
}

/** Each job keeps its own time. Returns what stops them all, once the runs in hand have ended. */
export function startJobs(services: Services, jobs: Job[]): () => Promise<void> {
  const running = new Map<Job, Promise<unknown>>();
  function startIdleJobs() {
    for (const job of jobs.filter((each) => !running.has(each))) {
      running.set(
        job,
        runDueJobs(services, [job]).then(() => running.delete(job)),
      );
    }
  }
  startIdleJobs();
  const timer = setInterval(startIdleJobs, lookEveryMs);
  return async () => {
    clearInterval(timer);
    await Promise.all(running.values());
  };
}
