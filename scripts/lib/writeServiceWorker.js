import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { transformSync } from 'esbuild';

/** The router's own pictures belong to headers and error pages that the app never shows. */
const isNeeded = (file) =>
  /^\/(_expo\/static|assets)\/.*\.(js|css|ttf|png)$/.test(file) && !file.includes('/expo-router/');

/** Writes the worker that keeps one web build available offline. */
export function writeServiceWorker(webRoot) {
  const files = readdirSync(webRoot, { recursive: true })
    .map((file) => `/${file.replaceAll(sep, '/')}`)
    .filter(isNeeded)
    .sort();
  const page = readFileSync(join(webRoot, 'index.html'), 'utf8');
  const name = createHash('sha256').update(files.join()).update(page).digest('hex').slice(0, 16);
  const source = readFileSync(
    join(import.meta.dirname, '../serviceWorker/serviceWorker.ts'),
    'utf8',
  );
  const worker = transformSync(source, { loader: 'ts', target: 'es2022' }).code;
  writeFileSync(
    join(webRoot, 'service-worker.js'),
    `const release = ${JSON.stringify({ name, files, page })};\n${worker}`,
  );
}
