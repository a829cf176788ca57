// Reads one row's cells as a person. What cannot be read becomes a problem, and never a guess.
import { phone } from '@ttpm/domain/accounts/schemas';
import { email, text } from '@ttpm/domain/fields';
import { baseCurrency, roundMoney } from '@ttpm/domain/money/amounts';
import { positive, readAmount, readDecimal } from '@ttpm/domain/money/reading';
import type { ImportField } from '@ttpm/domain/people/importLimits';
import type { ImportAnswers, ImportedPerson, ImportProblem } from '@ttpm/domain/people/staffImport';
import { foldForSearch } from '@ttpm/domain/text';
import Big from 'big.js';
import type { z } from 'zod';
import { currencyInHeading, readCurrency } from './currencies';
import { readDate } from './dates';
import { problemAt, questionAt, type Place } from './problems';

export interface Reading {
  today: string;
  localCurrency: string;
  /** The importer's, and those that the list itself gives away. */
  answers: ImportAnswers;
  problems: ImportProblem[];
}

export type Cells = (field: ImportField) => Place;

const label = text(100);

function report({ problems }: Reading, cell: Place, code: string): undefined {
  problems.push(problemAt(cell, code));
}

function parsed(reading: Reading, cell: Place, schema: z.ZodType<string>): string | undefined {
  if (!cell.value) return undefined;
  const { data, error } = schema.safeParse(cell.value);
  return data ?? report(reading, cell, error?.issues[0]?.message ?? 'malformed');
}

function readLabel(reading: Reading, cell: Place): string {
  if (/\?\?|\ufffd/.test(cell.value)) report(reading, cell, 'lost_letters');
  else if (/\p{Cc}/u.test(cell.value)) report(reading, cell, 'bad_character');
  else return parsed(reading, cell, label) ?? '';
  return '';
}

function readName(reading: Reading, cell: Place): string {
  if (/[\p{L}?\ufffd]/u.test(cell.value)) return readLabel(reading, cell);
  return report(reading, cell, cell.value ? 'not_a_name' : 'required') ?? '';
}

function readHireDate(reading: Reading, cell: Place): string | undefined {
  if (!cell.value) return undefined;
  const readings = readDate(cell.value, reading.today);
  if (!readings.dayFirst) return report(reading, cell, 'not_a_date');
  if (readings.dayFirst === readings.monthFirst) return readings.dayFirst;
  if (reading.answers.dateOrder) return readings[reading.answers.dateOrder];
  reading.problems.push(questionAt(cell, 'dateOrder', ['dayFirst', 'monthFirst']));
  return undefined;
}

/** A number with whatever words or signs stand around it. */
function splitNumber(typed: string) {
  const [, before = '', number = '', after = ''] =
    /^(\D*?)(-?\d(?:.*\d)?)(\D*)$/.exec(foldForSearch(typed.slice(0, 100))) ?? [];
  const isExponent = /^\d(\.\d+)?e[+-]?\d\d?$/.test(number);
  return {
    number: isExponent ? new Big(number).toFixed() : number,
    words: [before.trim(), after.trim()].filter(Boolean),
  };
}

function readDays(reading: Reading, cell: Place): number {
  if (!cell.value) return 0;
  const { number, words } = splitNumber(cell.value);
  const { value } = readDecimal(number, 0);
  const areDays = words.every((word) => /^(d|days?|يوما?|ايام)$/.test(word));
  if (value && value.length <= 3 && areDays) return Number(value);
  return report(reading, cell, 'not_whole_days') ?? 0;
}

/** The amount's own currency or that of the column beside it, else the heading's, else the answer. */
function readSalaryCurrency(reading: Reading, cells: Cells, words: string[]): string | undefined {
  const { localCurrency, answers } = reading;
  const [amount, beside] = [cells('baseSalary'), cells('salaryCurrency')];
  const inAmount = words.map((word) => readCurrency(word, localCurrency));
  if (inAmount.includes(undefined)) return report(reading, amount, 'not_a_number');
  const named = new Set(inAmount);
  if (beside.value) named.add(readCurrency(beside.value, localCurrency) ?? beside.value);
  if (named.size > 1) return report(reading, amount, 'two_currencies');

  const allowed = [...new Set([localCurrency, baseCurrency])];
  const [currency = currencyInHeading(amount.column, localCurrency) ?? answers.currency] = named;
  if (!currency && allowed.length === 1) return baseCurrency;
  if (!currency) return void reading.problems.push(questionAt(amount, 'currency', allowed));
  if (allowed.includes(currency)) return currency;
  return report(reading, beside.value ? beside : amount, `other_currency:${localCurrency}`);
}

function readSalary(reading: Reading, cells: Cells) {
  const cell = cells('baseSalary');
  const { number, words } = splitNumber(cell.value);
  if (!cell.value || (words.length === 0 && readDecimal(number, 0).value === '0')) return undefined;
  if (!number) return report(reading, cell, 'not_a_number');
  const salaryCurrency = readSalaryCurrency(reading, cells, words);
  if (!salaryCurrency) return undefined;

  let amount = positive(readAmount(number, salaryCurrency));
  if (amount.problem === 'ambiguous_amount') {
    const { pointMarks } = reading.answers;
    if (!pointMarks) {
      return void reading.problems.push(questionAt(cell, 'pointMarks', ['thousands', 'decimals']));
    }
    const plain = pointMarks === 'thousands' ? number.replace(/\D/, '') : `${number}0`;
    amount = readAmount(plain, salaryCurrency);
  }
  if (amount.problem !== undefined) return report(reading, cell, amount.problem);
  return { baseSalary: roundMoney(amount.value, salaryCurrency), salaryCurrency };
}

export function readPerson(reading: Reading, cells: Cells): ImportedPerson {
  const given = cells('name');
  const fullName = { ...given, value: `${given.value} ${cells('familyName').value}`.trim() };
  // An apostrophe is how a spreadsheet's user keeps the zero at the start of a number.
  const phoneCell = { ...cells('phone'), value: cells('phone').value.replace(/^'|\.0$/g, '') };
  return {
    row: given.row,
    name: readName(reading, fullName),
    email: parsed(reading, cells('email'), email) ?? '',
    phone: parsed(reading, phoneCell, phone) || null,
    jobTitle: readLabel(reading, cells('jobTitle')),
    hireDate: readHireDate(reading, cells('hireDate')) ?? null,
    ...(readSalary(reading, cells) ?? { baseSalary: null, salaryCurrency: baseCurrency }),
    leaveBalances: {
      vacation: readDays(reading, cells('vacationDays')),
      sick: readDays(reading, cells('sickDays')),
    },
    listedAs: null,
  };
}
