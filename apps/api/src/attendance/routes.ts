import type { attendanceContract } from '@ttpm/domain/attendance/contract';
import { wholePage } from '../database/paging';
import { byOrgId, byRecord, type Locate } from '../http/locate';
import type { Handlers } from '../http/route';
import { countAttention, readAttention } from './attention';
import { setBreakRules } from './breakRules';
import { closeMonth, readMonthStatus, reopenMonth } from './closing';
import { applyPlannedBreaks, checkOutFor, correctDay, correctSeveral } from './corrections';
import { readDay } from './days';
import { confirmCheckIns, decideOvertime, excuseDay } from './decisions';
import { exportTimesheet } from './export';
import { readGrid } from './grid';
import { listRecords } from './records';
import { decideRequest, listRequests, requestCorrection, withdrawRequest } from './requests';
import { readClock, takeOwnTap } from './taps';
import { readPersonMonth, readTimesheet } from './timesheet';

const byEmployeeRecord = byRecord('employees');
const byEmployeeId: Locate<{ employeeId: string }> = ({ employeeId }, db, caller) =>
  byEmployeeRecord({ id: employeeId }, db, caller);

export const attendanceRoutes: Handlers<typeof attendanceContract> = {
  'POST /attendance/check-in': {
    workspace: byOrgId,
    run: (context, { waitedMs }) => takeOwnTap(context, 'checkIn', waitedMs),
  },
  'POST /attendance/check-out': {
    workspace: byOrgId,
    run: (context, { waitedMs }) => takeOwnTap(context, 'checkOut', waitedMs),
  },
  'POST /attendance/break': {
    workspace: byOrgId,
    run: (context, { kind, waitedMs }) => takeOwnTap(context, kind, waitedMs),
  },
  'POST /attendance/resume': {
    workspace: byOrgId,
    run: (context, { waitedMs }) => takeOwnTap(context, 'resume', waitedMs),
  },
  'GET /attendance/clock': { workspace: byOrgId, run: readClock },
  'GET /attendance': { workspace: byOrgId, run: listRecords },
  'GET /attendance/month': { workspace: byOrgId, run: readPersonMonth },
  'GET /attendance/day': { workspace: byOrgId, run: readDay },
  'GET /attendance/requests': { workspace: byOrgId, run: listRequests },
  'POST /attendance/requests': { workspace: byOrgId, run: requestCorrection },
  'POST /attendance/requests/:id/withdraw': {
    workspace: byRecord('correctionRequests'),
    run: withdrawRequest,
  },
  'POST /attendance/requests/:id/approve': {
    workspace: byRecord('correctionRequests'),
    run: (context, input) => decideRequest(context, 'approved', input),
  },
  'POST /attendance/requests/:id/reject': {
    workspace: byRecord('correctionRequests'),
    run: (context, input) => decideRequest(context, 'rejected', input),
  },
  'POST /attendance/corrections': { workspace: byEmployeeId, run: correctDay },
  'POST /attendance/corrections/check-out': { workspace: byEmployeeId, run: checkOutFor },
  'POST /attendance/corrections/planned-breaks': {
    workspace: byOrgId,
    run: async (context, input) => wholePage(await applyPlannedBreaks(context, input)),
  },
  'POST /attendance/excuse': { workspace: byEmployeeId, run: excuseDay },
  'POST /attendance/overtime': {
    workspace: byOrgId,
    run: async (context, input) => wholePage(await decideOvertime(context, input)),
  },
  'POST /attendance/corrections/bulk': {
    workspace: byOrgId,
    run: async (context, input) => wholePage(await correctSeveral(context, input)),
  },
  'POST /attendance/confirm': {
    workspace: byOrgId,
    run: async (context, input) => wholePage(await confirmCheckIns(context, input)),
  },
  'GET /attendance/grid': { workspace: byOrgId, run: readGrid },
  'GET /attendance/attention': { workspace: byOrgId, run: readAttention },
  'GET /attendance/attention/count': { workspace: byOrgId, run: countAttention },
  'GET /attendance/timesheet': { workspace: byOrgId, run: readTimesheet },
  'GET /attendance/timesheet/export': { workspace: byOrgId, run: exportTimesheet },
  'GET /attendance/month-status': { workspace: byOrgId, run: readMonthStatus },
  'POST /attendance/close': { workspace: byOrgId, run: closeMonth },
  'POST /attendance/reopen': { workspace: byOrgId, run: reopenMonth },
  'PUT /attendance/break-rules': { workspace: byOrgId, run: setBreakRules },
};
