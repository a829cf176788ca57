// Keeps users' text from reordering the sentence around it, on screens, in mail and in notifications.
import type { Language } from './accounts/schemas';

const rightToLeft = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const overrides = /[\u202a-\u202e]/g;
const isolates = /[\u2066-\u2069]/g;
const [isolateStart, isolateEnd] = ['\u2068', '\u2069'];
const marks: Record<Language, string> = { en: '\u200e', ar: '\u200f' };
const separator = ' · ';

/** An end with no start would let the rest of the text out, and a start with no end would keep ours in. */
function withPairedIsolates(text: string): string {
  let depth = 0;
  const paired = text.replace(isolates, (mark) => {
    if (mark === isolateEnd && depth === 0) return '';
    depth += mark === isolateEnd ? -1 : 1;
    return mark;
  });
  return paired + isolateEnd.repeat(depth);
}

/** Lets a name, date or number keep its own order, whatever script surrounds it. */
export const isolate = (text: string) =>
  text && isolateStart + withPairedIsolates(text.replace(overrides, '')) + isolateEnd;

const canReorderEnglish = (text: string) =>
  rightToLeft.test(text) ||
  /[\u200f\u202a-\u202e\u2067-\u2069]/.test(text.replace(/\u2066[^\u2066-\u2069]*\u2069/g, ''));

/** A value on its way into a sentence. Plain Latin text needs no help in English. */
export const isolateIn = (language: Language, value: string) =>
  language === 'ar' || canReorderEnglish(value) ? isolate(value) : value;

/** A line takes its direction from its first letter, so one that opens with a value says which it has. */
export const inDirectionOf = (language: Language, sentence: string) =>
  /^[^A-Za-z\u0621-\u064a\u200e\u200f]*\u2068/.test(sentence)
    ? marks[language] + sentence
    : sentence;

/** For a line that a screen has joined from parts, such as a name and a job title. */
export function inReadingOrder(language: Language, line: string): string {
  const parts = line.split(separator);
  const isMixed =
    language === 'ar'
      ? /[A-Za-z]/.test(line) && rightToLeft.test(line)
      : parts.length > 1 && canReorderEnglish(line);
  if (!isMixed) return line;
  const joined =
    parts.length > 1 ? parts.map((part) => isolateIn(language, part)).join(separator) : line;
  return marks[language] + joined;
}
