import type { Status } from '@ttpm/domain/tasks/task';
import type { IconName } from '@/constants/destinations';
import type { Tone } from '@/constants/theme';

export const statusTones: Record<Status, Tone> = {
  todo: 'secondary',
  in_progress: 'link',
  done: 'good',
};

/** The icon of the action that leads to each status. */
export const moveIcons: Record<Status, IconName> = {
  todo: 'rotate-ccw',
  in_progress: 'play',
  done: 'check',
};
