import { setImmediate } from 'node:timers/promises';
import { daysBetween } from '@ttpm/domain/calendar';
import type { Range } from './records';

/** Splits people so that a batch covers about so many days, and lets other requests run in between. */
export async function* inBatches<Person>(
  people: Person[],
  { from, to }: Range,
  daysPerBatch = 1500,
) {
  const size = Math.ceil(daysPerBatch / (daysBetween(from, to) + 1));
  for (let first = 0; first < people.length; first += size) {
    if (people.length > size) await setImmediate();
    yield people.slice(first, first + size);
  }
}
