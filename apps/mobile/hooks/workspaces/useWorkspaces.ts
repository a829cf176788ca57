import { useQuery } from '@tanstack/react-query';
import type { Page } from '@ttpm/domain/fields';
import type { Membership, NewOrganization, Organization } from '@ttpm/domain/organizations/schemas';
import { useUserId } from '@/hooks/account/useAccount';
import { useOnlineAction } from '@/hooks/data/useOnline';
import { toLoaded, useServer } from '@/hooks/data/useServer';
import { workspacesQuery } from '@/services/cache/workspaces';

export const useWorkspaces = () => toLoaded(useQuery(workspacesQuery(useUserId())));

export const useOwnInvites = () =>
  useServer<Page<Membership>>({
    workspaceId: useUserId(),
    path: '/invites',
    follows: ['workspaces'],
  });

export const useAcceptInvite = () =>
  useOnlineAction<Membership, string>((id) => ({ method: 'POST', path: `/invites/${id}/accept` }));

export const useCreateOrganization = () =>
  useOnlineAction<Organization, NewOrganization>((body) => ({
    method: 'POST',
    path: '/organizations',
    body,
  }));
