import { randomUUID } from 'node:crypto';
import type { Language } from '@ttpm/domain/accounts/schemas';
import type { Sql } from '../database/database';

/** The first is the built-in one, which takes invoice payments. */
const starters = [
  { kind: 'income', en: 'Invoice payments', ar: 'دفعات الفواتير' },
  { kind: 'income', en: 'Sales', ar: 'المبيعات' },
  { kind: 'income', en: 'Other income', ar: 'إيرادات أخرى' },
  { kind: 'expense', en: 'Salaries', ar: 'الرواتب' },
  { kind: 'expense', en: 'Rent', ar: 'الإيجار' },
  { kind: 'expense', en: 'Utilities', ar: 'الكهرباء والماء' },
  { kind: 'expense', en: 'Supplies', ar: 'المستلزمات' },
  { kind: 'expense', en: 'Transport', ar: 'النقل' },
  { kind: 'expense', en: 'Other expenses', ar: 'مصروفات أخرى' },
] as const;

export async function addStarterCategories(
  db: Sql,
  orgId: string,
  language: Language = 'en',
): Promise<void> {
  const rows = starters.map((starter, index) => ({
    id: randomUUID(),
    orgId,
    name: starter[language],
    kind: starter.kind,
    archived: 0,
    builtIn: Number(index === 0),
    version: 1,
  }));
  await db.insertInto('categories').values(rows).execute();
}
