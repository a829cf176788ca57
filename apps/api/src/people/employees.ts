import type { Page, PageQuery } from '@ttpm/domain/fields';
import type { DirectoryEntry, Employee, EmployeeChanges } from '@ttpm/domain/people/schemas';
import { can, mayActOn } from '@ttpm/domain/permissions';
import type { InferResult } from 'kysely';
import type { Sql } from '../database/database';
import { mapPage, readPage } from '../database/paging';
import { announce, type ReadContext, type WriteContext } from '../http/context';
import { checkVersion, forbidden, notFound } from '../http/errors';
import { checkSalary } from './salary';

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
      .select(['role', 'status', 'inviteEmail as email', 'phone'])
  );
}

type Row = InferResult<ReturnType<typeof selectEmployees>>[number];

function toEntry({ vacationDays, sickDays, ...row }: Row): DirectoryEntry {
  return {
    ...row,
    email: row.email || (row.contactEmail ?? ''),
    phone: row.phone ?? row.contactPhone,
    leaveBalances: { vacation: vacationDays, sick: sickDays },
  };
}

export async function readEntry(db: Sql, id: string): Promise<DirectoryEntry> {
  const row = selectEmployees(db).where('employees.id', '=', id);
  return toEntry(await row.executeTakeFirstOrThrow(notFound));
}

/** Former members stay listed. Someone whose invite was withdrawn never worked here. */
export async function listEmployees(
  { db, actor }: ReadContext,
  page: PageQuery,
): Promise<Page<DirectoryEntry>> {
  const rows = selectEmployees(db)
    .where('employees.orgId', '=', actor.workspaceId)
    .where((row) => row.or([row('status', '!=', 'removed'), row('joinedOn', 'is not', null)]));
  return mapPage(await readPage(rows, page, ['employees.name', 'employees.id']), toEntry);
}

/** HR sees everything, the person all but their pay, and a manager only the job and balances. */
export async function readEmployee(
  { db, actor }: ReadContext,
  { id }: { id: string },
): Promise<Employee> {
  const entry = await readEntry(db, id);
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
function termsOf(entry: DirectoryEntry) {
  const { hireDate, baseSalary, salaryCurrency, leaveBalances } = entry;
  const { vacation: vacationDays, sick: sickDays } = leaveBalances;
  return { hireDate, baseSalary, salaryCurrency, vacationDays, sickDays };
}

export async function updateEmployee(
  context: WriteContext,
  { id, version, ...changes }: EmployeeChanges & { id: string },
): Promise<DirectoryEntry> {
  const { db, actor } = context;
  const current = await readEntry(db, id);
  const leaveBalances = { ...current.leaveBalances, ...changes.leaveBalances };
  const wanted = { ...current, ...changes, leaveBalances };
  const terms = termsOf({ ...wanted, baseSalary: checkSalary(wanted, actor.localCurrency) });

  const termsChange = JSON.stringify(terms) !== JSON.stringify(termsOf(current));
  if (termsChange && !mayActOn(actor, id)) throw forbidden();
  checkVersion(current, version);

  await db
    .updateTable('employees')
    .set({ ...terms, name: wanted.name, jobTitle: wanted.jobTitle, version: current.version + 1 })
    .$if(wanted.hireDate !== current.hireDate, (row) => row.set({ hireDateEnteredAt: context.now }))
    .where('id', '=', id)
    .execute();
  announce(context, 'people', { holding: 'seeColleagues', employeeIds: [id] });
  return readEntry(db, id);
}
