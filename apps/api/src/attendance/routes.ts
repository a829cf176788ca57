import type { attendanceContract } from '@ttpm/domain/attendance/contract';
import { wholePage } from '../database/paging';
import { byOrgId, byRecord } from '../http/locate';
import type { Handlers } from '../http/route';
import { countAttention, readAttention } from './attention';
import { confirmCheckIns, correctDay, correctSeveral } from './corrections';
import { readDay, readGrid } from './days';
import { exportTimesheet } from './export';
import { listRecords } from './records';
import { decideRequest, listRequests, requestCorrection, withdrawRequest } from './requests';
import { readClock, recordTap } from './taps';
import { readPersonMonth, readTimesheet } from './timesheet';

const byEmployee = byRecord('employees');

export const attendanceRoutes: Handlers<typeof attendanceContract> = {
  'POST /attendance/check-in': {
    workspace: byOrgId,
    run: (context, input) => recordTap(context, 'checkIn', input),
  },
  'POST /attendance/check-out': {
    workspace: byOrgId,
    run: (context, input) => recordTap(context, 'checkOut', input),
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
  'POST /attendance/corrections': {
    workspace: ({ employeeId }, db, caller) => byEmployee({ id: employeeId }, db, caller),
    run: correctDay,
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
};
