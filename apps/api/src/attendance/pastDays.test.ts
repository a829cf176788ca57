import { describe, expect, test } from 'vitest';
import { attendanceCompany, baghdad, dayShift, nightShift } from '../../testing/attendance';
import { startServer } from '../../testing/server';

const server = await startServer();
const setUp = () => attendanceCompany(server);

const statesOn = ({ day }, ...dates) =>
  Promise.all(dates.map(async (date) => (await day(date)).state));

describe('a new weekend', () => {
  const changeWeekend = ({ at, owner, orgId }, time, weekend) => {
    at(time);
    return owner.patch(`/organizations/${orgId}`, { weekend });
  };

  // Each pair of dates is a Saturday and a Sunday.
  test('holds from the day of the change, and earlier days keep theirs', async () => {
    const company = await setUp();
    await changeWeekend(company, '02-13 09:00', [1]);
    await changeWeekend(company, '02-13 10:00', [0]);
    await changeWeekend(company, '02-20 10:00', [6, 0]);
    company.at('03-01 10:00');
    expect(await statesOn(company, '02-06', '02-07')).toEqual(['day_off', 'absent']);
    expect(await statesOn(company, '02-13', '02-14')).toEqual(['absent', 'day_off']);
    expect(await statesOn(company, '02-20', '02-21')).toEqual(['day_off', 'day_off']);
  });

  test('holds for all earlier days when it is set on the first day', async () => {
    const company = await setUp();
    await changeWeekend(company, '02-01 09:00', [0]);
    expect((await company.day('01-30')).timeOff).toBeNull();
    expect((await company.day('01-31')).timeOff).toBe('day_off');
  });
});

describe('someone who is invited back', () => {
  test('is absent on no day from their leaving to their return, however often they return', async () => {
    const company = await setUp();
    await company.leaveAndReturn('02-02 17:00', '02-08 08:00');
    await company.leaveAndReturn('02-09 17:00', '02-11 08:00');
    company.at('03-01 10:00');
    expect(
      await statesOn(
        company,
        '02-02',
        '02-03',
        '02-07',
        '02-08',
        '02-09',
        '02-10',
        '02-11',
        '02-14',
      ),
    ).toEqual([
      'absent',
      'not_employed',
      'not_employed',
      'not_employed',
      'absent',
      'not_employed',
      'not_employed',
      'absent',
    ]);
  });

  test('is not held to a shift that was deleted meanwhile', async () => {
    const company = await setUp();
    const shift = await company.putOnShift(dayShift);
    await company.leaveAndReturn('02-02 17:00', '02-08 08:00', () =>
      company.owner.delete(`/shifts/${shift.id}`),
    );
    expect((await company.checkIn('02-08 11:00')).body.lateMinutes).toBe(0);
    expect((await company.day('02-01')).shift.name).toBe('Day');
  });
});

test('a waiting check-out from a night that was voided joins a request for that night', async () => {
  const { at, putOnShift, checkIn, checkOut, correct } = await setUp();
  await putOnShift(nightShift);
  await checkIn('03-01 22:00');
  at('03-02 05:00');
  await correct('03-01', { checkIn: null });
  expect((await checkOut('03-02 07:10', 60)).body.request).toMatchObject({
    date: '2027-03-01',
    checkOut: baghdad('03-02 06:10'),
  });
});

test('nobody is absent or a no-show on the evening on which they accept their invite', async () => {
  const company = await setUp();
  const { at, hire, putOnShift, day } = company;
  at('03-01 21:00');
  const newcomer = await hire('employee');
  await putOnShift(dayShift, [newcomer]);
  expect((await day('03-01', newcomer)).state).toBe('not_employed');
  at('03-03 08:00');
  expect((await day('03-01', newcomer)).state).toBe('not_employed');
  expect((await day('03-02', newcomer)).state).toBe('absent');
});

test('someone who never accepted their invite is tracked from their first recorded day', async () => {
  const { at, owner, orgId, correct } = await setUp();
  const invite = { orgId, email: 'paper@example.com', name: 'On paper', role: 'employee' };
  const { employeeId } = await owner.post('/invites', invite);
  at('03-04 08:00');
  await correct('03-02', {
    employeeId,
    checkIn: baghdad('03-02 09:00'),
    checkOut: baghdad('03-02 17:00'),
  });
  const { days } = await owner.get(
    `/attendance/month?orgId=${orgId}&month=2027-03&employeeId=${employeeId}`,
  );
  expect(days.slice(0, 3).map(({ state }) => state)).toEqual([
    'not_employed',
    'checked_out',
    'absent',
  ]);
});
