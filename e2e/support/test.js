import { test as base, expect } from '@playwright/test';
import { startBuiltServer } from '../../scripts/lib/server.js';

export { expect };

export const test = base.extend({
  /** The built server, shared by one worker's tests. Each test makes its own people and company. */
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const server = await startBuiltServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ server }, use) => use(server.pageUrl),

  /** `open(person, path)` gives a separate browser in which that person is already signed in. */
  async open({ browser, server }, use) {
    const contexts = [];
    const crashes = [];
    await use(async (person, path, { preferences, ...options } = {}) => {
      const { user, refreshToken } = await server.signIn(person.email);
      const localStorage = [
        { name: 'session', value: JSON.stringify(user) },
        { name: 'preferences', value: JSON.stringify({ version: 1, state: { ...preferences } }) },
      ];
      const storageState = { origins: [{ origin: server.pageUrl, localStorage }] };
      const context = await browser.newContext({ ...options, storageState });
      contexts.push(context);
      await context.addCookies([
        {
          name: 'refreshToken',
          value: refreshToken,
          domain: 'localhost',
          path: '/auth',
          httpOnly: true,
        },
      ]);
      const page = await context.newPage();
      page.on('pageerror', (error) => crashes.push(error.message));
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(crashes).toEqual([]);
  },
});

export const button = (scope, name) =>
  scope.getByRole('button', { name, exact: typeof name === 'string' });

export const field = (scope, name) => scope.getByRole('textbox', { name, exact: true });

/** Pages further down the stack stay mounted, so text is looked for among what is visible. */
export const text = (scope, words) => scope.getByText(words).filter({ visible: true });

/** Presses the button of the sheet on top, where the page behind has one of the same name. */
export const confirm = (page, label) => button(page.getByRole('dialog').last(), label).click();

export async function goTo(page, destination) {
  await button(page, 'Menu').click();
  await page.getByRole('menuitem', { name: destination, exact: true }).click();
}

export async function signInOnScreen(page, server, email) {
  await field(page, 'E-mail').fill(email);
  await button(page, 'Send me a code').click();
  await field(page, 'Code').fill(await server.takeCode(email));
  await button(page, 'Sign in').click();
}

/** A button ignores a second tap for half a second, which a test can be quicker than. */
export const letDoubleTapPass = (page) => page.waitForTimeout(600);
