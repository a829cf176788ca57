import type { Category } from '@ttpm/domain/books/schemas';
import { editsTo, type Collection } from '@/hooks/data/collection';
import { useRecords } from '@/hooks/data/useRecords';
import { useCan } from '@/hooks/workspaces/useWorkspace';

const categories: Collection<Category> = {
  path: '/categories',
  scope: 'orgId',
  areas: ['books'],
  follows: ['books'],
  compare: (a, b) => a.name.localeCompare(b.name),
  compares: ['name', 'archived'],
};

/** Every category, archived ones included. */
export const useCategories = () =>
  useRecords(categories, {}, { pageSize: 200, enabled: useCan('manageBooks') });

const edits = editsTo(categories);

export function addCategory(fields: Pick<Category, 'orgId' | 'name' | 'kind'>) {
  return edits.create(fields.name, fields, { ...fields, archived: false, builtIn: false });
}

export function changeCategory(seen: Category, changes: Partial<Category>) {
  return edits.update(changes.name ?? seen.name, seen, changes);
}
