import Big from 'big.js';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { amountIn, roundMoney, sumMoney } from './amounts';
import { formatAmount, formatMoney } from './format';
import { readAmount, readDecimal } from './reading';
import { nonNegativeAmount, positiveAmount } from './schemas';

describe('reading a typed amount', () => {
  it.each([
    ['٢٥٠٬٠٠٠', 'IQD', '250000'],
    ['۲۵۰۰۰۰', 'IQD', '250000'],
    ['٢٥٠،٠٠٠', 'IQD', '250000'],
    ['١٢٫٥', 'USD', '12.5'],
    ['130,000', 'IQD', '130000'],
    ['1.250.000', 'IQD', '1250000'],
    ['130000.00', 'IQD', '130000'],
    ['45,50', 'USD', '45.5'],
    ['1,250.75', 'USD', '1250.75'],
    ['1.250,75', 'USD', '1250.75'],
    ['\u200f 1\u00a0250 ', 'USD', '1250'],
    ['.5', 'USD', '0.5'],
    ['007.', 'USD', '7'],
    ['999999999999999.99', 'USD', '999999999999999.99'],
  ])('reads %s in %s as %s', (typed, currency, value) => {
    expect(readAmount(typed, currency)).toEqual({ value });
  });

  it.each([
    [' ', 'USD', 'required'],
    ['130.000', 'IQD', 'ambiguous_amount'],
    ['1.500', 'USD', 'ambiguous_amount'],
    ['45,50', 'IQD', 'whole_units'],
    ['0.001', 'USD', 'too_many_decimals:2'],
    ['-5', 'USD', 'negative'],
    ['1e3', 'USD', 'not_a_number'],
    ['.', 'USD', 'not_a_number'],
    ['12,34,56', 'USD', 'not_a_number'],
    ['1234,567', 'USD', 'not_a_number'],
    ['4 5', 'USD', 'not_a_number'],
    ['1000000000000000', 'IQD', 'too_many_digits:15'],
  ])('refuses %s in %s as %s', (typed, currency, problem) => {
    expect(readAmount(typed, currency)).toEqual({ problem });
  });

  it('keeps the small decimals of a rate', () => {
    expect(readDecimal('0,000000000001', 12)).toEqual({ value: '0.000000000001' });
  });

  it('reads back whatever it shows', () => {
    const cents = fc.bigInt(0n, 10n ** 16n);
    fc.assert(
      fc.property(cents, fc.constantFrom('USD', 'IQD'), (count, currency) => {
        const amount = roundMoney(new Big(String(count)).div(100), currency);
        const { value } = readAmount(formatAmount(amount, currency), currency);
        expect(value).toBe(new Big(amount).toFixed());
      }),
      { seed: 7, numRuns: 500 },
    );
  });
});

describe('amount fields', () => {
  it('take zero only where it is allowed', () => {
    expect(nonNegativeAmount().parse('0.00')).toBe('0');
    expect(positiveAmount().safeParse('0.00').error?.issues[0]?.message).toBe('not_positive');
  });

  it('refuse a JSON number, which may already have lost digits', () => {
    expect(positiveAmount().safeParse(12.5).success).toBe(false);
  });
});

describe('rounding and showing', () => {
  it('rounds half up to the unit of the currency', () => {
    expect(roundMoney('1.005', 'USD')).toBe('1.01');
    expect(roundMoney('766666.5', 'IQD')).toBe('766667');
    expect(roundMoney('-0.001', 'USD')).toBe('0.00');
    expect(sumMoney(['10.10', '16.10'], 'USD')).toBe('26.20');
  });

  it('never rounds an entered amount', () => {
    expect(amountIn('950', 'USD')).toBe('950.00');
    expect(() => amountIn('950.5', 'IQD')).toThrow('IQD');
  });

  it('shows more digits than a float holds', () => {
    expect(formatMoney('-90071992547409931.07', 'USD')).toBe('-90,071,992,547,409,931.07 USD');
    expect(formatMoney('130000', 'IQD')).toBe('130,000 IQD');
  });
});
