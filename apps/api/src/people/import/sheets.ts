// Turns a file into rows of text, and knows nothing of what they mean.
import { fileTooLarge, importLimits, tooManyPeople } from '@ttpm/domain/people/importLimits';
import { Refusal } from '@ttpm/domain/refusal';
import chardet from 'chardet';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/node';

export interface Row {
  /** As the spreadsheet numbers it. */
  number: number;
  cells: string[];
}

export interface Sheet {
  name: string;
  /** Only those with something in them. */
  rows: Row[];
  /** The row in which a quotation mark is left open. */
  brokenRow?: number;
}

const unreadable = () =>
  new Refusal(
    'unreadable_list',
    'That file cannot be read. Save it as .xlsx or .csv, with no password.',
  );

function cellText(cell: unknown): string {
  if (cell instanceof Date) return cell.toJSON()?.slice(0, 10) ?? String(cell);
  // A spreadsheet keeps 15 digits, and what follows them is noise from its arithmetic.
  if (typeof cell === 'number') return String(Number(cell.toPrecision(15)));
  return String(cell ?? '')
    .normalize()
    .replace(/[\s\0]+/g, ' ')
    .trim();
}

const toRows = (table: unknown[][]): Row[] =>
  table
    .map((cells, index) => ({ number: index + 1, cells: cells.map(cellText) }))
    .filter(({ cells }) => cells.some(Boolean));

/**
 * Packs the workbook's text again, each part cut at the size that it declares. The library takes a
 * cell such as #REF! for an empty one, so those are marked as text, and then show up as problems.
 */
function repack(bytes: Buffer): Buffer {
  let total = 0;
  const parts = unzipSync(bytes, {
    filter({ name, originalSize }) {
      total += originalSize;
      if (total > importLimits.unpackedMb * 2 ** 20) throw fileTooLarge();
      return /\.(xml|rels)$/.test(name);
    },
  });
  for (const [name, part] of Object.entries(parts)) {
    parts[name] = strToU8(strFromU8(part).replaceAll(' t="e"', ' t="str"'));
  }
  return Buffer.from(zipSync(parts, { level: 0 }));
}

export const isWorkbook = (bytes: Buffer) => bytes.subarray(0, 4).toString('hex') === '504b0304';

export async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  try {
    const sheets = await readWorkbook(repack(bytes));
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: toRows(data) }));
  } catch (error) {
    throw error instanceof Refusal ? error : unreadable();
  }
}

const separators = ['\t', ';', ',', '|', '; ', ', '];

/** The text as each separator would divide it. Only the headings can tell which one is meant. */
export function readTextTables(bytes: Buffer): Sheet[] {
  // Excel's plain "CSV" is in the Windows code page, and the Arabic one holds English too.
  const unicode = chardet
    .analyse(bytes)
    .find(({ name, confidence }) => name.startsWith('UTF') && confidence > 20);
  const text = iconv.decode(bytes, unicode?.name ?? 'windows-1256').replace(/\r\n?/g, '\n');
  // An old .xls workbook, a PDF or a picture.
  if (text.startsWith('%PDF') || /\0{3}/.test(text.slice(0, 1000))) throw unreadable();
  // Far more lines than any allowed list has are refused before they are read several ways.
  if ((text.match(/\p{L}.*/gu)?.length ?? 0) > 5 * importLimits.people) throw tooManyPeople();
  return separators
    .filter((delimiter, index) => index === 0 || text.includes(delimiter))
    .map((delimiter) => {
      const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
      const brokenAt = errors[0]?.row;
      return {
        name: '',
        rows: toRows(data),
        brokenRow: brokenAt === undefined ? undefined : brokenAt + 1,
      };
    });
}
