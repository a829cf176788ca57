import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { freePort } from '../../../../scripts/lib/ports';
import { startServer } from '../../testing/server';
import { startSmtp } from '../../testing/smtp';
import { readSettings } from '../settings';
import { createMailer } from './mailer';
import { codeMail, inviteMail } from './messages';

const port = await freePort();
const { inbox, stop } = await startSmtp(port);
afterAll(stop);
afterEach(() => vi.restoreAllMocks());

const server = await startServer({
  env: { SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM: 'hr@example.com' },
});
const mailer = await createMailer(server.services.settings);
server.services.mailer = mailer;

test('a code sent by SMTP signs its reader in, and is not printed', async () => {
  const log = vi.spyOn(console, 'log');
  const email = 'reader@example.com';
  await server.nobody.post('/auth/otp/request', { email });
  const { to, raw } = inbox.at(-1);
  const [, code] = raw.match(/code is (\d{6})/);

  expect(to).toEqual([email]);
  expect(raw).toContain('From: hr@example.com');
  expect((await server.nobody.post('/auth/otp/verify', { email, code })).user.email).toBe(email);
  expect(log).not.toHaveBeenCalled();
});

test('Arabic mail arrives intact', async () => {
  const mail = codeMail('reader@example.com', 'ar', '123456');
  await mailer(mail);
  const [, body] = inbox.at(-1).raw.split('\r\n\r\n');
  expect(Buffer.from(body, 'base64').toString().replaceAll('\r', '')).toBe(mail.text);
});

test("an organization's name reaches no header", async () => {
  const name = 'Example\r\nBcc: other@example.com';
  await mailer(inviteMail('reader@example.com', 'en', name, 'https://example.com/invite/1'));
  const { to, raw } = inbox.at(-1);
  expect(to).toEqual(['reader@example.com']);
  expect(raw.split('\r\n\r\n')[0]).not.toMatch(/^Bcc:|Example/m);
});

test('mail that the server turns away is reported to the caller and the log', async () => {
  const log = vi.spyOn(console, 'error').mockReturnValue();
  const email = 'unknown@example.com';
  expect(await server.nobody.send('POST', '/auth/otp/request', { email })).toMatchObject({
    status: 422,
    body: { code: 'mail_refused' },
  });
  expect(log).toHaveBeenCalledWith(expect.stringContaining('No such mailbox'));
});

test('without SMTP, a code is one line on standard output', async () => {
  const log = vi.spyOn(console, 'log').mockReturnValue();
  const printer = await createMailer(readSettings({}));
  await printer(codeMail('reader@example.com', 'ar', '012345'));
  expect(log.mock.calls).toEqual([['Sign-in code for reader@example.com: 012345']]);
});
