import { randomUUID } from 'node:crypto';
import type { DirectoryEntry, NewEmployee } from '@ttpm/domain/people/schemas';
import { dateIn } from '@ttpm/domain/zones';
import { claimId } from '../database/ids';
import { announce, type WriteContext } from '../http/context';
import { readEntry } from './employees';
import { checkSalary } from './salary';

export async function addEmployee(
  context: WriteContext,
  input: NewEmployee,
): Promise<DirectoryEntry> {
  const { db, actor, now } = context;
  const { orgId, name, hireDate, lastDay, baseSalary = null, salaryCurrency = 'USD' } = input;
  const id = await claimId(db, 'employees', input.id);
  const membershipId = randomUUID();
  await db
    .insertInto('memberships')
    .values({
      id: membershipId,
      orgId,
      inviteEmail: '',
      role: 'employee',
      status: 'active',
      createdAt: now,
      version: 1,
    })
    .execute();
  await db
    .insertInto('employees')
    .values({
      id,
      orgId,
      membershipId,
      name,
      jobTitle: input.jobTitle ?? '',
      contactEmail: input.email,
      contactPhone: input.phone || null,
      hireDate,
      hireDateEnteredAt: hireDate ? now : null,
      joinedOn: dateIn(now, actor.timeZone),
      lastDay,
      baseSalary: checkSalary({ baseSalary, salaryCurrency }, actor.localCurrency),
      salaryCurrency,
      vacationDays: input.leaveBalances?.vacation ?? 0,
      sickDays: input.leaveBalances?.sick ?? 0,
      version: 1,
    })
    .execute();
  announce(context, 'people', { holding: 'seeColleagues' });
  return readEntry(db, id);
}
