import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, datesFrom, hourMs, minuteMs } from '../calendar';
import { Refusal } from '../refusal';
import { instantAt } from '../zones';
import { clockFace } from './clock';
import { checkTimes, correct } from './corrections';
import { dayOf, expectationOn, momentOf } from './day';
import { measure } from './measure';
import { planOn } from './plan';
import { isRunning, recordOn, recordOrBlank, replaceRecords } from './record';
import { regroup } from './regroup';
import { joinTap, timesAsked } from './requests';
import { measuredSchema, tapKind } from './schemas';
import { judgeTap } from './taps';
import { later, timesOf } from './times';
import { totalsOf } from './totals';
import { workDateOf } from './workDate';

/** Each date is two days before the zone's clocks change, where they do. */
const place = fc.constantFrom(
  ['Asia/Baghdad', '2027-02-27'],
  ['Europe/Berlin', '2027-03-26'],
  ['Europe/Berlin', '2027-10-29'],
  ['America/New_York', '2027-11-05'],
  ['America/Santiago', '2027-09-03'],
  ['Australia/Lord_Howe', '2027-04-02'],
  ['Asia/Kathmandu', '2027-12-30'],
  ['Pacific/Kiritimati', '2027-06-29'],
);
const hours = [
  { start: '09:00', end: '17:00', plannedBreak: { kind: 'lunch', start: '13:00', end: '13:30' } },
  { start: '10:00', end: '22:00', plannedBreak: { kind: 'gap', start: '14:00', end: '18:00' } },
  { start: '22:00', end: '06:00', plannedBreak: null },
  { start: '02:30', end: '10:00', plannedBreak: null },
];
const anyHours = fc.constantFrom(null, ...hours);
const upTo = (most) =>
  fc.integer({ min: 1, max: most * 60 }).map((minutes) => minutes * minuteMs + 7001);

function calendarOf(times, holidays = {}) {
  const workingDays = [0, 1, 2, 3, 4, 6];
  const shift = times && { id: 's', name: 'Shift', graceMinutes: 5, workingDays, ...times };
  return { weekend: [5, 6], holidays, periods: [{ startsOn: '2027-01-01', shift }] };
}

const personIn = (timeZone, calendar) => ({
  employeeId: 'e',
  timeZone,
  calendar,
  leaveDates: [],
  records: [],
  requests: [],
});

function store(person, records) {
  person.records = replaceRecords(person.records, records);
}

/** Takes a tap as the server does. */
function receive(person, tap, receivedAt = tap.at) {
  const outcome = judgeTap({ ...tap, receivedAt, newId: tap.at }, person);
  if (outcome.records) return store(person, outcome.records);
  const date = outcome.requestFor;
  const pending = person.requests.find((request) => request.date === date);
  person.requests = [
    ...person.requests.filter((each) => each !== pending),
    { ...joinTap(pending, tap), date },
  ];
}

const enter = (person, change, now) =>
  store(person, correct({ ...change, reason: 'Test' }, person, { by: 'm', now, newId: now }));

const begun = ({ records }) =>
  records
    .filter(({ checkIn }) => checkIn)
    .sort((a, b) => Date.parse(a.checkIn) - Date.parse(b.checkIn));

const figuresOf = (person) =>
  begun(person).map((record) => ({
    date: record.date,
    minutes: record.minutes,
    openUntil: record.openUntil,
    ...timesOf(record),
    ...measuredSchema.parse(record),
  }));

const minuteOf = (instant) => Date.parse(`${instant.slice(0, 16)}Z`) / minuteMs;

/** Walks the day a minute at a time, which shares no code with the rules. */
function countByMinute({ checkIn, checkOut, breaks }) {
  const counts = { worked: 0, unpaid: 0 };
  let paidLeft = 15;
  for (let minute = minuteOf(checkIn); minute < minuteOf(checkOut); minute++) {
    const on = breaks.find(({ start, end }) => minuteOf(start) <= minute && minute < minuteOf(end));
    counts[!on || (on.kind === 'short' && paidLeft-- > 0) ? 'worked' : 'unpaid']++;
  }
  return counts;
}

