import { longCodeDigits, shortCodeDigits } from '@ttpm/domain/accounts/schemas';
import { dayMs, hourMs, minuteMs } from '@ttpm/domain/calendar';

// Six digits are easy to type and to guess, so an address may be guessed at only a few times a month.
// After that it gets long codes, which nobody can guess and so no wrong try cancels.

export const shortCode = { digits: shortCodeDigits, lifeMs: 10 * minuteMs };
export const longCode = { digits: longCodeDigits, lifeMs: dayMs };

export const wrongGuessCap = { most: 5, withinMs: 30 * dayMs };

/**
 * How many unused codes an address is mailed. The one that reaches a cap is long, and outlives that
 * cap, so whenever no more will come the mailbox already holds one that works.
 */
export const unusedCodeCaps = [
  { most: 10, withinMs: hourMs },
  { most: 20, withinMs: longCode.lifeMs },
];

/** How many more codes fit under every cap, given the ages of an address's unused ones. */
export const roomForCodes = (agesMs: number[]) =>
  Math.min(
    ...unusedCodeCaps.map(
      ({ most, withinMs }) => most - agesMs.filter((age) => age < withinMs).length,
    ),
  );
