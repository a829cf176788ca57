import Big from 'big.js';
import { baseCurrency, decimalsOf, roundMoney, sumMoney } from '../money/amounts';
import { compareText } from '../text';
import { balanceOf, isUnsettled } from './invoices';
import type {
  Invoice,
  InvoiceStatus,
  InvoiceTotal,
  Transaction,
  TransactionTotal,
} from './schemas';

/** Adds up stored amounts, which have exactly their currency's decimals. Much faster than `Big`. */
function sumStored(amounts: string[], currency: string): string {
  let units = 0n;
  for (const amount of amounts) units += BigInt(amount.replace('.', ''));
  return roundMoney(new Big(units.toString()).div(10 ** decimalsOf(currency)), currency);
}

function grouped<Row>(rows: Row[], keyOf: (row: Row) => string): [Row, ...Row[]][] {
  const groups = new Map<string, [Row, ...Row[]]>();
  for (const row of rows) {
    const group = groups.get(keyOf(row));
    if (group) group.push(row);
    else groups.set(keyOf(row), [row]);
  }
  return [...groups].sort(([a], [b]) => compareText(a, b)).map(([, group]) => group);
}

const countOf = (rows: { count?: number }[]) => rows.reduce((sum, { count = 1 }) => sum + count, 0);

type Summed = Pick<Transaction, 'type' | 'currency' | 'amount' | 'amountBase'> & { count?: number };

/** One total for each type and currency. Totals can be added up again, as a long list needs. */
export function totalTransactions(rows: Summed[]): TransactionTotal[] {
  return grouped(rows, ({ type, currency }) => type + currency).map((group) => {
    const [{ type, currency }] = group;
    const amounts = group.map(({ amount }) => amount);
    const dollars = group.map(({ amountBase }) => amountBase);
    return {
      type,
      currency,
      count: countOf(group),
      amount: sumStored(amounts, currency),
      amountBase: sumStored(dollars, baseCurrency),
    };
  });
}

/** Income less expenses, in dollars. */
export const netOf = (totals: TransactionTotal[]) =>
  sumMoney(
    totals.map(({ type, amountBase }) => (type === 'income' ? amountBase : `-${amountBase}`)),
    baseCurrency,
  );

type Billed = Pick<Invoice, 'currency' | 'status' | 'total' | 'paid'>;

/** Only a sent invoice is owed. */
export const owedOn = (invoice: Billed) =>
  isUnsettled(invoice.status) ? balanceOf(invoice) : roundMoney('0', invoice.currency);

/** One total for each currency. Void invoices count only in a list of nothing else. */
export function totalInvoices(rows: Billed[], listed?: InvoiceStatus): InvoiceTotal[] {
  const counted = rows.filter(({ status }) => status !== 'void' || listed === 'void');
  return grouped(counted, ({ currency }) => currency).map((group) => {
    const [{ currency }] = group;
    const totals = group.map(({ total }) => total);
    return {
      currency,
      count: group.length,
      total: sumStored(totals, currency),
      owed: sumStored(group.map(owedOn), currency),
    };
  });
}
