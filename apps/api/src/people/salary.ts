import { amountIn, baseCurrency } from '@ttpm/domain/money/amounts';
import type { DirectoryEntry } from '@ttpm/domain/people/schemas';
import { Refusal } from '@ttpm/domain/refusal';

/** The salary as it is stored, once it fits its currency and that is one of the organization's. */
export function checkSalary(
  { baseSalary, salaryCurrency }: Pick<DirectoryEntry, 'baseSalary' | 'salaryCurrency'>,
  localCurrency: string,
): string | null {
  if (salaryCurrency !== baseCurrency && salaryCurrency !== localCurrency) {
    throw new Refusal('salary_currency', `A salary is in USD or ${localCurrency}.`, {
      localCurrency,
    });
  }
  return baseSalary && amountIn(baseSalary, salaryCurrency);
}
