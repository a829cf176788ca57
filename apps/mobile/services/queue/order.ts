import { isRefused, kindOf, type Command } from './command';

/** The ids that an input names, such as a new task's project. */
const idsIn = ({ input }: Command) =>
  Object.entries(input).flatMap(([name, value]) => (/Ids?$/.test(name) ? value : []));

/** Whether an edit can't work until an earlier one of its own record has gone through. */
function needs(later: Command, earlier: Command): boolean {
  const [does, did] = [kindOf(later).does, kindOf(earlier).does];
  if (did === 'create') return true;
  if (does === 'report') return did === 'action' || (did === 'report' && !isRefused(earlier));
  return isRefused(earlier) ? does === 'action' && did === 'change' : true;
}

/** The commands that no earlier one holds back, in order. `isStuck` says which can't go just now. */
export function* unheld(commands: Command[], isStuck: (command: Command) => boolean) {
  const stuckOn = new Map<unknown, Command[]>();
  const isUncreated = (id: unknown) =>
    stuckOn.get(id)?.some((earlier) => kindOf(earlier).does === 'create');
  for (const command of commands) {
    const earlier = stuckOn.get(command.recordId) ?? [];
    const isHeld = earlier.some((each) => needs(command, each)) || idsIn(command).some(isUncreated);
    if (isHeld || isStuck(command)) stuckOn.set(command.recordId, [...earlier, command]);
    if (!isHeld) yield command;
  }
}
