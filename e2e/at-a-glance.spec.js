import { test } from './support/demo.js';
import { button, expect, text } from './support/test.js';
import { enterDemo, moveTo } from './support/tour.js';

test.use({ serviceWorkers: 'block' });

const tablePages = [
  'team-tasks',
  'team-attendance',
  'directory',
  'payroll',
  'transactions',
  'invoices',
];
const whole = { ratio: 1 };

/** How many of these are in view with nothing scrolled. The last may lose its bottom hairline. */
const countInView = (elements) =>
  elements.evaluateAll(
    (all) =>
      new Promise((resolve) => {
        if (all.length === 0) return resolve(0);
        const observer = new IntersectionObserver((entries) => {
          observer.disconnect();
          resolve(entries.filter(({ intersectionRatio }) => intersectionRatio > 0.95).length);
        });
        for (const element of all) observer.observe(element);
      }),
  );

const expectInView = (elements, least, message) =>
  expect.poll(() => countInView(elements), { message }).toBeGreaterThanOrEqual(least);

test("a manager's Home says who is in, what waits and how projects stand, without scrolling", async ({
  page,
  demo,
}) => {
  await enterDemo(page, demo, 'manager');
  await expect(page.getByRole('link', { name: /^\d+ Missing/ })).toBeInViewport(whole);
  await expect(button(page, /^Attendance that needs attention/)).toBeInViewport(whole);
  const projectButtons = page.getByRole('button').filter({ has: page.getByRole('progressbar') });
  await expect(projectButtons.first()).toBeInViewport(whole);
});

test('a phone shows seven people or tasks at once', async ({ page, demo }) => {
  const anyName = new RegExp(demo.staff.map(({ name }) => name).join('|'));
  const main = page.getByRole('main');
  await enterDemo(page, demo, 'owner');
  for (const [path, rows] of [
    ['team-attendance', main.getByRole('link', { name: anyName })],
    ['directory', button(main, anyName)],
    ['team-tasks', main.getByRole('group').getByRole('link')],
  ]) {
    await moveTo(page, `/w/${demo.orgId}/${path}`);
    await expectInView(rows, 7, path);
  }
});

test('the drawer of a small phone opens on the current page', async ({ page, demo }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await enterDemo(page, demo, 'owner');
  await moveTo(page, `/w/${demo.orgId}/invoices`);
  await button(page, 'Menu').click();
  await expect(page.getByRole('menuitem', { name: 'Invoices' })).toBeInViewport(whole);
});

test.describe('on a laptop', () => {
  test.use({ viewport: { width: 1366, height: 800 } });

  test('a table shows twelve rows at once', async ({ page, demo }) => {
    await enterDemo(page, demo, 'owner');
    for (const path of tablePages) {
      await moveTo(page, `/w/${demo.orgId}/${path}`);
      await expectInView(page.getByRole('rowgroup').getByRole('row'), 12, path);
    }
  });

  test('the timesheet shows a whole month, and a board its three columns', async ({
    page,
    demo,
  }) => {
    await enterDemo(page, demo, 'owner');
    await moveTo(page, `/w/${demo.orgId}/team-attendance/timesheet`);
    const someone = await page.getByRole('main').getByRole('link').first().innerText();
    const days = button(page, new RegExp(`^${someone.split('\n')[0]}, `));
    await expectInView(days, 28);
    await expect(days.last()).toBeInViewport(whole);

    const [project] = await demo.as.owner.list(`/projects?orgId=${demo.orgId}`);
    await moveTo(page, `/w/${demo.orgId}/projects/${project.id}?view=board`);
    for (const name of ['To do', 'In progress', 'Done'])
      await expect(page.getByRole('heading', { name, exact: true })).toBeInViewport(whole);
  });
});

test("a new organization's Home leads through people, shifts and a task, then lets go", async ({
  open,
  server,
}) => {
  const { orgId, owner } = await server.company([]);
  const page = await open(owner, `/w/${orgId}`);
  const shift = {
    name: 'Morning',
    start: '08:00',
    end: '16:00',
    workingDays: [0, 1, 2, 3, 4],
    graceMinutes: 10,
  };
  for (const [step, pageTitle, list, record] of [
    ['Start by adding your people', 'Directory', '/employees', { orgId, name: 'Cook' }],
    ['Set up your shifts', 'Shifts', '/shifts', { orgId, ...shift }],
    ['Give someone a first task', 'Team Tasks', '/tasks', { workspaceId: orgId, title: 'Mop' }],
  ]) {
    await expect(button(page, new RegExp(`^${step}`))).not.toContainText('Done');
    await button(page, new RegExp(`^${step}`)).click();
    await expect(page.getByRole('heading', { name: pageTitle, exact: true })).toBeVisible();
    await owner.post(list, record);
    await page.goBack();
    if (list !== '/tasks') await expect(button(page, new RegExp(`^${step}`))).toContainText('Done');
  }
  await expect(text(page, 'Who is in')).toBeVisible();
  await expect(text(page, 'First steps')).toHaveCount(0);
});
