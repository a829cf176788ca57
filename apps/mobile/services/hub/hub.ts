import { notifyManager } from '@tanstack/react-query';
import type { ReadRoute } from '@ttpm/domain/contract';
import type { Area, RecordChange } from '@ttpm/domain/events';
import { api, serverUrl } from '@/services/api/api';
import { queryClient } from '@/services/cache/queryClient';
import { markConnected, rememberChange } from '@/services/cache/recent';
import { refresh, refreshAll } from '@/services/cache/refresh';
import { workspacesQuery } from '@/services/cache/workspaces';
import { flushQueue, recheckConflicts } from '@/services/queue/queue';
import { useConnection } from '@/stores/connection';
import { inBatches } from './bursts';
import { createHub, type Hub } from './createHub';

let hub: Hub | undefined;

const recordChanges = inBatches<[ReadRoute, Area, RecordChange]>((changes) =>
  notifyManager.batch(() => {
    for (const [records, area, change] of changes) {
      rememberChange(records, change);
      refresh(change.workspaceId, area);
      recheckConflicts(change.workspaceId);
    }
  }),
);

const onRecordChange = (records: ReadRoute, area: Area) => (change: RecordChange) =>
  recordChanges.add([records, area, change]);

function markDown() {
  useConnection.setState((state) => ({
    hub: 'down',
    lastLiveAt: state.hub === 'live' ? Date.now() : state.lastLiveAt,
  }));
}

/** Long enough for another call to show that the failure was a passing one. */
const doubtMs = 3000;
let doubtTimer: ReturnType<typeof setTimeout> | undefined;

// A call can fail while the socket looks well. Nothing polls, so the hub must find out which is true,
// and its return fetches whatever failed.
useConnection.subscribe(({ isOnline, isDatabaseAway, hub: state }) => {
  clearTimeout(doubtTimer);
  if ((!isOnline || isDatabaseAway) && state === 'live')
    doubtTimer = setTimeout(reconnectHub, doubtMs);
});

export function openHub(userId: string): void {
  hub = createHub({
    baseUrl: serverUrl(),
    api,
    async organizationIds() {
      const { reply } = await queryClient.fetchQuery({ ...workspacesQuery(userId), staleTime: 0 });
      return reply.items.filter(({ kind }) => kind === 'organization').map(({ id }) => id);
    },
    handlers: {
      TaskChanged: onRecordChange('GET /tasks', 'tasks'),
      AttendanceChanged: onRecordChange('GET /attendance', 'attendance'),
      WorkspaceChanged({ workspaceId, area }) {
        // The server sends nothing while it reads a changed membership, so everything is fetched.
        if (area === 'workspaces') void hub?.rejoin().then(refreshAll, reconnectHub);
        else refresh(workspaceId, area);
        recheckConflicts(workspaceId);
      },
    },
    onLive() {
      markConnected();
      useConnection.setState({ hub: 'live' });
      void refreshAll();
      void flushQueue();
    },
    onDown: markDown,
  });
}

export const reconnectHub = () => hub?.reconnect();

export function closeHub(): void {
  hub?.stop();
  hub = undefined;
  recordChanges.stop();
  useConnection.setState({ hub: 'starting', lastLiveAt: undefined });
}
