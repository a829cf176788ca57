import { describe, expect, test } from 'vitest';
import { clockFace, withUnsentTaps } from './clock';
import { changeOfPicked, pickedFrom, scheduledTimes, startDatesOf } from './editing';
import { shiftReminders } from './reminders';

const timeZone = 'Asia/Baghdad';
const march = (time) => new Date(`2027-03-${time.replace(' ', 'T')}+03:00`).toISOString();
const night = {
  id: 's',
  name: 'Night',
  start: '22:00',
  end: '06:00',
  graceMinutes: 10,
  workingDays: [0, 1, 2, 3, 4],
};
const guard = {
  employeeId: 'e',
  timeZone,
  calendar: {
    weekend: [5, 6],
    holidays: { '2027-03-03': 'Eid' },
    periods: [{ startsOn: '2027-01-01', shift: night }],
  },
  leaveDates: ['2027-03-04'],
  records: [],
  requests: [],
};
const checkIn = { kind: 'checkIn', at: march('01 22:00:30') };
const checkOut = { kind: 'checkOut', at: march('02 06:05:10') };

describe('the clock on a device', () => {
  test('keeps a finished night in view through the morning, then turns to the next', () => {
    const person = withUnsentTaps(guard, [checkIn, checkOut]);
    expect(clockFace(person, march('02 06:06')).day).toMatchObject({
      date: '2027-03-01',
      record: { minutes: 485 },
    });
    expect(clockFace(person, march('02 21:00'))).toMatchObject({
      day: { date: '2027-03-02', state: 'not_in_yet' },
      nextTaps: ['checkIn'],
    });
  });

  test('offers a check-out although a request holds one from before the check-in', () => {
    const stray = { kind: 'checkOut', at: march('01 15:00') };
    const request = { date: '2027-03-01', checkIn: null, checkOut: stray.at, taps: [stray] };
    const person = withUnsentTaps({ ...guard, requests: [request] }, [checkIn]);
    expect(clockFace(person, march('02 03:00')).nextTaps[0]).toBe('checkOut');
  });

  test('suggests no check-in on the way home from a night', () => {
    const person = withUnsentTaps(guard, [checkIn, checkOut]);
    expect(clockFace(person, march('02 06:06')).nextTaps).toEqual(['resume']);
  });

  test('takes a night that runs up to two hours over as not forgotten', () => {
    const person = withUnsentTaps(guard, [checkIn]);
    expect(clockFace(person, march('02 06:02')).hasJustRunOver).toBe(true);
    expect(clockFace(person, march('02 08:02')).hasJustRunOver).toBe(false);
  });

  test('offers Back to work after a daytime meeting, until the night ends', () => {
    const meeting = [
      { kind: 'checkIn', at: march('01 11:00') },
      { kind: 'checkOut', at: march('01 12:00') },
    ];
    const person = withUnsentTaps(guard, meeting);
    expect(clockFace(person, march('02 00:10'))).toMatchObject({
      stance: 'out',
      nextTaps: ['resume'],
    });
    expect(clockFace(person, march('02 06:30')).nextTaps).toEqual(['checkIn']);
  });

  test('stands at work after a check-in on a cleared day, which waits for a manager', () => {
    const [record] = withUnsentTaps(guard, [checkIn]).records;
    const cleared = { ...record, checkIn: null, openUntil: null, correctedAt: march('01 22:05') };
    const person = withUnsentTaps({ ...guard, records: [cleared] }, [
      { kind: 'checkIn', at: march('01 22:10') },
    ]);
    expect(clockFace(person, march('01 23:00'))).toMatchObject({
      stance: 'working',
      nextTaps: ['checkOut', 'lunch', 'short'],
    });
  });

  test('does not count twice a tap whose reply was lost', () => {
    const confirmed = withUnsentTaps(guard, [checkIn, checkOut]);
    expect(withUnsentTaps(confirmed, [checkIn, checkOut])).toEqual(confirmed);
  });

  test('does not ask about a forgotten check-out while the shift is still on', () => {
    const person = withUnsentTaps(guard, [checkIn]);
    expect(clockFace(person, march('02 03:00'))).toMatchObject({
      nextTaps: ['checkOut', 'lunch', 'short'],
      leftOpen: undefined,
    });
    expect(clockFace(person, march('02 21:00'))).toMatchObject({
      nextTaps: ['checkIn'],
      leftOpen: { state: 'missing_check_out' },
    });
  });
});

