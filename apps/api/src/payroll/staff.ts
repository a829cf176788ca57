import type { Employment } from '@ttpm/domain/payroll/employment';
import type { Gap } from '@ttpm/domain/people/gaps';
import { dateIn } from '@ttpm/domain/zones';
import type { ReadContext } from '../http/context';

export interface Person extends Employment {
  id: string;
  name: string;
  /** Their invite was withdrawn before they ever worked here. */
  isWithdrawn: boolean;
}

/** Everyone, or the people named, with the dates of their employment. Leavers are included. */
export async function loadStaff(
  { db, actor }: ReadContext,
  employeeIds?: string[],
): Promise<Person[]> {
  let people = db
    .selectFrom('employees')
    .innerJoin('memberships', 'memberships.id', 'employees.membershipId')
    .select(['employees.id', 'name', 'hireDate', 'joinedOn', 'lastDay', 'gaps'])
    .select(['status', 'memberships.createdAt', 'declinedAt'])
    .where('employees.orgId', '=', actor.workspaceId);
  if (employeeIds) people = people.where('employees.id', 'in', employeeIds);
  const rows = await people.orderBy('name').orderBy('employees.id').execute();
  return rows.map(({ joinedOn, gaps, status, createdAt, declinedAt, ...person }) => ({
    ...person,
    gaps: JSON.parse(gaps) as Gap[],
    invitedOn: joinedOn && !declinedAt ? null : dateIn(createdAt, actor.timeZone),
    isWithdrawn: status === 'removed' && !joinedOn,
  }));
}
