import { readFileSync } from 'node:fs';
import { chooseFromMore, companyAt, pickTime } from './support/attendance.js';
import { button, expect, field, test, text } from './support/test.js';

test('a manager adds a night with a reason, then clears it', async ({ server, open }) => {
  const { home, manager, records } = await companyAt(server, 12);
  const page = await open(manager, `${home}/team-attendance`);
  await button(page, 'Previous day').click();
  await expect(button(page, 'Correct: Test employee')).toBeVisible();
  await expect(button(page, 'Correct: Test manager')).toBeHidden();

  await button(page, 'Correct: Test employee').click();
  await pickTime(page, 'Check-in', '22:00');
  await pickTime(page, 'Check-out', '21:00');
  await expect(text(page, 'Check-out must come after check-in.')).toBeVisible();
  await pickTime(page, 'Check-out', '06:00');
  await button(page, 'Save correction').click();
  await expect(text(page, 'This is required.')).toBeVisible();
  await field(page, 'Reason').fill('Covered the night');
  await button(page, 'Save correction').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await text(page, /22:00–06:00/).click();

  await button(page, 'Correct this day').click();
  await page.getByRole('radio', { name: 'Clear the day' }).click();
  await field(page, 'Reason').fill('Wrong person');
  await button(page, 'Save correction').click();
  await expect(text(page, 'Corrected by Test manager')).toHaveCount(2);
  expect(await records()).toMatchObject([{ checkIn: null, reason: 'Wrong person' }]);
});

test('two managers correcting one day get the choice', async ({ server, open }) => {
  const { home, manager, employee, enter, dateOf, instant, records } = await companyAt(server, 12);
  await enter(employee, 1, '09:00', '17:00');
  const page = await open(manager, `${home}/team-attendance/${employee.employeeId}/${dateOf(1)}`);
  await button(page, 'Correct this day').click();
  await pickTime(page, 'Check-out', '18:00');
  await field(page, 'Reason').fill('Stocktaking');
  await enter(employee, 1, '08:00', '16:00');
  await button(page, 'Save correction').click();

  await expect(page.getByRole('dialog')).toContainText(/Your version.*18:00.*Their version.*16:00/);
  await button(page, 'Keep mine').click();
  await expect
    .poll(records)
    .toMatchObject([{ checkIn: instant(1, '08:00'), checkOut: instant(1, '18:00') }]);
});

test('a new shift makes people recorded together late, on the timesheet and in its CSV', async ({
  server,
  open,
}) => {
  const { home, manager, hire, dateOf } = await companyAt(server, 12);
  await hire('employee', 'موظف تجريبي');
  const page = await open(manager, `${home}/team-attendance`);
  async function chooseEmployees() {
    await button(page, /^People: /).click();
    await page.getByRole('checkbox', { name: /Test employee/ }).click();
    await page.getByRole('checkbox', { name: /موظف تجريبي/ }).click();
    await button(page, 'Done (2)').click();
  }

  await chooseFromMore(page, 'Shifts');
  await button(page, 'Add shift').click();
  await field(page, 'Shift name').fill('Morning');
  await pickTime(page, 'Start', '08:00');
  await field(page, 'Grace in minutes').fill('٥');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await button(page, 'Assign a shift').click();
  await chooseEmployees();
  await button(page, 'Save').click();
  await expect(text(page, '2 people · 5 min grace')).toBeVisible();
  await button(page, 'Back').click();

  await chooseFromMore(page, 'Enter times for several people');
  await chooseEmployees();
  await pickTime(page, 'Check-in', '08:20');
  await pickTime(page, 'Check-out', '11:20');
  await field(page, 'Reason').fill('=Power cut');
  await button(page, 'Save times').click();
  await expect(page.getByRole('checkbox', { name: 'Late: 2' })).toBeVisible();

  await chooseFromMore(page, 'Timesheet');
  const download = page.waitForEvent('download');
  await button(page, 'Export CSV').click();
  const csv = readFileSync(await (await download).path(), 'utf8');
  expect(csv).toMatch(/^\ufeffName,/);
  expect(csv).toMatch(
    new RegExp(`موظف تجريبي,${dateOf(0)},Checked out,Morning,.*,180,3,20,.*,'=Power cut`),
  );
  await button(page, /^Test employee, .*Late$/).click();
  await expect(text(page, /^Late 20 min$/)).toBeVisible();
});

test('a holiday shows on the grid until it is deleted', async ({ server, open }) => {
  const { home, manager, orgId, dateOf } = await companyAt(server, 12);
  const page = await open(manager, `${home}/team-attendance/holidays`);
  await button(page, 'Add holiday').click();
  await field(page, 'Holiday name').fill('Founding day');
  await button(page, /^Date: /).click();
  await page.getByRole('radio', { name: new RegExp(`^${Number(dateOf(0).slice(8))} `) }).click();
  await button(page, 'Save').click();
  const grid = await open(manager, `${home}/team-attendance`);
  await expect(text(grid, 'Holiday: Founding day')).toBeVisible();

  await text(page, 'Founding day').click();
  await button(page, 'Delete').click();
  await button(page.getByRole('dialog', { name: 'Delete Founding day?' }), 'Delete').click();
  await expect(text(grid, 'Holiday: Founding day')).toBeHidden();
  expect(await manager.list(`/holidays?orgId=${orgId}`)).toEqual([]);
});
