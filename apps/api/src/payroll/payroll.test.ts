import { describe, expect, test } from 'vitest';
import { startServer } from '../../testing/server';
import { statusesOf, wagesCompany } from '../../testing/wages';

const server = await startServer();

/** In March, which can then be processed. */
async function inMarch() {
  const company = await wagesCompany(server);
  company.reach('03');
  return company;
}

const process = (person, { id }, body = {}) => person.send('POST', `/payroll/${id}/process`, body);
const edit = (person, { id }, figures) => person.send('PATCH', `/payslips/${id}`, figures);

describe('a draft', () => {
  test('totals each currency by itself, with dinars in whole units', async () => {
    const { manager, hr, setTerms, grant, calculate } = await wagesCompany(server);
    for (const person of [manager, hr]) {
      await setTerms({ baseSalary: '500000', salaryCurrency: 'IQD' }, person);
    }
    await grant('unpaid', '03-07', '03-07', manager);
    expect((await calculate('03')).totals).toMatchObject([
      { currency: 'IQD', net: '983333' },
      { currency: 'USD', net: '900.00' },
    ]);
  });

  test("keeps HR's edits when calculated again, unless the currency changed", async () => {
    const { hr, setTerms, grant, calculate, lineOf } = await wagesCompany(server);
    await edit(hr, lineOf(await calculate('03')), { allowances: '50', deductions: '10' });
    await setTerms({ baseSalary: '1000' });
    await grant('unpaid', '03-07', '03-09');
    expect(lineOf(await calculate('03'))).toMatchObject({ allowances: '50.00', net: '940.00' });
    await setTerms({ baseSalary: '600000', salaryCurrency: 'IQD' });
    expect(lineOf(await calculate('03'))).toMatchObject({ allowances: '0', net: '540000' });
  });

  test('keeps typed unpaid days as a difference, so that later leave still counts', async () => {
    const { hr, manager, grant, calculate, lineOf } = await wagesCompany(server);
    await edit(hr, lineOf(await calculate('03')), { unpaidDays: 1 });
    await grant('unpaid', '03-07', '03-11');
    expect(lineOf(await calculate('03'))).toMatchObject({ unpaidDays: 6, net: '720.00' });

    const rest = [await grant('unpaid', '03-01', '03-04'), await grant('unpaid', '03-14', '03-31')];
    expect(lineOf(await calculate('03')).unpaidDays).toBe(30);
    for (const { id } of rest) await manager.post(`/leave/${id}/cancel`);
    expect(lineOf(await calculate('03')).unpaidDays).toBe(6);
  });

  test('keeps an edited base and a note until the salary changes', async () => {
    const { hr, setTerms, calculate, lineOf } = await wagesCompany(server);
    const note = 'Advance, 12 January';
    await edit(hr, lineOf(await calculate('03')), { base: '950', note });
    expect(lineOf(await calculate('03'))).toMatchObject({ base: '950.00', salary: '900.00' });
    await setTerms({ baseSalary: '1200' });
    expect(lineOf(await calculate('03'))).toMatchObject({ base: '1200.00', note });
  });

  test('names people with no salary, and gives them no payslip', async () => {
    const { hr, calculate } = await wagesCompany(server);
    const { payslips, leftOut } = await calculate('03');
    expect(payslips).toHaveLength(1);
    expect(leftOut).toContainEqual(
      expect.objectContaining({ employeeId: hr.employeeId, reason: 'no_salary' }),
    );
  });

  test('can be discarded, with its edits', async () => {
    const { hr, calculate, lineOf } = await wagesCompany(server);
    const run = await calculate('03');
    await edit(hr, lineOf(run), { allowances: '50' });
    await hr.delete(`/payroll/${run.id}`);
    expect(lineOf(await calculate('03')).net).toBe('900.00');
  });

  test('floors net pay at zero, and refuses figures out of range', async () => {
    const { hr, calculate, lineOf } = await wagesCompany(server);
    const line = lineOf(await calculate('03'));
    expect((await edit(hr, line, { deductions: '901' })).body.net).toBe('0.00');
    expect((await edit(hr, line, { unpaidDays: -1 })).status).toBe(400);
    expect((await edit(hr, line, { unpaidDays: 31 })).status).toBe(400);
    expect((await edit(hr, line, { base: '-1' })).status).toBe(400);
  });

  test('lets only the owner change their own line', async () => {
    const { owner, admin, hr, setTerms, calculate, lineOf } = await wagesCompany(server, ['admin']);
    for (const person of [owner, admin, hr]) await setTerms({ baseSalary: '700' }, person);
    const run = await calculate('03');
    const raise = (person) => edit(person, lineOf(run, person), { allowances: '5' });
    expect((await raise(hr)).status).toBe(403);
    expect((await raise(admin)).status).toBe(403);
    expect((await raise(owner)).status).toBe(200);
    await edit(owner, lineOf(run, hr), { deductions: '5' });
    expect((await hr.send('DELETE', `/payroll/${run.id}`)).status).toBe(403);
  });
});

