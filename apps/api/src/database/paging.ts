import { text, type Page, type PageQuery } from '@ttpm/domain/fields';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { malformed } from '../http/errors';
import { compiled, type Operand, type Slots } from './compiled';
import type { Sql } from './database';

const cursorValues = z.array(z.string().refine((value) => text(1000).safeParse(value).success));

function readCursor(cursor: string, length: number): string[] {
  try {
    return cursorValues
      .length(length)
      .parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw malformed({ cursor: 'malformed' });
  }
}

type TextField<Row> = { [Key in keyof Row]: Row[Key] extends string ? Key : never }[keyof Row];

/** Text columns that together are unique. Each is selected, as `name` or as `table.name`. */
type Order<Row> = (`${string}.${TextField<Row> & string}` | (TextField<Row> & string))[];

type Direction = 'asc' | 'desc';

/** One row more than the page holds shows whether another page follows. */
const boundsOf = ({ limit, cursor }: PageQuery, order: string[]) => ({
  maxRows: limit + 1,
  after: cursor ? readCursor(cursor, order.length) : undefined,
});
type Bounds = ReturnType<typeof boundsOf>;

function within<Schema, From extends keyof Schema, Row>(
  rows: SelectQueryBuilder<Schema, From, Row>,
  { maxRows, after }: { maxRows: Operand<number>; after?: Operand<string>[] },
  order: string[],
  direction: Direction,
) {
  const columns = order.map((column) => sql.ref(column));
  let query = rows.limit(maxRows);
  for (const column of columns) query = query.orderBy(column, direction);
  if (!after) return query;
  const beyond = direction === 'asc' ? '>' : '<';
  return query.where(sql`(${sql.join(columns)})`, beyond, sql`(${sql.join(after)})`);
}

function toPage<Row>(found: Row[], limit: number, order: string[]): Page<Row> {
  const last = found.length > limit ? found[limit - 1] : undefined;
  if (!last) return { items: found, nextCursor: null };
  const position = order.map((column) => last[column.replace(/.*\./, '') as keyof Row]);
  return {
    items: found.slice(0, limit),
    nextCursor: Buffer.from(JSON.stringify(position)).toString('base64url'),
  };
}

/** One page by keyset, so that a deep page costs what the first does. */
export async function readPage<Schema, From extends keyof Schema, Row>(
  rows: SelectQueryBuilder<Schema, From, Row>,
  paging: PageQuery,
  order: NoInfer<Order<Row>>,
  direction: Direction = 'asc',
): Promise<Page<Row>> {
  const found = await within(rows, boundsOf(paging, order), order, direction).execute();
  return toPage(found as Row[], paging.limit, order);
}

/** `readPage` for the busiest lists. `select` keeps to the rules of `compiled`. */
export function compiledPage<Values extends object, Schema, From extends keyof Schema, Row>(
  select: (db: Sql, slots: Slots<Values>) => SelectQueryBuilder<Schema, From, Row>,
  order: NoInfer<Order<Row>>,
) {
  const find = compiled((db, { values, bounds }: Slots<{ values: Values; bounds: Bounds }>) =>
    within(select(db, values as Slots<Values>), bounds, order, 'asc'),
  );
  return async (db: Sql, values: Values, paging: PageQuery): Promise<Page<Row>> =>
    toPage(
      (await find(db, { values, bounds: boundsOf(paging, order) })) as Row[],
      paging.limit,
      order,
    );
}

export function mapPage<Row, Item>(page: Page<Row>, toItem: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(toItem), nextCursor: page.nextCursor };
}

/** A list that is small by nature and always comes whole. */
export function wholePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
