import { describe, expect, test } from 'vitest';
import { startServer } from '../../testing/server';
import { statusesOf, wagesCompany } from '../../testing/wages';

const server = await startServer();
const act = (person, { id }, verb, body = {}) => person.send('POST', `/leave/${id}/${verb}`, body);

describe('requesting leave', () => {
  test('counts working days only, and needs one at least', async () => {
    const { ask } = await wagesCompany(server);
    expect((await ask('vacation', '03-05', '03-06')).body.code).toBe('no_working_days');
    expect((await ask('vacation', '03-07', '03-04')).status).toBe(400);
    expect((await ask('vacation', '03-04', '03-07')).body.days).toBe(2);
  });

  test('leaves out holidays, and one on a weekend only once', async () => {
    const { orgId, hr, ask } = await wagesCompany(server);
    for (const date of ['2027-03-09', '2027-03-12']) {
      await hr.post('/holidays', { orgId, date, name: 'Holiday' });
    }
    expect((await ask('vacation', '03-07', '03-14')).body.days).toBe(5);
  });

  test("follows the person's shift rather than the weekend", async () => {
    const { orgId, owner, employee, ask } = await wagesCompany(server);
    const hours = { name: 'Weekend', start: '09:00', end: '17:00', graceMinutes: 0 };
    const shift = await owner.post('/shifts', { orgId, ...hours, workingDays: [4, 5, 6] });
    await owner.post('/roster', { orgId, employeeIds: [employee.employeeId], shiftId: shift.id });
    expect((await ask('vacation', '03-04', '03-07')).body.days).toBe(3);
  });

  test('refuses an overlap until the first request is cancelled', async () => {
    const { orgId, employee, ask } = await wagesCompany(server);
    const first = (await ask('vacation', '03-07', '03-11')).body;
    expect((await ask('sick', '03-08', '03-09')).body.code).toBe('leave_overlaps');
    expect(await employee.list(`/leave?orgId=${orgId}`)).toHaveLength(1);
    await act(employee, first, 'cancel');
    expect((await ask('sick', '03-08', '03-09')).body.status).toBe('pending');
  });

  test('holds pending days against the balance, and sets no limit on unpaid leave', async () => {
    const { ask } = await wagesCompany(server);
    await ask('vacation', '03-07', '03-09');
    expect((await ask('vacation', '03-14', '03-16')).body).toMatchObject({
      code: 'not_enough_leave',
      details: { days: 3, available: 2 },
    });
    expect((await ask('unpaid', '01-03', '01-28')).body.days).toBe(20);
  });
});

describe('deciding', () => {
  test('approval counts and checks again, and the refund is what it deducted', async () => {
    const { orgId, hr, manager, ask, setTerms, balances } = await wagesCompany(server);
    const request = (await ask('vacation', '03-07', '03-09')).body;
    await setTerms({ leaveBalances: { vacation: 2, sick: 2 } });
    expect((await act(manager, request, 'approve')).body.code).toBe('not_enough_leave');
    const holiday = await hr.post('/holidays', { orgId, date: '2027-03-08', name: 'Holiday' });
    expect((await act(manager, request, 'approve')).body).toMatchObject({ days: 2, balance: 0 });

    await hr.delete(`/holidays/${holiday.id}`);
    await act(manager, request, 'cancel');
    expect((await act(manager, request, 'cancel')).body.code).toBe('leave_already_cancelled');
    expect(await balances()).toMatchObject({ vacation: { balance: 2 }, sick: { balance: 2 } });
  });

  test('a rejection costs nothing, is final and rings the bell', async () => {
    const { orgId, manager, employee, ask, balances } = await wagesCompany(server);
    const request = (await ask('sick', '03-07', '03-08')).body;
    const { body } = await act(manager, request, 'reject', { note: 'Stocktake' });
    expect(body).toMatchObject({ status: 'rejected', reviewNote: 'Stocktake' });
    expect((await act(manager, request, 'approve')).body.code).toBe('leave_already_rejected');
    expect((await balances()).sick).toEqual({ balance: 2, pending: 0 });
    const bell = (person) => person.list(`/notices?workspaceId=${orgId}`);
    expect(await bell(employee)).toMatchObject([{ kind: 'leave_rejected' }]);
    expect(await bell(manager)).toMatchObject([{ kind: 'leave_pending' }]);
  });

  test('HR reads but does not decide, and only the owner decides their own', async () => {
    const { orgId, owner, admin, manager, hr, employee, ask } = await wagesCompany(server, [
      'admin',
    ]);
    for (const person of [admin, manager]) {
      const own = (await ask('unpaid', '03-07', '03-07', person)).body;
      for (const decider of [person, hr, employee]) {
        expect((await act(decider, own, 'approve')).status).toBe(403);
        expect((await act(decider, own, 'reject')).status).toBe(403);
      }
      expect((await act(hr, own, 'cancel')).status).toBe(403);
    }
    expect(await hr.list(`/leave?orgId=${orgId}`)).toHaveLength(2);
    expect(await employee.list(`/leave?orgId=${orgId}`)).toEqual([]);
    const owners = (await ask('unpaid', '03-07', '03-07', owner)).body;
    expect((await act(owner, owners, 'approve')).body.status).toBe('approved');
  });

  test('leave that has begun is cancelled only by somebody else, or by the owner', async () => {
    const { owner, manager, employee, at, grant } = await wagesCompany(server);
    const [employees, managers, owners] = await Promise.all(
      [employee, manager, owner].map((person) => grant('unpaid', '03-07', '03-09', person)),
    );
    const later = await grant('unpaid', '03-10', '03-10');
    at('03-07');
    expect((await act(employee, employees, 'cancel')).status).toBe(403);
    expect((await act(manager, managers, 'cancel')).status).toBe(403);
    expect((await act(employee, later, 'cancel')).body.status).toBe('cancelled');
    expect((await act(manager, employees, 'cancel')).body.status).toBe('cancelled');
    expect((await act(owner, owners, 'cancel')).body.status).toBe('cancelled');
  });
});

describe('at the same moment', () => {
  test('approvals deduct once and cancellations refund once', async () => {
    const { owner, manager, employee, ask, balances } = await wagesCompany(server);
    const request = (await ask('vacation', '03-07', '03-08')).body;
    const all = (verb, people) => Promise.all(people.map((one) => act(one, request, verb)));
    expect(statusesOf(await all('approve', [owner, manager, owner]))).toEqual([200, 422, 422]);
    expect((await balances()).vacation.balance).toBe(3);
    expect(statusesOf(await all('cancel', [owner, manager, employee]))).toEqual([200, 422, 422]);
    expect((await balances()).vacation.balance).toBe(5);
  });

  test('two approvals never overdraw a balance', async () => {
    const { owner, manager, ask, setTerms, balances } = await wagesCompany(server);
    const first = (await ask('vacation', '03-07', '03-08')).body;
    const second = (await ask('vacation', '03-14', '03-15')).body;
    await setTerms({ leaveBalances: { vacation: 3, sick: 0 } });
    const replies = await Promise.all([
      act(owner, first, 'approve'),
      act(manager, second, 'approve'),
    ]);
    expect(statusesOf(replies)).toEqual([200, 422]);
    expect((await balances()).vacation.balance).toBe(1);
  });

  test('only one of several overlapping requests is stored', async () => {
    const { orgId, employee, ask } = await wagesCompany(server);
    await Promise.all(['03-07', '03-08', '03-09'].map((from) => ask('unpaid', from, '03-09')));
    expect(await employee.list(`/leave?orgId=${orgId}`)).toHaveLength(1);
  });
});
