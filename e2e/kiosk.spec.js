import { companyAt } from './support/attendance.js';
import { setUpKiosk, storedOn, tapAtKiosk, tile, typePin } from './support/kiosks.js';
import { importList } from './support/people.js';
import {
  button,
  confirm,
  expect,
  letDoubleTapPass,
  field,
  goTo,
  signInOnScreen,
  test,
  text,
} from './support/test.js';

const cook = 'Test cook';
const pin = '4071';

async function kioskWithCook({ open, server }, options) {
  const company = await companyAt(server, 11, ['manager', 'employee']);
  const { orgId, owner, manager, home } = company;
  const { id } = await owner.post('/employees', { orgId, name: cook });
  await manager.put(`/kiosk-access/${id}/pin`, { pin });
  const door = await open(manager, `${home}/kiosks`, options);
  await setUpKiosk(door);
  const requests = async () => (await owner.get(`/attendance/attention?orgId=${orgId}`)).requests;
  return { ...company, door, requests };
}

test('someone with no account is imported, works a day at the kiosk, and is paid', async ({
  open,
  server,
}) => {
  const { home, owner, manager, records, timeOf } = await companyAt(server, 11, ['manager']);
  const office = await open(owner, `${home}/directory`);
  await importList(
    office,
    `Name\tJob title\tSalary\n${cook}\tCook\t750,000 IQD\nTest waiter\tWaiter\t400 USD`,
  );

  const door = await open(manager, `${home}/kiosks`);
  await door.getByRole('radio', { name: 'PINs' }).click();
  await button(door, 'Give PINs').click();
  await confirm(door, 'Give PINs');
  await expect(button(door, 'I have noted them')).toBeVisible();
  const [, given] = /Test cook\s*(\d{4})/.exec(await door.getByRole('dialog').innerText());
  await letDoubleTapPass(door);
  await button(door, 'I have noted them').click();
  await door.getByRole('radio', { name: 'Devices' }).click();
  await setUpKiosk(door);

  const grid = await open(manager, `${home}/team-attendance`);
  const row = grid.getByRole('link', { name: new RegExp(`^${cook}`) });
  await tapAtKiosk(door, cook, given, 'Check in');
  await expect(text(door, 'Checked in')).toBeVisible();
  const [{ checkIn }] = await records();
  await expect(text(door.getByRole('alert'), timeOf(checkIn))).toBeVisible();
  await expect(row).toContainText('Working');
  await expect(tile(door, cook, 'Working since')).toBeVisible();

  await door.context().setOffline(true);
  await tapAtKiosk(door, cook, given, 'Check out');
  await expect(text(door, 'Saved here. It counts once a manager accepts it.')).toBeVisible();
  await expect(tile(door, cook, 'Left at')).toBeVisible();
  await expect(text(door, 'Waiting to be sent: 1')).toBeVisible();
  expect(JSON.stringify(await storedOn(door))).not.toMatch(new RegExp(`"${given}\\\\?"`));

  await door.context().setOffline(false);
  await button(grid, /^Needs attention \(1\)/).click();
  await expect(text(door, 'Waiting to be sent')).toHaveCount(0);
  expect(await records()).toMatchObject([{ checkIn, checkOut: null }]);
  await button(grid, 'Approve').click();
  await confirm(grid, 'Approve');
  await expect(grid.getByRole('dialog')).toHaveCount(0);
  await grid.goBack();
  await expect(row).toContainText('Checked out');
  await row.click();
  await expect(text(grid, /Front door/).first()).toBeVisible();

  await office.goto(`${home}/payroll`);
  await button(office, 'Calculate').click();
  await button(office, 'Process').click();
  await confirm(office, 'Process');
  await expect(text(office, /^Processed$/)).toBeVisible();
  await expect(button(office, new RegExp(cook)).first()).toBeVisible();
  await expect(text(office, /750,000.*IQD/).first()).toBeVisible();
});

test('the device keeps nothing of the manager, and only a manager gets out of it', async ({
  open,
  server,
}) => {
  const { door, home, orgId, manager, employee } = await kioskWithCook({ open, server });
  const cookies = async () => (await door.context().cookies()).map(({ name }) => name);
  await expect.poll(cookies).toEqual([]);
  const traces = new RegExp(`"(session|cache|queue)|${manager.user.id}|${manager.email}`);
  await expect.poll(async () => JSON.stringify(await storedOn(door))).not.toMatch(traces);
  await door.goto(`${home}/team-attendance`);
  await expect(tile(door, cook, 'Not in')).toBeVisible();

  const stop = button(door, 'Manager: switch off this kiosk');
  await stop.click();
  await signInOnScreen(door, server, employee.email);
  await expect(text(door, 'Only a manager can switch this kiosk off.')).toBeVisible();
  await expect.poll(cookies).toEqual([]);

  await stop.click();
  await signInOnScreen(door, server, manager.email);
  await expect(button(door, 'Menu')).toBeVisible();
  expect(await manager.list(`/kiosks?orgId=${orgId}`)).toMatchObject([{ isOn: false }]);
  expect(Object.keys(await storedOn(door)).filter((key) => key.startsWith('kiosk'))).toEqual([]);
});

