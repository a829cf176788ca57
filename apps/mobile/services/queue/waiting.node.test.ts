import { hourMs, minuteMs } from '@ttpm/domain/calendar';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createStopwatch } from './waiting';

/** A device whose clock starts `wrongBy` off the server's. */
function device(wrongBy) {
  const time = { real: Date.UTC(2027, 2, 1), awake: 0, wrongBy };
  const clocks = {
    now: () => time.real + time.wrongBy,
    steady: () => time.awake,
    askLead: async () => -time.wrongBy,
  };
  return { time, clocks };
}

const hours = fc.integer({ min: -48, max: 48 }).map((count) => count * hourMs);

test('a wait is measured rightly, however the clock is set, and across sleep and restarts', () =>
  fc.assert(
    fc.asyncProperty(
      hours,
      hours,
      fc.nat(3000),
      fc.boolean(),
      fc.boolean(),
      async (wrongBy, setBy, minutes, slept, restarted) => {
        const { time, clocks } = device(wrongBy);
        const stopwatch = createStopwatch(clocks);
        const tap = { id: 'tap', createdAt: clocks.now(), aheadMs: -wrongBy };
        stopwatch.start(tap.id);
        if (slept) stopwatch.doubt();
        time.real += minutes * minuteMs;
        time.awake += slept ? 0 : minutes * minuteMs;
        time.wrongBy += setBy;
        expect(await (restarted ? createStopwatch(clocks) : stopwatch).waitedMs(tap)).toBe(
          minutes * minuteMs,
        );
      },
    ),
    { seed: 1, numRuns: 500, examples: [[0, -hourMs, 60, true, false]] },
  ));

test('a clock set back past the tap shows even if the server never said its time', async () => {
  const { time, clocks } = device(0);
  const tap = { id: 'tap', createdAt: clocks.now() };
  time.real += hourMs;
  time.wrongBy = -3 * hourMs;
  expect(await createStopwatch(clocks).waitedMs(tap)).toBe(hourMs);
});
