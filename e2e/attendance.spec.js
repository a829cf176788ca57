import { companyAt, pickTime } from './support/attendance.js';
import { button, expect, field, goTo, test, text } from './support/test.js';

const counter = (page, name) => page.getByRole('checkbox', { name, exact: true });

test('check 7: a second check-in is blocked with a message', async ({ server, open }) => {
  const { home, employee, records, timeOf } = await companyAt(server, 12);
  const page = await open(employee, home);
  await button(page, 'Check in').click();
  await expect(text(page, /^Confirmed/)).toBeVisible();
  const time = timeOf((await records())[0].checkIn);

  await goTo(page, 'Attendance');
  await expect(text(page, `Confirmed ${time}`)).toBeVisible();
  await button(page, 'Check in').click();
  await expect(page.getByRole('alert')).toContainText(`You already checked in today, at ${time}.`);
  expect(await records()).toHaveLength(1);
});

test('the grid follows taps live, and its counters filter', async ({ server, open }) => {
  const { home, employee, manager, records } = await companyAt(server, 12);
  const grid = await open(manager, `${home}/team-attendance`);
  await expect(counter(grid, 'Not in yet: 3')).toBeVisible();

  const clock = await open(employee, `${home}/attendance`);
  await button(clock, 'Check in').dblclick();
  await counter(grid, 'Working: 1').click();
  await expect(text(grid, 'Test employee')).toBeVisible();
  await expect(text(grid, 'Test owner')).toBeHidden();

  await button(clock, 'Check out').click();
  await expect(text(clock, 'Check out already?')).toBeVisible();
  await button(clock.getByRole('dialog'), 'Check out').click();
  await expect(counter(grid, 'Checked out: 1')).toBeVisible();
  expect(await records()).toHaveLength(1);
});

test('an offline check-in survives a reload and keeps its time on a phone whose clock is wrong', async ({
  server,
  open,
}) => {
  const { home, employee, records } = await companyAt(server, 12);
  const page = await open(employee, 'about:blank', { timezoneId: 'America/Los_Angeles' });
  await page.clock.install({ time: Date.now() - 5 * 3_600_000 });
  await page.goto(`${home}/attendance`);
  await expect(text(page, 'Not checked in')).toBeVisible();

  const isApiCall = ({ pathname }) => /^\/(attendance|auth|hubs|workspaces)/.test(pathname);
  await page.context().route(isApiCall, (route) => route.abort());
  await button(page, 'Check in').click();
  const tappedAt = Date.now();
  await expect(text(page, 'Saved on this phone')).toBeVisible();
  await page.clock.fastForward('20:00');
  await page.reload();
  await expect(text(page, 'Saved on this phone')).toBeVisible();
  expect(await records()).toEqual([]);

  await page.context().unroute(isApiCall);
  await page.reload();
  await expect(text(page, /^Confirmed \d/)).toBeVisible();
  // Neither the five hours nor the twenty minutes by which the phone's clock was off ever passed.
  const [{ checkIn }] = await records();
  expect(Math.abs(Date.parse(checkIn) - tappedAt)).toBeLessThan(60_000);
});

test('a check-in that waited long is marked, until a manager confirms it', async ({
  server,
  open,
}) => {
  const { home, orgId, employee, manager } = await companyAt(server, 12);
  await employee.post('/attendance/check-in', { orgId, waitedMs: 20 * 60_000 });
  const page = await open(employee, `${home}/attendance`);
  await expect(text(page, 'Recorded offline')).toBeVisible();
  await expect(text(page, 'Sent to a manager to confirm')).toBeVisible();

  const attention = await open(manager, `${home}/team-attendance/attention`);
  await button(attention, 'Confirm').click();
  await expect(text(attention, 'Nothing waits for you.')).toBeVisible();
  await expect(text(page, /^Confirmed \d/)).toBeVisible();
});

