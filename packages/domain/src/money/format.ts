import Big from 'big.js';
import { roundMoney } from './amounts';

/** Puts separators into a decimal string and leaves its decimals alone: `1,310.5`. */
export function groupDigits(decimal: string): string {
  return decimal.replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** `1,250.00`, or `130,000` in dinars. */
export function formatAmount(amount: string, currency: string): string {
  return groupDigits(roundMoney(amount, currency));
}

/** `1,250.00 USD`. */
export function formatMoney(amount: string, currency: string): string {
  return `${formatAmount(amount, currency)} ${currency}`;
}

/** Keeps a fraction of the currency's unit, so that a column of these adds up to its total. */
export function formatExact(amount: string, currency: string): string {
  const exact = new Big(amount);
  return exact.eq(roundMoney(amount, currency))
    ? formatAmount(amount, currency)
    : groupDigits(exact.toFixed());
}

/** `1,250`, where there is no room for decimals. */
export function formatWhole(amount: string): string {
  return groupDigits(new Big(amount).round().toFixed());
}
