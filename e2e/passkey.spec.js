import { randomUUID } from 'node:crypto';
import { button, expect, field, goTo, signInOnScreen, test, text } from './support/test.js';

async function attachAuthenticator(page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

test('a passkey added after the first code signs in, until it is removed', async ({
  page,
  server,
}) => {
  const email = `${randomUUID()}@example.com`;
  await attachAuthenticator(page);
  await page.goto('/');
  await signInOnScreen(page, server, email);
  await button(page, 'Add a passkey').click();
  await expect(text(page, 'Passkey added')).toBeVisible();
  await expect(text(page, 'Skip the code next time')).toHaveCount(0);

  await button(page, 'Sign out').click();
  await button(page, 'Sign in with a passkey').click();
  await expect(text(page, email)).toBeVisible();
  await page.reload();
  await button(page, /Personal/).click();

  await goTo(page, 'Settings');
  await button(page, /^Remove the passkey/).click();
  await button(page, 'Remove passkey').click();
  await expect(text(page, /^A passkey signs you in/)).toBeVisible();
  await button(page, 'Sign out').click();
  await button(page, 'Sign in with a passkey').click();
  await expect(text(page, 'That passkey was not accepted')).toBeVisible();
});

test('a device with no passkey falls back on the code, and the offer takes no for an answer', async ({
  page,
  server,
}) => {
  await attachAuthenticator(page);
  await page.goto('/');
  await button(page, 'Sign in with a passkey').click();
  await expect(text(page, 'No passkey was used')).toBeVisible();
  await expect(field(page, 'E-mail')).toBeVisible();

  await signInOnScreen(page, server, `${randomUUID()}@example.com`);
  await button(page, 'Not now').click();
  await page.reload();
  await expect(button(page, 'Create organization')).toBeVisible();
  await expect(button(page, 'Add a passkey')).toHaveCount(0);
});
