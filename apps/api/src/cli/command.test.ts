import { once } from 'node:events';
import { readdirSync, statSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { generateIdentity, identityToRecipient } from 'age-encryption';
import { describe, expect, onTestFinished, test } from 'vitest';
import { version } from '../../../../package.json';
import { freePort } from '../../../../scripts/lib/ports';
import { onPostgres } from '../../testing/database';
import { makeInstallation } from '../../testing/installation';
import { waitFor } from '../../testing/process';
import { startSmtp } from '../../testing/smtp';
import { readSettings } from '../settings';

test('backs up while serving, and restores once the server has stopped', async () => {
  const site = await makeInstallation();
  const server = await site.start();
  const person = await server.signIn();
  await person.patch('/account', { name: 'Before' });
  const file = (await site.run(['backup'])).output.trim();
  await person.patch('/account', { name: 'After' });

  const whileServing = await site.run(['restore', file, '--force']);
  expect(whileServing).toEqual({ status: 1, output: expect.stringContaining('Stop it') });
  expect(await server.stop()).toBe(0);
  expect((await site.run(['restore', file, '--force'])).status).toBe(0);

  const restored = await site.start();
  expect((await restored.as(person).send('GET', '/account')).status).toBe(401);
  expect((await restored.signIn(person.email)).user.name).toBe('Before');
  const { dataDir } = site.settings;
  for (const name of ['', ...readdirSync(dataDir, { recursive: true })]) {
    expect(statSync(join(dataDir, name)).mode & 0o077, name).toBe(0);
  }
});

test.skipIf(onPostgres)('refuses a second server on its folder, until the first dies', async () => {
  const site = await makeInstallation();
  const first = await site.start();
  expect(await site.run([], { PORT: '0' })).toEqual({
    status: 1,
    output: expect.stringMatching(/^Another server is using .*DATA_DIR.*\n$/),
  });
  await first.nobody.get('/health');

  await first.stop('SIGKILL');
  const starts = await Promise.allSettled([site.start(), site.start()]);
  expect(starts.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('encrypts to a public key, and restores with the secret one', async () => {
  const secretKey = await generateIdentity();
  const site = await makeInstallation({ BACKUP_PUBLIC_KEYS: await identityToRecipient(secretKey) });
  const server = await site.start();
  const person = await server.signIn();
  const [file, keyFile] = [join(site.folder, 'copy.age'), join(site.folder, 'key.txt')];
  expect(await site.run(['backup', file])).toEqual({ status: 0, output: `${file}\n` });
  writeFileSync(keyFile, `# created: today\r\n${secretKey}\r\n`);

  const other = await makeInstallation();
  expect((await other.run(['restore', file])).output).toContain('--key');
  expect((await other.run(['restore', file, '--key', file])).output).toContain('AGE-SECRET-KEY');
  expect((await other.run(['restore', file, '--key', keyFile])).status).toBe(0);
  expect((await (await other.start()).signIn(person.email)).user.id).toBe(person.user.id);
});

test('finishes a request in flight when told to stop', async () => {
  const server = await (await makeInstallation()).start();
  const person = await server.signIn();
  await person.listen();
  const slow = request(`${server.url}/account`, {
    method: 'PATCH',
    headers: {
      authorization: `Bearer ${person.accessToken}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(slow, 'continue');

  const stopped = server.stop();
  await waitFor('the port to close', () => server.nobody.get('/health').then(() => false, Boolean));
  const [reply] = await once(slow.end('{"name":"Late"}'), 'response');
  expect(await json(reply)).toMatchObject({ name: 'Late' });
  expect(await stopped).toBe(0);
});

describe.skipIf(onPostgres)('on any database', () => {
  test('prints its version and help, and refuses an unknown command', async () => {
    const { run } = await makeInstallation();
    expect(await run(['--version'])).toEqual({ status: 0, output: `${version}\n` });
    expect(await run(['restore'])).toEqual({ status: 1, output: expect.stringContaining('Usage') });
  });

  test.each([
    ['PORT', 'eighty'],
    ['DATABASE_URL', 'mysql://localhost/wages'],
    ['SMTP_URL', 'mail.example.com'],
    ['PUBLIC_URL', 'example.com'],
    ['MAIL_FROM', 'nobody'],
    ['BACKUPS_KEPT', '0'],
    ['TRUST_PROXY', 'true'],
    ['RATE_LIMIT', '-1'],
    ['CORS_ORIGINS', '*'],
  ])('names %s when it is %s', (name, value) => {
    expect(() => readSettings({ [name]: value })).toThrow(`${name}: must`);
  });

  test('stops with one line that names a setting it cannot use', async () => {
    const { run, folder } = await makeInstallation();
    const file = join(folder, 'a-file');
    writeFileSync(file, '');
    const DATABASE_URL = `postgres://owner:hush@127.0.0.1:${await freePort()}/wages`;
    for (const [name, value] of Object.entries({
      DATA_DIR: file,
      BACKUP_DIR: file,
      BACKUP_PUBLIC_KEYS: `age1${'q'.repeat(58)}`,
      DATABASE_URL,
    })) {
      const { status, output } = await run([], { [name]: value, PORT: '0' });
      expect(status).toBe(1);
      expect(output).toMatch(new RegExp(`^Bad setting. ${name}: .*\n$`));
      expect(output).not.toContain('hush');
    }
  });

  test('reports a mail outage, recovers from it, and logs no code or token', async () => {
    const port = await freePort();
    const server = await (await makeInstallation()).start({ SMTP_URL: `smtp://127.0.0.1:${port}` });
    const ask = (email) => server.nobody.send('POST', '/auth/otp/request', { email });
    for (let tries = 0; tries < 12; tries += 1) {
      const reply = await ask('staff@example.com');
      expect(reply).toMatchObject({ status: 503, body: { code: 'mail_failed' } });
    }

    const smtp = await startSmtp(port);
    onTestFinished(smtp.stop);
    expect((await ask('unknown@example.com')).body.code).toBe('mail_refused');
    const person = await server.signIn('staff@example.com', smtp.codeFor);
    await person.send('GET', `/hubs/work/%zz?access_token=${person.accessToken}`);
    await fetch(`${server.url}/hubs/work?access_token=${person.accessToken}`);
    await server.stop();
    expect(server.output()).toContain('Mail was not sent');
    for (const secret of [smtp.codeFor(person.email), person.accessToken, person.refreshToken]) {
      expect(server.output()).not.toContain(secret);
    }
  });
});
