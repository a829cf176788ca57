import { categoryEffects } from '@ttpm/domain/books/edits';
import type { Category } from '@ttpm/domain/books/schemas';
import { categoryName } from '@ttpm/domain/books/starterCategories';
import { compareNames } from '@ttpm/domain/names';
import { useMemo } from 'react';
import type { Collection } from '@/hooks/data/collection';
import { useRecords } from '@/hooks/data/useRecords';
import { useIsRtl } from '@/hooks/ui/useIsRtl';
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

/** Named in the user's language. An edit starts from `stored`, so a translation is never a change. */
export interface ShownCategory extends Category {
  stored: Category;
}

/** Every category, archived ones included. */
export function useCategories() {
  const list = useRecords(categories, {}, { pageSize: 200, enabled: useCan('manageBooks') });
  const language = useIsRtl() ? 'ar' : 'en';
  const data = useMemo(
    (): ShownCategory[] | undefined =>
      list.data
        ?.map((stored) => ({ ...stored, stored, name: categoryName(stored, language) }))
        .sort(compareNames),
    [list.data, language],
  );
  return { ...list, data };
}

export function addCategory(fields: Pick<Category, 'orgId' | 'name' | 'kind'>): Edit {
  return { kind: 'createCategory', input: { ...fields, id: newId() }, label: fields.name };
}

export function changeCategory(
  { id, name, stored }: ShownCategory,
  changes: Partial<Pick<Category, 'name' | 'archived'>>,
): Edit {
  const label = changes.name ?? name;
  return { kind: 'changeCategory', input: { ...changes, id }, seen: stored, label };
}
