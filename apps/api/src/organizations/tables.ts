import type { Membership, Workspace } from '@ttpm/domain/organizations/schemas';
import type { Generated } from 'kysely';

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
    /** A JSON array of `PastWeekend`, in date order. */
    pastWeekends: Generated<string>;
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
    /** A JSON array of `Gap`: each time that they left and came back. */
    gaps: Generated<string>;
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
