#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { version } from '../../../package.json';
import type { BackupServices } from './backups/backupServices';
import { backupCommand, restoreCommand, type RestoreFlags } from './cli/backups';
import { help } from './cli/help';
import { serve } from './cli/serve';
import { openDatabase } from './database/database';
import { withDataDirLocked } from './database/dataDirLock';
import { messageOf } from './log';
import { readSettings } from './settings';

// The build puts the web app beside the server. In development Expo serves it instead.
const webRoot = join(import.meta.dirname, '../web');

function commandFor([name = 'serve', file, ...extra]: string[], flags: RestoreFlags) {
  const commands: Record<string, false | ((services: BackupServices) => Promise<void>)> = {
    serve:
      !file &&
      (({ settings, database }) =>
        serve(settings, database, existsSync(webRoot) ? webRoot : undefined)),
    backup: (services) => backupCommand(services, file),
    restore: !!file && ((services) => restoreCommand(services, file, flags)),
  };
  const command = extra.length === 0 && Object.hasOwn(commands, name) && commands[name];
  if (!command) throw new Error(`That is not one of the commands.\n\n${help}`);
  return command;
}

async function main() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      help: { type: 'boolean', short: 'h' },
      version: { type: 'boolean', short: 'v' },
      force: { type: 'boolean' },
      key: { type: 'string' },
      'skip-lost-photos': { type: 'boolean' },
    },
  });
  if (values.help) return console.log(help);
  if (values.version) return console.log(version);

  const command = commandFor(positionals, values);
  const settings = readSettings(process.env);
  async function run() {
    const database = await openDatabase(settings);
    await command({ settings, database, clock: Date.now }).finally(() => database.close());
  }
  // A backup only reads, and processes on one PostgreSQL hear each other's events.
  const mayShare = positionals[0] === 'backup' || settings.databaseUrl;
  await (mayShare ? run() : withDataDirLocked(settings.dataDir, run));
}

// Every file that the server makes is for its own user alone.
process.umask(0o077);
// A log that can't be written, as on a full disk, must not stop the server.
for (const log of [process.stdout, process.stderr]) log.on('error', () => undefined);

await main().catch((error) => {
  console.error(messageOf(error));
  process.exitCode = 1;
});
