import { setImmediate } from 'node:timers/promises';

const peoplePerTurn = 100;

/** Gives people some at a time, and lets other requests run between. */
export async function* inTurns(employeeIds: string[]): AsyncGenerator<string[]> {
  for (let first = 0; first < employeeIds.length; first += peoplePerTurn) {
    if (first > 0) await setImmediate();
    yield employeeIds.slice(first, first + peoplePerTurn);
  }
}
