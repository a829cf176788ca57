import type { Effects } from '../editKind';
import { dateIn } from '../zones';
import {
  endedBefore,
  hoursOf,
  isInLeave,
  repeatedDays,
  sinceAlways,
  withAssignment,
  withDays,
  withHours,
  withoutAssignment,
  withoutShift,
  type DatedHours,
} from './changes';
import type { scheduleEdits } from './edits';
import type { RotaDay, RotaPerson, RotaSheet } from './rotaSchemas';

const eachPerson = (sheet: RotaSheet, change: (person: RotaPerson) => RotaPerson) => ({
  ...sheet,
  people: sheet.people.map(change),
});

function withShift(sheet: RotaSheet, id: string, name: string, history: DatedHours[]): RotaSheet {
  const periods = history.map((hours) => ({
    startsOn: hours.startsOn,
    shift: { id, name, ...hoursOf(hours) },
  }));
  return { ...sheet, hours: { ...sheet.hours, [id]: periods } };
}

/** The sheet knows holidays by date alone, so an edit of one carries the holiday as it was shown. */
function withoutHoliday({ holidays }: RotaSheet, shown: { date?: string }) {
  return Object.fromEntries(Object.entries(holidays).filter(([date]) => date !== shown.date));
}

/** What each unsent edit does to a range of the rota. */
export const sheetEffects: Effects<typeof scheduleEdits, RotaSheet> = {
  setRotaDays(sheet, { input: { days, keepLeave } }) {
    const daysOf = new Map<string, RotaDay[]>();
    for (const day of days)
      daysOf.set(day.employeeId, [...(daysOf.get(day.employeeId) ?? []), day]);
    return eachPerson(sheet, (person) => {
      const own = daysOf.get(person.id);
      const isKept = ({ date }: RotaDay) => keepLeave && isInLeave(person.leave, date);
      return own
        ? withDays(
            person,
            own.filter((day) => !isKept(day)),
          )
        : person;
    });
  },
  repeatRota(sheet, { input }) {
    const daysOf = repeatedDays(sheet, input, sheet);
    const patterns = new Map(input.patterns.map((pattern) => [pattern.employeeId, pattern]));
    return eachPerson(sheet, (person) => {
      const pattern = patterns.get(person.id);
      return pattern ? withDays(person, daysOf(person, pattern)) : person;
    });
  },

  assignShift(sheet, { input, at, timeZone }) {
    const assignment = { ...input, startsOn: input.startsOn ?? dateIn(at, timeZone) };
    const named = new Set(input.employeeIds);
    return eachPerson(sheet, (own) => (named.has(own.id) ? withAssignment(own, assignment) : own));
  },
  removeAssignment: (sheet, { input }) =>
    eachPerson(sheet, (own) => (own.id === input.employeeId ? withoutAssignment(own, input) : own)),

  createShift: (sheet, { input, recordId }) =>
    withShift(sheet, recordId, input.name, [
      { ...input, plannedBreak: input.plannedBreak ?? null, startsOn: sinceAlways },
    ]),
  changeShift(sheet, { input, recordId, at, timeZone }) {
    const before = (sheet.hours[recordId] ?? []).map(({ startsOn, shift }) => ({
      ...shift,
      startsOn,
    }));
    const name = input.name ?? before[0]?.name ?? '';
    return withShift(sheet, recordId, name, withHours(before, input, dateIn(at, timeZone)));
  },
  deleteShift(sheet, { recordId: id, at, timeZone }) {
    const today = dateIn(at, timeZone);
    const swaps = sheet.swaps.flatMap((swap) =>
      swap.fromShiftId === id || swap.toShiftId === id ? endedBefore(swap, today) : swap,
    );
    return eachPerson({ ...sheet, swaps }, (person) => withoutShift(person, id, today));
  },

  createSwap: (sheet, { input, recordId }) => ({
    ...sheet,
    swaps: [...sheet.swaps, { ...input, id: recordId, version: 1 }],
  }),
  changeSwap: (sheet, { input }) => ({
    ...sheet,
    swaps: sheet.swaps.map((swap) => (swap.id === input.id ? { ...swap, ...input } : swap)),
  }),
  deleteSwap: (sheet, { recordId }) => ({
    ...sheet,
    swaps: sheet.swaps.filter(({ id }) => id !== recordId),
  }),

  createHoliday: (sheet, { input }) => ({
    ...sheet,
    holidays: { ...sheet.holidays, [input.date]: input.name },
  }),
  changeHoliday(sheet, { input, shown }) {
    const { date, name = '' } = { ...shown, ...input };
    return date ? { ...sheet, holidays: { ...withoutHoliday(sheet, shown), [date]: name } } : sheet;
  },
  deleteHoliday: (sheet, { shown }) => ({ ...sheet, holidays: withoutHoliday(sheet, shown) }),
};
