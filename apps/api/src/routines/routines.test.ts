import { hourMs } from '@ttpm/domain/calendar';
import { describe, expect, test } from 'vitest';
import { january, openKitchen } from '../../testing/routines';
import { startServer } from '../../testing/server';
import { keepRoutines } from './daily';

const server = await startServer({ env: { RATE_LIMIT: '1000000' } });
const instant = (dayAndTime) => new Date(january(dayAndTime)).toISOString();

describe('day after day', () => {
  test('last finished on the 2nd, the 3rd to the 5th are missed and the 6th is open', async () => {
    const { orgId, first, addRoutine, runAt, tasksOn, gridOf, finish } = await openKitchen(server);
    await runAt('02 10:00');
    const routine = await addRoutine();
    await finish(first, (await tasksOn(routine, '02'))[0]);
    await runAt('06 09:00');
    expect(await gridOf(routine)).toEqual({
      '02': 'onTime',
      '03': 'missed',
      '04': 'missed',
      '05': 'missed',
      '06': 'open',
    });
    expect(await first.list(`/tasks?workspaceId=${orgId}&open=true`)).toMatchObject([
      { routineId: routine.id, dueAt: instant('06 23:00') },
    ]);
  });

  test("from Sunday to Thursday with Thursday's finished, nothing is due on Friday", async () => {
    const { orgId, manager, first, addRoutine, runAt, tasksOn, finish } = await openKitchen(server);
    await runAt('07 10:00');
    const routine = await addRoutine({ weekdays: [0, 1, 2, 3, 4] });
    await finish(first, (await tasksOn(routine, '07'))[0]);
    for (const time of ['08 00:00', '08 23:30', '09 12:00']) {
      await runAt(time);
      expect(await manager.list(`/tasks?workspaceId=${orgId}&open=true`)).toEqual([]);
    }
    await runAt('10 00:00');
    expect(await tasksOn(routine, '10')).toHaveLength(1);
  });

  test("a task is made at the start of the organization's day, with fresh steps", async () => {
    const { first, addRoutine, runAt, tasksOn } = await openKitchen(server);
    const steps = [{ text: 'Gas off' }, { text: 'Lock up' }];
    const routine = await addRoutine({ steps, needsPhoto: true, reminderMinutes: 30 });
    const [task] = await tasksOn(routine, '01');
    await first.put(`/tasks/${task.id}/steps/${task.steps[0].id}`, { done: true });
    await runAt('01 23:59');
    expect(await tasksOn(routine, '02')).toEqual([]);
    await runAt('02 00:00');
    expect(await tasksOn(routine, '02')).toMatchObject([
      {
        title: 'Close the kitchen',
        needsPhoto: true,
        reminderMinutes: 30,
        steps: steps.map((step) => ({ ...step, doneAt: null })),
      },
    ]);
  });

  test('runs that overlap make each day once, and a deleted task stays deleted', async () => {
    const { manager, addRoutine, runAt, tasksOn, gridOf } = await openKitchen(server);
    const routine = await addRoutine({ givenTo: 'each' });
    server.setTime(january('03 06:00'));
    await Promise.all([1, 2, 3].map(() => keepRoutines(server.services)));
    const both = { '01': 'missed missed', '02': 'missed missed' };
    expect(await gridOf(routine)).toEqual({ ...both, '03': 'open open' });

    for (const day of ['02', '03'])
      await manager.delete(`/tasks/${(await tasksOn(routine, day))[0].id}`);
    await runAt('03 07:00');
    await manager.patch(`/routines/${routine.id}`, { title: 'Close' });
    expect(await gridOf(routine)).toEqual({ ...both, '03': 'open' });
  });

  test('one that is added after its deadline starts on its next day', async () => {
    const { addRoutine, runAt, gridOf } = await openKitchen(server);
    const routine = await addRoutine({ dueTime: '08:00' });
    await runAt('02 07:00');
    expect(await gridOf(routine)).toEqual({ '02': 'open' });
  });

  test('a deadline after midnight belongs to the evening before', async () => {
    const { first, addRoutine, runAt, tasksOn, gridOf, finish } = await openKitchen(server);
    const routine = await addRoutine({ dueTime: '01:00', dueNextDay: true });
    await runAt('02 00:45');
    await finish(first, (await tasksOn(routine, '01'))[0]);
    expect(await gridOf(routine)).toEqual({ '01': 'onTime', '02': 'open' });
  });
});

