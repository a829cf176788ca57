// Playwright can only drive its own build of WebKit, so the system's is driven over WebDriver.
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { expect } from '@playwright/test';
import { freePort } from '../../scripts/lib/ports.js';

export const hasWebKit = () =>
  spawnSync('sh', ['-c', 'command -v WebKitWebDriver && command -v xvfb-run']).status === 0;

export async function openWebKit() {
  const port = await freePort();
  // In a group of its own, so that the display and the browser end with it.
  const driver = spawn('xvfb-run', ['-a', 'WebKitWebDriver', `--port=${port}`], {
    detached: true,
    stdio: 'ignore',
  });
  const exited = once(driver, 'exit');
  const end = () => process.kill(-driver.pid) && exited;

  async function ask(method, path, body) {
    const reply = await fetch(`http://127.0.0.1:${port}${path}`, {
      method,
      body: body && JSON.stringify(body),
    });
    const { value } = await reply.json();
    if (!reply.ok) throw new Error(`${path}: ${value.error} ${value.message}`);
    return value;
  }

  async function begin() {
    await expect(() => ask('GET', '/status')).toPass({ timeout: 30_000 });
    const { sessionId } = await ask('POST', '/session', { capabilities: {} });
    return `/session/${sessionId}`;
  }
  const session = await begin().catch(async (error) => {
    await end();
    throw error;
  });
  const post = (path, body = {}) => ask('POST', session + path, body);

  /** Tries until the element is there and takes the action. */
  const onElement = (xpath, action, body) =>
    expect(async () => {
      const [id] = Object.values(await post('/element', { using: 'xpath', value: xpath }));
      await post(`/element/${id}/${action}`, body);
    }).toPass({ timeout: 30_000 });

  return {
    goTo: (url) => post('/url', { url }),
    type: (label, text) => onElement(`//input[@aria-label="${label}"]`, 'value', { text }),
    tap: (name) =>
      onElement(
        `(//*[@role="button" or self::button][@aria-label="${name}" or .//*[text()="${name}"]])[last()]`,
        'click',
      ),
    shows: (words) =>
      expect
        .poll(() => post('/execute/sync', { script: 'return document.body.innerText', args: [] }), {
          timeout: 30_000,
        })
        .toContain(words),
    close: () => ask('DELETE', session).finally(end),
  };
}
