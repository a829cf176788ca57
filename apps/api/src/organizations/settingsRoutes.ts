import type { organizationContract } from '@ttpm/domain/organizations/contract';
import { readPage } from '../database/paging';
import { byOrgId, byRecord, type Locate } from '../http/locate';
import type { Handlers } from '../http/route';
import { leaveOrganization, removeMember } from './departures';
import { changeRole } from './memberChanges';
import { selectMemberships } from './members';
import { deleteOrganization, transferOwnership, updateOrganization } from './organizationChanges';
import { readOrganization } from './workspaces';

const byOwnId: Locate<{ id: string }> = (input) => input.id;

export const settingsRoutes = {
  'GET /organizations/:id': {
    workspace: byOwnId,
    run: ({ db }, input) => readOrganization(db, input.id),
  },
  'PATCH /organizations/:id': { workspace: byOwnId, run: updateOrganization },
  'POST /organizations/:id/transfer': { workspace: byOwnId, run: transferOwnership },
  'POST /organizations/:id/leave': { workspace: byOwnId, run: leaveOrganization },
  'DELETE /organizations/:id': { workspace: byOwnId, keepsNoReply: true, run: deleteOrganization },
  'GET /memberships': {
    workspace: byOrgId,
    run: ({ db }, input) =>
      readPage(
        selectMemberships(db)
          .where('memberships.orgId', '=', input.orgId)
          .where('status', '!=', 'removed')
          .where('inviteEmail', '!=', ''),
        input,
        ['employees.name', 'memberships.id'],
      ),
  },
  'PATCH /memberships/:id': { workspace: byRecord('memberships'), run: changeRole },
  'DELETE /memberships/:id': { workspace: byRecord('memberships'), run: removeMember },
} satisfies Partial<Handlers<typeof organizationContract>>;
