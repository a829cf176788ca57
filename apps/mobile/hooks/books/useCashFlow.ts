import { spanAround } from '@ttpm/domain/books/cashFlow';
import type { CashFlowMonth } from '@ttpm/domain/books/schemas';
import { monthOf } from '@ttpm/domain/calendar';
import { useServer, type Loaded } from '@/hooks/data/useServer';
import { useFormat } from '@/hooks/ui/useFormat';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';

/** The six months that the chart shows for a chosen month; by default, those that end with this one. */
export function useCashFlow(month?: string): Loaded<CashFlowMonth[]> {
  const { id } = useWorkspace();
  const thisMonth = monthOf(useFormat().today());
  const query = useServer(
    'GET /cash-flow',
    { orgId: id, ...spanAround(month ?? thisMonth, thisMonth) },
    { follows: ['books'] },
  );
  return { ...query, data: query.data?.items };
}
