import { describe, expect, test } from 'vitest';
import { startServer } from '../../testing/server';
import { wagesCompany } from '../../testing/wages';

const server = await startServer();

/** The employee has 10 days, of which 7 to 11 March are approved. */
async function onVacation() {
  const company = await wagesCompany(server);
  const { orgId, employee, setTerms, grant, balances } = company;
  await setTerms({ leaveBalances: { vacation: 10, sick: 5 } });
  const leave = await grant('vacation', '03-07', '03-11');
  return {
    ...company,
    leave,
    balance: async () => (await balances()).vacation.balance,
    bell: () => employee.list(`/notices?workspaceId=${orgId}`),
  };
}

describe('approved leave', () => {
  test('gives back the days that become holidays, and tells the person', async () => {
    const { owner, manager, leave, holiday, balance, bell } = await onVacation();
    const holidays = [];
    for (const date of ['03-09', '03-10', '03-11']) holidays.push(await holiday(date));
    expect(await balance()).toBe(8);
    expect((await bell()).filter(({ kind }) => kind === 'leave_recounted')).toHaveLength(3);

    await owner.delete(`/holidays/${holidays[0].id}`);
    expect(await balance()).toBe(7);
    await manager.post(`/leave/${leave.id}/cancel`);
    expect(await balance()).toBe(10);
  });

  test('gives back a day of which half was worked, also by their own taps', async () => {
    const { orgId, employee, work, balance, bell } = await onVacation();
    server.setTime('2027-03-09T05:00:00Z');
    await work('03-07', 3.9);
    expect(await balance()).toBe(5);
    await employee.post('/attendance/check-in', { orgId });
    server.setTime('2027-03-09T09:00:00Z');
    await employee.post('/attendance/check-out', { orgId });
    expect(await balance()).toBe(6);
    expect((await bell())[0]).toMatchObject({ kind: 'leave_recounted', details: { days: '4' } });
  });

  test('never costs more days than were approved', async () => {
    const { orgId, owner, employee, grant, balance } = await onVacation();
    const { id } = await grant('vacation', '03-18', '03-21');
    const hours = { name: 'Every day', start: '09:00', end: '17:00', graceMinutes: 0 };
    const shift = await owner.post('/shifts', {
      orgId,
      ...hours,
      workingDays: [0, 1, 2, 3, 4, 5, 6],
    });
    await owner.post('/roster', { orgId, employeeIds: [employee.employeeId], shiftId: shift.id });
    expect([(await owner.get(`/leave/${id}`)).days, await balance()]).toEqual([2, 3]);
  });

  test('is shortened by a manager, which frees its days for sick leave', async () => {
    const { manager, employee, leave, at, ask, balance } = await onVacation();
    at('03-09');
    const shorten = (person, endDate) =>
      person.send('POST', `/leave/${leave.id}/shorten`, { endDate });
    expect((await shorten(employee, '2027-03-08')).status).toBe(403);
    expect((await shorten(manager, '2027-03-12')).body.code).toBe('leave_not_shorter');
    expect((await shorten(manager, '2027-03-06')).body.code).toBe('leave_not_shorter');
    expect((await shorten(manager, '2027-03-08')).body).toMatchObject({
      days: 2,
      status: 'approved',
    });
    await shorten(manager, '2027-03-08');
    expect(await balance()).toBe(8);
    expect((await ask('sick', '03-09', '03-11')).body.days).toBe(3);
  });
});

describe('a last day', () => {
  test('closes later requests, cuts one that runs past it, and refunds later leave', async () => {
    const { manager, setTerms, ask, balance } = await onVacation();
    const [earlier, later] = [
      (await ask('sick', '03-01', '03-01')).body,
      (await ask('sick', '03-14', '03-15')).body,
    ];
    await setTerms({ lastDay: '2027-03-08' });
    expect(await balance()).toBe(8);
    expect((await manager.send('POST', `/leave/${later.id}/approve`)).status).toBe(422);
    expect((await manager.get(`/leave/${later.id}`)).status).toBe('cancelled');
    expect((await ask('unpaid', '03-21', '03-22')).body.code).toBe('leave_outside_employment');

    const across = (await ask('unpaid', '03-02', '03-04')).body;
    await setTerms({ lastDay: '2027-03-03' });
    expect(await manager.get(`/leave/${across.id}`)).toMatchObject({
      endDate: '2027-03-03',
      days: 2,
    });
    expect((await manager.post(`/leave/${earlier.id}/approve`)).status).toBe('approved');
  });

  test('that comes from removing a member closes their requests too', async () => {
    const { owner, employee, ask } = await onVacation();
    const { id } = (await ask('sick', '03-14', '03-15')).body;
    await owner.delete(`/memberships/${employee.membershipId}`);
    expect((await owner.get(`/leave/${id}`)).status).toBe('cancelled');
  });
});

describe('entering leave for someone', () => {
  const days = { type: 'vacation', startDate: '2027-03-07', endDate: '2027-03-08' };

  test('is approved at once for a manager, also for a person with no account', async () => {
    const { orgId, manager, add } = await wagesCompany(server);
    const { employeeId } = await add({ leaveBalances: { vacation: 3 } });
    expect(await manager.post('/leave', { orgId, employeeId, ...days })).toMatchObject({
      employeeId,
      status: 'approved',
      balance: 1,
      reviewerId: manager.employeeId,
    });
  });

  test('waits for a manager when HR enters it, or when it is their own', async () => {
    const { orgId, manager, hr, employee } = await wagesCompany(server);
    const enter = (person, { employeeId }) =>
      person.send('POST', '/leave', { orgId, employeeId, ...days, type: 'unpaid' });
    expect((await enter(hr, employee)).body).toMatchObject({
      status: 'pending',
      employeeId: employee.employeeId,
    });
    for (const person of [manager, employee]) {
      expect(await person.list(`/notices?workspaceId=${orgId}`)).toMatchObject([
        { kind: 'leave_entered' },
      ]);
    }
    expect((await enter(manager, manager)).body.status).toBe('pending');
    expect((await enter(employee, hr)).status).toBe(403);
    expect((await enter(manager, (await wagesCompany(server)).employee)).status).toBe(404);
  });
});
