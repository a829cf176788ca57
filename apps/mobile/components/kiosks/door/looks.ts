import type { TapKind } from '@ttpm/domain/attendance/schemas';
import type { KioskStatus } from '@ttpm/domain/kiosks/schemas';
import { wallTime } from '@ttpm/domain/zones';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/constants/destinations';
import { gradients, type Tone } from '@/constants/theme';

/** How long the kiosk waits for someone who may have walked away. */
export const idleMs = 15_000;

export const stanceTones: Record<KioskStatus['stance'], Tone> = {
  not_in: 'secondary',
  working: 'good',
  lunch: 'lunch',
  short: 'leave',
  out: 'link',
};

/** `fill` is for the large button, and `tone` for the small ones. */
export const tapLooks: Record<TapKind, { icon: IconName; fill: string; tone: Tone }> = {
  checkIn: { icon: 'log-in', fill: gradients.green[0], tone: 'good' },
  checkOut: { icon: 'log-out', fill: gradients.blue[0], tone: 'link' },
  lunch: { icon: 'coffee', fill: gradients.amber[0], tone: 'lunch' },
  short: { icon: 'pause', fill: gradients.violet[0], tone: 'leave' },
  resume: { icon: 'play', fill: gradients.green[0], tone: 'good' },
};

export function useStatusWords(timeZone: string) {
  const { t } = useTranslation('kiosks');
  return ({ stance, since }: KioskStatus) =>
    t(`door.stances.${stance}`, { time: since ? wallTime(since, timeZone).time : '' });
}
