import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { waitFor } from '../../apps/api/testing/process.js';
import { root } from './prepare.js';

/** The manual's own Caddyfile, with only its two addresses changed. */
function siteFromManual(host, serverPort) {
  const manual = readFileSync(join(root, 'docs/server.md'), 'utf8');
  const [site] = manual.match(/^work\.example\.com \{$.*?^\}$/ms);
  return site.replace('work.example.com', host).replace(':3000', `:${serverPort}`);
}

/** Caddy on loopback, with certificates of its own making, and everything it keeps in `folder`. */
export async function startCaddy({ folder, port, serverPort }) {
  if (spawnSync('caddy', ['version']).error) {
    throw new Error('This check needs `caddy` on PATH. On Debian: apt install caddy');
  }
  const options = [
    'admin off',
    'default_bind 127.0.0.1',
    'auto_https disable_redirects',
    'local_certs',
    'skip_install_trust',
  ];
  const file = join(folder, 'Caddyfile');
  writeFileSync(
    file,
    `{\n${options.join('\n')}\n}\n${siteFromManual(`localhost:${port}`, serverPort)}\n`,
  );

  const child = spawn('caddy', ['run', '--config', file], {
    env: { PATH: process.env.PATH, HOME: folder },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const ended = once(child, 'close');
  let log = '';
  child.stderr.on('data', (text) => (log += text));
  await waitFor("Caddy's certificate", () => {
    if (child.exitCode !== null) throw new Error(`Caddy stopped: ${log}`);
    return log.includes('certificate obtained successfully');
  });

  return {
    log: () => log,
    stop() {
      child.kill();
      return ended;
    },
  };
}
