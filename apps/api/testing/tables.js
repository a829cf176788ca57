import { listTables } from '../src/database/catalog';

/** Every row of every table, in an order that is the same on both databases. */
export async function readTables({ db }) {
  const tables = {};
  for (const { name, columns } of await listTables(db)) {
    const rows = await db.selectFrom(name).selectAll().execute();
    tables[name] = rows.map((row) => JSON.stringify(row, columns.toSorted())).sort();
  }
  return tables;
}
