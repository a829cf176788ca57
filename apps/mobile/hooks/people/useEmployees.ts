import type { DirectoryEntry, Employee } from '@ttpm/domain/people/schemas';
import { matchesSearch } from '@ttpm/domain/text';
import { editsTo, type Collection } from '@/hooks/data/collection';
import { useEdits } from '@/hooks/data/useEdits';
import { useRecord, useRecords, type LoadedList } from '@/hooks/data/useRecords';
import type { Loaded } from '@/hooks/data/useServer';

const hasLeft = ({ status }: Employee) => Number(status === 'removed');

const employees: Collection<DirectoryEntry> = {
  path: '/employees',
  scope: 'orgId',
  areas: ['people', 'leave', 'payroll'],
  follows: ['people', 'leave'],
  compare: (a, b) => hasLeft(a) - hasLeft(b) || a.name.localeCompare(b.name),
  compares: ['name', 'jobTitle', 'hireDate', 'baseSalary', 'salaryCurrency', 'leaveBalances'],
};

/** The directory is fetched whole, so that searching it works offline. */
export function useDirectory(search: string): LoadedList<DirectoryEntry> {
  const list = useRecords(employees, {}, { pageSize: 2000 });
  const data = list.data?.filter(({ name, jobTitle, email, phone }) =>
    matchesSearch([name, jobTitle, email, phone].join(' '), search),
  );
  return { ...list, data };
}

export const useDirectoryEntry = (id: string) => useRecord(employees, id);

/** One's own record, which holds no pay unless the role may see it. */
export const useOwnEmployee = (id: string): Loaded<Employee> => useRecord(employees, id);

export function useSaveEmployee() {
  const { submit } = useEdits();
  return (label: string, seen: DirectoryEntry, values: Partial<DirectoryEntry>) => {
    const edit = editsTo(employees).update(label, seen, values);
    if (!edit.body?.leaveBalances) return submit(edit);
    // Keeping one's own version in a conflict must not write back the balance that was left alone.
    const changed = (['vacation', 'sick'] as const)
      .map((type) => [type, values.leaveBalances?.[type]] as const)
      .filter(([type, days]) => days !== seen.leaveBalances[type]);
    return submit({ ...edit, body: { ...edit.body, leaveBalances: Object.fromEntries(changed) } });
  };
}
