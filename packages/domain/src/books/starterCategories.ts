import type { Language } from '../accounts/schemas';

/** The categories that every organization starts with. */
export const starterCategories = {
  invoicePayments: { kind: 'income', en: 'Invoice payments', ar: 'دفعات الفواتير' },
  sales: { kind: 'income', en: 'Sales', ar: 'المبيعات' },
  otherIncome: { kind: 'income', en: 'Other income', ar: 'إيرادات أخرى' },
  salaries: { kind: 'expense', en: 'Salaries', ar: 'الرواتب' },
  rent: { kind: 'expense', en: 'Rent', ar: 'الإيجار' },
  utilities: { kind: 'expense', en: 'Utilities', ar: 'الكهرباء والماء' },
  supplies: { kind: 'expense', en: 'Supplies', ar: 'المستلزمات' },
  transport: { kind: 'expense', en: 'Transport', ar: 'النقل' },
  otherExpenses: { kind: 'expense', en: 'Other expenses', ar: 'مصروفات أخرى' },
} as const;

export type Starter = keyof typeof starterCategories;
export const starters = Object.keys(starterCategories) as [Starter, ...Starter[]];

export interface NamedCategory {
  name: string;
  starter: Starter | null;
}

/** A starting category is named in its reader's language, until somebody renames it. */
export const categoryName = ({ name, starter }: NamedCategory, language: Language) =>
  starter ? starterCategories[starter][language] : name;

export const namesInEveryLanguage = (category: NamedCategory) => [
  categoryName(category, 'en'),
  categoryName(category, 'ar'),
];

export function renamed<Category extends NamedCategory>(category: Category, name = category.name) {
  return name === category.name ? category : { ...category, name, starter: null };
}
