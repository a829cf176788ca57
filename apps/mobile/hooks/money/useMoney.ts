import { formatAmount } from '@ttpm/domain/money/format';
import { useMemo } from 'react';
import { leftToRight } from '@/hooks/ui/useFormat';
import { useIsRtl } from '@/hooks/ui/useIsRtl';
import { lookUp } from '@/services/language/i18n';

function createMoney(isRtl: boolean) {
  const currency = (code: string) => lookUp(`values.currency.${code}`, code);
  const amount = (value: string, code: string) =>
    isRtl ? leftToRight(formatAmount(value, code)) : formatAmount(value, code);
  return {
    /** A currency's label in the user's language. */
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
  const isRtl = useIsRtl();
  return useMemo(() => createMoney(isRtl), [isRtl]);
}
