import type { Compilable, CompiledQuery } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Sql } from './database';

// Building and compiling a query costs more than SQLite takes to run it. The busiest queries are
// therefore compiled once for each shape of their values, with slots that every call fills in.

const maxShapesPerQuery = 100;

/** Whatever is falsy or boolean belongs to the shape, so a builder may branch on it. */
const takesSlot = (value: unknown) => Boolean(value) && value !== true;

function shapeOf(value: unknown, fillings: unknown[]): string {
  if (!takesSlot(value)) return String(value);
  if (typeof value !== 'object') return `?${fillings.push(value)}`;
  let shape = '{';
  for (const name in value) shape += `${name}:${shapeOf(value[name as never], fillings)},`;
  return `${shape}}`;
}

/** A slot is a symbol, so a builder that calculates with one throws. */
function withSlots(value: unknown, slots: symbol[]): unknown {
  if (!takesSlot(value)) return value;
  if (Array.isArray(value)) return value.map((item) => withSlots(item, slots));
  if (typeof value === 'object') {
    const entries = Object.entries(value as object);
    return Object.fromEntries(entries.map(([name, item]) => [name, withSlots(item, slots)]));
  }
  const slot = Symbol('slot');
  slots.push(slot);
  return slot;
}

/**
 * Returns a function that runs the query and gives its rows. `build` may pass each text or number
 * on to the query and ask whether it is truthy, but must not compare it or read anything else.
 */
export function compiled<Values, Row>(build: (db: Sql, values: Values) => Compilable<Row>) {
  type Shapes = LRUCache<string, { query: CompiledQuery<Row>; positions: number[] }>;
  const byDialect = new WeakMap<object, Shapes>();

  function compile(db: Sql, values: Values) {
    const slots: symbol[] = [];
    const query = build(db, withSlots(values, slots) as Values).compile();
    return { query, positions: query.parameters.map((each) => slots.indexOf(each as symbol)) };
  }

  return async (db: Sql, values: Values): Promise<Row[]> => {
    const executor = db.getExecutor();
    let shapes = byDialect.get(executor.adapter);
    if (!shapes)
      byDialect.set(executor.adapter, (shapes = new LRUCache({ max: maxShapesPerQuery })));
    const fillings: unknown[] = [];
    const shape = shapeOf(values, fillings);
    let known = shapes.get(shape);
    if (!known) shapes.set(shape, (known = compile(db, values)));

    const { query, positions } = known;
    const parameters = positions.map((at, index) =>
      at < 0 ? query.parameters[index] : fillings[at],
    );
    return (await executor.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
