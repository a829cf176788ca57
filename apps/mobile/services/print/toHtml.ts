import type { Language } from '@ttpm/domain/accounts/schemas';
import { clsx } from 'clsx';
import { markup, paragraphs } from './markup';
import { pageStyle } from './pageStyle';
import { rowsByPage, sizes } from './paging';
import type { Fact, Passage, Printout } from './printout';

/** A printout as an A4 document, with its heading and `pageLabel` on every page. */
export function toHtml(
  printout: Printout,
  language: Language,
  pageLabel: (page: number, pages: number) => string,
): string {
  const { stamp, table, parties = [], facts = [], totals = [], notes = [] } = printout;
  const say = (text: string | undefined) => paragraphs(text, language);
  const block = (kind: string, text: string | undefined) =>
    Boolean(text) && markup`<div class="${kind}">${say(text)}</div>`;

  const passage = ({ label, name, text }: Passage) =>
    markup`<div>${block('label', label)}${block('strong', name)}${say(text)}</div>`;

  const fact = ({ label, value, strong }: Fact) => markup`<tr class="${clsx({ strong })}">
    <th class="${clsx({ label: !strong })}">${say(label)}</th><td class="end">${say(value)}</td></tr>`;
  const factList = (kind: string, list: Fact[]) =>
    list.length > 0 && markup`<div class="${kind}"><table>${list.map(fact)}</table></div>`;

  const shares = table.columns.reduce((sum, { share }) => sum + share, 0);
  const head = table.columns.map(
    ({ title, share, align }) =>
      markup`<th class="${align}" style="${`width: ${(share * 100) / shares}%`}">${say(title)}</th>`,
  );
  const rowHeight = `height: ${(table.rowLines ?? 1) * sizes.line + 2 * sizes.padding}pt`;
  const row = (cells: string[]) =>
    markup`<tr style="${rowHeight}">${table.columns.map(
      ({ align }, index) => markup`<td class="${align}">${say(cells[index])}</td>`,
    )}</tr>`;

  const top =
    parties.length + facts.length > 0 &&
    markup`<div class="top">${parties.map(passage)}${factList('facts', facts)}</div>`;
  const bottom = markup`${factList('totals', totals)}
    ${notes.map((note) => markup`<div class="note">${passage(note)}</div>`)}`;

  const pages = rowsByPage(printout).map(
    (rows, index, { length }) => markup`
<article class="paper" lang="${language}" dir="${language === 'ar' ? 'rtl' : 'ltr'}">
  <header>
    <div>${block('title', printout.from)}${block(clsx('stamp', stamp?.tone), stamp?.text)}</div>
    <div class="end">
      ${block('title', printout.title)}${say(printout.subtitle)}
      ${block('label', pageLabel(index + 1, length))}
    </div>
  </header>
  ${index === 0 && top}
  <table class="${clsx('rows', { grid: table.grid })}">
    <thead><tr>${head}</tr></thead><tbody>${rows.map(row)}</tbody>
  </table>
  ${index === length - 1 && bottom}
</article>`,
  );

  return markup`<!doctype html>
<html lang="${language}">
<head><meta charset="utf-8"><title>${printout.name}</title></head>
<body><style>${pageStyle(printout.landscape)}</style>${pages}</body>
</html>`.source;
}
