import { useQuery } from '@tanstack/react-query';
import type { ReadRouteFor, ReplyOf } from '@ttpm/domain/contract';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { ApiError, isWithdrawn } from '@/services/api/ApiError';
import type { Stored } from '@/services/cache/overlay';
import { recordQuery } from '@/services/cache/queries';
import { findCached } from '@/services/cache/records';
import { withUnsent } from '@/services/queue/effects';
import { idsCreatedBy } from '@/services/queue/order';
import type { RecordSource } from './collection';
import { usePendingEdits } from './useEdits';
import { useRecent } from './useRecent';
import type { Loaded } from './useServer';

const noEffects = {};
const gone = new ApiError({ status: 404, code: 'not_found', message: 'That record is gone.' });

/** One record by its id, shown at once from any cached list that holds it. */
export function useRecord<One extends ReadRouteFor<Stored> & `${string}/:id`>(
  source: RecordSource<One>,
  id: string,
): Loaded<ReplyOf<One>> {
  const { id: workspaceId, timeZone } = useWorkspace();
  const { one, records, effects = noEffects } = source;
  const recent = useRecent(workspaceId, records);
  const edits = usePendingEdits(effects);
  const isUnsent = edits.some((edit) => idsCreatedBy(edit).includes(id));
  const query = recordQuery(source, workspaceId, id);
  const { data, error, refetch } = useQuery({ ...query, enabled: !isUnsent });

  // A record that arrives after it was refused has been handed back.
  const arrived = recent.find((entry) => entry.id === id)?.record;
  const askAgain = useEffectEvent(() => isWithdrawn(error) && refetch());
  useEffect(() => void (arrived && askAgain()), [arrived]);

  return useMemo(() => {
    const ids = new Set([id, ...edits.map(({ recordId }) => recordId)]);
    const cached = findCached<ReplyOf<One> & Stored>(workspaceId, { one, records }, ids);
    const byId = withUnsent(
      new Map(cached.map((item) => [item.id, item])),
      edits,
      effects,
      timeZone,
    );
    const item = isWithdrawn(error) ? undefined : byId.get(id);
    if (item || isWithdrawn(error)) return { data: item, error, refetch };
    const news = recent.find((entry) => entry.id === id);
    if (news?.problem) return { data: undefined, error: new ApiError(news.problem), refetch };
    const wasHere = data ?? news ?? cached.find((each) => each.id === id);
    return { data: undefined, error: wasHere ? gone : error, refetch };
  }, [workspaceId, one, records, id, data, error, refetch, recent, edits, effects, timeZone]);
}
