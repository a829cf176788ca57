import { formatWhole } from '@ttpm/domain/money/format';
import { useTranslation } from 'react-i18next';
import { leftToRight } from '@/hooks/ui/useFormat';
import { useCashFlow } from './useCashFlow';
import { useCategories } from './useCategories';
import { useInvoices } from './useInvoices';
import { useSeller } from './useSeller';
import { useLastRate, useTransactions } from './useTransactions';
import { useUnbookedWages } from './useWages';

/** Keeps fetched what the lists and editors need offline. */
export function useBooksAhead(): void {
  useCategories();
  useTransactions({});
  useLastRate();
  useInvoices();
  useSeller();
  useUnbookedWages();
}

function useThisMonthFigure(side: 'expense' | 'net') {
  const { t } = useTranslation('books');
  const thisMonth = useCashFlow().data?.at(-1);
  const figure = thisMonth && formatWhole(thisMonth[side]);
  return {
    figure: figure?.startsWith('-') ? leftToRight(figure) : figure,
    caption: t(`tiles.${side}`),
  };
}

export const useSpentFigure = () => useThisMonthFigure('expense');

export const useNetFigure = () => useThisMonthFigure('net');

export function useOverdueFigure() {
  const { t } = useTranslation('books');
  const { data, hasMore } = useInvoices({ status: 'overdue' });
  return { figure: data && `${data.length}${hasMore ? '+' : ''}`, caption: t('tiles.overdue') };
}
