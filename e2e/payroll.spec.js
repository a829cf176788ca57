import { afterFirstSunday, staffedCompany, today } from './support/leave.js';
import { button, confirm, expect, field, goTo, test, text } from './support/test.js';

const editPay = (page, name = 'Test employee') => button(page, `Edit pay: ${name}`);
const row = (page, name = 'Test employee') => page.getByRole('button').filter({ hasText: name });
const openLine = (page, name) => row(page, name).click();

test('check 8: base 1000, three unpaid days and 50 of allowance pay 950.00, then lock', async ({
  open,
  server,
}) => {
  const { home, grant, owner, hr, employee } = await staffedCompany(server, ['hr']);
  await owner.patch(`/employees/${hr.employeeId}`, { baseSalary: '600000', salaryCurrency: 'IQD' });
  await grant('unpaid', afterFirstSunday(-1), afterFirstSunday(-1, 2));
  const own = await open(employee, `${home}/payslips`);
  const page = await open(hr, `${home}/payroll`);
  await button(page, 'Previous month').click();
  await button(page, 'Calculate').click();
  await openLine(page);
  await expect(text(page, 'Days of unpaid leave: 3')).toBeVisible();
  await confirm(page, 'Close');
  await expect(editPay(page, 'Test hr')).toBeDisabled();

  await editPay(page).click();
  await expect(field(page, 'Unpaid days')).toHaveValue('3');
  await field(page, 'Allowances').fill('٥٠');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(row(page)).toContainText(/Edited.*950\.00.*USD/);
  await expect(text(own, 'A payslip appears here once its month is processed.')).toBeVisible();

  await button(page, 'Process').click();
  await expect(text(page.getByRole('dialog'), '950.00')).toBeVisible();
  await confirm(page, 'Process');
  await expect(text(page, /^Processed$/)).toBeVisible();
  await expect(editPay(page)).toBeDisabled();
  await expect(button(page, 'Process')).toHaveCount(0);

  await expect(text(own, /950\.00.*USD/)).toBeVisible();
  await expect(text(own, 'Net pay')).toHaveCount(1);
  await goTo(own, 'Home');
  await button(own, /^Notifications/).click();
  await expect(text(own, /^Your payslip for \w+ \d{4} is ready/)).toBeVisible();
});

test('check 12: Calculate is refused for a month that is already processed', async ({
  open,
  server,
}) => {
  const { home, orgId, hr } = await staffedCompany(server, ['hr']);
  const { id } = await hr.post('/payroll/calculate', { orgId, month: today().slice(0, 7) });
  const processed = await hr.post(`/payroll/${id}/process`);
  const page = await open(hr, `${home}/payroll`);
  await expect(text(page, /^Processed$/)).toBeVisible();
  await button(page, 'Calculate').click();
  await expect(text(page, 'This month is already processed')).toBeVisible();
  expect(await hr.get(`/payroll/${id}`)).toEqual(processed);
});

test('Calculate and Process are disabled offline, while a line can still be edited', async ({
  open,
  server,
}) => {
  const { home, orgId, hr, employee } = await staffedCompany(server, ['hr']);
  const page = await open(hr, `${home}/payroll`);
  await button(page, 'Calculate').click();
  await expect(button(page, 'Process')).toBeEnabled();
  await page.context().setOffline(true);
  await expect(button(page, 'Calculate')).toBeDisabled();
  await expect(button(page, 'Process')).toBeDisabled();
  await editPay(page).click();
  await field(page, 'Deductions').fill('25');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(row(page)).toContainText(/975\.00.*USD/);

  await page.context().setOffline(false);
  await button(page, 'Process').click();
  await confirm(page, 'Process');
  await expect
    .poll(() => employee.list(`/payslips?orgId=${orgId}`))
    .toMatchObject([{ net: '975.00' }]);
});

test('Process pays only the amounts that were on screen', async ({ open, server }) => {
  const { home, orgId, owner, hr, employee } = await staffedCompany(server, ['hr']);
  const run = await hr.post('/payroll/calculate', { orgId, month: today().slice(0, 7) });
  const line = run.payslips.find(({ employeeId }) => employeeId === employee.employeeId);
  const page = await open(hr, `${home}/payroll`);
  await button(page, 'Process').click();
  await owner.patch(`/payslips/${line.id}`, { allowances: '10' });
  await expect(text(page, 'The draft has changed since these totals were shown.')).toBeVisible();
  await expect(button(page.getByRole('dialog'), 'Process')).toBeDisabled();
  await confirm(page, 'Cancel');

  await owner.patch(`/employees/${employee.employeeId}`, { baseSalary: '1200' });
  await expect(text(page, 'Calculate the draft again.')).toBeVisible();
  await expect(button(page, 'Process')).toBeDisabled();
  await button(page, 'Calculate').click();
  await expect(row(page)).toContainText(/1,210\.00.*USD/);
  await expect(button(page, 'Process')).toBeEnabled();
});

