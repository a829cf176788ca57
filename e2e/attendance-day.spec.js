import { readFileSync } from 'node:fs';
import { chooseFromMore, companyAt, pickTime } from './support/attendance.js';
import { button, confirm, expect, field, test, text } from './support/test.js';

const hourMs = 3_600_000;
const counter = (page, name) => page.getByRole('checkbox', { name, exact: true });

test('a split day goes on with Back to work, through lunch and an undone check-out', async ({
  server,
  open,
}) => {
  const { home, orgId, employee, manager, putOnShift, records } = await companyAt(server, 12);
  const gap = { kind: 'gap', start: '11:00', end: '14:00' };
  await putOnShift([employee], { name: 'Split', start: '07:00', end: '18:00', plannedBreak: gap });
  await employee.post('/attendance/check-in', { orgId, waitedMs: 5 * hourMs });
  await employee.post('/attendance/check-out', { orgId, waitedMs: 2 * hourMs });
  const grid = await open(manager, `${home}/team-attendance`);
  const page = await open(employee, `${home}/attendance`);
  await expect(text(page, /Due back at .?14:00/)).toBeVisible();

  await button(page, 'Check in').click();
  await expect(page.getByRole('alert')).toContainText('Tap Back to work to go on.');
  await button(page, 'Back to work').click();
  await expect(counter(grid, 'Working: 1')).toBeVisible();
  await button(page, 'Lunch').click();
  await expect(text(page, 'of lunch left')).toBeVisible();
  await expect(counter(grid, 'On a break: 1')).toBeVisible();
  await button(page, 'End lunch').click();
  await expect(counter(grid, 'Working: 1')).toBeVisible();

  await button(page, 'Check out').click();
  await expect(counter(grid, 'Checked out: 1')).toBeVisible();
  await button(page, 'Undo check-out').click();
  await button(grid, 'Check out: Test employee').click();
  await confirm(grid, 'Check out');
  await expect(text(page, /^Checked out$/)).toBeVisible();

  const [{ breaks, minutes, correctedBy }] = await records();
  expect(breaks.map(({ kind }) => kind)).toEqual(['away', 'lunch']);
  expect(minutes).toBeGreaterThanOrEqual(180);
  expect(minutes).toBeLessThan(185);
  expect(correctedBy).toBe(manager.employeeId);
});

test('a double tap on Home checks in and no more, and a break needs no signal', async ({
  server,
  open,
}) => {
  const { home, employee, records } = await companyAt(server, 12);
  const page = await open(employee, home);
  await button(page, 'Check in').dblclick({ delay: 80 });
  await expect(text(page, /^Confirmed/)).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.context().setOffline(true);
  await button(page, 'Break').click();
  await expect(text(page, 'of paid break left')).toBeVisible();
  await expect(text(page, 'Saved on this phone')).toBeVisible();
  await page.context().setOffline(false);
  await expect
    .poll(records)
    .toMatchObject([{ checkOut: null, breaks: [{ kind: 'short', end: null }] }]);
});

test("last week's forgotten check-out opens its form from Home, offline", async ({
  server,
  open,
}) => {
  const { home, orgId, employee, enter, instant } = await companyAt(server, 12);
  await enter(employee, 8, '09:00');
  const page = await open(employee, home);
  await expect(button(page, 'I forgot to check out')).toBeVisible();
  await page.context().setOffline(true);
  await button(page, 'I forgot to check out').click();
  await pickTime(page, 'Check-out', '17:00');
  await button(page, 'Forgot to tap').click();
  await button(page, 'Send request').click();
  await expect(button(page, 'I forgot to check out')).toBeHidden();

  await page.context().setOffline(false);
  await expect
    .poll(() => employee.list(`/attendance/requests?orgId=${orgId}`))
    .toMatchObject([{ checkOut: instant(8, '17:00'), reason: 'Forgot to tap' }]);
});

test('a paper row takes three taps, and its break can be edited', async ({ server, open }) => {
  const { home, employee, manager, putOnShift, records } = await companyAt(server, 12);
  const lunch = { kind: 'lunch', start: '13:00', end: '13:30' };
  await putOnShift([employee], { name: 'Day', start: '09:00', end: '17:00', plannedBreak: lunch });
  const page = await open(manager, `${home}/team-attendance`);
  await button(page, 'Previous day').click();
  await expect(button(page, 'Today')).toBeVisible();
  await button(page, 'Correct: Test employee').click();
  await button(page, 'As scheduled').click();
  await button(page, 'Save correction').click();
  await expect.poll(records).toMatchObject([{ minutes: 450, reason: 'Worked as scheduled' }]);
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await expect(text(page, /09:00–17:00/)).toBeVisible();
  await button(page, 'Correct: Test employee').click();
  await pickTime(page, 'Break ends', '14:00');
  await expect(text(page, /Lunch .?13:00–13:30/)).toBeVisible();
  await expect(text(page, /Lunch .?13:00–14:00/)).toBeVisible();
  await button(page, 'From the paper sheet').click();
  await button(page, 'Save correction').click();
  await expect.poll(records).toMatchObject([{ minutes: 420 }]);
});