test('whatever is tapped or corrected, work and unpaid breaks add up to the time elapsed', () => {
  const step = fc.record({
    kind: fc.constantFrom(...tapKind.options, ...tapKind.options, 'correct', 'clear'),
    after: fc.oneof(upTo(1), upTo(9)),
    ago: fc.oneof({ arbitrary: fc.constant(0), weight: 3 }, upTo(30)),
    length: fc.option(upTo(26)),
  });
  function take(person, { kind, ago, length }, now) {
    const at = later(now, -ago);
    const date = workDateOf(at, person.calendar, person.timeZone);
    if (kind === 'clear') enter(person, { date, checkIn: null }, now);
    else if (kind === 'correct')
      enter(person, { date, checkIn: at, checkOut: length && later(at, length) }, now);
    else receive(person, { kind, at }, now);
  }

  let withBreaks = 0;
  const steps = fc.array(step, { minLength: 25, maxLength: 45 });
  fc.assert(
    fc.property(place, anyHours, steps, ([timeZone, first], times, steps) => {
      const person = personIn(timeZone, calendarOf(times));
      let now = instantAt(first, '08:00', timeZone);
      for (const step of steps) {
        now = later(now, step.after);
        try {
          take(person, step, now);
        } catch (error) {
          if (!(error instanceof Refusal)) throw error;
        }
        expect(person.records.filter((record) => isRunning(record, now)).length).toBeLessThan(2);
      }

      const records = begun(person);
      records.forEach((record, index) => {
        const { checkIn, checkOut, breaks, minutes, breakMinutes } = record;
        const edges = [
          checkIn,
          ...breaks.flatMap(({ start, end }) => [start, end]),
          checkOut ?? record.openUntil,
          records[index + 1]?.checkIn,
        ].filter(Boolean);
        expect(edges).toEqual([...edges].sort());
        if (!checkOut) return;
        withBreaks += Number(breaks.length > 0);
        expect({ worked: minutes, unpaid: breakMinutes }).toEqual(countByMinute(record));
        expect(minutes + breakMinutes).toBe(minuteOf(checkOut) - minuteOf(checkIn));
        if (times)
          expect(minutes - record.scheduledMinutes).toBe(
            record.overtimeMinutes - record.shortMinutes,
          );
      });

      const attendee = { ...person, trackedFrom: first, lastDay: null };
      const days = datesFrom(addDays(first, -3), addDays(first, 20)).map((date) =>
        dayOf(expectationOn(attendee, date), date, recordOn(person, date), momentOf(now, timeZone)),
      );
      expect(totalsOf(days)).toMatchObject({
        daysPresent: records.length,
        minutes: records.reduce(
          (sum, record) => sum + (record.minutes ?? record.earlierMinutes),
          0,
        ),
      });
    }),
    { seed: 5, numRuns: 300 },
  );
  expect(withBreaks).toBeGreaterThan(100);
});

/** One day's taps: how late it starts, then each break with the work before it, then the last work. */
const someMinutes = fc.integer({ min: 3, max: 55 });
const workedDay = fc.record({
  late: fc.integer({ min: -60, max: 200 }),
  pauses: fc.array(
    fc.tuple(fc.constantFrom('lunch', 'short', 'checkOut'), someMinutes, someMinutes),
    { maxLength: 3 },
  ),
  rest: someMinutes,
});

function tapsOfDay({ late, pauses, rest }, startsAt) {
  let at = later(startsAt, late * minuteMs + 7001);
  const after = (minutes) => (at = later(at, minutes * minuteMs));
  return [
    { kind: 'checkIn', at },
    ...pauses.flatMap(([kind, work, pause]) => [
      { kind, at: after(work) },
      { kind: 'resume', at: after(pause) },
    ]),
    { kind: 'checkOut', at: after(rest) },
  ];
}

