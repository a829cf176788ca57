import { useQuery } from '@tanstack/react-query';
import type { Photo, Portrait } from '@ttpm/domain/people/schemas';
import { useAccount } from '@/hooks/account/useAccount';
import type { Collection } from '@/hooks/data/collection';
import { useRecords } from '@/hooks/data/useRecords';
import { useCan, useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { api } from '@/services/api/api';
import type { Key } from '@/services/cache/queryClient';
import { useQueue } from '@/stores/queue';

const portraits: Collection<Portrait> = {
  path: '/photos',
  scope: 'orgId',
  areas: ['people'],
  follows: ['people'],
  compare: () => 0,
};

/** A photo never changes under its id, so it is fetched once. */
function usePhoto(workspaceId: string, id: string | null | undefined): string | undefined {
  const path = `/photos/${id}`;
  const queryKey: Key = [workspaceId, path, {}, []];
  return useQuery({
    queryKey,
    queryFn: () => api.call<Photo>({ path, params: { workspaceId } }),
    enabled: Boolean(id),
    staleTime: 'static',
  }).data?.uri;
}

/** Shows a change that is still unsent. */
export function useOwnPhoto(): string | undefined {
  const { id, photoId } = useAccount();
  const stored = usePhoto(id, photoId);
  const unsent = useQueue(({ commands }) =>
    commands.findLast(({ path, problem }) => path === '/account/photo' && !problem),
  );
  if (!unsent) return stored;
  return unsent.body && `data:image/jpeg;base64,${String(unsent.body.base64)}`;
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
