import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import pg from 'pg';
import { onTestFinished } from 'vitest';
import { restore } from '../src/backups/restore';
import { apiClient } from '../testing/client';
import { makeInstallation } from '../testing/installation';
import { openServer } from '../testing/openServer';

export const releasedFile = (name) => join(import.meta.dirname, '0.1.0', name);

/** `now`, `ids`, `people` with their tokens, a `repeatable` write, and texts that were `erased`. */
export const facts = JSON.parse(readFileSync(releasedFile('facts.json'), 'utf8'));

async function loadDatabase({ databaseUrl, dataDir }) {
  if (databaseUrl) {
    const client = new pg.Client(databaseUrl);
    await client.connect();
    const dump = readFileSync(releasedFile('database.postgres.sql'), 'utf8');
    await client.query(dump).finally(() => client.end());
  } else {
    mkdirSync(dataDir, { mode: 0o700 });
    const file = gunzipSync(readFileSync(releasedFile('database.sqlite.gz')));
    writeFileSync(join(dataDir, 'database.sqlite'), file);
  }
}

/** An installation as release 0.1.0 left it, on the database under test, not yet upgraded. */
export async function makeReleasedInstallation() {
  const site = await makeInstallation();
  await loadDatabase(site.settings);
  return site;
}

/**
 * Today's server on the data of release 0.1.0, with its clock stopped where that data ends. Call it
 * inside a test. `people` holds a signed-in client for each person in `facts.people`.
 */
export async function startReleasedServer({ from = 'database' } = {}) {
  const site = await (from === 'database' ? makeReleasedInstallation() : makeInstallation());
  const opened = await site.open();
  if (from === 'backup') await restore(opened, releasedFile('backup.jsonl.gz'));
  const env = { DATA_DIR: site.settings.dataDir };
  const server = await openServer({ env, database: opened.database });
  onTestFinished(() => server.app.close());
  server.setTime(facts.now);

  const people = {};
  for (const [key, person] of Object.entries(facts.people)) {
    const token = () => server.services.signer.signAccessToken(person.userId, person.sessionId);
    // No session outlives a restore.
    const client =
      from === 'backup' ? await server.signIn(person.email) : apiClient(server.url, token);
    people[key] = { ...person, ...client };
  }
  return { ...server, site, people, ids: facts.ids, orgId: facts.ids.org };
}
