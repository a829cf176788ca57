import type { Routine } from './schemas';

/** An Employee id, or null for a task that waits for a manager to assign it. */
export type Holder = string | null;

/** `working` is in the routine's order. */
export function holdersOf(givenTo: Routine['givenTo'], working: string[]): Holder[] {
  if (working.length === 0) return [null];
  return givenTo === 'first' ? working.slice(0, 1) : working;
}

/** A task that the routine has already made for the day. */
export interface Given {
  /** Whom the routine gave it to. */
  holderId: Holder;
  /** Who has it now. */
  assigneeId: Holder;
  /** Nobody has begun it, passed it on, archived it or deleted it. */
  isUntouched: boolean;
}

/** What brings a day's tasks into line with its holders, leaving alone whatever people have touched. */
export function planSharing<Task extends Given>(
  givenTo: Routine['givenTo'],
  holders: Holder[],
  given: Task[],
) {
  const touched = given.filter(({ isUntouched }) => !isUntouched);
  const needsOnlyOne = givenTo === 'first' || holders[0] === null;
  const wanted = holders.filter((holder) =>
    needsOnlyOne
      ? touched.length === 0
      : !touched.some(({ holderId, assigneeId }) => holder === holderId || holder === assigneeId),
  );
  const untouched = given.filter(({ isUntouched }) => isUntouched);
  const lacking = wanted.filter((holder) => !untouched.some(({ holderId }) => holderId === holder));
  const spare = untouched.filter(({ holderId }) => !wanted.includes(holderId));
  return {
    handOver: spare
      .slice(0, lacking.length)
      .map((task, place) => ({ task, to: lacking[place] ?? null })),
    create: lacking.slice(spare.length),
    withdraw: spare.slice(lacking.length),
  };
}
