import { expect, test } from 'vitest';
import { readTime } from './typedTime';

test.each([
  ['8', '08:00'],
  ['17', '17:00'],
  ['830', '08:30'],
  ['2215', '22:15'],
  [' 8.30 ', '08:30'],
  ['٠٨:٠٢', '08:02'],
  ['24:00', undefined],
  ['8:5', undefined],
  ['8:60', undefined],
  ['', undefined],
])('the typed time "%s" reads as %s', (typed, time) => {
  expect(readTime(typed)).toBe(time);
});
