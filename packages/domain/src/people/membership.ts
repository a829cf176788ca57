import type { Membership } from '../organizations/schemas';
import { can, grantableRoles, type Role, type Standing } from '../permissions';

export function mayGrant(standing: Standing, role: Role): boolean {
  return grantableRoles(standing).some((grantable) => grantable === role);
}

/** Nobody may grant their own role, so nobody changes or removes themselves. */
export function mayChangeRole(standing: Standing, member: Pick<Membership, 'role'>): boolean {
  return can(standing, 'manageMembers') && mayGrant(standing, member.role);
}

/** Whoever could have sent an invite may withdraw it. Removing a member takes more. */
export function mayRemove(standing: Standing, member: Pick<Membership, 'role' | 'status'>) {
  return member.status === 'invited'
    ? mayGrant(standing, member.role)
    : mayChangeRole(standing, member);
}
