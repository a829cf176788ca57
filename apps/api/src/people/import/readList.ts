// From a file to people, columns and problems. It touches no database, so it can run in a thread.
import { nameKey } from '@ttpm/domain/people/identity';
import { importLimits, tooManyPeople, type ImportField } from '@ttpm/domain/people/importLimits';
import type {
  ImportAnswers,
  ImportedPerson,
  ImportProblem,
  ImportResult,
  StaffImport,
} from '@ttpm/domain/people/staffImport';
import { Refusal } from '@ttpm/domain/refusal';
import { foldForSearch } from '@ttpm/domain/text';
import { readPerson, type Cells } from './cells';
import { readDate } from './dates';
import { fieldOf, findLayout, isWholeName, type Layout } from './headings';
import { problemAt, questionAt, wholeRow } from './problems';
import { isWorkbook, readSheets, readTextTables, type Row } from './sheets';

export type ListRequest = Pick<StaffImport, 'base64' | 'columns' | 'skipRows' | 'answers'> & {
  today: string;
  localCurrency: string;
};
export type List = Pick<ImportResult, 'people' | 'problems' | 'columns'>;

const totalWords = /^((grand |sub ?)?totals?|sum|(ال)?(مجموع|اجمالي)( الكلي| الرواتب)?) ?:?$/;
const blankWords = /^([-–—_/]+|n\/a|none|لا ?يوجد)$/i;

const widthOf = ({ sheet }: Layout) =>
  sheet.rows.slice(0, 50).reduce((least, { cells }) => Math.min(least, cells.length), Infinity);

/** The best reading first. With no headings to go by, that is the one that divides every row. */
const byFit = (a: Layout, b: Layout) =>
  b.known - a.known ||
  Number(Boolean(a.sheet.brokenRow)) - Number(Boolean(b.sheet.brokenRow)) ||
  a.overlong - b.overlong ||
  (a.known ? 0 : widthOf(b) - widthOf(a));

async function chooseLayout({ base64, answers }: ListRequest, problems: ImportProblem[]) {
  const bytes = Buffer.from(base64, 'base64');
  if (!isWorkbook(bytes)) return readTextTables(bytes).map(findLayout).sort(byFit)[0];

  const filled = (await readSheets(bytes)).filter(({ rows }) => rows.length > 0).map(findLayout);
  const lists = filled.filter(({ headings }) => headings?.cells.map(fieldOf).includes('name'));
  const likely = lists.length > 0 ? lists : filled;
  const chosen = likely.find(({ sheet }) => sheet.name === answers?.sheet);
  if (chosen || likely.length < 2) return chosen ?? likely[0];
  problems.push(
    questionAt(
      wholeRow(1),
      'sheet',
      likely.map(({ sheet }) => sheet.name),
    ),
  );
  return undefined;
}

/** Passes over titles, which fill one cell above rows that fill several. */
function firstTableRow(rows: Row[]): Row | undefined {
  return rows.slice(0, 30).find(({ cells }) => cells.filter(Boolean).length > 1) ?? rows[0];
}

const letterOf = (column: number): string =>
  (column < 26 ? '' : letterOf(Math.floor(column / 26) - 1)) +
  String.fromCharCode(65 + (column % 26));

function describeColumns(headings: string[], rows: Row[], chosen: ListRequest['columns']) {
  const width = rows.reduce(
    (most, { cells }) => Math.max(most, cells.findLastIndex(Boolean) + 1),
    headings.findLastIndex(Boolean) + 1,
  );
  if (width > importLimits.columns) {
    const most = importLimits.columns;
    throw new Refusal('too_many_columns', `A list has at most ${most} columns.`, { most });
  }
  return Array.from({ length: width }, (_, at) => ({
    heading: headings[at]?.slice(0, 100) || letterOf(at),
    example: rows.find(({ cells }) => cells[at])?.cells[at]?.slice(0, 100) ?? '',
    field: chosen ? (chosen[at] ?? null) : fieldOf(headings[at] ?? ''),
  }));
}

function checkColumns(columns: List['columns'], row: number): ImportProblem[] {
  const fields = columns.map(({ field }) => field);
  if (!fields.includes('name')) return [problemAt(wholeRow(row), 'no_name_column')];
  // "Name" twice is one name in two languages, where "First name" and "Father's name" are parts.
  const repeats = ({ field, heading }: List['columns'][number], at: number) =>
    field === 'name'
      ? isWholeName(heading) &&
        columns.slice(0, at).some((one) => one.field === field && isWholeName(one.heading))
      : field && fields.indexOf(field) < at;
  return columns
    .filter(repeats)
    .map(({ heading }) => problemAt({ row, column: heading, value: '' }, 'two_columns'));
}

