import { workingDates } from '@ttpm/domain/schedule/workCalendar';
import { describe, expect, test } from 'vitest';
import { attendanceCompany, baghdad, dayShift, nightShift } from '../../testing/attendance';
import { startServer } from '../../testing/server';

const server = await startServer();
const setUp = (roles) => attendanceCompany(server, roles);

/** The days of March, from the 1st to the 14th, on which the employee works. */
async function daysWorked({ employee, orgId }) {
  const [from, to] = ['2027-03-01', '2027-03-14'];
  const calendar = await employee.get(`/work-calendar?orgId=${orgId}&from=${from}&to=${to}`);
  return workingDates(calendar, from, to).map((date) => Number(date.slice(8)));
}

describe('shifts', () => {
  test('replace the weekend from the date that they are assigned', async () => {
    const company = await setUp();
    const { manager, employee, orgId } = company;
    const { id: shiftId } = await manager.post('/shifts', {
      ...nightShift,
      orgId,
      workingDays: [5, 6],
    });
    const assignment = {
      orgId,
      shiftId,
      employeeIds: [employee.employeeId],
      startsOn: '2027-03-08',
    };
    expect((await manager.post('/roster', assignment)).items).toMatchObject([
      { shiftId: null, planned: [{ shiftId, startsOn: '2027-03-08' }] },
    ]);
    expect(await daysWorked(company)).toEqual([1, 2, 3, 4, 7, 12, 13]);
  });

  test('keep the past as it was when edited or deleted', async () => {
    const company = await setUp();
    const { manager, putOnShift, checkIn, correct, at, orgId } = company;
    const { id } = await putOnShift(dayShift);
    await checkIn('03-01 09:30');
    at('03-04 12:00');
    await manager.patch(`/shifts/${id}`, { start: '7:00', workingDays: [5], version: 1 });
    expect(
      (await manager.send('PATCH', `/shifts/${id}`, { name: 'Early', version: 1 })).status,
    ).toBe(409);
    expect(await manager.list(`/shifts?orgId=${orgId}`)).toMatchObject([{ start: '07:00' }]);
    at('03-10 12:00');
    await manager.delete(`/shifts/${id}`);

    expect(await daysWorked(company)).toEqual([1, 2, 3, 5, 10, 11, 14]);
    expect((await correct('03-01', { checkOut: baghdad('03-01 17:00') })).body.lateMinutes).toBe(
      30,
    );
    expect((await correct('03-02', { checkIn: baghdad('03-02 09:15') })).body.lateMinutes).toBe(15);
    expect(await manager.list(`/shifts?orgId=${orgId}`)).toEqual([]);
  });

  test('are never changed by those who work them, nor taken from another organization', async () => {
    const { manager, employee, orgId, putOnShift } = await setUp();
    const { id } = await putOnShift(dayShift, [manager]);
    const foreign = await (await setUp()).putOnShift(dayShift);
    const assign = async (shiftId, { employeeId }) =>
      (await manager.send('POST', '/roster', { orgId, shiftId, employeeIds: [employeeId] })).status;
    expect([await assign(null, manager), await assign(foreign.id, employee)]).toEqual([403, 404]);
    expect((await manager.send('PATCH', `/shifts/${id}`, { graceMinutes: 90 })).body.code).toBe(
      'own_shift',
    );
    expect((await manager.send('DELETE', `/shifts/${id}`)).body.code).toBe('own_shift');
  });

  test.each([
    [{ end: '09:00' }, 'shift_too_long'],
    [{ name: ' NIGHT ' }, 'shift_name_in_use'],
    [{ start: '24:00' }, 'malformed'],
    [{ workingDays: [] }, 'malformed'],
  ])('refuse %o', async (fields, code) => {
    const { manager, orgId, putOnShift } = await setUp();
    await putOnShift(nightShift);
    const shift = { ...dayShift, orgId, workingDays: [1], ...fields };
    expect((await manager.send('POST', '/shifts', shift)).body.code).toBe(code);
  });
});

test('a holiday takes its date out of the working days until it is moved or deleted', async () => {
  const company = await setUp();
  const { manager, orgId } = company;
  const holiday = { orgId, date: '2027-03-09', name: 'Eid' };
  const { id } = await manager.post('/holidays', holiday);
  expect((await manager.send('POST', '/holidays', holiday)).body.code).toBe('holiday_exists');
  expect(await daysWorked(company)).not.toContain(9);
  await manager.patch(`/holidays/${id}`, { date: '2027-03-10' });
  expect(await daysWorked(company)).toEqual([1, 2, 3, 4, 7, 8, 9, 11, 14]);
  await manager.delete(`/holidays/${id}`);
  expect(await daysWorked(company)).toContain(10);
});
