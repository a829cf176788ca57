import { z } from 'zod';
import { deletedSchema, id, pageOf, pageQuery } from '../fields';
import type { Routes } from '../routes';
import { versionQuery } from '../versions';
import {
  activitySchema,
  newComment,
  newTask,
  taskFilter,
  taskSchema,
  taskUpdate,
  workloadSchema,
} from './schemas';

export const taskContract = {
  'GET /tasks': {
    summary: "Tasks by urgency; below manager, only the caller's own",
    needs: 'ownTasks',
    input: pageQuery.extend({ workspaceId: id, ...taskFilter.shape }),
    reply: pageOf(taskSchema),
  },
  'POST /tasks': {
    summary: 'Create a task',
    needs: 'manageTasks',
    input: newTask,
    reply: taskSchema,
  },
  'GET /tasks/:id': {
    summary: 'One task',
    needs: 'ownTasks',
    reply: taskSchema,
  },
  'PATCH /tasks/:id': {
    summary: "Change a task; below manager, only the status of the caller's own",
    needs: 'ownTasks',
    input: taskUpdate,
    reply: taskSchema,
  },
  'DELETE /tasks/:id': {
    summary: 'Delete a task with its activity',
    needs: 'manageTasks',
    input: versionQuery,
    reply: deletedSchema,
  },
  'GET /tasks/:id/activity': {
    summary: "A team task's changes and comments, newest first",
    needs: 'ownRecords',
    input: pageQuery,
    reply: pageOf(activitySchema),
  },
  'POST /tasks/:taskId/comments': {
    summary: 'Comment on a team task',
    needs: 'ownRecords',
    input: newComment,
    reply: activitySchema,
  },
  'DELETE /tasks/:taskId/comments/:id': {
    summary: "Delete one of the caller's own comments",
    needs: 'ownRecords',
    reply: deletedSchema,
  },
  'GET /workload': {
    summary: "Open, started and overdue tasks per person; below manager, the caller's own",
    needs: 'ownRecords',
    input: z.object({ orgId: id }),
    reply: pageOf(workloadSchema),
  },
} satisfies Routes;
