const directionMarks = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

/** Reads Arabic and Persian digits as ASCII, and drops the marks that copying brings along. */
export function toAsciiDigits(text: string): string {
  return text
    .replace(directionMarks, '')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Anything but controls, format marks, spaces, lone accents, and the letters that draw nothing. */
const visible =
  /[^\p{Cc}\p{Cf}\p{Z}\p{M}\u115f\u1160\u2065\u2800\u3164\uffa0\ufff0-\ufff8\ufffc\u{e0000}-\u{e0fff}]/u;

export const showsNothing = (text: string) => !visible.test(text);

const letterVariants: Record<string, string> = { ى: 'ي', ی: 'ي', ة: 'ه', ک: 'ك', ٱ: 'ا' };

/** Signs that stand for a whole word or phrase: U+FDFA unfolds into 18 letters and spaces. */
const phraseSigns = /[\u3200-\u33ff\ufdfa\ufdfb]/g;

/** A search looks for single words, so a phrase's repeats would only take up room. */
function withEachPhraseOnce(text: string): string {
  const seen = new Set<string>();
  return text.replace(phraseSigns, (sign) => {
    if (seen.has(sign)) return ' ';
    seen.add(sign);
    return ` ${sign} `;
  });
}

/** The form in which text is searched: no case, accents, vowel marks or Arabic letter variants. */
export function foldForSearch(text: string): string {
  return withEachPhraseOnce(toAsciiDigits(text))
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
