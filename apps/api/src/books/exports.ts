import type { Language } from '@ttpm/domain/accounts/schemas';
import type { InvoiceFilter, TransactionFilter } from '@ttpm/domain/books/schemas';
import { categoryName } from '@ttpm/domain/books/starterCategories';
import { owedOn } from '@ttpm/domain/books/totals';
import { csvLines, figure, toCsv, type CsvFile } from '@ttpm/domain/csv';
import { dateIn } from '@ttpm/domain/zones';
import type { ReadContext } from '../http/context';
import { readAllCategories } from './categories';
import { exportWords } from './exportWords';
import { invoicesInBatches } from './invoiceQueries';
import { monthByMonth, withEveryField } from './transactionQueries';

const fileName = (name: string, { now, actor }: ReadContext) =>
  `${name}-${dateIn(now, actor.timeZone)}.csv`;

export async function exportTransactions(
  context: ReadContext,
  { language, ...filter }: TransactionFilter & { language: Language },
): Promise<CsvFile> {
  const words = exportWords[language];
  const categories = await readAllCategories(context);
  const names = new Map(categories.map((one) => [one.id, categoryName(one, language)]));
  let csv = toCsv([words.transactionColumns]);
  for await (const rows of monthByMonth(context, filter)) {
    const month = await withEveryField(rows)
      .orderBy('date', 'desc')
      .orderBy('createdAt', 'desc')
      .orderBy('id', 'desc')
      .execute();
    csv += csvLines(
      month.map((row) => [
        figure(row.date),
        words.types[row.type],
        names.get(row.categoryId) ?? null,
        row.note,
        row.invoiceNumber,
        figure(row.amount),
        row.currency,
        figure(row.rateToBase),
        figure(row.amountBase),
      ]),
    );
  }
  return { fileName: fileName('transactions', context), csv };
}

export async function exportInvoices(
  context: ReadContext,
  { language, ...filter }: InvoiceFilter & { language: Language },
): Promise<CsvFile> {
  const words = exportWords[language];
  let csv = toCsv([words.invoiceColumns]);
  for await (const invoices of invoicesInBatches(context, filter)) {
    csv += csvLines(
      invoices.map((invoice) => [
        invoice.number,
        invoice.clientName,
        invoice.clientEmail,
        invoice.clientPhone,
        figure(invoice.issueDate),
        figure(invoice.dueDate),
        words.statuses[invoice.status],
        invoice.currency,
        ...[invoice.total, invoice.paid, owedOn(invoice)].map(figure),
      ]),
    );
  }
  return { fileName: fileName('invoices', context), csv };
}
