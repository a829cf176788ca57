import { describe, expect, test } from 'vitest';
import { attendanceCompany, baghdad, dayShift, nightShift } from '../../testing/attendance';
import { startServer } from '../../testing/server';

const server = await startServer();
const setUp = (roles) => attendanceCompany(server, roles);

describe('the daily grid', () => {
  test('keeps a night going past midnight', async () => {
    const company = await setUp();
    await company.putOnShift(nightShift, [company.employee, company.manager]);
    await company.checkIn('03-01 22:00');
    company.at('03-02 03:00');
    expect(await company.grid('2027-03-01')).toMatchObject({
      employee: { state: 'working' },
      manager: { state: 'no_show' },
      owner: { state: 'absent' },
    });
    company.at('03-02 06:00');
    expect((await company.grid('2027-03-01')).manager.state).toBe('absent');
  });

  test('shows the night in progress, then the night just ended, then the next', async () => {
    const { putOnShift, checkIn, checkOut, at, grid, employee, manager } = await setUp();
    await putOnShift(nightShift, [employee, manager]);
    // Thursday night runs into Friday, a day off.
    await checkIn('03-04 22:20');
    at('03-05 00:30');
    expect(await grid()).toMatchObject({
      employee: { date: '2027-03-04', state: 'working', record: { lateMinutes: 20 } },
      manager: { date: '2027-03-04', state: 'no_show' },
      owner: { date: '2027-03-05', state: 'day_off' },
    });
    await checkOut('03-05 06:00');
    at('03-05 06:05');
    expect(await grid()).toMatchObject({
      employee: { date: '2027-03-04', state: 'checked_out' },
      manager: { date: '2027-03-04', state: 'absent' },
    });
    at('03-05 10:00');
    expect(await grid()).toMatchObject({
      employee: { date: '2027-03-05', state: 'day_off' },
      manager: { date: '2027-03-05', state: 'day_off' },
    });
  });

  test('says when the clock alone will next change it, as do the month and what waits', async () => {
    const { putOnShift, checkIn, at, owner, orgId, month, attention, grid } = await setUp();
    const changesAt = async () => (await owner.get(`/attendance/grid?orgId=${orgId}`)).changesAt;
    await putOnShift(dayShift);
    at('03-01 09:10');
    expect((await grid()).employee.state).toBe('not_in_yet');
    expect(await changesAt()).toBe(baghdad('03-01 09:11'));
    at('03-01 09:11');
    expect((await grid()).employee.state).toBe('no_show');
    await checkIn('03-01 09:30');
    at('03-02 00:30');
    const lapses = baghdad('03-02 01:30');
    expect([await changesAt(), (await month()).changesAt, (await attention()).changesAt]).toEqual([
      lapses,
      lapses,
      lapses,
    ]);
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
    expect((await company.grid('2027-01-31')).manager.state).toBe('not_employed');
    expect(await company.grid('2027-02-09')).toMatchObject({
      employee: { state: 'absent' },
      invited: { state: 'not_employed' },
    });
    expect(await company.grid('2027-02-11')).not.toHaveProperty('employee');
  });

  test('shows a check-in during leave, which is never late', async () => {
    const company = await setUp();
    await company.putOnShift(dayShift);
    await company.approveLeave('2027-03-01');
    company.at('03-01 10:00');
    expect((await company.grid()).employee.state).toBe('on_leave');
    await company.checkIn('03-01 11:00');
    expect((await company.grid()).employee).toMatchObject({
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
    await company.approveLeave('2027-03-04');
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
      scheduledMinutes: 3 * 480,
      minutes: 455,
      breakMinutes: 0,
      overtimeMinutes: 0,
      approvedOvertimeMinutes: 0,
      shortMinutes: 25 + 480,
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
      `\r\n'=1+1,2027-03-01,Checked out,,2027-03-01 22:00,2027-03-02 06:00,480,8,0,0,Corrected,"'@cell, ""quoted""",0,0,0,0,0\r\n`,
    );
    const totals = (await exported('&layout=totals&language=ar')).csv;
    expect(totals).toMatch(/^\ufeffالاسم,/);
    expect(totals).toContain('موظف تجريبي,0,0,0,0,1,0,0');
  });

  test('exports only the people whom the search finds, with their hours', async () => {
    const { putOnShift, checkIn, lunch, resume, checkOut, manager, orgId } = await setUp();
    await putOnShift(dayShift);
    await checkIn('03-01 09:00');
    await lunch('03-01 13:00');
    await resume('03-01 13:30');
    await checkOut('03-01 19:00');
    const { csv } = await manager.get(
      `/attendance/timesheet/export?orgId=${orgId}&month=2027-03&layout=totals&search=EMPLOY`,
    );
    expect(csv.trim().split('\r\n').slice(1)).toEqual([
      'Test employee,1,570,9.5,0,0,0,0,8,0.5,1.5,0,0',
    ]);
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
