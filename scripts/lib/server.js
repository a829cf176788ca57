import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { apiClient, makeCompany } from '../../apps/api/testing/client.js';
import { freePort } from './ports.js';
import { root } from './prepare.js';

/** The built server in a process of its own, on loopback and a throwaway data folder. */
export async function startBuiltServer(env = {}) {
  const port = await freePort();
  const dataDir = mkdtempSync(join(tmpdir(), 'server-'));
  const main = join(root, 'dist/server/main.js');
  const settings = { PORT: String(port), DATA_DIR: dataDir, ...env };
  let child, exited, output;

  async function waitForOutput(find) {
    while (!find()) {
      if (child.exitCode !== null) throw new Error(`The server stopped: ${output}`);
      await Promise.race([once(child.stdout, 'data'), exited]);
    }
    return find();
  }

  function start() {
    child = spawn(process.execPath, [main], {
      env: settings,
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    exited = once(child, 'exit');
    output = '';
    child.stdout.on('data', (text) => (output += text));
    return waitForOutput(() => output.includes('is running'));
  }

  function kill() {
    child.kill('SIGKILL');
    return exited;
  }
  await start();

  const url = `http://127.0.0.1:${port}`;
  const nobody = apiClient(url);

  /** The next code that the server prints for an address. Each is handed out once. */
  async function takeCode(email) {
    const line = `Sign-in code for ${email}: `;
    const code = await waitForOutput(() => output.split(line)[1]?.match(/^\d{6}/)?.[0]);
    output = output.replace(line, '');
    return code;
  }

  async function signIn(email = `${randomUUID()}@example.com`) {
    await nobody.post('/auth/otp/request', { email });
    const tokens = await nobody.post('/auth/otp/verify', { email, code: await takeCode(email) });
    return { ...apiClient(url, () => tokens.accessToken), ...tokens, email };
  }

  return {
    url,
    /** Where browsers open the app. Passkeys need a host name. */
    pageUrl: `http://localhost:${port}`,
    pid: child.pid,
    dataDir,
    takeCode,
    signIn,
    company: (roles, settings) => makeCompany(signIn, roles, settings),
    /** Runs one of the server's commands, such as `backup`, on its data. */
    run: (...args) => execFileSync(process.execPath, [main, ...args], { env: settings }),
    async whileStopped(work) {
      await kill();
      await work();
      await start();
    },
    async stop() {
      await kill();
      rmSync(dataDir, { recursive: true });
    },
  };
}
