// Days on which taps, requests and the schedule arrive in an awkward order.
import { clockFace } from '@ttpm/domain/attendance/clock';
import { describe, expect, test } from 'vitest';
import { attendanceCompany, baghdad, dayShift, nightShift } from '../../testing/attendance';
import { pairKiosk } from '../../testing/kiosks';
import { startServer } from '../../testing/server';

const server = await startServer();

async function workerOn(shift) {
  const company = await attendanceCompany(server);
  const { orgId, manager, employee, at, attention, putOnShift } = company;
  await putOnShift(shift);
  const kiosk = await pairKiosk(server, manager, { orgId });
  return {
    ...company,
    tapWithNoPin(time, kind) {
      at(time);
      return kiosk.tap(employee.employeeId, kind);
    },
    coverNights: (startsOn, endsOn) => putOnShift(nightShift, [employee], { startsOn, endsOn }),
    async decide(decision) {
      const [{ id }] = (await attention()).requests;
      return manager.send('POST', `/attendance/requests/${id}/${decision}`, {});
    },
    records: () => employee.list(`/attendance?orgId=${orgId}`),
  };
}

test('an early shift after a night off keeps its own check-in', async () => {
  const { employee, putOnShift, checkIn, checkOut, records } = await workerOn(nightShift);
  const early = { ...dayShift, name: 'Early', start: '06:00', end: '14:00' };
  await putOnShift(early, [employee], { startsOn: '2027-03-07' });
  await checkIn('03-07 05:50');
  await checkOut('03-07 14:00');
  expect(await records()).toMatchObject([
    { date: '2027-03-07', minutes: 490, overtimeMinutes: 10, lateMinutes: 0 },
  ]);
});

test('an early shift after a night that was missed keeps its own check-in', async () => {
  const { employee, putOnShift, checkIn } = await workerOn(nightShift);
  const early = { ...dayShift, name: 'Early', start: '06:00', end: '14:00' };
  await putOnShift(early, [employee], { startsOn: '2027-03-02' });
  expect((await checkIn('03-02 05:50')).body).toMatchObject({ date: '2027-03-02', lateMinutes: 0 });
});

test('someone who checks out during lunch left when the lunch began', async () => {
  const { checkIn, lunch, checkOut } = await workerOn(dayShift);
  await checkIn('03-01 09:00');
  await lunch('03-01 13:00');
  expect((await checkOut('03-01 16:59')).body).toMatchObject({
    minutes: 240,
    leftEarlyMinutes: 240,
  });
});

test("a meeting by day leaves the night's planned lunch to be applied", async () => {
  const plannedBreak = { kind: 'lunch', start: '02:00', end: '02:30' };
  const { orgId, manager, checkIn, checkOut, resume } = await workerOn({
    ...nightShift,
    plannedBreak,
  });
  await checkIn('03-01 11:00');
  await checkOut('03-01 12:00');
  await resume('03-01 22:05');
  const { id } = (await checkOut('03-02 06:00')).body;
  const { items } = await manager.post('/attendance/corrections/planned-breaks', {
    orgId,
    reason: 'Lunch was not tapped',
    records: [{ id }],
  });
  expect(items).toMatchObject([
    { minutes: 60 + 475 - 30, breaks: [{ kind: 'away' }, { kind: 'lunch' }] },
  ]);
});

describe('taps from a kiosk that was offline', () => {
  test('begin a day with Back to work, when the night before has ended', async () => {
    const { checkIn, checkOut, tapWithNoPin, decide, records } = await workerOn(nightShift);
    await checkIn('03-01 22:00');
    await checkOut('03-02 06:00');
    await tapWithNoPin('03-02 11:00', 'resume');
    await tapWithNoPin('03-02 12:00', 'checkOut');
    await decide('approve');
    expect(await records()).toMatchObject([
      { date: '2027-03-01', minutes: 480 },
      { date: '2027-03-02', minutes: 60 },
    ]);
  });

  test('ask for a check-in when they hold only a lunch', async () => {
    const { tapWithNoPin, decide } = await workerOn(dayShift);
    await tapWithNoPin('03-01 13:00', 'lunch');
    expect((await decide('approve')).body.code).toBe('check_in_needed');
  });

  test('follow nights that are entered while they wait', async () => {
    const { tapWithNoPin, coverNights, decide, records, checkIn } = await workerOn(dayShift);
    for (const date of ['03-02', '03-03']) {
      await tapWithNoPin(`${date} 00:10`, 'checkIn');
      await tapWithNoPin(`${date} 06:00`, 'checkOut');
    }
    await coverNights('2027-03-01', '2027-03-02');
    await decide('approve');
    await decide('approve');
    expect(await records()).toMatchObject([
      { date: '2027-03-01', minutes: 350, lateMinutes: 130 },
      { date: '2027-03-02', minutes: 350, lateMinutes: 130 },
    ]);
    expect((await checkIn('03-03 09:00')).body.date).toBe('2027-03-03');
  });
});

test('asking for an earlier check-in leaves the rest of the day to be tapped', async () => {
  const { orgId, employee, at, checkIn, checkOut, request } = await workerOn(dayShift);
  await checkIn('03-01 09:30');
  const asked = (await request('03-01', { checkIn: baghdad('03-01 09:00') })).body;
  async function offeredAt(time) {
    at(time);
    const clock = await employee.get(`/attendance/clock?orgId=${orgId}`);
    const { employeeId } = employee;
    const person = { ...clock, employeeId, timeZone: 'Asia/Baghdad', requests: [asked] };
    return clockFace(person, clock.now).nextTaps;
  }
  expect(await offeredAt('03-01 12:00')).toEqual(['checkOut', 'lunch', 'short']);
  await checkOut('03-01 14:00');
  expect(await offeredAt('03-01 15:00')).toEqual(['resume']);
});

test.each([
  ['approve', 340],
  ['reject', 350],
])('a day moves to its night once its request is decided: %s', async (decision, minutes) => {
  const { checkIn, checkOut, request, coverNights, decide, records } = await workerOn(dayShift);
  await checkIn('03-02 00:10');
  await checkOut('03-02 06:00');
  await request('03-02', { checkOut: baghdad('03-02 05:50') });
  await coverNights('2027-03-01', '2027-03-01');
  await decide(decision);
  expect(await records()).toMatchObject([{ date: '2027-03-01', minutes, lateMinutes: 130 }]);
});
