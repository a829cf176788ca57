import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { startServer } from '../../testing/server';
import { compiled } from './compiled';

const { db } = (await startServer()).services.database;
const joined = (parts) =>
  sql.join(
    parts.map((part) => sql`cast(${part} as text)`),
    sql` || `,
  );

test('compiles once for each shape, and runs with the values of each call', async () => {
  const build = vi.fn((db, { first, rest, reversed }) => {
    const parts = [first || 'none', ...rest];
    return db.selectNoFrom(joined(reversed ? parts.reverse() : parts).as('text'));
  });
  const run = compiled(build);
  const textOf = async (values) => (await run(db, values))[0].text;

  expect(await textOf({ first: 'a', rest: ['b', 'c'] })).toBe('abc');
  expect(await textOf({ first: 'x', rest: ["'", '?'] })).toBe("x'?");
  expect(build).toHaveBeenCalledOnce();
  expect(await textOf({ first: '', rest: ['b', 'c'] })).toBe('nonebc');
  expect(await textOf({ first: 'a', rest: ['b'] })).toBe('ab');
  expect(await textOf({ rest: ['b'], first: 'a' })).toBe('ab');
  expect(await textOf({ first: 'a', rest: ['b'], reversed: true })).toBe('ba');
  expect(await textOf({ first: 'a', rest: ['b'], reversed: false })).toBe('ab');
});

test('refuses a builder that would fix a value into the query', async () => {
  const run = compiled((db, { word }) => db.selectNoFrom(joined([`%${word}%`]).as('text')));
  await expect(run(db, { word: 'secret' })).rejects.toThrow('only pass its values on');
});
