// Breaks a busy server in several ways, and checks its records afterwards. Everything that it
// touches is its own: a temporary folder, a throwaway PostgreSQL and a mail server on loopback.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { startProcess } from '../../apps/api/testing/process.js';
import { startSmtp } from '../../apps/api/testing/smtp.js';
import { bundleServer } from '../lib/bundle.js';
import { freePort } from '../lib/ports.js';
import { startPostgres } from '../lib/postgres.js';
import { audit } from './audit.js';
import { databaseRestart, fullDisk, kills, mailOutage, writesResume } from './faults.js';
import { startTraffic } from './traffic.js';

const { values } = parseArgs({ options: { kills: { type: 'string', default: '100' } } });
const command = await bundleServer('dist/.faults');

/** What a failed check must not leave behind. */
const cleanUps = new Set();
process.on('exit', () => [...cleanUps].reverse().forEach((cleanUp) => cleanUp()));
process.on('SIGINT', () => process.exit(1));

async function openSite(postgres) {
  const mailPort = await freePort();
  const env = {
    PORT: await freePort(),
    DATA_DIR: mkdtempSync(join(tmpdir(), 'faults-')),
    DATABASE_URL: postgres?.url,
    SMTP_URL: `smtp://127.0.0.1:${mailPort}`,
    RATE_LIMIT: 1_000_000,
  };
  const site = {
    env,
    command,
    postgres,
    start: async () => (site.server = await startProcess(env, { command })),
    startMail: async () => (site.smtp = await startSmtp(mailPort)),
    signIn: (email) => site.server.signIn(email, site.smtp.codeFor),
  };
  cleanUps.add(() => {
    site.server?.stop('SIGKILL');
    rmSync(env.DATA_DIR, { recursive: true, maxRetries: 3 });
  });
  await site.startMail();
  await site.start();
  return site;
}

async function survive(name, fault, postgres) {
  const site = await openSite(postgres);
  const traffic = await startTraffic(site.signIn);
  await writesResume(traffic);
  await fault(site, traffic);
  await writesResume(traffic);
  await traffic.finish();
  await audit(traffic);
  await site.server.stop();
  await site.smtp.stop();

  const resent = Object.entries(traffic.failures).map(([code, count]) => `${count} (${code})`);
  console.log(`${name}: ${traffic.confirmed} writes intact; resent ${resent.join(', ') || 0}`);
}

const killRepeatedly = (site, traffic) => kills(site, traffic, Number(values.kills));

await survive(`${values.kills} kills on SQLite`, killRepeatedly);
await survive('Mail outage', mailOutage);
if (process.platform === 'linux') await survive('Full disk on SQLite', fullDisk);
else console.log('Skipped the full disk, which needs Linux.');

const postgres = await startPostgres({ durable: true });
if (postgres) {
  cleanUps.add(postgres.remove);
  await survive(`${values.kills} kills on PostgreSQL`, killRepeatedly, postgres);
  await survive('PostgreSQL crash and restart', databaseRestart, postgres);
} else console.log('Skipped PostgreSQL, which is not installed.');
