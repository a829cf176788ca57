import { expect, test } from 'vitest';
import { startServer } from '../../testing/server';
import { wagesCompany } from '../../testing/wages';

const server = await startServer();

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
  const { setTerms, calculate, lineOf } = await wagesCompany(server);
  await setTerms({ hireDate: '2027-04-18' });
  const march = await calculate('03');
  expect(lineOf(march)).toBeUndefined();
  expect(march.leftOut).toMatchObject([{ reason: 'hired_later', date: '2027-04-18' }]);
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
  expect(march.leftOut).toMatchObject([{ reason: 'invite_withdrawn' }]);
  expect((await calculate('04')).leftOut).toMatchObject([
    { reason: 'left_earlier' },
    { reason: 'invite_withdrawn' },
  ]);
});

test('someone invited back is not paid for the time away', async () => {
  const { orgId, owner, employee, at, grant, calculate, lineOf } = await wagesCompany(server);
  await grant('unpaid', '03-10', '03-11');
  at('03-10');
  await owner.delete(`/memberships/${employee.membershipId}`);
  at('05-20');
  const again = { orgId, email: employee.email, name: 'Again', role: 'employee' };
  await employee.post(`/invites/${(await owner.post('/invites', again)).id}/accept`);

  expect(lineOf(await calculate('03'))).toMatchObject({ unpaidDays: 21, net: '270.00' });
  expect((await calculate('04')).leftOut).toMatchObject([
    { reason: 'left_earlier', date: '2027-03-10' },
  ]);
  expect(lineOf(await calculate('05'))).toMatchObject({ unpaidDays: 18, net: '360.00' });
  expect(lineOf(await calculate('06')).net).toBe('900.00');
});

test('a whole month of unpaid leave pays nothing for its weekends', async () => {
  const { grant, calculate, lineOf } = await wagesCompany(server);
  await grant('unpaid', '02-01', '02-28');
  expect(lineOf(await calculate('02'))).toMatchObject({ unpaidDays: 30, net: '0.00' });
});

test('leave approved for a processed month is carried once, and paid back once', async () => {
  const { manager, hr, grant, pay, lineOf } = await wagesCompany(server);
  const march = await pay('03');
  const late = await grant('unpaid', '03-07', '03-08');
  expect(lineOf(await pay('04'))).toMatchObject({
    net: '840.00',
    unpaid: { carried: [{ month: '2027-03', days: 2 }] },
  });
  expect(lineOf(await pay('05')).net).toBe('900.00');
  await manager.post(`/leave/${late.id}/cancel`);
  expect(lineOf(await pay('06'))).toMatchObject({ unpaidDays: -2, net: '960.00' });
  expect(lineOf(await pay('07')).net).toBe('900.00');
  expect(await hr.get(`/payroll/${march.id}`)).toEqual(march);
});

test('two open drafts never both pay back the same days, even after an edit', async () => {
  const { manager, hr, grant, pay, calculate, lineOf } = await wagesCompany(server);
  const leave = await grant('unpaid', '03-07', '03-09');
  await pay('03');
  await manager.post(`/leave/${leave.id}/cancel`);
  const may = await calculate('05');
  await hr.patch(`/payslips/${lineOf(may).id}`, { unpaidDays: -2 });
  expect(lineOf(await pay('04')).net).toBe('990.00');
  expect((await hr.send('POST', `/payroll/${may.id}/process`)).body.code).toBe('payroll_outdated');
  expect(lineOf(await pay('05')).net).toBe('900.00');
});

test('cancelling pays back exactly the days that HR did not waive', async () => {
  const { manager, hr, grant, pay, calculate, lineOf } = await wagesCompany(server);
  await pay('03');
  const leave = await grant('unpaid', '03-30', '04-05');
  const april = lineOf(await calculate('04'));
  expect(april.unpaidDays).toBe(5);
  await hr.patch(`/payslips/${april.id}`, { unpaidDays: 3 });
  await pay('04');
  await manager.post(`/leave/${leave.id}/cancel`);
  expect(lineOf(await pay('05')).unpaidDays).toBe(-3);
  expect(lineOf(await pay('06')).unpaidDays).toBe(0);
});

test('absences and missing check-outs are pointed out and cost nothing', async () => {
  const { orgId, employee, at, grant, calculate, lineOf } = await wagesCompany(server);
  await grant('vacation', '02-03', '02-04');
  at('02-02');
  await employee.post('/attendance/check-in', { orgId });
  at('03-01');
  // February has 20 working days: two on leave, and one with a check-in.
  expect(lineOf(await calculate('02'))).toMatchObject({
    absences: 17,
    missingCheckOuts: 1,
    net: '900.00',
  });
});
