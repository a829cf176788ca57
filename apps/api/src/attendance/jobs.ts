import { setImmediate } from 'node:timers/promises';
import { counters } from '@ttpm/domain/attendance/counters';
import { addDays, dayMs, minuteMs } from '@ttpm/domain/calendar';
import { notify } from '../bell/notify';
import { insertAll } from '../database/insertAll';
import type { ReadContext, WriteContext } from '../http/context';
import { contextWithoutAccount, writeInWorkspace } from '../http/writePath';
import type { Job } from '../jobs/schedule';
import { membersWhoCan } from '../organizations/members';
import type { Services } from '../services';
import { readGrid } from './grid';

/** Those whose grace has ended on a shift that is still on, and whom nobody has been told of. */
async function findNewNoShows(context: ReadContext) {
  const missing = (await readGrid(context, {})).rows.filter(
    (row) => counters.missing(row) && row.dueAt,
  );
  if (missing.length === 0) return [];
  const reported = await context.db
    .selectFrom('reportedNoShows')
    .selectAll()
    .where(
      'employeeId',
      'in',
      missing.map(({ employeeId }) => employeeId),
    )
    .execute();
  const known = new Set(reported.map(({ employeeId, date }) => employeeId + date));
  return missing.filter(({ employeeId, date }) => !known.has(employeeId + date));
}

/** One notice names all who were missed at the same time. */
async function reportNoShows(context: WriteContext) {
  const missing = await findNewNoShows(context);
  const [first] = missing;
  if (!first) return;
  await insertAll(
    context.db,
    'reportedNoShows',
    missing.map(({ employeeId, date }) => ({ employeeId, date })),
  );
  const managers = await membersWhoCan(context, 'manageAttendance');
  const isAlone = missing.length === 1;
  await notify(
    context,
    managers.filter((id) => !isAlone || id !== first.employeeId),
    {
      kind: isAlone ? 'no_show' : 'no_shows',
      details: { name: first.name, date: first.date, others: String(missing.length - 1) },
      link: 'team-attendance',
    },
  );
}

async function watchForNoShows(services: Services) {
  const { db } = services.database;
  for (const { orgId } of await db.selectFrom('shifts').select('orgId').distinct().execute()) {
    await setImmediate();
    // Nearly every look finds nobody, and then takes no turn among the organization's writes.
    const context = await contextWithoutAccount(services, db, orgId);
    if (context && (await findNewNoShows(context)).length > 0) {
      await writeInWorkspace(services, orgId, reportNoShows);
    }
  }
}

function forgetOldNoShows({ database, clock }: Services) {
  const lastWeek = addDays(new Date(clock()).toISOString().slice(0, 10), -7);
  return database.write((db) =>
    db.deleteFrom('reportedNoShows').where('date', '<', lastWeek).execute(),
  );
}

export const attendanceJobs: Job[] = [
  { name: 'no-shows', everyMs: minuteMs, run: watchForNoShows },
  { name: 'no-show pruning', everyMs: dayMs, run: forgetOldNoShows },
];
