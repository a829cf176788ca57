import { afterFirstSunday, staffedCompany, today } from './support/leave.js';
import { button, confirm, expect, field, test, text } from './support/test.js';

const nextMonth = (days) => afterFirstSunday(1, days);
const vacationLeft = (page) => text(page, 'Vacation days left').locator('..');
const pickDay = (page, date) =>
  page.getByRole('radio', { name: new RegExp(`^${Number(date.slice(8))} `) }).click();

async function pickDates(page, startDate, endDate) {
  await button(page, /^First day/).click();
  await button(page, 'Next month').click();
  await pickDay(page, startDate);
  await button(page, /^Last day/).click();
  await pickDay(page, endDate);
}

async function fillRequest(page, startDate, endDate) {
  await button(page, 'Request leave').click();
  await pickDates(page, startDate, endDate);
}

test('check 6: three approved days of five leave two, and three more are blocked', async ({
  open,
  server,
}) => {
  const { home, orgId, manager, employee } = await staffedCompany(server, ['manager']);
  const page = await open(employee, `${home}/leave`);
  await expect(vacationLeft(page)).toHaveText(/left5$/);
  // Wednesday to Sunday, over the weekend.
  await fillRequest(page, nextMonth(3), nextMonth(7));
  await expect(text(page, '3 working days')).toBeVisible();
  await field(page, 'Reason').fill('Family visit');
  await button(page, 'Submit').click();
  await expect(text(page, /^Pending$/)).toBeVisible();

  const boss = await open(manager, `${home}/leave-approvals`);
  await expect(text(boss, 'Family visit')).toBeVisible();
  await button(boss, 'Approve').click();
  await field(boss, 'Note').fill('Hand over first');
  await confirm(boss, 'Approve');
  await expect(text(boss, 'No request is waiting.')).toBeVisible();
  await expect(vacationLeft(page)).toHaveText(/left2$/);
  await expect(text(page, 'Hand over first')).toBeVisible();

  await fillRequest(page, nextMonth(14), nextMonth(16));
  await field(page, 'Reason').fill('A second trip');
  await button(page, 'Submit').click();
  await expect(text(page, 'Not enough leave. Days needed: 3. Days available: 2.')).toBeVisible();
  await expect(field(page, 'Reason')).toHaveValue('A second trip');
  expect(await employee.list(`/leave?orgId=${orgId}`)).toHaveLength(1);
});

test('deciding waits for a connection, and the decision reaches the bell', async ({
  open,
  server,
}) => {
  const { home, ask, manager, employee } = await staffedCompany(server, ['manager']);
  await ask('vacation', nextMonth(0), nextMonth(1));
  const boss = await open(manager, `${home}/leave-approvals`);
  await expect(button(boss, 'Approve')).toBeEnabled();
  await boss.context().setOffline(true);
  await expect(button(boss, 'Approve')).toBeDisabled();
  await expect(button(boss, 'Reject')).toBeDisabled();
  await expect(text(boss, 'Deciding a request needs a connection.')).toBeVisible();

  await boss.context().setOffline(false);
  await button(boss, 'Reject').click();
  await field(boss, 'Note').fill('Stocktake week');
  await confirm(boss, 'Reject');

  const page = await open(employee, home);
  await button(page, 'Notifications, 1 unread').click();
  await text(page, /^Test manager rejected your leave from \d+ \w+/).click();
  await expect(text(page, 'Stocktake week')).toBeVisible();
  await expect(vacationLeft(page)).toHaveText(/left5$/);
});

test('a request made offline is sent later, and cancelling approved leave refunds it', async ({
  open,
  server,
}) => {
  const { home, orgId, grant, employee } = await staffedCompany(server, []);
  await grant('vacation', nextMonth(0), nextMonth(1));
  const page = await open(employee, `${home}/leave`);
  await expect(vacationLeft(page)).toHaveText(/left3$/);
  await button(page, 'Cancel leave').click();
  await confirm(page, 'Cancel leave');
  await expect(vacationLeft(page)).toHaveText(/left5$/);

  await page.context().setOffline(true);
  await fillRequest(page, nextMonth(0), nextMonth(3));
  await button(page, 'Submit').click();
  await expect(text(page, /^Pending$/)).toBeVisible();
  await page.context().setOffline(false);
  await expect
    .poll(() => employee.list(`/leave?orgId=${orgId}&status=pending`))
    .toMatchObject([{ days: 4 }]);
});

test('the assignee picker marks who is on leave today', async ({ open, server }) => {
  const { home, grant, manager } = await staffedCompany(server, ['manager']);
  await grant('unpaid', today(), nextMonth(1));
  const page = await open(manager, `${home}/team-tasks`);
  await button(page, 'New task').click();
  await button(page, /^Assignee:/).click();
  await expect(page.getByRole('radio', { name: /On leave to/ })).toHaveText(/Test employee/);
});

test('a manager enters leave for someone with no account, and then shortens it', async ({
  open,
  server,
}) => {
  const { home, orgId, owner, manager } = await staffedCompany(server, ['manager']);
  const porter = await owner.post('/employees', {
    orgId,
    name: 'Porter',
    leaveBalances: { vacation: 10 },
  });
  const balance = async () => (await owner.get(`/employees/${porter.id}`)).leaveBalances.vacation;
  const page = await open(manager, `${home}/leave-approvals`);
  await button(page, 'Enter for someone').click();
  await page.getByRole('radio', { name: 'Porter' }).click();
  await pickDates(page, nextMonth(0), nextMonth(4));
  await button(page, 'Save and approve').click();
  await expect.poll(balance).toBe(5);

  await page.getByRole('radio', { name: 'Approved' }).click();
  await button(page, 'Shorten').click();
  await button(page, /^Last day/).click();
  await pickDay(page, nextMonth(1));
  await confirm(page, 'Shorten');
  await expect(text(page, /· 2 working days/)).toBeVisible();
  await expect.poll(balance).toBe(8);
});
