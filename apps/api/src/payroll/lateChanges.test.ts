import { describe, expect, test } from 'vitest';
import { startServer } from '../../testing/server';
import { wagesCompany } from '../../testing/wages';

const server = await startServer();

describe('a change to a processed month', () => {
  test('is carried once and paid back once, and the run stays as it was', async () => {
    const { manager, hr, grant, pay, lineOf } = await wagesCompany(server);
    const march = await pay('03');
    const late = await grant('unpaid', '03-07', '03-08');
    expect(lineOf(await pay('04'))).toMatchObject({
      deductions: '60.00',
      net: '840.00',
      differences: [{ month: '2027-03', amount: '-60.00', causes: ['leave'] }],
    });
    expect(lineOf(await pay('05')).net).toBe('900.00');
    await manager.post(`/leave/${late.id}/cancel`);
    expect(lineOf(await pay('06'))).toMatchObject({ allowances: '60.00', net: '960.00' });
    expect(lineOf(await pay('07')).net).toBe('900.00');
    expect(await hr.get(`/payroll/${march.id}`)).toEqual(march);
  });

  test("is valued at that month's own salary", async () => {
    const { setTerms, grant, pay, lineOf } = await wagesCompany(server);
    await pay('03');
    await setTerms({ baseSalary: '1200', salaryFrom: '2027-04-01' });
    await grant('unpaid', '03-07', '03-08');
    expect(lineOf(await pay('04')).net).toBe('1140.00');
  });

  test.each([
    [
      'a backdated raise',
      '250.00',
      (c) => c.setTerms({ baseSalary: '1200', salaryFrom: '2027-02-01' }),
    ],
    ['a holiday', '30.00', (c) => c.holiday('02-08')],
    ['a day worked', '30.00', (c) => c.work('02-08')],
    ['a hire date', '-120.00', (c) => c.setTerms({ hireDate: '2027-02-03' })],
    ['a last day', '-300.00', (c) => c.setTerms({ lastDay: '2027-02-20' })],
    [
      'a day off on the rota',
      '30.00',
      ({ orgId, owner, employee: { employeeId } }) =>
        owner.put('/rota', { orgId, days: [{ employeeId, date: '2027-02-08', shiftId: null }] }),
    ],
  ])('by %s makes a difference of %s', async (_what, amount, change) => {
    const company = await wagesCompany(server);
    await company.grant('unpaid', '02-07', '02-11');
    company.at('03-01');
    expect(company.lineOf(await company.pay('02')).net).toBe('750.00');
    await change(company);
    expect(await company.differences()).toMatchObject([{ month: '2027-02', amount }]);
  });

  test('pays back a ticked absence once the day is corrected or becomes paid leave', async () => {
    const { at, edit, work, grant, calculate, pay, lineOf } = await wagesCompany(server);
    at('03-01');
    const line = lineOf(await calculate('02'));
    for (const day of ['07', '08', '09', '10']) {
      await edit(line, { absence: { date: `2027-02-${day}`, isUnpaid: true } });
    }
    expect(lineOf(await pay('02')).net).toBe('780.00');
    await work('02-07');
    await grant('sick', '02-08', '02-08');
    await grant('unpaid', '02-09', '02-09');
    expect(lineOf(await pay('03')).net).toBe('960.00');
  });

  test('counts on top of the unpaid days that HR typed', async () => {
    const { edit, grant, calculate, pay, lineOf } = await wagesCompany(server);
    await edit(lineOf(await calculate('03')), { unpaidDays: 1 });
    await pay('03');
    await grant('unpaid', '03-07', '03-11');
    expect(lineOf(await pay('04')).net).toBe('750.00');
  });

  test('does not pay a raise that HR had already typed into the base', async () => {
    const { edit, setTerms, calculate, pay, differences, lineOf } = await wagesCompany(server);
    await edit(lineOf(await calculate('03')), { base: '1200' });
    await pay('03');
    await setTerms({ baseSalary: '1200', salaryFrom: '2027-03-01' });
    expect(await differences()).toEqual([]);
  });

  test('is not paid by two open drafts, even after an edit', async () => {
    const { manager, hr, reach, edit, grant, pay, calculate, lineOf } = await wagesCompany(server);
    const leave = await grant('unpaid', '03-07', '03-09');
    await pay('03');
    await manager.post(`/leave/${leave.id}/cancel`);
    reach('05');
    const may = await calculate('05');
    await edit(lineOf(may), { allowances: '100' });
    expect(lineOf(await pay('04')).net).toBe('990.00');
    expect((await hr.send('POST', `/payroll/${may.id}/process`)).body.code).toBe(
      'payroll_outdated',
    );
    expect(lineOf(await pay('05')).net).toBe('910.00');
  });

  test('waits for the month after where the pay does not cover it', async () => {
    const { edit, grant, calculate, pay, lineOf } = await wagesCompany(server);
    await pay('02');
    await grant('unpaid', '02-01', '02-28');
    await edit(lineOf(await calculate('03')), { unpaidDays: 10, deductions: '1000' });
    // 600 is earned, of which HR's own 100 goes first.
    expect(lineOf(await pay('03')).net).toBe('0.00');
    expect(lineOf(await pay('04'))).toMatchObject({ deductions: '400.00', net: '500.00' });
    expect(lineOf(await pay('05')).net).toBe('900.00');
  });
});