test('a schedule entered before, between or after the taps gives the same figures', () => {
  let moved = 0;
  const days = fc.array(workedDay, { minLength: 2, maxLength: 4 });
  const holidayIn = fc.integer({ min: 0, max: 5 });
  fc.assert(
    fc.property(
      place,
      anyHours,
      fc.constantFrom(...hours),
      days,
      holidayIn,
      fc.nat(),
      ([timeZone, first], wrong, right, days, holiday, turn) => {
        const calendar = calendarOf(right, { [addDays(first, holiday)]: 'Eid' });
        const taps = days.flatMap((day, index) =>
          tapsOfDay(day, instantAt(addDays(first, index), right.start, timeZone)),
        );
        const plannedFirst = personIn(timeZone, calendar);
        for (const tap of taps) receive(plannedFirst, tap);

        const person = personIn(timeZone, calendarOf(wrong));
        /** Someone who starts work taps whichever of the two buttons the clock offers. */
        function tapAsOffered({ kind, at }) {
          const isOffered = clockFace(person, at).nextTaps.includes(kind);
          receive(person, {
            at,
            kind: isOffered ? kind : { checkIn: 'resume', resume: 'checkIn' }[kind],
          });
        }
        const plannedAfter = 1 + (turn % taps.length);
        taps.slice(0, plannedAfter).forEach(tapAsOffered);
        person.calendar = calendar;
        const moves = regroup(person, { isFixed: () => false, newId: () => 'new' });
        moved += Number(moves.length > 0);
        store(
          person,
          moves.map(({ after }) => after),
        );
        store(
          person,
          person.records.map((record) => measure(record, record, planOn(person, record.date))),
        );
        taps.slice(plannedAfter).forEach(tapAsOffered);

        expect(figuresOf(person)).toEqual(figuresOf(plannedFirst));
      },
    ),
    { seed: 5, numRuns: 300 },
  );
  expect(moved).toBeGreaterThan(20);
});

test("a day's taps give the same figures in whatever order they arrive", () => {
  let requested = 0;
  const order = fc.array(fc.nat(), { minLength: 8, maxLength: 8 });
  fc.assert(
    fc.property(
      place,
      fc.constantFrom(...hours),
      workedDay,
      order,
      ([timeZone, first], times, day, order) => {
        const taps = tapsOfDay(day, instantAt(addDays(first, 1), times.start, timeZone));
        const inOrder = personIn(timeZone, calendarOf(times));
        for (const tap of taps) receive(inOrder, tap);

        const person = personIn(timeZone, calendarOf(times));
        const now = later(taps.at(-1).at, hourMs);
        const shuffled = taps.map((tap, index) => [order[index], tap]).sort(([a], [b]) => a - b);
        for (const [, tap] of shuffled) receive(person, tap, now);
        for (const request of person.requests) {
          const times = timesAsked(request, recordOn(person, request.date));
          checkTimes(times, now);
          enter(person, { ...times, date: request.date }, now);
          requested++;
        }

        expect(figuresOf(person)).toEqual(figuresOf(inOrder));
      },
    ),
    { seed: 5, numRuns: 400 },
  );
  expect(requested).toBeGreaterThan(200);
});

test.each([
  ['2027-03-27', 7],
  ['2027-10-30', 9],
])('the night of %s in Berlin lasts %i hours, and is neither late nor short', (date, length) => {
  const person = personIn('Europe/Berlin', calendarOf({ start: '22:00', end: '06:00' }));
  const checkIn = instantAt(date, '22:00', person.timeZone);
  const times = { checkIn, checkOut: later(checkIn, length * hourMs), breaks: [] };
  expect(measure(recordOrBlank(person, date, 'r'), times, planOn(person, date))).toMatchObject({
    minutes: length * 60,
    shiftEnd: times.checkOut,
    lateMinutes: 0,
    leftEarlyMinutes: 0,
    overtimeMinutes: 0,
    shortMinutes: 0,
  });
});
