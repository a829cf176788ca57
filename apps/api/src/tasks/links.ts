import { Refusal } from '@ttpm/domain/refusal';
import type { Task, TaskChanges } from '@ttpm/domain/tasks/schemas';
import type { TaskNames } from '@ttpm/domain/tasks/task';
import type { ReadContext } from '../http/context';
import { selectPeople } from '../organizations/members';

/** Someone who may hold a task: a member, or a person whose invite is still open. */
export function findAssignable({ db, actor }: ReadContext, employeeId: string) {
  return selectPeople(db, actor.workspaceId)
    .where('employees.id', '=', employeeId)
    .where('status', '!=', 'removed')
    .executeTakeFirst();
}

async function assigneeNameOf(context: ReadContext, employeeId: string): Promise<string> {
  const person = await findAssignable(context, employeeId);
  if (!person) throw new Refusal('assignee_not_member', 'That person is not a member here.');
  return person.name;
}

async function projectNameOf({ db, actor }: ReadContext, projectId: string): Promise<string> {
  const project = await db
    .selectFrom('projects')
    .select(['name', 'archived'])
    .where('id', '=', projectId)
    .where('orgId', '=', actor.workspaceId)
    .executeTakeFirst();
  if (!project) throw new Refusal('project_unknown', 'That project does not exist here.');
  if (project.archived) {
    throw new Refusal('project_archived', 'Restore that project before adding tasks to it.');
  }
  return project.name;
}

/** Checks a new assignee or project against the workspace, and returns their names. */
export async function checkLinks(
  context: ReadContext,
  { assigneeId, projectId }: TaskChanges,
  before?: Task,
): Promise<TaskNames> {
  const names: TaskNames = {};
  if (assigneeId !== undefined && assigneeId !== before?.assigneeId) {
    names.assigneeName = assigneeId && (await assigneeNameOf(context, assigneeId));
  }
  if (projectId !== undefined && projectId !== before?.projectId) {
    names.projectName = projectId && (await projectNameOf(context, projectId));
  }
  return names;
}
