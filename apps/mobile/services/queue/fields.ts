import type { AnyFields } from '@ttpm/domain/editKind';
import { kindOf, type Command, type Fields } from './command';

// An input is nested as its route wants it. Here its fields are flat, by names such as `a.b`.

export const same = (a: unknown, b: unknown) =>
  JSON.stringify(a ?? null) === JSON.stringify(b ?? null);

export const fieldsOf = (command: Pick<Command, 'kind'>): AnyFields =>
  kindOf(command).fields ?? { types: {} };

/** Those of the named fields that an object has. */
export function readFields(source: object, names: string[]): Fields {
  const entries = names.map((name) => {
    const [outer = '', inner] = name.split('.');
    const value = (source as Fields)[outer];
    return [name, inner ? (value as Fields | undefined)?.[inner] : value] as const;
  });
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
}

/** A record's edited fields, in the form that an input gives them. */
export function valuesIn(record: object, command: Pick<Command, 'kind'>): Fields {
  const { types, asInput } = fieldsOf(command);
  return readFields(asInput?.(record) ?? record, Object.keys(types));
}

/** The fields that an edit sets. */
export const changesOf = (command: Pick<Command, 'kind' | 'input'>): Fields =>
  readFields(command.input, Object.keys(fieldsOf(command).types));

/** Sets fields of an edit's input. `undefined` takes one out. */
export function withFields<Edited extends Pick<Command, 'input'>>(
  edit: Edited,
  values: Fields,
): Edited {
  const input = { ...edit.input };
  for (const [name, value] of Object.entries(values)) {
    const [outer = '', inner] = name.split('.');
    input[outer] = inner ? definedPart({ ...(input[outer] as Fields), [inner]: value }) : value;
  }
  return { ...edit, input: definedPart(input) ?? {} };
}

function definedPart(values: Fields): Fields | undefined {
  const entries = Object.entries(values).filter(([, value]) => value !== undefined);
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

export const withoutFields = <Edited extends Pick<Command, 'input'>>(
  edit: Edited,
  names: string[],
) => withFields(edit, Object.fromEntries(names.map((name) => [name, undefined])));

export const pick = (values: Fields, names: string[]): Fields =>
  Object.fromEntries(Object.entries(values).filter(([name]) => names.includes(name)));

/** The named fields, and those that make one value with them. */
export function withCompanions(names: string[], { together = [] }: AnyFields): string[] {
  const sets = together.filter((set) => set.some((name) => names.includes(name)));
  return [...new Set([...names, ...sets.flat()])];
}

/** A change that sets nothing. */
export const isEmpty = (command: Pick<Command, 'kind' | 'input'>) =>
  kindOf(command).does === 'change' && Object.keys(changesOf(command)).length === 0;

/** Cuts an edit down to what differs from the record that the user saw, and notes what it starts from. */
export function startingFrom<Edited extends Pick<Command, 'kind' | 'input'>>(
  edit: Edited,
  seen: { version: number },
): Edited & Pick<Command, 'base'> {
  const fields = fieldsOf(edit);
  const [before, given] = [valuesIn(seen, edit), changesOf(edit)];
  const differing = Object.keys(given).filter((name) => !same(given[name], before[name]));
  const changed = withCompanions(differing, fields);
  const kept = Object.keys(fields.types).filter(
    (name) => changed.includes(name) || !fields.secret?.includes(name),
  );
  const changes = pick({ ...before, ...given }, changed);
  return {
    ...withFields(withoutFields(edit, Object.keys(given)), changes),
    base: { version: seen.version, seenVersion: seen.version, values: pick(before, kept) },
  };
}