test('after midnight the pencil opens the night that is running', async ({ server, open }) => {
  const { home, employee, manager, putOnShift, enter, records } = await companyAt(server, 2);
  await putOnShift([employee], { name: 'Night', start: '22:00', end: '06:00' });
  await enter(employee, 1, '22:30');
  const page = await open(manager, `${home}/team-attendance`);
  await expect(counter(page, 'Late: 1')).toBeVisible();
  await button(page, 'Correct: Test employee').click();
  await expect(button(page, 'Check-in: 22:30')).toBeVisible();
  await pickTime(page, 'Check-in', '22:00');
  await button(page, 'Forgot to tap').click();
  await button(page, 'Save correction').click();
  await expect(counter(page, 'Late: 0')).toBeVisible();
  expect(await records()).toHaveLength(1);
});

test('several people get their own shifts, and a check-in alone replaces a whole day', async ({
  server,
  open,
}) => {
  const { home, employee, manager, hire, putOnShift, records, instant } = await companyAt(
    server,
    12,
  );
  const guard = await hire('employee', 'Test guard');
  await putOnShift([employee], { name: 'Day', start: '09:00', end: '17:00' });
  await putOnShift([guard], { name: 'Night', start: '22:00', end: '06:00' });
  const page = await open(manager, `${home}/team-attendance`);
  await button(page, 'Previous day').click();
  async function enterFor(names, fill) {
    await expect(button(page, 'Correct: Test guard')).toBeVisible();
    await chooseFromMore(page, 'Enter times for several people');
    await button(page, /^People: /).click();
    for (const name of names) await page.getByRole('checkbox', { name }).click();
    await button(page, `Done (${names.length})`).click();
    await fill();
    await button(page, 'From the paper sheet').click();
    await button(page, 'Save times').click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  const recordOf = async ({ employeeId }) =>
    (await records()).find((each) => each.employeeId === employeeId);

  await enterFor([/Test employee/, /Test guard/], () =>
    page.getByRole('radio', { name: 'As scheduled' }).click(),
  );
  await expect(counter(page, 'Checked out: 2')).toBeVisible();
  expect(await recordOf(guard)).toMatchObject({ checkIn: instant(1, '22:00'), minutes: 480 });
  await enterFor([/Test employee/], () => pickTime(page, 'Check-in', '08:00'));
  await expect
    .poll(() => recordOf(employee))
    .toMatchObject({ checkIn: instant(1, '08:00'), checkOut: null });
});

test('Needs attention shows a record that lapses while it is open', async ({ server, open }) => {
  const { home, orgId, employee, manager } = await companyAt(server, 12);
  const page = await open(manager, `${home}/team-attendance/attention`);
  await expect(text(page, 'Nothing waits for you.')).toBeVisible();
  const { id } = await employee.post('/attendance/check-in', {
    orgId,
    waitedMs: 16 * hourMs - 5000,
  });
  await manager.post('/attendance/confirm', { orgId, ids: [id] });
  await expect(button(page, 'Enter the check-out')).toBeVisible({ timeout: 20_000 });
});

test('overtime is approved, and its month is closed and reopened', async ({ server, open }) => {
  const { home, employee, owner, putOnShift, enter, dateOf, records } = await companyAt(server, 12);
  const lunch = { kind: 'lunch', start: '13:00', end: '13:30' };
  await putOnShift([employee], { name: 'Day', start: '09:00', end: '17:00', plannedBreak: lunch });
  const daysIntoMonth = Number(dateOf(0).slice(8));
  for (const [daysBefore, leftAt] of [
    [5, '17:00'],
    [4, '19:00'],
    [3, '18:00'],
  ]) {
    await enter(employee, daysIntoMonth + daysBefore, '09:00', leftAt);
  }
  const page = await open(owner, `${home}/team-attendance/timesheet`);
  await button(page, 'Previous month').click();
  await button(page, 'Close month').click();
  await expect(text(page, 'Still to settle in this month')).toBeVisible();
  await button(page, 'Settle these first').click();

  await button(page, 'Apply 3 planned breaks').click();
  await button(page, 'Approve all 2').click();
  await expect(text(page, 'Nothing waits for you.')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Close month').click();
  await expect(text(page, 'Nothing in this month waits for a decision.')).toBeVisible();
  await confirm(page, 'Close month');
  await expect(text(page, /^Closed$/)).toBeVisible();
  expect(await records()).toMatchObject([
    { overtimeMinutes: 0 },
    { overtimeMinutes: 120, overtimeStatus: 'approved' },
    { overtimeMinutes: 60, overtimeStatus: 'approved' },
  ]);

  await page.getByRole('radio', { name: 'Totals' }).click();
  await button(page, 'Search people').click();
  await page.getByRole('searchbox').fill('employee');
  const download = page.waitForEvent('download');
  await button(page, 'Export CSV').click();
  const lines = readFileSync(await (await download).path(), 'utf8')
    .trim()
    .split('\r\n');
  expect(lines.slice(1)).toEqual(['Test employee,3,1530,25.5,0,0,0,0,22.5,1.5,3,3,0']);

  await page.getByRole('link', { name: /^Test employee/ }).click();
  await button(page, /: Checked out, 9 h 30 min, Overtime$/).click();
  await expect(text(page, 'Overtime of 2 h approved by Test owner')).toBeVisible();
  await expect(button(page, 'Correct this day')).toBeHidden();
  await page.goBack();
  await page.goBack();
  await button(page, 'Reopen month').click();
  await field(page, 'Reason').fill('A missed day');
  await confirm(page, 'Reopen month');
  await expect(text(page, 'This month is still open.')).toBeVisible();
});
