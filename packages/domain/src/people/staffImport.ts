import { z } from 'zod';
import { currencyCode, id, text } from '../fields';
import { importFields, importLimits } from './importLimits';

const importField = z.enum(importFields);

/** What settles a list that can be read in more than one way. A preview's questions name these. */
const importAnswers = z
  .object({
    sheet: z.string().max(200),
    firstRowIs: z.enum(['headings', 'person']),
    dateOrder: z.enum(['dayFirst', 'monthFirst']),
    /** In an amount such as 600.000. */
    pointMarks: z.enum(['thousands', 'decimals']),
    /** For salaries that name none. */
    currency: currencyCode,
    /** For rows with the name of someone on the list, and another address or phone number. */
    namesakes: z.enum(['samePeople', 'newPeople']),
  })
  .partial();
export type ImportAnswers = z.infer<typeof importAnswers>;

export const staffImport = z.object({
  orgId: id,
  fileName: text(255),
  /** An .xlsx workbook, or text with commas, semicolons or tabs between its columns. */
  base64: z.base64(),
  dryRun: z.boolean().optional(),
  /** What each column holds, in place of what its heading says. Null leaves it out. */
  columns: z.array(importField.nullable()).max(importLimits.columns).optional(),
  skipRows: z.array(z.int32().min(1)).max(importLimits.people).optional(),
  answers: importAnswers.optional(),
});
export type StaffImport = z.infer<typeof staffImport>;

const importedPerson = z.object({
  row: z.number(),
  name: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
  jobTitle: z.string(),
  hireDate: z.string().nullable(),
  baseSalary: z.string().nullable(),
  salaryCurrency: z.string(),
  leaveBalances: z.object({ vacation: z.number(), sick: z.number() }),
  /** The name under which they are on the list already. Their record is left as it is. */
  listedAs: z.string().nullable(),
});
export type ImportedPerson = z.infer<typeof importedPerson>;

const importProblem = z.object({
  /** As the spreadsheet numbers it. */
  row: z.number(),
  /** The column's heading, or else its letter. Empty for a whole row. */
  column: z.string(),
  message: z.string(),
  code: z.string(),
  /** What the cell holds. */
  value: z.string(),
  /** Present when one of `answers` settles it, for every row at once. */
  question: z.object({ name: importAnswers.keyof(), options: z.array(z.string()) }).optional(),
});
export type ImportProblem = z.infer<typeof importProblem>;

export const importResult = z.object({
  people: z.array(importedPerson),
  /** The questions, then the first hundred of the rest. */
  problems: z.array(importProblem),
  problemCount: z.number(),
  columns: z.array(
    z.object({ heading: z.string(), example: z.string(), field: importField.nullable() }),
  ),
  /** How many people were stored. */
  added: z.number(),
});
export type ImportResult = z.infer<typeof importResult>;
