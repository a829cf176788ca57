import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { attendanceCompany, baghdad, dayShift, nightShift } from '../../testing/attendance';
import { startServer } from '../../testing/server';

const server = await startServer();
const setUp = (roles) => attendanceCompany(server, roles);

async function gridOf({ owner, orgId }, date) {
  const { rows } = await owner.get(`/attendance/grid?orgId=${orgId}${date ? `&date=${date}` : ''}`);
  return Object.fromEntries(rows.map((row) => [row.name.replace('Test ', ''), row]));
}

function approveLeave({ orgId, employee }, date) {
  const leave = {
    id: randomUUID(),
    orgId,
    employeeId: employee.employeeId,
    type: 'unpaid',
    reason: '',
    status: 'approved',
    days: 1,
    version: 1,
  };
  return server.services.database.db
    .insertInto('leaveRequests')
    .values({
      ...leave,
      startDate: date,
      endDate: date,
      countedDates: `["${date}"]`,
      createdAt: baghdad('02-01 08:00'),
    })
    .execute();
}

describe('the daily grid', () => {
  test('keeps a night going past midnight', async () => {
    const company = await setUp();
    await company.putOnShift(nightShift, [company.employee, company.manager]);
    await company.checkIn('03-01 22:00');
    company.at('03-02 03:00');
    expect(await gridOf(company, '2027-03-01')).toMatchObject({
      employee: { state: 'working' },
      manager: { state: 'not_in_yet' },
      owner: { state: 'absent' },
    });
    expect((await gridOf(company)).employee.stillWorking.date).toBe('2027-03-01');
    company.at('03-02 06:00');
    expect((await gridOf(company, '2027-03-01')).manager.state).toBe('absent');
  });

  test('has nobody absent before joining or after leaving', async () => {
    const company = await setUp();
    const { owner, employee, orgId, at } = company;
    await owner.post('/invites', {
      orgId,
      email: 'new@example.com',
      name: 'invited',
      role: 'employee',
    });
    at('02-10 12:00');
    await owner.delete(`/memberships/${employee.membershipId}`);
    at('03-01 12:00');
    expect((await gridOf(company, '2027-01-31')).manager.state).toBe('not_employed');
    expect(await gridOf(company, '2027-02-09')).toMatchObject({
      employee: { state: 'absent' },
      invited: { state: 'not_employed' },
    });
    expect(await gridOf(company, '2027-02-11')).not.toHaveProperty('employee');
  });

  test('shows a check-in during leave, which is never late', async () => {
    const company = await setUp();
    await company.putOnShift(dayShift);
    await approveLeave(company, '2027-03-01');
    company.at('03-01 10:00');
    expect((await gridOf(company)).employee.state).toBe('on_leave');
    await company.checkIn('03-01 11:00');
    expect((await gridOf(company)).employee).toMatchObject({
      state: 'working',
      timeOff: 'on_leave',
      record: { lateMinutes: 0 },
    });
  });
});

describe('the month', () => {
  test('gives each day its state and adds them up', async () => {
    const company = await setUp();
    const { checkIn, checkOut, putOnShift, manager, employee, orgId, at } = company;
    await putOnShift(dayShift);
    await manager.post('/holidays', { orgId, date: '2027-03-03', name: 'Spring day' });
    await approveLeave(company, '2027-03-04');
    await checkIn('03-01 09:25');
    await checkOut('03-01 17:00');
    await checkIn('03-02 09:00');
    at('03-08 08:00');

    const { rows } = await manager.get(`/attendance/timesheet?orgId=${orgId}&month=2027-03`);
    const row = rows.find(({ employeeId }) => employeeId === employee.employeeId);
    expect(row.states.slice(0, 9).join(' ')).toBe(
      'checked_out missing_check_out holiday on_leave day_off day_off absent not_in_yet upcoming',
    );
    expect(row.totals).toEqual({
      daysPresent: 2,
      minutes: 455,
      lateMinutes: 25,
      absences: 1,
      leaveDays: 1,
      missingCheckOuts: 1,
      unresolved: 1,
    });
    const own = await employee.get(`/attendance/month?orgId=${orgId}&month=2027-03`);
    expect(own.totals).toEqual(row.totals);
  });

  test('exports as UTF-8 in which no name or reason is a formula', async () => {
    const { hire, correct, manager, orgId, at } = await setUp();
    const { employeeId } = await hire('employee', '=1+1');
    await hire('employee', 'موظف تجريبي');
    at('03-02 12:00');
    const night = { checkIn: baghdad('03-01 22:00'), checkOut: baghdad('03-02 06:00') };
    await correct('03-01', { ...night, employeeId, reason: '@cell, "quoted"' });
    const exported = (query) =>
      manager.get(`/attendance/timesheet/export?orgId=${orgId}&month=2027-03${query}`);

    const { csv } = await exported('');
    expect(csv).toMatch(/^\ufeffName,Work date,/);
    expect(csv).toContain(
      `\r\n'=1+1,2027-03-01,Checked out,,2027-03-01 22:00,2027-03-02 06:00,480,8,0,0,Corrected,"'@cell, ""quoted"""\r\n`,
    );
    const totals = (await exported('&layout=totals&language=ar')).csv;
    expect(totals).toMatch(/^\ufeffالاسم,/);
    expect(totals).toContain('موظف تجريبي,0,0,0,0,1,0,0');
  });

  test("of a colleague is closed to employees and to other organizations' managers", async () => {
    const { checkIn, manager, employee, orgId } = await setUp();
    const other = await server.company([]);
    await checkIn('03-01 09:00', 0, manager);
    expect(await employee.list(`/attendance?orgId=${orgId}`)).toEqual([]);
    for (const path of [
      'attendance?',
      'attendance/month?month=2027-03&',
      'attendance/day?date=2027-03-01&',
      'work-calendar?from=2027-03-01&to=2027-03-01&',
    ]) {
      const read = async (by, id) =>
        (await by.send('GET', `/${path}orgId=${id}&employeeId=${manager.employeeId}`)).status;
      expect([await read(employee, orgId), await read(other.owner, other.orgId)]).toEqual([
        403, 404,
      ]);
    }
  });
});
