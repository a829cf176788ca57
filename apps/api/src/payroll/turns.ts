import { setImmediate as letOthersRun } from 'node:timers/promises';

const itemsPerTurn = 100;

/** Maps a long list in order, pausing now and then so that the server goes on answering. */
export async function inTurns<Item, Result>(
  items: Item[],
  work: (item: Item) => Result | Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    if (results.push(await work(item)) % itemsPerTurn === 0) await letOthersRun();
  }
  return results;
}
