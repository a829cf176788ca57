import type { Status } from '@ttpm/domain/tasks/task';
import type { IconName } from '@/constants/destinations';
import type { Tone } from '@/constants/theme';

export const statusTones: Record<Status, Tone> = {
  todo: 'secondary',
  in_progress: 'link',
  done: 'good',
};

/** The icon and colour of the button that moves a task to each status. */
export const moveButtonStyles: Record<Status, { icon: IconName; tone: Tone }> = {
  todo: { icon: 'rotate-ccw', tone: 'text' },
  in_progress: { icon: 'play', tone: 'link' },
  done: { icon: 'check', tone: 'good' },
};
