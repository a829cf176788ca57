// How one edit's fate changes the other edits of its record. Each function takes and gives that
// record's edits, oldest first.
import type { Problem } from '../api/ApiError';
import { isRefused, kindOf, type Command, type Fields } from './command';
import { afterChoice, comparedFields, conflictOf } from './conflicts';
import { changesOf, fieldsOf, isEmpty, pick, valuesIn, withFields, withoutFields } from './fields';

const versionedAfter = (command: Command, onRecord: Command[]) =>
  onRecord.find(({ base, order }) => base && order > command.order);

const withBaseValues = (command: Command, values: Fields): Command => {
  const { base } = command;
  const known = pick(values, comparedFields([command]));
  return { ...command, base: base && { ...base, values: { ...base.values, ...known } } };
};

/** Changes made to a refused new record mend it, and deleting it ends the matter. */
function mendCreate(onRecord: Command[]): Command[] {
  const [create, ...later] = onRecord;
  const isMendable = create && isRefused(create) && kindOf(create).does === 'create';
  if (!isMendable) return onRecord;
  if (later.some((command) => kindOf(command).does === 'delete')) return [];
  // A 403 may answer the repeat of a create that went through, whose key would hide the mending.
  if (create.problem?.status === 403) return onRecord;

  let mended = create;
  const rest = later.flatMap((command) => {
    const { events = [] } = fieldsOf(command);
    const changes = kindOf(command).does === 'change' ? changesOf(command) : {};
    const names = Object.keys(changes).filter((name) => !events.includes(name));
    if (names.length === 0) return [command];
    const shown = { ...mended.shown, ...command.shown };
    mended = { ...withFields(mended, pick(changes, names)), shown, problem: undefined };
    return [withoutFields(command, names)].filter((left) => !isEmpty(left));
  });
  return [mended, ...rest];
}

export function afterAdding(command: Command, onRecord: Command[]): Command[] {
  // An unsent edit hides what others have since written in its fields, so an edit made on top of
  // it starts from the same version, however new the copy on screen.
  const hiding = onRecord.findLast((earlier) => earlier.base && !isRefused(earlier));
  const version = Math.min(hiding?.base?.version ?? Infinity, command.base?.version ?? 0);
  return mendCreate([
    ...onRecord,
    { ...command, base: command.base && { ...command.base, version } },
  ]);
}

export function afterConfirming(done: Command, reply: unknown, onRecord: Command[]): Command[] {
  const record = reply as { version?: number } | undefined;
  const version = record?.version;
  const values = record && version !== undefined ? valuesIn(record, done) : {};
  const changed = kindOf(done).does === 'change' ? Object.keys(changesOf(done)) : [];
  const next = versionedAfter(done, onRecord);

  function goOn(command: Command): Command {
    const { base } = command;
    if (!base || version === undefined) return command;
    const follows = done.base
      ? base.seenVersion >= done.base.seenVersion
      : base.version === version - 1 || kindOf(done).does === 'create';
    return follows ? withBaseValues({ ...command, base: { ...base, version } }, values) : command;
  }

  /** Setting a field again mends an earlier, refused change of it, whose other fields then go on. */
  function supersede(earlier: Command): Command[] {
    const known = withBaseValues(earlier, pick(values, changed));
    if (kindOf(earlier).does !== 'change') return [known];
    if (!changed.some((name) => name in changesOf(earlier))) return [known];
    const left = { ...withoutFields(known, changed), problem: undefined };
    return isEmpty(left) ? [] : [left];
  }

  return onRecord.flatMap((command) => {
    if (command.id === done.id) return [];
    if (command.order < done.order) return supersede(command);
    return command === next ? goOn(command) : command;
  });
}

export function afterFailing(
  failed: Command,
  { current, ...problem }: Problem,
  onRecord: Command[],
  newId: () => string,
): Command[] {
  // Only the compared fields are stored: the server's copy may hold more, such as a salary.
  const theirs = current && pick(valuesIn(current, failed), comparedFields(onRecord));
  const stuck: Command = {
    ...(onRecord.find(({ id }) => id === failed.id) ?? failed),
    problem: { ...problem, current: current && { ...theirs, version: current.version } },
  };
  const commands = onRecord.map((command) => (command.id === failed.id ? stuck : command));
  const conflict = conflictOf(stuck, commands);
  // A newer version that holds nothing new to the user, such as their own last edit, asks nothing.
  const isHarmless = conflict?.news.length === 0 && conflict.version !== failed.base?.version;
  return isHarmless ? afterChoice('mine', conflict, commands, newId) : mendCreate(commands);
}

export function afterDiscarding(discarded: Command, onRecord: Command[]): Command[] {
  // The later edits of a record that will never exist have nothing to change.
  if (kindOf(discarded).does === 'create') return [];
  const next = versionedAfter(discarded, onRecord);
  const hidden = pick(discarded.base?.values ?? {}, Object.keys(changesOf(discarded)));
  return onRecord
    .filter(({ id }) => id !== discarded.id)
    .map((command) => (command === next ? withBaseValues(command, hidden) : command));
}
