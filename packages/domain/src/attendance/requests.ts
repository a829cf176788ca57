// What a correction request asks for, whether it was typed, tapped or both.
import { compareText } from '../text';
import { timesAfter } from './corrections';
import type { CorrectionRequest, CurrentTimes, Tap, Times, TimesChange } from './schemas';
import { afterTap, tapsOf } from './tapping';
import { noTimes } from './times';

export type Asking = Pick<CorrectionRequest, 'checkIn' | 'checkOut' | 'taps'> &
  Partial<Pick<CorrectionRequest, 'reason' | 'breaks' | 'voidsDay' | 'reopensDay'>>;

/** A typed change, in the form in which a request holds it. */
export function askingFor({ checkIn, checkOut, breaks }: TimesChange) {
  return {
    checkIn: checkIn ?? null,
    checkOut: checkOut ?? null,
    breaks: breaks ?? null,
    voidsDay: checkIn === null,
    reopensDay: checkIn !== null && checkOut === null,
    taps: [] as Tap[],
  };
}

/** Adds a tap to a request: first in, last out, but never over a time that the person typed. */
export function joinTap(request: Asking | undefined, tap: Tap): Asking {
  const { checkIn = null, checkOut = null, taps = [] } = request ?? {};
  const joined = { ...request, checkIn, checkOut, taps: [...taps, tap] };
  const { kind, at } = tap;
  if (kind !== 'checkIn' && kind !== 'checkOut') return joined;
  const held = joined[kind];
  const widens = held && wasTapped(taps, held) && (kind === 'checkIn' ? at < held : at > held);
  return held === null || widens ? { ...joined, [kind]: at } : joined;
}

const wasTapped = (taps: Tap[], instant: string) => taps.some(({ at }) => at === instant);

function typedTimes({ checkIn, checkOut, taps }: Asking): TimesChange {
  const typed = (instant: string | null) =>
    instant && !wasTapped(taps, instant) ? instant : undefined;
  return { checkIn: typed(checkIn), checkOut: typed(checkOut) };
}

/** A tap stands in for the recorded one of its kind, unless a stretch of work parts the two. */
function withoutReplaced(recorded: Tap[], asked: Tap[], isCorrected: boolean): Tap[] {
  const all = [...recorded, ...asked];
  const isReplaced = ({ kind, at }: Tap, partedBy: Tap['kind'][]) =>
    asked.some((tap) => {
      const [from, to] = tap.at < at ? [tap.at, at] : [at, tap.at];
      const isParted = all.some(
        (each) => partedBy.includes(each.kind) && from < each.at && each.at < to,
      );
      return tap.kind === kind && !isParted;
    });
  return recorded.filter((tap, index) => {
    // Of two check-ins that were both tapped, the first counts.
    if (tap.kind === 'checkIn') return !isCorrected || !isReplaced(tap, ['checkOut']);
    const isLastOut = tap.kind === 'checkOut' && index === recorded.length - 1;
    return !isLastOut || !isReplaced(tap, ['checkIn', 'resume']);
  });
}

/** Plays taps in the order in which they were made, whatever order they arrived in. */
function replay(taps: Tap[]): Times {
  return [...taps]
    .sort((a, b) => compareText(a.at, b.at))
    .reduce((times, { kind, at }) => {
      // A device that was offline could only guess whether work began a day or went on with one.
      const beginsWork = kind === 'checkIn' || kind === 'resume';
      const beginning = times.checkIn ? 'resume' : 'checkIn';
      const after = afterTap(times, { kind: beginsWork ? beginning : kind, at });
      const isLaterOut = kind === 'checkOut' && at > (times.checkIn ?? '');
      return after ?? (isLaterOut ? { ...times, checkOut: at } : times);
    }, noTimes);
}

/** The times that the day would have if the request were approved now. */
export function timesAsked(request: Asking, current: CurrentTimes | null | undefined): Times {
  const { taps, breaks, voidsDay, reopensDay } = request;
  const typed = typedTimes(request);
  const base = voidsDay
    ? noTimes
    : timesAfter(current ?? noTimes, {
        ...typed,
        ...(reopensDay && { checkOut: null }),
        breaks: breaks ?? undefined,
      });
  if (taps.length === 0) return base;
  const recorded = withoutReplaced(tapsOf(base), taps, Boolean(current?.correctedAt));
  return timesAfter(replay([...recorded, ...taps]), typed);
}
