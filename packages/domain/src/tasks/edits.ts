import { editedFields, editKind } from '../editKind';
import type { Activity, Task } from './schemas';
import { withoutTicks } from './steps';
import { movesFrom } from './task';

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
  // An edit queued before tasks had steps remembers a task without them.
  asInput: ({ steps = [], ...task }) => ({ ...task, steps: withoutTicks(steps) }),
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
    alsoCreates: 'successorId',
  }),
  deleteTask: editKind({
    route: 'DELETE /tasks/:id',
    does: 'delete',
    areas: ['tasks'],
    records,
    fields,
  }),
};

// Each of these has a record id of its own, so that it never waits behind the task's edits.
const reportEdits = {
  tickStep: editKind({
    route: 'PUT /tasks/:taskId/steps/:stepId',
    does: 'report',
    areas: [],
    records,
    dated: true,
  }),
  setStuck: editKind({
    route: 'PUT /tasks/:taskId/stuck',
    does: 'report',
    areas: ['tasks'],
    records,
    fields: { types: {}, alongside: { reason: 'longText' } },
    dated: true,
  }),
  nudgeTask: editKind({ route: 'POST /tasks/:taskId/nudge', does: 'report', areas: ['comments'] }),
};

const photoEdits = {
  addTaskPhoto: editKind({
    route: 'POST /tasks/:taskId/photos',
    does: 'create',
    areas: ['comments'],
    records,
    dated: true,
    upload: true,
  }),
  deleteTaskPhoto: editKind({
    route: 'DELETE /tasks/:taskId/photos/:id',
    does: 'delete',
    areas: ['comments'],
    records,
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

export const taskEdits = { ...recordEdits, ...reportEdits, ...photoEdits, ...commentEdits };
