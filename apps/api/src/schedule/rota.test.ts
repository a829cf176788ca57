import { addDays } from '@ttpm/domain/calendar';
import { describe, expect, test } from 'vitest';
import { dayShift } from '../../testing/attendance';
import { march, rotaCompany } from '../../testing/rota';
import { startServer } from '../../testing/server';

const server = await startServer();
const setUp = () => rotaCompany(server);

// 7 March 2027 is a Sunday. The shifts are worked from Sunday to Thursday.
describe('a date’s shift', () => {
  test('is the one-day entry, else the dated assignment, else the standing one', async () => {
    const { assign, give, rota } = await setUp();
    await give({ 9: 'Day', 10: null, 12: 'Night' });
    await assign('Night', 8, 11);
    await assign('Day', 1);
    expect(await rota(7, 14)).toBe('Day Night Day - Night Night - Day');
  });

  test('is never erased by cover that is set later', async () => {
    const { assign, rota } = await setUp();
    await assign('Day', 1);
    await assign('Night', 14);
    await assign('Split', 8, 10);
    await assign('Night', 9, 9);
    await assign('Split', 11);
    expect(await rota(7, 15)).toBe('Day Split Night Split Split - - Night Night');
  });

  test('goes back to what lay under an entry or an assignment that is taken away', async () => {
    const { assign, give, rota, manager, employee, orgId } = await setUp();
    await assign('Day', 1);
    await assign('Split', 10);
    await assign('Night', 7, 8);
    await give({ 7: null });
    await give({ 7: 'usual' });
    expect(await rota(7, 10)).toBe('Night Night Day Split');
    const whose = `/roster?orgId=${orgId}&employeeId=${employee.employeeId}`;
    await manager.delete(`${whose}&startsOn=${march(7)}&endsOn=${march(8)}`);
    await manager.delete(`${whose}&startsOn=${march(10)}`);
    expect(await rota(7, 10)).toBe('Day Day Day Day');
  });

  test('loses a deleted shift in every layer from that day on', async () => {
    const { assign, give, rota, at, manager, shiftIds, swap, orgId, employee } = await setUp();
    await assign('Day', 1);
    await assign('Night', 7, 9);
    await give({ 6: 'Night', 10: 'Night' });
    await swap('Day', 'Night', 11, 14);
    at('03-08 08:00');
    await manager.delete(`/shifts/${shiftIds.Night}`);
    expect(await rota(6, 11)).toBe('Night Night Day Day Day Day');
    const days = [{ employeeId: employee.employeeId, date: march(9), shiftId: shiftIds.Night }];
    expect((await manager.send('PUT', '/rota', { orgId, days })).body).toMatchObject({
      code: 'shift_deleted',
      details: { name: 'Night' },
    });
  });
});

describe('a repeated pattern', () => {
  test('fills its dates, and keeps set days, leave and holidays', async () => {
    const { assign, give, repeat, rota, takeLeave, manager, orgId } = await setUp();
    await assign('Day', 1);
    await give({ 8: 'Split' });
    await takeLeave(10, 10);
    await manager.post('/holidays', { orgId, date: march(11), name: 'Eid' });
    await repeat(['Night', 'Night', null], 7, 16);
    expect(await rota(6, 17)).toBe('- Night Split - Day Day - Night Night - Night Day');
    await repeat(['Night'], 7, 8, { replace: true });
    expect(await rota(7, 8)).toBe('Night Night');
  });

  test('lets a later assignment show through where it changed nothing', async () => {
    const { assign, repeat, rota } = await setUp();
    await assign('Day', 1);
    await repeat(['Day', 'Split'], 7, 10);
    await assign('Night', 7);
    expect(await rota(7, 10)).toBe('Night Split Night Split');
  });
});

