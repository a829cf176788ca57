import { button, confirm, expect, text } from './test.js';

/** From the Kiosks page of a manager who is signed in on the device. */
export async function setUpKiosk(page) {
  await button(page, 'Set up a kiosk').click();
  await confirm(page, 'Make this device the kiosk');
  await expect(text(page, 'Tap your name')).toBeVisible();
}

export const tile = (page, name, status = '') => button(page, new RegExp(`^${name}, ${status}`));

export async function typePin(page, pin) {
  for (const digit of pin) await button(page, digit).click();
}

/** One person's whole turn, up to the receipt. */
export async function tapAtKiosk(page, name, pin, action) {
  await tile(page, name).click();
  await typePin(page, pin);
  await button(page, action).click();
}

export const storedOn = (page) => page.evaluate(() => ({ ...localStorage }));
