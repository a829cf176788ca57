import type { Workspace } from '@ttpm/domain/organizations/schemas';
import { can, type Capability } from '@ttpm/domain/permissions';
import type { Caller } from '../accounts/signer';
import { compiled, type Slots } from '../database/compiled';
import type { Sql } from '../database/database';
import { forbidden, notSignedIn } from './errors';

/** The caller inside one workspace, as the database has them at this moment. */
export interface Actor
  extends
    Caller,
    Pick<Workspace, 'role' | 'employeeId' | 'timeZone' | 'localCurrency' | 'weekend'> {
  workspaceId: string;
  /** The name by which the organization knows them; empty in a personal workspace. */
  name: string;
}

const findStanding = compiled(
  (db, { sessionId, workspaceId }: Slots<{ sessionId: string; workspaceId: string }>) =>
    db
      .selectFrom('sessions')
      .leftJoin('workspaces', (join) => join.on('workspaces.id', '=', workspaceId))
      .leftJoin('memberships', (join) =>
        join
          .onRef('memberships.userId', '=', 'sessions.userId')
          .on('memberships.orgId', '=', workspaceId)
          .on('memberships.status', '=', 'active'),
      )
      .leftJoin('employees', 'employees.membershipId', 'memberships.id')
      .select(['role', 'timeZone', 'localCurrency', 'weekend'])
      .select(['employees.id as employeeId', 'employees.name'])
      .where('sessions.id', '=', sessionId),
);

/** Reads the session and the membership afresh, so revoking either takes effect at once. */
export async function admit(
  db: Sql,
  caller: Caller,
  workspaceId: string,
  capability: Capability,
): Promise<Actor> {
  const [found] = await findStanding(db, { sessionId: caller.sessionId, workspaceId });
  if (!found) throw notSignedIn();

  const { employeeId, name, timeZone, localCurrency, weekend } = found;
  const role = workspaceId === caller.userId ? 'personal' : found.role;
  if (!role || !can(role, capability)) throw forbidden();
  if (!timeZone || !localCurrency || !weekend) throw forbidden();
  return {
    workspaceId,
    role,
    employeeId,
    name: name ?? '',
    timeZone,
    localCurrency,
    weekend: JSON.parse(weekend) as number[],
    ...caller,
  };
}

const findSettings = compiled((db, { workspaceId }: Slots<{ workspaceId: string }>) =>
  db
    .selectFrom('workspaces')
    .select(['timeZone', 'localCurrency', 'weekend'])
    .where('id', '=', workspaceId),
);

/** Has the owner's rights, but no session, name or Employee record. Nothing, if the workspace is gone. */
export async function actorWithoutAccount(
  db: Sql,
  workspaceId: string,
): Promise<Actor | undefined> {
  const [settings] = await findSettings(db, { workspaceId });
  if (!settings) return undefined;
  const nobody = { userId: '', sessionId: '', expiresAt: 0, employeeId: null, name: '' };
  const weekend = JSON.parse(settings.weekend) as number[];
  return { ...nobody, ...settings, weekend, workspaceId, role: 'owner' };
}

/** The caller's own Employee id, on routes that exist only in organizations. */
export function ownEmployeeId({ employeeId }: Actor): string {
  if (!employeeId) throw forbidden();
  return employeeId;
}
