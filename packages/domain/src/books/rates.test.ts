import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readRateToBase, sayRate, toBase } from './rates';

describe('a typed rate', () => {
  it.each([
    ['0.00076', 'IQD', 'perDollar', '0.00076'],
    ['1,310', 'IQD', 'inDollars', '0.000763358779'],
    ['١٬٣١٠', 'IQD', 'perDollar', '0.000763358779'],
    ['0.8', 'EUR', 'perDollar', '1.25'],
    ['0.8', 'EUR', 'inDollars', '0.8'],
  ])('of %s for %s, said %s, is %s dollars', (typed, currency, way, value) => {
    expect(readRateToBase(typed, currency, way)).toEqual({ value });
  });

  it('is refused where no dinar could be worth that, or where it rounds to nothing', () => {
    expect(readRateToBase('1.310', 'IQD', 'perDollar').problem).toBe('unlikely_rate');
    expect(readRateToBase('9'.repeat(15), 'EUR', 'perDollar').problem).toBe('not_positive');
  });

  it('gives the round dollar amount that its user expects', () => {
    expect(toBase('130000', '0.00076')).toBe('98.80');
    expect(toBase('1310000000', readRateToBase('1310', 'IQD', 'perDollar').value)).toBe(
      '1000000.00',
    );
  });

  it('is offered again as it was typed', () => {
    expect(sayRate('0.00076')).toEqual({ rate: '0.00076', way: 'inDollars' });
    expect(sayRate('0.000763358779')).toEqual({ rate: '1310', way: 'perDollar' });
  });

  it('is unchanged by being shown and saved again', () => {
    const typed = fc.tuple(fc.nat(99_999), fc.integer({ min: 1, max: 99_999 }));
    fc.assert(
      fc.property(typed, fc.constantFrom('perDollar', 'inDollars'), ([whole, part], way) => {
        const { value } = readRateToBase(`${whole}.${part}`, 'EUR', way);
        const said = sayRate(value);
        expect(readRateToBase(said.rate, 'EUR', said.way)).toEqual({ value });
      }),
      { seed: 7, numRuns: 500 },
    );
  });
});
