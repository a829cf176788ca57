import { byId, deletedSchema, id, pageOf, pageQuery } from '@ttpm/domain/fields';
import {
  newProject,
  projectDaySchema,
  projectSchema,
  projectUpdate,
} from '@ttpm/domain/projects/schemas';
import { activitySchema } from '@ttpm/domain/tasks/schemas';
import { z } from 'zod';
import { wholePage } from '../database/paging';
import { byOrgId, byRecord } from '../http/locate';
import { command, query } from '../http/route';
import { listActivity } from '../tasks/activity';
import { createProject, deleteProject, updateProject } from './commands';
import { listProjects, readHistory, readProject } from './queries';

const onOneProject = {
  needs: 'manageProjects',
  workspace: byRecord('projects'),
  params: byId,
} as const;

export const projectRoutes = [
  query({
    url: '/projects',
    summary: 'Projects by name, with their progress',
    needs: 'manageProjects',
    workspace: byOrgId,
    input: pageQuery.extend({ orgId: id, archived: z.stringbool().optional() }),
    reply: pageOf(projectSchema),
    run: listProjects,
  }),
  command({
    method: 'POST',
    url: '/projects',
    summary: 'Create a project',
    needs: 'manageProjects',
    workspace: byOrgId,
    input: newProject,
    reply: projectSchema,
    run: createProject,
  }),
  query({
    ...onOneProject,
    url: '/projects/:id',
    summary: 'One project with its progress',
    reply: projectSchema,
    run: readProject,
  }),
  command({
    ...onOneProject,
    method: 'PATCH',
    url: '/projects/:id',
    summary: 'Rename, archive or restore a project',
    input: projectUpdate,
    reply: projectSchema,
    run: updateProject,
  }),
  command({
    ...onOneProject,
    method: 'DELETE',
    url: '/projects/:id',
    summary: 'Delete a project; its tasks stay, outside any project',
    reply: deletedSchema,
    run: deleteProject,
  }),
  query({
    ...onOneProject,
    url: '/projects/:id/history',
    summary: 'Done and total tasks at the end of each day',
    input: z.object({ days: z.coerce.number().int().min(1).max(366).default(90) }),
    reply: pageOf(projectDaySchema),
    run: async (context, input) => wholePage(await readHistory(context, input)),
  }),
  query({
    ...onOneProject,
    url: '/projects/:id/activity',
    summary: "Changes and comments on a project's tasks, newest first",
    input: pageQuery,
    reply: pageOf(activitySchema),
    run: (context, input) => listActivity(context, 'projectId', input),
  }),
];
