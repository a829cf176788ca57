import { byId, id, pageOf, pageQuery } from '@ttpm/domain/fields';
import {
  membershipSchema,
  newInvite,
  newOrganization,
  organizationSchema,
  personSchema,
  workspaceSchema,
} from '@ttpm/domain/organizations/schemas';
import { readPage, wholePage } from '../database/paging';
import { byOrgId, ownWorkspace } from '../http/locate';
import { command, query } from '../http/route';
import { createOrganization } from './createOrganization';
import { acceptInvite, invite, listOwnInvites } from './invites';
import { selectPeople } from './members';
import { settingsRoutes } from './settingsRoutes';
import { listWorkspaces } from './workspaces';

export const organizationRoutes = [
  query({
    url: '/workspaces',
    summary: "The caller's personal workspace and organizations",
    needs: 'ownTasks',
    workspace: ownWorkspace,
    reply: pageOf(workspaceSchema),
    run: async (context) => wholePage(await listWorkspaces(context)),
  }),
  command({
    method: 'POST',
    url: '/organizations',
    summary: 'Create an organization that the caller owns',
    needs: 'ownTasks',
    workspace: ownWorkspace,
    input: newOrganization,
    reply: organizationSchema,
    run: createOrganization,
  }),
  command({
    method: 'POST',
    url: '/invites',
    summary: 'Invite someone, or send their invite again',
    needs: 'invite',
    workspace: byOrgId,
    input: newInvite,
    reply: membershipSchema,
    run: invite,
  }),
  query({
    url: '/invites',
    summary: "The caller's pending invites",
    needs: 'ownTasks',
    workspace: ownWorkspace,
    reply: pageOf(membershipSchema),
    run: async (context) => wholePage(await listOwnInvites(context)),
  }),
  command({
    method: 'POST',
    url: '/invites/:id/accept',
    summary: "Accept an invite to the caller's address",
    needs: 'ownTasks',
    workspace: ownWorkspace,
    params: byId,
    reply: membershipSchema,
    run: acceptInvite,
  }),
  query({
    url: '/people',
    summary: 'Names and job titles of colleagues',
    needs: 'seeColleagues',
    workspace: byOrgId,
    input: pageQuery.extend({ orgId: id }),
    reply: pageOf(personSchema),
    run: ({ db }, input) =>
      readPage(selectPeople(db, input.orgId), input, ['name', 'employees.id']),
  }),
  ...settingsRoutes,
];
