import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { countResults, schedule } from './stages.js';

test.each([
  [
    'Vitest',
    true,
    ' Test Files  3 passed (3)\n\x1b[2m      Tests \x1b[22m 21 passed | 2 skipped',
    21,
    0,
  ],
  ['Vitest', false, ' Test Files  1 failed (1)\n      Tests  2 failed | 5 passed (7)', 5, 2],
  [
    'Jest',
    false,
    'Test Suites: 1 failed, 3 passed\nTests:       4 failed, 9 passed, 13 total',
    9,
    4,
  ],
  ['Playwright', false, '  3 failed\n    e2e/a.spec.js:1:1 › a\n  70 passed (4.1m)', 70, 3],
  ['a runner that crashed after its tests', false, '      Tests  5 passed (5)', 5, 1],
  ['a check', true, '', 1, 0],
  ['a check', false, '2 problems', 0, 1],
  ['a skipped stage', true, 'Skipped: no PostgreSQL', 0, 0],
])('counts the results of %s', (_what, ok, output, passed, failed) => {
  expect(countResults({ ok, output })).toEqual({ passed, failed });
});

test.each([
  [1, ['a', 'b', 'c', 'd']],
  [2, ['a', 'ac', 'cb', 'd']],
])('with %i cores, stages share them and keep their order', async (cores, expected) => {
  const stages = [
    { script: 'a' },
    { script: 'b', after: 'a' },
    { script: 'c' },
    { script: 'd', cores: Infinity },
  ];
  const running = new Set();
  const seen = [];
  await schedule(stages, cores, async ({ script }) => {
    seen.push([...running.add(script)].join(''));
    await nextTurn();
    running.delete(script);
  });
  expect(seen).toEqual(expected);
});
