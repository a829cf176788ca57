import Big from 'big.js';
import { baseCurrency, roundMoney } from '../money/amounts';
import { positive, readDecimal, type Reading } from '../money/reading';

const rateDecimals = 12;

/** A constructor of its own, so that a division rounds once, at a rate's last decimal. */
const Rate = Big();
Rate.DP = rateDecimals;

/** Which way round a rate is said: 1,310 dinars per dollar, or 0.00076 dollars per dinar. */
export const rateWays = ['perDollar', 'inDollars'] as const;
export type RateWay = (typeof rateWays)[number];

export const readRate = (typed: string) => positive(readDecimal(typed, rateDecimals));

export function toBase(amount: string, rateToBase: string): string {
  return roundMoney(new Big(amount).times(rateToBase), baseCurrency);
}

const invert = (rate: Big | string) => new Rate(1).div(rate);

/** Units to the dollar, to six digits, for saying a rate in a sentence. */
export const unitsPerDollar = (rateToBase: string) => invert(rateToBase).prec(6).toFixed();

/** A dinar is worth far less than a dollar, so the size of its rate tells which way it is said. */
export const rateWayIsObvious = (currency: string) => currency === 'IQD';

/** Reads a rate that was typed either way round, and gives it as dollars per unit. */
export function readRateToBase(typed: string, currency: string, way: RateWay): Reading {
  const rate = readRate(typed);
  if (rate.problem !== undefined) return rate;
  const value = new Big(rate.value);
  const obvious = rateWayIsObvious(currency);
  // "1.310" dinars per dollar can only be a thousands separator that was read as a decimal point.
  if (obvious && value.gt('0.1') && value.lt(10)) return { problem: 'unlikely_rate' };
  const perDollar = obvious ? value.gt(1) : way === 'perDollar';
  return perDollar ? readRate(invert(value).toFixed()) : rate;
}

/** A form keeps its rate while the currency is switched back and forth, but dollars ignore it. */
export function readFormRate(typed: string, currency: string, way: RateWay): Reading {
  return currency === baseCurrency ? { value: '1' } : readRateToBase(typed, currency, way);
}

/** The shorter way to say a stored rate exactly, which is nearly always the way it was typed. */
export function sayRate(rateToBase: string): { rate: string; way: RateWay } {
  for (let decimals = 0; decimals <= rateDecimals; decimals++) {
    const perDollar = invert(rateToBase).round(decimals);
    const rate = perDollar.toFixed();
    if (rate.length > rateToBase.length) break;
    if (perDollar.gt(0) && invert(perDollar).eq(rateToBase)) return { rate, way: 'perDollar' };
  }
  return { rate: rateToBase, way: 'inDollars' };
}
