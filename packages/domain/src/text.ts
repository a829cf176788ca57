const directionMarks = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

/** Reads Arabic and Persian digits as ASCII, and drops the marks that copying brings along. */
export function toAsciiDigits(text: string): string {
  return text
    .replace(directionMarks, '')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

const letterVariants: Record<string, string> = { ى: 'ي', ی: 'ي', ة: 'ه', ک: 'ك', ٱ: 'ا' };

/** The form in which text is searched: no case, accents, vowel marks or Arabic letter variants. */
export function foldForSearch(text: string): string {
  return toAsciiDigits(text)
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\u064b-\u065f\u0670]/g, '')
    .replaceAll('\u0640', '')
    .replace(/[ىیةکٱ]/g, (letter) => letterVariants[letter] ?? letter)
    .toLowerCase()
    .replaceAll('ς', 'σ')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Whether every word of the search occurs in the text. */
export function matchesSearch(text: string, search: string): boolean {
  const folded = foldForSearch(text);
  return foldForSearch(search)
    .split(' ')
    .every((word) => folded.includes(word));
}

/** Orders by code unit, which is right for ids, dates and instants. */
export function compareText(a: string, b: string): number {
  return a < b ? -1 : Number(a > b);
}
