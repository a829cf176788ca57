import { dayMs } from '@ttpm/domain/calendar';
import { expect, test } from 'vitest';
import { onPostgres } from '../../testing/database';
import { makeInstallation } from '../../testing/installation';
import { openServer } from '../../testing/openServer';
import { waitFor } from '../../testing/process';
import { everyDay } from '../../testing/routines';

const daysOff = 20;

/** A zone in which it is about noon, so that no day ends while the test runs. */
function zoneAtNoon() {
  const behind = new Date().getUTCHours() - 12;
  return `Etc/GMT${behind < 0 ? '' : '+'}${behind}`;
}

test('after weeks of downtime, processes that start together make each day once', async () => {
  const site = await makeInstallation();
  const { database } = await site.open();
  const before = await openServer({ database });
  before.setTime(Date.now() - daysOff * dayMs);
  const { orgId, owner } = await before.company([], { timeZone: zoneAtNoon() });
  const schedule = { weekdays: everyDay, dueTime: '20:00', peopleIds: [owner.employeeId] };
  await owner.post('/routines', { orgId, title: 'Close the kitchen', ...schedule });
  await before.app.close();

  const readTasks = () =>
    database.db.selectFrom('tasks').select(['routineDate', 'missedAt']).execute();
  const countMissed = async () => (await readTasks()).filter(({ missedAt }) => missedAt).length;
  // SQLite serves one process at a time.
  const startAll = () =>
    Promise.all(Array.from({ length: onPostgres ? 3 : 1 }, () => site.start()));

  for (const server of await startAll()) await server.stop('SIGKILL');
  // The killed process still holds its claim on the job for a minute.
  await database.write((db) => db.deleteFrom('jobs').execute());
  await startAll();
  await waitFor('the missed days', async () => (await countMissed()) >= daysOff);

  const dates = (await readTasks()).map(({ routineDate }) => routineDate);
  expect(dates).toHaveLength(daysOff + 1);
  expect(new Set(dates).size).toBe(daysOff + 1);
  expect(await countMissed()).toBe(daysOff);
});
