import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, test } from '@playwright/test';
import { writeServiceWorker } from '../scripts/lib/writeServiceWorker.js';

test('a new release replaces the offline copy only once all of it has arrived', async ({
  page,
}) => {
  const root = mkdtempSync(join(tmpdir(), 'releases-'));
  let folder;
  let isUp = true;

  /** A release of a page, its script, and one page's script that loads later. */
  function release(name) {
    folder = join(root, name);
    mkdirSync(join(folder, 'assets'), { recursive: true });
    writeFileSync(join(folder, 'index.html'), `<script src="/assets/${name}.js"></script>`);
    writeFileSync(join(folder, `assets/${name}.js`), `document.title = '${name}'`);
    writeFileSync(join(folder, `assets/${name}-later.js`), name);
    writeServiceWorker(folder);
  }

  const server = createServer(({ url, socket }, reply) => {
    try {
      if (!isUp) throw new Error('Down');
      const content = readFileSync(join(folder, url === '/' ? 'index.html' : url));
      const type = url === '/' ? 'text/html' : 'text/javascript';
      reply.writeHead(200, { 'content-type': type, 'cache-control': 'no-store' }).end(content);
    } catch {
      socket.destroy();
    }
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const update = () =>
    page.evaluate(async () => {
      const registration = await navigator.serviceWorker.register('/service-worker.js');
      if (!registration.installing) await registration.update();
      const worker = registration.installing ?? registration.waiting ?? registration.active;
      while (!['activated', 'redundant'].includes(worker.state)) {
        await new Promise((resolve) => (worker.onstatechange = resolve));
      }
    });

  async function expectOffline(name) {
    isUp = false;
    await page.reload();
    await expect(page).toHaveTitle(name);
    isUp = true;
  }

  release('first');
  await page.goto(`http://localhost:${server.address().port}/`);
  await update();
  await expectOffline('first');

  release('torn');
  rmSync(join(folder, 'assets/torn-later.js'));
  await update();
  await expectOffline('first');

  release('second');
  await update();
  const later = await page.evaluate(async () => (await fetch('/assets/first-later.js')).text());
  expect(later).toBe('first');
  await expectOffline('second');

  release('third');
  await page.reload();
  await expect(page).toHaveTitle('third');
  await update();
  expect(await page.evaluate(() => caches.keys())).toHaveLength(2);

  server.close();
  rmSync(root, { recursive: true });
});
