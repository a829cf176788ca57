import type { Activity, Task } from '@ttpm/domain/tasks/schemas';
import { compareText } from '@ttpm/domain/text';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/hooks/account/useAccount';
import { editsTo, type Collection } from '@/hooks/data/collection';
import { useEdits } from '@/hooks/data/useEdits';
import { useRecords } from '@/hooks/data/useRecords';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';

const feedOf = (recordPath: string): Collection<Activity> => ({
  path: `${recordPath}/activity`,
  scope: 'workspaceId',
  areas: ['comments'],
  follows: ['tasks', 'comments'],
  // Entries of one instant keep the server's order.
  compare: (a, b) => compareText(b.createdAt, a.createdAt),
});

export function useActivity(of: 'tasks' | 'projects', id: string) {
  const feed = useMemo(() => feedOf(`/${of}/${id}`), [of, id]);
  return useRecords(feed, {}, { pageSize: 20 });
}

export function useComments({ id: taskId, title: taskTitle }: Task) {
  const { t } = useTranslation('tasks');
  const { submit } = useEdits();
  const author = { authorId: useWorkspace().employeeId ?? '', authorName: useAccount().name };
  const edits = editsTo(feedOf(`/tasks/${taskId}`));
  const path = `/tasks/${taskId}/comments`;

  return {
    add(text: string) {
      const createdAt = new Date().toISOString();
      const draft = { ...author, taskId, taskTitle, text, changes: {}, createdAt };
      const label = t('edits.comment', { title: taskTitle, text });
      const edit = edits.create(label, { text }, { ...draft, kind: 'comment' });
      return submit({ ...edit, path, refersTo: [taskId] });
    },
    remove(comment: Activity) {
      const edit = edits.remove(t('edits.deleteComment', { title: taskTitle }), comment);
      return submit({ ...edit, path: `${path}/${comment.id}` });
    },
  };
}
