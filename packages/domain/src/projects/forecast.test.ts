import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../calendar';
import { atRiskFirst, forecastOf, isAtRisk } from './forecast';

const today = '2027-01-06';
const project = (facts) => ({
  name: 'Wedding',
  total: 27,
  done: 14,
  overdue: 0,
  finishedLately: 14,
  startedOn: '2026-11-01',
  deadline: '2027-01-15',
  ...facts,
});

test.each([
  ['one a day with 13 left', {}, { outlook: 'late', finishOn: '2027-01-19', daysLate: 4 }],
  ['ending on the deadline', { total: 23 }, { outlook: 'on_track', finishOn: '2027-01-15' }],
  ['no deadline', { deadline: null }, { outlook: 'no_deadline', finishOn: '2027-01-19' }],
  ['no tasks', { total: 0, done: 0 }, { outlook: 'empty' }],
  ['all done, however late', { done: 27, deadline: '2026-12-01' }, { outlook: 'finished' }],
  ['two busy days', { startedOn: '2027-01-05' }, { outlook: 'too_little_history' }],
  [
    'six days and two tasks',
    { startedOn: '2027-01-01', finishedLately: 2 },
    { outlook: 'too_little_history' },
  ],
  [
    'three days and three tasks',
    { startedOn: '2027-01-04', finishedLately: 3, total: 16 },
    { outlook: 'on_track', finishOn: '2027-01-08' },
  ],
  ['nothing finished lately', { finishedLately: 0 }, { outlook: 'stalled', days: 14 }],
  [
    'a deadline that has passed',
    { deadline: '2027-01-04' },
    { outlook: 'past_deadline', finishOn: '2027-01-19', daysLate: 2 },
  ],
])('the forecast of %s', (_name, facts, forecast) => {
  expect(forecastOf(project(facts), today)).toEqual(forecast);
});

test('a standstill is a risk only near the deadline, or with overdue tasks', () => {
  const isRisky = (facts) => isAtRisk(project({ finishedLately: 0, ...facts }), today);
  expect(isRisky({})).toBe(true);
  expect(isRisky({ deadline: '2027-06-01' })).toBe(false);
  expect(isRisky({ deadline: '2027-06-01', overdue: 1 })).toBe(true);
  expect(isRisky({ deadline: null, overdue: 1 })).toBe(false);
});

test('projects at risk come first, and finished ones last', () => {
  const inOrder = [
    { name: 'Past', deadline: '2027-01-02' },
    { name: 'Late' },
    { name: 'With an overdue task', deadline: '2027-09-01', overdue: 1 },
    { name: 'Soon', deadline: '2027-02-01' },
    { name: 'A, undated', deadline: null },
    { name: 'B, undated', deadline: null },
    { name: 'Finished', done: 27, deadline: '2026-12-01' },
  ].map(project);
  expect(atRiskFirst([...inOrder].reverse(), today)).toEqual(inOrder);
});

test('a forecast lies ahead, and finishing a task never puts it further off', () => {
  const counts = fc.record({
    left: fc.integer({ min: 2, max: 10_000 }),
    finishedLately: fc.integer({ min: 3, max: 500 }),
    age: fc.integer({ min: 2, max: 1000 }),
  });
  const holds = fc.property(counts, ({ left, finishedLately, age }) => {
    const facts = { total: 500 + left, done: 500, startedOn: addDays(today, -age) };
    const before = forecastOf(project({ ...facts, finishedLately }), today).finishOn;
    const next = { ...facts, done: 501, finishedLately: finishedLately + 1 };
    expect(before > today).toBe(true);
    expect(forecastOf(project(next), today).finishOn <= before).toBe(true);
  });
  fc.assert(holds, { seed: 19 });
});
