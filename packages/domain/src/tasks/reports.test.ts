import fc from 'fast-check';
import { expect, test } from 'vitest';
import { photosByEntry } from './activity';
import { shortcutDeadline } from './deadlines';
import { readStepLines } from './steps';
import { tapOf } from './taps';

test.each([
  ['1. Gas off\r\n\r\n2) Mop\n10- Lock up', ['Gas off', 'Mop', 'Lock up']],
  ['١- إطفاء الغاز\n٢) مسح الأرض', ['إطفاء الغاز', 'مسح الأرض']],
  ['- Gas off\n• Mop\n✅ Bins\n[ ] Lock up\n\u200f', ['Gas off', 'Mop', 'Bins', 'Lock up']],
  [
    '1.5 kg rice\n-18°C in the freezer\n2-3 trays',
    ['1.5 kg rice', '-18°C in the freezer', '2-3 trays'],
  ],
])('the pasted list %j is read as its steps', (pasted, steps) => {
  expect(readStepLines(pasted)).toEqual(steps);
});

test('a tap is dated as far back as it waited, between its earliest time and now', () => {
  const now = Date.parse('2027-03-01T12:00:00Z');
  const iso = (ms) => new Date(ms).toISOString();
  const spans = fc.integer({ min: 0, max: 1e10 });
  fc.assert(
    fc.property(spans, fc.integer({ min: -1e6, max: 1e10 }), (waitedMs, sinceLastMs) => {
      const { at } = tapOf(iso(now), waitedMs, iso(now - sinceLastMs));
      expect(now - Date.parse(at)).toBe(Math.max(0, Math.min(waitedMs, sinceLastMs)));
    }),
    { seed: 5 },
  );
});

test('a shortcut keeps the time of day, across a clock change too', () => {
  const atFive = '2027-03-20T16:00:00.000Z';
  expect(shortcutDeadline('tomorrow', '2027-03-27T12:00:00.000Z', 'Europe/Berlin', atFive)).toBe(
    '2027-03-28T15:00:00.000Z',
  );
});

test("photos go with their author's nearby comment, or else with each other", () => {
  const entry = (id, kind, authorId, time) => ({
    id,
    kind,
    authorId,
    changes: {},
    createdAt: `2027-03-01T${time}.000Z`,
  });
  const feed = [
    entry('late 2', 'photo', 'cook', '15:00:01'),
    entry('late 1', 'photo', 'cook', '15:00:00'),
    entry('theirs', 'photo', 'manager', '09:00:03'),
    entry('attached', 'photo', 'cook', '09:00:02'),
    entry('comment', 'comment', 'cook', '09:00:00'),
  ];
  expect(Object.fromEntries(photosByEntry(feed))).toEqual({
    'late 2': ['late 2', 'late 1'],
    theirs: ['theirs'],
    comment: ['attached'],
  });
});
