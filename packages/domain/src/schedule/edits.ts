import {
  adds,
  changes,
  copiesInput,
  editedFields,
  editKind,
  removes,
  type ById,
  type Effects,
} from '../editKind';
import { dateIn } from '../zones';
import {
  hoursAsOf,
  shiftsAsOf,
  sinceAlways,
  withAssignment,
  withHours,
  withoutAssignment,
} from './changes';
import type { Swap } from './layers';
import type { NewAssignment, RosterEntry, RotaRepeat } from './rotaSchemas';
import type { Holiday, Shift } from './schemas';

const onShift = {
  areas: ['schedule' as const],
  records: 'GET /shifts' as const,
  fields: editedFields<Shift & { hoursFrom?: string }>({
    types: {
      name: 'text',
      start: 'time',
      end: 'time',
      graceMinutes: 'number',
      workingDays: 'weekdays',
      plannedBreak: 'timeSpan',
      hoursFrom: 'date',
    },
    together: [['start', 'end', 'graceMinutes', 'workingDays', 'plannedBreak', 'hoursFrom']],
  }),
};

const shiftEdits = {
  createShift: editKind({ ...onShift, route: 'POST /shifts', does: 'create' }),
  changeShift: editKind({ ...onShift, route: 'PATCH /shifts/:id', does: 'change' }),
  deleteShift: editKind({ ...onShift, route: 'DELETE /shifts/:id', does: 'delete' }),
};

const onHoliday = {
  areas: ['schedule' as const],
  records: 'GET /holidays' as const,
  fields: editedFields<Holiday>({ types: { name: 'text', date: 'date' } }),
};

const holidayEdits = {
  createHoliday: editKind({ ...onHoliday, route: 'POST /holidays', does: 'create' }),
  changeHoliday: editKind({ ...onHoliday, route: 'PATCH /holidays/:id', does: 'change' }),
  deleteHoliday: editKind({ ...onHoliday, route: 'DELETE /holidays/:id', does: 'delete' }),
};

const rosterEdits = {
  assignShift: editKind({
    route: 'POST /roster',
    does: 'report',
    areas: ['schedule'],
    records: 'GET /roster',
    fields: editedFields<NewAssignment>({
      types: { employeeIds: 'people', shiftId: 'shift', startsOn: 'date', endsOn: 'date' },
    }),
  }),
  removeAssignment: editKind({ route: 'DELETE /roster', does: 'report', areas: ['schedule'] }),
};

const rotaEdits = {
  setRotaDays: editKind({ route: 'PUT /rota', does: 'report', areas: ['schedule'] }),
  repeatRota: editKind({
    route: 'POST /rota/repeat',
    does: 'report',
    areas: ['schedule'],
    fields: editedFields<RotaRepeat>({ types: { endsOn: 'date' } }),
  }),
};

const onSwap = {
  areas: ['schedule' as const],
  records: 'GET /shift-swaps' as const,
  fields: editedFields<Swap>({
    types: { fromShiftId: 'shift', toShiftId: 'shift', startsOn: 'date', endsOn: 'date' },
    together: [['startsOn', 'endsOn']],
  }),
};

const swapEdits = {
  createSwap: editKind({ ...onSwap, route: 'POST /shift-swaps', does: 'create' }),
  changeSwap: editKind({ ...onSwap, route: 'PATCH /shift-swaps/:id', does: 'change' }),
  deleteSwap: editKind({ ...onSwap, route: 'DELETE /shift-swaps/:id', does: 'delete' }),
};

export const scheduleEdits = {
  ...shiftEdits,
  ...holidayEdits,
  ...rosterEdits,
  ...rotaEdits,
  ...swapEdits,
};

export const shiftEffects: Effects<typeof shiftEdits, ById<Shift>> = {
  createShift: adds(({ input, recordId }) => ({
    plannedBreak: null,
    planned: [],
    ...input,
    id: recordId,
    version: 1,
  })),
  changeShift: changes((shift, { input, at, timeZone }) => {
    const today = dateIn(at, timeZone);
    const history = withHours(
      [{ ...shift, startsOn: sinceAlways }, ...shift.planned],
      input,
      today,
    );
    return { ...shift, ...hoursAsOf(history, today), name: input.name ?? shift.name };
  }),
  deleteShift: removes,
};

export const holidayEffects: Effects<typeof holidayEdits, ById<Holiday>> = {
  createHoliday: adds(({ input, recordId }) => ({ ...input, id: recordId, version: 1 })),
  changeHoliday: copiesInput,
  deleteHoliday: removes,
};

export const swapEffects: Effects<typeof swapEdits, ById<Swap>> = {
  createSwap: adds(({ input, recordId }) => ({ ...input, id: recordId, version: 1 })),
  changeSwap: copiesInput,
  deleteSwap: removes,
};

function changeRoster(
  roster: ById<RosterEntry>,
  employeeIds: string[],
  today: string,
  change: (entry: RosterEntry) => RosterEntry,
) {
  for (const entry of employeeIds.flatMap((id) => roster.get(id) ?? []).map(change)) {
    roster.set(entry.id, { ...entry, ...shiftsAsOf(entry, today) });
  }
  return roster;
}

export const rosterEffects: Effects<typeof rosterEdits, ById<RosterEntry>> = {
  assignShift(roster, { input, at, timeZone }) {
    const today = dateIn(at, timeZone);
    const assignment = { ...input, startsOn: input.startsOn ?? today };
    return changeRoster(roster, input.employeeIds, today, (own) => withAssignment(own, assignment));
  },
  removeAssignment: (roster, { input, at, timeZone }) =>
    changeRoster(roster, [input.employeeId], dateIn(at, timeZone), (own) =>
      withoutAssignment(own, input),
    ),
};
