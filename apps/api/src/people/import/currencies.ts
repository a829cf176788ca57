import { isCurrency } from '@ttpm/domain/currencies';
import { foldForSearch } from '@ttpm/domain/text';

// These patterns are for text that `foldForSearch` has folded.
const dollar = /us ?\$|\$|\busd\b|\b(?:us )?dollars?\b|(?:ب?ال)?دولار(?: (?:ال)?امريكي)?/;
const iraqiDinar = /\biqd\b|\biraqi dinars?\b|(?:ب?ال)?دينار (?:ال)?عراقي|د\. ?ع\.?/;
const dinar = /\bdinars?\b|(?:ب?ال)?دينار/;

const otherDinars = ['BHD', 'DZD', 'JOD', 'KWD', 'LYD', 'RSD', 'TND'];
const signs: Record<string, string> = {
  '€': 'EUR',
  '£': 'GBP',
  id: 'IQD',
  'i.d': 'IQD',
  دع: 'IQD',
};

export const currencyMarks = new RegExp(
  [dollar, iraqiDinar, dinar].map(({ source }) => source).join('|'),
  'g',
);

/** The currency that a code, a sign or a word stands for, if the text is that and nothing else. */
export function readCurrency(typed: string, localCurrency: string): string | undefined {
  const mark = foldForSearch(typed).replace(/\.$/, '');
  const is = (pattern: RegExp) => pattern.exec(mark)?.[0] === mark;
  if (is(dollar)) return 'USD';
  if (is(iraqiDinar)) return 'IQD';
  if (is(dinar)) return otherDinars.includes(localCurrency) ? localCurrency : 'IQD';
  if (Object.hasOwn(signs, mark)) return signs[mark];
  return isCurrency(mark.toUpperCase()) ? mark.toUpperCase() : undefined;
}

/** The currency in a heading such as "Salary (IQD)". */
export function currencyInHeading(heading: string, localCurrency: string): string | undefined {
  const mark = foldForSearch(heading).replaceAll('_', ' ').match(currencyMarks)?.[0];
  return readCurrency(mark ?? /\((.+)\)/.exec(heading)?.[1] ?? '', localCurrency);
}