describe('processing', () => {
  test.each([
    ['a salary', ({ setTerms }) => setTerms({ baseSalary: '901' })],
    ['a hire date', ({ setTerms }) => setTerms({ hireDate: '2027-03-15' })],
    ['the people', ({ add }) => add()],
    ['unpaid leave', ({ grant }) => grant('unpaid', '03-07', '03-07')],
  ])('waits for a new calculation after a change of %s', async (_what, change) => {
    const company = await inMarch();
    const run = await company.calculate('03');
    await change(company);
    expect((await process(company.hr, run)).body.code).toBe('payroll_outdated');
    expect((await company.pay('03')).status).toBe('processed');
  });

  test('refuses a month that has not begun', async () => {
    const { orgId, hr, calculate } = await inMarch();
    const yearsAway = await hr.post('/payroll/calculate', { orgId, month: '2031-05' });
    for (const run of [yearsAway, await calculate('04')]) {
      expect((await process(hr, run)).body.code).toBe('payroll_not_begun');
    }
  });

  test('keeps the name that a payslip was issued under', async () => {
    const { hr, employee, manager, setTerms, calculate, lineOf } = await inMarch();
    const draft = await calculate('03');
    await setTerms({ name: 'Name at the time' });
    const run = (await process(hr, draft)).body;
    expect(lineOf(run).employeeName).toBe('Name at the time');
    await employee.patch('/account', { name: manager.name });
    await setTerms({ name: 'Later name' });
    expect(await hr.get(`/payroll/${run.id}`)).toEqual(run);
  });

  test('refuses lines other than those that were seen', async () => {
    const { owner, hr, calculate, lineOf } = await inMarch();
    const run = await calculate('03');
    await edit(owner, lineOf(run), { allowances: '1' });
    expect((await process(hr, run, { version: run.version })).status).toBe(409);
  });

  test('makes the month read-only', async () => {
    const { orgId, hr, pay, setTerms, lineOf } = await inMarch();
    const run = await pay('03');
    await setTerms({ baseSalary: '2000' });
    for (const { body } of [
      await edit(hr, lineOf(run), { allowances: '1' }),
      await hr.send('POST', '/payroll/calculate', { orgId, month: run.month }),
      await hr.send('DELETE', `/payroll/${run.id}`),
    ]) {
      expect(body.code).toBe('payroll_processed');
    }
    expect(await hr.get(`/payroll/${run.id}`)).toEqual(run);
  });

  test('shows each person their own payslip, and not before', async () => {
    const { orgId, manager, hr, employee, calculate, lineOf } = await inMarch();
    const run = await calculate('03');
    const read = async (person) => (await person.send('GET', `/payslips/${lineOf(run).id}`)).status;
    expect(await read(employee)).toBe(403);
    expect(await employee.list(`/payslips?orgId=${orgId}`)).toEqual([]);
    await process(hr, run);
    expect([await read(employee), await read(manager)]).toEqual([200, 403]);
    expect(await employee.list(`/payslips?orgId=${orgId}`)).toMatchObject([{ net: '900.00' }]);
  });
});

describe('at the same moment', () => {
  test('Calculate makes one draft, and Process runs once', async () => {
    const { orgId, owner, hr, employee, calculate } = await inMarch();
    const drafts = await Promise.all(['03', '03', '03'].map(calculate));
    expect(new Set(drafts.map(({ id }) => id)).size).toBe(1);
    const replies = await Promise.all([owner, hr, hr].map((one) => process(one, drafts[0])));
    expect(statusesOf(replies)).toEqual([200, 422, 422]);
    expect(await employee.list(`/notices?workspaceId=${orgId}`)).toHaveLength(1);
  });

  test('either an edit or Process wins, never both', async () => {
    const { owner, hr, calculate, lineOf } = await inMarch();
    const run = await calculate('03');
    const replies = await Promise.all([
      process(hr, run, { version: run.version }),
      edit(owner, lineOf(run), { allowances: '1' }),
    ]);
    expect(replies.filter(({ status }) => status === 200)).toHaveLength(1);
  });

  test('two months cannot both be processed with the same difference', async () => {
    const { hr, reach, grant, pay, calculate } = await inMarch();
    await pay('03');
    reach('05');
    await grant('unpaid', '03-07', '03-08');
    const drafts = [await calculate('04'), await calculate('05')];
    expect(statusesOf(await Promise.all(drafts.map((run) => process(hr, run))))).toEqual([
      200, 422,
    ]);
  });
});
