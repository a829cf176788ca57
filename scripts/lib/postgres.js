import { execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { freePort } from './ports.js';

/** Debian keeps the server's programs off PATH. */
function findPrograms() {
  const debian = '/usr/lib/postgresql';
  const versions = existsSync(debian) ? readdirSync(debian) : [];
  const folders = [
    ...versions.map((version) => join(debian, version, 'bin')),
    ...process.env.PATH.split(delimiter),
  ];
  return folders.find((folder) => existsSync(join(folder, 'initdb')));
}

/** PostgreSQL refuses to run as root. */
function serverAccount() {
  if (process.getuid?.() !== 0) return {};
  const idOf = (flag) => Number(execFileSync('id', [flag, 'postgres']));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

/** Starts a throwaway server on loopback; nothing, if PostgreSQL is not installed. */
export async function startPostgres({ durable = false } = {}) {
  const programs = findPrograms();
  if (!programs) return undefined;
  const folder = mkdtempSync(join(tmpdir(), 'postgres-'));
  const account = serverAccount();
  if (account.uid) chownSync(folder, account.uid, account.gid);
  const run = (program, ...args) =>
    execFileSync(join(programs, program), ['-D', folder, ...args], {
      ...account,
      cwd: folder,
      stdio: 'ignore',
    });

  const port = await freePort();
  const options = `-p ${port} -k ${folder} -h 127.0.0.1 -c max_connections=300 -c fsync=${durable}`;
  const start = () => run('pg_ctl', 'start', '-o', options, '-l', join(folder, 'log'));
  const stop = () => run('pg_ctl', 'stop', '-m', 'immediate');
  run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  start();

  function remove() {
    stop();
    rmSync(folder, { recursive: true });
  }
  return { url: `postgres://postgres@127.0.0.1:${port}/postgres`, start, stop, remove };
}
