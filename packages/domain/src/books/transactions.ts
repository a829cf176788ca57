import Big from 'big.js';
import { amountIn, baseCurrency } from '../money/amounts';
import { Refusal } from '../refusal';
import { toBase } from './rates';
import type { Category, Transaction } from './schemas';

/** The currencies in which an organization keeps records. */
export const currenciesOf = (localCurrency: string) => [...new Set([baseCurrency, localCurrency])];

export function checkCurrency(currency: string, localCurrency: string): void {
  if (currenciesOf(localCurrency).includes(currency)) return;
  throw new Refusal('currency_not_kept', `This organization keeps no records in ${currency}.`, {
    currency,
  });
}

type Value = Pick<Transaction, 'amount' | 'currency' | 'rateToBase' | 'amountBase'>;

/** An entered amount with its worth in dollars, as both are stored. */
export function valueOf(amount: string, currency: string, rate: string | undefined): Value {
  const rateToBase = rate ?? (currency === baseCurrency ? '1' : undefined);
  if (rateToBase === undefined) {
    throw new Refusal('rate_needed', `An amount in ${currency} needs a rate.`, { currency });
  }
  if (currency === baseCurrency && !new Big(rateToBase).eq(1)) {
    throw new Refusal('dollar_rate_is_one', 'The rate of an amount in USD is always 1.');
  }
  return {
    amount: amountIn(amount, currency),
    currency,
    rateToBase,
    amountBase: toBase(amount, rateToBase),
  };
}

/** The value after an edit. A rate never carries over into another currency. */
export function valueAfter(current: Value, changes: Partial<Value>): Value {
  const { amount = current.amount, currency = current.currency } = changes;
  const keptRate = currency === current.currency ? current.rateToBase : undefined;
  return valueOf(amount, currency, changes.rateToBase ?? keptRate);
}

/** A transaction may stay in a category that was archived since, but none may move into one. */
export function checkCategory(
  category: Pick<Category, 'id' | 'kind' | 'archived'>,
  type: Transaction['type'],
  currentCategoryId?: string,
): void {
  if (category.kind !== type) {
    throw new Refusal('wrong_category_kind', `That category is not for ${type}.`);
  }
  if (category.archived && category.id !== currentCategoryId) {
    throw new Refusal('category_archived', 'That category is archived.');
  }
}

export function checkNotPayment({ isPayment }: Pick<Transaction, 'isPayment'>): void {
  if (!isPayment) return;
  throw new Refusal('part_of_payment', 'This is an invoice payment. Remove it on the invoice.');
}