describe('waiving', () => {
  async function withTwoDaysWaived(waive) {
    const company = await wagesCompany(server);
    await company.pay('03');
    const leave = await company.grant('unpaid', '03-07', '03-08');
    const line = company.lineOf(await company.calculate('04'));
    await company.edit(line, waive(line));
    expect(company.lineOf(await company.pay('04')).net).toBe('900.00');
    return { ...company, leave };
  }
  const byTick = ({ differences: [{ id }] }) => ({ difference: { id, isWaived: true } });

  test.each([
    ['a tick', byTick],
    ['typing over the total', () => ({ deductions: '0' })],
  ])('by %s is final, and cancelling then pays nothing back', async (_how, waive) => {
    const { manager, leave, differences } = await withTwoDaysWaived(waive);
    expect(await differences()).toEqual([]);
    await manager.post(`/leave/${leave.id}/cancel`);
    expect(await differences()).toEqual([]);
  });

  test('takes nothing from a later raise for that month', async () => {
    const { setTerms, differences } = await withTwoDaysWaived(byTick);
    await setTerms({ baseSalary: '1200', salaryFrom: '2027-03-01' });
    expect(await differences()).toMatchObject([{ amount: '280.00' }, { amount: '300.00' }]);
  });

  test('of unpaid days on a line leaves only the others to pay back', async () => {
    const { manager, edit, grant, pay, calculate, lineOf } = await wagesCompany(server);
    const leave = await grant('unpaid', '03-07', '03-11');
    await edit(lineOf(await calculate('03')), { unpaidDays: 3 });
    await pay('03');
    await manager.post(`/leave/${leave.id}/cancel`);
    expect(lineOf(await pay('04')).net).toBe('990.00');
  });
});

describe('another currency', () => {
  const inDinars = { baseSalary: '1200000', salaryCurrency: 'IQD' };

  test('is shown until HR has entered it, and never added', async () => {
    const { edit, setTerms, grant, calculate, pay, lineOf } = await wagesCompany(server);
    await pay('03');
    await setTerms({ ...inDinars, salaryFrom: '2027-04-01' });
    await grant('unpaid', '03-07', '03-08');
    const shown = [{ amount: '-60.00', currency: 'USD', byHand: true }];
    expect(lineOf(await pay('04'))).toMatchObject({ net: '1200000', differences: shown });

    const may = lineOf(await calculate('05'));
    await edit(may, {
      deductions: '78600',
      difference: { id: may.differences[0].id, isWaived: true },
    });
    expect(lineOf(await pay('05')).net).toBe('1121400');
    expect(lineOf(await pay('06')).differences).toEqual([]);
  });

  test('backdated over a processed month does not pay that month twice', async () => {
    const { setTerms, pay, lineOf } = await wagesCompany(server);
    await pay('03');
    await setTerms({ ...inDinars, salaryFrom: '2027-03-01' });
    expect(lineOf(await pay('04'))).toMatchObject({
      net: '1200000',
      differences: [
        { amount: '1200000', byHand: true },
        { amount: '-900.00', byHand: true },
      ],
    });
  });
});

describe('someone who had no line', () => {
  test('is paid for the latest processed month if hired in it', async () => {
    const { at, add, pay, lineOf } = await wagesCompany(server);
    await pay('03');
    at('04-06');
    const starter = await add({ hireDate: '2027-03-17' });
    expect(lineOf(await pay('04'), starter)).toMatchObject({
      net: '1350.00',
      differences: [{ month: '2027-03', amount: '450.00', causes: ['employment'] }],
    });
    expect(lineOf(await pay('05'), starter).net).toBe('900.00');
  });

  test('is paid for it when only their salary was missing', async () => {
    const { add, setTerms, pay, lineOf } = await wagesCompany(server);
    const starter = await add({ hireDate: '2027-03-17', baseSalary: null });
    await pay('03');
    await setTerms({ baseSalary: '900' }, starter);
    expect(lineOf(await pay('04'), starter).net).toBe('1350.00');
  });

  test.each([['2027-02-17'], [null]])(
    'and was hired on %s is only named, once',
    async (hireDate) => {
      const { add, setTerms, calculate, pay, lineOf } = await wagesCompany(server);
      for (const month of ['02', '03']) await pay(month);
      const starter = await add({ hireDate });
      const missed = [{ ...starter, months: ['2027-02', '2027-03'] }];
      expect((await calculate('04')).missed).toMatchObject(missed);
      const april = await pay('04');
      expect([lineOf(april, starter).net, april.missed]).toMatchObject(['900.00', missed]);

      await setTerms({ hireDate: '2027-01-10' }, starter);
      expect((await calculate('05')).missed).toEqual([]);
    },
  );
});

describe('someone who has left', () => {
  test('has an overpayment shown until the last day is corrected or HR waives it', async () => {
    const { owner, hr, employee, at, setTerms, calculate, pay, differences } =
      await wagesCompany(server);
    await pay('03');
    at('03-06');
    await owner.delete(`/memberships/${employee.membershipId}`);
    const owing = async (month) =>
      (await calculate(month)).leftOut.flatMap((one) => one.differences);
    expect(await owing('04')).toMatchObject([{ month: '2027-03', amount: '-720.00' }]);
    await setTerms({ lastDay: '2027-03-05' });
    expect(await owing('07')).toMatchObject([{ amount: '-750.00' }]);

    const waive = async (amount) =>
      hr.send('POST', `/pay-differences/${(await differences())[0].id}/waive`, { amount });
    expect((await waive('-720.00')).body.code).toBe('difference_changed');
    await waive('-750.00');
    expect(await owing('07')).toEqual([]);
  });

  test('gets a line when they are owed money', async () => {
    const { setTerms, pay, lineOf } = await wagesCompany(server);
    await setTerms({ lastDay: '2027-03-10' });
    expect(lineOf(await pay('03')).net).toBe('300.00');
    await setTerms({ lastDay: '2027-03-15' });
    expect(lineOf(await pay('04'))).toMatchObject({ base: '0.00', net: '150.00' });
  });
});
