import type { Person } from '@ttpm/domain/organizations/schemas';
import type { Collection } from '@/hooks/data/collection';
import { useRecords } from '@/hooks/data/useRecords';
import { useCan } from '@/hooks/workspaces/useWorkspace';

const people: Collection<Person> = {
  path: '/people',
  scope: 'orgId',
  areas: ['people'],
  follows: ['people'],
  compare: (a, b) => a.name.localeCompare(b.name),
};

/** Every colleague, those who have left included. Never loads for a role that may not see them. */
export const usePeople = () =>
  useRecords(people, {}, { pageSize: 2000, enabled: useCan('seeColleagues') });
