import { compareNames } from '@ttpm/domain/names';
import type { Collection } from '@/hooks/data/collection';
import { useRecords } from '@/hooks/data/useRecords';
import { useCan } from '@/hooks/workspaces/useWorkspace';

const people: Collection<'GET /people'> = {
  records: 'GET /people',
  scope: 'orgId',
  follows: ['people'],
  order: compareNames,
};

/** Every colleague, those who have left included. Never loads for a role that may not see them. */
export const usePeople = () =>
  useRecords(people, {}, { pageSize: 2000, enabled: useCan('seeColleagues') });
