import type { Language } from '@ttpm/domain/accounts/schemas';

export class Markup {
  constructor(readonly source: string) {}
}

type Part = string | Markup | Markup[] | false | undefined;

function write(part: Part): string {
  if (part instanceof Markup) return part.source;
  if (Array.isArray(part)) return part.map(write).join('');
  return (part || '').replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Escapes every string that is put in, so nothing that a user typed can become markup. */
export function markup(template: TemplateStringsArray, ...parts: Part[]): Markup {
  return new Markup(template.map((source, index) => source + write(parts[index])).join(''));
}

const arabicLetter = /[\u0621-\u064a\u066e-\u06d3]/;
const overrides = /[\u202a-\u202e]/g;

/**
 * A browser goes by a line's first letter, which turns "HP LaserJet طابعة مع حبر" around. So on an
 * Arabic page any Arabic word decides, and on an English page most of the words do.
 */
function directionOf(line: string, language: Language): 'ltr' | 'rtl' {
  const words = line.split(/\s/).filter((word) => /\p{L}/u.test(word));
  const isArabic = words.map((word) => arabicLetter.test(word));
  const arabicWords = isArabic.filter(Boolean).length;
  if (language === 'ar') return arabicWords > 0 ? 'rtl' : 'ltr';
  if (arabicWords * 2 === words.length) return isArabic[0] ? 'rtl' : 'ltr';
  return arabicWords * 2 > words.length ? 'rtl' : 'ltr';
}

export const linesOf = (text: string | undefined) => (text ? text.split(/\r?\n/) : []);

/** A paragraph for each line, in its own direction, which the text around it cannot affect. */
export function paragraphs(text: string | undefined, language: Language): Markup[] {
  return linesOf(text?.replace(overrides, '')).map(
    (line) => markup`<p><bdi dir="${directionOf(line, language)}">${line || '\u00a0'}</bdi></p>`,
  );
}