describe('a swap', () => {
  test('reaches every layer and later people too, and leaves them their days off', async () => {
    const { assign, give, swap, rota, manager, shiftIds } = await setUp();
    await manager.patch(`/shifts/${shiftIds.Split}`, { workingDays: [5] });
    const { id } = await swap('Day', 'Split', 10, 14);
    await swap('Split', 'Night', 1, 31);
    await assign('Day', 1);
    await give({ 13: 'Day' });
    expect(await rota(9, 15)).toBe('Day Split Split - Split Split Day');
    await manager.patch(`/shift-swaps/${id}`, { endsOn: march(11) });
    expect(await rota(9, 15)).toBe('Day Split Split - Day Day Day');
    await manager.delete(`/shift-swaps/${id}`);
    expect(await rota(10, 11)).toBe('Day Day');
  });

  test('is refused where the shift is already swapped, or for itself', async () => {
    const { swap } = await setUp();
    await swap('Day', 'Split', 10, 14);
    await expect(swap('Day', 'Night', 14, 20)).rejects.toThrow(/swap_overlaps|already swapped/);
    await expect(swap('Night', 'Night', 1, 2)).rejects.toThrow(/same_shift/);
  });
});

describe('a shift’s hours', () => {
  async function startsOn({ employee, orgId }, ...days) {
    const starts = [];
    for (const date of days.map(march)) {
      const calendar = await employee.get(`/work-calendar?orgId=${orgId}&from=${date}&to=${date}`);
      starts.push(calendar.periods[0].shift.start);
    }
    return starts;
  }

  test('change from a past or a coming date, and a coming change can be cancelled', async () => {
    const company = await setUp();
    const { manager, assign, at, shiftIds } = company;
    const change = (edit) => manager.patch(`/shifts/${shiftIds.Day}`, edit);
    await assign('Day', 1);
    at('03-10 12:00');
    expect(await change({ start: '10:00', hoursFrom: march(20) })).toMatchObject({
      start: '09:00',
      planned: [{ startsOn: march(20), start: '10:00' }],
    });
    await change({ start: '07:00' });
    await change({ start: '08:00', hoursFrom: march(3) });
    expect(await startsOn(company, 2, 3, 10, 20)).toEqual(['09:00', '08:00', '08:00', '10:00']);
    expect((await change({ start: '08:00', hoursFrom: march(20) })).planned).toEqual([]);
  });

  test.each([
    ['08:00', '10:00'],
    ['16:00', '17:00'],
    ['14:00', '13:00'],
    ['13:00', '13:00'],
  ])('refuse a break from %s to %s', async (start, end) => {
    const { manager, orgId } = await setUp();
    const plannedBreak = { kind: 'lunch', start, end };
    const shift = { ...dayShift, name: 'New', orgId, workingDays: [1], plannedBreak };
    expect((await manager.send('POST', '/shifts', shift)).body.code).toBe('break_outside_shift');
  });
});

describe('a manager', () => {
  test('changes no shift that they work on a single day, between dates or by a swap', async () => {
    const { manager, owner, orgId, shiftIds, swap } = await setUp();
    const { employeeId } = manager;
    const edit = async (name, hoursFrom) =>
      (await manager.send('PATCH', `/shifts/${shiftIds[name]}`, { graceMinutes: 99, hoursFrom }))
        .body.code;
    await swap('Day', 'Split', 9, 9);
    await owner.put('/rota', {
      orgId,
      days: [{ employeeId, date: march(9), shiftId: shiftIds.Day }],
    });
    const past = { startsOn: '2027-01-03', endsOn: '2027-01-09' };
    await owner.post('/roster', {
      orgId,
      employeeIds: [employeeId],
      shiftId: shiftIds.Night,
      ...past,
    });

    expect([await edit('Day'), await edit('Split')]).toEqual(['own_shift', 'own_shift']);
    expect([await edit('Night', '2027-01-09'), await edit('Night')]).toEqual([
      'own_shift',
      undefined,
    ]);
    await expect(swap('Day', 'Night', 1, 8)).resolves.toBeDefined();
    await expect(swap('Night', 'Day', -60, 8)).rejects.toThrow(/own_shift|You work this/);
  });

  test('can have an edit pass over leave that was approved while it waited', async () => {
    const { assign, give, takeLeave, rota } = await setUp();
    await assign('Day', 1);
    await takeLeave(8, 8);
    const { items } = await give({ 8: null, 9: null }, { keepLeave: true });
    expect(items.map(({ shiftId }) => shiftId === null)).toEqual([false, true]);
    expect(await rota(8, 9)).toBe('Day -');
  });
});

