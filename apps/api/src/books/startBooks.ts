import { randomUUID } from 'node:crypto';
import type { Language } from '@ttpm/domain/accounts/schemas';
import { starterCategories, starters } from '@ttpm/domain/books/starterCategories';
import type { Sql } from '../database/database';

/** Gives a new organization its starting categories, and blank details for its invoices. */
export async function startBooks(db: Sql, orgId: string, language: Language = 'en'): Promise<void> {
  const categories = starters.map((starter) => ({
    id: randomUUID(),
    orgId,
    name: starterCategories[starter][language],
    starter,
    kind: starterCategories[starter].kind,
    archived: 0,
    builtIn: Number(starter === 'invoicePayments'),
    version: 1,
  }));
  await db.insertInto('categories').values(categories).execute();
  await db
    .insertInto('sellers')
    .values({ id: randomUUID(), orgId, address: '', phone: '', paymentDetails: '', version: 1 })
    .execute();
}
