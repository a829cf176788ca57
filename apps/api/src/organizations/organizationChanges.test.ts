import { describe, expect, test } from 'vitest';
import { tablesHolding } from '../../testing/database';
import { startServer } from '../../testing/server';

const server = await startServer();

const dinarInvoice = (orgId) => ({
  orgId,
  clientName: 'Example client',
  currency: 'IQD',
  issueDate: '2027-01-01',
  dueDate: '2027-01-31',
  lines: [{ description: 'Paper', qty: 1, unitPrice: '130000' }],
});

describe('settings', () => {
  test('are changed by an admin, and reach every member', async () => {
    const { orgId, admin, manager } = await server.company(['admin', 'manager']);
    const path = `/organizations/${orgId}`;
    const changes = { timeZone: 'Europe/London', weekend: [6, 0, 6], invoicePrefix: 'فاتورة/' };

    expect((await manager.send('PATCH', path, changes)).status).toBe(403);
    expect(await admin.patch(path, changes)).toMatchObject({ ...changes, weekend: [0, 6] });
    expect((await manager.list('/workspaces'))[1]).toMatchObject({ weekend: [0, 6] });
    expect((await admin.send('PATCH', path, { name: 'Late', version: 1 })).status).toBe(409);
  });

  test('say which value is wrong', async () => {
    const { orgId, owner } = await server.company([]);
    const { body } = await owner.send('PATCH', `/organizations/${orgId}`, {
      timeZone: 'Baghdad',
      weekend: [0, 1, 2, 3, 4, 5, 6],
      invoicePrefix: 'A1',
      localCurrency: 'dinar',
    });
    expect(body.fields).toEqual({
      timeZone: 'unknown_time_zone',
      weekend: 'no_working_day',
      invoicePrefix: 'not_a_prefix',
      localCurrency: 'not_a_currency',
    });
  });

  test('do not exist for a personal workspace', async () => {
    const person = await server.signIn();
    for (const method of ['GET', 'PATCH', 'DELETE']) {
      expect((await person.send(method, `/organizations/${person.user.id}`)).status).toBe(403);
    }
  });
});

describe('the local currency', () => {
  test("is the owner's to change, until a salary is in it", async () => {
    const { orgId, owner, admin } = await server.company(['admin']);
    const record = `/employees/${admin.employeeId}`;
    const change = (by, localCurrency) =>
      by.send('PATCH', `/organizations/${orgId}`, { localCurrency });
    await owner.patch(record, { salaryCurrency: 'IQD' });

    expect((await change(admin, 'IQD')).status).toBe(200);
    expect((await change(admin, 'JOD')).status).toBe(403);
    expect((await change(owner, 'try')).body.localCurrency).toBe('TRY');
    expect((await owner.get(record)).salaryCurrency).toBe('USD');

    await owner.patch(record, { baseSalary: '30000', salaryCurrency: 'TRY' });
    expect((await change(owner, 'IQD')).body.code).toBe('currency_in_use');
  });
});

test('an invoice in the local currency fixes it', async () => {
  const { orgId, owner } = await server.company([]);
  await owner.post('/invoices', dinarInvoice(orgId));
  const { body } = await owner.send('PATCH', `/organizations/${orgId}`, { localCurrency: 'JOD' });
  expect(body.code).toBe('currency_in_use');
});

test('a payslip in the local currency fixes it, even after the salary moves to dollars', async () => {
  const { orgId, owner } = await server.company([]);
  const record = `/employees/${owner.employeeId}`;
  await owner.patch(record, { baseSalary: '900000', salaryCurrency: 'IQD' });
  await owner.post('/payroll/calculate', { orgId, month: '2026-03' });
  await owner.patch(record, { baseSalary: '700', salaryCurrency: 'USD' });
  const { body } = await owner.send('PATCH', `/organizations/${orgId}`, { localCurrency: 'JOD' });
  expect(body.code).toBe('currency_in_use');
});

describe('ownership', () => {
  const transfer = (orgId, by, membershipId) =>
    by.send('POST', `/organizations/${orgId}/transfer`, { membershipId });

  test('passes only from the owner to an active member of the same organization', async () => {
    const { orgId, owner, admin, employee } = await server.company(['admin', 'employee']);
    const elsewhere = await server.company(['employee']);
    const invite = { orgId, email: 'pending@example.com', name: 'Pending', role: 'admin' };
    const pending = await owner.post('/invites', invite);

    expect((await transfer(orgId, admin, admin.membershipId)).status).toBe(403);
    expect((await transfer(orgId, owner, pending.id)).status).toBe(422);
    expect((await transfer(orgId, owner, elsewhere.employee.membershipId)).status).toBe(404);
    const { body } = await transfer(orgId, owner, employee.membershipId);
    expect(body.ownerId).toBe(employee.user.id);
    expect((await owner.list('/workspaces'))[1].role).toBe('admin');
  });

  test('stays with exactly one person when two transfers race', async () => {
    const { orgId, owner, manager, employee } = await server.company();
    const replies = await Promise.all(
      [manager, employee].map(({ membershipId }) => transfer(orgId, owner, membershipId)),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 403]);
    const members = await owner.list(`/memberships?orgId=${orgId}`);
    expect(members.filter(({ role }) => role === 'owner')).toHaveLength(1);
  });
});

test('an organization is deleted only by its owner, as its last member', async () => {
  const { orgId, owner, admin } = await server.company(['admin']);
  const path = `/organizations/${orgId}`;
  expect((await admin.send('DELETE', path)).status).toBe(403);
  expect((await owner.send('DELETE', path)).body.code).toBe('has_members');

  await owner.delete(`/memberships/${admin.membershipId}`);
  await owner.delete(path, undefined, { 'idempotency-key': 'one' });
  expect(await owner.list('/workspaces')).toHaveLength(1);
  expect((await owner.send('GET', `/employees/${admin.employeeId}`)).status).toBe(404);
});

test('deleting an organization leaves none of its records in any table', async () => {
  const { orgId, owner, employee } = await server.company(['employee']);
  const { employeeId } = employee;
  const project = await owner.post('/projects', { orgId, name: 'Stocktake' });
  const task = {
    workspaceId: orgId,
    title: 'Count',
    projectId: project.id,
    assigneeId: employeeId,
  };
  await owner.post('/tasks', task, { 'idempotency-key': 'one' });
  await employee.post('/attendance/check-in', { orgId });
  const dates = { startDate: '2026-03-01', endDate: '2026-03-02' };
  const leave = await employee.post('/leave', { orgId, type: 'unpaid', reason: 'Trip', ...dates });
  await owner.post(`/leave/${leave.id}/approve`);
  await owner.patch(`/employees/${employeeId}`, { baseSalary: '900' });
  const run = await owner.post('/payroll/calculate', { orgId, month: '2026-03' });
  await owner.post(`/payroll/${run.id}/process`);
  const invoice = await owner.post('/invoices', dinarInvoice(orgId));
  await owner.post(`/invoices/${invoice.id}/send`);
  const payment = { amount: '1000', date: '2027-01-02', rateToBase: '0.00076' };
  await owner.post(`/invoices/${invoice.id}/payments`, payment);
  await owner.delete(`/memberships/${employee.membershipId}`);

  await owner.delete(`/organizations/${orgId}`);
  for (const id of [orgId, employeeId, project.id, invoice.id]) {
    expect(await tablesHolding(server, id)).toEqual([]);
  }
});
