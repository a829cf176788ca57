import { describe, expect, test } from 'vitest';
import { startServer } from '../../testing/server';
import { statusesOf, wagesCompany } from '../../testing/wages';

const server = await startServer();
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

  test('floors net pay at zero, and refuses figures out of range', async () => {
    const { hr, calculate, lineOf } = await wagesCompany(server);
    const line = lineOf(await calculate('03'));
    expect((await edit(hr, line, { deductions: '901' })).body.net).toBe('0.00');
    expect((await edit(hr, line, { unpaidDays: -1 })).body.code).toBe('too_few_unpaid_days');
    expect((await edit(hr, line, { unpaidDays: 31 })).status).toBe(400);
    expect((await edit(hr, line, { base: '-1' })).status).toBe(400);
  });

  test('lets only the owner change their own line', async () => {
    const { owner, admin, hr, calculate, lineOf } = await wagesCompany(server, ['admin']);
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
    ['the people', ({ hire }) => hire('employee')],
    ['unpaid leave', ({ grant }) => grant('unpaid', '03-07', '03-07')],
  ])('waits for a new calculation after a change of %s', async (_what, change) => {
    const company = await wagesCompany(server);
    const run = await company.calculate('03');
    await change(company);
    expect((await process(company.hr, run)).body.code).toBe('payroll_outdated');
    expect((await company.pay('03')).status).toBe('processed');
  });

  test('refuses lines other than those that were seen', async () => {
    const { owner, hr, calculate, lineOf } = await wagesCompany(server);
    const run = await calculate('03');
    await edit(owner, lineOf(run), { allowances: '1' });
    expect((await process(hr, run, { version: run.version })).status).toBe(409);
  });

  test('makes the month read-only', async () => {
    const { orgId, hr, pay, setTerms, lineOf } = await wagesCompany(server);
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
    const { orgId, manager, hr, employee, calculate, lineOf } = await wagesCompany(server);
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
    const { orgId, owner, hr, employee, calculate } = await wagesCompany(server);
    const drafts = await Promise.all(['03', '03', '03'].map(calculate));
    expect(new Set(drafts.map(({ id }) => id)).size).toBe(1);
    const replies = await Promise.all([owner, hr, hr].map((one) => process(one, drafts[0])));
    expect(statusesOf(replies)).toEqual([200, 422, 422]);
    expect(await employee.list(`/notices?workspaceId=${orgId}`)).toHaveLength(1);
  });

  test('either an edit or Process wins, never both', async () => {
    const { owner, hr, calculate, lineOf } = await wagesCompany(server);
    const run = await calculate('03');
    const replies = await Promise.all([
      process(hr, run, { version: run.version }),
      edit(owner, lineOf(run), { allowances: '1' }),
    ]);
    expect(replies.filter(({ status }) => status === 200)).toHaveLength(1);
  });

  test('two months cannot both be processed with the same carried days', async () => {
    const { hr, grant, pay, calculate } = await wagesCompany(server);
    await pay('03');
    await grant('unpaid', '03-07', '03-08');
    const drafts = [await calculate('04'), await calculate('05')];
    expect(statusesOf(await Promise.all(drafts.map((run) => process(hr, run))))).toEqual([
      200, 422,
    ]);
  });
});
