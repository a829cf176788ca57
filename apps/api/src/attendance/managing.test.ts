import { describe, expect, test } from 'vitest';
import {
  attendanceCompany,
  baghdad,
  dayShift,
  nightShift,
  shiftWithLunch,
} from '../../testing/attendance';
import { startServer } from '../../testing/server';
import { attendanceJobs } from './jobs';

const server = await startServer();

async function setUp(shift = dayShift) {
  const company = await attendanceCompany(server, ['manager', 'hr', 'employee']);
  const { orgId, manager, hr, checkIn, checkOut } = company;
  await company.putOnShift(shift);
  const seen = (records) => records.map(({ id, version }) => ({ id, version }));
  return {
    ...company,
    async work(date, from, to, person) {
      await checkIn(`${date} ${from}`, 0, person);
      return (await checkOut(`${date} ${to}`, 0, person)).body;
    },
    decide: (status, records, by = manager) =>
      by.send('POST', '/attendance/overtime', { orgId, status, records: seen(records) }),
    applyBreaks: (records) =>
      manager.send('POST', '/attendance/corrections/planned-breaks', {
        orgId,
        reason: 'Lunch',
        records: seen(records),
      }),
    excuse: (date, reason) =>
      manager.send('POST', '/attendance/excuse', {
        employeeId: company.employee.employeeId,
        date: `2027-${date}`,
        reason,
      }),
    close: () => hr.send('POST', '/attendance/close', { orgId, month: '2027-03' }),
    reopen: (reason) => hr.send('POST', '/attendance/reopen', { orgId, month: '2027-03', reason }),
  };
}

describe('overtime', () => {
  test('of 15 minutes waits for approval, and lapses back when the day changes', async () => {
    const { work, decide, attention, correct, month } = await setUp();
    await work('03-01', '09:00', '17:14');
    const days = [await work('03-02', '09:00', '17:15'), await work('03-03', '09:00', '19:00')];
    expect(await attention()).toMatchObject({
      count: 2,
      overtime: [{ overtimeMinutes: 15 }, { overtimeMinutes: 120 }],
    });
    await decide('approved', days);
    expect((await attention()).count).toBe(0);
    expect((await month()).totals).toMatchObject({
      overtimeMinutes: 149,
      approvedOvertimeMinutes: 135,
    });

    await correct('03-03', { checkOut: baghdad('03-03 18:00') });
    expect((await attention()).overtime).toMatchObject([
      { overtimeMinutes: 60, overtimeStatus: 'waiting' },
    ]);
    expect((await month()).totals.approvedOvertimeMinutes).toBe(15);
  });

  test("is decided only as it was seen, and never one's own", async () => {
    const { work, decide, correct, putOnShift, manager, hr, day } = await setUp();
    const seen = await work('03-01', '09:00', '18:00');
    const { body: current } = await correct('03-01', { checkIn: baghdad('03-01 06:00') });
    expect((await decide('approved', [seen])).body.code).toBe('day_changed');
    await decide('declined', [current]);
    expect((await day('03-01')).history[0]).toMatchObject({
      kind: 'overtime_declined',
      details: { overtimeMinutes: 240 },
    });

    await putOnShift(dayShift, [manager]);
    const own = await work('03-02', '09:00', '18:00', manager);
    expect([
      (await decide('approved', [own])).status,
      (await decide('approved', [own], hr)).status,
    ]).toEqual([403, 200]);
  });

  test('from a planned lunch that nobody tapped goes when the lunch is applied', async () => {
    const { work, applyBreaks, attention } = await setUp(shiftWithLunch);
    const days = [await work('03-01', '09:00', '17:00'), await work('03-02', '09:00', '17:00')];
    expect(days[0]).toMatchObject({ minutes: 480, scheduledMinutes: 450, overtimeMinutes: 30 });
    const { items } = (await applyBreaks(days)).body;
    expect(items).toMatchObject([{ minutes: 450, breaks: [{ kind: 'lunch' }] }, { minutes: 450 }]);
    expect((await attention()).count).toBe(0);
    expect((await applyBreaks(items)).body.code).toBe('no_planned_break');
  });
});

test('excused lateness and absence leave the totals, until the excuse is taken back', async () => {
  const { work, excuse, at, month, day } = await setUp();
  await work('03-01', '09:30', '17:00');
  await work('03-03', '09:00', '17:00');
  at('03-04 08:00');
  await excuse('03-01', 'A checkpoint');
  await excuse('03-02', 'Unwell');
  expect((await excuse('03-03', 'Nothing')).body.code).toBe('nothing_to_excuse');
  expect((await month()).totals).toMatchObject({ lateMinutes: 0, absences: 0 });
  expect(await day('03-02')).toMatchObject({
    state: 'excused',
    history: [{ kind: 'excused', reason: 'Unwell' }],
  });
  await excuse('03-02', null);
  expect((await month()).totals.absences).toBe(1);
});

