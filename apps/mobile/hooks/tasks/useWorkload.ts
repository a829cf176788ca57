import type { Workload } from '@ttpm/domain/tasks/schemas';
import { useMemo } from 'react';
import { useServer, type Loaded } from '@/hooks/data/useServer';
import { useCan, useWorkspace } from '@/hooks/workspaces/useWorkspace';

/** The busiest first, and the unassigned last. Below manager it holds only the user's own row. */
export function useWorkload(): Loaded<Workload[]> {
  const { id } = useWorkspace();
  const query = useServer(
    'GET /workload',
    { orgId: id },
    { follows: ['tasks', 'people'], enabled: useCan('ownRecords') },
  );
  const items = query.data?.items;
  const data = useMemo(() => {
    const rank = ({ employeeId, open }: Workload) => (employeeId ? open : -1);
    return items && [...items].sort((a, b) => rank(b) - rank(a));
  }, [items]);
  return { ...query, data };
}

type Count = 'open' | 'inProgress' | 'overdue' | 'stuck' | 'doneInLastWeek';

export const totalOf = (loads: Workload[], count: Count) =>
  loads.reduce((total, load) => total + load[count], 0);
