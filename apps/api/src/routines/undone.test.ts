import { hourMs } from '@ttpm/domain/calendar';
import { expect, test } from 'vitest';
import { openKitchen } from '../../testing/routines';
import { startServer } from '../../testing/server';

const server = await startServer();

test('a task whose offline Done was undone is missed again', async () => {
  const { first, addRoutine, runAt, tasksOn, gridOf, finish } = await openKitchen(server);
  const routine = await addRoutine();
  const [seen] = await tasksOn(routine, '01');
  await runAt('02 09:00');
  const waitedMs = 11 * hourMs;
  const { id, version } = await finish(first, seen, { waitedMs });
  await first.patch(`/tasks/${id}`, { version, status: 'todo', waitedMs });
  await runAt('02 09:01');
  expect((await gridOf(routine))['01']).toBe('missed');
});
