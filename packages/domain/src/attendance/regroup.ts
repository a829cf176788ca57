// A shift decides which date a check-in counts for. When the schedule changes after the taps, their
// times move to the dates that they would have had, so the order of the two never matters.
import { compareText } from '../text';
import { measure } from './measure';
import { planOn } from './plan';
import {
  blankRecord,
  hasStarted,
  openUntilOf,
  recordOrBlank,
  replaceRecords,
  type DayFacts,
} from './record';
import type { AttendanceRecord, Tap, Times } from './schemas';
import { playTaps, tapsOf } from './tapping';
import { noTimes, sameTimes } from './times';
import { isBackToWork, workDateOf } from './workDate';

/** The taps from a check-in or a Back to work until the next check-out. */
interface Visit {
  source: AttendanceRecord;
  date: string;
  taps: Tap[];
}

function visitsOf(source: AttendanceRecord & { checkIn: string }, person: DayFacts): Visit[] {
  const dateOf = (at: string) => workDateOf(at, person.calendar, person.timeZone);
  const visits: Visit[] = [];
  for (const tap of tapsOf(source)) {
    const visit = visits.at(-1);
    const last = visit?.taps.at(-1);
    // Times that a manager entered as one day stay together.
    const goesOn =
      visit &&
      (last?.kind !== 'checkOut' ||
        source.correctedAt ||
        isBackToWork(tap.at, { date: visit.date, checkOut: last.at }, person));
    if (goesOn) visit.taps.push(tap);
    else visits.push({ source, date: dateOf(tap.at), taps: [tap] });
  }
  return visits;
}

/** Nothing, if the visits make no one day: one before the last was never checked out of. */
function timesOfVisits(visits: Visit[]): Times | undefined {
  const taps = visits.flatMap(({ taps: [first, ...rest] }, index): Tap[] =>
    first ? [{ kind: index === 0 ? 'checkIn' : 'resume', at: first.at }, ...rest] : [],
  );
  const isLeftOpen = visits.slice(0, -1).some(({ taps }) => taps.at(-1)?.kind !== 'checkOut');
  return isLeftOpen ? undefined : playTaps(taps);
}

/** How the times came about, which goes wherever they go. */
function originOf(blank: AttendanceRecord, visits: Visit[]) {
  const sources = visits.map(({ source }) => source);
  const [first = blank, last = blank] = [sources[0], sources.at(-1)];
  const { correctedAt, correctedBy, reason } = sources.find((each) => each.correctedAt) ?? blank;
  return {
    checkInReceivedAt: first.checkInReceivedAt,
    checkOutReceivedAt: last.checkOutReceivedAt,
    breakReceivedAt: sources.find((each) => each.breakReceivedAt)?.breakReceivedAt ?? null,
    unconfirmed: sources.some(({ unconfirmed }) => unconfirmed),
    correctedAt,
    correctedBy,
    reason,
  };
}

/** The visits on each date that gains or loses one. A move that can't be made is left out. */
function planMoves(person: DayFacts, isFixed: (date: string) => boolean) {
  const started = person.records
    .filter(hasStarted)
    .sort((a, b) => compareText(a.checkIn, b.checkIn));
  const stays = new Set(started.filter((record) => record.keepsDate).map(({ date }) => date));
  const mayChange = (date: string) => !stays.has(date) && !isFixed(date);
  for (;;) {
    const visits = started
      .filter(({ date }) => mayChange(date))
      .flatMap((record) => visitsOf(record, person));
    const on = (date: string) => visits.filter((visit) => visit.date === date);
    const moving = visits.filter(({ source, date }) => source.date !== date);
    const blocked = moving.filter(({ date }) => !mayChange(date) || !timesOfVisits(on(date)));
    if (blocked.length === 0) {
      const dates = new Set(moving.flatMap(({ source, date }) => [source.date, date]));
      return [...dates].map((date) => ({ date, visits: on(date) }));
    }
    for (const { source } of blocked) stays.add(source.date);
  }
}

/** The records whose times change, each with its next version. One left with none stays, empty. */
export function regroup(
  person: DayFacts,
  { isFixed, newId }: { isFixed: (date: string) => boolean; newId: () => string },
): { before: AttendanceRecord; after: AttendanceRecord }[] {
  const changes = planMoves(person, isFixed).flatMap(({ date, visits }) => {
    const before = recordOrBlank(person, date, newId());
    const plan = planOn(person, date);
    const times = timesOfVisits(visits) ?? noTimes;
    const after = {
      ...measure(before, times, plan),
      ...originOf(blankRecord(before, plan), visits),
      version: before.version + 1,
    };
    return sameTimes(before, times) ? [] : [{ before, after }];
  });
  const all = replaceRecords(
    person.records,
    changes.map(({ after }) => after),
  );
  return changes.map(({ before, after }) => ({
    before,
    after: { ...after, openUntil: openUntilOf(after, all) },
  }));
}
