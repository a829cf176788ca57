import type { ImportProblem } from '@ttpm/domain/people/staffImport';

/** The app translates the codes. A code may end in a limit, as `too_long:100` does. */
const messages: Record<string, string> = {
  no_people: 'The list has nobody in it.',
  no_name_column: 'No column holds the names. Say which one does.',
  two_columns: 'Another column holds the same thing. Leave one of them out.',
  open_quote: 'A quotation mark is opened and never closed.',
  extra_cells: 'This row has more cells than there are headings. Put text with commas in quotes.',
  required: 'The name is missing.',
  not_a_name: 'A name needs letters.',
  too_long: 'This is too long.',
  bad_character: 'This holds a character that cannot be stored.',
  lost_letters: 'The letters were lost when the file was saved. Save it as .xlsx or as CSV UTF-8.',
  not_an_email: 'This is not an e-mail address.',
  not_a_phone: 'This is not a phone number.',
  not_a_date: 'This is not a date. Write it as 2022-10-23.',
  not_a_number: 'This is not a number.',
  not_positive: 'This must be above zero, or empty.',
  negative: 'This cannot be below zero.',
  whole_units: 'This currency has no decimals.',
  too_many_decimals: 'This has too many decimals.',
  too_many_digits: 'This has too many digits.',
  not_whole_days: 'This is not whole days, from 0 to 999.',
  other_currency: "A salary is in USD or the organization's own currency.",
  two_currencies: 'The salary names two different currencies.',
  same_address: 'An earlier row has the same address.',
  same_person: 'An earlier row has the same person.',
  sheet: 'Several sheets look like staff lists. Which one is meant?',
  firstRowIs: 'No heading was recognized. Does the first row hold headings, or a person?',
  dateOrder: 'This date reads both ways. Does the day or the month come first?',
  pointMarks: 'Does the point in this amount mark thousands or decimals?',
  currency: 'Which currency are the salaries in?',
  namesakes: 'Someone on the list has this name, with other details. Is it the same person?',
};

export type Place = Pick<ImportProblem, 'row' | 'column' | 'value'>;

export function problemAt({ row, column, value }: Place, code: string): ImportProblem {
  const shown = value.slice(0, 100);
  const where = [`Row ${row}`, column, shown && `"${shown}"`].filter(Boolean).join(', ');
  const fault = messages[code.replace(/:.*/, '')] ?? 'This cannot be read.';
  return { row, column, value: shown, code, message: `${where}: ${fault}` };
}

type Question = NonNullable<ImportProblem['question']>;

export const questionAt = (place: Place, name: Question['name'], options: string[]) => ({
  ...problemAt(place, name),
  question: { name, options },
});

export const wholeRow = (row: number): Place => ({ row, column: '', value: '' });
