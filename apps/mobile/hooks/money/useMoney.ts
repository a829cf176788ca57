import type { Language } from '@ttpm/domain/accounts/schemas';
import { formatAmount } from '@ttpm/domain/money/format';
import { useMemo } from 'react';
import { leftToRight } from '@/hooks/ui/useFormat';
import { useIsRtl } from '@/hooks/ui/useIsRtl';
import { i18n } from '@/services/language/i18n';

export function createMoney(language: Language) {
  const currency = (code: string) =>
    i18n.t(`money:values.currency.${code}`, { lng: language, defaultValue: code });
  const amount = (value: string, code: string) =>
    language === 'ar' ? leftToRight(formatAmount(value, code)) : formatAmount(value, code);
  return {
    /** A currency's label. */
    currency,
    /** `1,250.00` */
    amount,
    /** `1,250.00 USD` */
    show: (value: string, code: string) => `${amount(value, code)} ${currency(code)}`,
  };
}

export type Money = ReturnType<typeof createMoney>;

/** Amounts in the user's language, always with Latin digits. */
export function useMoney(): Money {
  const language = useIsRtl() ? 'ar' : 'en';
  return useMemo(() => createMoney(language), [language]);
}
