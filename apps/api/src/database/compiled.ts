import { ValueNode, type Compilable, type CompiledQuery, type Expression } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Sql } from './database';

// Building and compiling a query costs more than SQLite takes to run it. The busiest queries are
// therefore compiled once for each shape of their values, with slots that every call fills in.

const maxShapesPerQuery = 100;

declare const slotName: unique symbol;

/** Stands for a text or number. Kysely accepts it, and comparing it with anything fails to compile. */
interface Slot<Value, Name> extends Expression<Value> {
  readonly [slotName]: Name;
}

type SlotFor<Value, Name> = Value extends boolean | null | undefined
  ? Value
  : Value extends object
    ? Slots<Value>
    : Slot<Value, Name>;

/** What a builder is given in place of `Values`. */
export type Slots<Values> = { [Name in keyof Values]: SlotFor<Values[Name], Name> };

/** A value, or the slot for one, in a helper that compiled and ordinary queries share. */
export type Operand<Value> = Value | Expression<Value>;

/** Whatever is falsy or boolean belongs to the shape, so a builder may branch on it. */
const takesSlot = (value: unknown) => Boolean(value) && value !== true;

function shapeOf(value: unknown, fillings: unknown[]): string {
  if (!takesSlot(value)) return String(value);
  if (typeof value !== 'object') return `?${fillings.push(value)}`;
  let shape = '{';
  for (const name in value) shape += `${name}:${shapeOf(value[name as never], fillings)},`;
  return `${shape}}`;
}

class Placeholder implements Expression<unknown> {
  constructor(readonly position: number) {}

  get expressionType() {
    return undefined;
  }

  toOperationNode() {
    return ValueNode.create(this);
  }

  // TypeScript lets any object into a template string, so that misuse is stopped here.
  [Symbol.toPrimitive]() {
    throw new TypeError('A compiled query may only pass its values on. Calculate before the call.');
  }
}

function withSlots(value: unknown, nextSlot: () => Placeholder): unknown {
  if (!takesSlot(value)) return value;
  if (Array.isArray(value)) return value.map((item) => withSlots(item, nextSlot));
  if (typeof value !== 'object') return nextSlot();
  const entries = Object.entries(value as object);
  return Object.fromEntries(entries.map(([name, item]) => [name, withSlots(item, nextSlot)]));
}

/**
 * Returns a function that runs the query and gives its rows. `build` may pass each slot on to the
 * query and ask whether it is truthy. To branch on anything else, pass in a boolean.
 */
export function compiled<Values extends object, Row>(
  build: (db: Sql, slots: Slots<Values>) => Compilable<Row>,
) {
  const byDialect = new WeakMap<object, LRUCache<string, CompiledQuery<Row>>>();

  function compile(db: Sql, values: Values) {
    let count = 0;
    return build(db, withSlots(values, () => new Placeholder(count++)) as Slots<Values>).compile();
  }

  return async (db: Sql, values: Values): Promise<Row[]> => {
    const executor = db.getExecutor();
    let shapes = byDialect.get(executor.adapter);
    if (!shapes)
      byDialect.set(executor.adapter, (shapes = new LRUCache({ max: maxShapesPerQuery })));
    const fillings: unknown[] = [];
    const shape = shapeOf(values, fillings);
    let query = shapes.get(shape);
    if (!query) shapes.set(shape, (query = compile(db, values)));

    const parameters = query.parameters.map((each) =>
      each instanceof Placeholder ? fillings[each.position] : each,
    );
    return (await executor.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
