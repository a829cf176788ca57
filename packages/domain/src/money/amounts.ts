import Big from 'big.js';
import { Refusal } from '../refusal';

// Money is a decimal string everywhere, and a `Big` while it is worked on. It is never a number.

export const baseCurrency = 'USD';

/** Dinars are counted in whole units, every other currency in hundredths. */
export function decimalsOf(currency: string): number {
  return currency === 'IQD' ? 0 : 2;
}

/** Rounds half up to the currency's unit and writes all its decimals: `950.00`, IQD `766667`. */
export function roundMoney(amount: Big | string, currency: string): string {
  const decimals = decimalsOf(currency);
  // Rounding before writing keeps a tiny negative amount from showing as "-0.00".
  return new Big(amount).round(decimals, Big.roundHalfUp).toFixed(decimals);
}

export function sumMoney(amounts: readonly string[], currency: string): string {
  return roundMoney(
    amounts.reduce((sum, amount) => sum.plus(amount), new Big(0)),
    currency,
  );
}

/** An entered amount, written with the currency's decimals. One that would need rounding is refused. */
export function amountIn(amount: string, currency: string): string {
  const written = roundMoney(amount, currency);
  if (new Big(amount).eq(written)) return written;
  throw new Refusal('amount_too_precise', `${amount} has too many decimals for ${currency}.`, {
    currency,
  });
}
