import { describe, expect, test } from 'vitest';
import { openKitchen } from '../../testing/routines';
import { startServer } from '../../testing/server';

const server = await startServer({ env: { RATE_LIMIT: '1000000' } });

async function openWith(fields) {
  const kitchen = await openKitchen(server);
  const routine = await kitchen.addRoutine(fields);
  const holdersOn = async (day) =>
    (await kitchen.tasksOn(routine, day)).map(({ assigneeName }) => assigneeName);
  return { ...kitchen, routine, holdersOn };
}

describe('who gets a routine', () => {
  test('is the first who works, and never someone off or on leave', async () => {
    const { first, setRota, giveLeave, runAt, holdersOn } = await openWith();
    await setRota(first, '02', null);
    await giveLeave(first, '03');
    await runAt('04 09:00');
    expect(await Promise.all(['01', '02', '03', '04'].map(holdersOn))).toEqual([
      ['First cook'],
      ['Second cook'],
      ['Second cook'],
      ['First cook'],
    ]);
  });

  test('is each who works, if it says so', async () => {
    const { second, giveLeave, runAt, holdersOn } = await openWith({ givenTo: 'each' });
    await giveLeave(second, '02');
    await runAt('02 09:00');
    expect(await holdersOn('01')).toEqual(['First cook', 'Second cook']);
    expect(await holdersOn('02')).toEqual(['First cook']);
  });

  test('is nobody when nobody works, and its manager is told once', async () => {
    const { owner, manager, first, second, setRota, runAt, holdersOn, noticesOf } =
      await openWith();
    for (const cook of [first, second]) await setRota(cook, '02', null);
    for (const time of ['02 00:00', '02 00:01']) await runAt(time);
    expect(await holdersOn('02')).toEqual([null]);
    expect(await noticesOf(manager, 'routine_unassigned')).toMatchObject([
      { details: { title: 'Close the kitchen' } },
    ]);
    expect(await noticesOf(owner, 'routine_unassigned')).toEqual([]);
  });

  test('is nobody once its people have left, and the owner hears if its manager left too', async () => {
    const { owner, manager, first, second, runAt, orgId, noticesOf } = await openWith();
    for (const { membershipId } of [manager, first, second]) {
      await owner.delete(`/memberships/${membershipId}`);
    }
    await runAt('02 09:00');
    const open = await owner.list(`/tasks?workspaceId=${orgId}&open=true`);
    expect(open).toMatchObject([{ routineDate: '2027-01-02', assigneeId: null }]);
    expect(await noticesOf(owner, 'routine_unassigned')).not.toEqual([]);
  });

  test('is nobody at all on a holiday, unless it runs on holidays', async () => {
    const kitchen = await openWith();
    const { orgId, owner, second, shiftId, addRoutine, setRota, runAt, tasksOn, gridOf } = kitchen;
    const always = await addRoutine({ onHolidays: true });
    for (const date of ['2027-01-02', '2027-01-03']) {
      await owner.post('/holidays', { orgId, date, name: 'Feast' });
    }
    await setRota(second, '03', shiftId);
    await runAt('03 09:00');
    expect(await gridOf(kitchen.routine)).toEqual({ '01': 'open' });
    expect(await tasksOn(always, '02')).toMatchObject([{ assigneeName: 'First cook' }]);
    expect(await tasksOn(always, '03')).toMatchObject([{ assigneeName: 'Second cook' }]);
  });
});

describe('a change in the course of the day', () => {
  test('hands the task on when its holder calls in sick', async () => {
    const { first, second, giveLeave, holdersOn, noticesOf } = await openWith();
    await giveLeave(first, '01');
    expect(await holdersOn('01')).toEqual(['Second cook']);
    expect(await noticesOf(second, 'task_given')).toHaveLength(1);
  });

  test('follows a rota that HR changes, there and back', async () => {
    const { orgId, hire, first, shiftId, holdersOn } = await openWith();
    const hr = await hire('hr');
    const day = { employeeId: first.employeeId, date: '2027-01-01' };
    await hr.put('/rota', { orgId, days: [{ ...day, shiftId: null }] });
    expect(await holdersOn('01')).toEqual(['Second cook']);
    await hr.put('/rota', { orgId, days: [{ ...day, shiftId }] });
    expect(await holdersOn('01')).toEqual(['First cook']);
  });

  test('leaves alone a task that is begun, or that a manager passed on', async () => {
    const { manager, owner, first, routine, addRoutine, tasksOn, setRota } = await openWith();
    const other = await addRoutine();
    const [[begun], [passedOn]] = [await tasksOn(routine, '01'), await tasksOn(other, '01')];
    await first.patch(`/tasks/${begun.id}`, { version: 1, status: 'in_progress' });
    await manager.patch(`/tasks/${passedOn.id}`, { version: 1, assigneeId: owner.employeeId });
    await setRota(first, '01', null);
    expect(await tasksOn(routine, '01')).toMatchObject([{ assigneeId: first.employeeId }]);
    expect(await tasksOn(other, '01')).toMatchObject([{ assigneeId: owner.employeeId }]);
  });

  test('takes the tasks back when the day becomes a holiday, with nothing missed', async () => {
    const { orgId, owner, routine, runAt, gridOf } = await openWith({ givenTo: 'each' });
    await owner.post('/holidays', { orgId, date: '2027-01-01', name: 'New Year' });
    await runAt('02 09:00');
    expect(await gridOf(routine)).toEqual({ '02': 'open open' });
  });
});
