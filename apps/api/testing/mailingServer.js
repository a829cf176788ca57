import { randomUUID } from 'node:crypto';
import { onTestFinished, vi } from 'vitest';
import { freePort } from '../../../scripts/lib/ports';
import { createMailer } from '../src/mail/mailer';
import { apiClient } from './client';
import { openServer } from './openServer';
import { startSmtp } from './smtp';

export const newAddress = () => `${randomUUID()}@example.com`;

/** Runs `work` that many times, a batch at once, and gives the results. */
export async function times(count, work) {
  const results = [];
  while (results.length < count) {
    const length = Math.min(50, count - results.length);
    results.push(...(await Promise.all(Array.from({ length }, work))));
  }
  return results;
}

/** For one test: the real server on an empty database, mailing to a mail server on loopback. */
export async function startMailingServer(env = {}) {
  const port = await freePort();
  const smtp = await startSmtp(port);
  const server = await openServer({
    env: { SMTP_URL: `smtp://127.0.0.1:${port}`, RATE_LIMIT: '1000000', ...env },
  });
  const { services, nobody } = server;
  services.mailer = await createMailer(services.settings);
  const log = vi.spyOn(console, 'error').mockReturnValue();
  onTestFinished(async () => {
    log.mockRestore();
    await Promise.all([server.close(), smtp.stop()]);
  });

  const ask = (email) => nobody.send('POST', '/auth/otp/request', { email });
  const verify = (email, code) => nobody.send('POST', '/auth/otp/verify', { email, code });

  /** As a person would: asks, and types the newest code in the mailbox. */
  async function signIn(email = newAddress()) {
    await ask(email);
    const tokens = await nobody.post('/auth/otp/verify', { email, code: smtp.codeFor(email) });
    const { userId, sessionId } = await services.signer.readAccessToken(tokens.accessToken);
    const client = apiClient(server.url, () => services.signer.signAccessToken(userId, sessionId));
    return { ...client, ...tokens, email };
  }

  /** A new person with an organization of their own. */
  async function founder(name = 'Example Trading') {
    const person = await signIn();
    const { id: orgId } = await person.post('/organizations', { name });
    const invite = (email = newAddress()) =>
      person.send('POST', '/invites', { orgId, email, name: 'Test invitee', role: 'employee' });
    return { ...person, orgId, invite };
  }

  return { ...server, smtp, log, ask, verify, signIn, founder };
}
