import { feedEffects } from '@ttpm/domain/tasks/effects';
import type { Activity, Task } from '@ttpm/domain/tasks/schemas';
import { compareText } from '@ttpm/domain/text';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/hooks/account/useAccount';
import type { Collection } from '@/hooks/data/collection';
import { useEdits } from '@/hooks/data/useEdits';
import { useRecords } from '@/hooks/data/useRecords';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { newId } from '@/services/device/ids';

/** Entries of one instant keep the server's order. */
const newestFirst = (a: Activity, b: Activity) => compareText(b.createdAt, a.createdAt);

const feeds: Record<
  'tasks' | 'projects',
  Collection<`GET /${'tasks' | 'projects'}/:id/activity`>
> = {
  tasks: {
    records: 'GET /tasks/:id/activity',
    follows: ['tasks', 'comments'],
    matches: ({ taskId }, { id }) => taskId === id,
    order: newestFirst,
    effects: feedEffects,
  },
  projects: {
    records: 'GET /projects/:id/activity',
    follows: ['tasks', 'comments'],
    order: newestFirst,
  },
};

export const useActivity = (of: keyof typeof feeds, id: string) =>
  useRecords(feeds[of], { id }, { pageSize: 20 });

export function useComments({ id: taskId, title }: Task) {
  const { t } = useTranslation('tasks');
  const { submit } = useEdits();
  const author = { authorId: useWorkspace().employeeId ?? '', authorName: useAccount().name };
  return {
    add: (text: string) =>
      submit({
        kind: 'addComment',
        input: { taskId, id: newId(), text },
        shown: { ...author, taskTitle: title },
        label: t('edits.comment', { title, text }),
      }),
    remove: ({ id }: Activity) =>
      submit({
        kind: 'deleteComment',
        input: { taskId, id },
        label: t('edits.deleteComment', { title }),
      }),
  };
}
