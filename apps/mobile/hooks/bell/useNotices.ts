import { readEffects } from '@ttpm/domain/bell/edits';
import type { Notice } from '@ttpm/domain/bell/schemas';
import { compareText } from '@ttpm/domain/text';
import { useTranslation } from 'react-i18next';
import type { Collection } from '@/hooks/data/collection';
import { useEdits, useWithUnsent } from '@/hooks/data/useEdits';
import { useRecords } from '@/hooks/data/useRecords';
import { useServer } from '@/hooks/data/useServer';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';

const notices: Collection<'GET /notices'> = {
  records: 'GET /notices',
  scope: 'workspaceId',
  follows: ['bell'],
  order: (a, b) => compareText(b.createdAt + b.id, a.createdAt + a.id),
};

const useUnsentReads = () => useWithUnsent(readEffects)(new Set());

export function useUnreadCount(): number {
  const { id: workspaceId } = useWorkspace();
  const read = useUnsentReads();
  const { data } = useServer('GET /notices/unread', { workspaceId }, { follows: ['bell'] });
  return read === 'all' ? 0 : Math.max(0, (data?.unread ?? 0) - read.size);
}

export function useNotices() {
  const { t } = useTranslation();
  const { id: workspaceId } = useWorkspace();
  const { queue } = useEdits();
  const read = useUnsentReads();
  return {
    list: useRecords(notices, {}),
    isUnread: ({ id, readAt }: Notice) => !readAt && read !== 'all' && !read.has(id),
    markRead: (ids?: string[]) =>
      queue({
        kind: 'readNotices',
        input: { workspaceId, ids },
        label: t('bell.markRead'),
        recordId: 'bell',
      }),
  };
}
