// Runs a command with TEST_DATABASE_URL set: the one given, or a throwaway PostgreSQL's.
import { spawnSync } from 'node:child_process';
import { startPostgres } from './lib/postgres.js';

const postgres = process.env.TEST_DATABASE_URL ? undefined : await startPostgres();
const url = process.env.TEST_DATABASE_URL ?? postgres?.url;
if (url) {
  const [command, ...args] = process.argv.slice(2);
  const env = { ...process.env, TEST_DATABASE_URL: url };
  process.exitCode = spawnSync(command, args, { stdio: 'inherit', env }).status ?? 1;
  postgres?.remove();
} else {
  console.log('Skipped: no PostgreSQL to test on. Install it, or set TEST_DATABASE_URL.');
  if (process.env.CI) process.exitCode = 1;
}
