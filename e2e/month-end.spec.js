import { companyAt } from './support/attendance.js';
import { downloaded, exportList, printed, sheet } from './support/books.js';
import { button, confirm, expect, field, goTo, test, text } from './support/test.js';

// Last month, on a shift of 09:00 to 17:00. An hour of overtime pays base ÷ 30 ÷ 8 × 1.5.
//
//           base          worked            overtime            net pay
//   Sara    960 USD       8 + 11 = 19 h     3 h × 6 = 18        978.00 USD
//   رقية    720,000 IQD   10 h              2 h × 4,500         729,000 IQD
//   كرار    600,000 IQD   8 h               none                600,000 IQD
//
// The dinars come to 1,329,000, which at 1,500 to the dollar is 886.00. With Sara's 978.00 the
// month's expenses are 1,864.00. A client paid 2,500.00, so the net is 636.00.
const staff = [
  { name: 'Sara', baseSalary: '960', salaryCurrency: 'USD', leftAt: ['17:00', '20:00'] },
  { name: 'رقية', baseSalary: '720000', salaryCurrency: 'IQD', leftAt: ['19:00'] },
  { name: 'كرار', baseSalary: '600000', salaryCurrency: 'IQD', leftAt: ['17:00'] },
];

async function lastMonthWorked(server) {
  const company = await companyAt(server, 12, ['hr', 'accountant']);
  const { orgId, owner, accountant, dateOf } = company;
  const daysIntoMonth = Number(dateOf(0).slice(8));
  const people = [];
  for (const { name, leftAt, ...salary } of staff) {
    const person = await company.hire('employee', name);
    await owner.patch(`/employees/${person.employeeId}`, salary);
    await company.putOnShift([person], { name, start: '09:00', end: '17:00' });
    for (const [index, time] of leftAt.entries()) {
      await company.enter(person, daysIntoMonth + 3 + index, '09:00', time);
    }
    people.push(person);
  }
  const [date, lastDay] = [dateOf(daysIntoMonth + 10), dateOf(daysIntoMonth)];
  const { id } = await accountant.post('/invoices', {
    ...{ orgId, clientName: 'فندق النخيل', currency: 'USD', issueDate: date, dueDate: lastDay },
    lines: [{ description: 'Banquet', qty: 100, unitPrice: '25' }],
  });
  await accountant.post(`/invoices/${id}/send`);
  await accountant.post(`/invoices/${id}/payments`, { amount: '2500', date });
  return { ...company, people, date, lastDay, month: lastDay.slice(0, 7) };
}

const cellsOf = (lines, name) => lines.find((line) => line.startsWith(name)).split(',');

test('a closed month becomes payslips, booked expenses, cash flow and files', async ({
  open,
  server,
}) => {
  const { home, hr, owner, accountant, people, date, lastDay, month } =
    await lastMonthWorked(server);

  const timesheet = await open(owner, `${home}/team-attendance/timesheet`);
  await button(timesheet, 'Previous month').click();
  await button(timesheet, 'Close month').click();
  await button(timesheet, 'Settle these first').click();
  await button(timesheet, 'Approve all 2').click();
  await expect(text(timesheet, 'Nothing waits for you.')).toBeVisible();
  await button(timesheet, 'Back').click();
  await button(timesheet, 'Close month').click();
  await confirm(timesheet, 'Close month');
  await expect(text(timesheet, /^Closed$/)).toBeVisible();
  await timesheet.getByRole('radio', { name: 'Totals' }).click();
  const hours = await downloaded(timesheet, () => button(timesheet, 'Export CSV').click());
  expect(staff.map(({ name }) => cellsOf(hours, name)[3])).toEqual(['19', '10', '8']);

  const payroll = await open(hr, `${home}/payroll`);
  await button(payroll, 'Previous month').click();
  await button(payroll, 'Calculate').click();
  await button(payroll, /^Overtime: /).click();
  await confirm(payroll, 'Add overtime');
  await expect(text(payroll, /1,329,000/)).toBeVisible();
  await button(payroll, 'Process').click();
  await expect(sheet(payroll)).toContainText('978.00');
  await expect(sheet(payroll)).not.toContainText('attendance is not closed');
  await confirm(payroll, 'Process');
  await button(payroll, 'Send to the books').click();
  await expect(sheet(payroll)).toContainText(/Only one person is paid in .?USD/);
  await confirm(payroll, 'Send');
  await expect(text(payroll, 'Sent to the books')).toBeVisible();
  const pay = await downloaded(payroll, async () => {
    await button(payroll, 'More for this month').click();
    await payroll.getByRole('menuitem', { name: 'Export CSV' }).click();
  });
  expect(staff.map(({ name }) => cellsOf(pay, name).slice(1, 9).join())).toEqual([
    `${month},Processed,USD,960.00,18.00,0.00,0,978.00`,
    `${month},Processed,IQD,720000,9000,0,0,729000`,
    `${month},Processed,IQD,600000,0,0,0,600000`,
  ]);

  const own = await open(people[1], `${home}/payslips`);
  const payslip = await printed(own, button(own, 'Share as PDF'), 'العربية');
  await expect(payslip).toContainText(/رقية.*720,000.*9,000.*729,000/s);

  // Booked with no connection, and sent when it returns.
  const books = await open(accountant, `${home}/transactions`);
  await button(books, /^Book: Wages for/).click();
  await expect(sheet(books)).toContainText(/1,329,000 IQD.*978\.00 USD.*Salaries/);
  await expect(books.locator('body')).not.toContainText(/Sara|رقية|كرار|729,000/);
  await books.context().setOffline(true);
  await field(books, 'Exchange rate').fill('1,500');
  await confirm(books, 'Book wages');
  await expect(button(books, /^Wages for.*1,329,000 IQD.*886\.00 USD/)).toBeVisible();
  await expect(button(books, /^Wages for.*978\.00 USD/)).toBeVisible();
  await expect(button(books, /^Book: /)).toHaveCount(0);
  await books.context().setOffline(false);
  await expect(text(books, 'Waiting to sync')).toHaveCount(0);
  await expect(button(books, /^Wages for/)).toHaveCount(2);

  const rows = (await exportList(books))
    .slice(1)
    .map((line) => line.replace(/for \w+ \d+/, 'for it'));
  expect(rows.sort()).toEqual([
    `${date},Income,Invoice payments,فندق النخيل,INV-0001,2500.00,USD,1,2500.00`,
    `${lastDay},Expense,Salaries,Wages for it,,1329000,IQD,0.000666666667,886.00`,
    `${lastDay},Expense,Salaries,Wages for it,,978.00,USD,1,978.00`,
  ]);

  await goTo(books, 'Cash Flow');
  const figures = /income 2,500\.00 USD, expenses 1,864\.00 USD, net 636\.00 USD/;
  await books.getByRole('radio', { name: figures }).click();
  await expect(books.getByRole('progressbar', { name: 'Salaries' })).toBeVisible();

  await goTo(books, 'Invoices');
  expect((await exportList(books)).slice(1)).toEqual([
    `INV-0001,فندق النخيل,,,${date},${lastDay},Paid,USD,2500.00,2500.00,0.00`,
  ]);
});
