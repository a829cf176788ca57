import { randomUUID } from 'node:crypto';
import { changeAskedBy, checkChange } from '@ttpm/domain/attendance/corrections';
import type {
  CorrectionRequest,
  Decision,
  NewRequest,
  RequestQuery,
  Tap,
} from '@ttpm/domain/attendance/schemas';
import { joinTap } from '@ttpm/domain/attendance/taps';
import { mayActOn } from '@ttpm/domain/permissions';
import { Refusal } from '@ttpm/domain/refusal';
import { notify } from '../bell/notify';
import type { Sql } from '../database/database';
import { claimId } from '../database/ids';
import { mapPage, readPage } from '../database/paging';
import { ownEmployeeId } from '../http/actor';
import { announce, type ReadContext, type WriteContext } from '../http/context';
import { checkVersion, forbidden, notFound } from '../http/errors';
import { membersWhoCan } from '../organizations/members';
import { narrowedTo } from '../schedule/access';
import { loadDayFacts, rangeAround } from './dayFacts';
import { applyCorrection, dayLink } from './corrections';
import type { Range } from './records';

/** Keeps one request's row small, whatever a faulty client sends. */
const maxTapsPerRequest = 50;

export function selectRequests(db: Sql) {
  return db
    .selectFrom('correctionRequests')
    .innerJoin('employees', 'employees.id', 'correctionRequests.employeeId')
    .selectAll('correctionRequests')
    .select('employees.name as employeeName');
}

export function toRequest<Row extends { voidsDay: number; taps: string }>({
  voidsDay,
  taps,
  ...row
}: Row) {
  return { ...row, voidsDay: voidsDay === 1, taps: JSON.parse(taps) as Tap[] };
}

export async function loadPendingRequests(
  { db }: ReadContext,
  { from, to, employeeId }: Required<Range>,
): Promise<CorrectionRequest[]> {
  const rows = await selectRequests(db)
    .where((where) => where.and({ employeeId, status: 'pending' }))
    .where('date', '>=', from)
    .where('date', '<=', to)
    .execute();
  return rows.map(toRequest);
}

export async function listRequests({ db, actor }: ReadContext, query: RequestQuery) {
  const employeeId = narrowedTo(actor, query.employeeId);
  let rows = selectRequests(db).where('correctionRequests.orgId', '=', query.orgId);
  if (employeeId) rows = rows.where('employeeId', '=', employeeId);
  if (query.status) rows = rows.where('status', '=', query.status);
  return mapPage(await readPage(rows, query, ['date', 'correctionRequests.id'], 'desc'), toRequest);
}

async function saveRequest(context: WriteContext, request: CorrectionRequest) {
  const { employeeName, ...fields } = request;
  const row = {
    ...fields,
    orgId: context.actor.workspaceId,
    voidsDay: Number(request.voidsDay),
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

type Asked = Pick<
  CorrectionRequest,
  'id' | 'date' | 'checkIn' | 'checkOut' | 'voidsDay' | 'reason' | 'taps'
>;

async function openRequest(context: WriteContext, asked: Asked) {
  const { actor, now } = context;
  await notify(context, await membersWhoCan(context, 'manageAttendance'), {
    kind: 'correction_requested',
    details: { date: asked.date },
    link: 'team-attendance/attention',
  });
  return saveRequest(context, {
    ...asked,
    employeeId: ownEmployeeId(actor),
    employeeName: actor.name,
    status: 'pending',
    reviewerName: null,
    reviewNote: null,
    createdAt: now,
    version: 1,
  });
}

export async function requestCorrection(context: WriteContext, input: NewRequest) {
  const { db, actor, now } = context;
  const { date, reason, checkIn, checkOut = null } = input;
  const employeeId = ownEmployeeId(actor);
  const id = await claimId(db, 'correctionRequests', input.id);
  const pending = await loadPendingRequests(context, { from: date, to: date, employeeId });
  if (pending.length > 0) {
    throw new Refusal('request_pending', 'That day already has a request. Withdraw it first.');
  }
  const asked = { checkIn: checkIn ?? null, checkOut, voidsDay: checkIn === null };
  const factsOf = await loadDayFacts(context, rangeAround(date, employeeId));
  checkChange({ ...changeAskedBy(asked), date, reason }, factsOf(employeeId), now);
  return openRequest(context, { ...asked, id, date, reason, taps: [] });
}

export function addTapToRequest(
  context: WriteContext,
  tap: Tap,
  date: string,
  pending: CorrectionRequest | undefined,
): Promise<CorrectionRequest> {
  const joined = joinTap(pending, tap);
  if (!pending) return openRequest(context, { ...joined, id: randomUUID(), date, voidsDay: false });
  if (pending.taps.length >= maxTapsPerRequest) {
    throw new Refusal('request_pending', 'That day already has a request. Withdraw it first.');
  }
  return saveRequest(context, { ...pending, ...joined, version: pending.version + 1 });
}

async function readRequest(db: Sql, id: string): Promise<CorrectionRequest> {
  const selected = selectRequests(db).where('correctionRequests.id', '=', id);
  return toRequest(await selected.executeTakeFirstOrThrow(notFound));
}

function checkPending({ status }: CorrectionRequest): void {
  if (status === 'pending') return;
  throw new Refusal('request_closed', `That request was already ${status}.`);
}

export async function withdrawRequest(context: WriteContext, { id }: { id: string }) {
  const request = await readRequest(context.db, id);
  if (request.employeeId !== context.actor.employeeId) throw forbidden();
  checkPending(request);
  return saveRequest(context, { ...request, status: 'withdrawn', version: request.version + 1 });
}

export async function decideRequest(
  context: WriteContext,
  status: 'approved' | 'rejected',
  { id, note, version }: Decision & { id: string },
): Promise<CorrectionRequest> {
  const { db, actor } = context;
  const request = await readRequest(db, id);
  const { employeeId, date } = request;
  if (!mayActOn(actor, employeeId)) throw forbidden();
  checkPending(request);
  checkVersion(request, version);
  if (status === 'approved') {
    const change = { ...changeAskedBy(request), employeeId, date, reason: request.reason || note };
    await applyCorrection(context, change, 'approved');
  }
  await notify(context, [employeeId], {
    kind: `correction_${status}`,
    details: { date, note },
    link: dayLink(date),
  });
  return saveRequest(context, {
    ...request,
    status,
    reviewerName: actor.name,
    reviewNote: note || null,
    version: request.version + 1,
  });
}
