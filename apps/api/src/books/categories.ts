import type { Category, CategoryChanges, NewCategory } from '@ttpm/domain/books/schemas';
import { renamed } from '@ttpm/domain/books/starterCategories';
import type { Page, PageQuery } from '@ttpm/domain/fields';
import { Refusal } from '@ttpm/domain/refusal';
import { claimId } from '../database/ids';
import { mapPage, readPage } from '../database/paging';
import type { ReadContext, WriteContext } from '../http/context';
import { checkVersion } from '../http/errors';
import type { BooksTables } from './tables';

/** They all fit on one page, so the app can offer every one of them offline. */
const maxCategories = 200;

const ownCategories = ({ db, actor }: ReadContext) =>
  db.selectFrom('categories').where('orgId', '=', actor.workspaceId);

function toCategory(row: BooksTables['categories']): Category {
  return { ...row, archived: row.archived === 1, builtIn: row.builtIn === 1 };
}

export async function listCategories(
  context: ReadContext,
  page: PageQuery,
): Promise<Page<Category>> {
  const rows = ownCategories(context).selectAll();
  return mapPage(await readPage(rows, page, ['name', 'id']), toCategory);
}

export async function readAllCategories(context: ReadContext): Promise<Category[]> {
  return (await ownCategories(context).selectAll().execute()).map(toCategory);
}

/** A category of the caller's organization. */
export async function readCategory(context: ReadContext, id: string): Promise<Category> {
  const row = await ownCategories(context).selectAll().where('id', '=', id).executeTakeFirst();
  if (!row) throw new Refusal('unknown_category', 'This organization has no such category.');
  return toCategory(row);
}

export function readPaymentCategory(context: ReadContext): Promise<{ id: string }> {
  return ownCategories(context).select('id').where('builtIn', '=', 1).executeTakeFirstOrThrow();
}

export async function createCategory(context: WriteContext, input: NewCategory): Promise<Category> {
  const existing = await ownCategories(context).select('id').execute();
  if (existing.length >= maxCategories) {
    throw new Refusal('too_many_categories', `There can be at most ${maxCategories} categories.`, {
      most: maxCategories,
    });
  }
  const id = await claimId(context.db, 'categories', input.id);
  const row = { ...input, id, starter: null, archived: 0, builtIn: 0, version: 1 };
  await context.db.insertInto('categories').values(row).execute();
  return toCategory(row);
}

export async function updateCategory(
  context: WriteContext,
  { id, version, ...changes }: CategoryChanges & { id: string },
): Promise<Category> {
  const current = await readCategory(context, id);
  checkVersion(current, version);
  const next = { ...renamed(current, changes.name), ...changes, version: current.version + 1 };
  if (next.builtIn && next.archived) {
    throw new Refusal('category_built_in', 'Invoice payments need this category.');
  }
  await context.db
    .updateTable('categories')
    .set({
      name: next.name,
      starter: next.starter,
      archived: Number(next.archived),
      version: next.version,
    })
    .where('id', '=', id)
    .execute();
  return next;
}
