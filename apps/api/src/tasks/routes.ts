import type { taskContract } from '@ttpm/domain/tasks/contract';
import { wholePage } from '../database/paging';
import { byOrgId, byRecord, byWorkspaceId, type Locate } from '../http/locate';
import type { Handlers } from '../http/route';
import { listActivity } from './activity';
import { createTask, deleteTask, updateTask } from './commands';
import { addComment, deleteComment } from './comments';
import { listTasks, readTask, recheckTask } from './queries';
import { listWorkload } from './workload';

const byTask = byRecord('tasks', 'workspaceId');
const byCommentedTask: Locate<{ taskId: string }> = ({ taskId }, db, caller) =>
  byTask({ id: taskId }, db, caller);

export const taskRoutes: Handlers<typeof taskContract> = {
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
  'POST /tasks/:taskId/comments': {
    workspace: byCommentedTask,
    recheck: (context, { taskId }) => recheckTask(context, { id: taskId }),
    run: addComment,
  },
  'DELETE /tasks/:taskId/comments/:id': { workspace: byCommentedTask, run: deleteComment },
  'GET /workload': {
    workspace: byOrgId,
    run: async (context) => wholePage(await listWorkload(context)),
  },
};
