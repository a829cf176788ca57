import { randomUUID } from 'node:crypto';
import { checkChange, checkInNeeded } from '@ttpm/domain/attendance/corrections';
import type { Decision, NewRequest, RequestQuery } from '@ttpm/domain/attendance/inputs';
import { isClosedOn, recordOn } from '@ttpm/domain/attendance/record';
import { regroup } from '@ttpm/domain/attendance/regroup';
import { askingFor, joinTap, timesAsked } from '@ttpm/domain/attendance/requests';
import type { CorrectionRequest, Tap } from '@ttpm/domain/attendance/schemas';
import { mayActOn } from '@ttpm/domain/permissions';
import { Refusal } from '@ttpm/domain/refusal';
import { notify } from '../bell/notify';
import type { Sql } from '../database/database';
import { claimId } from '../database/ids';
import { mapPage, readPage } from '../database/paging';
import { followFacts } from '../facts';
import { ownEmployeeId } from '../http/actor';
import type { ReadContext, WriteContext } from '../http/context';
import { checkVersion, forbidden, notFound } from '../http/errors';
import { membersWhoCan } from '../organizations/members';
import { narrowedTo } from '../schedule/access';
import { applyCorrection, factsAround } from './corrections';
import { rangeOn } from './dayFacts';
import { dayLink } from './notices';
import { loadPendingRequests, saveRequest, selectRequests, toRequest } from './requestStore';

/** Keeps one request's row small, whatever a faulty client sends. */
const maxTapsPerRequest = 100;

const requestPending = () =>
  new Refusal('request_pending', 'That day already has a request. Withdraw it first.');

export async function listRequests({ db, actor }: ReadContext, query: RequestQuery) {
  const employeeId = narrowedTo(actor, query.employeeId);
  let rows = selectRequests(db).where('correctionRequests.orgId', '=', query.orgId);
  if (employeeId) rows = rows.where('employeeId', '=', employeeId);
  if (query.status) rows = rows.where('status', '=', query.status);
  return mapPage(await readPage(rows, query, ['date', 'correctionRequests.id'], 'desc'), toRequest);
}

type Asked = ReturnType<typeof askingFor> & Pick<CorrectionRequest, 'id' | 'date' | 'reason'>;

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
  const { date, reason } = input;
  const employeeId = ownEmployeeId(actor);
  const id = await claimId(db, 'correctionRequests', input.id);
  const pending = await loadPendingRequests(context, rangeOn(date, employeeId));
  if (pending.length > 0) throw requestPending();
  const person = await factsAround(context, date, employeeId);
  checkChange(input, person, now);
  const asking = askingFor(input);
  // A check-out that is tapped later was not the one meant.
  asking.reopensDay &&= Boolean(recordOn(person, date)?.checkOut);
  return openRequest(context, { ...asking, id, date, reason });
}

export function addTapToRequest(
  context: WriteContext,
  tap: Tap,
  date: string,
  pending: CorrectionRequest | undefined,
): Promise<CorrectionRequest> {
  const joined = joinTap(pending, tap);
  if (!pending) {
    return openRequest(context, {
      ...askingFor({}),
      ...joined,
      id: randomUUID(),
      date,
      reason: '',
    });
  }
  if (pending.taps.length >= maxTapsPerRequest) throw requestPending();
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

/** A pending request holds its day's times in place, so they now follow any schedule set meanwhile. */
async function closeRequest(context: WriteContext, request: CorrectionRequest) {
  const { employeeId, date, version } = request;
  const closed = await saveRequest(context, { ...request, version: version + 1 });
  const person = await factsAround(context, date, employeeId);
  const isFixed = (each: string) => isClosedOn(person, each);
  if (regroup(person, { isFixed, newId: randomUUID }).length > 0) {
    await followFacts(context, { cause: 'schedule', ...rangeOn(date, employeeId) });
  }
  return closed;
}

export async function withdrawRequest(context: WriteContext, { id }: { id: string }) {
  const request = await readRequest(context.db, id);
  if (request.employeeId !== context.actor.employeeId) throw forbidden();
  checkPending(request);
  return closeRequest(context, { ...request, status: 'withdrawn' });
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
    const person = await factsAround(context, date, employeeId);
    const times = timesAsked(request, recordOn(person, date));
    if (!times.checkIn && !request.voidsDay) throw checkInNeeded();
    const change = { ...times, date, reason: request.reason || note };
    await applyCorrection(context, person, change, 'approved');
  }
  await notify(context, [employeeId], {
    kind: `correction_${status}`,
    details: { date, note },
    link: dayLink(date),
  });
  return closeRequest(context, {
    ...request,
    status,
    reviewerName: actor.name,
    reviewNote: note || null,
  });
}
