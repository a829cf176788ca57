import { randomUUID } from 'node:crypto';
import { freePort } from '../scripts/lib/ports.js';
import { startBuiltServer } from '../scripts/lib/server.js';
import { startSmtp } from '../apps/api/testing/smtp.js';
import { button, expect, field, test as base, text } from './support/test.js';

const test = base.extend({
  /** A server of the test's own, which sends real mail to `smtp`. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async mailing({}, use) {
    const port = await freePort();
    const smtp = await startSmtp(port);
    const server = await startBuiltServer({ SMTP_URL: `smtp://127.0.0.1:${port}` });
    await use({ ...server, smtp });
    await Promise.all([server.stop(), smtp.stop()]);
  },
});

const textOf = ({ raw }) => {
  const body = raw.slice(raw.indexOf('\r\n\r\n'));
  return /Encoding: base64/.test(raw) ? Buffer.from(body, 'base64').toString() : body;
};

const screens = [
  {
    locale: 'en-GB',
    words: ['E-mail', 'Send me a code', 'Code', 'Sign in', 'Send a new code'],
    refusal: 'That code is wrong or no longer works',
    signedIn: 'Create organization',
  },
  {
    locale: 'ar-IQ',
    words: ['البريد الإلكتروني', 'أرسل لي رمزاً', 'الرمز', 'تسجيل الدخول', 'أرسل رمزاً جديداً'],
    refusal: 'الرمز خاطئ أو لم يعد صالحاً',
    signedIn: 'إنشاء مؤسسة',
  },
];

for (const { locale, words, refusal, signedIn } of screens) {
  const [address, send, code, signIn, resend] = words;

  test(`after a stranger's guesses, a long code signs in (${locale})`, async ({
    browser,
    mailing,
  }) => {
    const { url, pageUrl, smtp } = mailing;
    const email = `${randomUUID()}@example.com`;
    const page = await browser.newPage({ locale, viewport: { width: 320, height: 640 } });
    const newestCode = () => textOf(smtp.mailFor(email).at(-1)).match(/\u200e?\d[\d ]{5,}/)[0];
    await page.goto(pageUrl);
    await field(page, address).fill(email);
    await button(page, send).click();
    await expect(field(page, code)).toBeVisible();

    const guess = { email, code: newestCode() === '000000' ? '000001' : '000000' };
    for (let turn = 0; turn < 5; turn += 1) {
      await page.request.post(`${url}/auth/otp/verify`, { data: guess });
    }
    await field(page, code).fill(newestCode());
    await button(page, signIn).click();
    await expect(text(page, refusal)).toBeVisible();

    await button(page, resend).click();
    await expect.poll(() => smtp.mailFor(email).length).toBe(2);
    await expect(text(page, refusal)).toHaveCount(0);
    await field(page, code).fill(newestCode());
    const isWhole = (input) => input.scrollWidth <= input.clientWidth;
    await expect.poll(() => field(page, code).evaluate(isWhole)).toBe(true);
    await button(page, signIn).click();
    await expect(text(page, signedIn)).toBeVisible();
    await page.close();
  });
}
