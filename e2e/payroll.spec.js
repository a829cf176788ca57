import { afterFirstSunday, staffedCompany, today } from './support/leave.js';
import { button, confirm, expect, field, goTo, test, text } from './support/test.js';

const editPay = (page, name = 'Test employee') => button(page, `Edit pay: ${name}`);

test('check 8: base 1000, three unpaid days and 50 of allowance pay 950.00, then lock', async ({
  open,
  server,
}) => {
  const { home, grant, hr, employee } = await staffedCompany(server, ['hr']);
  await grant('unpaid', afterFirstSunday(-1), afterFirstSunday(-1, 2));
  const own = await open(employee, `${home}/payslips`);
  const page = await open(hr, `${home}/payroll`);
  await button(page, 'Previous month').click();
  await button(page, 'Calculate').click();
  await expect(text(page, 'Days of unpaid leave: 3')).toBeVisible();
  await expect(editPay(page, 'Test hr')).toBeDisabled();

  await editPay(page).click();
  await expect(field(page, 'Unpaid days')).toHaveValue('3');
  await field(page, 'Allowances').fill('٥٠');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(text(page, /950\.00.*USD/)).toBeVisible();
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
  await expect(text(page, /975\.00.*USD/)).toBeVisible();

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
  await expect(text(page, /1,210\.00.*USD/)).toBeVisible();
  await expect(button(page, 'Process')).toBeEnabled();
});
