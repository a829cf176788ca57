import { categoryEffects } from '@ttpm/domain/books/edits';
import type { Category } from '@ttpm/domain/books/schemas';
import { compareNames } from '@ttpm/domain/names';
import type { Collection } from '@/hooks/data/collection';
import { useRecords } from '@/hooks/data/useRecords';
import { useCan } from '@/hooks/workspaces/useWorkspace';
import { newId } from '@/services/device/ids';
import type { Edit } from '@/services/queue/command';

const categories: Collection<'GET /categories'> = {
  records: 'GET /categories',
  scope: 'orgId',
  follows: ['books'],
  order: compareNames,
  effects: categoryEffects,
};

/** Every category, archived ones included. */
export const useCategories = () =>
  useRecords(categories, {}, { pageSize: 200, enabled: useCan('manageBooks') });

export function addCategory(fields: Pick<Category, 'orgId' | 'name' | 'kind'>): Edit {
  return { kind: 'createCategory', input: { ...fields, id: newId() }, label: fields.name };
}

export function changeCategory(
  seen: Category,
  changes: Partial<Pick<Category, 'name' | 'archived'>>,
): Edit {
  const label = changes.name ?? seen.name;
  return { kind: 'changeCategory', input: { ...changes, id: seen.id }, seen, label };
}
