import { describe, expect, test, vi } from 'vitest';
import { attendanceCompany, baghdad, dayShift, nightShift } from '../../testing/attendance';
import { startServer } from '../../testing/server';

const server = await startServer();
const setUp = (roles) => attendanceCompany(server, roles);

describe('checking in and out', () => {
  test('a night is one record, dated by its check-in', async () => {
    const { checkIn, checkOut, employee, orgId } = await setUp();
    expect((await checkIn('03-01 22:30')).body.minutes).toBeNull();
    await checkOut('03-02 06:15');
    expect(await employee.list(`/attendance?orgId=${orgId}`)).toMatchObject([
      { date: '2027-03-01', minutes: 465, lateMinutes: 0 },
    ]);
  });

  test("the date is the organization's, not UTC's", async () => {
    const { checkIn, employee, orgId } = await setUp();
    const { body } = await checkIn('03-01 00:30');
    expect(body).toMatchObject({ date: '2027-03-01', checkIn: '2027-02-28T21:30:00.000Z' });
    const present = async (month) =>
      (await employee.get(`/attendance/month?orgId=${orgId}&month=${month}`)).totals.daysPresent;
    expect([await present('2027-02'), await present('2027-03')]).toEqual([0, 1]);
  });

  test('arriving after midnight for a night shift is late, and leaves the evening free', async () => {
    const { checkIn, checkOut, putOnShift } = await setUp();
    await putOnShift(nightShift);
    expect((await checkIn('03-02 00:10')).body).toMatchObject({
      date: '2027-03-01',
      lateMinutes: 130,
    });
    expect((await checkOut('03-02 05:30')).body.leftEarlyMinutes).toBe(30);
    expect((await checkIn('03-02 22:10')).body).toMatchObject({
      date: '2027-03-02',
      lateMinutes: 0,
    });
  });

  test('arriving before midnight for a shift that starts after it counts for that shift', async () => {
    const { checkIn, putOnShift } = await setUp();
    await putOnShift({ ...dayShift, start: '00:00', end: '08:00' });
    expect((await checkIn('03-01 23:50')).body).toMatchObject({
      date: '2027-03-02',
      lateMinutes: 0,
    });
  });

  test('two check-ins at one instant make one record and one refusal', async () => {
    const { checkIn, checkOut } = await setUp();
    const answers = await Promise.all([checkIn('03-01 09:00'), checkIn('03-01 09:00')]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 422]);
    await checkOut('03-01 12:00');
    expect((await checkIn('03-01 13:00')).body).toMatchObject({
      code: 'already_checked_in',
      details: { time: '09:00' },
    });
  });

  test('a forgotten check-out counts no hours and gets no invented end', async () => {
    const { checkIn, checkOut, day } = await setUp();
    await checkIn('03-01 09:00');
    expect((await checkOut('03-02 08:54')).body.code).toBe('check_out_missed');
    expect((await checkIn('03-02 08:55')).body.date).toBe('2027-03-02');
    expect(await day('03-01')).toMatchObject({
      state: 'missing_check_out',
      record: { checkOut: null, minutes: null },
    });
  });

  test('a check-in on a later date ends a record that is under 16 hours old', async () => {
    const { checkIn, checkOut, day } = await setUp();
    await checkIn('03-01 22:00');
    await checkIn('03-02 08:00');
    expect((await day('03-01')).state).toBe('missing_check_out');
    expect((await checkOut('03-02 09:00')).body).toMatchObject({ date: '2027-03-02', minutes: 60 });
  });

  test("the server's clock decides, whatever time the phone sends", async () => {
    const { at, employee, orgId } = await setUp();
    at('03-01 09:20');
    const tap = { orgId, checkIn: baghdad('03-01 08:00') };
    expect(
      (await employee.send('POST', '/attendance/check-in', { orgId, waitedMs: -1 })).status,
    ).toBe(400);
    expect((await employee.post('/attendance/check-in', tap)).checkIn).toBe(baghdad('03-01 09:20'));
  });

  test('a check-out needs an earlier check-in, and happens once', async () => {
    const { checkIn, checkOut } = await setUp();
    expect((await checkOut('03-01 08:00')).body.code).toBe('not_checked_in');
    await checkIn('03-01 09:00');
    expect((await checkOut('03-01 09:05', 10)).body.code).toBe('check_out_before_check_in');
    await checkOut('03-01 17:00');
    expect((await checkOut('03-01 17:30')).body.code).toBe('not_checked_in');
  });

  test('only managers and the person hear of a tap', async () => {
    const { checkIn, orgId, manager, employee, accountant } = await setUp([
      'manager',
      'employee',
      'accountant',
    ]);
    const [boss, own, other] = await Promise.all(
      [manager, employee, accountant].map((person) => person.listen(orgId)),
    );
    const { id } = (await checkIn('02-01 08:01')).body;
    const last = (await checkIn('02-01 08:02', 0, accountant)).body;
    await vi.waitFor(() => {
      expect(boss.events.map((event) => event.id)).toEqual([id, last.id]);
      expect(own.events).toMatchObject([{ name: 'AttendanceChanged', id, version: 1 }]);
      expect(other.events).toMatchObject([{ id: last.id }]);
    });
  });
});

