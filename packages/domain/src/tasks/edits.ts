import { adds, editedFields, editKind, removes, type ById, type Effects } from '../editKind';
import type { Activity, Task } from './schemas';
import { isUntouched, successorOf } from './repeats';
import { withoutTicks } from './steps';
import { applyTaskChanges, draftTask, movesFrom } from './task';

const records = 'GET /tasks';

const fields = editedFields<Task>({
  types: {
    title: 'text',
    status: 'choice',
    notes: 'longText',
    steps: 'steps',
    assigneeId: 'person',
    projectId: 'project',
    dueAt: 'instant',
    reminderMinutes: 'reminder',
    repeat: 'choice',
    priority: 'choice',
    archived: 'flag',
    needsPhoto: 'flag',
  },
  events: ['status'],
  asInput: (task) => ({ ...task, steps: withoutTicks(task.steps) }),
  stepsBefore({ status, archived }, theirs) {
    if (!status || status === theirs.status) return [];
    if (archived ?? theirs.archived) return undefined;
    if (movesFrom[theirs.status].includes(status)) return [];
    // A finished task is reopened on its way to being started. A started one has no way back.
    return theirs.status === 'done' ? [{ status: 'todo' }] : undefined;
  },
});

const recordEdits = {
  createTask: editKind({
    route: 'POST /tasks',
    does: 'create',
    areas: ['tasks'],
    records,
    fields,
    dated: true,
  }),
  changeTask: editKind({
    route: 'PATCH /tasks/:id',
    does: 'change',
    areas: ['tasks'],
    records,
    fields,
    dated: true,
  }),
  deleteTask: editKind({
    route: 'DELETE /tasks/:id',
    does: 'delete',
    areas: ['tasks'],
    records,
    fields,
  }),
};

const commentEdits = {
  addComment: editKind({
    route: 'POST /tasks/:taskId/comments',
    does: 'create',
    areas: ['comments'],
    records: 'GET /tasks/:id/activity',
    fields: editedFields<Activity>({ types: { text: 'longText' } }),
    dated: true,
  }),
  deleteComment: editKind({
    route: 'DELETE /tasks/:taskId/comments/:id',
    does: 'delete',
    areas: ['comments'],
    records: 'GET /tasks/:id/activity',
  }),
};

export const taskEdits = { ...recordEdits, ...commentEdits };

export const taskEffects: Effects<typeof recordEdits, ById<Task>> = {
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
};

export const commentEffects: Effects<typeof commentEdits, ById<Activity>> = {
  addComment: adds(({ input, shown, recordId, at }) => ({
    authorId: '',
    authorName: '',
    taskTitle: '',
    ...shown,
    ...input,
    id: recordId,
    kind: 'comment',
    changes: {},
    createdAt: at,
    waited: false,
  })),
  deleteComment: removes,
};
