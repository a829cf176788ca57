import { useOnlineAction } from '@/hooks/data/useOnline';
import { useServer } from '@/hooks/data/useServer';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';

export function useMonthClosing(month: string) {
  const ofMonth = { orgId: useWorkspace().id, month };
  return {
    status: useServer('GET /attendance/month-status', ofMonth, {
      follows: ['attendance', 'requests'],
    }),
    close: useOnlineAction((call) => call('POST /attendance/close', ofMonth)),
    reopen: useOnlineAction((call, reason: string) =>
      call('POST /attendance/reopen', { ...ofMonth, reason }),
    ),
  };
}
