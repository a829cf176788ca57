// Finds the rows whose people are on the staff list already, so that nobody is added twice.
import { nameKey } from '@ttpm/domain/people/identity';
import type { ImportAnswers, ImportedPerson } from '@ttpm/domain/people/staffImport';
import type { ReadContext } from '../../http/context';
import { selectDirectory } from '../employees';

async function loadStaff(context: ReadContext) {
  const rows = await selectDirectory(context)
    .clearSelect()
    .select(['employees.name', 'status', 'inviteEmail', 'contactEmail', 'contactPhone', 'phone'])
    .execute();
  return rows.map((row) => ({
    name: row.name,
    key: nameKey(row.name),
    hasLeft: row.status === 'removed',
    email: row.inviteEmail || row.contactEmail,
    phone: row.contactPhone ?? row.phone,
  }));
}

type Staff = Awaited<ReturnType<typeof loadStaff>>[number];

/** Without its country code or leading zero, which people add and spreadsheets drop. */
const lineOf = (phone: string | null) => phone?.slice(-9);

const differ = (a?: string | null, b?: string | null) => Boolean(a && b && a !== b);

const samePhone = (row: ImportedPerson, one: Staff) =>
  row.phone !== null && lineOf(row.phone) === lineOf(one.phone);

const nothingDiffers = (row: ImportedPerson, one: Staff) =>
  !differ(row.email, one.email) && !differ(lineOf(row.phone), lineOf(one.phone));

/** Sets `listedAs`, surest matches first. Returns a row that only the importer can settle, if any. */
export async function markListed(
  context: ReadContext,
  people: ImportedPerson[],
  { namesakes }: ImportAnswers = {},
): Promise<ImportedPerson | undefined> {
  const staff = await loadStaff(context);
  const holders = new Map(staff.filter((one) => !one.hasLeft).map((one) => [one.email, one]));
  const unmatched = new Map<string, Set<Staff>>();
  for (const one of staff) unmatched.set(one.key, (unmatched.get(one.key) ?? new Set()).add(one));

  function match(row: ImportedPerson, one: Staff | undefined) {
    if (!one) return;
    row.listedAs = one.name;
    unmatched.get(one.key)?.delete(one);
  }
  for (const row of people) if (row.email) match(row, holders.get(row.email));

  const rows = people.map((row) => ({ row, sameName: unmatched.get(nameKey(row.name)) }));
  const tests = [samePhone, nothingDiffers, ...(namesakes === 'samePeople' ? [() => true] : [])];
  for (const isSame of tests) {
    for (const { row, sameName = [] } of rows) {
      if (!row.listedAs)
        match(
          row,
          [...sameName].find((one) => isSame(row, one)),
        );
    }
  }
  if (namesakes) return undefined;
  return rows.find(({ row, sameName }) => !row.listedAs && sameName?.size)?.row;
}
