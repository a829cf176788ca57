import { TZDate } from '@date-fns/tz';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { hourMs, minuteMs } from './calendar';
import { dateIn, instantAt, isTimeZone, wallTime } from './zones';

fc.configureGlobal({ seed: 2027, numRuns: 500 });
const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
const minutes = fc
  .integer({ min: Date.parse('1980-01-01') / minuteMs, max: Date.parse('2100-01-01') / minuteMs })
  .map((minute) => minute * minuteMs);

test('the wall time is what @date-fns/tz reads, in every zone', () => {
  fc.assert(
    fc.property(minutes, zones, (instant, zone) => {
      const [date, time] = new TZDate(instant, zone).toISOString().slice(0, 16).split('T');
      expect(wallTime(instant, zone)).toEqual({ date, time });
    }),
  );
});

function expectRoundTrip(instant, zone) {
  const shown = wallTime(instant, zone);
  const found = instantAt(shown.date, shown.time, zone);
  expect(wallTime(found, zone)).toEqual(shown);
  expect(Date.parse(found)).toBeLessThanOrEqual(instant);
}

test('a wall time leads back to its first instant', () => {
  fc.assert(fc.property(minutes, zones, expectRoundTrip));
});

test.each([
  ['Europe/London', '2027-03-28T01:00Z'],
  ['Europe/London', '2027-10-31T01:00Z'],
  ['America/Santiago', '2027-04-04T03:00Z'],
  ['Australia/Lord_Howe', '2027-04-03T15:00Z'],
  ['Pacific/Apia', '2011-12-30T10:00Z'],
])('it does so all around the clock change in %s at %s', (zone, change) => {
  for (let hours = -30; hours <= 30; hours += 0.25) {
    expectRoundTrip(Date.parse(change) + hours * hourMs, zone);
  }
});

test('a skipped time moves forward, and a repeated one is its first occurrence', () => {
  expect(instantAt('2027-03-28', '01:30', 'Europe/London')).toBe('2027-03-28T01:30:00.000Z');
  expect(instantAt('2027-10-31', '01:30', 'Europe/London')).toBe('2027-10-31T00:30:00.000Z');
});

test('midnight in Baghdad is 00:00 of the new date', () => {
  expect(wallTime('2027-02-28T21:00:00Z', 'Asia/Baghdad').time).toBe('00:00');
  expect(dateIn('2027-02-28T21:00:00Z', 'Asia/Baghdad')).toBe('2027-03-01');
  expect(dateIn('2027-02-28T20:59:59.999Z', 'Asia/Baghdad')).toBe('2027-02-28');
});

test('only real zones are zones', () => {
  const names = ['Asia/Baghdad', 'UTC', 'Baghdad', ''];
  expect(names.filter(isTimeZone)).toEqual(['Asia/Baghdad', 'UTC']);
});
