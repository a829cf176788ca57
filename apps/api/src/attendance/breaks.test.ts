import { describe, expect, test } from 'vitest';
import {
  attendanceCompany,
  baghdad,
  dayShift,
  nightShift,
  splitShift,
} from '../../testing/attendance';
import { startServer } from '../../testing/server';
import { writeInWorkspace } from '../http/writePath';
import { takeTapFor } from './taps';

const server = await startServer();
const setUp = () => attendanceCompany(server);
const pause = (kind, start, end) => ({
  kind,
  start: baghdad(`03-01 ${start}`),
  end: baghdad(`03-01 ${end}`),
});

describe('breaks', () => {
  test('lunch is unpaid, and short breaks are paid up to the allowance', async () => {
    const { putOnShift, checkIn, lunch, shortBreak, resume, checkOut, day } = await setUp();
    await putOnShift(dayShift);
    await checkIn('03-01 09:00');
    await shortBreak('03-01 11:00');
    expect((await day('03-01')).state).toBe('on_break');
    await resume('03-01 11:10');
    await lunch('03-01 13:00');
    await resume('03-01 13:30');
    await shortBreak('03-01 15:00');
    await resume('03-01 15:12');
    expect((await checkOut('03-01 17:00')).body).toMatchObject({
      breaks: [
        pause('short', '11:00', '11:10'),
        pause('lunch', '13:00', '13:30'),
        pause('short', '15:00', '15:12'),
      ],
      minutes: 443,
      breakMinutes: 37,
      scheduledMinutes: 480,
      shortMinutes: 37,
      overtimeMinutes: 0,
    });
  });

  test('a new allowance holds from its day, and earlier days keep theirs', async () => {
    const { checkIn, shortBreak, resume, checkOut, day, owner, orgId } = await setUp();
    for (const date of ['03-01', '03-02']) {
      await checkIn(`${date} 09:00`);
      await shortBreak(`${date} 11:00`);
      await resume(`${date} 11:30`);
      await checkOut(`${date} 17:00`);
    }
    await owner.send('PUT', '/attendance/break-rules', {
      orgId,
      paidBreakMinutes: 30,
      lunchMinutes: 45,
    });
    expect([(await day('03-01')).record.minutes, (await day('03-02')).record.minutes]).toEqual([
      465, 480,
    ]);
  });

  test('a check-out during a break ends both', async () => {
    const { checkIn, lunch, checkOut } = await setUp();
    await checkIn('03-01 09:00');
    await lunch('03-01 13:00');
    expect((await checkOut('03-01 14:00')).body).toMatchObject({
      minutes: 240,
      breaks: [pause('lunch', '13:00', '14:00')],
    });
  });

  test('taps that make no sense are refused with the reason', async () => {
    const { checkIn, lunch, shortBreak, resume } = await setUp();
    expect((await lunch('03-01 08:00')).body.code).toBe('not_checked_in');
    await checkIn('03-01 09:00');
    expect((await resume('03-01 10:00')).body.code).toBe('not_on_break');
    await lunch('03-01 13:00');
    expect((await shortBreak('03-01 13:10')).body.code).toBe('already_on_break');
  });

  test('a break that waited is dated by its tap, and marks the day', async () => {
    const { checkIn, lunch, resume } = await setUp();
    await checkIn('03-01 09:00');
    await lunch('03-01 14:00', 60);
    expect((await resume('03-01 14:00', 30)).body).toMatchObject({
      breaks: [pause('lunch', '13:00', '13:30')],
      breakReceivedAt: baghdad('03-01 14:00'),
    });
  });

  test('a break that arrives after the check-out waits for a manager, and is not lost', async () => {
    const { checkIn, lunch, resume, checkOut, manager, day } = await setUp();
    await checkIn('03-01 09:00');
    await checkOut('03-01 17:00');
    await lunch('03-01 18:00', 300);
    const { request } = (await resume('03-01 18:00', 270)).body;
    expect((await day('03-01')).record.minutes).toBe(480);
    await manager.post(`/attendance/requests/${request.id}/approve`);
    expect((await day('03-01')).record).toMatchObject({
      minutes: 450,
      breaks: [pause('lunch', '13:00', '13:30')],
    });
  });
});

