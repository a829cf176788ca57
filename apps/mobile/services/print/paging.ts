import { linesOf } from './markup';
import type { Fact, Passage, Printout } from './printout';

// An iPhone's printer and Firefox cannot number pages, so the pages are cut here. A phone cannot
// measure text before printing either, so each size is a generous estimate. All are in points.

export const sizes = { font: 9.5, line: 14, padding: 4, gap: 14, title: 16, totalsShare: 0.6 };

/** A4 less its margins, and less the 7% by which an iPhone enlarges what it prints. */
const printable = { short: 470, long: 695 };

function widthOf(character: string): number {
  if (/[\p{M}\p{Cf}]/u.test(character)) return 0;
  if (/[\s.,:;'|!ijlI]/.test(character)) return 0.35;
  if (/[mwMW@%]/.test(character)) return 1;
  if (/[A-Z]/.test(character)) return 0.75;
  return character < '\u0700' ? 0.64 : 1.3;
}

function wrappedLines(line: string, room: number): number {
  let [lines, used] = [1, 0];
  for (const word of line.split(' ')) {
    const width = [...word].reduce((sum, character) => sum + widthOf(character), 0);
    if (used > 0 && used + width > room) [lines, used] = [lines + 1, 0];
    lines += Math.floor(width / room);
    used += (width % room) + widthOf(' ');
  }
  return lines;
}

const sum = (numbers: number[]) => numbers.reduce((total, each) => total + each, 0);

function textHeight(text: string | undefined, width: number, font = sizes.font): number {
  const lines = linesOf(text).map((line) => wrappedLines(line, width / font));
  return (sum(lines) * font * sizes.line) / sizes.font;
}

/** Bold letters are about a tenth wider. */
const boldHeight = (text: string | undefined, width: number, font?: number) =>
  textHeight(text, width / 1.1, font);

const passageHeight = ({ label, name, text }: Passage, width: number) =>
  textHeight(label, width) + boldHeight(name, width) + textHeight(text, width) + sizes.gap;

const factsHeight = (facts: Fact[], width: number) =>
  sum(
    facts.map(
      ({ label, value }) =>
        Math.max(boldHeight(label, width / 2), boldHeight(value, width / 2)) + sizes.padding,
    ),
  ) + sizes.gap;

function measure(printout: Printout) {
  const { landscape, table, parties = [], facts = [], totals = [], notes = [] } = printout;
  const width = landscape ? printable.long : printable.short;
  const shares = sum(table.columns.map(({ share }) => share));
  const rowHeight = (cells: string[], heightOf: typeof textHeight, leastLines = 1) =>
    Math.max(
      leastLines * sizes.line,
      ...table.columns.map(({ share }, index) =>
        heightOf(cells[index], (width * share) / shares - 2 * sizes.padding),
      ),
    ) +
    2 * sizes.padding +
    1;

  const half = (width - sizes.gap) / 2;
  const header = Math.max(
    boldHeight(printout.from, half, sizes.title) + (printout.stamp ? 2 * sizes.line : 0),
    boldHeight(printout.title, half, sizes.title) +
      textHeight(printout.subtitle, half) +
      sizes.line,
  );
  const titles = table.columns.map(({ title }) => title);
  const topWidth = width / (parties.length + Math.min(facts.length, 1)) - sizes.gap;
  return {
    room:
      (landscape ? printable.short : printable.long) -
      (header + 2 * sizes.gap + rowHeight(titles, boldHeight)),
    top: Math.max(
      facts.length > 0 ? factsHeight(facts, topWidth) : 0,
      ...parties.map((party) => passageHeight(party, topWidth)),
    ),
    rows: table.rows.map((cells) => rowHeight(cells, textHeight, table.rowLines)),
    bottom:
      (totals.length > 0 ? factsHeight(totals, width * sizes.totalsShare) : 0) +
      sum(notes.map((note) => passageHeight(note, width))),
  };
}

/** The table's rows, page by page. The last row stays with the totals, so they never stand alone. */
export function rowsByPage(printout: Printout): string[][][] {
  const { room, top, rows, bottom } = measure(printout);
  const starts = [0];
  let used = top;
  rows.forEach((height, index) => {
    const needed = height + (index === rows.length - 1 ? bottom : 0);
    if (used > 0 && used + needed > room) {
      starts.push(index);
      used = 0;
    }
    used += height;
  });
  return starts.map((start, page) => printout.table.rows.slice(start, starts[page + 1]));
}
