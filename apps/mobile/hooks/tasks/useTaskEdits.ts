import type { Task, TaskChanges } from '@ttpm/domain/tasks/schemas';
import { countTicked } from '@ttpm/domain/tasks/steps';
import { applyTaskChanges, lacksPhoto, type Status, type TaskNames } from '@ttpm/domain/tasks/task';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useEdits } from '@/hooks/data/useEdits';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { nameOfRecord } from '@/services/cache/names';
import { tapFeedback } from '@/services/device/haptics';
import { newId } from '@/services/device/ids';
import type { Edit } from '@/services/queue/command';
import { askBeforeFinishing } from '@/stores/finishing';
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

/** The id of a repeat's next task, so that it shows at once, and the photo that the Done waits for. */
const idsForDone = ({ repeat, needsPhoto, photos }: Task) => ({
  ...(repeat !== 'none' && { successorId: newId() }),
  ...(needsPhoto && photos.length > 0 && { photoId: photos.at(-1)?.id }),
});

/** The edit that puts back what another changed. Removing a date also removes its reminder. */
function reversalOf(task: Task, changes: TaskChanges): TaskChanges {
  const fields = Object.keys(changes) as (keyof TaskChanges)[];
  if (changes.dueAt === null) fields.push('reminderMinutes');
  return Object.fromEntries(fields.map((field) => [field, task[field]]));
}

export function useTaskEdits() {
  const { t } = useTranslation('tasks');
  const { id: workspaceId, employeeId } = useWorkspace();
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
      input: { ...changes, ...(changes.status === 'done' && idsForDone(seen)), id: seen.id },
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

    async function finish(task: Task) {
      if (!(await update(task, { status: 'done' }))) return;
      celebrate();
      const undo = { label: t('undo'), onPress: () => void undoFinish(task) };
      showToast(t('moved.done', { title: task.title }), undo);
    }

    async function undoAll(changed: [Task, TaskChanges][]) {
      for (const [task, changes] of changed) {
        const seen = applyTaskChanges(
          task,
          { ...changes, ...namesFor(changes, task) },
          task.updatedAt,
        );
        if (!(await update(seen, reversalOf(task, changes)))) return;
      }
    }

    return {
      update,
      finish,
      /** Changes each task separately, so that a conflict on one holds up no other. */
      async updateAll(tasks: Task[], changesTo: (task: Task) => TaskChanges) {
        const changed = tasks.map((task): [Task, TaskChanges] => [task, changesTo(task)]);
        for (const [task, changes] of changed) if (!(await update(task, changes))) return;
        const undo = { label: t('undo'), onPress: () => void undoAll(changed) };
        showToast(t('selection.changed', { count: tasks.length }), undo);
      },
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
      /** Done asks first while steps are open, or a photo is missing. */
      async move(task: Task, status: Status) {
        tapFeedback();
        if (status !== 'done') {
          if (await update(task, { status }))
            showToast(t(`moved.${status}`, { title: task.title }));
        } else if (countTicked(task.steps) < task.steps.length || lacksPhoto(task, employeeId)) {
          askBeforeFinishing(task.id);
        } else await finish(task);
      },
    };
  }, [t, workspaceId, employeeId, queue, submit]);
}
