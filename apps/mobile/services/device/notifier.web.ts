import type { Notifier } from '@/services/reminders/reminder';

/** A browser can't schedule anything for a closed page, so the app shows its reminders itself. */
export const notifier: Notifier = {
  permission: async () => 'unsupported',
  askPermission: async () => 'unsupported',
  schedule: async () => undefined,
  erase: async () => undefined,
  onTap: () => () => undefined,
};
