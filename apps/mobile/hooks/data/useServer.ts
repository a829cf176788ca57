import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Exactly, InputOf, ReadRoute, ReplyOf } from '@ttpm/domain/contract';
import { use } from 'react';
import { WorkspaceContext } from '@/hooks/workspaces/useWorkspace';
import { serverQuery, type Fetched } from '@/services/cache/queries';
import type { Followed } from '@/services/cache/queryClient';

/** What a screen needs of any fetch. `QueryView` and `RecordList` draw its states. */
export interface Loaded<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

export function toLoaded<Reply>({ data, error, refetch }: UseQueryResult<Fetched<Reply>>) {
  const loaded: Loaded<Reply> = { data: data?.reply, error, refetch };
  return { ...loaded, fetchedAt: data?.fetchedAt ?? 0 };
}

interface Options {
  follows: Followed[];
  /** The workspace whose events it follows, if not the open one; the user's id for the account's. */
  workspaceId?: string;
  enabled?: boolean;
}

/** Something that the server works out, such as a total. Cached, and fetched again as its areas change. */
export function useServer<Route extends ReadRoute, Given extends InputOf<Route>>(
  route: Route,
  input: Exactly<Given, InputOf<Route>>,
  { follows, workspaceId, enabled }: Options,
): Loaded<ReplyOf<Route>> & { fetchedAt: number } {
  const open = use(WorkspaceContext);
  const query = serverQuery<Route>(workspaceId ?? open?.id ?? '', route, input, follows);
  return toLoaded(useQuery({ ...query, enabled }));
}