test('a forgotten check-out goes from request through approval to history', async ({
  server,
  open,
}) => {
  const { home, employee, manager, enter } = await companyAt(server, 12);
  await enter(employee, 1, '09:00');
  const page = await open(employee, `${home}/attendance`);
  await button(page, 'Check in').click();
  await expect(text(page, 'Did you forget to check out?')).toBeVisible();
  await button(page, 'Yes, check in for today').click();

  await button(page, 'I forgot to check out').click();
  await pickTime(page, 'Check-out', '17:30');
  await field(page, 'Reason').fill('My phone died');
  await button(page, 'Send request').click();
  await expect(button(page, 'Withdraw')).toBeVisible();
  await expect(button(page, 'I forgot to check out')).toBeHidden();

  const boss = await open(manager, home);
  await boss.getByRole('link', { name: /Team Attendance Needs attention.*1/ }).click();
  await button(boss, 'Needs attention (1)').click();
  await button(boss, 'Approve').click();
  await field(boss, 'Note').fill('Charge it next time');
  await button(boss.getByRole('dialog'), 'Approve').click();
  await expect(text(boss, 'Nothing waits for you.')).toBeVisible();

  await button(page, /^Notifications/).click();
  await text(page, /approved your correction.*Charge it next time/).click();
  await expect(text(page, 'Request approved by Test manager')).toBeVisible();
  await expect(text(page, /09:00–17:30.* · 8 h 30 min/).first()).toBeVisible();
});

test('a night worker is offered both ways out, and can withdraw a request', async ({
  server,
  open,
}) => {
  const { home, employee, enter, records } = await companyAt(server, 6);
  await enter(employee, 1, '22:00');
  const page = await open(employee, `${home}/attendance`);
  await button(page, 'I forgot to check out').click();
  await pickTime(page, 'Check-out', '05:00');
  await field(page, 'Reason').fill('Left early');
  await button(page, 'Send request').click();
  await button(page, 'Withdraw').click();

  await button(page, 'Check out now').click();
  await expect.poll(async () => (await records())[0].minutes).toBeGreaterThanOrEqual(480);
  await expect(text(page, /^Checked out$/)).toBeVisible();
});

test('a shift that has begun reminds, until reminders are switched off', async ({
  server,
  open,
}) => {
  const { home, orgId, owner, employee, timeOf } = await companyAt(server, 12);
  const start = timeOf(new Date(Date.now() - 60_000).toISOString());
  const hours = { start, end: '20:00', graceMinutes: 10, workingDays: [0, 1, 2, 3, 4, 5, 6] };
  const shift = await owner.post('/shifts', { ...hours, orgId, name: 'Afternoon' });
  await owner.post('/roster', { orgId, shiftId: shift.id, employeeIds: [employee.employeeId] });

  const page = await open(employee, `${home}/attendance`);
  await expect(text(page, 'Time to check in')).toBeVisible();
  await page.getByRole('switch', { name: 'Shift reminders' }).click();
  await expect(text(page, 'Time to check in')).toBeHidden();
});

test('a correction made offline shows on the grid at once, and arrives later', async ({
  server,
  open,
}) => {
  const { home, manager, records } = await companyAt(server, 12);
  const page = await open(manager, `${home}/team-attendance`);
  await expect(counter(page, 'Not in yet: 3')).toBeVisible();
  await page.context().setOffline(true);
  for (const [label, time] of [
    ['Check-in', '08:00'],
    ['Check-out', '11:00'],
  ]) {
    await button(page, 'Correct: Test employee').click();
    await pickTime(page, label, time);
    await field(page, 'Reason').fill('No signal in the yard');
    await button(page, 'Save correction').click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  await expect(counter(page, 'Checked out: 1')).toBeVisible();
  await expect(text(page, 'Waiting to sync')).toBeVisible();

  await page.context().setOffline(false);
  await expect.poll(records).toMatchObject([{ minutes: 180, version: 2 }]);
});
