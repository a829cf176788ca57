import { z } from 'zod';
import { id, pageOf, pageQuery } from '../fields';
import type { Routes } from '../routes';
import {
  leaveBalancesSchema,
  leaveDecision,
  leaveQuery,
  leaveRequestSchema,
  newLeaveRequest,
  shorterLeave,
  timeAwaySchema,
} from './schemas';

export const leaveContract = {
  'POST /leave': {
    summary: "Request leave, or enter someone's. What a manager enters for another is approved",
    needs: 'ownRecords',
    input: newLeaveRequest,
    reply: leaveRequestSchema,
  },
  'GET /leave': {
    summary: "Leave requests: everyone's for managers and HR, otherwise one's own",
    needs: 'ownRecords',
    input: leaveQuery,
    reply: pageOf(leaveRequestSchema),
  },
  'GET /leave/balances': {
    summary: "A person's balances, and the days that their pending requests ask for",
    needs: 'ownRecords',
    input: z.object({ orgId: id, employeeId: id.optional() }),
    reply: leaveBalancesSchema,
  },
  'GET /leave/away': {
    summary: 'Who is on approved leave today or later, soonest first',
    needs: 'seeLeave',
    input: pageQuery.extend({ orgId: id }),
    reply: pageOf(timeAwaySchema),
  },
  'GET /leave/:id': {
    summary: 'One leave request',
    needs: 'ownRecords',
    reply: leaveRequestSchema,
  },
  'POST /leave/:id/approve': {
    summary: 'Approve a request and deduct its days',
    needs: 'decideLeave',
    input: leaveDecision,
    reply: leaveRequestSchema,
  },
  'POST /leave/:id/reject': {
    summary: 'Reject a request',
    needs: 'decideLeave',
    input: leaveDecision,
    reply: leaveRequestSchema,
  },
  'POST /leave/:id/shorten': {
    summary: 'End leave earlier or start it later, refunding the days cut off',
    needs: 'ownRecords',
    input: shorterLeave,
    reply: leaveRequestSchema,
  },
  'POST /leave/:id/cancel': {
    summary: 'Cancel a request, refunding its days if it was approved',
    needs: 'ownRecords',
    input: leaveDecision,
    reply: leaveRequestSchema,
  },
} satisfies Routes;
