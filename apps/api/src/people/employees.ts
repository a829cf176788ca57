import type { Page, PageQuery } from '@ttpm/domain/fields';
import type { DirectoryEntry, Employee, EmployeeChanges } from '@ttpm/domain/people/schemas';
import { can, mayActOn } from '@ttpm/domain/permissions';
import { Refusal } from '@ttpm/domain/refusal';
import type { InferResult } from 'kysely';
import type { Sql } from '../database/database';
import { mapPage, readPage } from '../database/paging';
import { announce, type ReadContext, type WriteContext } from '../http/context';
import { checkVersion, forbidden, malformed, notFound } from '../http/errors';
import { addressInUse, findHolders, setContactEmail } from '../organizations/addresses';
import { readInviteHistory } from '../organizations/members';
import { loadSalariesToday } from '../payroll/rates';
import { setSalary } from '../payroll/salaries';
import { changeEmployment, checkHireDate, checkLastDay, readEmployment } from './employment';

function selectEmployees(db: Sql) {
  return (
    db
      .selectFrom('employees')
      .innerJoin('memberships', 'memberships.id', 'employees.membershipId')
      // Someone who has left no longer shares their phone number.
      .leftJoin('users', (join) =>
        join.onRef('users.id', '=', 'memberships.userId').on('status', '=', 'active'),
      )
      .selectAll('employees')
      .select(['role', 'status', 'inviteEmail', 'users.id as userId', 'phone'])
  );
}

type Row = InferResult<ReturnType<typeof selectEmployees>>[number];

async function entryMaker(context: ReadContext, rows: Row[]) {
  const salaryOf = await loadSalariesToday(
    context,
    rows.map(({ id }) => id),
  );
  return (row: Row): DirectoryEntry => ({
    ...row,
    ...salaryOf(row.id),
    hasAccount: row.userId !== null,
    email: row.inviteEmail || (row.contactEmail ?? ''),
    phone: row.contactPhone ?? row.phone,
    leaveBalances: { vacation: row.vacationDays, sick: row.sickDays },
  });
}

export async function readEntry(context: ReadContext, id: string): Promise<DirectoryEntry> {
  const row = await selectEmployees(context.db)
    .where('employees.id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  return (await entryMaker(context, [row]))(row);
}

/** Former members stay listed. Someone whose invite was withdrawn never worked here. */
export const selectDirectory = ({ db, actor }: ReadContext) =>
  selectEmployees(db)
    .where('employees.orgId', '=', actor.workspaceId)
    .where((row) => row.or([row('status', '!=', 'removed'), row('joinedOn', 'is not', null)]));

export async function listEmployees(
  context: ReadContext,
  paging: PageQuery,
): Promise<Page<DirectoryEntry>> {
  const rows = selectDirectory(context);
  const page = await readPage(rows, paging, ['employees.name', 'employees.id']);
  return mapPage(page, await entryMaker(context, page.items));
}

/** HR sees everything, the person all but their pay, and a manager only the job and balances. */
export async function readEmployee(
  context: ReadContext,
  { id }: { id: string },
): Promise<Employee> {
  const { actor } = context;
  const entry = await readEntry(context, id);
  if (can(actor.role, 'managePay')) return entry;

  const { orgId, name, jobTitle, status, leaveBalances, version } = entry;
  const colleague = { id, orgId, name, jobTitle, status, leaveBalances, version };
  if (id === actor.employeeId) {
    const { membershipId, role, email, phone, hireDate, lastDay } = entry;
    return { ...colleague, membershipId, role, email, phone, hireDate, lastDay };
  }
  if (!can(actor.role, 'seeLeave')) throw forbidden();
  return colleague;
}

/** What nobody but the owner changes for themselves. */
const termsOf = ({
  hireDate,
  lastDay,
  leaveBalances,
}: Pick<DirectoryEntry, 'hireDate' | 'lastDay' | 'leaveBalances'>) =>
  JSON.stringify([hireDate, lastDay, leaveBalances.vacation, leaveBalances.sick]);

async function changeEmail(context: WriteContext, person: DirectoryEntry, email: string) {
  if (person.hasAccount || person.status !== 'active') {
    const message = 'That address belongs to an account or an invite. A new invite changes it.';
    throw new Refusal('address_fixed', message);
  }
  const [holder] = email ? await findHolders(context, email) : [];
  if (holder && holder.status !== 'removed') throw addressInUse(holder);
  await setContactEmail(context, person.id, email || null);
}

async function changeDates(
  context: WriteContext,
  person: DirectoryEntry,
  dates: Pick<DirectoryEntry, 'hireDate' | 'lastDay'>,
) {
  if (dates.hireDate === person.hireDate && dates.lastDay === person.lastDay) return;
  // Someone who is invited back has still left until they accept.
  const { statusBeforeInvite } = await readInviteHistory(context.db, person.membershipId);
  const hasLeft = [person.status, statusBeforeInvite].includes('removed');
  if (hasLeft && person.lastDay && !dates.lastDay) throw malformed({ lastDay: 'required' });
  const employment = { ...(await readEmployment(context.db, person.id)), ...dates };
  checkLastDay(employment);
  if (dates.hireDate !== person.hireDate) checkHireDate(employment);
  await changeEmployment(context, person.id, dates);
}

export async function updateEmployee(
  context: WriteContext,
  { id, version, ...changes }: EmployeeChanges & { id: string },
): Promise<DirectoryEntry> {
  const { db, actor } = context;
  const current = await readEntry(context, id);
  const leaveBalances = { ...current.leaveBalances, ...changes.leaveBalances };
  const wanted = { ...current, ...changes, leaveBalances };
  if (termsOf(wanted) !== termsOf(current) && !mayActOn(actor, id)) throw forbidden();
  checkVersion(current, version);

  const { name, jobTitle, email, phone, hireDate, lastDay } = wanted;
  if ((email ?? '') !== current.email) await changeEmail(context, current, email ?? '');
  await db
    .updateTable('employees')
    .set({
      name,
      jobTitle,
      ...(phone !== current.phone && { contactPhone: phone || null }),
      vacationDays: leaveBalances.vacation,
      sickDays: leaveBalances.sick,
    })
    .where('id', '=', id)
    .execute();
  // These come after the balances are stored, since a new last day can refund leave.
  await changeDates(context, current, { hireDate, lastDay });
  await setSalary(context, id, changes);
  await db
    .updateTable('employees')
    .set({ version: current.version + 1 })
    .where('id', '=', id)
    .execute();
  announce(context, 'people', { holding: 'seeColleagues', employeeIds: [id] });
  return readEntry(context, id);
}
