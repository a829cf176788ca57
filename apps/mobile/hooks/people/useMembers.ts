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

export type InviteFields = Omit<NewInvite, 'orgId' | 'language'>;

/** Also corrects a pending invite, or sends it again. */
export function useInvite() {
  const { id: orgId } = useWorkspace();
  return useOnlineAction((call, invite: InviteFields) =>
    call('POST /invites', { ...invite, orgId, language: currentLanguage() }),
  );
}

export const useChangeRole = (id: string) =>
  useOnlineAction((call, change: RoleChange) => call('PATCH /memberships/:id', { ...change, id }));

export const useRemoveMember = (id: string) =>
  useOnlineAction((call, chosen: { lastDay?: string }) =>
    call('DELETE /memberships/:id', { ...chosen, id }),
  );

export function useLeaveOrganization() {
  const { id } = useWorkspace();
  return useOnlineAction((call) => call('POST /organizations/:id/leave', { id }));
}

export function useTransferOwnership(membershipId: string) {
  const { id } = useWorkspace();
  return useOnlineAction((call) => call('POST /organizations/:id/transfer', { id, membershipId }));
}
