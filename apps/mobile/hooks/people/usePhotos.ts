import { useQuery } from '@tanstack/react-query';
import { photoEffects } from '@ttpm/domain/accounts/edits';
import { useAccount } from '@/hooks/account/useAccount';
import type { Collection } from '@/hooks/data/collection';
import { useWithUnsent } from '@/hooks/data/useEdits';
import { useRecords } from '@/hooks/data/useRecords';
import { useCan, useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { serverQuery } from '@/services/cache/queries';

const portraits: Collection<'GET /photos'> = {
  records: 'GET /photos',
  scope: 'orgId',
  follows: ['people'],
  order: () => 0,
};

/** A photo never changes under its id, so it is fetched once. */
function usePhoto(workspaceId: string, id: string | null | undefined): string | undefined {
  const query = serverQuery(workspaceId, 'GET /photos/:id', { id: id ?? '', workspaceId }, []);
  return useQuery({ ...query, enabled: Boolean(id), staleTime: 'static' }).data?.reply.uri;
}

/** Shows a change that is still unsent. */
export function useOwnPhoto(): string | undefined {
  const { id, photoId } = useAccount();
  return useWithUnsent(photoEffects, id)(usePhoto(id, photoId));
}

/** Nothing for a role that may not see colleagues, unless the employee is the user. */
export function useEmployeePhoto(employeeId: string): string | undefined {
  const workspace = useWorkspace();
  const isOwn = employeeId === workspace.employeeId;
  const { data } = useRecords(portraits, {}, { pageSize: 2000, enabled: useCan('seeColleagues') });
  const portrait = isOwn ? undefined : data?.find((found) => found.employeeId === employeeId);
  const [own, theirs] = [useOwnPhoto(), usePhoto(workspace.id, portrait?.id)];
  return isOwn ? own : theirs;
}