describe('times picked in a form', () => {
  const change = (checkIn, checkOut, { record = null, ...picked } = {}) =>
    changeOfPicked(
      { date: '2027-03-01', shift: night, record },
      { checkIn, checkOut, breaks: [], longDay: false, ...picked },
      timeZone,
    );

  test('fall after midnight on a night shift', () => {
    expect(change('00:10', '06:00')).toEqual({
      checkIn: march('02 00:10'),
      checkOut: march('02 06:00'),
    });
  });

  test("are the work date's own morning when they mostly miss the night, or when the user says so", () => {
    const morning = { checkIn: '05:30', checkOut: '13:30' };
    expect(change('05:30', '13:30')).toEqual({
      checkIn: march('01 05:30'),
      checkOut: march('01 13:30'),
    });
    expect(startDatesOf({ date: '2027-03-01', shift: night }, morning, timeZone)).toEqual([
      '2027-03-01',
      '2027-03-02',
    ]);
    expect(change('05:30', '13:30', { startsOn: '2027-03-02' }).checkIn).toBe(march('02 05:30'));
    expect(change('00:10', '06:00', { startsOn: '2027-03-01' }).checkIn).toBe(march('01 00:10'));
  });

  test('put a break after midnight on the right date', () => {
    const breaks = [{ kind: 'lunch', start: '23:45', end: '00:15' }];
    expect(change('22:00', '06:00', { breaks }).breaks).toEqual([
      { kind: 'lunch', start: march('01 23:45'), end: march('02 00:15') },
    ]);
  });

  test('open unchanged, and not as a 24-hour day, for a check-in and out in one minute', () => {
    const taps = [checkIn, { kind: 'checkOut', at: march('01 22:00:50') }];
    const [record] = withUnsentTaps(guard, taps).records;
    const picked = pickedFrom(record, timeZone);
    expect(picked.longDay).toBe(false);
    expect(change('22:00', '22:00', { ...picked, record })).toEqual({});
  });

  test('are filled in from a split shift only as far as it has gone', () => {
    const shift = {
      ...night,
      start: '10:00',
      end: '22:00',
      plannedBreak: { kind: 'gap', start: '14:00', end: '18:00' },
    };
    const at = (time) => scheduledTimes({ date: '2027-03-01', shift }, timeZone, march(time));
    const away = { kind: 'away', start: march('01 14:00'), end: march('01 18:00') };
    expect(at('01 09:00')).toBeUndefined();
    expect(at('01 15:00')).toEqual({
      checkIn: march('01 10:00'),
      checkOut: away.start,
      breaks: [],
    });
    expect(at('01 19:00')).toMatchObject({ checkOut: null, breaks: [away] });
    expect(at('02 09:00')).toMatchObject({ checkOut: march('01 22:00'), breaks: [away] });
  });

  test('make a 23-hour day only when the user says so', () => {
    expect(change('09:00', '08:00').checkOut).toBe(march('01 08:00'));
    expect(change('09:00', '08:00', { longDay: true }).checkOut).toBe(march('02 08:00'));
  });

  test('leave out what is unchanged, seconds aside', () => {
    const [record] = withUnsentTaps(guard, [checkIn, checkOut]).records;
    expect(change('22:00', '06:05', { record })).toEqual({});
    expect(change('21:30', '06:05', { record })).toEqual({ checkIn: march('01 21:30') });
    expect(change('22:00', null, { record })).toEqual({ checkOut: null });
  });
});

describe('shift reminders', () => {
  const times = (person, now) => shiftReminders(person, march(now)).map(({ at }) => at);

  test('skip holidays, leave and days off', () => {
    expect(times(guard, '01 12:00').slice(0, 5)).toEqual(
      ['01 22:00', '02 06:00', '02 22:00', '03 06:00', '07 22:00'].map(march),
    );
  });

  test('skip what is already tapped, and the end of a shift that was never begun', () => {
    expect(times(withUnsentTaps(guard, [checkIn]), '01 22:01')[0]).toBe(march('02 06:00'));
    expect(times(withUnsentTaps(guard, [checkIn, checkOut]), '02 06:06')[0]).toBe(
      march('02 22:00'),
    );
    expect(times(guard, '02 02:00')[0]).toBe(march('02 22:00'));
  });
});
