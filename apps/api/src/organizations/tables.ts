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
  /** Everyone on the staff list has one. Someone with no account is `active` with no `userId`. */
  memberships: Omit<Membership, 'orgName' | 'employeeId' | 'name'> & {
    /** When the person was added, or first invited. */
    createdAt: string;
    /** What an open invite goes back to if it is withdrawn. Null when the invite added the person. */
    statusBeforeInvite: 'active' | 'removed' | null;
    /** When they last lost access. */
    endedAt: string | null;
    /** When the invite that added them was declined. Empty again once they accept one. */
    declinedAt: string | null;
  };
  employees: {
    id: string;
    orgId: string;
    membershipId: string;
    name: string;
    jobTitle: string;
    /** Their address while no invite or account holds it. */
    contactEmail: string | null;
    /** The number that the organization was given, until they change the one in their profile. */
    contactPhone: string | null;
    hireDate: string | null;
    /** The day on which they were added, or accepted the invite that added them. */
    joinedOn: string | null;
    lastDay: string | null;
    /** A JSON array of `Gap`: each time that they left and came back. */
    gaps: Generated<string>;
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
