import type { Stage } from '@ttpm/domain/books/invoices';
import type { Category, Invoice, Transaction } from '@ttpm/domain/books/schemas';
import type { Seller } from '@ttpm/domain/books/seller';

/** What a search looks in, folded as `books/search.ts` in the domain does. */
interface Searched {
  searchedText: string;
}

export interface BooksTables {
  categories: Omit<Category, 'archived' | 'builtIn'> & { archived: number; builtIn: number };
  transactions: Omit<Transaction, 'isPayment' | 'invoiceNumber'> & Searched & { isPayment: number };
  /** The sum of `amountBase` over a category's transactions in a month. Only `ledger.ts` writes it. */
  monthlyTotals: { categoryId: string; month: string; total: string };
  /** The last sequence given out, which outlives a deleted draft. */
  invoiceCounters: { orgId: string; last: number };
  invoices: Omit<Invoice, 'status' | 'lines' | 'payments'> & Searched & { stage: Stage };
  sellers: Seller;
  invoiceLines: Omit<Invoice['lines'][number], 'qty'> & { qty: string; position: number };
}
