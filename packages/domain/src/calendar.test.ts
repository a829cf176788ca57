import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addDays,
  addMonths,
  datesFrom,
  daysBetween,
  firstDayOf,
  lastDayOf,
  monthOf,
  weekdayOf,
} from './calendar';

fc.configureGlobal({ seed: 2027, numRuns: 300 });
const dates = fc
  .date({ min: new Date('1900-01-01'), max: new Date('2199-12-31'), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));
const steps = fc.integer({ min: -1000, max: 1000 });

test('known dates', () => {
  expect(addDays('2027-12-31', 1)).toBe('2028-01-01');
  expect(addDays('2028-03-01', -1)).toBe('2028-02-29');
  expect(addMonths('2027-01', -1)).toBe('2026-12');
  expect(weekdayOf('2027-03-05')).toBe(5);
  expect(datesFrom('2027-03-02', '2027-03-01')).toEqual([]);
});

test('adding days moves the distance, the order and the weekday alike', () => {
  fc.assert(
    fc.property(dates, steps, (date, days) => {
      const moved = addDays(date, days);
      expect(daysBetween(date, moved)).toBe(days);
      expect(addDays(moved, -days)).toBe(date);
      expect(moved > date).toBe(days > 0);
      expect(weekdayOf(moved)).toBe((weekdayOf(date) + days + 7000) % 7);
    }),
  );
});

test('a month has the days that the Gregorian calendar gives it', () => {
  fc.assert(
    fc.property(dates, (date) => {
      const [year, number] = date.split('-').map(Number);
      const leap = year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
      const lengths = [31, leap ? 29 : 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
      const days = datesFrom(firstDayOf(monthOf(date)), lastDayOf(monthOf(date)));
      expect(new Set(days).size).toBe(lengths[number - 1]);
      expect(days).toContain(date);
    }),
  );
});

test('adding months counts twelve to the year', () => {
  const serial = (month) => Number(month.slice(0, 4)) * 12 + Number(month.slice(5));
  fc.assert(
    fc.property(dates.map(monthOf), steps, (month, months) => {
      expect(serial(addMonths(month, months))).toBe(serial(month) + months);
    }),
  );
});
