// What a kiosk offers when it can't ask the server. It holds no rota, so it can only guess.
import type { Tap, TapKind } from '../attendance/schemas';
import { tapsFrom } from '../attendance/tapping';
import { hourMs } from '../calendar';
import type { KioskStatus } from './schemas';

/** After this long, someone who never checked out is more likely arriving than leaving. */
const longestStretchMs = 16 * hourMs;
/** After this long, someone who checked out is more likely starting a new day than coming back. */
const longestGapMs = 6 * hourMs;

const notIn: KioskStatus = { stance: 'not_in', since: null, nextTaps: tapsFrom.not_in };

const stanceAfter: Record<TapKind, KioskStatus['stance']> = {
  checkIn: 'working',
  lunch: 'lunch',
  short: 'short',
  resume: 'working',
  checkOut: 'out',
};

export function statusAfter({ kind, at }: Tap): KioskStatus {
  const stance = stanceAfter[kind];
  return { stance, since: at, nextTaps: tapsFrom[stance] };
}

/** An old status as it probably stands now. */
export function statusAt(status: KioskStatus, now: number): KioskStatus {
  const lastsMs = status.stance === 'out' ? longestGapMs : longestStretchMs;
  return status.since && now - Date.parse(status.since) > lastsMs ? notIn : status;
}

/** The likely tap, then every other: the person may have tapped on a phone or another kiosk since. */
export function tapsToOffer({ nextTaps }: KioskStatus): TapKind[] {
  return [...new Set<TapKind>([...nextTaps, 'checkIn', 'checkOut', 'lunch', 'short', 'resume'])];
}
