// Pay that was settled once, and whose facts then change again.
import { describe, expect, test } from 'vitest';
import { startServer } from '../../testing/server';
import { wagesCompany } from '../../testing/wages';

const server = await startServer();

describe('a declined invite with a salary', () => {
  async function invitedInMarch(before) {
    const company = await wagesCompany(server);
    const { orgId, hr, at, setTerms } = company;
    await before?.(company);
    at('03-28');
    const holder = await server.signIn();
    const newcomer = { orgId, name: 'Newcomer', email: holder.email, role: 'employee' };
    const invite = await hr.post('/invites', newcomer);
    await setTerms({ baseSalary: '600' }, invite);
    await holder.post(`/invites/${invite.id}/decline`);
    return { ...company, invite, holder, newcomer };
  }

  test('is paid from its own month and for none before', async () => {
    const { invite, calculate, lineOf } = await invitedInMarch();
    expect(lineOf(await calculate('02'), invite)).toBeUndefined();
    expect(lineOf(await calculate('03'), invite).net).toBe('600.00');
  });

  test('moves no money for processed months, and misses only its own', async () => {
    const { calculate, differences } = await invitedInMarch(async ({ pay }) => {
      for (const month of ['02', '03']) await pay(month);
    });
    expect(await differences()).toEqual([]);
    expect((await calculate('04')).missed).toMatchObject([{ months: ['2027-03'] }]);
  });

  test('counts like any member once a second invite is accepted', async () => {
    const { hr, invite, holder, newcomer, calculate, lineOf } = await invitedInMarch();
    const again = await hr.post('/invites', { ...newcomer, employeeId: invite.employeeId });
    await holder.post(`/invites/${again.id}/accept`);
    expect(lineOf(await calculate('02'), invite).net).toBe('600.00');
  });
});

// On 900 a month, eight hours at 1.5 times pay 45.00.
describe('eight hours of overtime in March', () => {
  async function withOvertime() {
    const company = await wagesCompany(server);
    const { orgId, owner, hr, at, holiday, work, calculate, pay, lineOf } = company;
    at('03-31');
    await holiday('03-21');
    async function approve(person) {
      const { id, version } = await work('03-21', 8, person);
      const records = [{ id, version }];
      await owner.post('/attendance/overtime', { orgId, records, status: 'approved' });
    }
    async function addAndPay(month, { by = hr, to } = {}) {
      await by.post(`/payroll/${(await calculate(month)).id}/overtime`);
      return lineOf(await pay(month), to).net;
    }
    return { ...company, approve, addAndPay };
  }

  async function paidInApril(before) {
    const company = await withOvertime();
    await company.pay('03');
    await company.approve();
    await before?.(company);
    await company.addAndPay('04');
    return company;
  }

  test('that April paid follow a raise that is backdated afterwards, once', async () => {
    const { setTerms, differences, addAndPay } = await paidInApril();
    await setTerms({ baseSalary: '1200', salaryFrom: '2027-03-01' });
    expect(await differences()).toMatchObject([{ amount: '315.00' }, { amount: '300.00' }]);
    expect([await addAndPay('05'), await addAndPay('06')]).toEqual(['1815.00', '1200.00']);
  });

  test('that April paid after a raise are not raised twice', async () => {
    const { holiday, differences } = await paidInApril(({ setTerms }) =>
      setTerms({ baseSalary: '1200', salaryFrom: '2027-03-01' }),
    );
    await holiday('03-22');
    expect(await differences()).toEqual([]);
  });

  test('go back at the rate at which April paid them', async () => {
    const { work, differences } = await paidInApril(({ orgId, hr }) =>
      hr.put('/pay-settings', { orgId, overtimeRate: '2' }),
    );
    await work('03-21', 4);
    expect(await differences()).toMatchObject([{ amount: '-60.00' }]);
  });

  test("stay on offer until they are added, HR's own too", async () => {
    const { owner, hr, setTerms, approve, addAndPay } = await withOvertime();
    await setTerms({ baseSalary: '900' }, hr);
    await approve(hr);
    const nets = [];
    for (const month of ['03', '04']) nets.push(await addAndPay(month, { to: hr }));
    for (const month of ['05', '06']) nets.push(await addAndPay(month, { by: owner, to: hr }));
    expect(nets).toEqual(['900.00', '900.00', '945.00', '900.00']);
  });

  test('leave the offer when they are no longer approved', async () => {
    const { approve, work, calculate, pay, lineOf, differences } = await withOvertime();
    await approve();
    await pay('03');
    await work('03-21', 4);
    expect([lineOf(await calculate('04')).overtime.offers, await differences()]).toEqual([[], []]);
  });

  test('bring a leaver who owes money no empty payslip', async () => {
    const { manager, setTerms, approve, pay, lineOf, differences } = await withOvertime();
    await setTerms({ baseSalary: '500' }, manager);
    await approve();
    await pay('03');
    await setTerms({ lastDay: '2027-03-25' });
    expect(lineOf(await pay('04'))).toBeUndefined();
    expect(await differences()).toMatchObject([{ amount: '-150.00' }]);
  });
});

