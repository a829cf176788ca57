import { foldForSearch } from '../text';
import type { Invoice, Transaction } from './schemas';
import { namesInEveryLanguage, type NamedCategory } from './starterCategories';

/** Thousands separators go too, so that "130,000" finds the amount 130000. */
const fold = (...texts: (string | null)[]) =>
  foldForSearch(texts.join(' '))
    .replace(/(\d)[,٬،](?=\d{3})/g, '$1')
    .replaceAll('٫', '.');

/** A record matches when each of these occurs in its text. */
export const searchWords = (search = '') => [...new Set(fold(search).split(' '))].filter(Boolean);

export function hasEveryWord(text: string, search: string): boolean {
  return searchWords(search).every((word) => text.includes(word));
}

/** A transaction is found by this, and by its category's text. */
export const transactionText = ({
  note,
  amount,
  invoiceNumber,
}: Pick<Transaction, 'note' | 'amount' | 'invoiceNumber'>) => fold(note, amount, invoiceNumber);

export const categoryText = (category: NamedCategory) => fold(...namesInEveryLanguage(category));

export function invoiceText(
  invoice: Pick<Invoice, 'number' | 'clientName' | 'total'> &
    Partial<Pick<Invoice, 'clientEmail' | 'clientPhone'>>,
): string {
  const { number, clientName, total, clientEmail = null, clientPhone = null } = invoice;
  return fold(number, clientName, total, clientEmail, clientPhone);
}
