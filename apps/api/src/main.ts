import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { openDatabase } from './database/database';
import { buildServer } from './http/server';
import { createMailer } from './mail/mailer';
import { prepareServices } from './services';
import { readSettings } from './settings';

const settings = readSettings(process.env);
const database = await openDatabase(settings);
const mailer = await createMailer(settings);
const services = await prepareServices({ settings, database, mailer, clock: Date.now });

// The build puts the web app beside the server. In development Expo serves it instead.
const webRoot = join(import.meta.dirname, '../web');
const app = await buildServer(services, { webRoot: existsSync(webRoot) ? webRoot : undefined });
await app.listen({ port: settings.port, host: settings.host });

console.log(`Team Task Payroll Manager is running at ${settings.publicUrl}`);
console.log(
  settings.smtpUrl
    ? 'Sign in with your e-mail address; the code arrives by mail.'
    : 'Sign in with any e-mail address; the code is printed here.',
);

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => void app.close().then(() => database.close()));
}