describe('Back to work', () => {
  test('makes a split shift one day, whose afternoon off is no work', async () => {
    const { putOnShift, checkIn, checkOut, resume, at, day, month } = await setUp();
    await putOnShift(splitShift);
    await checkIn('03-01 10:00');
    expect((await checkOut('03-01 14:00')).body.leftEarlyMinutes).toBe(0);
    expect(await day('03-01')).toMatchObject({
      state: 'checked_out',
      dueAt: baghdad('03-01 18:00'),
    });
    expect((await month()).totals.shortMinutes).toBe(0);
    at('03-01 18:15');
    expect((await day('03-01')).state).toBe('no_show');
    expect((await checkIn('03-01 18:20')).body).toMatchObject({
      code: 'already_checked_in',
      details: { next: 'resume' },
    });
    expect((await resume('03-01 18:20')).body.minutes).toBeNull();
    expect((await checkOut('03-01 22:20')).body).toMatchObject({
      breaks: [pause('away', '14:00', '18:20')],
      minutes: 480,
      scheduledMinutes: 480,
      lateMinutes: 20,
      overtimeMinutes: 0,
    });
  });

  test('undoes a stray check-out within two minutes, and leaves nothing', async () => {
    const { checkIn, checkOut, resume } = await setUp();
    await checkIn('03-01 09:00');
    await checkOut('03-01 11:00');
    expect((await resume('03-01 11:01')).body).toMatchObject({ checkOut: null, breaks: [] });
    expect((await checkOut('03-01 17:00')).body.minutes).toBe(480);
  });

  test("works on the day's own date or within four hours, and never after", async () => {
    const { checkIn, checkOut, resume } = await setUp();
    await checkIn('03-01 09:00');
    await checkOut('03-01 10:00');
    await resume('03-01 22:00');
    await checkOut('03-01 23:00');
    expect((await resume('03-02 03:00')).body.date).toBe('2027-03-01');
    await checkOut('03-02 04:00');
    expect((await resume('03-02 08:01')).body.code).toBe('resume_too_late');
    expect((await checkIn('03-02 08:02')).body.date).toBe('2027-03-02');
  });

  test('lets a night be worked after a meeting at 11:00, at no cost', async () => {
    const { putOnShift, checkIn, checkOut, resume } = await setUp();
    await putOnShift(nightShift);
    await checkIn('03-01 11:00');
    expect((await checkOut('03-01 12:00')).body).toMatchObject({
      lateMinutes: 0,
      leftEarlyMinutes: 0,
    });
    await resume('03-01 22:00');
    expect((await checkOut('03-02 06:00')).body).toMatchObject({
      date: '2027-03-01',
      minutes: 540,
      overtimeMinutes: 60,
      lateMinutes: 0,
      leftEarlyMinutes: 0,
    });
  });

  test('keeps the earlier hours when the last check-out is forgotten', async () => {
    const { checkIn, checkOut, resume, at, day, month, employee, orgId } = await setUp();
    await checkIn('03-01 10:00');
    await checkOut('03-01 14:00');
    await resume('03-01 18:00');
    at('03-02 09:59');
    expect((await day('03-01')).state).toBe('working');
    at('03-20 10:00');
    expect(await day('03-01')).toMatchObject({
      state: 'missing_check_out',
      record: { minutes: null },
    });
    expect((await month()).totals.minutes).toBe(240);
    // The clock keeps asking about it, however long ago it was.
    expect((await employee.get(`/attendance/clock?orgId=${orgId}`)).records).toMatchObject([
      { date: '2027-03-01' },
    ]);
  });

  test("after a manager's check-out asks, and what follows joins that request", async () => {
    const { checkIn, checkOut, resume, at, day, manager, employee } = await setUp();
    await checkIn('03-01 09:00');
    at('03-01 12:10');
    const leaving = {
      employeeId: employee.employeeId,
      date: '2027-03-01',
      reason: 'Went home',
      waitedMs: 600_000,
    };
    expect((await manager.post('/attendance/corrections/check-out', leaving)).minutes).toBe(180);
    await resume('03-01 13:00');
    const { request } = (await checkOut('03-01 17:00')).body;
    await manager.post(`/attendance/requests/${request.id}/approve`);
    expect((await day('03-01')).record).toMatchObject({
      minutes: 420,
      breaks: [pause('away', '12:00', '13:00')],
    });
  });
});

