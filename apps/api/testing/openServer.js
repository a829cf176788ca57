import { randomUUID } from 'node:crypto';
import { buildServer } from '../src/http/server';
import { prepareServices } from '../src/services';
import { readSettings } from '../src/settings';
import { apiClient, makeCompany } from './client';
import { openTestDatabase } from './database';

/** The real server on loopback and a real database, with its mail and its clock in hand. */
export async function openServer({ env = {}, database, ...options } = {}) {
  const outbox = [];
  let fixedTime;
  const services = await prepareServices({
    settings: readSettings(env),
    database: database ?? (await openTestDatabase()),
    mailer: async (mail) => void outbox.push(mail),
    clock: () => fixedTime ?? Date.now(),
  });
  const app = await buildServer(services, options);
  const url = await app.listen({ port: 0, host: '127.0.0.1' });

  const nobody = apiClient(url);
  const lastCode = (email) =>
    outbox.findLast((mail) => mail.to === email).terminalLine.match(/\d{6}$/)[0];

  /** The client's token is always current, however far a test moves the clock. */
  async function signIn(email = `${randomUUID()}@example.com`) {
    await nobody.post('/auth/otp/request', { email });
    const tokens = await nobody.post('/auth/otp/verify', { email, code: lastCode(email) });
    const { userId, sessionId } = await services.signer.readAccessToken(tokens.accessToken);
    const client = apiClient(url, () => services.signer.signAccessToken(userId, sessionId));
    return { ...client, ...tokens, email };
  }

  return {
    app,
    url,
    services,
    outbox,
    nobody,
    lastCode,
    signIn,
    close: () => app.close().then(() => services.database.close()),
    company: (roles, settings) => makeCompany(signIn, roles, settings),
    /** Stops the server's clock at an instant; with none, lets it run again. */
    setTime: (instant) => void (fixedTime = instant && new Date(instant).getTime()),
  };
}
