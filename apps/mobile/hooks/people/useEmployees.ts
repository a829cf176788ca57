import { compareNames } from '@ttpm/domain/names';
import { employeeEffects } from '@ttpm/domain/people/edits';
import {
  directoryEntrySchema,
  type DirectoryEntry,
  type Employee,
  type EmployeeChanges,
  type NewEmployee,
} from '@ttpm/domain/people/schemas';
import { matchesSearch } from '@ttpm/domain/text';
import type { Collection, RecordSource } from '@/hooks/data/collection';
import { useEdits } from '@/hooks/data/useEdits';
import { useOnlineAction } from '@/hooks/data/useOnline';
import { useRecord } from '@/hooks/data/useRecord';
import { useRecords, type LoadedList } from '@/hooks/data/useRecords';
import type { Loaded } from '@/hooks/data/useServer';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';

const hasLeft = ({ status }: Employee) => Number(status === 'removed');

const employee: RecordSource<'GET /employees/:id'> = {
  one: 'GET /employees/:id',
  records: 'GET /employees',
  follows: ['people', 'leave'],
  effects: employeeEffects<Employee>(),
};

const directory: Collection<'GET /employees'> = {
  records: 'GET /employees',
  scope: 'orgId',
  follows: employee.follows,
  order: (a, b) => hasLeft(a) - hasLeft(b) || compareNames(a, b),
  effects: employeeEffects<DirectoryEntry>(),
};

/** The directory is fetched whole, so that searching it works offline. */
export function useDirectory(search: string): LoadedList<DirectoryEntry> {
  const list = useRecords(directory, {}, { pageSize: 2000 });
  if (!search) return list;
  const data = list.data?.filter(({ name, jobTitle, email, phone }) =>
    matchesSearch([name, jobTitle, email, phone].join(' '), search),
  );
  return { ...list, data };
}

/** One's own record, which holds no pay unless the role may see it. */
export const useOwnEmployee = (id: string) => useRecord(employee, id);

/** A record as HR gets it, with every field. */
export function useDirectoryEntry(id: string): Loaded<DirectoryEntry> {
  const query = useRecord(employee, id);
  return { ...query, data: directoryEntrySchema.safeParse(query.data).data };
}

export function useSaveEmployee() {
  const { submit } = useEdits();
  return (label: string, seen: DirectoryEntry, values: EmployeeChanges) =>
    submit({ kind: 'changeEmployee', input: { ...values, id: seen.id }, seen, label });
}

export function useAddEmployee() {
  const { id: orgId } = useWorkspace();
  return useOnlineAction((call, person: Omit<NewEmployee, 'orgId'>) =>
    call('POST /employees', { ...person, orgId }),
  );
}

export const useBringBack = (id: string) =>
  useOnlineAction((call) => call('POST /employees/:id/return', { id }));

export const useDeleteEmployee = (id: string) =>
  useOnlineAction((call) => call('DELETE /employees/:id', { id }));
