import { afterEach, describe, expect, test } from 'vitest';
import { startServer } from '../../testing/server';

const server = await startServer();
afterEach(() => server.setTime());
const path = ({ membershipId }) => `/memberships/${membershipId}`;

describe('a role', () => {
  test('counts from the next call', async () => {
    const { orgId, owner, employee } = await server.company(['employee']);
    const openDirectory = async () =>
      (await employee.send('GET', `/employees?orgId=${orgId}`)).status;
    await owner.patch(path(employee), { role: 'hr' });
    expect(await openDirectory()).toBe(200);
    await owner.patch(path(employee), { role: 'manager' });
    expect(await openDirectory()).toBe(403);
  });

  test("is never one's own to change, and admins neither make nor alter admins", async () => {
    const { orgId, owner, admin, hr, hire } = await server.company(['admin', 'hr']);
    const [otherAdmin, employee] = [await hire('admin'), await hire('employee')];
    const members = await owner.list(`/memberships?orgId=${orgId}`);
    const ownership = { membershipId: members.find(({ role }) => role === 'owner').id };
    const change = async (by, whose, role) =>
      (await by.send('PATCH', path(whose), { role })).status;

    expect(await change(owner, ownership, 'admin')).toBe(403);
    expect(await change(owner, employee, 'owner')).toBe(400);
    expect(await change(admin, admin, 'hr')).toBe(403);
    expect(await change(admin, otherAdmin, 'hr')).toBe(403);
    expect(await change(admin, ownership, 'hr')).toBe(403);
    expect(await change(admin, employee, 'admin')).toBe(403);
    expect(await change(hr, employee, 'employee')).toBe(403);
    expect(await change(admin, employee, 'accountant')).toBe(200);
    expect(await change(owner, otherAdmin, 'employee')).toBe(200);

    for (const [by, whose] of [
      [owner, ownership],
      [admin, ownership],
      [admin, admin],
      [hr, otherAdmin],
    ]) {
      expect((await by.send('DELETE', path(whose))).status).toBe(403);
    }
  });
});

describe('removal', () => {
  test("ends access, keeps the record and dates it in the organization's zone", async () => {
    const { orgId, owner, hr } = await server.company(['hr']);
    server.setTime('2027-02-28T21:30:00Z');
    await owner.delete(path(hr));
    server.setTime('2027-03-09T09:00:00Z');
    await owner.delete(path(hr));

    expect((await hr.send('GET', `/employees?orgId=${orgId}`)).status).toBe(403);
    expect(await hr.list('/workspaces')).toHaveLength(1);
    expect(await owner.get(`/employees/${hr.employeeId}`)).toMatchObject({
      status: 'removed',
      lastDay: '2027-03-01',
    });
    expect((await owner.send('PATCH', path(hr), { role: 'admin' })).status).toBe(422);
  });

  test.each(['the owner', 'deleting the account'])('by %s unassigns open tasks', async (way) => {
    const { orgId, owner, employee } = await server.company(['employee']);
    const assign = (title) =>
      owner.post('/tasks', { workspaceId: orgId, title, assigneeId: employee.employeeId });
    const [open, done] = [await assign('Open'), await assign('Done')];
    await employee.patch(`/tasks/${done.id}`, { version: done.version, status: 'done' });
    await (way === 'the owner' ? owner.delete(path(employee)) : employee.delete('/account'));

    expect((await owner.get(`/tasks/${open.id}`)).assigneeId).toBeNull();
    expect((await owner.get(`/tasks/${done.id}`)).assigneeId).toBe(employee.employeeId);
  });

  test('is undone by a new invite, with the same record and only the new role', async () => {
    const { orgId, owner, admin, hr } = await server.company(['admin', 'hr']);
    await owner.patch(`/employees/${admin.employeeId}`, { jobTitle: 'Deputy' });
    await owner.delete(path(admin));
    const again = { orgId, email: admin.email, name: 'test ADMIN', role: 'employee' };
    await admin.post(`/invites/${(await hr.post('/invites', again)).id}/accept`);

    expect(await owner.get(`/employees/${admin.employeeId}`)).toMatchObject({
      status: 'active',
      role: 'employee',
      jobTitle: 'Deputy',
      lastDay: null,
    });
  });
});

test('HR withdraws the invites that it could send, which then cannot be accepted', async () => {
  const { orgId, owner, hr } = await server.company(['hr']);
  const invited = await server.signIn();
  const invite = (email, role) => owner.post('/invites', { orgId, email, name: 'New hire', role });
  const [asEmployee, asManager] = [
    await invite(invited.email, 'employee'),
    await invite('manager@example.com', 'manager'),
  ];

  expect((await hr.send('DELETE', `/memberships/${asManager.id}`)).status).toBe(403);
  await hr.delete(`/memberships/${asEmployee.id}`);
  expect(await invited.list('/invites')).toEqual([]);
  expect((await invited.send('POST', `/invites/${asEmployee.id}/accept`)).status).toBe(404);
  expect((await hr.send('GET', `/employees/${asEmployee.employeeId}`)).status).toBe(404);
});
