import { byId, id, pageOf, pageQuery } from '@ttpm/domain/fields';
import {
  leaveBalancesSchema,
  leaveDecision,
  leaveQuery,
  leaveRequestSchema,
  newLeaveRequest,
  timeAwaySchema,
} from '@ttpm/domain/leave/schemas';
import { z } from 'zod';
import { byOrgId, byRecord } from '../http/locate';
import { command, query } from '../http/route';
import { approveLeave, cancelLeave, rejectLeave, requestLeave } from './commands';
import { listRequests, listTimeAway, readBalances, readRequest } from './queries';

const oneRequest = {
  workspace: byRecord('leaveRequests'),
  params: byId,
  reply: leaveRequestSchema,
};

const decision = { ...oneRequest, method: 'POST', input: leaveDecision } as const;

export const leaveRoutes = [
  command({
    method: 'POST',
    url: '/leave',
    summary: 'Request leave for oneself',
    needs: 'ownRecords',
    workspace: byOrgId,
    input: newLeaveRequest,
    reply: leaveRequestSchema,
    run: requestLeave,
  }),
  query({
    url: '/leave',
    summary: "Leave requests: everyone's for managers and HR, otherwise one's own",
    needs: 'ownRecords',
    workspace: byOrgId,
    input: leaveQuery,
    reply: pageOf(leaveRequestSchema),
    run: listRequests,
  }),
  query({
    url: '/leave/balances',
    summary: "A person's balances, and the days that their pending requests ask for",
    needs: 'ownRecords',
    workspace: byOrgId,
    input: z.object({ orgId: id, employeeId: id.optional() }),
    reply: leaveBalancesSchema,
    run: readBalances,
  }),
  query({
    url: '/leave/away',
    summary: 'Who is on approved leave today or later, soonest first',
    needs: 'seeLeave',
    workspace: byOrgId,
    input: pageQuery.extend({ orgId: id }),
    reply: pageOf(timeAwaySchema),
    run: listTimeAway,
  }),
  query({
    ...oneRequest,
    url: '/leave/:id',
    summary: 'One leave request',
    needs: 'ownRecords',
    run: readRequest,
  }),
  command({
    ...decision,
    url: '/leave/:id/approve',
    summary: 'Approve a request and deduct its days',
    needs: 'decideLeave',
    run: approveLeave,
  }),
  command({
    ...decision,
    url: '/leave/:id/reject',
    summary: 'Reject a request',
    needs: 'decideLeave',
    run: rejectLeave,
  }),
  command({
    ...decision,
    url: '/leave/:id/cancel',
    summary: 'Cancel a request, refunding its days if it was approved',
    needs: 'ownRecords',
    recheck: readRequest,
    run: cancelLeave,
  }),
];