test('a backdated raise is carried, named, kept under typed figures and printed', async ({
  open,
  server,
}) => {
  const { home, orgId, hr, employee } = await staffedCompany(server, ['hr']);
  const lastMonth = afterFirstSunday(-1).slice(0, 7);
  await hr.post(
    `/payroll/${(await hr.post('/payroll/calculate', { orgId, month: lastMonth })).id}/process`,
  );

  const page = await open(hr, `${home}/directory/${employee.employeeId}`);
  await button(page, 'Change salary').click();
  await field(page, 'Monthly salary').fill('12000');
  await button(page, /^From when/).click();
  await button(page, 'Previous month').click();
  await page.getByRole('radio', { name: /^1 / }).click();
  await button(page, 'Save').click();
  await button(page, /^12,000\.00 USD/).click();
  await field(page, 'Monthly salary').fill('1200');
  await button(page, 'Save').click();
  await expect(text(page, /^Owed for .*salary changed.*200\.00 USD/)).toBeVisible();

  await goTo(page, 'Payroll');
  await button(page, 'Calculate').click();
  await editPay(page).click();
  await field(page, /^Allowances, besides the .*200\.00/).fill('50');
  await field(page, 'Note').fill('Eid bonus');
  await button(page, 'Save').click();
  await expect(row(page)).toContainText('1,450.00');
  await openLine(page);
  const carried = page.getByRole('checkbox', { name: /^Owed for/ });
  await carried.click();
  await expect(text(page.getByRole('dialog'), '1,250.00 USD')).toBeVisible();
  await carried.click();
  await confirm(page, 'Close');

  await button(page, 'Process').click();
  await expect(text(page, 'attendance is not closed')).toBeVisible();
  await confirm(page, 'Process');
  await button(page, 'Send to the books').click();
  await expect(text(page, /^Only one person is paid in/)).toBeVisible();
  await confirm(page, 'Send');
  await expect(text(page, 'Sent to the books')).toBeVisible();
  await button(page, 'More for this month').click();
  await page.getByRole('menuitem', { name: 'Signature sheet' }).click();
  await confirm(page, 'English');
  await expect(page.locator('#printout')).toContainText(/Signature.*Test employee.*1,450\.00/s);

  const own = await open(employee, `${home}/payslips`);
  await button(own, 'Share as PDF').first().click();
  await confirm(own, 'العربية');
  await expect(own.locator('#printout')).toContainText(
    /قسيمة راتب.*200\.00.*1,450\.00.*Eid bonus/s,
  );
});

test('an absence ticked offline becomes unpaid, and a draft can be discarded', async ({
  open,
  server,
}) => {
  const { home, orgId, owner, hr } = await staffedCompany(server, ['hr']);
  // An invite is tracked from its first recorded day, which lets last month hold absences.
  const invite = await owner.post('/invites', {
    orgId,
    email: `${orgId}@example.com`,
    name: 'Porter',
    role: 'employee',
  });
  const [employeeId, date] = [invite.employeeId, afterFirstSunday(-1)];
  await owner.patch(`/employees/${employeeId}`, { baseSalary: '900', hireDate: '2020-01-01' });
  const times = { checkIn: `${date}T05:00:00Z`, checkOut: `${date}T13:00:00Z` };
  await owner.post('/attendance/corrections', {
    employeeId,
    date,
    ...times,
    reason: 'Paper sheet',
  });

  const page = await open(hr, `${home}/payroll`);
  await button(page, 'Previous month').click();
  await button(page, 'Calculate').click();
  await openLine(page, 'Porter');
  await page.context().setOffline(true);
  await page.getByRole('checkbox').first().click();
  await expect(text(page.getByRole('dialog'), '870.00 USD')).toBeVisible();
  await page.context().setOffline(false);
  await expect
    .poll(() => hr.list(`/payslips?orgId=${orgId}&employeeId=${employeeId}`))
    .toMatchObject([{ net: '870.00' }]);
  await confirm(page, 'Close');

  await button(page, 'More for this month').click();
  await page.getByRole('menuitem', { name: 'Discard draft' }).click();
  await confirm(page, 'Discard draft');
  await expect(text(page, 'This month has not been calculated yet.')).toBeVisible();
});

test('a wide screen shows twelve lines or more, and opens one beside them', async ({
  open,
  server,
}) => {
  const { home, orgId, hr } = await staffedCompany(server, ['hr']);
  for (let count = 10; count < 30; count++) {
    await hr.post('/employees', { orgId, name: `Cook ${count}`, baseSalary: '600' });
  }
  await hr.post('/payroll/calculate', { orgId, month: today().slice(0, 7) });
  const page = await open(hr, `${home}/payroll`, { viewport: { width: 1366, height: 800 } });
  const twelfth = page.getByRole('row', { name: /Cook 21/ });
  await expect(twelfth).toBeInViewport({ ratio: 0.9 });
  await twelfth.click();
  await expect(button(page, 'Edit figures')).toBeEnabled();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
