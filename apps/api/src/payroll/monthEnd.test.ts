import { describe, expect, test } from 'vitest';
import { startServer } from '../../testing/server';
import { wagesCompany } from '../../testing/wages';

const server = await startServer();

/** On 1 April, with everyone on eight-hour days. An hour of overtime pays 900 ÷ 240 × 1.5 = 5.625. */
async function onShifts() {
  const company = await wagesCompany(server);
  const { orgId, owner, hr, employee, at, work } = company;
  const hours = { name: 'Day', start: '08:00', end: '16:00', graceMinutes: 0 };
  const shift = await owner.post('/shifts', { orgId, ...hours, workingDays: [0, 1, 2, 3, 4] });
  const employeeIds = [employee.employeeId, hr.employeeId];
  await owner.post('/roster', { orgId, employeeIds, shiftId: shift.id });
  at('04-01');
  const approve = ({ id, version }) =>
    owner.post('/attendance/overtime', { orgId, records: [{ id, version }], status: 'approved' });
  const overtime = async (date, extra, person) => approve(await work(date, 8 + extra, person));
  return { ...company, approve, overtime };
}

describe('overtime', () => {
  test('shows beside the hours once approved, and is added only when asked', async () => {
    const { work, overtime, edit, calculate, lineOf } = await onShifts();
    await overtime('02-07', 2);
    await work('02-08', 11);
    const line = lineOf(await calculate('02'));
    expect(line).toMatchObject({
      net: '900.00',
      // February has 20 working days, of which the first, their first day here, is not tracked.
      hours: { scheduledMinutes: 19 * 480, workedMinutes: 21 * 60 },
      overtime: { rate: '1.5', offers: [{ month: '2027-02', minutes: 120, addedMinutes: 0 }] },
    });
    for (const withOvertime of [true, true]) {
      expect((await edit(line, { withOvertime })).allowances).toBe('11.25');
    }
    await overtime('02-09', 4);
    expect(lineOf(await calculate('02')).allowances).toBe('11.25');
    expect((await edit(line, { withOvertime: true })).allowances).toBe('33.75');
    expect((await edit(line, { withOvertime: false })).allowances).toBe('0.00');
  });

  test("is added for all at the organization's rate, except on one's own line", async () => {
    const { orgId, hr, setTerms, overtime, calculate, lineOf } = await onShifts();
    await setTerms({ baseSalary: '900' }, hr);
    for (const person of [undefined, hr]) await overtime('02-07', 2, person);
    expect((await hr.send('PUT', '/pay-settings', { orgId, overtimeRate: '15' })).status).toBe(400);
    await hr.put('/pay-settings', { orgId, overtimeRate: '٢' });
    const run = await hr.post(`/payroll/${(await calculate('02')).id}/overtime`);
    expect([lineOf(run).net, lineOf(run, hr).net]).toEqual(['915.00', '900.00']);
  });

  test("approved after processing is offered once, at its own month's salary", async () => {
    const { hr, work, approve, overtime, setTerms, calculate, pay, lineOf } = await onShifts();
    async function payWithOvertime(month) {
      await hr.post(`/payroll/${(await calculate(month)).id}/overtime`);
      return lineOf(await pay(month));
    }
    await overtime('02-07', 2);
    const waiting = await work('02-08', 12);
    expect((await payWithOvertime('02')).net).toBe('911.25');

    await setTerms({ baseSalary: '1200', salaryFrom: '2027-03-01' });
    await approve(waiting);
    // The day that was paid is corrected and approved again, with two more hours.
    await overtime('02-07', 4);
    expect((await payWithOvertime('03')).allowances).toBe('33.75');
    expect((await payWithOvertime('04')).overtime.offers).toEqual([]);
  });

  test('that was paid and is no longer approved is carried as an overpayment', async () => {
    const { hr, work, approve, overtime, calculate, pay, differences, lineOf } = await onShifts();
    async function payWithOvertime(month) {
      await hr.post(`/payroll/${(await calculate(month)).id}/overtime`);
      return lineOf(await pay(month)).net;
    }
    await overtime('02-07', 4);
    expect(await payWithOvertime('02')).toBe('922.50');
    const corrected = await work('02-07', 10);
    expect(await differences()).toMatchObject([{ amount: '-22.50', causes: ['attendance'] }]);
    await approve(corrected);
    expect(await payWithOvertime('03')).toBe('888.75');

    // Of four more hours, two return by themselves and two are offered. All six are then cleared.
    await overtime('02-08', 4);
    expect(await payWithOvertime('04')).toBe('922.50');
    for (const date of ['02-07', '02-08']) await work(date);
    expect(await differences()).toMatchObject([{ month: '2027-02', amount: '-33.75' }]);
  });

  test('approved after the calculation holds up Process, so that it is not passed over', async () => {
    const { hr, overtime, calculate } = await onShifts();
    const run = await calculate('02');
    await overtime('02-07', 2);
    expect((await hr.send('POST', `/payroll/${run.id}/process`)).body.code).toBe(
      'payroll_outdated',
    );
  });

  test('reaches someone who has left, who gets no payslip unless it is added', async () => {
    const { manager, overtime, setTerms, calculate, pay, lineOf } = await onShifts();
    await setTerms({ baseSalary: '500' }, manager);
    await setTerms({ lastDay: '2027-02-28' });
    await pay('02');
    await overtime('02-07', 2);
    expect(lineOf(await calculate('03')).overtime.offers).toMatchObject([{ base: '900.00' }]);
    expect(lineOf(await pay('03'))).toBeUndefined();
  });
});

