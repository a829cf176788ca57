import { expect, test } from 'vitest';
import { startReleasedServer } from '../../releases/released';

async function upgraded() {
  const server = await startReleasedServer();
  const { orgId, people } = server;
  const { owner } = people;
  return {
    ...server,
    owner,
    differences: () => owner.list(`/pay-differences?orgId=${orgId}`),
    salariesOf: ({ employeeId }) =>
      owner.list(`/pay-rates?orgId=${orgId}&employeeId=${employeeId}`),
  };
}

/** Two days of May at May's 750,000, which the earlier release had yet to carry. */
const guardsLeave = { month: '2027-05', amount: '-50000', currency: 'IQD' };

test('salary history comes from the processed payslips', async () => {
  const { people, salariesOf } = await upgraded();
  expect(await salariesOf(people.cook)).toMatchObject([
    { startsOn: null, amount: '900.00' },
    { startsOn: '2027-03-01', amount: '1050.00' },
  ]);
  expect(await salariesOf(people.guard)).toMatchObject([
    { startsOn: null, amount: '750000' },
    { startsOn: '2027-06-01', amount: '800000' },
  ]);
  // February's base was edited, which is no change of salary.
  expect(await salariesOf(people.manager)).toMatchObject([{ amount: '1200.00' }]);
});

test('the upgrade carries nothing new, even when every month is priced again', async () => {
  const { orgId, owner, differences } = await upgraded();
  expect(await differences()).toMatchObject([guardsLeave]);
  for (const month of ['01', '02', '03', '04', '05']) {
    const holiday = await owner.post('/holidays', {
      orgId,
      date: `2027-${month}-09`,
      name: 'Test',
    });
    await owner.delete(`/holidays/${holiday.id}`);
  }
  expect(await differences()).toMatchObject([guardsLeave]);
});

test("June's draft keeps its edits, and carries the open days once", async () => {
  const { orgId, owner, people, differences } = await upgraded();
  const june = await owner.post('/payroll/calculate', { orgId, month: '2027-06' });
  const lineOf = ({ employeeId }) => june.payslips.find((line) => line.employeeId === employeeId);
  expect(lineOf(people.cook)).toMatchObject({ allowances: '75.25', net: '1125.25' });
  expect(lineOf(people.guard)).toMatchObject({ unpaidDays: 0, deductions: '50000', net: '750000' });
  expect(june.missed).toEqual([]);
  await owner.post(`/payroll/${june.id}/process`);
  expect(await differences()).toEqual([]);
});

test('cancelling released leave pays back only the days that HR did not waive', async () => {
  const { orgId, owner, people, differences } = await upgraded();
  const leave = await owner.list(`/leave?orgId=${orgId}&employeeId=${people.guard.employeeId}`);
  await owner.post(`/leave/${leave.find(({ startDate }) => startDate === '2027-04-11').id}/cancel`);
  expect(await differences()).toMatchObject([{ month: '2027-04', amount: '50000' }, guardsLeave]);
});

test('a first salary names the months of 0.00, and pays none of them', async () => {
  const { orgId, owner, people, differences } = await upgraded();
  await owner.patch(`/employees/${people.admin.employeeId}`, { baseSalary: '1500' });
  const { missed } = await owner.post('/payroll/calculate', { orgId, month: '2027-06' });
  expect(missed.map(({ months }) => months.length)).toEqual([5]);
  expect(await differences()).toMatchObject([guardsLeave]);
});
