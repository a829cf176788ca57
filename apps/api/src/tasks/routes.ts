import type { taskContract } from '@ttpm/domain/tasks/contract';
import { wholePage } from '../database/paging';
import type { ReadContext } from '../http/context';
import { byOrgId, byRecord, byWorkspaceId, type Locate } from '../http/locate';
import type { Handlers } from '../http/route';
import { listActivity } from './activity';
import { deleteTask, updateTask } from './commands';
import { addComment, deleteComment } from './comments';
import { createTask } from './create';
import { countTasks, listTasks } from './listing';
import { addPhoto, deletePhoto, readPhoto } from './photos';
import { readTask, recheckTask } from './queries';
import { nudge, setStepDone, setStuck } from './reports';
import { listWorkload } from './workload';

const byTask = byRecord('tasks', 'workspaceId');
const byTaskId: Locate<{ taskId: string }> = ({ taskId }, db, caller) =>
  byTask({ id: taskId }, db, caller);

/** For writes to a part of a task. */
const onTask = {
  workspace: byTaskId,
  recheck: (context: ReadContext, { taskId }: { taskId: string }) =>
    recheckTask(context, { id: taskId }),
};

export const taskRoutes: Handlers<typeof taskContract> = {
  'GET /task-count': { workspace: byWorkspaceId, run: countTasks },
  'GET /tasks': { workspace: byWorkspaceId, run: listTasks },
  'POST /tasks': { workspace: byWorkspaceId, run: createTask },
  'GET /tasks/:id': { workspace: byTask, run: readTask },
  'PATCH /tasks/:id': { workspace: byTask, recheck: recheckTask, run: updateTask },
  'DELETE /tasks/:id': { workspace: byTask, run: deleteTask },
  'GET /tasks/:id/activity': {
    workspace: byTask,
    async run(context, input) {
      await readTask(context, input);
      return listActivity(context, 'taskId', input);
    },
  },
  'POST /tasks/:taskId/comments': { ...onTask, run: addComment },
  'DELETE /tasks/:taskId/comments/:id': { workspace: byTaskId, run: deleteComment },
  'PUT /tasks/:taskId/steps/:stepId': { ...onTask, run: setStepDone },
  'PUT /tasks/:taskId/stuck': { ...onTask, run: setStuck },
  'POST /tasks/:taskId/nudge': { workspace: byTaskId, run: nudge },
  'POST /tasks/:taskId/photos': { ...onTask, run: addPhoto },
  'GET /tasks/:taskId/photos/:id': { workspace: byTaskId, run: readPhoto },
  'DELETE /tasks/:taskId/photos/:id': { ...onTask, run: deletePhoto },
  'GET /workload': {
    workspace: byOrgId,
    run: async (context) => wholePage(await listWorkload(context)),
  },
};
