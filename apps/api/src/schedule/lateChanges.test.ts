import { expect, test } from 'vitest';
import { march, rotaCompany } from '../../testing/rota';
import { startServer } from '../../testing/server';

const server = await startServer();

/** On Tuesday 9 March, someone on the 09:00 shift worked from 10:00 to 18:00. */
async function afterALateDay() {
  const company = await rotaCompany(server);
  await company.assign('Day', 1);
  await company.checkIn('03-09 10:00');
  await company.checkOut('03-09 18:00');
  company.at('03-12 12:00');
  return { ...company, late: async () => (await company.day('03-09')).record.lateMinutes };
}

const unassign = ({ manager, orgId, employee }, dates) =>
  manager.delete(`/roster?orgId=${orgId}&employeeId=${employee.employeeId}&${dates}`);

test.each([
  ['a one-day entry', (c) => c.give({ 9: 'Split' }), (c) => c.give({ 9: 'usual' })],
  ['a day off', (c) => c.give({ 9: null }), (c) => c.give({ 9: 'Day' })],
  [
    'a pattern',
    (c) => c.repeat(['Split'], 1, 20),
    (c) => c.repeat(['Day'], 9, 9, { replace: true }),
  ],
  [
    'a dated assignment',
    (c) => c.assign('Split', 9, 9),
    (c) => unassign(c, `startsOn=${march(9)}&endsOn=${march(9)}`),
  ],
  [
    'a standing assignment',
    (c) => c.assign('Split', 8),
    (c) => unassign(c, `startsOn=${march(8)}`),
  ],
  [
    'a swap',
    (c) => c.swap('Day', 'Split', 7, 11),
    (c, { id }) => c.manager.patch(`/shift-swaps/${id}`, { endsOn: march(8) }),
  ],
  [
    'new hours',
    (c) => c.manager.patch(`/shifts/${c.shiftIds.Day}`, { start: '10:00', hoursFrom: march(9) }),
    (c, { id }) => c.manager.patch(`/shifts/${id}`, { start: '09:00', hoursFrom: march(2) }),
  ],
  [
    'a holiday',
    ({ manager, orgId }) => manager.post('/holidays', { orgId, date: march(9), name: 'Eid' }),
    (c, { id }) => c.manager.patch(`/holidays/${id}`, { date: march(10) }),
  ],
])('%s for a past day measures it again, and so does undoing it', async (_name, change, undo) => {
  const company = await afterALateDay();
  expect(await company.late()).toBe(60);
  const made = await change(company);
  expect(await company.late()).toBe(0);
  await undo(company, made);
  expect(await company.late()).toBe(60);
});

test('a closed month keeps its attendance under a changed rota until it is reopened', async () => {
  const { at, owner, orgId, give, late } = await afterALateDay();
  at('04-02 12:00');
  const month = { orgId, month: '2027-03' };
  await owner.post('/attendance/close', month);
  await give({ 9: 'Split' });
  expect(await late()).toBe(60);
  await owner.post('/attendance/reopen', { ...month, reason: 'The rota was wrong' });
  expect(await late()).toBe(0);
});

test('a day of leave that becomes a day off is given back', async () => {
  const { assign, give, takeLeave, employee, orgId } = await rotaCompany(server);
  await assign('Day', 1);
  await takeLeave(8, 10);
  await give({ 9: null });
  expect(await employee.list(`/leave?orgId=${orgId}`)).toMatchObject([{ days: 2 }]);
});
