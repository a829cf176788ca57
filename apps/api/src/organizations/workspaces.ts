import type { Organization, Workspace } from '@ttpm/domain/organizations/schemas';
import type { Sql } from '../database/database';
import type { ReadContext } from '../http/context';

export const workspaceDefaults = {
  timeZone: 'Asia/Baghdad',
  localCurrency: 'IQD',
  weekend: JSON.stringify([5, 6]),
  invoicePrefix: 'INV-',
  version: 1,
  revision: 0,
};

export async function readOrganization(db: Sql, orgId: string): Promise<Organization> {
  const row = await db
    .selectFrom('workspaces')
    .selectAll()
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
  return { ...row, baseCurrency: 'USD', weekend: JSON.parse(row.weekend) as number[] };
}

export async function listWorkspaces({ db, actor }: ReadContext): Promise<Workspace[]> {
  const organizations = await db
    .selectFrom('memberships')
    .innerJoin('workspaces', 'workspaces.id', 'memberships.orgId')
    .innerJoin('employees', 'employees.membershipId', 'memberships.id')
    .select(['workspaces.id', 'kind', 'workspaces.name', 'role', 'employees.id as employeeId'])
    .select(['timeZone', 'localCurrency', 'weekend'])
    .where('userId', '=', actor.userId)
    .where('status', '=', 'active')
    .orderBy('workspaces.name')
    .execute();
  return [
    { ...actor, id: actor.userId, kind: 'personal', name: 'Personal' },
    ...organizations.map((row) => ({ ...row, weekend: JSON.parse(row.weekend) as number[] })),
  ];
}
