import { createHash } from 'node:crypto';

/** Chance that comes out the same for the same seed. */
export function createDice(seed) {
  let rolls = 0;
  const fraction = () =>
    createHash('md5').update(`${seed} ${rolls++}`).digest().readUInt32BE() / 2 ** 32;
  const between = (least, most) => least + Math.floor(fraction() * (most - least + 1));
  return {
    between,
    chance: (likelihood) => fraction() < likelihood,
    pick: (items) => items[between(0, items.length - 1)],
  };
}
