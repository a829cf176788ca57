import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, datesFrom, hourMs, minuteMs } from '../calendar';
import { Refusal } from '../refusal';
import { instantAt } from '../zones';
import { correct } from './corrections';
import { toCsv } from './csv';
import { dayOf, momentOf, totalsOf } from './day';
import { blankRecord, isRunning, later, replaceRecords, withTimes } from './record';
import { judgeTap } from './taps';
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
const shiftTimes = fc.constantFrom(
  null,
  ['09:00', '17:00'],
  ['22:00', '06:00'],
  ['02:30', '10:00'],
);
const upTo = (hours) =>
  fc.integer({ min: 1, max: hours * 60 }).map((minutes) => minutes * minuteMs + 7001);
const step = fc.record({
  kind: fc.constantFrom('checkIn', 'checkOut', 'checkIn', 'checkOut', 'correct', 'void'),
  after: upTo(12),
  ago: fc.oneof(fc.constant(0), upTo(30)),
  length: fc.option(upTo(26)),
});

function personIn(timeZone, times) {
  const workingDays = [0, 1, 2, 3, 4, 5, 6];
  const shift = times && {
    id: 's',
    name: 'Shift',
    start: times[0],
    end: times[1],
    graceMinutes: 5,
    workingDays,
  };
  const calendar = { weekend: [5, 6], holidays: {}, periods: [{ startsOn: '2027-01-01', shift }] };
  return { employeeId: 'e', timeZone, calendar, leaveDates: [], records: [], requests: [] };
}

function recordsAfter({ kind, ago, length }, person, now) {
  const at = later(now, -ago);
  if (kind === 'checkIn' || kind === 'checkOut') {
    return judgeTap({ kind, at, receivedAt: now, newId: now }, person).records ?? [];
  }
  const date = workDateOf(at, person.calendar, person.timeZone);
  const times =
    kind === 'void' ? { checkIn: null } : { checkIn: at, checkOut: length && later(at, length) };
  return correct({ ...times, date, reason: 'Test' }, person, { by: 'm', now, newId: now });
}

test('whatever is tapped or corrected, records never overlap and totals equal the days', () => {
  let closed = 0;
  const steps = fc.array(step, { minLength: 10, maxLength: 30 });
  fc.assert(
    fc.property(place, shiftTimes, steps, ([timeZone, first], times, steps) => {
      const person = personIn(timeZone, times);
      let now = instantAt(first, '08:00', timeZone);
      for (const step of steps) {
        now = later(now, step.after);
        try {
          person.records = replaceRecords(person.records, recordsAfter(step, person, now));
        } catch (error) {
          if (!(error instanceof Refusal)) throw error;
        }
        expect(person.records.filter((record) => isRunning(record, now)).length).toBeLessThan(2);
      }

      const spans = person.records
        .filter(({ checkIn }) => checkIn)
        .sort((a, b) => Date.parse(a.checkIn) - Date.parse(b.checkIn));
      spans.forEach(({ checkIn, checkOut, openUntil }, index) => {
        const end = checkOut ?? openUntil;
        expect(end > checkIn).toBe(true);
        expect(end <= (spans[index + 1]?.checkIn ?? end)).toBe(true);
      });

      const attendee = { ...person, firstDay: first, lastDay: null };
      const days = datesFrom(addDays(first, -3), addDays(first, 18)).map((date) =>
        dayOf(
          attendee,
          date,
          person.records.find((record) => record.date === date),
          momentOf(now, timeZone),
        ),
      );
      const minuteOf = (instant) => Date.parse(`${instant.slice(0, 16)}Z`) / minuteMs;
      const lengths = spans.flatMap(({ checkIn, checkOut }) =>
        checkOut ? [minuteOf(checkOut) - minuteOf(checkIn)] : [],
      );
      closed += lengths.length;
      expect(totalsOf(days)).toMatchObject({
        daysPresent: spans.length,
        minutes: lengths.reduce((sum, minutes) => sum + minutes, 0),
      });
    }),
    { seed: 5, numRuns: 300 },
  );
  expect(closed).toBeGreaterThan(300);
});

test.each([
  ['2027-03-27', 7],
  ['2027-10-30', 9],
])('the night of %s in Berlin lasts %i hours, and is neither late nor short', (date, hours) => {
  const person = personIn('Europe/Berlin', ['22:00', '06:00']);
  const checkIn = instantAt(date, '22:00', person.timeZone);
  const times = { checkIn, checkOut: later(checkIn, hours * hourMs) };
  expect(withTimes(blankRecord(person, date, 'r'), times)).toMatchObject({
    minutes: hours * 60,
    shiftEnd: times.checkOut,
    lateMinutes: 0,
    leftEarlyMinutes: 0,
  });
});

test('no text starts a formula, whichever separator a spreadsheet splits on', () => {
  const text = fc.string({ unit: fc.constantFrom(...'=+-@ \t\r\n;"aم') });
  fc.assert(
    fc.property(text, (cell) => {
      const pieces = toCsv([[cell]])
        .slice(1)
        .split(/[;\t\r\n]/);
      for (const piece of pieces) expect(piece).not.toMatch(/^[\s"]*[=+\-@]/);
    }),
    { seed: 5, numRuns: 2000 },
  );
});
