import type { Membership, NewInvite, RoleChange } from '@ttpm/domain/organizations/schemas';
import type { Collection } from '@/hooks/data/collection';
import { useOnlineAction } from '@/hooks/data/useOnline';
import { useRecords } from '@/hooks/data/useRecords';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { currentLanguage } from '@/services/language/i18n';

const memberships: Collection<Membership> = {
  path: '/memberships',
  scope: 'orgId',
  areas: ['people'],
  follows: ['people'],
  compare: (a, b) => a.name.localeCompare(b.name),
};

export const useMembers = () => useRecords(memberships, {}, { pageSize: 200 });

/** Also sends a pending invite again. */
export function useInvite() {
  const { id: orgId } = useWorkspace();
  return useOnlineAction((invite: Pick<NewInvite, 'email' | 'name' | 'role'>) => ({
    method: 'POST',
    path: '/invites',
    body: { ...invite, orgId, language: currentLanguage() },
  }));
}

export const useChangeRole = (id: string) =>
  useOnlineAction((body: RoleChange) => ({ method: 'PATCH', path: `/memberships/${id}`, body }));

export const useRemoveMember = (id: string) =>
  useOnlineAction(() => ({ method: 'DELETE', path: `/memberships/${id}` }));

export function useTransferOwnership(membershipId: string) {
  const { id } = useWorkspace();
  return useOnlineAction(() => ({
    method: 'POST',
    path: `/organizations/${id}/transfer`,
    body: { membershipId },
  }));
}
