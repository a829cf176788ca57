import type { Attention, AttentionCount } from '@ttpm/domain/attendance/sheets';
import { rangeOfMonth } from '@ttpm/domain/calendar';
import { can } from '@ttpm/domain/permissions';
import { sql, type SelectQueryBuilder } from 'kysely';
import { ownEmployeeId } from '../http/actor';
import type { ReadContext } from '../http/context';
import { loadClosedMonths } from './closedMonths';
import { fromRow, toBreaks } from './records';
import { selectRequests, toRequest } from './requestStore';

/** Of each kind, the oldest this many are listed. */
const maxListed = 200;
/** Counting stops here, so that years of overtime that nobody decides cost nothing more. */
const maxCounted = 5000;

function selectUnsettled({ db, actor, now }: ReadContext) {
  const orgId = actor.workspaceId;
  const records = db
    .selectFrom('attendanceRecords as record')
    .where('record.orgId', '=', orgId)
    // Deciding a day's request settles the day, so it is listed once, as the request.
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('correctionRequests as request')
            .select('request.id')
            .whereRef('request.employeeId', '=', 'record.employeeId')
            .whereRef('request.date', '=', 'record.date')
            .where('request.status', '=', sql.lit('pending')),
        ),
      ),
    );
  const requests = selectRequests(db)
    .where('correctionRequests.orgId', '=', orgId)
    .where('status', '=', 'pending');
  const byKind = (narrowed: typeof records) => ({
    missingCheckOuts: narrowed.where('openUntil', '<=', now),
    // Literals, so that the planner can use the partial indexes.
    unconfirmed: narrowed.where('unconfirmed', '=', sql.lit(1)),
    overtime: narrowed.where('overtimeStatus', '=', sql.lit('waiting')),
  });
  return { records, requests, byKind };
}

/** What waits for the caller. Their own days wait for somebody else, unless they are the owner. */
async function selectWaiting(context: ReadContext) {
  const { actor } = context;
  const { records, requests, byKind } = selectUnsettled(context);
  const leftOut = can(actor.role, 'ownOrganization') ? '' : ownEmployeeId(actor);
  const closed = ['', ...(await loadClosedMonths(context))];
  return {
    requests: requests.where('correctionRequests.employeeId', '!=', leftOut),
    ...byKind(
      records
        .where(sql`substr("record"."date", 1, 7)`, 'not in', closed)
        .where('record.employeeId', '!=', leftOut),
    ),
  };
}

type Waiting = Awaited<ReturnType<typeof selectWaiting>>;

async function countOf<Tables, Table extends keyof Tables>(
  { db }: ReadContext,
  rows: SelectQueryBuilder<Tables, Table, unknown>,
): Promise<number> {
  const counted = rows.clearSelect().select(sql.lit(1).as('one')).limit(maxCounted);
  const found = await sql<{
    count: number;
  }>`select count(*) as count from ${counted} as counted`.execute(db);
  return found.rows[0]?.count ?? 0;
}

const countByKind = async (context: ReadContext, waiting: Waiting) => ({
  requests: await countOf(context, waiting.requests),
  missingCheckOuts: await countOf(context, waiting.missingCheckOuts),
  unconfirmed: await countOf(context, waiting.unconfirmed),
  overtime: await countOf(context, waiting.overtime),
});

/** Everybody's, the caller's own included. */
export function countUnsettledIn(context: ReadContext, month: string) {
  const { from, to } = rangeOfMonth(month);
  const { records, requests, byKind } = selectUnsettled(context);
  return countByKind(context, {
    requests: requests.where('date', '>=', from).where('date', '<=', to),
    ...byKind(records.where('date', '>=', from).where('date', '<=', to)),
  });
}

export async function countAttention(context: ReadContext): Promise<AttentionCount> {
  const { db, actor, now } = context;
  const counts = await countByKind(context, await selectWaiting(context));
  const nextToLapse = await db
    .selectFrom('attendanceRecords')
    .select('openUntil')
    .where('orgId', '=', actor.workspaceId)
    .where('openUntil', '>', now)
    .orderBy('openUntil')
    .limit(1)
    .executeTakeFirst();
  return {
    count: Object.values(counts).reduce((sum, count) => sum + count),
    changesAt: nextToLapse?.openUntil ?? null,
  };
}

async function listOldest(records: Waiting['overtime'], order: 'openUntil' | 'record.date') {
  const rows = await records
    .innerJoin('employees', 'employees.id', 'record.employeeId')
    .selectAll('record')
    .select('employees.name as employeeName')
    .orderBy(order)
    .orderBy('employees.name')
    .limit(maxListed)
    .execute();
  return rows.map(fromRow);
}

export async function readAttention(context: ReadContext): Promise<Attention> {
  const waiting = await selectWaiting(context);
  const requests = await waiting.requests
    .leftJoin('attendanceRecords as record', (join) =>
      join
        .onRef('record.employeeId', '=', 'correctionRequests.employeeId')
        .onRef('record.date', '=', 'correctionRequests.date'),
    )
    .select(['record.checkIn as currentIn', 'record.checkOut as currentOut'])
    .select(['record.breaks as currentBreaks', 'record.correctedAt'])
    .orderBy('correctionRequests.date')
    .orderBy('correctionRequests.id')
    .limit(maxListed)
    .execute();
  return {
    ...(await countAttention(context)),
    requests: requests.map((row) => ({
      ...toRequest(row),
      current: {
        checkIn: row.currentIn,
        checkOut: row.currentOut,
        breaks: toBreaks(row.currentBreaks ?? '[]'),
        correctedAt: row.correctedAt,
      },
    })),
    missingCheckOuts: await listOldest(waiting.missingCheckOuts, 'openUntil'),
    unconfirmed: await listOldest(waiting.unconfirmed, 'record.date'),
    overtime: await listOldest(waiting.overtime, 'record.date'),
  };
}
