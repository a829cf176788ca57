import type { projectContract } from '@ttpm/domain/projects/contract';
import { wholePage } from '../database/paging';
import { byOrgId, byRecord } from '../http/locate';
import type { Handlers } from '../http/route';
import { routineRoutes } from '../routines/routes';
import { listActivity } from '../tasks/activity';
import { createProject, deleteProject, updateProject } from './commands';
import { listProjects, readHistory, readProject } from './queries';

export const projectRoutes: Handlers<typeof projectContract> = {
  'GET /projects': { workspace: byOrgId, run: listProjects },
  'POST /projects': { workspace: byOrgId, run: createProject },
  'GET /projects/:id': { workspace: byRecord('projects'), run: readProject },
  'PATCH /projects/:id': { workspace: byRecord('projects'), run: updateProject },
  'DELETE /projects/:id': { workspace: byRecord('projects'), run: deleteProject },
  'GET /projects/:id/history': {
    workspace: byRecord('projects'),
    run: async (context, input) => wholePage(await readHistory(context, input)),
  },
  'GET /projects/:id/activity': {
    workspace: byRecord('projects'),
    run: (context, input) => listActivity(context, 'projectId', input),
  },
  ...routineRoutes,
};
