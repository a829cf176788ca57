import { adds, removes, type ById, type Effects } from '../editKind';
import type { taskEdits } from './edits';
import { isUntouched, successorOf } from './repeats';
import type { Activity, Task } from './schemas';
import { tickStep } from './steps';
import { applyTaskChanges, draftTask, notStuck } from './task';

type Kinds = typeof taskEdits;
type CommentEdit = 'addComment' | 'deleteComment';

/** The effect of a report, which names its task by `taskId`. */
const reports =
  <Edit extends { input: { taskId: string } }>(change: (task: Task, edit: Edit) => Partial<Task>) =>
  (tasks: ById<Task>, edit: Edit) => {
    const task = tasks.get(edit.input.taskId);
    if (!task) return tasks;
    return tasks.set(task.id, { ...task, ...change(task, edit), revision: task.revision + 1 });
  };

export const taskEffects: Effects<Omit<Kinds, CommentEdit | 'nudgeTask'>, ById<Task>> = {
  createTask: adds(({ input, shown, recordId, at }) =>
    draftTask({ ...shown, ...input, id: recordId }, at),
  ),
  changeTask(tasks, { input: { id, successorId, photoId, ...changes }, shown, at, timeZone }) {
    const before = tasks.get(id);
    if (!before) return tasks;
    const task = applyTaskChanges(before, { ...shown, ...changes }, at);
    task.revision += 1;

    const made = successorId && successorOf(before, task, successorId, timeZone);
    if (made) {
      task.successorId = made.id;
      if (!tasks.has(made.id)) tasks.set(made.id, made);
    }
    const next = before.completedAt && !task.completedAt && tasks.get(task.successorId ?? '');
    if (next && isUntouched(next)) {
      task.successorId = null;
      tasks.delete(next.id);
    }
    return tasks.set(id, task);
  },
  deleteTask: removes,

  // `shown` holds the step as it was ticked, for the name on it.
  tickStep: reports(({ steps }, { input: { stepId, done }, shown, at }) => {
    const [by, tap] = [shown.steps?.[0]?.doneBy ?? null, { at, waited: false }];
    return {
      steps: steps.map((step) => (step.id === stepId ? tickStep(step, done, by, tap) : step)),
    };
  }),
  setStuck: reports(({ completedAt }, { input: { reason }, at }) =>
    reason && !completedAt ? { stuckReason: reason, stuckAt: at } : notStuck,
  ),
  addTaskPhoto: reports(({ photos }, { recordId, shown }) => ({
    photos: photos.some(({ id }) => id === recordId)
      ? photos
      : [...photos, ...(shown.photos ?? [])],
  })),
  deleteTaskPhoto: reports(({ photos }, { recordId }) => ({
    photos: photos.filter(({ id }) => id !== recordId),
  })),
};

const blankEntry = {
  authorId: '',
  authorName: '',
  taskTitle: '',
  text: '',
  changes: {},
  waited: false,
};

export const feedEffects: Effects<
  Pick<Kinds, CommentEdit | 'addTaskPhoto' | 'deleteTaskPhoto'>,
  ById<Activity>
> = {
  addComment: adds(({ input, shown, recordId, at }) => ({
    ...blankEntry,
    ...shown,
    ...input,
    id: recordId,
    kind: 'comment',
    createdAt: at,
  })),
  deleteComment: removes,
  addTaskPhoto: adds(({ input: { taskId }, shown, recordId, at }) => ({
    ...blankEntry,
    taskId,
    authorId: shown.photos?.[0]?.authorId ?? '',
    id: recordId,
    kind: 'photo',
    createdAt: at,
  })),
  deleteTaskPhoto: removes,
};
