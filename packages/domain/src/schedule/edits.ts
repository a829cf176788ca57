import {
  adds,
  copiesInput,
  editedFields,
  editKind,
  removes,
  type ById,
  type Effects,
} from '../editKind';
import { dateIn } from '../zones';
import type { Holiday, NewAssignment, RosterEntry, Shift } from './schemas';

const onShift = {
  areas: ['schedule' as const],
  records: 'GET /shifts' as const,
  fields: editedFields<Shift>({
    types: {
      name: 'text',
      start: 'time',
      end: 'time',
      graceMinutes: 'number',
      workingDays: 'weekdays',
    },
    together: [['start', 'end']],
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
      types: { employeeIds: 'people', shiftId: 'shift', startsOn: 'date' },
    }),
  }),
};

export const scheduleEdits = { ...shiftEdits, ...holidayEdits, ...rosterEdits };

export const shiftEffects: Effects<typeof shiftEdits, ById<Shift>> = {
  createShift: adds(({ input, recordId }) => ({
    plannedBreak: null,
    ...input,
    id: recordId,
    version: 1,
  })),
  changeShift: copiesInput,
  deleteShift: removes,
};

export const holidayEffects: Effects<typeof holidayEdits, ById<Holiday>> = {
  createHoliday: adds(({ input, recordId }) => ({ ...input, id: recordId, version: 1 })),
  changeHoliday: copiesInput,
  deleteHoliday: removes,
};

export const rosterEffects: Effects<typeof rosterEdits, ById<RosterEntry>> = {
  assignShift(roster, { input, at, timeZone }) {
    const today = dateIn(at, timeZone);
    const { employeeIds, shiftId, startsOn = today } = input;
    for (const entry of employeeIds.flatMap((id) => roster.get(id) ?? [])) {
      const earlier = entry.planned.filter((change) => change.startsOn < startsOn);
      const change =
        startsOn <= today
          ? { shiftId, planned: [] }
          : { planned: [...earlier, { startsOn, shiftId }] };
      roster.set(entry.id, { ...entry, ...change });
    }
    return roster;
  },
};
