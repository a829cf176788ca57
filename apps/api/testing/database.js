import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { openPostgres } from '../src/database/postgres';
import { openSqlite } from '../src/database/sqlite';

export const onPostgres = process.env.TEST_DATABASE === 'postgres';

async function administer(statement) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Makes an empty database on the server that `TEST_DATABASE_URL` names. */
export async function createPostgresDatabase() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(process.env.TEST_DATABASE_URL);
  url.pathname = name;
  return { url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}

/** An empty database of the kind under test. Closing it removes it. */
export async function openTestDatabase() {
  if (!onPostgres) return openSqlite(':memory:');
  const { url, drop } = await createPostgresDatabase();
  const database = await openPostgres(url);
  return { ...database, close: () => database.close().then(drop) };
}

/** The tables of a test server in which a text occurs. */
export async function tablesHolding(server, text) {
  const { db } = server.services.database;
  const holding = [];
  for (const { name } of await db.introspection.getTables()) {
    const rows = await db.selectFrom(name).selectAll().execute();
    if (JSON.stringify(rows).includes(text)) holding.push(name);
  }
  return holding;
}