test('a draft says whether its attendance is closed', async () => {
  const { orgId, hr, calculate } = await onShifts();
  const run = await calculate('02');
  expect(run.isAttendanceOpen).toBe(true);
  await hr.post('/attendance/close', { orgId, month: '2027-02' });
  expect((await hr.get(`/payroll/${run.id}`)).isAttendanceOpen).toBe(false);
});

test('the books get one total for each currency, once, and only after processing', async () => {
  const { orgId, hr, manager, owner, setTerms, calculate, pay } = await wagesCompany(server);
  await setTerms({ baseSalary: '500000', salaryCurrency: 'IQD' }, manager);
  await setTerms({ baseSalary: '100.50' }, owner);
  const send = ({ id }) => hr.send('POST', `/payroll/${id}/send-to-books`);
  expect((await send(await calculate('02'))).body.code).toBe('payroll_not_processed');
  const run = await pay('02');
  await Promise.all([send(run), send(run)]);
  const totals = server.services.database.db.selectFrom('payrollTotals').where('orgId', '=', orgId);
  expect(
    await totals.select(['month', 'currency', 'amount']).orderBy('currency').execute(),
  ).toEqual([
    { month: '2027-02', currency: 'IQD', amount: '500000' },
    { month: '2027-02', currency: 'USD', amount: '1000.50' },
  ]);
});

test("a run exports with amounts as numbers and users' text as text", async () => {
  const { hr, edit, setTerms, calculate, lineOf } = await wagesCompany(server);
  await setTerms({ name: '=رقية' });
  const run = await calculate('03');
  await edit(lineOf(run), { deductions: '25.50', unpaidDays: 3, note: 'Advance, 12 March' });
  const { fileName, csv } = await hr.get(`/payroll/${run.id}/export`);
  expect(fileName).toBe('payroll-2027-03-draft.csv');
  expect(csv.split('\r\n')[1]).toBe(
    `'=رقية,2027-03,Draft,USD,900.00,0.00,25.50,3,784.50,0,0,0,"Advance, 12 March"`,
  );
  expect((await hr.get(`/payroll/${run.id}/export?language=ar`)).csv).toContain('صافي الراتب');
});