describe('taps that waited for a signal', () => {
  test.each([
    [2, null, false],
    [15, baghdad('03-01 09:00'), false],
    [16, baghdad('03-01 09:00'), true],
  ])(
    'a wait of %i minutes is taken off and marked',
    async (waited, checkInReceivedAt, unconfirmed) => {
      const { checkIn } = await setUp();
      expect((await checkIn('03-01 09:00', waited)).body).toMatchObject({
        checkIn: baghdad(`03-01 08:${60 - waited}`),
        checkInReceivedAt,
        unconfirmed,
      });
    },
  );

  test('a check-out tapped in time closes its day, even after the next check-in', async () => {
    const { checkIn, checkOut, day } = await setUp();
    await checkIn('03-01 09:00');
    await checkIn('03-02 08:55');
    expect((await checkOut('03-02 09:00', 16 * 60)).body).toMatchObject({
      date: '2027-03-01',
      minutes: 480,
    });
    expect((await day('03-02')).state).toBe('working');
  });

  test('taps over a day old join one request, which approval turns into the day', async () => {
    const { checkIn, checkOut, day, manager } = await setUp();
    const first = await checkIn('03-02 15:00', 30 * 60);
    const { request } = (await checkOut('03-02 15:00', 22 * 60)).body;
    expect(first.status).toBe(200);
    expect(request).toMatchObject({ id: first.body.request.id, date: '2027-03-01' });
    expect((await day('03-01')).record).toBeNull();
    await manager.post(`/attendance/requests/${request.id}/approve`);
    expect((await day('03-01')).record.minutes).toBe(480);
  });

  test("taps that meet a corrected day leave the manager's times alone", async () => {
    const { at, checkIn, checkOut, correct, day } = await setUp();
    at('03-01 18:00');
    await correct('03-01', { checkIn: baghdad('03-01 09:00'), checkOut: baghdad('03-01 17:00') });
    await checkIn('03-01 19:00', 10 * 60 + 20);
    await checkOut('03-01 19:00', 90);
    expect(await day('03-01')).toMatchObject({
      record: { minutes: 480 },
      requests: [{ checkIn: baghdad('03-01 08:40'), checkOut: baghdad('03-01 17:30') }],
    });
  });

  test('a check-in that a manager entered blocks a second one and takes a check-out', async () => {
    const { at, checkIn, checkOut, correct } = await setUp();
    at('03-01 09:30');
    await correct('03-01', { checkIn: baghdad('03-01 09:00') });
    expect((await checkIn('03-01 10:00')).body.code).toBe('already_checked_in');
    expect((await checkOut('03-01 17:00')).body.minutes).toBe(480);
  });

  test('an earlier check-in from another device is kept as a request', async () => {
    const { checkIn } = await setUp();
    await checkIn('03-01 10:00');
    expect((await checkIn('03-01 11:00', 120)).body.request.checkIn).toBe(baghdad('03-01 09:00'));
  });

  test('a manager confirms claimed check-ins, though never their own', async () => {
    const { checkIn, attention, day, manager, owner, orgId } = await setUp();
    const { id } = (await checkIn('03-01 10:00', 60)).body;
    const own = (await checkIn('03-01 10:00', 60, manager)).body;
    expect(await attention()).toMatchObject({ count: 1, unconfirmed: [{ id }] });
    const confirm = (by, ids) => by.send('POST', '/attendance/confirm', { orgId, ids });
    expect((await confirm(manager, [id, own.id])).status).toBe(403);
    await confirm(manager, [id]);
    await confirm(owner, [id, own.id]);
    expect((await attention(owner)).count).toBe(0);
    expect((await day('03-01')).history).toMatchObject([
      { kind: 'confirmed', byName: 'Test manager' },
    ]);
  });
});