test('a manager’s unsent edit holds up the conversion until it has arrived', async ({
  open,
  server,
}) => {
  const { home, manager, records } = await companyAt(server, 11, ['manager']);
  const door = await open(manager, `${home}/attendance`);
  await door.route('**/attendance/check-in', (route) =>
    route.fulfill({ status: 503, json: { code: 'server_error' } }),
  );
  await button(door, 'Check in').click();
  await goTo(door, 'Kiosks');
  await button(door, 'Set up a kiosk').click();
  await confirm(door, 'Make this device the kiosk');
  await expect(text(door, 'Some of your changes are not sent yet.')).toBeVisible();

  await door.unrouteAll();
  await expect(async () => {
    await confirm(door, 'Make this device the kiosk');
    await expect(tile(door, 'Test manager', 'Working since')).toBeVisible({ timeout: 5000 });
  }).toPass();
  expect(await records()).toHaveLength(1);
});

test('offline taps outlast a changed clock, a reload and a new pairing', async ({
  open,
  server,
}) => {
  const { door, orgId, manager, requests } = await kioskWithCook({ open, server });
  await expect(tile(door, cook)).toBeVisible();
  await door.route(/\/(kiosk\/|health)/, (route) => route.abort());
  await door.clock.setSystemTime(Date.now() - 3 * 3_600_000);
  const before = Date.now();
  await tapAtKiosk(door, cook, pin, 'Check in');
  await expect(text(door, 'Saved here.')).toBeVisible();
  const after = Date.now();
  await door.clock.setSystemTime(Date.now());
  await door.reload();
  await expect(tile(door, cook, 'Working since')).toBeVisible();

  const [{ id }] = await manager.list(`/kiosks?orgId=${orgId}`);
  await manager.post(`/kiosks/${id}/switch-off`);
  await door.unrouteAll();
  await door.reload();
  await expect(text(door, 'Front door is switched off.')).toBeVisible();
  await expect.poll(async () => JSON.stringify(await storedOn(door))).not.toContain(cook);
  await button(door, 'Sign in').click();
  await signInOnScreen(door, server, manager.email);
  await button(door, /^Example Trading/).click();
  await goTo(door, 'Kiosks');
  await expect(text(door, 'Taps waiting on this device: 1.')).toBeVisible();
  await button(door, 'More for Front door').click();
  await door.getByRole('menuitem', { name: 'Use this device for it' }).click();
  await confirm(door, 'Make this device the kiosk');

  await expect.poll(requests).toMatchObject([{ taps: [{ kind: 'checkIn', unconfirmed: true }] }]);
  const [{ checkIn }] = await requests();
  expect(Date.parse(checkIn)).toBeGreaterThan(before - 60_000);
  expect(Date.parse(checkIn)).toBeLessThan(after + 60_000);
});

test('sideways: a wrong PIN, a new PIN, breaks, Arabic, and the way back to the names', async ({
  open,
  server,
}) => {
  const viewport = { width: 844, height: 390 };
  const { door, records } = await kioskWithCook({ open, server }, { viewport });
  await tile(door, cook).click();
  await expect(button(door, '0')).toBeInViewport({ ratio: 1 });
  await typePin(door, '0000');
  await expect(text(door, 'That PIN is wrong.')).toBeVisible();
  await typePin(door, pin);
  await button(door, 'Change PIN').click();
  await typePin(door, '25802580');
  await expect(text(door, 'Your PIN is changed.')).toBeVisible();
  await button(door, 'Check in').dblclick();

  for (const [action, status] of [
    ['Lunch', 'At lunch'],
    ['Back to work', 'Working'],
    ['Break', 'On a break'],
  ]) {
    await tapAtKiosk(door, cook, '2580', action);
    await expect(tile(door, cook, status)).toBeVisible();
  }
  await button(door, 'العربية').click();
  await expect(text(door, 'اضغط على اسمك')).toBeVisible();
  await tapAtKiosk(door, cook, '2580', 'تسجيل الانصراف');
  await expect(text(door, 'سُجّل انصرافك')).toBeVisible();
  const [{ breaks, checkOut }] = await records();
  expect([breaks.map(({ kind }) => kind), checkOut]).toEqual([
    ['lunch', 'short'],
    expect.any(String),
  ]);

  await tile(door, cook).click();
  await typePin(door, '25');
  await expect(tile(door, cook)).toBeVisible({ timeout: 30_000 });
});

test('a manager resets a PIN and keeps someone to the kiosk, who then changes it in Profile', async ({
  open,
  server,
}) => {
  const { home, manager, employee } = await companyAt(server, 11, ['manager', 'employee']);
  const phone = await open(employee, `${home}/attendance`);
  await expect(button(phone, 'Check in')).toBeVisible();
  const door = await open(manager, `${home}/kiosks`);
  await door.getByRole('radio', { name: 'PINs' }).click();
  await button(door, /^Test employee/).click();
  await door.getByRole('switch', { name: 'Checks in only at a kiosk' }).click();
  await expect(text(phone, 'You check in and out at the kiosk.')).toBeVisible();
  await expect(button(phone, 'Check in')).toHaveCount(0);
  await button(door, 'Set a PIN').click();
  await confirm(door, 'Save');
  await expect(button(door, 'Change PIN')).toBeVisible();
  await confirm(door, 'Close');

  await goTo(phone, 'Profile');
  await button(phone, 'Change PIN').click();
  await field(phone, 'PIN').fill('٩٠١٢');
  await confirm(phone, 'Save');
  await expect(text(phone, 'PIN saved')).toBeVisible();

  await door.getByRole('radio', { name: 'Devices' }).click();
  await setUpKiosk(door);
  await tapAtKiosk(door, 'Test employee', '9012', 'Check in');
  await expect(text(door, 'Checked in')).toBeVisible();
});
