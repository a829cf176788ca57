import { organizationEffects } from '@ttpm/domain/organizations/edits';
import type { Organization, OrganizationChanges } from '@ttpm/domain/organizations/schemas';
import type { RecordSource } from '@/hooks/data/collection';
import { useEdits } from '@/hooks/data/useEdits';
import { useOnlineAction } from '@/hooks/data/useOnline';
import { useRecord } from '@/hooks/data/useRecord';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';

const organizations: RecordSource<'GET /organizations/:id'> = {
  one: 'GET /organizations/:id',
  records: 'GET /organizations/:id',
  follows: ['workspaces'],
  effects: organizationEffects,
};

export const useOrganization = () => useRecord(organizations, useWorkspace().id);

export function useSaveOrganization() {
  const { submit } = useEdits();
  return (label: string, seen: Organization, values: OrganizationChanges) =>
    submit({ kind: 'changeOrganization', input: { ...values, id: seen.id }, seen, label });
}

export function useDeleteOrganization() {
  const { id } = useWorkspace();
  return useOnlineAction((call) => call('DELETE /organizations/:id', { id }));
}
