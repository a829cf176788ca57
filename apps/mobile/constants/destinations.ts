import type Feather from '@expo/vector-icons/Feather';
import type { Capability } from '@ttpm/domain/permissions';
import type { gradients } from './theme';

export type IconName = keyof typeof Feather.glyphMap;

interface Entry {
  /** The page below `/w/<workspaceId>/`, and its name's key under `destinations`. */
  page: string;
  icon: IconName;
  needs: Capability;
  /** Gives it a tile on Home as well as a row in the drawer. */
  tile?: keyof typeof gradients;
}

/** The pages, in the drawer's groups. */
const groups = {
  me: [
    { page: 'my-tasks', icon: 'check-square', needs: 'ownRecords', tile: 'blue' },
    { page: 'attendance', icon: 'clock', needs: 'ownRecords', tile: 'green' },
    { page: 'my-shifts', icon: 'calendar', needs: 'ownRecords' },
    { page: 'leave', icon: 'sun', needs: 'ownRecords', tile: 'amber' },
    { page: 'payslips', icon: 'credit-card', needs: 'ownRecords' },
  ],
  team: [
    { page: 'team-tasks', icon: 'list', needs: 'manageProjects', tile: 'violet' },
    { page: 'projects', icon: 'folder', needs: 'manageProjects', tile: 'cyan' },
    { page: 'routines', icon: 'rotate-cw', needs: 'manageProjects' },
    { page: 'workload', icon: 'bar-chart-2', needs: 'manageProjects' },
    { page: 'team-attendance', icon: 'user-check', needs: 'manageAttendance', tile: 'teal' },
    { page: 'rota', icon: 'grid', needs: 'manageAttendance' },
    { page: 'kiosks', icon: 'tablet', needs: 'manageAttendance' },
    { page: 'leave-approvals', icon: 'inbox', needs: 'decideLeave', tile: 'red' },
  ],
  pay: [
    { page: 'directory', icon: 'users', needs: 'managePay', tile: 'blue' },
    { page: 'payroll', icon: 'dollar-sign', needs: 'managePay', tile: 'green' },
  ],
  books: [
    { page: 'transactions', icon: 'repeat', needs: 'manageBooks', tile: 'violet' },
    { page: 'invoices', icon: 'file-text', needs: 'manageBooks', tile: 'cyan' },
    { page: 'cash-flow', icon: 'trending-up', needs: 'manageBooks', tile: 'teal' },
  ],
  account: [
    { page: 'profile', icon: 'user', needs: 'signedIn' },
    { page: 'settings', icon: 'settings', needs: 'signedIn' },
  ],
} as const satisfies Record<string, readonly Entry[]>;

type Group = keyof typeof groups;
export type Destination = Entry & { page: (typeof groups)[Group][number]['page'] };

export const destinationGroups = Object.entries(groups) as [Group, readonly Destination[]][];
export const destinations = destinationGroups.flatMap(([, pages]) => pages);
