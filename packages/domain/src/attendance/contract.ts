import { z } from 'zod';
import { date, id, month, pageOf } from '../fields';
import type { Routes } from '../routes';
import * as schemas from './schemas';

const inOrganization = z.object({ orgId: id });

export const attendanceContract = {
  'POST /attendance/check-in': {
    summary: 'Check in. A tap that a manager must decide answers with its request',
    needs: 'ownRecords',
    input: schemas.tapInput,
    reply: schemas.tapAnswer,
  },
  'POST /attendance/check-out': {
    summary: 'Check out. A tap that a manager must decide answers with its request',
    needs: 'ownRecords',
    input: schemas.tapInput,
    reply: schemas.tapAnswer,
  },
  'GET /attendance/clock': {
    summary: "The server's time with the caller's latest records and coming shifts",
    needs: 'ownRecords',
    input: inOrganization,
    reply: schemas.clockSchema,
  },
  'GET /attendance': {
    summary: "Records in date order: everyone's for those who manage attendance, else one's own",
    needs: 'ownRecords',
    input: schemas.recordQuery,
    reply: pageOf(schemas.recordSchema),
  },
  'GET /attendance/month': {
    summary: "One person's month, day by day and in total",
    needs: 'ownRecords',
    input: inOrganization.extend({ month, employeeId: id.optional() }),
    reply: schemas.personMonthSchema,
  },
  'GET /attendance/day': {
    summary: "One person's day with its history and requests",
    needs: 'ownRecords',
    input: inOrganization.extend({ date, employeeId: id.optional() }),
    reply: schemas.dayDetailSchema,
  },
  'GET /attendance/requests': {
    summary: 'Correction requests, latest work date first',
    needs: 'ownRecords',
    input: schemas.requestQuery,
    reply: pageOf(schemas.requestSchema),
  },
  'POST /attendance/requests': {
    summary: "Ask for a correction of one's own day",
    needs: 'ownRecords',
    input: schemas.newRequest,
    reply: schemas.requestSchema,
  },
  'POST /attendance/requests/:id/withdraw': {
    summary: "Withdraw one's own pending request",
    needs: 'ownRecords',
    reply: schemas.requestSchema,
  },
  'POST /attendance/requests/:id/approve': {
    summary: 'Approve a request and correct its day',
    needs: 'manageAttendance',
    input: schemas.decision,
    reply: schemas.requestSchema,
  },
  'POST /attendance/requests/:id/reject': {
    summary: 'Reject a request',
    needs: 'manageAttendance',
    input: schemas.decision,
    reply: schemas.requestSchema,
  },
  'POST /attendance/corrections': {
    summary: "Add, change or void a person's day",
    needs: 'manageAttendance',
    input: schemas.newCorrection,
    reply: schemas.recordSchema,
  },
  'POST /attendance/corrections/bulk': {
    summary: 'Record the same times for several people',
    needs: 'manageAttendance',
    input: schemas.bulkCorrection,
    reply: pageOf(schemas.recordSchema),
  },
  'POST /attendance/confirm': {
    summary: 'Confirm check-ins that were recorded offline',
    needs: 'manageAttendance',
    input: schemas.confirmation,
    reply: pageOf(schemas.recordSchema),
  },
  'GET /attendance/grid': {
    summary: "Everyone's day, today unless a date is given",
    needs: 'manageAttendance',
    input: inOrganization.extend({ date: date.optional() }),
    reply: schemas.gridSchema,
  },
  'GET /attendance/attention': {
    summary: 'The requests, missing check-outs and offline check-ins that wait for the caller',
    needs: 'manageAttendance',
    input: inOrganization,
    reply: schemas.attentionSchema,
  },
  'GET /attendance/attention/count': {
    summary: 'How many things wait for the caller',
    needs: 'manageAttendance',
    input: inOrganization,
    reply: schemas.attentionCountSchema,
  },
  'GET /attendance/timesheet': {
    summary: "Everyone's month",
    needs: 'manageAttendance',
    input: inOrganization.extend({ month }),
    reply: schemas.timesheetSchema,
  },
  'GET /attendance/timesheet/export': {
    summary: "Everyone's month as CSV, a row for each day or for each person",
    needs: 'manageAttendance',
    input: schemas.exportQuery,
    reply: schemas.exportSchema,
  },
} satisfies Routes;
