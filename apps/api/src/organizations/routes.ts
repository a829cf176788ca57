import type { organizationContract } from '@ttpm/domain/organizations/contract';
import { readPage, wholePage } from '../database/paging';
import { byOrgId, ownWorkspace } from '../http/locate';
import type { Handlers } from '../http/route';
import { createOrganization } from './createOrganization';
import { invite } from './invites';
import { selectPeople } from './members';
import { acceptInvite, declineInvite, listOwnInvites } from './ownInvites';
import { settingsRoutes } from './settingsRoutes';
import { listWorkspaces } from './workspaces';

export const organizationRoutes: Handlers<typeof organizationContract> = {
  'GET /workspaces': {
    workspace: ownWorkspace,
    run: async (context) => wholePage(await listWorkspaces(context)),
  },
  'POST /organizations': { workspace: ownWorkspace, run: createOrganization },
  'POST /invites': { workspace: byOrgId, run: invite },
  'GET /invites': {
    workspace: ownWorkspace,
    run: async (context) => wholePage(await listOwnInvites(context)),
  },
  'POST /invites/:id/accept': { workspace: ownWorkspace, run: acceptInvite },
  'POST /invites/:id/decline': { workspace: ownWorkspace, run: declineInvite },
  'GET /people': {
    workspace: byOrgId,
    run: ({ db }, input) =>
      readPage(selectPeople(db, input.orgId), input, ['name', 'employees.id']),
  },
  ...settingsRoutes,
};
