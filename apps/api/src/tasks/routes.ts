import { byId, deletedSchema, id, pageOf, pageQuery, version } from '@ttpm/domain/fields';
import {
  activitySchema,
  newComment,
  newTask,
  taskFilter,
  taskSchema,
  taskUpdate,
  workloadSchema,
} from '@ttpm/domain/tasks/schemas';
import { z } from 'zod';
import { wholePage } from '../database/paging';
import { byOrgId, byRecord, byWorkspaceId, type Locate } from '../http/locate';
import { command, query } from '../http/route';
import { listActivity } from './activity';
import { createTask, deleteTask, updateTask } from './commands';
import { addComment, deleteComment } from './comments';
import { listTasks, readTask, recheckTask } from './queries';
import { listWorkload } from './workload';

const byTask = byRecord('tasks', 'workspaceId');
const byCommentedTask: Locate<{ taskId: string }> = ({ taskId }, db, caller) =>
  byTask({ id: taskId }, db, caller);

export const taskRoutes = [
  query({
    url: '/tasks',
    summary: "Tasks by urgency; below manager, only the caller's own",
    needs: 'ownTasks',
    workspace: byWorkspaceId,
    input: pageQuery.extend({ workspaceId: id, ...taskFilter.shape }),
    reply: pageOf(taskSchema),
    run: listTasks,
  }),
  command({
    method: 'POST',
    url: '/tasks',
    summary: 'Create a task',
    needs: 'manageTasks',
    workspace: byWorkspaceId,
    input: newTask,
    reply: taskSchema,
    run: createTask,
  }),
  query({
    url: '/tasks/:id',
    summary: 'One task',
    needs: 'ownTasks',
    workspace: byTask,
    params: byId,
    reply: taskSchema,
    run: readTask,
  }),
  command({
    method: 'PATCH',
    url: '/tasks/:id',
    summary: "Change a task; below manager, only the status of the caller's own",
    needs: 'ownTasks',
    workspace: byTask,
    params: byId,
    input: taskUpdate,
    reply: taskSchema,
    recheck: recheckTask,
    run: updateTask,
  }),
  command({
    method: 'DELETE',
    url: '/tasks/:id',
    summary: 'Delete a task with its activity',
    needs: 'manageTasks',
    workspace: byTask,
    params: byId,
    input: z.object({ version: z.coerce.number().pipe(version).optional() }),
    reply: deletedSchema,
    run: deleteTask,
  }),
  query({
    url: '/tasks/:id/activity',
    summary: "A team task's changes and comments, newest first",
    needs: 'ownRecords',
    workspace: byTask,
    params: byId,
    input: pageQuery,
    reply: pageOf(activitySchema),
    async run(context, input) {
      await readTask(context, input);
      return listActivity(context, 'taskId', input);
    },
  }),
  command({
    method: 'POST',
    url: '/tasks/:taskId/comments',
    summary: 'Comment on a team task',
    needs: 'ownRecords',
    workspace: byCommentedTask,
    params: z.object({ taskId: id }),
    input: newComment,
    reply: activitySchema,
    recheck: (context, { taskId }) => recheckTask(context, { id: taskId }),
    run: addComment,
  }),
  command({
    method: 'DELETE',
    url: '/tasks/:taskId/comments/:id',
    summary: "Delete one of the caller's own comments",
    needs: 'ownRecords',
    workspace: byCommentedTask,
    params: byId.extend({ taskId: id }),
    reply: deletedSchema,
    run: deleteComment,
  }),
  query({
    url: '/workload',
    summary: "Open, started and overdue tasks per person; below manager, the caller's own",
    needs: 'ownRecords',
    workspace: byOrgId,
    input: z.object({ orgId: id }),
    reply: pageOf(workloadSchema),
    run: async (context) => wholePage(await listWorkload(context)),
  }),
];
