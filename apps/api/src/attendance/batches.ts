import { setImmediate } from 'node:timers/promises';
import { daysBetween } from '@ttpm/domain/calendar';

/** Gives a long list a slice at a time, and lets other requests run in between. */
export async function* inSlices<Item>(items: Item[], size = 100) {
  for (let first = 0; first < items.length; first += size) {
    if (items.length > size) await setImmediate();
    yield items.slice(first, first + size);
  }
}

/** Splits people so that each batch covers about so many days. */
export const inBatches = <Person>(
  people: Person[],
  { from, to }: { from: string; to: string },
  daysPerBatch = 1000,
) => inSlices(people, Math.ceil(daysPerBatch / (daysBetween(from, to) + 1)));