describe('a waived change and a carried one over the same dates', () => {
  /** Two unpaid days are waived, and then April deducts four days before a later hire date. */
  async function leaveAndHireDate() {
    const company = await wagesCompany(server);
    const { hr, grant, setTerms, pay, lineOf, differences } = company;
    await pay('03');
    const leave = await grant('unpaid', '03-07', '03-08');
    await hr.post(`/pay-differences/${(await differences())[0].id}/waive`);
    await setTerms({ hireDate: '2027-03-06' });
    expect(lineOf(await pay('04')).net).toBe('780.00');
    return { ...company, leave };
  }

  test('undoing the carried one pays all of it back', async () => {
    const { setTerms, differences } = await leaveAndHireDate();
    await setTerms({ hireDate: '2027-03-01' });
    expect(await differences()).toMatchObject([{ amount: '120.00' }]);
  });

  test('undoing the waived one, in part or whole, pays nothing', async () => {
    const { manager, leave, holiday, differences } = await leaveAndHireDate();
    await holiday('03-07');
    expect(await differences()).toEqual([]);
    await manager.post(`/leave/${leave.id}/cancel`);
    expect(await differences()).toEqual([]);
  });

  test('a second raise that is taken back leaves the waiver of the first', async () => {
    const { hr, setTerms, pay, differences } = await wagesCompany(server);
    const raiseTo = (baseSalary) => setTerms({ baseSalary, salaryFrom: '2027-03-01' });
    const inMarch = async () => (await differences()).filter(({ month }) => month === '2027-03');
    await pay('03');
    await raiseTo('1000');
    await hr.post(`/pay-differences/${(await differences())[0].id}/waive`);
    await raiseTo('1200');
    await pay('04');
    await raiseTo('1000');
    expect(await inMarch()).toMatchObject([{ amount: '-200.00' }]);
    await raiseTo('900');
    expect(await inMarch()).toMatchObject([{ amount: '-200.00' }]);
  });
});

// The month is now owed in dinars, so its 900 dollars go back: those paid out and those deducted.
test.each([{ deductions: '100' }, { deductions: '100', allowances: '30' }, { deductions: '1000' }])(
  'a backdated change of currency keeps what HR typed: %o',
  async (typed) => {
    const { edit, setTerms, calculate, pay, lineOf } = await wagesCompany(server);
    await edit(lineOf(await calculate('03')), typed);
    await pay('03');
    await setTerms({ baseSalary: '1200000', salaryCurrency: 'IQD', salaryFrom: '2027-03-01' });
    expect(lineOf(await calculate('04')).differences).toMatchObject([
      { currency: 'IQD', amount: '1200000' },
      { currency: 'USD', amount: '-900.00' },
    ]);
  },
);
