import { readdirSync } from 'node:fs';
import { expect } from '@playwright/test';

/** Signs a role of the demo in. The theme follows the browser's, so a test can change it in place. */
export async function enterDemo(page, demo, role, preferences = { theme: 'system' }) {
  const stored = JSON.stringify({ version: 1, state: preferences });
  await page.addInitScript((value) => (localStorage.preferences ??= value), stored);
  await page.goto(`${demo.pageUrl}/demo/?as=${role}`);
  await page.getByRole('heading', { level: 1 }).waitFor();
}

/** Moves within the app, as the browser's Back and Forward do, which is far quicker than a load. */
export async function moveTo(page, path) {
  await page.evaluate((address) => {
    history.pushState(null, '', address);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
  await settle(page);
}

/** How many elements the page has, or 0 while it has no heading or has a skeleton in view. */
function sizeOnceLoaded() {
  const isInView = (element) =>
    element.checkVisibility() && element.getBoundingClientRect().top < innerHeight;
  const all = (selector) => [...document.querySelectorAll(selector)];
  const isLoading = all('[role=progressbar]:not([aria-valuenow])').some(isInView);
  return isLoading || !all('h1, h2').some(isInView) ? 0 : all('*').length;
}

/** Waits until the page has loaded and stopped changing. */
async function settle(page) {
  let size;
  async function isStill() {
    const before = size;
    size = await page.evaluate(sizeOnceLoaded);
    return size > 0 && size === before;
  }
  await expect.poll(isStill, { intervals: [150], timeout: 20_000 }).toBe(true);
}

/**
 * Every page of a company. Each file in stops/ lists one area's pages as [path, ...the buttons that
 * open its main sheets], and may ask `first(list)` for a record to open.
 */
async function stopsOf({ as, orgId }) {
  // The demo's first month is closed, and its days offer no correction.
  const lastWeek = new Date(Date.now() - 7 * 86_400_000).toISOString().slice(0, 10);
  const filters = { '/attendance': `&from=${lastWeek}` };
  const first = async (list) =>
    (await as.owner.list(`${list}?orgId=${orgId}&workspaceId=${orgId}${filters[list] ?? ''}`))[0];
  const folder = new URL('stops/', import.meta.url);
  const all = [];
  for (const file of readdirSync(folder)) {
    const { stops } = await import(new URL(file, folder).href);
    all.push(...(await stops(first)));
  }
  return all;
}

/** Calls `visit(name)` on every screen and main sheet, as the owner, who may open them all. */
export async function tour(page, demo, visit, { preferences, label = (words) => words } = {}) {
  await enterDemo(page, demo, 'owner', preferences);
  for (const [path, ...sheets] of await stopsOf(demo)) {
    await moveTo(page, `/w/${demo.orgId}/${path}`);
    await visit(path || 'home');
    for (const sheet of sheets) {
      await page
        .getByRole('button', { name: label(sheet), exact: true })
        .first()
        .click();
      await page.getByRole('dialog').waitFor();
      await settle(page);
      await visit(`${path || 'home'}, ${sheet}`);
      await page.keyboard.press('Escape');
      await expect(page.getByRole('dialog')).toHaveCount(0);
    }
  }
  await moveTo(page, '/choose');
  await visit('switcher');
  const personal = (await demo.as.owner.list('/workspaces')).find(({ id }) => id !== demo.orgId);
  await moveTo(page, `/w/${personal.id}`);
  await visit('personal');

  await page.context().clearCookies();
  await page.evaluate(() => localStorage.removeItem('session'));
  await page.goto(`${demo.pageUrl}/sign-in`);
  await page.getByRole('textbox').first().waitFor();
  await visit('sign-in');

  await page.goto(`${demo.pageUrl}/demo/?as=kiosk`);
  const anyName = new RegExp(demo.staff.map(({ name }) => name).join('|'));
  const someone = page.getByRole('button', { name: anyName }).first();
  await someone.waitFor();
  await visit('kiosk');
  await someone.click();
  await page.getByRole('button', { name: '0', exact: true }).waitFor();
  await visit('kiosk, keypad');
}
