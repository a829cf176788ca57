import { expect, test, text } from './support/test.js';
import { hasWebKit, openWebKit } from './support/webKit.js';

test('in WebKit: sign in, check in, finish a task, and edit while the server is down', async ({
  server,
}) => {
  test.skip(!process.env.CI && !hasWebKit(), 'No WebKit here. Install webkit2gtk-driver and xvfb.');
  const { orgId, owner, employee } = await server.company(['employee']);
  const assign = (title) =>
    owner.post('/tasks', { workspaceId: orgId, title, assigneeId: employee.employeeId });
  const [first, second] = [await assign('Wipe tables'), await assign('Lock up')];
  const statusOf = async ({ id }) => (await owner.get(`/tasks/${id}`)).status;

  const browser = await openWebKit();
  try {
    await browser.goTo(`${server.pageUrl}/sign-in`);
    await browser.type('E-mail', employee.email);
    await browser.tap('Send me a code');
    await browser.type('Code', await server.takeCode(employee.email));
    await browser.tap('Sign in');
    await browser.shows('Personal');

    await browser.goTo(`${server.pageUrl}/w/${orgId}`);
    await browser.tap('Check in');
    await browser.shows('Confirmed');
    await browser.goTo(`${server.pageUrl}/w/${orgId}/my-tasks`);
    await browser.tap('Done: Wipe tables');
    await expect.poll(() => statusOf(first)).toBe('done');

    await server.whileStopped(async () => {
      await browser.shows('Offline – changes will sync');
      await browser.tap('Start: Lock up');
      await browser.shows('Waiting to sync');
    });
    await expect.poll(() => statusOf(second), { timeout: 45_000 }).toBe('in_progress');
  } finally {
    await browser.close();
  }
});

test('the web app can be installed, and a phone is told how, once', async ({ open, server }) => {
  const { orgId, employee } = await server.company(['employee']);
  const page = await open(employee, `/w/${orgId}`, { hasTouch: true, isMobile: true });
  const devTools = await page.context().newCDPSession(page);
  const { data, errors } = await devTools.send('Page.getAppManifest');
  const { display, icons } = JSON.parse(data);
  expect([display, errors]).toEqual(['standalone', []]);
  for (const { src } of icons)
    expect((await page.request.get(src)).headers()['content-type']).toBe('image/png');

  await expect(text(page, 'Add this app to your Home Screen')).toBeVisible();
  await page.getByRole('button', { name: 'Hide this hint' }).click();
  await page.reload();
  await expect(text(page, /^Live$/)).toBeVisible();
  await expect(text(page, 'Add this app to your Home Screen')).toHaveCount(0);
});
