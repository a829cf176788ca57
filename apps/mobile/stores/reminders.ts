import { create } from 'zustand';
import type { Permission, Reminder } from '@/services/reminders/reminder';

interface Reminders {
  permission?: Permission;
  /** Those whose time has come and that the device could not show itself, oldest first. */
  due: Reminder[];
}

export const useReminders = create<Reminders>(() => ({ due: [] }));
