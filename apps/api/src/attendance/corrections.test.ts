import { describe, expect, test } from 'vitest';
import { attendanceCompany, baghdad, dayShift } from '../../testing/attendance';
import { startServer } from '../../testing/server';

const server = await startServer();
const nineToFive = { checkIn: baghdad('03-01 09:00'), checkOut: baghdad('03-01 17:00') };

async function setUp(roles) {
  const company = await attendanceCompany(server, roles);
  company.at('03-03 12:00');
  return company;
}

describe('corrections', () => {
  test('add, change and clear a day, and the employee reads each step', async () => {
    const { correct, day, employee, manager, orgId } = await setUp();
    expect((await correct('03-01', nineToFive)).body).toMatchObject({
      minutes: 480,
      correctedBy: manager.employeeId,
    });
    const longer = { checkOut: baghdad('03-01 18:00'), reason: 'Stocktaking' };
    expect((await correct('03-01', longer)).body.minutes).toBe(540);
    await correct('03-01', { checkIn: null, reason: 'Wrong person' });

    expect(await day('03-01')).toMatchObject({
      state: 'absent',
      history: [
        { reason: 'Wrong person', after: { checkIn: null, checkOut: null } },
        { reason: 'Stocktaking', before: nineToFive, byName: 'Test manager' },
        { before: { checkIn: null }, after: nineToFive, at: baghdad('03-03 12:00') },
      ],
    });
    expect(await employee.list(`/notices?workspaceId=${orgId}`)).toMatchObject([
      { kind: 'attendance_corrected', details: { reason: 'Wrong person' } },
    ]);
  });

  test.each([
    ['a blank reason', { reason: '  ' }, 'malformed'],
    ['no times', { checkIn: undefined, checkOut: undefined }, 'malformed'],
    ['an earlier check-out', { checkOut: baghdad('03-01 08:00') }, 'check_out_before_check_in'],
    ['a check-out alone', { checkIn: undefined }, 'check_in_needed'],
    ['over 24 hours', { checkOut: baghdad('03-02 09:01') }, 'day_too_long'],
    [
      'the future',
      { date: '2027-03-03', checkIn: baghdad('03-03 09:00'), checkOut: baghdad('03-03 12:01') },
      'time_in_future',
    ],
    ["another day's times", { date: '2027-02-28' }, 'check_in_on_other_day'],
    ['voiding nothing', { checkIn: null, checkOut: null }, 'nothing_to_void'],
  ])('refuse %s', async (_name, fields, code) => {
    const { correct } = await setUp();
    expect((await correct('03-01', { ...nineToFive, ...fields })).body.code).toBe(code);
  });

  test('never overlap the next day, though they may touch it', async () => {
    const { correct } = await setUp();
    await correct('03-02', { checkIn: baghdad('03-02 05:00') });
    const night = (end) =>
      correct('03-01', { checkIn: baghdad('03-01 22:00'), checkOut: baghdad(end) });
    expect((await night('03-02 06:00')).body.code).toBe('overlaps_other_day');
    expect((await night('03-02 05:00')).body.minutes).toBe(420);
  });

  test('voiding a mistaken check-in sets the night before running again', async () => {
    const { checkIn, checkOut, correct } = await setUp();
    await checkIn('03-03 22:00');
    await checkIn('03-04 06:00');
    await correct('03-04', { checkIn: null });
    expect((await checkOut('03-04 06:05')).body).toMatchObject({
      date: '2027-03-03',
      minutes: 485,
    });
  });

  test("the second of two managers gets the first one's record back", async () => {
    const { correct, hr } = await setUp(['manager', 'hr', 'employee']);
    await correct('03-01', { ...nineToFive, version: 0 });
    const second = await correct('03-01', { checkIn: baghdad('03-01 10:00'), version: 0 }, hr);
    expect(second).toMatchObject({ status: 409, body: { current: { ...nineToFive, version: 1 } } });
  });

  test("are closed to employees, other organizations and one's own days, the owner's aside", async () => {
    const { correct, owner, manager, employee } = await setUp();
    const outsider = (await server.company([])).owner;
    const status = async (by, of) =>
      (await correct('03-01', { ...nineToFive, employeeId: of.employeeId }, by)).status;
    expect(await status(employee, employee)).toBe(403);
    expect(await status(manager, manager)).toBe(403);
    expect(await status(outsider, employee)).toBe(403);
    expect(await status(owner, owner)).toBe(200);
  });

  test('for several people are all or nothing, each measured against their own shift', async () => {
    const { orgId, manager, employee, hr, day, correct, putOnShift, at } = await setUp([
      'manager',
      'hr',
      'employee',
    ]);
    at('02-02 08:00');
    await putOnShift({ ...dayShift, start: '08:00' }, [hr]);
    at('03-03 12:00');
    const outsider = (await server.company([])).owner;
    const record = (people, version) =>
      manager.send('POST', '/attendance/corrections/bulk', {
        ...nineToFive,
        orgId,
        date: '2027-03-01',
        reason: 'Power cut',
        people: people.map(({ employeeId }) => ({ employeeId, version })),
      });

    expect((await record([hr, manager])).status).toBe(403);
    expect((await record([hr, outsider])).status).toBe(404);
    await correct('03-01', { checkIn: baghdad('03-01 10:00') });
    expect((await record([hr, employee], 0)).body).toMatchObject({
      code: 'day_changed',
      details: { name: 'Test employee' },
    });
    expect((await day('03-01', hr)).record).toBeNull();

    await record([hr, employee, hr]);
    expect((await day('03-01', hr)).record).toMatchObject({ minutes: 480, lateMinutes: 60 });
    expect((await day('03-01')).record).toMatchObject({ minutes: 480, lateMinutes: 0 });
  });
});