test("a manager's check-out that waited never cuts off work that was tapped since", async () => {
  const { checkIn, checkOut, resume, manager, employee } = await setUp();
  const leaving = { employeeId: employee.employeeId, date: '2027-03-01', reason: 'Went home' };
  const send = () =>
    manager.send('POST', '/attendance/corrections/check-out', {
      ...leaving,
      waitedMs: 3 * 3_600_000,
    });
  await checkIn('03-01 09:00');
  await checkOut('03-01 14:00');
  expect((await send()).body).toMatchObject({ minutes: 300, correctedAt: null });
  await resume('03-01 16:00');
  expect((await send()).body.code).toBe('day_changed');
});

describe('a correction', () => {
  const nineToFive = { checkIn: baghdad('03-01 09:00'), checkOut: baghdad('03-01 17:00') };
  const lunch = pause('lunch', '13:00', '14:00');

  test('edits breaks, keeps those it leaves out, and shows both in the history', async () => {
    const { at, correct, day } = await setUp();
    at('03-02 12:00');
    await correct('03-01', nineToFive);
    expect((await correct('03-01', { breaks: [lunch] })).body.minutes).toBe(420);
    expect((await correct('03-01', { checkOut: baghdad('03-01 13:30') })).body.breaks).toEqual([
      pause('lunch', '13:00', '13:30'),
    ]);
    expect((await day('03-01')).history[1]).toMatchObject({
      before: { breaks: [] },
      after: { breaks: [lunch] },
    });
  });

  test.each([
    ['break_outside_day', [pause('lunch', '08:00', '09:30')]],
    ['break_outside_day', [pause('lunch', '16:30', '17:30')]],
    ['break_ends_before_start', [pause('short', '13:00', '13:00')]],
    ['breaks_overlap', [pause('short', '13:30', '13:45'), lunch]],
  ])('refuses %s', async (code, breaks) => {
    const { at, correct } = await setUp();
    at('03-02 12:00');
    expect((await correct('03-01', { ...nineToFive, breaks })).body.code).toBe(code);
  });

  test('can be requested for breaks alone, or to take a check-out away', async () => {
    const { checkIn, checkOut, request, manager, day } = await setUp();
    await checkIn('03-01 09:00');
    await checkOut('03-01 17:00');
    const approve = async (fields) =>
      manager.post(`/attendance/requests/${(await request('03-01', fields)).body.id}/approve`);
    await approve({ breaks: [lunch] });
    expect((await day('03-01')).record.minutes).toBe(420);
    await approve({ checkOut: null });
    expect((await day('03-01')).record).toMatchObject({ checkOut: null, breaks: [lunch] });
  });
});

describe("a kiosk's tap", () => {
  const tapAtKiosk = ({ orgId, employee, at }, time, kind, unconfirmed) => {
    at(time);
    return writeInWorkspace(server.services, orgId, (context) =>
      takeTapFor(context, employee.employeeId, {
        kind,
        waitedMs: 0,
        source: { kioskName: 'Back door', unconfirmed },
      }),
    );
  };

  test('is named in the history, and changes nothing while it is unconfirmed', async () => {
    const company = await setUp();
    await tapAtKiosk(company, '03-01 09:00', 'checkIn');
    const { request } = await tapAtKiosk(company, '03-01 17:00', 'checkOut', true);
    expect(await company.day('03-01')).toMatchObject({
      record: { checkOut: null },
      history: [{ kind: 'tapped', details: { tap: { kind: 'checkIn', kioskName: 'Back door' } } }],
      requests: [
        { employeeName: 'Test employee', taps: [{ kioskName: 'Back door', unconfirmed: true }] },
      ],
    });
    await company.manager.post(`/attendance/requests/${request.id}/approve`);
    expect((await company.day('03-01')).record.minutes).toBe(480);
  });
});
