import { expect, test } from 'vitest';
import { startServer } from '../../testing/server';
import { wagesCompany } from '../../testing/wages';

const server = await startServer();

async function company() {
  const made = await wagesCompany(server);
  const { orgId, hr, employee, calculate, lineOf } = made;
  const { employeeId } = employee;
  return {
    ...made,
    baseIn: async (month) => lineOf(await calculate(month)).base,
    rates: () => hr.list(`/pay-rates?orgId=${orgId}&employeeId=${employeeId}`),
    addRate: (rate) =>
      hr.send('POST', '/pay-rates', { orgId, employeeId, currency: 'USD', ...rate }),
  };
}

test.each([[{}], [{ salaryFrom: '2027-03-01' }]])(
  'a raise in March leaves February alone (%o)',
  async (from) => {
    const { at, setTerms, baseIn } = await company();
    at('03-06');
    expect((await setTerms({ baseSalary: '1200', ...from })).baseSalary).toBe('1200.00');
    expect([await baseIn('01'), await baseIn('02'), await baseIn('03')]).toEqual([
      '900.00',
      '900.00',
      '1200.00',
    ]);
  },
);

test('a raise from 16 April gives April the average, and today the old salary', async () => {
  const { setTerms, baseIn } = await company();
  expect((await setTerms({ baseSalary: '1200', salaryFrom: '2027-04-16' })).baseSalary).toBe(
    '900.00',
  );
  expect([await baseIn('04'), await baseIn('05')]).toEqual(['1050.00', '1200.00']);
});

test('a dated raise on the day of the first salary does not replace it', async () => {
  const { setTerms, baseIn } = await company();
  await setTerms({ baseSalary: '1200', salaryFrom: '2027-02-01' });
  expect([await baseIn('01'), await baseIn('02')]).toEqual(['900.00', '1200.00']);
});

test('a change on the same day corrects a salary, unless a run has used it', async () => {
  const { setTerms, pay, baseIn, rates } = await company();
  await setTerms({ baseSalary: '950' });
  expect(await baseIn('01')).toBe('950.00');
  await pay('01');
  await setTerms({ baseSalary: '12000' });
  await setTerms({ baseSalary: '1200' });
  expect(await rates()).toMatchObject([
    { startsOn: null, amount: '950.00' },
    { startsOn: '2027-02-01', amount: '1200.00' },
  ]);
});

test('a change with no date outranks one from earlier in the month', async () => {
  const { at, setTerms, baseIn } = await company();
  await setTerms({ baseSalary: '1000', salaryFrom: '2027-03-05' });
  at('03-06');
  await setTerms({ baseSalary: '1100' });
  expect(await baseIn('03')).toBe('1100.00');
});

test('a mistyped salary is corrected or removed, and processed months follow', async () => {
  const { hr, addRate, pay, differences } = await company();
  const { id } = (await addRate({ kind: 'salary', amount: '1020', startsOn: '2027-02-01' })).body;
  await pay('02');
  await hr.patch(`/pay-rates/${id}`, { amount: '1200', version: 1 });
  expect(await differences()).toMatchObject([{ amount: '180.00', causes: ['salary'] }]);
  expect((await hr.send('PATCH', `/pay-rates/${id}`, { amount: '5', version: 1 })).status).toBe(
    409,
  );
  expect((await hr.send('PATCH', `/pay-rates/${id}`, { startsOn: null })).body.code).toBe(
    'rate_date_taken',
  );
  await hr.delete(`/pay-rates/${id}`);
  expect(await differences()).toMatchObject([{ amount: '-120.00' }]);
});

test('a change of currency starts on the first of a month', async () => {
  const { addRate } = await company();
  const dinars = { kind: 'salary', amount: '1200000', currency: 'IQD' };
  expect((await addRate({ ...dinars, startsOn: '2027-03-15' })).body.code).toBe(
    'currency_changes_mid_month',
  );
  expect((await addRate({ ...dinars, startsOn: '2027-03-01' })).status).toBe(200);
});

test('a standing allowance is on every line from its date, beneath what HR adds', async () => {
  const { addRate, edit, calculate, lineOf } = await company();
  const allowance = { kind: 'allowance', amount: '50', startsOn: '2027-03-01' };
  expect((await addRate({ ...allowance, currency: 'IQD' })).body.code).toBe('allowance_currency');
  await addRate(allowance);
  await addRate({ ...allowance, amount: null, startsOn: '2027-05-01' });
  const nets = [];
  for (const month of ['02', '03', '04', '05']) nets.push(lineOf(await calculate(month)).net);
  expect(nets).toEqual(['900.00', '950.00', '950.00', '900.00']);

  await edit(lineOf(await calculate('03')), { allowances: '60' });
  await addRate({ ...allowance, amount: '80' });
  expect(lineOf(await calculate('03')).allowances).toBe('90.00');
});

test('nobody but the owner changes their own, and no salary reaches into another company', async () => {
  const [{ orgId, hr, setTerms, addRate }, other] = [await company(), await company()];
  await setTerms({ baseSalary: '700' }, hr);
  const [own] = await hr.list(`/pay-rates?orgId=${orgId}&employeeId=${hr.employeeId}`);
  expect((await hr.send('PATCH', `/pay-rates/${own.id}`, { amount: '7000' })).status).toBe(403);
  expect((await hr.send('DELETE', `/pay-rates/${own.id}`)).status).toBe(403);
  const { employeeId } = other.employee;
  expect((await addRate({ employeeId, kind: 'salary', amount: '1', startsOn: null })).status).toBe(
    404,
  );
});
