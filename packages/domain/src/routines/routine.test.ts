import fc from 'fast-check';
import { expect, test } from 'vitest';
import { deadlineOn, runOfWeekdays, todaysRoutines } from './routine';
import { holdersOf, planSharing } from './sharing';

test.each([
  [[0, 1, 2, 3, 4, 6], { first: 6, last: 4 }],
  [[0, 1, 2, 3, 4], { first: 0, last: 4 }],
  [[5, 6], undefined],
  [[0, 1, 2, 4], undefined],
  [[0, 1, 2, 3, 4, 5, 6], undefined],
])('the weekdays %j are the run %j', (weekdays, run) => {
  expect(runOfWeekdays(weekdays)).toEqual(run);
});

test('a deadline keeps its time on the clock when the clocks change', () => {
  const closing = { dueTime: '03:00', dueNextDay: true };
  expect(deadlineOn(closing, '2027-03-26', 'Europe/London')).toBe('2027-03-27T03:00:00.000Z');
  expect(deadlineOn(closing, '2027-03-27', 'Europe/London')).toBe('2027-03-28T02:00:00.000Z');
});

test("today's list leads with what needs a manager, and drops what was done yesterday", () => {
  const day = (title, date, figures) => ({
    ...{ title, date, onTime: 0, late: 0, missed: 0, open: 0, unassigned: 0, dueAt: null },
    ...figures,
  });
  const days = [
    day('done yesterday', '2027-01-05', { onTime: 1 }),
    day('missed last night', '2027-01-05', { missed: 1 }),
    day('done', '2027-01-06', { onTime: 1 }),
    day('tonight', '2027-01-06', { open: 1, dueAt: '2027-01-06T20:00:00.000Z' }),
    day('overdue', '2027-01-06', { open: 1, dueAt: '2027-01-06T05:00:00.000Z' }),
    day('for nobody', '2027-01-06', { open: 1, unassigned: 1, dueAt: '2027-01-06T21:00:00.000Z' }),
  ];
  const listed = todaysRoutines(days, '2027-01-06', '2027-01-06T09:00:00.000Z');
  expect(listed.map(({ title }) => title)).toEqual([
    'for nobody',
    'overdue',
    'missed last night',
    'tonight',
    'done',
  ]);
});

test('however the rota changes, nobody gets two tasks and begun ones stay as they are', () => {
  const changes = fc.array(
    fc.record({
      givenTo: fc.constantFrom('first', 'each'),
      working: fc.subarray(['a', 'b', 'c']),
      begins: fc.nat(6),
    }),
  );
  const holds = fc.property(changes, (run) => {
    let given = [];
    const fresh = (holderId) => ({ holderId, assigneeId: holderId, isUntouched: true });
    for (const { givenTo, working, begins } of run) {
      const holders = holdersOf(givenTo, working);
      const { handOver, create, withdraw } = planSharing(givenTo, holders, given);
      const moved = [...withdraw, ...handOver.map(({ task }) => task)];
      expect(moved.every(({ isUntouched }) => isUntouched)).toBe(true);
      given = [
        ...given.filter((task) => !moved.includes(task)),
        ...[...create, ...handOver.map(({ to }) => to)].map(fresh),
      ];

      const held = given.map(({ holderId }) => holderId);
      expect(held.length).toBeGreaterThan(0);
      expect(new Set(held).size).toBe(held.length);
      if (givenTo === 'each') expect(held).toEqual(expect.arrayContaining(working));
      expect(Object.values(planSharing(givenTo, holders, given)).flat()).toEqual([]);
      if (given[begins]) given[begins].isUntouched = false;
    }
  });
  fc.assert(holds, { seed: 19 });
});
