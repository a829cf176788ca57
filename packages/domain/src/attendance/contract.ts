import { csvFileSchema } from '../csv';
import { date, id, pageOf } from '../fields';
import type { Routes } from '../routes';
import * as inputs from './inputs';
import * as schemas from './schemas';
import * as sheets from './sheets';

const { inOrganization, ofMonth } = inputs;

export const attendanceContract = {
  'POST /attendance/check-in': {
    summary: 'Check in. A tap that a manager must decide answers with its request',
    needs: 'ownRecords',
    input: inputs.tapInput,
    reply: schemas.tapAnswer,
  },
  'POST /attendance/check-out': {
    summary: 'Check out. A tap that a manager must decide answers with its request',
    needs: 'ownRecords',
    input: inputs.tapInput,
    reply: schemas.tapAnswer,
  },
  'POST /attendance/break': {
    summary: 'Start lunch or a short break',
    needs: 'ownRecords',
    input: inputs.breakInput,
    reply: schemas.tapAnswer,
  },
  'POST /attendance/resume': {
    summary: 'End a break, or go back to work after a check-out',
    needs: 'ownRecords',
    input: inputs.tapInput,
    reply: schemas.tapAnswer,
  },
  'GET /attendance/clock': {
    summary: "The server's time with the caller's latest records and coming shifts",
    needs: 'ownRecords',
    input: inOrganization,
    reply: sheets.clockSchema,
  },
  'GET /attendance': {
    summary: "Records in date order: everyone's for those who manage attendance, else one's own",
    needs: 'ownRecords',
    input: inputs.recordQuery,
    reply: pageOf(schemas.recordSchema),
  },
  'GET /attendance/month': {
    summary: "One person's month, day by day and in total",
    needs: 'ownRecords',
    input: ofMonth.extend({ employeeId: id.optional() }),
    reply: sheets.personMonthSchema,
  },
  'GET /attendance/day': {
    summary: "One person's day with its history and requests",
    needs: 'ownRecords',
    input: inOrganization.extend({ date, employeeId: id.optional() }),
    reply: sheets.dayDetailSchema,
  },
  'GET /attendance/requests': {
    summary: 'Correction requests, latest work date first',
    needs: 'ownRecords',
    input: inputs.requestQuery,
    reply: pageOf(schemas.requestSchema),
  },
  'POST /attendance/requests': {
    summary: "Ask for a correction of one's own day",
    needs: 'ownRecords',
    input: inputs.newRequest,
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
    input: inputs.decision,
    reply: schemas.requestSchema,
  },
  'POST /attendance/requests/:id/reject': {
    summary: 'Reject a request',
    needs: 'manageAttendance',
    input: inputs.decision,
    reply: schemas.requestSchema,
  },
  'POST /attendance/corrections': {
    summary: "Add, change or clear a person's day",
    needs: 'manageAttendance',
    input: inputs.newCorrection,
    reply: schemas.recordSchema,
  },
  'POST /attendance/corrections/bulk': {
    summary: 'Enter times for several people',
    needs: 'manageAttendance',
    input: inputs.bulkCorrection,
    reply: pageOf(schemas.recordSchema),
  },
  'POST /attendance/corrections/check-out': {
    summary: 'Check a colleague out now',
    needs: 'manageAttendance',
    input: inputs.checkOutFor,
    reply: schemas.recordSchema,
  },
  'POST /attendance/corrections/planned-breaks': {
    summary: "Put the shift's planned break into days on which nobody tapped it",
    needs: 'manageAttendance',
    input: inputs.plannedBreaks,
    reply: pageOf(schemas.recordSchema),
  },
  'POST /attendance/excuse': {
    summary: "Excuse a day's lateness or absence, or take the excuse back",
    needs: 'manageAttendance',
    input: inputs.newExcuse,
    reply: schemas.recordSchema,
  },
  'POST /attendance/overtime': {
    summary: 'Approve or decline the overtime of some days',
    needs: 'manageAttendance',
    input: inputs.overtimeDecision,
    reply: pageOf(schemas.recordSchema),
  },
  'POST /attendance/confirm': {
    summary: 'Confirm check-ins that were recorded offline',
    needs: 'manageAttendance',
    input: inputs.confirmation,
    reply: pageOf(schemas.recordSchema),
  },
  'GET /attendance/grid': {
    summary: "Everyone's day, today unless a date is given",
    needs: 'manageAttendance',
    input: inOrganization.extend({ date: date.optional() }),
    reply: sheets.gridSchema,
  },
  'GET /attendance/attention': {
    summary:
      'The requests, missing check-outs, offline check-ins and overtime that wait for the caller',
    needs: 'manageAttendance',
    input: inOrganization,
    reply: sheets.attentionSchema,
  },
  'GET /attendance/attention/count': {
    summary: 'How many things wait for the caller',
    needs: 'manageAttendance',
    input: inOrganization,
    reply: sheets.attentionCountSchema,
  },
  'GET /attendance/timesheet': {
    summary: "Everyone's month",
    needs: 'manageAttendance',
    input: ofMonth,
    reply: sheets.timesheetSchema,
  },
  'GET /attendance/timesheet/export': {
    summary: "Everyone's month as CSV, a row for each day or for each person",
    needs: 'manageAttendance',
    input: inputs.exportQuery,
    reply: csvFileSchema,
  },
  'GET /attendance/month-status': {
    summary: 'Whether a month is closed, and what is still to be settled in it',
    needs: 'manageAttendance',
    input: ofMonth,
    reply: sheets.monthStatusSchema,
  },
  'POST /attendance/close': {
    summary: 'Close a finished month, so that its attendance stays as it is',
    needs: 'closeAttendanceMonth',
    input: ofMonth,
    reply: sheets.monthStatusSchema,
  },
  'POST /attendance/reopen': {
    summary: 'Reopen a closed month, and measure its days again',
    needs: 'closeAttendanceMonth',
    input: ofMonth.extend(inputs.withReason.shape),
    reply: sheets.monthStatusSchema,
  },
  'PUT /attendance/break-rules': {
    summary: 'Set the paid allowance for short breaks and the length of lunch, from today on',
    needs: 'editSettings',
    input: inOrganization.extend(inputs.breakRulesFields.shape),
    reply: schemas.breakRulesSchema,
  },
} satisfies Routes;
