import { Refusal } from '../refusal';

export const importLimits = { people: 2000, columns: 100, fileMb: 2, unpackedMb: 20 };

export const maxImportBytes = importLimits.fileMb * 2 ** 20;

export function fileTooLarge() {
  const { fileMb, unpackedMb } = importLimits;
  const message = `A list is at most ${fileMb} MB, or ${unpackedMb} MB unpacked. Save the staff sheet alone.`;
  return new Refusal('file_too_large', message, { fileMb, unpackedMb });
}

export function tooManyPeople() {
  const most = importLimits.people;
  return new Refusal('too_many_people', `A list has at most ${most} people. Split it.`, { most });
}

/** What a column can hold. Several may hold parts of the name, and `familyName` goes last. */
export const importFields = [
  'name',
  'familyName',
  'email',
  'phone',
  'jobTitle',
  'hireDate',
  'baseSalary',
  'salaryCurrency',
  'vacationDays',
  'sickDays',
] as const;
export type ImportField = (typeof importFields)[number];
