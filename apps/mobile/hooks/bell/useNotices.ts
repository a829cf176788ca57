import type { Notice } from '@ttpm/domain/bell/schemas';
import { compareText } from '@ttpm/domain/text';
import { useTranslation } from 'react-i18next';
import type { Collection } from '@/hooks/data/collection';
import { useEdits, usePendingEdits } from '@/hooks/data/useEdits';
import { useRecords } from '@/hooks/data/useRecords';
import { useServer } from '@/hooks/data/useServer';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';

const notices: Collection<Notice> = {
  path: '/notices',
  scope: 'workspaceId',
  areas: ['bell'],
  follows: ['bell'],
  compare: (a, b) => compareText(b.createdAt + b.id, a.createdAt + a.id),
};

/** What unsent edits have marked as read: these notices, or every one. */
function usePendingReads() {
  const lists = usePendingEdits(notices.path).map(({ body }) => body?.ids as string[] | undefined);
  return { all: lists.includes(undefined), ids: new Set(lists.flat()) };
}

export function useUnreadCount(): number {
  const { id } = useWorkspace();
  const { all, ids } = usePendingReads();
  const query = { workspaceId: id, path: '/notices/unread', params: { workspaceId: id } };
  const unread = useServer<{ unread: number }>({ ...query, follows: ['bell'] }).data?.unread ?? 0;
  return all ? 0 : Math.max(0, unread - ids.size);
}

export function useNotices() {
  const { t } = useTranslation();
  const { id: workspaceId } = useWorkspace();
  const { queue } = useEdits();
  const { all, ids } = usePendingReads();
  return {
    list: useRecords(notices, {}),
    isUnread: ({ id, readAt }: Notice) => !readAt && !all && !ids.has(id),
    markRead: (read?: string[]) =>
      queue({
        method: 'POST',
        path: '/notices/read',
        body: { workspaceId, ids: read },
        label: t('bell.markRead'),
        areas: notices.areas,
        collection: notices.path,
      }),
  };
}
