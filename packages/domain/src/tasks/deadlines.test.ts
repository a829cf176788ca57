import fc from 'fast-check';
import { expect, test } from 'vitest';
import { agendaAt, pressureOf, shortcutDeadline } from './deadlines';

const now = '2027-03-01T21:30:00.000Z';

test("shortcuts end the day of the workspace's zone, not of UTC", () => {
  expect(shortcutDeadline('today', now, 'Asia/Baghdad')).toBe('2027-03-02T20:59:00.000Z');
  expect(shortcutDeadline('nextWeek', now, 'UTC')).toBe('2027-03-08T23:59:00.000Z');
});

test('a quick-added task is under Today at any moment of the day', () => {
  const zones = fc.constantFrom('Asia/Baghdad', 'America/Santiago', 'Asia/Kathmandu');
  const moments = fc.integer({ min: Date.parse('2027-01-01'), max: Date.parse('2028-01-01') });
  fc.assert(
    fc.property(moments, zones, (moment, zone) => {
      const at = new Date(moment).toISOString();
      expect(agendaAt(at, zone)({ dueAt: shortcutDeadline('today', at, zone) })).toBe('today');
    }),
    { seed: 1, examples: [[Date.parse('2027-03-01T20:59:30Z'), 'Asia/Baghdad']] },
  );
});

test.each([
  ['2027-03-01T21:29:59.000Z', 'overdue', 'overdue'],
  ['2027-03-02T20:59:00.000Z', 'today', 'soon'],
  ['2027-03-02T21:00:00.000Z', 'upcoming', 'soon'],
  ['2027-03-02T21:31:00.000Z', 'upcoming', 'calm'],
  [null, 'upcoming', 'calm'],
])('due at %s is %s and %s', (dueAt, section, pressure) => {
  expect(agendaAt(now, 'Asia/Baghdad')({ dueAt })).toBe(section);
  expect(pressureOf({ dueAt, status: 'todo' }, now)).toBe(pressure);
});