describe('correction requests', () => {
  test('stand in for the missing check-out until someone approves', async () => {
    const { checkIn, request, attention, day, at, manager, employee, orgId } = await setUp();
    await checkIn('03-01 09:00');
    at('03-02 09:00');
    expect(await attention()).toMatchObject({
      count: 1,
      missingCheckOuts: [{ date: '2027-03-01' }],
    });
    const { id } = (await request('03-01', { checkOut: nineToFive.checkOut })).body;
    expect(await attention()).toMatchObject({
      count: 1,
      requests: [{ id, employeeName: 'Test employee', current: { checkIn: nineToFive.checkIn } }],
    });

    await manager.post(`/attendance/requests/${id}/approve`, { note: 'Seen on camera' });
    expect(await day('03-01')).toMatchObject({
      record: { minutes: 480 },
      history: [{ kind: 'approved', reason: 'I forgot' }],
      requests: [
        { status: 'approved', reviewerName: 'Test manager', reviewNote: 'Seen on camera' },
      ],
    });
    const bell = (person) => person.list(`/notices?workspaceId=${orgId}`);
    expect(await bell(employee)).toMatchObject([{ kind: 'correction_approved' }]);
    expect(await bell(manager)).toMatchObject([{ kind: 'correction_requested' }]);
    expect((await manager.send('POST', `/attendance/requests/${id}/reject`)).body.code).toBe(
      'request_closed',
    );
  });

  test('for a check-in keep the check-out that was tapped in the meantime', async () => {
    const { checkIn, checkOut, request, day, manager } = await setUp();
    await checkIn('03-01 09:40');
    const { id } = (await request('03-01', { checkIn: nineToFive.checkIn, checkOut: null })).body;
    await checkOut('03-01 17:00');
    await manager.post(`/attendance/requests/${id}/approve`);
    expect((await day('03-01')).record).toMatchObject(nineToFive);
  });

  test('are one a day, withdrawn only by their author, and change nothing when rejected', async () => {
    const { request, day, manager, employee } = await setUp();
    const first = (await request('03-01', nineToFive)).body;
    expect((await request('03-01', nineToFive)).body.code).toBe('request_pending');
    expect((await manager.send('POST', `/attendance/requests/${first.id}/withdraw`)).status).toBe(
      403,
    );
    await employee.post(`/attendance/requests/${first.id}/withdraw`);
    const second = (await request('03-01', nineToFive)).body;
    await manager.post(`/attendance/requests/${second.id}/reject`, { note: 'The shop was shut' });
    expect(await day('03-01')).toMatchObject({ state: 'absent', history: [] });
  });

  test("of a manager are somebody else's to decide, and hidden from employees", async () => {
    const { request, manager, employee, owner, orgId } = await setUp();
    const { id } = (await request('03-01', nineToFive, manager)).body;
    expect(await employee.list(`/attendance/requests?orgId=${orgId}`)).toEqual([]);
    const approve = async (by) =>
      (await by.send('POST', `/attendance/requests/${id}/approve`)).status;
    expect([await approve(employee), await approve(manager), await approve(owner)]).toEqual([
      403, 403, 200,
    ]);
  });
});
