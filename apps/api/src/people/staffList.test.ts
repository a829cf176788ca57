import { afterEach, describe, expect, test } from 'vitest';
import { startServer } from '../../testing/server';

const server = await startServer();
afterEach(() => server.setTime());

async function office(fields = {}) {
  const company = await server.company(['hr']);
  const { orgId, hr } = company;
  const person = await hr.post('/employees', { orgId, name: 'Nadia Sample', ...fields });
  const invite = (email, more) =>
    hr.post('/invites', {
      orgId,
      email,
      name: person.name,
      role: 'employee',
      employeeId: person.id,
      ...more,
    });
  const path = `/employees/${person.id}`;
  return { ...company, person, invite, path, membership: `/memberships/${person.membershipId}` };
}

describe('someone with no account', () => {
  test('has tasks, attendance and pay, and an invite keeps all of it', async () => {
    server.setTime('2027-03-10T09:00:00Z');
    const { orgId, owner, person, invite } = await office({ baseSalary: '900' });
    const employeeId = person.id;
    await owner.post('/tasks', { workspaceId: orgId, title: 'Bake', assigneeId: employeeId });
    const day = {
      date: '2027-03-09',
      checkIn: '2027-03-09T06:00:00Z',
      checkOut: '2027-03-09T14:00:00Z',
    };
    await owner.post('/attendance/corrections', { employeeId, ...day, reason: 'On paper' });
    const run = await owner.post('/payroll/calculate', { orgId, month: '2027-02' });
    expect(run.payslips).toContainEqual(expect.objectContaining({ employeeId, net: '900.00' }));

    const nadia = await server.signIn();
    await nadia.post(`/invites/${(await invite(nadia.email)).id}/accept`);
    expect(await nadia.list(`/tasks?workspaceId=${orgId}`)).toMatchObject([{ title: 'Bake' }]);
    expect(
      await nadia.list(`/attendance?orgId=${orgId}&from=2027-03-01&to=2027-03-10`),
    ).toMatchObject([{ minutes: 480 }]);
  });

  test("gives their address's holder nothing until they are invited", async () => {
    const holder = await server.signIn();
    const { hr, person, path } = await office({ email: holder.email });
    expect(await holder.list('/invites')).toEqual([]);
    expect((await holder.send('POST', `/invites/${person.membershipId}/accept`)).status).toBe(404);
    await holder.delete('/account');
    expect(await hr.get(path)).toMatchObject({ status: 'active', hasAccount: false });
  });

  test('stays on the list when their invite is withdrawn or declined', async () => {
    const { owner, hr, invite, path, membership } = await office();
    const holder = await server.signIn();
    await invite(holder.email);
    await hr.delete(membership);
    expect(await hr.get(path)).toMatchObject({
      status: 'active',
      email: holder.email,
      lastDay: null,
    });

    await holder.post(`/invites/${(await invite(holder.email)).id}/decline`);
    expect(await hr.get(path)).toMatchObject({ status: 'active', email: '', lastDay: null });
    expect((await owner.send('PATCH', membership, { role: 'admin' })).body.code).toBe('no_account');
  });

  test('shares an address with nobody', async () => {
    const { orgId, owner, hr, path } = await office({ email: 'nadia@example.com' });
    const other = { orgId, name: 'Omar', email: ' Nadia@Example.com' };
    expect((await hr.send('POST', '/employees', other)).body.code).toBe('address_in_use');
    expect((await hr.send('POST', '/invites', { ...other, role: 'employee' })).body.code).toBe(
      'address_in_use',
    );
    expect((await hr.send('PATCH', path, { email: owner.email })).body.code).toBe('address_in_use');
    expect(
      (await hr.send('PATCH', `/employees/${owner.employeeId}`, { email: 'x@example.com' })).body
        .code,
    ).toBe('address_fixed');
  });

  test('can be deleted until they have records', async () => {
    const { orgId, owner, hr, path } = await office({ baseSalary: '900' });
    await hr.delete(path);
    expect((await hr.send('GET', path)).status).toBe(404);

    const paid = await hr.post('/employees', { orgId, name: 'Omar', baseSalary: '900' });
    await owner.post(
      `/payroll/${(await owner.post('/payroll/calculate', { orgId, month: '2020-01' })).id}/process`,
    );
    for (const id of [paid.id, owner.employeeId]) {
      expect((await hr.send('DELETE', `/employees/${id}`)).body.code).toBe('has_records');
    }
  });

  test('does not keep the organization from being deleted', async () => {
    const { orgId, owner, hr } = await office();
    await owner.delete(`/memberships/${hr.membershipId}`);
    expect(await owner.delete(`/organizations/${orgId}`)).toMatchObject({ deleted: true });
  });
});

test('a last day is chosen on removal, corrected by HR, and pay follows it and a return', async () => {
  server.setTime('2027-04-25T09:00:00Z');
  const { orgId, owner, hr, person, path, membership } = await office({
    baseSalary: '900',
    hireDate: '2026-01-01',
  });
  const netIn = async (month) =>
    (await owner.post('/payroll/calculate', { orgId, month })).payslips.find(
      ({ employeeId }) => employeeId === person.id,
    )?.net;

  expect((await owner.send('DELETE', `${membership}?lastDay=2025-12-31`)).body.code).toBe(
    'last_day_too_early',
  );
  await owner.delete(`${membership}?lastDay=2027-04-15`);
  expect(await netIn('2027-04')).toBe('450.00');
  await hr.patch(path, { lastDay: '2027-04-20' });
  expect(await netIn('2027-04')).toBe('600.00');
  expect((await hr.send('PATCH', path, { lastDay: null })).status).toBe(400);

  server.setTime('2027-06-01T09:00:00Z');
  expect(await hr.post(`${path}/return`)).toMatchObject({ status: 'active', lastDay: null });
  expect([await netIn('2027-05'), await netIn('2027-06')]).toEqual([undefined, '900.00']);
});

test('a member leaves, HR is told, and the owner must hand over first', async () => {
  const { orgId, owner, hr, employee } = await server.company(['hr', 'employee']);
  const kinds = async (person) =>
    (await person.list(`/notices?workspaceId=${orgId}`)).map(({ kind }) => kind);
  await employee.post(`/organizations/${orgId}/leave`);
  expect(await employee.list('/workspaces')).toHaveLength(1);
  expect(await kinds(hr)).toEqual(['member_left']);

  expect((await owner.send('POST', `/organizations/${orgId}/leave`)).body.code).toBe(
    'owner_cannot_leave',
  );
  await owner.post(`/organizations/${orgId}/transfer`, { membershipId: hr.membershipId });
  expect(await kinds(hr)).toContain('made_owner');
  await owner.post(`/organizations/${orgId}/leave`);
});
