export type Cell = string | number | null;

/** Spreadsheets run a cell that starts with one of these, even behind spaces or in full width. */
const formulaStart = /^[\s"\p{Cf}]*[=+\-@＝＋－＠]|^[\t\r\n]/u;

/** Where the list separator is a semicolon, Excel starts a new cell there despite the quotes. */
const formulaAfterBreak = /([;\t\r\n][\s"]*)(?=[=+\-@])/g;

function toField(cell: Cell): string {
  if (typeof cell !== 'string') return String(cell ?? '');
  const plain = (formulaStart.test(cell) ? `'${cell}` : cell).replace(formulaAfterBreak, "$1'");
  return /[",;\t\r\n]/.test(plain) ? `"${plain.replaceAll('"', '""')}"` : plain;
}

/** The byte order mark makes Excel read the file as UTF-8, which Arabic names need. */
export function toCsv(rows: Cell[][]): string {
  return `\ufeff${rows.map((row) => `${row.map(toField).join(',')}\r\n`).join('')}`;
}
