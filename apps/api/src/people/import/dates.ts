import { addDays } from '@ttpm/domain/calendar';
import { date } from '@ttpm/domain/fields';
import { foldForSearch } from '@ttpm/domain/text';

/** In English, then as Iraq and the Levant name them, then as Egypt and the Gulf do. */
const monthNames = [
  'january, كانون الثاني, يناير',
  'february, شباط, فبراير',
  'march, آذار, مارس',
  'april, نيسان, أبريل',
  'may, أيار, مايو, مايس',
  'june, حزيران, يونيو',
  'july, تموز, يوليو',
  'august, آب, أغسطس',
  'september, أيلول, سبتمبر',
  'october, تشرين الأول, أكتوبر',
  'november, تشرين الثاني, نوفمبر',
  'december, كانون الأول, ديسمبر',
].map((names) => foldForSearch(names).split(', '));

/** English names may be cut short, as in "Oct" and "Sept". */
function monthNamed(word: string): number {
  const isShortFor = (name: string) => /^[a-z]{3}/.test(word) && name.startsWith(word);
  return monthNames.findIndex((names) => names.includes(word) || names.some(isShortFor)) + 1;
}

/** The day before a spreadsheet's day 1, allowing for the 29 February 1900 that it believes in. */
const serialEpoch = '1899-12-30';

const timeOfDay = /[t ]\d{1,2}:\d{2}(:\d{2}(\.\d+)?)? ?(am|pm|ص|م|z|[+-]\d{2}:?\d{2})?$/;
const weekday = /^(sun|mon|tue|wed|thu|fri|sat)[a-z]*,? /;

/** What a cell says if its day comes first, and if its month does. Most cells can say only one thing. */
export interface DateReadings {
  dayFirst?: string;
  monthFirst?: string;
  /** The order that the cell proves its column to have, as 23/10/2022 does. */
  proves?: 'dayFirst' | 'monthFirst';
}

export function readDate(typed: string, today: string): DateReadings {
  function dateOf(year = '', month: string | number = '', day = '') {
    // A two-digit year is this century's, unless that would lie beyond next year.
    const century = 2000 + Number(year) > Number(today.slice(0, 4)) + 1 ? '19' : '20';
    const parts = [year.length === 2 ? century + year : year, String(month), day];
    return date.safeParse(parts.map((part) => part.padStart(2, '0')).join('-')).data;
  }
  const plainly = (found: string | undefined) => ({ dayFirst: found, monthFirst: found });

  const text = foldForSearch(typed)
    .replace(timeOfDay, '')
    .replace(weekday, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b|(?<=\d) ?م$/g, '');
  if (/^[1-6]\d{4}(\.\d+)?$/.test(text)) return plainly(addDays(serialEpoch, parseInt(text)));

  const yearFirst = /^(\d{4})[ ./\\-]+(\d\d?)[ ./\\-]+(\d\d?)$|^(\d{4})(\d\d)(\d\d)$/.exec(text);
  if (yearFirst) return plainly(dateOf(...yearFirst.slice(1).filter(Boolean)));

  const [, first, second, year] =
    /^(\d\d?)[ ./\\-]+(\d\d?)[ ./\\-]+(\d\d|\d{4})\.?$/.exec(text) ?? [];
  if (year) {
    const [dayFirst, monthFirst] = [dateOf(year, second, first), dateOf(year, first, second)];
    if (dayFirst && monthFirst) return { dayFirst, monthFirst };
    const only = dayFirst ?? monthFirst;
    return { ...plainly(only), proves: only ? (dayFirst ? 'dayFirst' : 'monthFirst') : undefined };
  }

  const month = monthNamed(text.replace(/[^\p{L}]+/gu, ' ').trim());
  const [one = '', other = '', third] = text.match(/\d+/g) ?? [];
  if (!month || !other || third) return {};
  return plainly(one.length === 4 ? dateOf(one, month, other) : dateOf(other, month, one));
}
