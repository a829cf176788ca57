// Where pay meets the staff list, and where one late change follows another.
import { describe, expect, test } from 'vitest';
import { startServer } from '../../testing/server';
import { wagesCompany } from '../../testing/wages';

const server = await startServer();

describe('a waiver of two unpaid days', () => {
  async function waivedInMarch(before) {
    const company = await wagesCompany(server);
    const { hr, grant, pay, differences } = company;
    await before?.(company);
    await pay('03');
    const waived = await grant('unpaid', '03-07', '03-08');
    await hr.post(`/pay-differences/${(await differences())[0].id}/waive`);
    return { ...company, waived };
  }

  test('takes nothing from the refund of other leave that was deducted later', async () => {
    const { manager, grant, pay, lineOf } = await waivedInMarch();
    const other = await grant('unpaid', '03-14', '03-16');
    expect(lineOf(await pay('04')).net).toBe('810.00');
    await manager.post(`/leave/${other.id}/cancel`);
    expect(lineOf(await pay('05')).net).toBe('990.00');
  });

  test('takes nothing from a holiday in leave that the payslip deducted', async () => {
    const { holiday, differences } = await waivedInMarch(({ grant }) =>
      grant('unpaid', '03-21', '03-23'),
    );
    await holiday('03-22');
    expect(await differences()).toMatchObject([{ amount: '30.00' }]);
  });

  test('does not pass to other leave when its own is cancelled', async () => {
    const { manager, waived, grant, differences } = await waivedInMarch();
    await grant('unpaid', '03-14', '03-16');
    await manager.post(`/leave/${waived.id}/cancel`);
    expect(await differences()).toMatchObject([{ amount: '-90.00' }]);
  });
});

describe('a total typed to leave out an earlier month', () => {
  async function typedOver() {
    const company = await wagesCompany(server);
    const { orgId, hr, employee, edit, grant, calculate, pay, lineOf, manager } = company;
    const allowance = { kind: 'allowance', amount: '50', currency: 'USD', startsOn: null };
    await hr.post('/pay-rates', { orgId, employeeId: employee.employeeId, ...allowance });
    const leave = await grant('unpaid', '03-07', '03-08');
    await pay('03');
    await manager.post(`/leave/${leave.id}/cancel`);
    const line = await edit(lineOf(await calculate('04')), { allowances: '50' });
    return { ...company, line };
  }

  test('spares the monthly allowance once that amount is gone', async () => {
    const { grant, calculate, lineOf } = await typedOver();
    await grant('unpaid', '03-07', '03-08');
    expect(lineOf(await calculate('04')).net).toBe('950.00');
  });

  test('spares it when the amount is waived as well', async () => {
    const { line, edit } = await typedOver();
    const difference = { id: line.differences[0].id, isWaived: true };
    expect((await edit(line, { difference })).net).toBe('950.00');
  });
});

test('a leaver whose amount is waived on their line gets no empty payslip', async () => {
  const { manager, edit, setTerms, calculate, pay, lineOf, differences } =
    await wagesCompany(server);
  await setTerms({ baseSalary: '500' }, manager);
  await setTerms({ lastDay: '2027-03-10' });
  await pay('03');
  await setTerms({ lastDay: '2027-03-15' });
  const line = lineOf(await calculate('04'));
  await edit(line, { difference: { id: line.differences[0].id, isWaived: true } });
  expect(lineOf(await pay('04'))).toBeUndefined();
  expect(await differences()).toEqual([]);
});

test("a late starter's overtime waits until they have a salary to price it", async () => {
  const { orgId, owner, at, add, holiday, work, setTerms, calculate, pay, lineOf } =
    await wagesCompany(server);
  await pay('03');
  at('04-02');
  const starter = await add({ hireDate: '2027-03-17', baseSalary: null });
  await holiday('03-21');
  const { id, version } = await work('03-21', 8, starter);
  await owner.post('/attendance/overtime', {
    orgId,
    records: [{ id, version }],
    status: 'approved',
  });
  await pay('04');
  await setTerms({ baseSalary: '900' }, starter);
  expect(lineOf(await calculate('05'), starter).overtime.offers).toMatchObject([
    { month: '2027-03', minutes: 480, base: '900.00' },
  ]);
});

test('a month that the earlier release let someone process years ahead is not the latest', async () => {
  const { orgId, at, add, pay, differences } = await wagesCompany(server);
  await pay('03');
  const ahead = { id: `ahead-${orgId}`, orgId, month: '2030-01', status: 'processed' };
  await server.services.database.db
    .insertInto('payrollRuns')
    .values({ ...ahead, leftOut: '[]', version: 2 })
    .execute();
  at('04-06');
  await add({ hireDate: '2027-03-17' });
  expect(await differences()).toMatchObject([{ month: '2027-03', amount: '450.00' }]);
});

describe('the staff list', () => {
  async function leftInFebruary() {
    const company = await wagesCompany(server);
    const { owner, employee, at, pay } = company;
    at('02-28');
    await pay('02');
    await owner.delete(`/memberships/${employee.membershipId}`);
    at('04-01');
    return { ...company, path: `/employees/${employee.employeeId}` };
  }

  test('a former member keeps a last day until they accept a new invite', async () => {
    const { orgId, owner, hr, employee, path, calculate, lineOf } = await leftInFebruary();
    const { name, email } = await hr.get(path);
    await hr.post('/invites', { orgId, name, email, role: 'employee' });
    const { status } = await hr.send('PATCH', path, { lastDay: null });
    await owner.delete(`/memberships/${employee.membershipId}`);
    expect([status, lineOf(await calculate('04'))]).toEqual([400, undefined]);
  });

  test('the day of a return is refused as a hire date, which would take back earlier pay', async () => {
    const { hr, path, differences } = await leftInFebruary();
    await hr.post(`${path}/return`);
    const { body } = await hr.send('PATCH', path, { hireDate: '2027-04-01' });
    expect([body.code, await differences()]).toEqual(['hire_date_too_late', []]);
  });

  test('an invite withdrawn after a payslip is still paid for no month before its own', async () => {
    const { orgId, hr, at, setTerms, calculate, pay, lineOf } = await wagesCompany(server);
    at('03-10');
    const newcomer = { name: 'Newcomer', email: `new-${orgId}@example.com`, role: 'employee' };
    const invite = await hr.post('/invites', { orgId, ...newcomer });
    await setTerms({ baseSalary: '900' }, invite);
    await pay('03');
    at('03-31');
    await hr.delete(`/memberships/${invite.id}`);
    expect(lineOf(await calculate('02'), invite)).toBeUndefined();
  });
});
