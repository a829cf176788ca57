import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { isSameName } from '@ttpm/domain/people/identity';
import type { DirectoryEntry, NewEmployee } from '@ttpm/domain/people/schemas';
import { Refusal } from '@ttpm/domain/refusal';
import { dateIn } from '@ttpm/domain/zones';
import { claimId } from '../database/ids';
import { insertAll } from '../database/insertAll';
import { followFacts } from '../facts';
import { announce, type WriteContext } from '../http/context';
import { addressInUse, findHolders, setContactEmail } from '../organizations/addresses';
import { changeMembership } from '../organizations/memberChanges';
import { readMembershipOf } from '../organizations/members';
import { addFirstSalaries } from '../payroll/salaries';
import { readEntry } from './employees';
import { checkLastDay, resumeEmployment, startTracking } from './employment';

type NewPerson = Omit<NewEmployee, 'orgId'>;

const peoplePerTurn = 200;

async function insertPeople(context: WriteContext, added: NewPerson[]): Promise<void> {
  const { db, actor, now } = context;
  const orgId = actor.workspaceId;
  const joinedOn = dateIn(now, actor.timeZone);
  const people = added.map((person) => ({
    ...person,
    employeeId: person.id ?? randomUUID(),
    membershipId: randomUUID(),
  }));
  const noAccount = { inviteEmail: '', role: 'employee', status: 'active' } as const;
  await insertAll(
    db,
    'memberships',
    people.map(({ membershipId: id }) => ({ ...noAccount, id, orgId, createdAt: now, version: 1 })),
  );
  await insertAll(
    db,
    'employees',
    people.map((person) => ({
      id: person.employeeId,
      orgId,
      membershipId: person.membershipId,
      name: person.name,
      jobTitle: person.jobTitle ?? '',
      contactEmail: person.email || null,
      contactPhone: person.phone || null,
      hireDate: person.hireDate ?? null,
      joinedOn,
      lastDay: person.lastDay ?? null,
      vacationDays: person.leaveBalances?.vacation ?? 0,
      sickDays: person.leaveBalances?.sick ?? 0,
      version: 1,
    })),
  );
  await addFirstSalaries(context, people);
  const employeeIds = people.map(({ employeeId }) => employeeId);
  await followFacts(context, { cause: 'employment', employeeIds });
}

/** Adds people with no account. A long list lets the server's other work go on between batches. */
export async function addPeople(context: WriteContext, people: NewPerson[]): Promise<void> {
  for (let first = 0; first < people.length; first += peoplePerTurn) {
    if (first > 0) await setImmediate();
    await insertPeople(context, people.slice(first, first + peoplePerTurn));
  }
  announce(context, 'people', { holding: 'seeColleagues' });
}

export async function addEmployee(
  context: WriteContext,
  input: NewEmployee,
): Promise<DirectoryEntry> {
  checkLastDay(input);
  for (const holder of input.email ? await findHolders(context, input.email) : []) {
    if (holder.status !== 'removed') throw addressInUse(holder);
    if (holder.joinedOn && isSameName(holder.name, input.name)) {
      const { name, employeeId } = holder;
      const message = `${name} worked here before. Bring their record back instead.`;
      throw new Refusal('worked_here_before', message, { name, employeeId });
    }
  }
  const id = await claimId(context.db, 'employees', input.id);
  await addPeople(context, [{ ...input, id }]);
  return readEntry(context, id);
}

/** Brings a former member back with no account. Only an invite gives access. */
export async function bringBack(
  context: WriteContext,
  { id }: { id: string },
): Promise<DirectoryEntry> {
  const member = await readMembershipOf(context.db, id);
  if (member.status !== 'removed') {
    throw new Refusal('already_member', 'That person is already a member.');
  }
  const { email } = await readEntry(context, id);
  const holders = email ? await findHolders(context, email) : [];
  const isTaken = holders.some(({ status }) => status !== 'removed');
  await setContactEmail(context, id, isTaken ? null : email || null);
  await changeMembership(context, member, {
    status: 'active',
    role: 'employee',
    inviteEmail: '',
    userId: null,
  });
  await resumeEmployment(context, id);
  await startTracking(context, id);
  return readEntry(context, id);
}
