import type { Workspace } from '@ttpm/domain/organizations/schemas';
import { useShiftReminders } from '@/hooks/attendance/useShiftReminders';
import { useTaskReminders } from '@/hooks/tasks/useTaskReminders';
import type { Reminder } from '@/services/reminders/reminder';

export interface ReminderSource {
  name: string;
  kinds: Workspace['kind'][];
  /** Runs inside each of the user's workspaces of those kinds, whether it is open or not. */
  useList: () => Reminder[] | undefined;
}

/** Everything that reminds. Whenever a list changes, the device's reminders follow it. */
export const reminderSources: ReminderSource[] = [
  { name: 'tasks', kinds: ['personal', 'organization'], useList: useTaskReminders },
  { name: 'shifts', kinds: ['organization'], useList: useShiftReminders },
];
