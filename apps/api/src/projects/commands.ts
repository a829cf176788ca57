import type { Deleted } from '@ttpm/domain/fields';
import {
  projectSchema,
  type NewProject,
  type Project,
  type ProjectUpdate,
} from '@ttpm/domain/projects/schemas';
import { notify } from '../bell/notify';
import { claimId } from '../database/ids';
import { announce, type WriteContext } from '../http/context';
import { checkVersion } from '../http/errors';
import { membersWhoCan } from '../organizations/members';
import { checkLinks } from '../tasks/links';
import { copyNextTasks, planCopy } from './copying';
import { inSlices } from './slices';
import { readProject } from './queries';
import { releaseNextTasks } from './removal';

const announceProjects = (context: WriteContext) =>
  announce(context, 'projects', { holding: 'manageProjects' });

/** Anyone on the staff can be named, but only someone who may open the project is told. */
async function appointLead(
  context: WriteContext,
  { id, name, leadId }: Pick<Project, 'id' | 'name' | 'leadId'>,
) {
  if (!leadId) return;
  await checkLinks(context, { assigneeId: leadId });
  if (!(await membersWhoCan(context, 'manageProjects')).includes(leadId)) return;
  await notify(context, [leadId], {
    kind: 'project_lead',
    details: { name },
    link: `projects/${id}`,
  });
}

export async function createProject(
  context: WriteContext,
  { copyOf, orgId, name, brief = '', deadline = null, leadId = null, ...input }: NewProject,
): Promise<Project> {
  const { db, now } = context;
  const id = await claimId(db, 'projects', input.id);
  const fields = { id, orgId, name, brief, deadline, leadId };
  const empty = { total: 0, done: 0, inProgress: 0, peopleIds: '[]', peopleCount: 0 };
  await appointLead(context, fields);
  await db
    .insertInto('projects')
    .values({ ...fields, ...empty, archived: 0, createdAt: now, version: 1 })
    .execute();
  if (copyOf && deadline) {
    await planCopy(context, copyOf, { id, name, deadline });
    await inSlices(context, id, copyNextTasks);
  }
  announceProjects(context);
  return readProject(context, { id });
}

export async function updateProject(
  context: WriteContext,
  { id, version, ...changes }: ProjectUpdate & { id: string },
): Promise<Project> {
  const before = await readProject(context, { id });
  checkVersion(projectSchema.parse(before), version);
  const project = { ...before, ...changes, version: before.version + 1 };
  const { name, brief, deadline, leadId } = project;
  if (leadId !== before.leadId) await appointLead(context, project);
  await context.db
    .updateTable('projects')
    .set({
      name,
      brief,
      deadline,
      leadId,
      archived: Number(project.archived),
      version: project.version,
    })
    .where('id', '=', id)
    .execute();
  // Everyone's tasks carry their project's name.
  if (name !== before.name) announce(context, 'projects', { holding: 'ownTasks' });
  else announceProjects(context);
  return project;
}

export async function deleteProject(
  context: WriteContext,
  { id, version }: { id: string; version?: number },
): Promise<Deleted> {
  checkVersion(projectSchema.parse(await readProject(context, { id })), version);
  // Being archived keeps new tasks out of it meanwhile.
  await context.db
    .updateTable('projects')
    .set({ deletedAt: context.now, archived: 1 })
    .where('id', '=', id)
    .execute();
  await inSlices(context, id, releaseNextTasks);
  announceProjects(context);
  return { id, deleted: true };
}
