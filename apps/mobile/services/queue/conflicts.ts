import { isConflict, isRefused, kindOf, type Base, type Command, type Fields } from './command';
import {
  changesOf,
  fieldsOf,
  isEmpty,
  pick,
  same,
  withCompanions,
  withFields,
  withoutFields,
} from './fields';

/** One record's unsent edits beside the server's latest copy of it. */
export interface Conflict {
  /** The server's version, and its fields by name. */
  version: number;
  theirs: Fields;
  /** The latest value of each field that the user changed. */
  mine: Fields;
  /** The fields that somebody else changed, to something other than the user's own value. */
  news: string[];
  /** The fields that both changed, differently. */
  contested: string[];
  /** An edit, such as a deletion, that is about the whole record. */
  wholeRecord?: Command;
  /** Whether the record's rules let the user's changes follow the server's copy. */
  canKeepMine: boolean;
  /** The edits that this conflict is about. */
  commandIds: string[];
}

/** Keeping mine with nothing contested keeps both people's changes. */
export type Choice = 'mine' | 'theirs';

type Versioned = Command & { base: Base };
const isVersioned = (command: Command): command is Versioned => command.base !== undefined;

/** Of a record's edits, the fields that a conflict must compare. */
export const comparedFields = (onRecord: Command[]) =>
  onRecord.flatMap(({ base }) => Object.keys(base?.values ?? {}));

export function conflictOf(stale: Command, onRecord: Command[]): Conflict | undefined {
  if (!stale.problem?.current) return undefined;
  const { version, ...theirs } = stale.problem.current;
  const versioned = onRecord.filter(isVersioned);
  // An edit of a secret field that was made since the server answered is judged when its turn comes.
  const involved = versioned.filter(
    (command) => !isRefused(command) && comparedFields([command]).every((name) => name in theirs),
  );
  // The earliest edit saw the server's values. Later ones saw the user's own laid over them.
  const before: Fields = Object.assign({}, ...versioned.map(({ base }) => base.values).reverse());
  const mine: Fields = Object.assign({}, ...involved.map(changesOf));
  const fields = fieldsOf(stale);
  const differ = (name: string, values: Fields) =>
    name in values && !same(values[name], theirs[name]);

  const changedByThem = Object.keys(theirs).filter((name) => differ(name, before));
  const contested = withCompanions(
    withCompanions(changedByThem, fields).filter((name) => differ(name, mine)),
    fields,
  );
  const untouched = changedByThem.filter((name) => !(name in mine));
  return {
    version,
    theirs,
    mine,
    contested,
    news: [...contested, ...withCompanions(untouched, fields).filter((name) => !(name in mine))],
    wholeRecord: involved.find((command) => kindOf(command).does !== 'change'),
    canKeepMine: !fields.stepsBefore || fields.stepsBefore(mine, theirs) !== undefined,
    commandIds: involved.map(({ id }) => id),
  };
}

/** The user's changes that a choice keeps. Both the preview and what is sent come from this. */
export function keptBy(choice: Choice, conflict: Conflict): Fields {
  const { mine, contested, wholeRecord } = conflict;
  if (choice === 'mine') return mine;
  // With no field contested, keeping theirs can only mean giving up one's own changes.
  if (contested.length === 0 && !wholeRecord) return {};
  return pick(
    mine,
    Object.keys(mine).filter((name) => !contested.includes(name)),
  );
}

/** A record's edits once a choice is made. Each keeps its place, and so its time. */
export function afterChoice(
  choice: Choice,
  conflict: Conflict,
  onRecord: Command[],
  newId: () => string,
): Command[] {
  const { version, theirs, mine, contested, commandIds } = conflict;
  const kept = keptBy(choice, conflict);
  const involved = onRecord.filter(isVersioned).filter(({ id }) => commandIds.includes(id));
  const lastToSet = (name: string) => involved.findLast((command) => name in changesOf(command));

  /** Earlier values of a field led up from the old copy, so only the last can follow the new one. */
  const isOutdated = (name: string, command: Versioned) =>
    (contested.includes(name) || same(mine[name], theirs[name])) && lastToSet(name) !== command;

  function rebase(command: Versioned): Command[] {
    if (choice === 'theirs' && kindOf(command).does !== 'change') return [];
    const fields = fieldsOf(command);
    const changes = Object.keys(changesOf(command));
    const dropped = changes.filter((name) => !(name in kept) || isOutdated(name, command));
    const rebased: Command = {
      ...withoutFields(command, withCompanions(dropped, fields)),
      base: { version, seenVersion: version, values: pick(theirs, comparedFields([command])) },
      problem: undefined,
    };
    if (isEmpty(rebased)) return [];
    const steps =
      fields.stepsBefore?.(pick(changesOf(rebased), contested), {
        ...theirs,
        ...kept,
        ...pick(theirs, contested),
      }) ?? [];
    const toStep = (step: object, index: number): Command => ({
      ...withFields(withoutFields(rebased, changes), { ...step }),
      id: newId(),
      order: rebased.order - (steps.length - index) / (steps.length + 1),
    });
    return [...steps.map(toStep), rebased];
  }
  return onRecord.flatMap((command) =>
    isVersioned(command) && involved.includes(command) ? rebase(command) : command,
  );
}

/** The two people changed different fields, so both changes can stay. */
export const isUncontested = ({ contested, wholeRecord, canKeepMine }: Conflict) =>
  contested.length === 0 && !wholeRecord && canKeepMine;

/** Every conflict in a queue, each with the edit that met it. */
export const conflictsIn = (commands: Command[]) =>
  commands.filter(isConflict).flatMap((command) => {
    const conflict = conflictOf(
      command,
      commands.filter(({ recordId }) => recordId === command.recordId),
    );
    return conflict ? { command, conflict } : [];
  });
