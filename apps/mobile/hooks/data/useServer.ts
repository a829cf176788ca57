import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Area } from '@ttpm/domain/events';
import { api } from '@/services/api/api';
import { problemOf } from '@/services/api/ApiError';
import type { Key } from '@/services/cache/queryClient';

/** What a screen needs of any fetch. `QueryView` and `RecordList` draw its states. */
export interface Loaded<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

/** A cached copy outlives a failed fetch, unless the server said that it is forbidden or gone. */
export function isWithdrawn(error: unknown): boolean {
  return Boolean(error) && [403, 404].includes(problemOf(error).status);
}

export function toLoaded<Data>({ data, error, refetch }: UseQueryResult<Data>): Loaded<Data> {
  return { data: isWithdrawn(error) ? undefined : data, error, refetch };
}

interface ServerQuery {
  /** The workspace whose events it follows; the user's id for what belongs to the account. */
  workspaceId: string;
  path: string;
  params?: object;
  follows: Area[];
  enabled?: boolean;
}

/** Something that the server works out, such as a total. Cached, and fetched again as its areas change. */
export function useServer<Data>({
  workspaceId,
  path,
  params = {},
  follows,
  enabled,
}: ServerQuery): Loaded<Data> {
  const queryKey: Key = [workspaceId, path, params, follows];
  return toLoaded(useQuery({ queryKey, queryFn: () => api.call<Data>({ path, params }), enabled }));
}
