import { queryOptions } from '@tanstack/react-query';
import type { Page } from '@ttpm/domain/fields';
import type { Workspace } from '@ttpm/domain/organizations/schemas';
import { api } from '@/services/api/api';
import { queryClient, type Key } from './queryClient';

/** The user's workspaces. Fetching them drops what was cached under a role that they no longer hold. */
export function workspacesQuery(userId: string) {
  const queryKey: Key = [userId, '/workspaces', {}, ['workspaces']];
  return queryOptions({
    queryKey,
    async queryFn() {
      const { items } = await api.call<Page<Workspace>>({ path: '/workspaces' });
      for (const { id, role } of queryClient.getQueryData<Workspace[]>(queryKey) ?? []) {
        const now = items.find((workspace) => workspace.id === id);
        if (!now) queryClient.removeQueries({ queryKey: [id] });
        else if (now.role !== role) void queryClient.resetQueries({ queryKey: [id] });
      }
      return items;
    },
  });
}
