import type { Command, Fields } from './command';

export interface FieldVersions {
  field: string;
  mine: unknown;
  theirs: unknown;
  differs: boolean;
  /** Somebody else gave it a value that this user has neither seen nor chosen. */
  isNews: boolean;
}

const same = (a: unknown, b: unknown) => JSON.stringify(a ?? null) === JSON.stringify(b ?? null);

/** The user's copy beside the server's, field by field. */
export function compareVersions(
  { seen, changes, compares = [] }: Command,
  current: Fields,
): FieldVersions[] {
  const before: Fields = { ...seen };
  const own: Fields = { ...seen, ...changes };
  return [...new Set([...compares, ...Object.keys(changes ?? {})])].map((field) => {
    const [mine, theirs] = [own[field], current[field]];
    const differs = !same(mine, theirs);
    return { field, mine, theirs, differs, isNews: differs && !same(before[field], theirs) };
  });
}

/** A newer version that holds nothing new to the user, such as their own last edit, is no conflict. */
export function isRealConflict(command: Command, current: Fields): boolean {
  if (!command.seen || !command.compares) return true;
  return compareVersions(command, current).some(({ isNews }) => isNews);
}

/** Whether a later edit would overwrite what somebody else wrote, in a field that this choice left to them. */
export function contests(later: Command, chosen: Command, current: Fields): boolean {
  const changes = (command: Command, field: string) => field in (command.changes ?? {});
  return compareVersions(later, current).some(
    ({ field, isNews }) => isNews && changes(later, field) && !changes(chosen, field),
  );
}
