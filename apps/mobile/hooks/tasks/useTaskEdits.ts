import type { Task, TaskChanges } from '@ttpm/domain/tasks/schemas';
import { type Status, type TaskNames } from '@ttpm/domain/tasks/task';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useEdits } from '@/hooks/data/useEdits';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { nameOfRecord } from '@/services/cache/names';
import { tapFeedback } from '@/services/device/haptics';
import { newId } from '@/services/device/ids';
import type { Edit } from '@/services/queue/command';
import { celebrate } from '@/stores/flourish';
import { showToast } from '@/stores/toast';

export type NewTaskFields = TaskChanges & { title: string };

const nameOf = (id: string | null) => (id && nameOfRecord(id)) ?? null;

/** The names that the server will add for a changed assignee or project. */
function namesFor({ assigneeId, projectId }: TaskChanges, before?: Task): TaskNames {
  const names: TaskNames = {};
  if (assigneeId !== undefined && assigneeId !== before?.assigneeId) {
    names.assigneeName = nameOf(assigneeId);
  }
  if (projectId !== undefined && projectId !== before?.projectId) {
    names.projectName = nameOf(projectId);
  }
  return names;
}

export function useTaskEdits() {
  const { t } = useTranslation('tasks');
  const { id: workspaceId } = useWorkspace();
  const { queue, submit } = useEdits();

  return useMemo(() => {
    const creation = (fields: NewTaskFields): Edit => ({
      kind: 'createTask',
      input: { ...fields, workspaceId, id: newId() },
      shown: namesFor(fields),
      label: t('edits.create', { title: fields.title }),
    });

    const change = (seen: Task, changes: TaskChanges): Edit => ({
      kind: 'changeTask',
      input: { ...changes, id: seen.id },
      seen,
      shown: namesFor(changes, seen),
      label: t(`edits.${changes.status ?? 'update'}`, { title: seen.title }),
    });

    const update = (task: Task, changes: TaskChanges) => queue(change(task, changes));

    /** A finished task can only go back to the start, so one that was under way is started again. */
    async function undoFinish(task: Task) {
      const isReopened = await update({ ...task, status: 'done' }, { status: 'todo' });
      if (isReopened) await update({ ...task, status: 'todo' }, { status: task.status });
    }

    return {
      update,
      add: (fields: NewTaskFields) => queue(creation(fields)),
      save: (task: Task | undefined, fields: NewTaskFields) =>
        submit(task ? change(task, fields) : creation(fields)),
      remove: (seen: Task) =>
        submit({
          kind: 'deleteTask',
          input: { id: seen.id },
          seen,
          label: t('edits.delete', { title: seen.title }),
        }),
      async move(task: Task, status: Status) {
        tapFeedback();
        if (!(await update(task, { status })) || status !== 'done') return;
        celebrate();
        showToast(t('finishedToast'), { label: t('undo'), onPress: () => void undoFinish(task) });
      },
    };
  }, [t, workspaceId, queue, submit]);
}
