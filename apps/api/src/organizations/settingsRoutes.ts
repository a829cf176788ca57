import { byId, deletedSchema, id, pageOf, pageQuery } from '@ttpm/domain/fields';
import {
  membershipSchema,
  organizationChanges,
  organizationSchema,
  roleChange,
} from '@ttpm/domain/organizations/schemas';
import { z } from 'zod';
import { readPage } from '../database/paging';
import { byOrgId, byRecord, type Locate } from '../http/locate';
import { command, query } from '../http/route';
import { changeRole, removeMember } from './memberChanges';
import { selectMemberships } from './members';
import { deleteOrganization, transferOwnership, updateOrganization } from './organizationChanges';
import { readOrganization } from './workspaces';

const byOwnId: Locate<{ id: string }> = (input) => input.id;

export const settingsRoutes = [
  query({
    url: '/organizations/:id',
    summary: 'An organization and its settings',
    needs: 'ownRecords',
    workspace: byOwnId,
    params: byId,
    reply: organizationSchema,
    run: ({ db }, input) => readOrganization(db, input.id),
  }),
  command({
    method: 'PATCH',
    url: '/organizations/:id',
    summary: "Change an organization's settings; only its owner changes the local currency",
    needs: 'editSettings',
    workspace: byOwnId,
    params: byId,
    input: organizationChanges,
    reply: organizationSchema,
    run: updateOrganization,
  }),
  command({
    method: 'POST',
    url: '/organizations/:id/transfer',
    summary: 'Make another active member the owner',
    needs: 'ownOrganization',
    workspace: byOwnId,
    params: byId,
    input: z.object({ membershipId: id }),
    reply: organizationSchema,
    run: transferOwnership,
  }),
  command({
    method: 'DELETE',
    url: '/organizations/:id',
    summary: 'Delete an organization that has no other active member, with all its records',
    needs: 'ownOrganization',
    workspace: byOwnId,
    params: byId,
    reply: deletedSchema,
    endsWorkspace: true,
    run: deleteOrganization,
  }),
  query({
    url: '/memberships',
    summary: 'Members and pending invites, with their roles',
    needs: 'manageMembers',
    workspace: byOrgId,
    input: pageQuery.extend({ orgId: id }),
    reply: pageOf(membershipSchema),
    run: ({ db }, input) =>
      readPage(
        selectMemberships(db)
          .where('memberships.orgId', '=', input.orgId)
          .where('status', '!=', 'removed'),
        input,
        ['employees.name', 'memberships.id'],
      ),
  }),
  command({
    method: 'PATCH',
    url: '/memberships/:id',
    summary: "Change a member's role",
    needs: 'manageMembers',
    workspace: byRecord('memberships'),
    params: byId,
    input: roleChange,
    reply: membershipSchema,
    run: changeRole,
  }),
  command({
    method: 'DELETE',
    url: '/memberships/:id',
    summary: 'Withdraw an invite, or remove a member and keep their records',
    needs: 'invite',
    workspace: byRecord('memberships'),
    params: byId,
    reply: membershipSchema,
    run: removeMember,
  }),
];
