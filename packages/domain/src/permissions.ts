export const roles = ['owner', 'admin', 'manager', 'hr', 'accountant', 'employee'] as const;
export type Role = (typeof roles)[number];

/** A personal workspace has one member, whose standing there is `personal`. */
export type Standing = Role | 'personal';

const leaders = ['owner', 'admin'] as const;

/** Who may do what. The server's guards, the hub's recipients and the app's menus all read this. */
const holders = {
  /** Anyone with an account: its own settings, sessions, workspaces and invites. */
  signedIn: [...roles, 'personal'],
  /** One's own tasks, in either kind of workspace. */
  ownTasks: [...roles, 'personal'],
  manageTasks: [...leaders, 'manager', 'personal'],
  manageProjects: [...leaders, 'manager'],
  /** Own profile, balances, attendance, leave and processed payslips. */
  ownRecords: roles,
  seeColleagues: [...leaders, 'manager', 'hr'],
  manageAttendance: [...leaders, 'manager', 'hr'],
  closeAttendanceMonth: [...leaders, 'hr'],
  seeLeave: [...leaders, 'manager', 'hr'],
  decideLeave: [...leaders, 'manager'],
  managePay: [...leaders, 'hr'],
  manageBooks: [...leaders, 'accountant'],
  invite: [...leaders, 'hr'],
  manageMembers: leaders,
  editSettings: leaders,
  /** Currencies, transfer of ownership and deletion; also changing one's own records. */
  ownOrganization: ['owner'],
} as const satisfies Record<string, readonly Standing[]>;

export type Capability = keyof typeof holders;

export function can(standing: Standing, capability: Capability): boolean {
  const allowed: readonly Standing[] = holders[capability];
  return allowed.includes(standing);
}

/** The roles that someone may give, and whose holders they may alter. Ownership only transfers. */
export function grantableRoles(standing: Standing): Exclude<Role, 'owner'>[] {
  if (standing === 'owner') return ['admin', 'manager', 'hr', 'accountant', 'employee'];
  if (standing === 'admin') return ['manager', 'hr', 'accountant', 'employee'];
  return standing === 'hr' ? ['employee'] : [];
}

/** Nobody but the owner changes their own pay, shift or attendance, or decides their own request. */
export function mayActOn(
  actor: { role: Standing; employeeId: string | null },
  employeeId: string,
): boolean {
  return actor.employeeId !== employeeId || can(actor.role, 'ownOrganization');
}
