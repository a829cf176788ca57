import type { Kysely } from 'kysely';
import { belongsTo, emptyList, pointsTo, primary, required } from '../columns';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('workspaces')
    .addColumn('id', 'text', primary)
    .addColumn('kind', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('ownerId', 'text', (column) => column.notNull().references('users.id'))
    .addColumn('timeZone', 'text', required)
    .addColumn('localCurrency', 'text', required)
    .addColumn('weekend', 'text', required)
    .addColumn('pastWeekends', 'text', emptyList)
    .addColumn('invoicePrefix', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('version', 'integer', required)
    .addColumn('revision', 'bigint', required)
    .execute();

  await schema
    .createTable('memberships')
    .addColumn('id', 'text', primary)
    .addColumn('orgId', 'text', belongsTo('workspaces'))
    .addColumn('userId', 'text', pointsTo('users'))
    .addColumn('inviteEmail', 'text', required)
    .addColumn('role', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('version', 'integer', required)
    .addUniqueConstraint('oneMembershipPerUser', ['userId', 'orgId'])
    .execute();
  await schema.createIndex('membersByEmail').on('memberships').column('inviteEmail').execute();
  await schema.createIndex('membersByOrg').on('memberships').column('orgId').execute();

  await schema
    .createTable('employees')
    .addColumn('id', 'text', primary)
    .addColumn('orgId', 'text', belongsTo('workspaces'))
    .addColumn('membershipId', 'text', (column) => belongsTo('memberships')(column).unique())
    .addColumn('name', 'text', required)
    .addColumn('jobTitle', 'text', required)
    .addColumn('hireDate', 'text')
    .addColumn('joinedOn', 'text')
    .addColumn('lastDay', 'text')
    .addColumn('gaps', 'text', emptyList)
    .addColumn('baseSalary', 'text')
    .addColumn('salaryCurrency', 'text', required)
    .addColumn('vacationDays', 'integer', required)
    .addColumn('sickDays', 'integer', required)
    .addColumn('version', 'integer', required)
    .execute();
  await schema.createIndex('employeesByOrg').on('employees').column('orgId').execute();

  await schema
    .createTable('storedReplies')
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('key', 'text', required)
    .addColumn('route', 'text', required)
    .addColumn('workspaceId', 'text', belongsTo('workspaces'))
    .addColumn('body', 'text')
    .addColumn('createdAt', 'text', required)
    .addPrimaryKeyConstraint('oneReplyPerKey', ['userId', 'key', 'route'])
    .execute();

  await schema
    .createTable('notices')
    .addColumn('id', 'text', primary)
    .addColumn('employeeId', 'text', belongsTo('employees'))
    .addColumn('kind', 'text', required)
    .addColumn('details', 'text', required)
    .addColumn('link', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('readAt', 'text')
    .execute();
  await schema
    .createIndex('noticesByEmployee')
    .on('notices')
    .columns(['employeeId', 'createdAt', 'id'])
    .execute();
}
