/**
 * What to print, in plain text. Nothing here is markup, so users' text needs no care.
 * A line break in any text starts a new line, which takes its own direction.
 */
export interface Printout {
  /** Names the file, such as `INV-0007`. */
  name: string;
  landscape?: boolean;
  /** These three head every page, with the page's number. */
  from: string;
  title: string;
  subtitle?: string;
  stamp?: { text: string; tone: 'good' | 'danger' | 'secondary' };
  /** Side by side above the table, on the first page. */
  parties?: Passage[];
  facts?: Fact[];
  /** Its head is repeated on each page. */
  table: Table;
  /** Below the table, on the last page. */
  totals?: Fact[];
  notes?: Passage[];
}

export interface Passage {
  label?: string;
  /** In bold, above the text. */
  name?: string;
  text?: string;
}

export interface Fact {
  label: string;
  value: string;
  strong?: boolean;
}

interface Column {
  title: string;
  /** Its width against the other columns'. */
  share: number;
  align?: 'center' | 'end';
}

interface Table {
  columns: Column[];
  rows: string[][];
  /** The least number of lines in a row, to leave room for a signature. */
  rowLines?: number;
  /** Draws lines between the columns too. */
  grid?: boolean;
}
