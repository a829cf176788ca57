import { isRefused, kindOf, type Command } from './command';

/** The records that exist only once the server has this edit. */
export function idsCreatedBy(command: Command): unknown[] {
  const { does, alsoCreates } = kindOf(command);
  if (does === 'create') return [command.recordId];
  const id = alsoCreates && command.input[alsoCreates];
  return id ? [id] : [];
}

/** The ids that an input names, such as a new task's project. */
const idsIn = ({ input }: Command) =>
  Object.entries(input).flatMap(([name, value]) => (/Ids?$/.test(name) ? value : []));

/** Whether an edit can't work until an earlier one of its own record has gone through. */
function needs(later: Command, earlier: Command): boolean {
  const [does, did] = [kindOf(later).does, kindOf(earlier).does];
  if (does === 'report') return did === 'action' || (did === 'report' && !isRefused(earlier));
  return isRefused(earlier) ? does === 'action' && did === 'change' : true;
}

/** The commands that no earlier one holds back, in order. `isStuck` says which can't go just now. */
export function* unheld(commands: Command[], isStuck: (command: Command) => boolean) {
  const stuckOn = new Map<unknown, Command[]>();
  const uncreated = new Set<unknown>();
  for (const command of commands) {
    const earlier = stuckOn.get(command.recordId) ?? [];
    const isHeld =
      earlier.some((each) => needs(command, each)) ||
      [command.recordId, ...idsIn(command)].some((id) => uncreated.has(id));
    if (isHeld || isStuck(command)) {
      stuckOn.set(command.recordId, [...earlier, command]);
      for (const id of idsCreatedBy(command)) uncreated.add(id);
    }
    if (!isHeld) yield command;
  }
}
