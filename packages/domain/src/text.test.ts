import fc from 'fast-check';
import { expect, test } from 'vitest';
import { compareText, foldForSearch, matchesSearch, toAsciiDigits } from './text';

fc.configureGlobal({ seed: 2027, numRuns: 300 });
const typed = fc.string({ unit: fc.constantFrom(...'aBÉéİßΣσς 1٢۳أإآاىيةهـَّکك\u200fﷺ㌖') });

test('numbers read the same in Arabic, Persian and ASCII digits', () => {
  fc.assert(
    fc.property(fc.nat(), fc.constantFrom('arab', 'arabext', 'latn'), (number, numberingSystem) => {
      const written = number.toLocaleString('en', { numberingSystem, useGrouping: false });
      expect(toAsciiDigits(`\u200f${written}\u202c`)).toBe(String(number));
    }),
  );
});

test('folding twice is folding once', () => {
  fc.assert(
    fc.property(typed, (text) => {
      expect(foldForSearch(foldForSearch(text))).toBe(foldForSearch(text));
    }),
  );
});

test('a text is found by any piece of it', () => {
  fc.assert(
    fc.property(typed, typed, typed, (before, piece, after) => {
      expect(matchesSearch(before + piece + after, piece)).toBe(true);
    }),
  );
});

test.each([
  ['أَحْمَد', 'احمد'],
  ['النبي ﷺ ﷺ', 'صلى الله'],
  ['عبدﷲ', 'عبدالله'],
  ['مصطفى', 'مصطفي'],
  ['فاطمة', 'فاطمه'],
  ['كريم', 'کریم'],
  ['محـــمد', 'محمد'],
  ['Café Order 25', '  ٢٥ CAFE '],
])('%s is found by %s', (text, search) => {
  expect(matchesSearch(text, search)).toBe(true);
});

test('no character, however often repeated, folds to over four times its length', () => {
  const swelling = [];
  for (let point = 0; point < 0x30000; point += 1) {
    const character = String.fromCodePoint(point);
    if (character.normalize('NFKD').length < 3) continue;
    const text = character.repeat(100);
    if (foldForSearch(text).length > 4 * text.length) swelling.push(character);
  }
  expect(swelling).toEqual([]);
});

test('every word of a search must occur', () => {
  expect(matchesSearch('Night driver', 'night cook')).toBe(false);
});

test('texts compare as the default sort orders them', () => {
  fc.assert(
    fc.property(fc.array(typed), (texts) => {
      expect([...texts].sort(compareText)).toEqual([...texts].sort());
    }),
  );
});
