import type { Attention } from '@ttpm/domain/attendance/schemas';
import { can } from '@ttpm/domain/permissions';
import { sql } from 'kysely';
import { ownEmployeeId } from '../http/actor';
import type { ReadContext } from '../http/context';
import { fromRow } from './records';
import { selectRequests, toRequest } from './requests';

/** Of each kind, the oldest this many are listed. The count covers them all. */
const maxListed = 200;

/** What waits for the caller. Their own days wait for somebody else, unless they are the owner. */
function selectWaiting({ db, actor, now }: ReadContext) {
  const orgId = actor.workspaceId;
  const leftOut = can(actor.role, 'ownOrganization') ? '' : ownEmployeeId(actor);
  const records = db
    .selectFrom('attendanceRecords as record')
    .innerJoin('employees', 'employees.id', 'record.employeeId')
    .selectAll('record')
    .select('employees.name as employeeName')
    .where('record.orgId', '=', orgId)
    .where('record.employeeId', '!=', leftOut)
    // Deciding a day's request settles the day, so it is listed once, as the request.
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('correctionRequests as request')
            .select('request.id')
            .whereRef('request.employeeId', '=', 'record.employeeId')
            .whereRef('request.date', '=', 'record.date')
            .where('request.status', '=', 'pending'),
        ),
      ),
    );
  return {
    requests: selectRequests(db)
      .where('correctionRequests.orgId', '=', orgId)
      .where('status', '=', 'pending')
      .where('correctionRequests.employeeId', '!=', leftOut),
    missingCheckOuts: records.where('openUntil', '<=', now),
    // A literal, so that the planner can use the partial index.
    unconfirmed: records.where('unconfirmed', '=', sql.lit(1)),
  };
}

export async function countAttention(context: ReadContext): Promise<{ count: number }> {
  let count = 0;
  for (const waiting of Object.values(selectWaiting(context))) {
    const { rows } = await sql<{ count: number }>`
      select count(*) as count from ${waiting} as waiting
    `.execute(context.db);
    count += rows[0]?.count ?? 0;
  }
  return { count };
}

export async function readAttention(context: ReadContext): Promise<Attention> {
  const waiting = selectWaiting(context);
  const requests = await waiting.requests
    .leftJoin('attendanceRecords as record', (join) =>
      join
        .onRef('record.employeeId', '=', 'correctionRequests.employeeId')
        .onRef('record.date', '=', 'correctionRequests.date'),
    )
    .select(['record.checkIn as currentIn', 'record.checkOut as currentOut'])
    .orderBy('correctionRequests.date')
    .orderBy('correctionRequests.id')
    .limit(maxListed)
    .execute();
  const missing = await waiting.missingCheckOuts.orderBy('openUntil').limit(maxListed).execute();
  const unconfirmed = await waiting.unconfirmed.orderBy('record.date').limit(maxListed).execute();
  return {
    ...(await countAttention(context)),
    requests: requests.map((row) => ({
      ...toRequest(row),
      current: { checkIn: row.currentIn, checkOut: row.currentOut },
    })),
    missingCheckOuts: missing.map(fromRow),
    unconfirmed: unconfirmed.map(fromRow),
  };
}
