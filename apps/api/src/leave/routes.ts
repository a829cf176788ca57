import type { leaveContract } from '@ttpm/domain/leave/contract';
import { byOrgId, byRecord } from '../http/locate';
import type { Handlers } from '../http/route';
import { approveLeave, cancelLeave, rejectLeave, requestLeave, shortenLeave } from './commands';
import { listRequests, listTimeAway, readBalances, readRequest } from './queries';

export const leaveRoutes: Handlers<typeof leaveContract> = {
  'POST /leave': { workspace: byOrgId, recheck: readBalances, run: requestLeave },
  'GET /leave': { workspace: byOrgId, run: listRequests },
  'GET /leave/balances': { workspace: byOrgId, run: readBalances },
  'GET /leave/away': { workspace: byOrgId, run: listTimeAway },
  'GET /leave/:id': { workspace: byRecord('leaveRequests'), run: readRequest },
  'POST /leave/:id/approve': { workspace: byRecord('leaveRequests'), run: approveLeave },
  'POST /leave/:id/reject': { workspace: byRecord('leaveRequests'), run: rejectLeave },
  'POST /leave/:id/shorten': {
    workspace: byRecord('leaveRequests'),
    recheck: readRequest,
    run: shortenLeave,
  },
  'POST /leave/:id/cancel': {
    workspace: byRecord('leaveRequests'),
    recheck: readRequest,
    run: cancelLeave,
  },
};
