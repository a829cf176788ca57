import { useQuery } from '@tanstack/react-query';
import type { NewOrganization } from '@ttpm/domain/organizations/schemas';
import { useUserId } from '@/hooks/account/useAccount';
import { useOnlineAction } from '@/hooks/data/useOnline';
import { toLoaded, useServer } from '@/hooks/data/useServer';
import { workspacesQuery } from '@/services/cache/workspaces';

export function useWorkspaces() {
  const query = toLoaded(useQuery(workspacesQuery(useUserId())));
  return { ...query, data: query.data?.items };
}

export const useOwnInvites = () =>
  useServer('GET /invites', {}, { workspaceId: useUserId(), follows: ['workspaces'] });

export const useAcceptInvite = () =>
  useOnlineAction((call, id: string) => call('POST /invites/:id/accept', { id }));

export const useDeclineInvite = () =>
  useOnlineAction((call, id: string) => call('POST /invites/:id/decline', { id }));

export const useCreateOrganization = () =>
  useOnlineAction((call, organization: NewOrganization) =>
    call('POST /organizations', organization),
  );
