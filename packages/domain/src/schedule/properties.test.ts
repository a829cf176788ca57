import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays, datesFrom, weekdayOf } from '../calendar';
import { withAssignment, withDays, withoutAssignment } from './changes';
import { calendarOf } from './layers';
import { checkShiftTimes, paidMinutes, shiftPlan } from './shiftTimes';
import { isWorkingDay, rotaShiftOn } from './workCalendar';

const runs = { seed: 18, numRuns: 200 };
const day = (offset) => addDays('2027-03-01', offset);
const range = { from: day(0), to: day(34) };
const dates = datesFrom(range.from, range.to);

const weekdaysOf = { a: [0, 1, 2, 3, 4], b: [4, 5, 6], c: [0, 1, 2, 3, 4, 5, 6] };
const hours = Object.fromEntries(
  Object.entries(weekdaysOf).map(([id, workingDays]) => [
    id,
    [
      {
        startsOn: '1900-01-01',
        shift: { id, name: id, start: '09:00', end: '17:00', workingDays },
      },
    ],
  ]),
);
const shared = { weekend: [5, 6], holidays: {}, hours, swaps: [] };
const nothing = { standing: [], dated: [], days: {} };

const anyDay = fc.integer({ min: -5, max: 38 });
const shiftId = fc.constantFrom('a', 'b', 'c', null);
const standing = fc.record({ startsOn: anyDay.map(day), shiftId });
const dated = fc.tuple(anyDay, fc.nat(12), shiftId).map(([first, length, id]) => ({
  startsOn: day(first),
  endsOn: day(first + length),
  shiftId: id,
}));
const entry = fc.record({ date: anyDay.map(day), shiftId });
const edits = fc.array(fc.oneof(standing, dated, entry), { maxLength: 14 });

const apply = (own, edit) => ('date' in edit ? withDays(own, [edit]) : withAssignment(own, edit));
const layersAfter = (list) => list.reduce(apply, nothing);

function resolved(own, within = range, common = shared) {
  const calendar = calendarOf(common, own, within);
  return datesFrom(within.from, within.to).map((date) => ({
    shiftId: rotaShiftOn(calendar, date)?.id ?? null,
    works: isWorkingDay(calendar, date),
  }));
}

/** The rule in its plainest form, read straight from the edits in the order that they were made. */
function byTheRule(list, date) {
  const set = list.findLast((edit) => edit.date === date);
  if (set) return { shiftId: set.shiftId, works: set.shiftId !== null };
  const begun = list.filter(({ startsOn }) => startsOn <= date);
  const assigned =
    begun.findLast(({ endsOn }) => endsOn >= date) ??
    begun
      .filter(({ endsOn }) => !endsOn)
      .reduce((latest, edit) => (latest?.startsOn > edit.startsOn ? latest : edit), undefined);
  const id = assigned?.shiftId ?? null;
  const works = id ? weekdaysOf[id].includes(weekdayOf(date)) : weekdayOf(date) < 5;
  return { shiftId: works ? id : null, works };
}

describe('a date’s shift', () => {
  test('is its entry, else the latest dated assignment, else the standing one', () => {
    fc.assert(
      fc.property(edits, (list) => {
        expect(resolved(layersAfter(list))).toEqual(dates.map((date) => byTheRule(list, date)));
      }),
      runs,
    );
  });

  test('does not depend on which layer was set first', () => {
    const layerOf = (edit) => ('date' in edit ? 0 : edit.endsOn ? 1 : 2);
    fc.assert(
      fc.property(edits, (list) => {
        const byLayer = [...list].sort((a, b) => layerOf(a) - layerOf(b));
        expect(resolved(layersAfter(byLayer))).toEqual(resolved(layersAfter(list)));
      }),
      runs,
    );
  });

  test('does not depend on the range that was loaded', () => {
    fc.assert(
      fc.property(edits, fc.nat(34), (list, offset) => {
        const own = layersAfter(list);
        const alone = { from: day(offset), to: day(offset) };
        expect(resolved(own, alone)).toEqual([resolved(own)[offset]]);
      }),
      runs,
    );
  });

  test('is untouched outside a dated assignment, and everywhere once that is removed', () => {
    fc.assert(
      fc.property(edits, dated, (list, cover) => {
        const own = withoutAssignment(layersAfter(list), cover);
        const covered = withAssignment(own, cover);
        const isOutside = (_, at) => dates[at] < cover.startsOn || dates[at] > cover.endsOn;
        expect(resolved(covered).filter(isOutside)).toEqual(resolved(own).filter(isOutside));
        expect(resolved(withoutAssignment(covered, cover))).toEqual(resolved(own));
      }),
      runs,
    );
  });

  test('changes under a swap only from the one shift to the other, on the same working days', () => {
    fc.assert(
      fc.property(edits, dated, (list, { startsOn, endsOn }) => {
        const own = layersAfter(list);
        const swaps = [{ fromShiftId: 'a', toShiftId: 'b', startsOn, endsOn }];
        const expected = resolved(own).map((each, at) =>
          each.shiftId === 'a' && startsOn <= dates[at] && dates[at] <= endsOn
            ? { ...each, shiftId: 'b' }
            : each,
        );
        expect(resolved(own, range, { ...shared, swaps })).toEqual(expected);
      }),
      runs,
    );
  });
});

test('a shift’s parts keep their order in any zone, and only a clock change alters its length', () => {
  const clock = (quarters) => new Date((quarters % 96) * 900_000).toISOString().slice(11, 16);
  const part = fc.integer({ min: 1, max: 21 });
  const nights = [
    ['Asia/Baghdad', '2027-03-27', 0],
    ['Europe/Berlin', '2027-03-27', 60],
    ['Europe/Berlin', '2027-03-28', 60],
    ['Europe/Berlin', '2027-10-30', 60],
    ['America/Santiago', '2027-09-04', 60],
    ['Australia/Lord_Howe', '2027-04-03', 30],
  ];
  fc.assert(
    fc.property(
      fc.tuple(fc.nat(95), part, part, part),
      fc.constantFrom(...nights),
      ([start, first, gap, second], [timeZone, date, clockChange]) => {
        const plannedBreak = {
          kind: 'gap',
          start: clock(start + first),
          end: clock(start + first + gap),
        };
        const shift = {
          start: clock(start),
          end: clock(start + first + gap + second),
          plannedBreak,
        };
        checkShiftTimes(shift);
        const plan = shiftPlan(shift, date, timeZone);
        const instants = [
          plan.startsAt,
          plan.plannedBreak.startsAt,
          plan.plannedBreak.endsAt,
          plan.endsAt,
        ];
        expect(instants).toEqual([...instants].sort());
        expect(paidMinutes(shift)).toBe(15 * (first + second));
        expect(Math.abs(plan.scheduledMinutes - paidMinutes(shift))).toBeLessThanOrEqual(
          clockChange,
        );
      },
    ),
    { ...runs, numRuns: 1000 },
  );
});
