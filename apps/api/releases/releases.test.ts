import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { readTables } from '../testing/tables';
import { changedAnswers, replacedTables } from './changes';
import { facts, makeReleasedInstallation, releasedFile, startReleasedServer } from './released';

const answers = readFileSync(releasedFile('answers.jsonl'), 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));

const expectedBody = ({ path, body }) =>
  changedAnswers
    .filter((change) => change.path.test(path))
    .reduce((changed, { update }) => update(changed), structuredClone(body));

/** A row is known by its id, or else by all its values. The answers check what rows mean. */
function identityOf(row) {
  const values = JSON.parse(row);
  return expect.objectContaining('id' in values ? { id: values.id } : values);
}

describe.each(['database', 'backup'])('the %s of release 0.1.0', (from) => {
  const keepsSessions = from === 'database';

  test('gives every answer that it gave then', async () => {
    const { people } = await startReleasedServer({ from });
    for (const answer of answers) {
      const { as, path } = answer;
      if (path === '/sessions' && !keepsSessions) continue;
      expect.soft(await people[as].get(path), `${as}: ${path}`).toMatchObject(expectedBody(answer));
    }
  });

  test('keeps every row', async () => {
    const before = await readTables((await (await makeReleasedInstallation()).open()).database);
    const after = await readTables((await startReleasedServer({ from })).services.database);
    for (const [table, rows] of Object.entries(before)) {
      expect(rows, table).not.toEqual([]);
      if (replacedTables.includes(table) || (table === 'sessions' && !keepsSessions)) continue;
      const kept = after[table].map((row) => JSON.parse(row));
      expect.soft(kept, table).toEqual(expect.arrayContaining(rows.map(identityOf)));
    }
  });

  test('does not apply a write again when it is repeated', async () => {
    const { people, ids } = await startReleasedServer({ from });
    const { as, path, body, key, answer } = facts.repeatable;
    expect(await people[as].post(path, body, { 'idempotency-key': key })).toMatchObject(answer);
    expect((await people[as].get(`/invoices/${ids.partPaidInvoice}`)).payments).toHaveLength(1);
  });
});

test('the upgrade signs nobody out', async () => {
  const { nobody } = await startReleasedServer();
  for (const { refreshToken, userId } of Object.values(facts.people)) {
    expect((await nobody.post('/auth/refresh', { refreshToken })).user.id).toBe(userId);
  }
});