function cellsOf(columns: List['columns'], { number, cells }: Row): Cells {
  const places = new Map<ImportField | null, { column: string; value: string }>();
  columns.forEach(({ field, heading }, at) => {
    const cell = cells[at] ?? '';
    const value = `${places.get(field)?.value ?? ''} ${blankWords.test(cell) ? '' : cell}`.trim();
    if (field) places.set(field, { column: places.get(field)?.column ?? heading, value });
  });
  return (field) => ({ ...wholeRow(number), ...places.get(field) });
}

/** Leaves out totals, headings repeated on each page, and rows with nothing but a serial number. */
function holdsPerson(columns: List['columns'], row: Row): boolean {
  const cells = cellsOf(columns, row);
  const name = cells('name').value;
  if (columns.some(({ field, heading }) => field === 'name' && heading === name)) return false;
  const labels = name ? [name] : row.cells;
  if (labels.some((label) => totalWords.test(foldForSearch(label.slice(0, 30))))) return false;
  return !name.startsWith('```') && columns.some(({ field }) => field && cells(field).value);
}

/** One cell that can be read only one way settles how the rest of its column is written. */
function answersInList(rows: Cells[], today: string): ImportAnswers {
  const proofs = rows.map((cells) => readDate(cells('hireDate').value, today).proves);
  const orders = [...new Set(proofs.filter(Boolean))];
  const groupsByPoints = (cells: Cells) =>
    /\d\.\d{3}[.,]\d/.test(foldForSearch(cells('baseSalary').value));
  return {
    dateOrder: orders.length === 1 ? orders[0] : undefined,
    pointMarks: rows.some(groupsByPoints) ? 'thousands' : undefined,
  };
}

/** Two people may share a name, but not an address, nor a name with a phone number or all else. */
function findRepeats(people: ImportedPerson[], rows: Cells[]): ImportProblem[] {
  const firstRows = new Map<string, number>();
  function earlierRow(key: string, row: number) {
    if (!firstRows.has(key)) return void firstRows.set(key, row);
    return firstRows.get(key);
  }
  return people.flatMap(({ row, name, ...rest }, at) => {
    const cells = rows[at];
    if (!name || !cells) return [];
    const address = rest.email && earlierRow(rest.email, row);
    if (address) return problemAt(cells('email'), `same_address:${address}`);
    const person = earlierRow(JSON.stringify([nameKey(name), rest.phone ?? rest]), row);
    return person ? problemAt(cells('name'), `same_person:${person}`) : [];
  });
}

export async function readList(request: ListRequest): Promise<List> {
  const { today, localCurrency, answers = {} } = request;
  const problems: ImportProblem[] = [];
  const stop = (problem?: ImportProblem, columns: List['columns'] = []) => ({
    people: [],
    columns,
    problems: problem ? [problem] : problems,
  });

  const layout = await chooseLayout(request, problems);
  if (problems.length > 0) return stop();
  const firstRow = firstTableRow(layout?.sheet.rows ?? []);
  if (!layout || !firstRow) return stop(problemAt(wholeRow(1), 'no_people'));
  const { sheet } = layout;
  if (sheet.brokenRow) return stop(problemAt(wholeRow(sheet.brokenRow), 'open_quote'));
  if (!layout.headings && !answers.firstRowIs) {
    const place = {
      ...wholeRow(firstRow.number),
      value: firstRow.cells.filter(Boolean).join(' · '),
    };
    return stop(questionAt(place, 'firstRowIs', ['headings', 'person']));
  }

  const headings = layout.headings ?? (answers.firstRowIs === 'headings' ? firstRow : undefined);
  const skipped = new Set(request.skipRows);
  const below = sheet.rows.filter(({ number }) => number > (headings?.number ?? 0));
  const columns = describeColumns(headings?.cells ?? [], below, request.columns);
  problems.push(...checkColumns(columns, (headings ?? firstRow).number));
  if (problems.length > 0) return stop(undefined, columns);

  const listed: Row[] = [];
  for (const row of below) {
    if (skipped.has(row.number) || !holdsPerson(columns, row)) continue;
    if (listed.push(row) > importLimits.people) throw tooManyPeople();
  }
  if (listed.length === 0) return stop(problemAt(wholeRow(firstRow.number), 'no_people'), columns);
  for (const { number, cells } of headings ? listed : []) {
    const hasExtra = cells.slice(headings?.cells.length).some(Boolean);
    if (hasExtra) problems.push(problemAt(wholeRow(number), 'extra_cells'));
  }

  const rows = listed.map((row) => cellsOf(columns, row));
  const settled = { ...answersInList(rows, today), ...answers };
  const people = rows.map((cells) =>
    readPerson({ today, localCurrency, answers: settled, problems }, cells),
  );
  return { people, columns, problems: [...problems, ...findRepeats(people, rows)] };
}
