import { queryOptions } from '@tanstack/react-query';
import { api } from '@/services/api/api';
import { nextMoment } from './moments';
import { serverQuery } from './queries';
import { queryClient } from './queryClient';

/** The user's workspaces. Fetching them drops what was cached under a role that they no longer hold. */
export function workspacesQuery(userId: string) {
  const query = serverQuery(userId, 'GET /workspaces', {}, ['workspaces']);
  return queryOptions({
    ...query,
    async queryFn() {
      const fetched = { fetchedAt: nextMoment(), reply: await api.call('GET /workspaces') };
      for (const { id, role } of queryClient.getQueryData(query.queryKey)?.reply.items ?? []) {
        const now = fetched.reply.items.find((workspace) => workspace.id === id);
        if (!now) queryClient.removeQueries({ queryKey: [id] });
        else if (now.role !== role) void queryClient.resetQueries({ queryKey: [id] });
      }
      return fetched;
    },
  });
}
