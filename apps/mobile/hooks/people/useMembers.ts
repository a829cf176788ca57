import { compareNames } from '@ttpm/domain/names';
import type { NewInvite, RoleChange } from '@ttpm/domain/organizations/schemas';
import type { Collection } from '@/hooks/data/collection';
import { useOnlineAction } from '@/hooks/data/useOnline';
import { useRecords } from '@/hooks/data/useRecords';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { currentLanguage } from '@/services/language/i18n';

const memberships: Collection<'GET /memberships'> = {
  records: 'GET /memberships',
  scope: 'orgId',
  follows: ['people'],
  order: compareNames,
};

export const useMembers = () => useRecords(memberships, {}, { pageSize: 200 });

/** Also sends a pending invite again. */
export function useInvite() {
  const { id: orgId } = useWorkspace();
  return useOnlineAction((call, invite: Pick<NewInvite, 'email' | 'name' | 'role'>) =>
    call('POST /invites', { ...invite, orgId, language: currentLanguage() }),
  );
}

export const useChangeRole = (id: string) =>
  useOnlineAction((call, change: RoleChange) => call('PATCH /memberships/:id', { ...change, id }));

export const useRemoveMember = (id: string) =>
  useOnlineAction((call) => call('DELETE /memberships/:id', { id }));

export function useTransferOwnership(membershipId: string) {
  const { id } = useWorkspace();
  return useOnlineAction((call) => call('POST /organizations/:id/transfer', { id, membershipId }));
}
