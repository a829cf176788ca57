import type { Membership, Workspace } from '@ttpm/domain/organizations/schemas';

export interface OrganizationTables {
  /** An organization, or a user's personal workspace under the user's own id. */
  workspaces: {
    id: string;
    kind: Workspace['kind'];
    name: string;
    ownerId: string;
    timeZone: string;
    localCurrency: string;
    /** A JSON array of weekdays. */
    weekend: string;
    invoicePrefix: string;
    createdAt: string;
    version: number;
    /** Rises with every write in the workspace. */
    revision: number;
  };
  memberships: Omit<Membership, 'orgName' | 'employeeId' | 'name'> & { createdAt: string };
  employees: {
    id: string;
    orgId: string;
    membershipId: string;
    name: string;
    jobTitle: string;
    hireDate: string | null;
    /** The day they accepted their invite. Nobody is absent before it. */
    joinedOn: string | null;
    lastDay: string | null;
    baseSalary: string | null;
    salaryCurrency: string;
    vacationDays: number;
    sickDays: number;
    version: number;
  };
  storedReplies: {
    userId: string;
    key: string;
    route: string;
    workspaceId: string;
    /** Null once pruned. The key stays, so a late repeat still changes nothing. */
    body: string | null;
    createdAt: string;
  };
}
