import { z } from 'zod';

/** What every export answers. */
export const csvFileSchema = z.object({ fileName: z.string(), csv: z.string() });
export type CsvFile = z.infer<typeof csvFileSchema>;

/** A string is always kept as text. Use `figure` for an amount, date or time held in a string. */
export type Cell = string | number | null | { figure: string };

/** A decimal, `YYYY-MM-DD` or `YYYY-MM-DD HH:MM` for the spreadsheet to calculate with. Never typed text. */
export const figure = (value: string): Cell => ({ figure: value });

/** Spreadsheets run a cell that starts with one of these, even behind spaces or in full width. */
const formulaStart = /^[\s"\p{Cf}]*[=+\-@＝＋－＠]|^[\t\r\n]/u;

/** Where the list separator is a semicolon, Excel starts a new cell there despite the quotes. */
const formulaAfterBreak = /([;\t\r\n][\s"]*)(?=[=+\-@])/g;

const monthNames =
  /jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?|oct(ober)?|nov(ember)?|dec(ember)?/gi;

/** Spreadsheets would turn `0770123`, `3/4`, `1E5`, `MAR-0001` or `true` into another value. */
function readsAsValue(text: string): boolean {
  if (!/\p{Nd}/u.test(text)) return /^\s*(true|false)\s*$/i.test(text);
  return /^[\p{Nd}\p{Sc}\s.,:/%()+\-et]*([ap]m)?$/iu.test(text.replace(monthNames, ''));
}

function toField(cell: Cell): string {
  if (cell === null) return '';
  if (typeof cell !== 'string') return typeof cell === 'number' ? String(cell) : cell.figure;
  const marked = formulaStart.test(cell) || readsAsValue(cell) ? `'${cell}` : cell;
  const plain = marked.replace(formulaAfterBreak, "$1'");
  return /[",;\t\r\n]/.test(plain) ? `"${plain.replaceAll('"', '""')}"` : plain;
}

/** Rows to put after those of `toCsv`, for a file that is written in parts. */
export const csvLines = (rows: Cell[][]) =>
  rows.map((row) => `${row.map(toField).join(',')}\r\n`).join('');

/** The byte order mark makes Excel read the file as UTF-8, which Arabic names need. */
export const toCsv = (rows: Cell[][]) => `\ufeff${csvLines(rows)}`;
