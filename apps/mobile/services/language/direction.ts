const latin = /[A-Za-z]/;
const arabic = /[\u0621-\u064a]/;
const rightToLeftMark = '\u200f';
const separator = ' · ';

/** Lets a name, date or number keep its own order, whatever script surrounds it. */
export const isolate = (text: string) => text && `\u2068${text}\u2069`;

/**
 * A line takes its direction from its first letter, so Arabic that opens with a Latin name would
 * run backwards, and the name would draw a number that follows it to its own side.
 */
export function inArabicOrder(line: string): string {
  if (!latin.test(line) || !arabic.test(line)) return line;
  const parts = line.split(separator);
  return rightToLeftMark + (parts.length > 1 ? parts.map(isolate).join(separator) : line);
}
