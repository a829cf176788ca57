import * as schemas from '@ttpm/domain/attendance/schemas';
import { byId, date, id, month, pageOf } from '@ttpm/domain/fields';
import { z } from 'zod';
import { wholePage } from '../database/paging';
import { byOrgId, byRecord } from '../http/locate';
import { command, query } from '../http/route';
import { countAttention, readAttention } from './attention';
import { confirmCheckIns, correctDay, correctSeveral } from './corrections';
import { readDay, readGrid } from './days';
import { exportTimesheet } from './export';
import { listRecords } from './records';
import { decideRequest, listRequests, requestCorrection, withdrawRequest } from './requests';
import { readClock, recordTap } from './taps';
import { readPersonMonth, readTimesheet } from './timesheet';

const inOrganization = z.object({ orgId: id });
const forMembers = { needs: 'ownRecords', workspace: byOrgId } as const;
const forManagers = { needs: 'manageAttendance', workspace: byOrgId } as const;

const ownRoutes = [
  command({
    ...forMembers,
    method: 'POST',
    url: '/attendance/check-in',
    summary: 'Check in. A tap that a manager must decide answers with its request',
    input: schemas.tapInput,
    reply: schemas.tapAnswer,
    run: (context, input) => recordTap(context, 'checkIn', input),
  }),
  command({
    ...forMembers,
    method: 'POST',
    url: '/attendance/check-out',
    summary: 'Check out. A tap that a manager must decide answers with its request',
    input: schemas.tapInput,
    reply: schemas.tapAnswer,
    run: (context, input) => recordTap(context, 'checkOut', input),
  }),
  query({
    ...forMembers,
    url: '/attendance/clock',
    summary: "The server's time with the caller's latest records and coming shifts",
    input: inOrganization,
    reply: schemas.clockSchema,
    run: readClock,
  }),
  query({
    ...forMembers,
    url: '/attendance',
    summary: "Records in date order: everyone's for those who manage attendance, else one's own",
    input: schemas.recordQuery,
    reply: pageOf(schemas.recordSchema),
    run: listRecords,
  }),
  query({
    ...forMembers,
    url: '/attendance/month',
    summary: "One person's month, day by day and in total",
    input: inOrganization.extend({ month, employeeId: id.optional() }),
    reply: schemas.personMonthSchema,
    run: readPersonMonth,
  }),
  query({
    ...forMembers,
    url: '/attendance/day',
    summary: "One person's day with its history and requests",
    input: inOrganization.extend({ date, employeeId: id.optional() }),
    reply: schemas.dayDetailSchema,
    run: readDay,
  }),
];

const requestRoutes = [
  query({
    ...forMembers,
    url: '/attendance/requests',
    summary: 'Correction requests, latest work date first',
    input: schemas.requestQuery,
    reply: pageOf(schemas.requestSchema),
    run: listRequests,
  }),
  command({
    ...forMembers,
    method: 'POST',
    url: '/attendance/requests',
    summary: "Ask for a correction of one's own day",
    input: schemas.newRequest,
    reply: schemas.requestSchema,
    run: requestCorrection,
  }),
  command({
    method: 'POST',
    url: '/attendance/requests/:id/withdraw',
    summary: "Withdraw one's own pending request",
    needs: 'ownRecords',
    workspace: byRecord('correctionRequests'),
    params: byId,
    reply: schemas.requestSchema,
    run: withdrawRequest,
  }),
  ...(['approve', 'reject'] as const).map((verb) =>
    command({
      method: 'POST',
      url: `/attendance/requests/:id/${verb}`,
      summary: verb === 'approve' ? 'Approve a request and correct its day' : 'Reject a request',
      needs: 'manageAttendance',
      workspace: byRecord('correctionRequests'),
      params: byId,
      input: schemas.decision,
      reply: schemas.requestSchema,
      run: (context, input) =>
        decideRequest(context, verb === 'approve' ? 'approved' : 'rejected', input),
    }),
  ),
];

const managerRoutes = [
  command({
    method: 'POST',
    url: '/attendance/corrections',
    summary: "Add, change or void a person's day",
    needs: 'manageAttendance',
    workspace: ({ employeeId }, db, caller) =>
      byRecord('employees')({ id: employeeId }, db, caller),
    input: schemas.newCorrection,
    reply: schemas.recordSchema,
    run: correctDay,
  }),
  command({
    ...forManagers,
    method: 'POST',
    url: '/attendance/corrections/bulk',
    summary: 'Record the same times for several people',
    input: schemas.bulkCorrection,
    reply: pageOf(schemas.recordSchema),
    run: async (context, input) => wholePage(await correctSeveral(context, input)),
  }),
  command({
    ...forManagers,
    method: 'POST',
    url: '/attendance/confirm',
    summary: 'Confirm check-ins that were recorded offline',
    input: schemas.confirmation,
    reply: pageOf(schemas.recordSchema),
    run: async (context, input) => wholePage(await confirmCheckIns(context, input)),
  }),
  query({
    ...forManagers,
    url: '/attendance/grid',
    summary: "Everyone's day, today unless a date is given",
    input: inOrganization.extend({ date: date.optional() }),
    reply: schemas.gridSchema,
    run: readGrid,
  }),
  query({
    ...forManagers,
    url: '/attendance/attention',
    summary: 'The requests, missing check-outs and offline check-ins that wait for the caller',
    input: inOrganization,
    reply: schemas.attentionSchema,
    run: readAttention,
  }),
  query({
    ...forManagers,
    url: '/attendance/attention/count',
    summary: 'How many things wait for the caller',
    input: inOrganization,
    reply: schemas.attentionCountSchema,
    run: countAttention,
  }),
  query({
    ...forManagers,
    url: '/attendance/timesheet',
    summary: "Everyone's month",
    input: inOrganization.extend({ month }),
    reply: schemas.timesheetSchema,
    run: readTimesheet,
  }),
  query({
    ...forManagers,
    url: '/attendance/timesheet/export',
    summary: "Everyone's month as CSV, a row for each day or for each person",
    input: schemas.exportQuery,
    reply: schemas.exportSchema,
    run: exportTimesheet,
  }),
];

export const attendanceRoutes = [...ownRoutes, ...requestRoutes, ...managerRoutes];
