import type { Task, TaskChanges } from '@ttpm/domain/tasks/schemas';
import { draftTask, type Status, type TaskNames } from '@ttpm/domain/tasks/task';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { editsTo } from '@/hooks/data/collection';
import { useEdits } from '@/hooks/data/useEdits';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { nameOfRecord } from '@/services/cache/names';
import { tapFeedback } from '@/services/device/haptics';
import type { Edit } from '@/services/queue/command';
import { celebrate } from '@/stores/flourish';
import { showToast } from '@/stores/toast';
import { tasks } from './useTasks';

export type NewTaskFields = TaskChanges & { title: string };

const edits = editsTo(tasks);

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
    function creation(fields: NewTaskFields): Edit {
      const body = { ...fields, workspaceId };
      const draft = draftTask({ ...body, ...namesFor(fields), id: '' }, new Date().toISOString());
      const label = t('edits.create', { title: fields.title });
      return { ...edits.create(label, body, draft), refersTo: [fields.projectId] };
    }

    /** Nothing, if the task already has these values. */
    function change(task: Task, changes: TaskChanges): Edit | undefined {
      const label = t(`edits.${changes.status ?? 'update'}`, { title: task.title });
      const edit = edits.update(label, task, changes, namesFor(changes, task));
      const isEmpty = Object.keys(edit.changes ?? {}).length === 0;
      return isEmpty ? undefined : { ...edit, refersTo: [changes.projectId] };
    }

    async function update(task: Task, changes: TaskChanges): Promise<boolean> {
      const edit = change(task, changes);
      return !edit || queue(edit);
    }

    /** A finished task can only go back to the start, so one that was under way is started again. */
    async function undoFinish(task: Task) {
      const isReopened = await update({ ...task, status: 'done' }, { status: 'todo' });
      if (isReopened) await update({ ...task, status: 'todo' }, { status: task.status });
    }

    return {
      update,
      add: (fields: NewTaskFields) => queue(creation(fields)),
      async save(task: Task | undefined, fields: NewTaskFields) {
        const edit = task ? change(task, fields) : creation(fields);
        if (edit) await submit(edit);
      },
      remove: (task: Task) => submit(edits.remove(t('edits.delete', { title: task.title }), task)),
      async move(task: Task, status: Status) {
        tapFeedback();
        if (!(await update(task, { status })) || status !== 'done') return;
        celebrate();
        showToast(t('finishedToast'), { label: t('undo'), onPress: () => void undoFinish(task) });
      },
    };
  }, [t, workspaceId, queue, submit]);
}
