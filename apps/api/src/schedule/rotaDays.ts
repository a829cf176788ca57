import { setImmediate } from 'node:timers/promises';
import { addDays, daysBetween } from '@ttpm/domain/calendar';
import { isInLeave, repeatedDays, withDays } from '@ttpm/domain/schedule/changes';
import { calendarOf, plannedDay, usual, type DateRange } from '@ttpm/domain/schedule/layers';
import type { RotaDay, RotaEdit, RotaRepeat } from '@ttpm/domain/schedule/rotaSchemas';
import { rotaShiftOn } from '@ttpm/domain/schedule/workCalendar';
import { groupsBy } from '../database/groups';
import { insertAll } from '../database/insertAll';
import { followFacts } from '../facts';
import type { WriteContext } from '../http/context';
import { malformed } from '../http/errors';
import { peopleToChange } from './access';
import { announceSchedule } from './announce';
import { loadLeave, loadOwnLayers, loadSharedLayers } from './layers';
import { checkShiftsExist } from './shiftUse';
import { tellOfChanges, type ChangedDay } from './tellOfChanges';

const maxDaysApart = 366;

const distinct = <Value>(values: Value[]) => [...new Set(values)];

function rangeOf(days: { date: string }[]): DateRange {
  const dates = distinct(days.map(({ date }) => date)).sort();
  return { from: dates[0] ?? '', to: dates.at(-1) ?? '' };
}

/** A long edit is stored a week at a time, so that other requests get their turns between. */
function weeksOf({ from, to }: DateRange): DateRange[] {
  return Array.from({ length: Math.floor(daysBetween(from, to) / 7) + 1 }, (_, week) => {
    const last = addDays(from, 7 * week + 6);
    return { from: addDays(from, 7 * week), to: last < to ? last : to };
  });
}

async function checkChoices(context: WriteContext, people: string[], choices: (string | null)[]) {
  await peopleToChange(context, people);
  const shiftIds = distinct(choices).flatMap((id) => (id && id !== usual ? id : []));
  await checkShiftsExist(context, shiftIds);
}

async function loadWeek(context: WriteContext, employeeIds: string[], range: DateRange) {
  await setImmediate();
  const scope = { ...range, employeeIds };
  const layersOf = await loadOwnLayers(context, scope);
  const leaveOf = await loadLeave(context, scope, 'approved');
  const people = new Map(employeeIds.map((id) => [id, { ...layersOf(id), leave: leaveOf(id) }]));
  return {
    shared: await loadSharedLayers(context, range),
    personOf: (id: string) => people.get(id) ?? { ...layersOf(id), leave: [] },
  };
}
type Week = Awaited<ReturnType<typeof loadWeek>>;

/** Stores the entries that differ, has figures follow, and gives the days that people should hear of. */
async function storeDays(context: WriteContext, { shared, personOf }: Week, days: RotaDay[]) {
  const { db, actor } = context;
  const differing = days.filter(({ employeeId, date, shiftId }) => {
    const entry = personOf(employeeId).days[date];
    return shiftId !== (entry === undefined ? usual : entry);
  });
  if (differing.length === 0) return [];

  const daysOn = groupsBy(differing, 'date');
  for (const date of distinct(differing.map((day) => day.date))) {
    await setImmediate();
    const employeeIds = daysOn(date).map(({ employeeId }) => employeeId);
    await db
      .deleteFrom('rotaDays')
      .where('employeeId', 'in', employeeIds)
      .where('date', '=', date)
      .execute();
    const entries = daysOn(date).filter(({ shiftId }) => shiftId !== usual);
    await insertAll(
      db,
      'rotaDays',
      entries.map((entry) => ({ ...entry, orgId: actor.workspaceId })),
    );
  }
  const employeeIds = distinct(differing.map(({ employeeId }) => employeeId));
  await followFacts(context, { cause: 'schedule', employeeIds, ...rangeOf(differing) });

  return differing.filter((day) => {
    const own = personOf(day.employeeId);
    const planned = plannedDay(shared, withDays(own, [day]), day.date);
    // On a holiday, even their usual shift is news.
    return planned !== plannedDay(shared, own, day.date) || day.date in shared.holidays;
  });
}

/** Answers with the named days as they now resolve. Of two entries for one day, the later holds. */
export async function setRotaDays(context: WriteContext, edit: RotaEdit): Promise<RotaDay[]> {
  const days = [...new Map(edit.days.map((day) => [day.employeeId + day.date, day])).values()];
  const range = rangeOf(days);
  if (daysBetween(range.from, range.to) > maxDaysApart) {
    throw malformed({ days: `range_too_long:${maxDaysApart}` });
  }
  await checkChoices(
    context,
    distinct(days.map(({ employeeId }) => employeeId)),
    days.map(({ shiftId }) => shiftId),
  );

  const [changed, resolved]: [ChangedDay[][], RotaDay[]] = [[], []];
  for (const { from, to } of weeksOf(range)) {
    const named = days.filter(({ date }) => from <= date && date <= to);
    if (named.length === 0) continue;
    const employeeIds = distinct(named.map(({ employeeId }) => employeeId));
    const week = await loadWeek(context, employeeIds, { from, to });
    const taken = named.filter(
      ({ employeeId, date }) =>
        !(edit.keepLeave && isInLeave(week.personOf(employeeId).leave, date)),
    );
    changed.push(await storeDays(context, week, taken));

    const [namedOf, takenOf] = [groupsBy(named, 'employeeId'), groupsBy(taken, 'employeeId')];
    for (const employeeId of employeeIds) {
      const own = withDays(week.personOf(employeeId), takenOf(employeeId));
      const calendar = calendarOf(week.shared, own, { from, to });
      for (const { date } of namedOf(employeeId)) {
        resolved.push({ employeeId, date, shiftId: rotaShiftOn(calendar, date)?.id ?? null });
      }
    }
  }
  await tellOfChanges(context, changed.flat());
  announceSchedule(context);
  return resolved;
}

export async function repeatRota(context: WriteContext, repeat: RotaRepeat) {
  const patterns = new Map(repeat.patterns.map((pattern) => [pattern.employeeId, pattern]));
  const employeeIds = [...patterns.keys()];
  await checkChoices(
    context,
    employeeIds,
    repeat.patterns.flatMap(({ shiftIds }) => shiftIds),
  );

  const changed: ChangedDay[][] = [];
  for (const range of weeksOf({ from: repeat.startsOn, to: repeat.endsOn })) {
    const week = await loadWeek(context, employeeIds, range);
    const daysOf = repeatedDays(week.shared, repeat, range);
    const days = [...patterns].flatMap(([id, pattern]) => daysOf(week.personOf(id), pattern));
    changed.push(await storeDays(context, week, days));
  }
  await tellOfChanges(context, changed.flat());
  announceSchedule(context);
  return { ok: true as const };
}
