import type { Organization } from '@ttpm/domain/organizations/schemas';
import { editsTo, type Collection } from '@/hooks/data/collection';
import { useEdits } from '@/hooks/data/useEdits';
import { useOnlineAction } from '@/hooks/data/useOnline';
import { useRecord } from '@/hooks/data/useRecords';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';

const organizations: Collection<Organization> = {
  path: '/organizations',
  scope: 'orgId',
  areas: ['workspaces'],
  follows: ['workspaces'],
  compare: () => 0,
  compares: ['name', 'localCurrency', 'timeZone', 'weekend', 'invoicePrefix'],
};

export const useOrganization = () => useRecord(organizations, useWorkspace().id);

export function useSaveOrganization() {
  const { submit } = useEdits();
  return (label: string, seen: Organization, values: Partial<Organization>) =>
    submit(editsTo(organizations).update(label, seen, values));
}

export function useDeleteOrganization() {
  const { id } = useWorkspace();
  return useOnlineAction(() => ({ method: 'DELETE', path: `/organizations/${id}` }));
}
