import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { freePort } from '../../../scripts/lib/ports.js';
import { apiClient } from './client.js';

/** The command sees only the settings given, never those of whoever runs the tests. */
function launch(args, env, { command, cwd }) {
  const [program, ...rest] = [...command, ...args];
  const child = spawn(program, rest, { cwd, env: { PATH: process.env.PATH, ...env } });
  const running = { child, output: '', ended: once(child, 'close').then(([status]) => status) };
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (text) => (running.output += text));
  }
  return running;
}

/** Runs the server's command to its end. */
export async function runCommand(args, env, options) {
  const running = launch(args, env, options);
  return { status: await running.ended, output: running.output };
}

/** Asks again until the answer is truthy, and returns it. */
export async function waitFor(what, find) {
  for (const deadline = Date.now() + 45_000; Date.now() < deadline; await sleep(20)) {
    const found = await find();
    if (found) return found;
  }
  throw new Error(`Gave up waiting for ${what}`);
}

/** The server as a process of its own, on loopback. */
export async function startProcess(env, options) {
  const port = env.PORT ?? (await freePort());
  const url = `http://127.0.0.1:${port}`;
  const running = launch([], { ...env, PORT: port }, options);
  const { child } = running;
  await waitFor('the server to start', () => {
    if (child.exitCode !== null) throw new Error(`The server stopped: ${running.output}`);
    return running.output.includes('is running');
  });

  const nobody = apiClient(url);
  const printedCode = (email) => running.output.split(`Sign-in code for ${email}: `).at(-1);

  async function signIn(email = `${randomUUID()}@example.com`, readMail = printedCode) {
    await nobody.post('/auth/otp/request', { email });
    const [code] = await waitFor('the code', () => readMail(email)?.match(/^\d{6}/));
    const tokens = await nobody.post('/auth/otp/verify', { email, code });
    return { ...apiClient(url, () => tokens.accessToken), ...tokens, email };
  }

  return {
    url,
    port,
    pid: child.pid,
    nobody,
    signIn,
    /** The same person, signed in elsewhere, calling this process. */
    as: (person) => apiClient(url, person.getToken),
    output: () => running.output,
    /** Resolves to the exit status. */
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return running.ended;
    },
  };
}
