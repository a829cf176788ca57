import { expect, test } from 'vitest';
import { hourMs } from '../calendar';
import { statusAfter, statusAt, tapsToOffer } from './offline';

const at = '2027-03-15T19:00:00.000Z';

test.each([
  ['checkIn', 9, 'checkOut'],
  ['checkIn', 20, 'checkIn'],
  ['lunch', 1, 'resume'],
  ['short', 0, 'resume'],
  ['resume', 3, 'checkOut'],
  ['checkOut', 4, 'resume'],
  ['checkOut', 14, 'checkIn'],
])(
  'with no signal, %s and then %i hours leads with %s, and offers the rest',
  (kind, hours, first) => {
    const offered = tapsToOffer(
      statusAt(statusAfter({ kind, at }), Date.parse(at) + hours * hourMs),
    );
    expect(offered[0]).toBe(first);
    expect(offered.toSorted()).toEqual(['checkIn', 'checkOut', 'lunch', 'resume', 'short']);
  },
);
