import type { Kysely } from 'kysely';
import { belongsTo, pointsTo, primary, required } from '../columns';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  const index = (name: string, table: string, columns: string[]) =>
    schema.createIndex(name).on(table).columns(columns).execute();

  await schema
    .createTable('projects')
    .addColumn('id', 'text', primary)
    .addColumn('orgId', 'text', belongsTo('workspaces'))
    .addColumn('name', 'text', required)
    .addColumn('archived', 'integer', required)
    .addColumn('total', 'integer', required)
    .addColumn('done', 'integer', required)
    .addColumn('inProgress', 'integer', required)
    .addColumn('peopleIds', 'text', required)
    .addColumn('peopleCount', 'integer', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('version', 'integer', required)
    .execute();
  await index('projectsByName', 'projects', ['orgId', 'name', 'id']);

  await schema
    .createTable('projectDays')
    .addColumn('projectId', 'text', belongsTo('projects'))
    .addColumn('date', 'text', required)
    .addColumn('total', 'integer', required)
    .addColumn('done', 'integer', required)
    .addPrimaryKeyConstraint('oneCountPerProjectDay', ['projectId', 'date'])
    .execute();

  await schema
    .createTable('tasks')
    .addColumn('id', 'text', primary)
    .addColumn('workspaceId', 'text', belongsTo('workspaces'))
    .addColumn('projectId', 'text', pointsTo('projects'))
    .addColumn('assigneeId', 'text', pointsTo('employees'))
    .addColumn('creatorId', 'text', pointsTo('employees'))
    .addColumn('title', 'text', required)
    .addColumn('dueAt', 'text')
    .addColumn('reminderMinutes', 'integer')
    .addColumn('repeat', 'text', required)
    .addColumn('repeatDay', 'integer')
    .addColumn('successorId', 'text')
    .addColumn('priority', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('archived', 'integer', required)
    .addColumn('urgency', 'text', required)
    .addColumn('completedAt', 'text')
    .addColumn('createdAt', 'text', required)
    .addColumn('updatedAt', 'text', required)
    .addColumn('version', 'integer', required)
    .addColumn('searchedText', 'text', required)
    .addColumn('notes', 'text', required)
    .execute();
  // Each index gives a list its order. The columns after `id` let filters and counts skip the table.
  const listed = ['workspaceId', 'archived', 'urgency', 'id', 'status', 'priority'];
  await index('tasksByUrgency', 'tasks', [...listed, 'assigneeId']);
  await index('tasksByProject', 'tasks', ['projectId', ...listed, 'assigneeId']);
  await index('tasksByAssignee', 'tasks', ['assigneeId', ...listed, 'dueAt']);
  await index('tasksByCreator', 'tasks', ['creatorId']);

  await schema
    .createTable('taskActivity')
    .addColumn('id', 'text', primary)
    .addColumn('taskId', 'text', belongsTo('tasks'))
    .addColumn('projectId', 'text', pointsTo('projects'))
    // No reference: an Employee record goes only with its organization, and so do these rows.
    .addColumn('authorId', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('text', 'text', required)
    .addColumn('changes', 'text', required)
    .addColumn('position', 'text', required)
    .addColumn('createdAt', 'text', required)
    .execute();
  await index('activityByTask', 'taskActivity', ['taskId', 'position', 'id']);
  await index('activityByProject', 'taskActivity', ['projectId', 'position', 'id']);
}