describe('the bell', () => {
  const runJobs = async () => {
    for (const job of attendanceJobs) await job.run(server.services);
  };

  test('tells managers of no-shows once, when the grace ends', async () => {
    const { at, bell, manager, hr, employee, putOnShift, checkIn } = await setUp();
    await putOnShift(dayShift, [hr]);
    await checkIn('03-01 09:00', 0, hr);
    at('03-01 09:10');
    await runJobs();
    const noShows = async (person) =>
      (await bell(person)).filter(({ kind }) => kind.startsWith('no_show'));
    expect(await noShows(manager)).toEqual([]);
    for (const time of ['09:11', '09:12', '15:00']) {
      at(`03-01 ${time}`);
      await runJobs();
    }
    expect(await noShows(manager)).toMatchObject([
      { kind: 'no_show', details: { name: 'Test employee' }, createdAt: baghdad('03-01 09:11') },
    ]);
    expect(await noShows(employee)).toEqual([]);
    at('03-02 09:30');
    await runJobs();
    expect((await noShows(manager))[0]).toMatchObject({
      kind: 'no_shows',
      details: { others: '1' },
    });
  });

  test('rings once for a month of corrections, and again once that is read', async () => {
    const { at, correct, bell, employee, orgId } = await setUp();
    const corrected = async () => (await bell()).filter(({ kind }) => kind.includes('corrected'));
    const enter = (date) =>
      correct(date, { checkIn: baghdad(`${date} 09:00`), checkOut: baghdad(`${date} 17:00`) });
    at('03-31 12:00');
    for (const date of ['03-02', '03-09', '03-01', '03-04']) await enter(date);
    expect(await corrected()).toMatchObject([
      { details: { firstDate: '2027-03-01', lastDate: '2027-03-09' } },
    ]);
    await employee.post('/notices/read', { workspaceId: orgId });
    await enter('03-10');
    expect(await corrected()).toHaveLength(2);
  });
});

test("times for several people may each be that person's own, and replace the whole day", async () => {
  const { at, putOnShift, work, manager, employee, hr, orgId } = await setUp();
  await putOnShift(nightShift, [hr]);
  await work('03-01', '09:00', '17:00');
  at('03-02 12:00');
  const { items } = await manager.post('/attendance/corrections/bulk', {
    orgId,
    date: '2027-03-01',
    reason: 'From the paper sheet',
    people: [
      {
        employeeId: employee.employeeId,
        checkIn: baghdad('03-01 08:00'),
        checkOut: null,
        breaks: [],
      },
      {
        employeeId: hr.employeeId,
        checkIn: baghdad('03-02 00:10'),
        checkOut: baghdad('03-02 06:00'),
      },
    ],
  });
  expect(items).toMatchObject([{ checkOut: null }, { date: '2027-03-01', minutes: 350 }]);
});

describe('closing a month', () => {
  test('waits until the month and its last night are over', async () => {
    const { at, close, checkIn, checkOut } = await setUp(nightShift);
    await checkIn('03-31 22:00');
    expect((await close()).body.code).toBe('month_not_finished');
    at('04-01 05:00');
    expect((await close()).body.code).toBe('month_not_finished');
    await checkOut('04-01 06:00');
    expect((await close()).body.isClosed).toBe(true);
    expect((await close()).body.code).toBe('month_closed');
  });

  test('shows what is unsettled, and then keeps every figure until it is reopened', async () => {
    const company = await setUp();
    const { work, checkIn, at, close, reopen, month, attention, manager, hr, employee, orgId } =
      company;
    const extra = await work('03-01', '09:30', '19:00');
    await checkIn('03-02 09:00');
    at('04-02 12:00');
    expect(
      (await hr.get(`/attendance/month-status?orgId=${orgId}&month=2027-03`)).unsettled,
    ).toEqual({
      requests: 0,
      missingCheckOuts: 1,
      unconfirmed: 0,
      overtime: 1,
    });
    await close();
    const closed = await month();
    expect((await attention()).count).toBe(0);

    const refused = [
      await company.correct('03-02', { checkOut: baghdad('03-02 17:00') }),
      await company.decide('approved', [extra]),
      await company.excuse('03-03', 'Unwell'),
    ];
    expect(refused.map(({ body }) => body.code)).toEqual(Array(3).fill('month_closed'));
    await manager.post('/holidays', { orgId, date: '2027-03-01', name: 'Declared late' });
    await company.approveLeave('2027-03-03');
    await company.putOnShift(nightShift, [employee], { startsOn: '2027-03-10' });
    expect(await month()).toEqual(closed);

    expect((await reopen(' ')).status).toBe(400);
    expect((await reopen('A late holiday')).body.closings).toMatchObject([
      { closedByName: 'Test hr', reason: 'A late holiday' },
    ]);
    expect((await month()).totals).toMatchObject({
      lateMinutes: 0,
      overtimeMinutes: 570,
      leaveDays: 1,
    });
    expect((await attention()).count).toBe(2);
  });

  test('keeps a tap that arrives afterwards as a request, for when it is reopened', async () => {
    const { checkIn, checkOut, at, close, reopen, manager, day } = await setUp();
    await checkIn('03-31 09:00');
    at('04-01 08:00');
    await close();
    const { request } = (await checkOut('04-01 09:00', 16 * 60)).body;
    const approve = () => manager.send('POST', `/attendance/requests/${request.id}/approve`);
    expect((await approve()).body.code).toBe('month_closed');
    await reopen('A late tap');
    await approve();
    expect((await day('03-31')).record.minutes).toBe(480);
  });
});
