import { z } from 'zod';
import { deletedSchema, id, pageOf, pageQuery } from '../fields';
import type { Routes } from '../routes';
import { versionQuery } from '../versions';
import { newPhoto, photoQuery, pictureSchema } from './photos';
import {
  activitySchema,
  maxCounted,
  newComment,
  newTask,
  stepTick,
  stuckReport,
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
  'GET /task-count': {
    summary: `How many tasks a filter matches, up to ${maxCounted}`,
    needs: 'ownTasks',
    input: taskFilter.extend({ workspaceId: id }),
    reply: z.object({ count: z.number() }),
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
    summary: 'Delete a task with its activity and photos',
    needs: 'manageTasks',
    input: versionQuery,
    reply: deletedSchema,
  },
  'PUT /tasks/:taskId/steps/:stepId': {
    summary: 'Tick or untick a step',
    needs: 'ownTasks',
    input: stepTick,
    reply: taskSchema,
  },
  'PUT /tasks/:taskId/stuck': {
    summary: 'Say why a team task is stuck, or that it no longer is',
    needs: 'ownRecords',
    input: stuckReport,
    reply: taskSchema,
  },
  'POST /tasks/:taskId/nudge': {
    summary: "Ring the bell of an open task's holder",
    needs: 'manageProjects',
    reply: taskSchema,
  },
  'POST /tasks/:taskId/photos': {
    summary: 'Add a JPEG, PNG or WebP photo to a team task',
    needs: 'ownRecords',
    input: newPhoto,
    reply: taskSchema,
  },
  'GET /tasks/:taskId/photos/:id': {
    summary: "One of a task's photos",
    needs: 'ownRecords',
    input: photoQuery,
    reply: pictureSchema,
  },
  'DELETE /tasks/:taskId/photos/:id': {
    summary: "Delete a photo; below manager, only one of the caller's own",
    needs: 'ownRecords',
    reply: taskSchema,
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
