import { accessSync, constants } from 'node:fs';
import { checkPublicKeys } from '../backups/encryption';
import { makePrivateFolder, type Database } from '../database/database';
import { buildServer } from '../http/server';
import { jobs } from '../jobs/jobs';
import { startJobs } from '../jobs/schedule';
import { createMailer } from '../mail/mailer';
import { prepareServices } from '../services';
import { blameSetting, type Settings } from '../settings';
import { keepHeapSmall } from './heap';

/** How long a shutdown waits for requests in flight. */
const graceMs = 25_000;

/** Better refused at the start than found out on the day that a backup is needed. */
async function checkBackupFolder(folder: string) {
  makePrivateFolder(folder);
  accessSync(folder, constants.W_OK);
}

/** Serves until the process is told to stop. */
export async function serve(settings: Settings, database: Database, webRoot?: string) {
  keepHeapSmall();
  await checkBackupFolder(settings.backupDir).catch(blameSetting('BACKUP_DIR'));
  await checkPublicKeys(settings.backupPublicKeys).catch(blameSetting('BACKUP_PUBLIC_KEYS'));
  const mailer = await createMailer(settings);
  const services = await prepareServices({ settings, database, mailer, clock: Date.now });
  const app = await buildServer(services, { webRoot });

  // A terminal's Ctrl-C arrives twice under npm, so a second signal must not cut the wait short.
  const stopped = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  await app
    .listen({ port: settings.port, host: settings.host })
    .catch(blameSetting('PORT or HOST'));
  const stopJobs = startJobs(services, jobs);
  console.log(`Team Task Payroll Manager is running at ${settings.publicUrl}`);
  console.log(
    settings.smtpUrl
      ? 'Sign in with your e-mail address; the code arrives by mail.'
      : 'Sign in with any e-mail address; the code is printed here.',
  );

  await stopped;
  setTimeout(() => app.server.closeAllConnections(), graceMs).unref();
  await Promise.all([app.close(), stopJobs()]);
}