describe('a worker', () => {
  test('is told once of many changes, from the first, and again after reading it', async () => {
    const { assign, give, notices, employee, orgId, manager, shiftIds } = await setUp();
    await assign('Day', 10);
    await give({ 9: 'Night', 11: 'Night' });
    await give({ 15: null });
    expect(await notices()).toMatchObject([{ details: { date: march(9) }, link: 'my-shifts' }]);

    await employee.post('/notices/read', { workspaceId: orgId });
    await manager.patch(`/shifts/${shiftIds.Day}`, { start: '08:00', hoursFrom: march(19) });
    expect((await notices()).map(({ details }) => details.date).sort()).toEqual([
      march(9),
      march(21),
    ]);
  });

  test('is not told of what changes nothing for them, or lies in the past', async () => {
    const { assign, give, notices, employee, orgId, manager, shiftIds, at } = await setUp();
    await assign('Day', 1);
    await employee.post('/notices/read', { workspaceId: orgId });
    at('03-10 08:00');
    await give({ 9: 'Night', 11: 'Day', 12: null });
    await assign('Day', 14, 18);
    await manager.patch(`/shifts/${shiftIds.Day}`, { name: 'Daytime', graceMinutes: 5 });
    await manager.patch(`/shifts/${shiftIds.Night}`, { start: '23:00' });
    expect((await notices()).filter(({ readAt }) => !readAt)).toEqual([]);
  });

  test('reads their own days and nobody else’s', async () => {
    const { employee, orgId } = await setUp();
    const range = `orgId=${orgId}&from=${march(1)}&to=${march(2)}`;
    const own = { employeeId: employee.employeeId, shiftId: null };
    expect(await employee.list(`/rota?${range}`)).toMatchObject([own, own]);
    expect((await employee.get(`/rota/sheet?${range}`)).people).toMatchObject([
      { id: employee.employeeId },
    ]);
  });
});

test('a long range for many people comes a page at a time, each day once', async () => {
  const { owner, orgId } = await setUp();
  for (let count = 0; count < 12; count++)
    await owner.post('/employees', { orgId, name: `Cook ${count}` });
  const path = `/rota?orgId=${orgId}&from=${march(1)}&to=${addDays(march(1), 364)}`;
  const first = await owner.get(path);
  const second = await owner.get(`${path}&cursor=${first.nextCursor}`);
  const days = [...first.items, ...second.items].map(({ employeeId, date }) => employeeId + date);
  expect([days.length, new Set(days).size, second.nextCursor]).toEqual([15 * 365, 15 * 365, null]);
});

test.each([
  ['POST', '/roster', { startsOn: march(9), endsOn: march(8) }, { endsOn: 'ends_before_start' }],
  ['POST', '/roster', { endsOn: '2027-01-01' }, { endsOn: 'ends_before_start' }],
  [
    'POST',
    '/rota/repeat',
    { startsOn: march(1), endsOn: '2027-09-01' },
    { endsOn: 'range_too_long:92' },
  ],
])('%s %s refuses %o', async (method, path, dates, fields) => {
  const { manager, employee, orgId } = await setUp();
  const { employeeId } = employee;
  const people = { employeeIds: [employeeId], patterns: [{ employeeId, shiftIds: [null] }] };
  const answer = await manager.send(method, path, { orgId, shiftId: null, ...people, ...dates });
  expect(answer.body.fields).toEqual(fields);
});
