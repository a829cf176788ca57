import type { DirectoryEntry } from '@ttpm/domain/people/schemas';
import { Refusal } from '@ttpm/domain/refusal';

export function checkSalary(
  { baseSalary, salaryCurrency }: Pick<DirectoryEntry, 'baseSalary' | 'salaryCurrency'>,
  localCurrency: string,
): string | null {
  if (salaryCurrency !== 'USD' && salaryCurrency !== localCurrency) {
    throw new Refusal('currency_not_used', `A salary is in USD or ${localCurrency}.`);
  }
  return baseSalary;
}
