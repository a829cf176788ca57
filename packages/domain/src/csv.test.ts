import fc from 'fast-check';
import { expect, test } from 'vitest';
import { figure, toCsv } from './csv';

const written = (cell) => toCsv([[cell]]).slice(1, -2);

test('figures are written bare, negative ones too', () => {
  const row = [figure('-12.50'), figure('2027-03-01'), figure('2027-03-01 08:00'), 7.5, null];
  expect(toCsv([row])).toBe('\ufeff-12.50,2027-03-01,2027-03-01 08:00,7.5,\r\n');
});

test.each(['07701234567', '+964 770', '3/4', '1E5', '2027-0001', 'MAR-0001', 'true', '٠٧٧', '5%'])(
  'the text %s is marked, since a spreadsheet would make another value of it',
  (text) => expect(written(text)).toBe(`'${text}`),
);

test.each(['رقية عبد الحسين', 'INV-0001', 'May', '3 trays', 'Rent for May 2027', ''])(
  'the text "%s" is left as it is',
  (text) => expect(written(text)).toBe(text),
);

test('quotes, separators and line breaks stay inside their cell', () => {
  expect(written('a "b", c\nd')).toBe('"a ""b"", c\nd"');
});

test('no text starts a formula, wherever a spreadsheet splits it', () => {
  const text = fc.string({ unit: fc.constantFrom(...'=+-@ \t\r\n;"aم') });
  fc.assert(
    fc.property(text, (cell) => {
      for (const piece of written(cell).split(/[;\t\r\n]/)) {
        expect(piece).not.toMatch(/^[\s"]*[=+\-@]/);
      }
    }),
    { seed: 5, numRuns: 2000 },
  );
});
