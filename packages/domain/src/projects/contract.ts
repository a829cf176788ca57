import { z } from 'zod';
import { deletedSchema, id, pageOf, pageQuery } from '../fields';
import type { Routes } from '../routes';
import { routineContract } from '../routines/contract';
import { activitySchema } from '../tasks/schemas';
import { versionQuery } from '../versions';
import { newProject, projectDaySchema, projectSchema, projectUpdate } from './schemas';

export const projectContract = {
  'GET /projects': {
    summary: 'Projects by name, with their progress',
    needs: 'manageProjects',
    input: pageQuery.extend({ orgId: id, archived: z.stringbool().optional() }),
    reply: pageOf(projectSchema),
  },
  'POST /projects': {
    summary:
      'Create a project, empty or as a copy of another with its tasks moved to a new deadline',
    needs: 'manageProjects',
    input: newProject,
    reply: projectSchema,
  },
  'GET /projects/:id': {
    summary: 'One project with its progress',
    needs: 'manageProjects',
    reply: projectSchema,
  },
  'PATCH /projects/:id': {
    summary: 'Edit, archive or restore a project',
    needs: 'manageProjects',
    input: projectUpdate,
    reply: projectSchema,
  },
  'DELETE /projects/:id': {
    summary: 'Delete a project; its tasks stay, outside any project',
    needs: 'manageProjects',
    input: versionQuery,
    reply: deletedSchema,
  },
  'GET /projects/:id/history': {
    summary: 'Done and total tasks at the end of each day',
    needs: 'manageProjects',
    input: z.object({ days: z.coerce.number().int().min(1).max(366).default(90) }),
    reply: pageOf(projectDaySchema),
  },
  'GET /projects/:id/activity': {
    summary: "Changes and comments on a project's tasks, newest first",
    needs: 'manageProjects',
    input: pageQuery,
    reply: pageOf(activitySchema),
  },
  ...routineContract,
} satisfies Routes;
