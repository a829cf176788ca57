import { unbookedEffects } from '@ttpm/domain/books/edits';
import type { Wages, WagesBooking } from '@ttpm/domain/books/wages';
import { baseCurrency } from '@ttpm/domain/money/amounts';
import { useWithUnsent } from '@/hooks/data/useEdits';
import { useServer } from '@/hooks/data/useServer';
import { useCan, useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { newId } from '@/services/device/ids';
import type { Edit } from '@/services/queue/command';

export interface WagesMonth {
  month: string;
  /** One for each currency. */
  totals: Wages[];
}

/** The months that HR has sent and nobody has booked. */
export function useUnbookedWages(): WagesMonth[] {
  const { id: orgId } = useWorkspace();
  const enabled = useCan('manageBooks');
  const { data } = useServer('GET /wages', { orgId }, { follows: ['books'], enabled });
  const totals = useWithUnsent(unbookedEffects)(data?.items ?? []);
  return [...new Set(totals.map(({ month }) => month))].map((month) => ({
    month,
    totals: totals.filter((total) => total.month === month),
  }));
}

export function bookWages(
  label: string,
  { id, amount, currency }: Wages,
  booking: WagesBooking,
): Edit {
  const rateToBase = currency === baseCurrency ? undefined : booking.rateToBase;
  return {
    kind: 'bookWages',
    input: { ...booking, rateToBase, wagesId: id, id: newId() },
    shown: { type: 'expense', amount, currency },
    label,
  };
}
