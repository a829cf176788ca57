import { describe, expect, test } from 'vitest';
import { attendanceCompany, baghdad, dayShift, nightShift } from '../../testing/attendance';
import { startServer } from '../../testing/server';

const server = await startServer();
const morningShift = { ...dayShift, name: 'Morning', start: '08:00', end: '16:00' };

async function morningWorker() {
  const company = await attendanceCompany(server);
  await company.putOnShift(morningShift);
  const coverNights = (startsOn, endsOn) =>
    company.putOnShift(nightShift, [company.employee], { startsOn, endsOn });
  return { ...company, coverNights };
}

describe('a shift that is entered after the day', () => {
  test('measures a covered night again, and says so', async () => {
    const { checkIn, checkOut, coverNights, day } = await morningWorker();
    expect((await checkIn('03-01 22:20')).body.lateMinutes).toBe(0);
    await checkOut('03-02 06:00');
    await coverNights('2027-03-01', '2027-03-01');
    expect(await day('03-01')).toMatchObject({
      record: { lateMinutes: 20, shiftStart: baghdad('03-01 22:00') },
      history: [
        {
          kind: 'measured',
          byName: 'Test owner',
          details: {
            cause: 'schedule',
            figures: { before: { lateMinutes: 0 }, after: { lateMinutes: 20 } },
          },
        },
      ],
    });
  });

  test('moves check-ins after midnight to the nights that they belong to', async () => {
    const { checkIn, checkOut, coverNights, day, employee, orgId } = await morningWorker();
    for (const date of ['03-02', '03-03']) {
      await checkIn(`${date} 00:10`);
      await checkOut(`${date} 06:00`);
    }
    await coverNights('2027-03-01', '2027-03-03');
    expect(await employee.list(`/attendance?orgId=${orgId}`)).toMatchObject([
      { date: '2027-03-01', checkIn: baghdad('03-02 00:10'), lateMinutes: 130 },
      { date: '2027-03-02', checkIn: baghdad('03-03 00:10'), lateMinutes: 130 },
    ]);
    expect((await day('03-03')).history).toMatchObject([
      { kind: 'moved', after: { checkIn: null } },
    ]);
    expect((await checkIn('03-03 22:00')).body).toMatchObject({
      date: '2027-03-03',
      lateMinutes: 0,
    });
  });

  test('parts two nights that had been taken for one day', async () => {
    const { checkIn, checkOut, resume, coverNights, employee, orgId } = await morningWorker();
    await checkIn('03-02 00:10');
    await checkOut('03-02 06:00');
    await resume('03-02 22:00');
    await coverNights('2027-03-01', '2027-03-02');
    await checkOut('03-03 06:00');
    expect(await employee.list(`/attendance?orgId=${orgId}`)).toMatchObject([
      { date: '2027-03-01', minutes: 350, breaks: [] },
      { date: '2027-03-02', minutes: 480, breaks: [] },
    ]);
  });

  test('joins a running night to the meeting before it, and the night still takes its check-out', async () => {
    const { checkIn, checkOut, coverNights } = await morningWorker();
    await checkIn('03-01 11:00');
    await checkOut('03-01 12:00');
    await checkIn('03-02 00:10');
    await coverNights('2027-03-01', '2027-03-01');
    expect((await checkOut('03-02 06:00')).body).toMatchObject({
      date: '2027-03-01',
      minutes: 60 + 350,
      lateMinutes: 130,
      breaks: [{ kind: 'away' }],
    });
  });

  test("leaves a morning where a manager put it, on a night worker's own date", async () => {
    const { at, coverNights, correct, day } = await morningWorker();
    at('03-05 12:00');
    await coverNights('2027-03-01', '2027-03-03');
    await correct('03-02', { checkIn: baghdad('03-02 05:30'), checkOut: baghdad('03-02 13:30') });
    await coverNights('2027-03-01', '2027-03-04');
    expect((await day('03-02')).record).toMatchObject({ minutes: 480, lateMinutes: 0 });
    expect((await day('03-01')).record).toBeNull();
  });
});

describe('time off that is entered after the day', () => {
  test('a holiday takes lateness away and makes all work overtime, until it is deleted', async () => {
    const { checkIn, checkOut, manager, orgId, day } = await morningWorker();
    await checkIn('03-01 09:00');
    await checkOut('03-01 16:00');
    const { id } = await manager.post('/holidays', { orgId, date: '2027-03-01', name: 'Eid' });
    expect((await day('03-01')).record).toMatchObject({
      lateMinutes: 0,
      scheduledMinutes: 0,
      overtimeMinutes: 420,
      overtimeStatus: 'waiting',
    });
    await manager.delete(`/holidays/${id}`);
    expect((await day('03-01')).record).toMatchObject({
      lateMinutes: 60,
      shortMinutes: 60,
      overtimeStatus: null,
    });
  });

  test('leave takes lateness and short time away', async () => {
    const { checkIn, checkOut, approveLeave, day } = await morningWorker();
    await checkIn('03-01 09:00');
    await checkOut('03-01 10:00');
    await approveLeave('2027-03-01');
    expect(await day('03-01')).toMatchObject({
      record: {
        minutes: 60,
        lateMinutes: 0,
        leftEarlyMinutes: 0,
        shortMinutes: 0,
        overtimeMinutes: 0,
      },
      history: [{ details: { cause: 'leave' } }],
    });
  });

  test('a leave day that half a shift gives back is measured like any other', async () => {
    const { checkIn, checkOut, approveLeave } = await morningWorker();
    await approveLeave('2027-03-01');
    expect((await checkIn('03-01 09:00')).body.lateMinutes).toBe(0);
    expect((await checkOut('03-01 16:00')).body).toMatchObject({
      lateMinutes: 60,
      shortMinutes: 60,
    });
  });
});

test('with no shift only a holiday gives overtime, and with one a day off does too', async () => {
  const { checkIn, checkOut, putOnShift, employee, day } = await attendanceCompany(server);
  await checkIn('03-05 09:00');
  expect((await checkOut('03-05 20:00')).body).toMatchObject({
    overtimeMinutes: 0,
    shortMinutes: 0,
  });
  await putOnShift(dayShift, [employee], { startsOn: '2027-03-01' });
  expect((await day('03-05')).record.overtimeMinutes).toBe(660);
});
