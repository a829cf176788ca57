import { text, type Page, type PageQuery } from '@ttpm/domain/fields';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { malformed } from '../http/errors';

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

/** One page by keyset, so that a deep page costs what the first does. */
export async function readPage<Schema, From extends keyof Schema, Row>(
  rows: SelectQueryBuilder<Schema, From, Row>,
  { limit, cursor }: PageQuery,
  order: NoInfer<Order<Row>>,
  direction: 'asc' | 'desc' = 'asc',
): Promise<Page<Row>> {
  const columns = order.map((column) => sql.ref(column));
  let query = rows.limit(limit + 1);
  for (const column of columns) query = query.orderBy(column, direction);
  if (cursor) {
    const values = sql.join(readCursor(cursor, order.length));
    query = query.where(
      sql`(${sql.join(columns)})`,
      direction === 'asc' ? '>' : '<',
      sql`(${values})`,
    );
  }
  const found = (await query.execute()) as Row[];
  const last = found.length > limit ? found[limit - 1] : undefined;
  if (!last) return { items: found, nextCursor: null };
  const position = order.map((column) => last[column.replace(/.*\./, '') as keyof Row]);
  return {
    items: found.slice(0, limit),
    nextCursor: Buffer.from(JSON.stringify(position)).toString('base64url'),
  };
}

export function mapPage<Row, Item>(page: Page<Row>, toItem: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(toItem), nextCursor: page.nextCursor };
}

/** A list that is small by nature and always comes whole. */
export function wholePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
