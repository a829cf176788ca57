import { expect, test } from 'vitest';
import { startServer } from '../../testing/server';
import { wagesCompany } from '../../testing/wages';

const server = await startServer();
const leftOutOf = (run, { employeeId }) => run.leftOut.find((one) => one.employeeId === employeeId);

test('unpaid leave across two months costs each its own working days', async () => {
  const { grant, ask, calculate, lineOf } = await wagesCompany(server);
  await grant('unpaid', '03-29', '04-05');
  await grant('vacation', '03-07', '03-08');
  await ask('unpaid', '03-14', '03-15');
  for (const month of ['03', '04']) {
    expect(lineOf(await calculate(month))).toMatchObject({ unpaidDays: 3, net: '810.00' });
  }
});

test('someone hired on 18 April has no March payslip and 13 days of April', async () => {
  const { employee, setTerms, calculate, lineOf } = await wagesCompany(server);
  await setTerms({ hireDate: '2027-04-18' });
  const march = await calculate('03');
  expect(lineOf(march)).toBeUndefined();
  expect(leftOutOf(march, employee)).toMatchObject({ reason: 'hired_later', date: '2027-04-18' });
  expect(lineOf(await calculate('04'))).toMatchObject({ unpaidDays: 17, net: '390.00' });
});

test('a leaver is paid to their last day, and a withdrawn invite never', async () => {
  const { orgId, owner, employee, at, calculate, lineOf } = await wagesCompany(server);
  const invited = { orgId, email: 'withdrawn@example.com', name: 'Withdrawn', role: 'employee' };
  const invite = await owner.post('/invites', invited);
  at('03-10');
  for (const id of [invite.id, employee.membershipId]) await owner.delete(`/memberships/${id}`);
  const march = await calculate('03');
  expect(lineOf(march).net).toBe('300.00');
  expect(leftOutOf(march, invite)).toBeUndefined();
  expect(leftOutOf(await calculate('04'), employee)).toMatchObject({ reason: 'left_earlier' });
  expect(leftOutOf(await calculate('05'), employee)).toBeUndefined();
});

test('someone invited back is not paid for the time away', async () => {
  const { orgId, owner, employee, at, grant, calculate, lineOf } = await wagesCompany(server);
  await grant('unpaid', '03-10', '03-11');
  at('03-10');
  await owner.delete(`/memberships/${employee.membershipId}`);
  at('05-20');
  const again = { orgId, email: employee.email, name: 'Test employee', role: 'employee' };
  await employee.post(`/invites/${(await owner.post('/invites', again)).id}/accept`);

  expect(lineOf(await calculate('03'))).toMatchObject({ unpaidDays: 21, net: '270.00' });
  expect(leftOutOf(await calculate('04'), employee)).toMatchObject({
    reason: 'left_earlier',
    date: '2027-03-10',
  });
  expect(lineOf(await calculate('05'))).toMatchObject({ unpaidDays: 18, net: '360.00' });
  expect(lineOf(await calculate('06')).net).toBe('900.00');
});

test('a whole month of unpaid leave pays nothing for its weekends', async () => {
  const { grant, calculate, lineOf } = await wagesCompany(server);
  await grant('unpaid', '02-01', '02-28');
  expect(lineOf(await calculate('02'))).toMatchObject({ unpaidDays: 30, net: '0.00' });
});

test('an invite that is never accepted is paid from its own month only', async () => {
  const { orgId, owner, at, setTerms, calculate, lineOf } = await wagesCompany(server);
  at('03-06');
  const invited = { orgId, email: 'silent@example.com', name: 'Silent', role: 'employee' };
  const invite = await owner.post('/invites', invited);
  await setTerms({ baseSalary: '900' }, invite);
  expect(leftOutOf(await calculate('02'), invite)).toMatchObject({ reason: 'invited_later' });
  expect(lineOf(await calculate('03'), invite).net).toBe('900.00');
});

test('days worked during unpaid leave are paid', async () => {
  const { at, grant, work, calculate, lineOf } = await wagesCompany(server);
  await grant('unpaid', '02-07', '02-11');
  at('02-12');
  for (const date of ['02-10', '02-11']) await work(date);
  expect(lineOf(await calculate('02'))).toMatchObject({ unpaidDays: 3, net: '810.00' });
});

test('a ticked absence is unpaid, and counts once when leave covers it too', async () => {
  const { hr, at, edit, grant, work, calculate, lineOf } = await wagesCompany(server);
  at('03-01');
  const line = lineOf(await calculate('02'));
  const tick = (date, isUnpaid = true) =>
    edit(line, { absence: { date: `2027-${date}`, isUnpaid } });
  for (const date of ['02-07', '02-08', '02-09', '02-10', '02-10']) await tick(date);
  expect((await tick('02-10', false)).net).toBe('810.00');
  const weekend = { absence: { date: '2027-02-05', isUnpaid: true } };
  expect((await hr.send('PATCH', `/payslips/${line.id}`, weekend)).body.code).toBe('not_on_line');

  await grant('unpaid', '02-07', '02-07');
  expect(lineOf(await calculate('02')).net).toBe('810.00');
  await work('02-08');
  expect((await hr.get(`/payroll/${line.runId}`)).outdated).toBe(true);
  expect(lineOf(await calculate('02'))).toMatchObject({
    net: '840.00',
    unpaid: { leaveDates: ['2027-02-07'], absenceDates: ['2027-02-09'] },
  });
});

test('absences and missing check-outs are pointed out and cost nothing', async () => {
  const { orgId, employee, at, grant, calculate, lineOf } = await wagesCompany(server);
  await grant('vacation', '02-03', '02-04');
  at('02-02');
  await employee.post('/attendance/check-in', { orgId });
  at('03-01');
  // Of February's 20 working days, one is their first, two are leave and one has a check-in.
  expect(lineOf(await calculate('02'))).toMatchObject({
    absences: 16,
    missingCheckOuts: 1,
    net: '900.00',
  });
});
