// Puts the manual's Caddyfile in front of the built server, on loopback, and uses the web app through
// it in Chromium: sign-in by mail, the cookie and the hub over HTTPS, and what a 502 leaves in the log.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium, expect as hastyExpect } from '@playwright/test';
import { startProcess, waitFor } from '../apps/api/testing/process.js';
import { startSmtp } from '../apps/api/testing/smtp.js';
import { signInOnScreen, text } from '../e2e/support/test.js';
import { startCaddy } from './lib/caddy.js';
import { chromiumPath } from './lib/chromium.js';
import { freePort } from './lib/ports.js';
import { root } from './lib/prepare.js';

const expect = hastyExpect.configure({ timeout: 45_000 });
const folder = mkdtempSync(join(tmpdir(), 'proxy-'));
const [port, serverPort, smtpPort] = [await freePort(), await freePort(), await freePort()];
const url = `https://localhost:${port}`;
const email = 'owner@example.com';
const settings = {
  PORT: serverPort,
  PUBLIC_URL: url,
  DATA_DIR: join(folder, 'data'),
  TRUST_PROXY: '127.0.0.1',
  SIGN_UP: 'invited',
  SMTP_URL: `smtp://127.0.0.1:${smtpPort}`,
};
const startServer = () =>
  startProcess(settings, { command: [process.execPath, join(root, 'dist/server/main.js')] });

const opensSocket = (page, path) =>
  page.evaluate(
    (address) =>
      new Promise((resolve) => {
        const socket = new WebSocket(address);
        socket.onopen = () => resolve(true);
        socket.onerror = () => resolve(false);
      }),
    url.replace('https', 'wss') + path,
  );

let smtp, server, caddy, browser;
try {
  smtp = await startSmtp(smtpPort);
  server = await startServer();
  caddy = await startCaddy({ folder, port, serverPort });
  // Caddy's root certificate is installed nowhere, so this one browser is told to accept it.
  browser = await chromium.launch({
    executablePath: chromiumPath(),
    args: ['--ignore-certificate-errors'],
  });
  const [page, reader] = [await browser.newPage(), await browser.newPage()];

  await page.goto(url);
  const takeCode = () => waitFor('the code', () => smtp.codeFor(email));
  await signInOnScreen(page, { takeCode }, email);
  const owner = await server.signIn(email, (address) => smtp.codesFor(address)[1]);
  await expect(text(page, 'Create organization')).toBeVisible();
  console.log('Signed in over HTTPS with a mailed code.');

  // A new page has no access token, so it gets in by the cookie alone.
  let frames = '';
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => (frames += payload)),
  );
  const refreshed = page.waitForResponse('**/auth/refresh');
  await page.goto(`${url}/w/${owner.user.id}`);
  const { accessToken } = await (await refreshed).json();
  await waitFor('the hub', () => frames);
  await owner.post('/tasks', { workspaceId: owner.user.id, title: 'Buy paper' });
  await waitFor('the event', () => frames.includes('TaskChanged'));
  const cookies = await page.context().cookies();
  expect(cookies.map(({ name }) => name).sort()).toEqual(['hubKey', 'refreshToken']);
  for (const cookie of cookies) {
    expect(cookie).toMatchObject({ secure: true, httpOnly: true });
  }
  console.log('The cookie kept the session, and the hub delivered an event.');

  // The worst case for the log: a fresh ticket that meets a 502, and so is never spent.
  await reader.goto(url);
  const ticket = await page.evaluate(async (token) => {
    const headers = { authorization: `Bearer ${token}` };
    const reply = await fetch('/hubs/work/negotiate', { method: 'POST', headers });
    return (await reply.json()).accessToken;
  }, accessToken);
  const path = `/hubs/work?access_token=${ticket}`;
  await server.stop();
  expect(await opensSocket(page, path)).toBe(false);
  await page.evaluate(
    (token) =>
      fetch('/auth/refresh', { method: 'POST', headers: { authorization: `Bearer ${token}` } }),
    accessToken,
  );
  await waitFor('both 502s in the log', () =>
    [path, '/auth/refresh'].every((logged) => caddy.log().includes(logged)),
  );
  for (const secret of [accessToken, ...cookies.map(({ value }) => value)]) {
    expect(caddy.log()).not.toContain(secret);
  }

  frames = '';
  server = await startServer();
  const asReader = { headers: { authorization: `Bearer ${ticket}` } };
  expect((await fetch(`${server.url}/account`, asReader)).status).toBe(401);
  expect(await opensSocket(reader, path)).toBe(false);
  expect(await opensSocket(page, path)).toBe(true);
  await waitFor('the app to reconnect', () => frames);
  console.log("After a 502, Caddy's log let its reader into nothing, and the app reconnected.");
} finally {
  await browser?.close();
  await Promise.all([caddy?.stop(), server?.stop(), smtp?.stop()]);
  rmSync(folder, { recursive: true });
}
