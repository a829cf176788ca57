import type { Deleted } from '@ttpm/domain/fields';
import type { NewProject, Project, ProjectUpdate } from '@ttpm/domain/projects/schemas';
import { claimId } from '../database/ids';
import { announce, type WriteContext } from '../http/context';
import { checkVersion } from '../http/errors';
import { releaseProjectTasks } from '../tasks/unassign';
import { readProject } from './queries';

const announceProjects = (context: WriteContext) =>
  announce(context, 'projects', { holding: 'manageProjects' });

export async function createProject(context: WriteContext, input: NewProject): Promise<Project> {
  const { db, now } = context;
  const id = await claimId(db, 'projects', input.id);
  const empty = { total: 0, done: 0, inProgress: 0, peopleIds: '[]', peopleCount: 0 };
  await db
    .insertInto('projects')
    .values({ ...input, ...empty, id, archived: 0, createdAt: now, version: 1 })
    .execute();
  announceProjects(context);
  return readProject(context, { id });
}

export async function updateProject(
  context: WriteContext,
  { id, version, ...changes }: ProjectUpdate & { id: string },
): Promise<Project> {
  const before = await readProject(context, { id });
  checkVersion(before, version);
  const project = { ...before, ...changes, version: before.version + 1 };
  await context.db
    .updateTable('projects')
    .set({ name: project.name, archived: Number(project.archived), version: project.version })
    .where('id', '=', id)
    .execute();
  // Everyone's tasks carry their project's name.
  if (project.name !== before.name) announce(context, 'projects', { holding: 'ownTasks' });
  else announceProjects(context);
  return project;
}

export async function deleteProject(
  context: WriteContext,
  { id, version }: { id: string; version?: number },
): Promise<Deleted> {
  checkVersion(await readProject(context, { id }), version);
  await releaseProjectTasks(context, id);
  await context.db.deleteFrom('projects').where('id', '=', id).execute();
  announceProjects(context);
  return { id, deleted: true };
}
