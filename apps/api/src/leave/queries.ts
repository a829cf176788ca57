import type { Page, PageQuery } from '@ttpm/domain/fields';
import type {
  LeaveBalances,
  LeaveQuery,
  LeaveRequest,
  LeaveType,
  TimeAway,
} from '@ttpm/domain/leave/schemas';
import { can } from '@ttpm/domain/permissions';
import { dateIn } from '@ttpm/domain/zones';
import type { Sql } from '../database/database';
import { readPage } from '../database/paging';
import { ownEmployeeId, type Actor } from '../http/actor';
import type { ReadContext } from '../http/context';
import { forbidden, notFound } from '../http/errors';

function selectRequests(db: Sql) {
  return db
    .selectFrom('leaveRequests')
    .innerJoin('employees', 'employees.id', 'leaveRequests.employeeId')
    .leftJoin('employees as reviewers', 'reviewers.id', 'leaveRequests.reviewerId')
    .selectAll('leaveRequests')
    .select(['employees.name as employeeName', 'reviewers.name as reviewerName'])
    .select((row) =>
      row
        .case('type')
        .when('vacation')
        .then(row.ref('employees.vacationDays'))
        .when('sick')
        .then(row.ref('employees.sickDays'))
        .end()
        .as('balance'),
    );
}

function checkMaySee(actor: Actor, employeeId: string): void {
  if (employeeId !== actor.employeeId && !can(actor.role, 'seeLeave')) throw forbidden();
}

export async function readRequest(
  { db, actor }: ReadContext,
  { id }: { id: string },
): Promise<LeaveRequest> {
  const request = await selectRequests(db)
    .where('leaveRequests.id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  checkMaySee(actor, request.employeeId);
  return request;
}

/** Latest dates first, except that requests which wait for a decision come soonest first. */
export function listRequests(
  { db, actor }: ReadContext,
  input: LeaveQuery,
): Promise<Page<LeaveRequest>> {
  const { orgId, status } = input;
  const employeeId =
    input.employeeId ?? (can(actor.role, 'seeLeave') ? undefined : ownEmployeeId(actor));
  let requests = selectRequests(db).where('leaveRequests.orgId', '=', orgId);
  if (employeeId) {
    checkMaySee(actor, employeeId);
    requests = requests.where('employeeId', '=', employeeId);
  }
  if (status) requests = requests.where('status', '=', status);
  const direction = status === 'pending' ? 'asc' : 'desc';
  return readPage(requests, input, ['startDate', 'leaveRequests.id'], direction);
}

export async function readBalances(
  { db, actor }: ReadContext,
  { employeeId = ownEmployeeId(actor) }: { employeeId?: string },
): Promise<LeaveBalances> {
  checkMaySee(actor, employeeId);
  const { vacationDays, sickDays } = await db
    .selectFrom('employees')
    .select(['vacationDays', 'sickDays'])
    .where('id', '=', employeeId)
    .where('orgId', '=', actor.workspaceId)
    .executeTakeFirstOrThrow(notFound);
  const undecided = await db
    .selectFrom('leaveRequests')
    .select(['type', 'days'])
    .where('employeeId', '=', employeeId)
    .where('status', '=', 'pending')
    .execute();
  const pending = (wanted: LeaveType) =>
    undecided.reduce((sum, { type, days }) => (type === wanted ? sum + days : sum), 0);
  return {
    vacation: { balance: vacationDays, pending: pending('vacation') },
    sick: { balance: sickDays, pending: pending('sick') },
  };
}

export function listTimeAway(
  { db, actor, now }: ReadContext,
  page: PageQuery,
): Promise<Page<TimeAway>> {
  const notOver = db
    .selectFrom('leaveRequests')
    .select(['id', 'employeeId', 'startDate', 'endDate'])
    .where('orgId', '=', actor.workspaceId)
    .where('status', '=', 'approved')
    .where('endDate', '>=', dateIn(now, actor.timeZone));
  return readPage(notOver, page, ['startDate', 'id']);
}
