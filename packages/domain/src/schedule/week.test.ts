import { describe, expect, test } from 'vitest';
import { shiftReminders } from '../attendance/reminders';
import { calendarOf } from './layers';
import { headsOn, rowMaker, sheetRangeOf, weekStartOf } from './week';

const march = (day) => `2027-03-${String(day).padStart(2, '0')}`;
const shift = (id, start, end, plannedBreak = null) => [
  id,
  [
    {
      startsOn: '1900-01-01',
      shift: { id, name: id, start, end, plannedBreak, workingDays: [0, 1, 2, 3, 4] },
    },
  ],
];
const sheet = {
  ...sheetRangeOf(march(7)),
  timeZone: 'UTC',
  weekend: [5, 6],
  holidays: { [march(11)]: 'Eid' },
  swaps: [],
  hours: Object.fromEntries([
    shift('day', '09:00', '17:00', { kind: 'lunch', start: '13:00', end: '13:30' }),
    shift('night', '22:00', '06:00'),
    shift('split', '10:00', '22:00', { kind: 'gap', start: '14:00', end: '18:00' }),
  ]),
};
const cook = (fields) => ({
  id: 'cook',
  standing: [{ startsOn: '2027-01-01', shiftId: 'day' }],
  dated: [],
  days: {},
  leave: [],
  askedLeave: [],
  hireDate: null,
  lastDay: null,
  ...fields,
});
const rowOf = (fields) => rowMaker(sheet)(cook(fields));

test.each([
  [[5, 6], 7],
  [[5], 6],
  [[0, 6], 8],
  [[], 6],
])('with the weekend %j, the week of 10 March starts on day %i', (weekend, first) => {
  expect(weekStartOf(march(10), weekend)).toBe(march(first));
});

describe('a person’s week', () => {
  test('counts scheduled hours, less breaks, leave, holidays and days outside their employment', () => {
    const row = rowOf({
      hireDate: march(8),
      days: { [march(9)]: 'split' },
      leave: [{ startDate: march(10), endDate: march(12) }],
    });
    expect(row.cells.map(({ state }) => state).join(' ')).toBe(
      'not_employed shift shift leave holiday day_off day_off',
    );
    expect(row.minutes).toBe(450 + 480);
    expect([9, 10].map((day) => headsOn([row, rowOf()], march(day)))).toEqual([2, 1]);
  });

  test('shows a shift that was given for a holiday', () => {
    expect(rowOf({ days: { [march(11)]: 'day' } }).cells[4].shift.id).toBe('day');
  });

  test('warns of under 11 hours’ rest, across its edges too, and not of exactly 11', () => {
    const days = { [march(6)]: 'night', [march(9)]: 'split', [march(13)]: 'night' };
    const rests = rowOf({ days }).cells.map(({ shortRest }) => shortRest);
    expect(rests).toEqual([180, null, null, null, null, null, 180]);
  });
});

describe('reminders', () => {
  const at = (day, time) => `${march(day)}T${time}:00.000Z`;
  function remindersOn(day, days, now, record) {
    const calendar = calendarOf(sheet, cook({ days }), sheet);
    const records = record ? [{ date: march(day), breaks: [], ...record }] : [];
    return shiftReminders({ calendar, leaveDates: [], timeZone: 'UTC', records }, now)
      .filter(({ date }) => date === march(day))
      .map(({ kind, at: time }) => `${kind} ${time.slice(11, 16)}`);
  }

  test('follow a one-day entry, on a holiday too', () => {
    const now = at(7, '08:00');
    expect(remindersOn(8, { [march(8)]: null }, now)).toEqual([]);
    expect(remindersOn(11, { [march(11)]: 'night' }, now)).toEqual([
      'checkIn 22:00',
      'checkOut 06:00',
    ]);
  });

  test('cover both parts of a split shift, as far as they are still to tap', () => {
    const split = (time, record) => remindersOn(8, { [march(8)]: 'split' }, at(8, time), record);
    const checkIn = at(8, '10:00');
    expect(split('08:00')).toEqual([
      'checkIn 10:00',
      'gapStart 14:00',
      'gapEnd 18:00',
      'checkOut 22:00',
    ]);
    expect(split('14:05', { checkIn, checkOut: at(8, '14:01') })).toEqual([
      'gapEnd 18:00',
      'checkOut 22:00',
    ]);
    const away = { kind: 'away', start: at(8, '14:01'), end: at(8, '17:50') };
    expect(split('17:51', { checkIn, checkOut: null, breaks: [away] })).toEqual(['checkOut 22:00']);
    const lunch = { kind: 'lunch', start: at(8, '13:58'), end: null };
    expect(split('13:59', { checkIn, checkOut: null, breaks: [lunch] })).toEqual([
      'gapEnd 18:00',
      'checkOut 22:00',
    ]);
    expect(split('18:05', { checkIn, checkOut: null })).toEqual(['checkOut 22:00']);
    expect(split('21:05', { checkIn, checkOut: at(8, '21:00') })).toEqual([]);
  });
});
