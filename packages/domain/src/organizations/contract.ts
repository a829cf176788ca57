import { z } from 'zod';
import { date, deletedSchema, id, okSchema, pageOf, pageQuery } from '../fields';
import type { Routes } from '../routes';
import {
  membershipSchema,
  newInvite,
  newOrganization,
  organizationSchema,
  personSchema,
  workspaceSchema,
  organizationChanges,
  roleChange,
} from './schemas';

export const organizationContract = {
  'GET /workspaces': {
    summary: "The caller's personal workspace and organizations",
    needs: 'signedIn',
    reply: pageOf(workspaceSchema),
  },
  'POST /organizations': {
    summary: 'Create an organization that the caller owns',
    needs: 'signedIn',
    input: newOrganization,
    reply: organizationSchema,
  },
  'POST /invites': {
    summary: 'Invite someone, or correct their invite and send it again',
    needs: 'invite',
    input: newInvite,
    reply: membershipSchema,
  },
  'GET /invites': {
    summary: "The caller's pending invites",
    needs: 'signedIn',
    reply: pageOf(membershipSchema),
  },
  'POST /invites/:id/accept': {
    summary: "Accept an invite to the caller's address",
    needs: 'signedIn',
    reply: membershipSchema,
  },
  'POST /invites/:id/decline': {
    summary: "Decline an invite to the caller's address",
    needs: 'signedIn',
    reply: okSchema,
  },
  'GET /people': {
    summary: 'Names and job titles of colleagues',
    needs: 'seeColleagues',
    input: pageQuery.extend({ orgId: id }),
    reply: pageOf(personSchema),
  },
  'GET /organizations/:id': {
    summary: 'An organization and its settings',
    needs: 'ownRecords',
    reply: organizationSchema,
  },
  'PATCH /organizations/:id': {
    summary: "Change an organization's settings; only its owner changes the local currency",
    needs: 'editSettings',
    input: organizationChanges,
    reply: organizationSchema,
  },
  'POST /organizations/:id/transfer': {
    summary: 'Make another active member the owner',
    needs: 'ownOrganization',
    input: z.object({ membershipId: id }),
    reply: organizationSchema,
  },
  'POST /organizations/:id/leave': {
    summary: 'Leave an organization, which keeps the records. Its owner must transfer it first',
    needs: 'ownRecords',
    reply: okSchema,
  },
  'DELETE /organizations/:id': {
    summary: 'Delete an organization in which nobody else has an account, with all its records',
    needs: 'ownOrganization',
    reply: deletedSchema,
  },
  'GET /memberships': {
    summary: 'Members and pending invites, with their roles',
    needs: 'manageMembers',
    input: pageQuery.extend({ orgId: id }),
    reply: pageOf(membershipSchema),
  },
  'PATCH /memberships/:id': {
    summary: "Change a member's role",
    needs: 'manageMembers',
    input: roleChange,
    reply: membershipSchema,
  },
  'DELETE /memberships/:id': {
    summary: 'Withdraw an invite, or remove a member and keep their records',
    needs: 'invite',
    input: z.object({ lastDay: date.optional() }),
    reply: membershipSchema,
  },
} satisfies Routes;