describe('being missed', () => {
  test('takes both a later task and six hours past the deadline', async () => {
    const { addRoutine, runAt, gridOf } = await openKitchen(server);
    const [nightly, weekly] = [await addRoutine(), await addRoutine({ weekdays: [5] })];
    await runAt('02 04:59');
    expect((await gridOf(nightly))['01']).toBe('open');
    await runAt('02 05:00');
    expect((await gridOf(nightly))['01']).toBe('missed');
    await runAt('07 23:59');
    expect(await gridOf(weekly)).toEqual({ '01': 'open' });
    await runAt('08 00:00');
    expect(await gridOf(weekly)).toEqual({ '01': 'missed', '08': 'open' });
  });

  test.each([
    ['before the deadline', 11, 'onTime'],
    ['after the deadline', 8, 'late'],
  ])('is undone by a Done that was tapped offline %s', async (_when, hoursAgo, outcome) => {
    const { first, addRoutine, runAt, tasksOn, gridOf, finish } = await openKitchen(server);
    const routine = await addRoutine();
    const [seen] = await tasksOn(routine, '01');
    await runAt('02 05:00');
    await runAt('02 09:00');
    const done = await finish(first, seen, { waitedMs: hoursAgo * hourMs });
    expect(done).toMatchObject({ status: 'done', archived: false, missedAt: null });
    expect((await gridOf(routine))['01']).toBe(outcome);
  });

  test('is not undone by a Done tapped afterwards, but a manager can restore the task', async () => {
    const { manager, first, addRoutine, runAt, tasksOn, gridOf, finish } =
      await openKitchen(server);
    const routine = await addRoutine();
    const [seen] = await tasksOn(routine, '01');
    await runAt('02 05:00');
    await runAt('02 09:00');
    await expect(finish(first, seen, { waitedMs: hourMs })).rejects.toThrow('422');
    const restored = await manager.patch(`/tasks/${seen.id}`, { version: 1, archived: false });
    await runAt('02 09:05');
    await finish(first, restored);
    expect((await gridOf(routine))['01']).toBe('late');
  });
});

describe('changing a routine', () => {
  test("a pause makes up for no days, and resuming makes today's task once", async () => {
    const { manager, addRoutine, runAt, gridOf } = await openKitchen(server);
    const routine = await addRoutine();
    const setState = (state) => manager.patch(`/routines/${routine.id}`, { state });
    await setState('paused');
    await runAt('04 12:00');
    expect(await gridOf(routine)).toEqual({ '01': 'open' });
    for (const state of ['active', 'paused', 'active']) await setState(state);
    await runAt('04 12:01');
    await setState('ended');
    await runAt('09 12:00');
    expect(await gridOf(routine)).toEqual({ '01': 'missed', '04': 'open' });
  });

  test("an edit reaches today's tasks that nobody has begun", async () => {
    const { manager, first, addRoutine, tasksOn } = await openKitchen(server);
    const routine = await addRoutine({ givenTo: 'each', steps: [{ text: 'Gas off' }] });
    const [begun] = await tasksOn(routine, '01');
    await first.put(`/tasks/${begun.id}/steps/${begun.steps[0].id}`, { done: true });
    const steps = [{ text: 'Lock up' }];
    await manager.patch(`/routines/${routine.id}`, { version: 1, dueTime: '22:00', steps });
    expect(await tasksOn(routine, '01')).toMatchObject([
      { dueAt: instant('01 23:00'), steps: [{ text: 'Gas off' }] },
      { dueAt: instant('01 22:00'), steps },
    ]);
    const stale = await manager.send('PATCH', `/routines/${routine.id}`, {
      version: 1,
      title: 'X',
    });
    expect(stale).toMatchObject({ status: 409, body: { current: { dueTime: '22:00' } } });
  });

  test.each([
    ['no day', { weekdays: [] }, 'weekdays'],
    ['nobody', { peopleIds: [] }, 'peopleIds'],
    ['a time that does not exist', { dueTime: '24:30' }, 'dueTime'],
  ])('one with %s is refused', async (_name, fields, named) => {
    const { addRoutine } = await openKitchen(server);
    await expect(addRoutine(fields)).rejects.toThrow(new RegExp(`400.*${named}`));
  });

  test("another organization's people are refused", async () => {
    const [here, there] = [await openKitchen(server), await openKitchen(server)];
    const peopleIds = [there.first.employeeId];
    await expect(here.addRoutine({ peopleIds })).rejects.toThrow('assignee_not_member');
  });
});
