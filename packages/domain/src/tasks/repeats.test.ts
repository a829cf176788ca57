import fc from 'fast-check';
import { expect, test } from 'vitest';
import { wallTime } from '../zones';
import { nextOccurrence } from './repeats';

const instant = fc
  .date({ min: new Date('2026-01-01'), max: new Date('2029-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());

test('a weekly task keeps its wall-clock time across a clock change', () => {
  const task = { repeat: 'weekly', dueAt: '2027-03-22T08:00:00.000Z', repeatDay: null } as const;
  expect(nextOccurrence(task, task.dueAt, 'Europe/Berlin')?.dueAt).toBe('2027-03-29T07:00:00.000Z');
});

test('a daily task finished before its hour is due again that same day', () => {
  const task = { repeat: 'daily', dueAt: '2027-03-01T06:00:00.000Z', repeatDay: null } as const;
  const next = nextOccurrence(task, '2027-03-04T05:00:00.000Z', 'Asia/Baghdad');
  expect(next?.dueAt).toBe('2027-03-04T06:00:00.000Z');
});

test('every successor is later, at the same time of day, and a daily one is never overdue', () => {
  const repeats = fc.constantFrom('daily', 'weekly', 'monthly');
  fc.assert(
    fc.property(repeats, instant, instant, (repeat, dueAt, now) => {
      const next = nextOccurrence({ repeat, dueAt, repeatDay: null }, now, 'Asia/Baghdad').dueAt;
      expect(next > dueAt).toBe(true);
      expect(wallTime(next, 'Asia/Baghdad').time).toBe(wallTime(dueAt, 'Asia/Baghdad').time);
      if (repeat === 'daily') expect(next > now).toBe(true);
    }),
    { seed: 3 },
  );
});
