import { expect, test } from 'vitest';
import { progressOf } from './progress';

test.each([
  [0, 0, 0],
  [1, 8, 13],
  [1, 3, 33],
  [29, 200, 15],
  [199, 200, 100],
])('%i of %i is %i%%', (done, total, percent) => {
  expect(progressOf({ done, total })).toBe(percent);
});
