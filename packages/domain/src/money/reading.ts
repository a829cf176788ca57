import Big from 'big.js';
import { toAsciiDigits } from '../text';
import { decimalsOf } from './amounts';

/** A plain decimal string, or the code of what is wrong with the text, as in `fields.ts`. */
export type Reading = { value: string; problem?: never } | { value?: never; problem: string };

const maxWholeDigits = 15;

/** The ways to write a number, tried in order. Each captures the whole part and the fraction. */
const notations = [
  /^(\d*)(?:[.٫](\d*))?$/, // 1250.5
  /^([1-9]\d{0,2}(?:[,٬]\d{3})+)(?:[.٫](\d*))?$/, // 1,250.5
  /^([1-9]\d{0,2}(?: \d{3})+)(?:[.,٫](\d*))?$/, // 1 250,5
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/, // 1.250,5
  /^(0?),(\d+)$/, // 0,00076
  /^(\d+),(\d{1,2})$/, // 45,50
];

function tidy(typed: string): string {
  return toAsciiDigits(typed).replaceAll('،', ',').replace(/\s+/g, ' ').trim();
}

/** Reads a typed number that is not negative, in any of the usual digits and separators. */
export function readDecimal(typed: string, maxDecimals: number): Reading {
  const text = tidy(typed);
  if (text === '') return { problem: 'required' };
  if (/^[-−]/.test(text)) return { problem: 'negative' };

  const match = notations.map((notation) => notation.exec(text)).find(Boolean);
  if (!match || !/\d/.test(text)) return { problem: 'not_a_number' };

  const [, grouped = '', fraction = ''] = match;
  const whole = grouped.replace(/\D/g, '').replace(/^0+/, '');
  if (whole.length > maxWholeDigits) return { problem: `too_many_digits:${maxWholeDigits}` };
  if (/[1-9]/.test(fraction.slice(maxDecimals))) {
    return { problem: maxDecimals === 0 ? 'whole_units' : `too_many_decimals:${maxDecimals}` };
  }
  return { value: new Big(`0${whole}.${fraction}0`).toFixed() };
}

/** "130.000" is 130 to some and 130,000 to others. */
export const readsTwoWays = (typed: string) => /^[1-9]\d{0,2}[.٫]\d{3}$/.test(tidy(typed));

/** Reads a typed amount. Without a currency it allows the two decimals that any currency may have. */
export function readAmount(typed: string, currency?: string): Reading {
  if (readsTwoWays(typed)) return { problem: 'ambiguous_amount' };
  return readDecimal(typed, currency === undefined ? 2 : decimalsOf(currency));
}

/** Refuses zero. */
export function positive(reading: Reading): Reading {
  return reading.value === '0' ? { problem: 'not_positive' } : reading;
}
