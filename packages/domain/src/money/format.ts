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
