import { setImmediate as giveWay } from 'node:timers/promises';

/** Lets requests in between the items. One failure holds up no other item, and is thrown at the end. */
export async function eachInTurn<Item>(
  items: Item[],
  work: (item: Item) => Promise<unknown>,
): Promise<void> {
  const failures: unknown[] = [];
  for (const item of items) {
    await work(item).catch((error) => failures.push(error));
    await giveWay();
  }
  if (failures.length > 0) throw failures[0];
}
