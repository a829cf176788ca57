import type { CorrectionRequest, Tap } from '@ttpm/domain/attendance/schemas';
import type { Sql } from '../database/database';
import { announce, type ReadContext, type WriteContext } from '../http/context';
import { toBreaks, type Range } from './records';
import type { RequestRow } from './tables';

export function selectRequests(db: Sql) {
  return db
    .selectFrom('correctionRequests')
    .innerJoin('employees', 'employees.id', 'correctionRequests.employeeId')
    .selectAll('correctionRequests')
    .select('employees.name as employeeName');
}

export const toRequest = (row: RequestRow): CorrectionRequest => ({
  ...row,
  voidsDay: row.voidsDay === 1,
  reopensDay: row.reopensDay === 1,
  breaks: row.breaks === null ? null : toBreaks(row.breaks),
  taps: JSON.parse(row.taps) as Tap[],
});

export async function loadPendingRequests(
  { db, actor }: ReadContext,
  { from, to, employeeIds }: Range,
): Promise<CorrectionRequest[]> {
  const pending = selectRequests(db)
    .where('correctionRequests.orgId', '=', actor.workspaceId)
    .where('status', '=', 'pending')
    .where('date', '>=', from)
    .where('date', '<=', to);
  const rows = await (
    employeeIds ? pending.where('employeeId', 'in', employeeIds) : pending
  ).execute();
  return rows.map(toRequest);
}

export async function saveRequest(context: WriteContext, request: CorrectionRequest) {
  const { employeeName, ...fields } = request;
  const row = {
    ...fields,
    orgId: context.actor.workspaceId,
    voidsDay: Number(request.voidsDay),
    reopensDay: Number(request.reopensDay),
    breaks: request.breaks && JSON.stringify(request.breaks),
    taps: JSON.stringify(request.taps),
  };
  await context.db
    .insertInto('correctionRequests')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
  announce(context, 'requests', { holding: 'manageAttendance', employeeIds: [request.employeeId] });
  return request;
}
