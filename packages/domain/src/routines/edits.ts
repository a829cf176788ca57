import { adds, changes, editedFields, editKind, type ById, type Effects } from '../editKind';
import { draftRoutine, stepsOf } from './routine';
import type { MorningMail, Routine } from './schemas';

const records = 'GET /routines';
const fields = editedFields<Routine>({
  types: {
    title: 'text',
    notes: 'longText',
    steps: 'steps',
    weekdays: 'weekdays',
    dueTime: 'time',
    dueNextDay: 'flag',
    peopleIds: 'people',
    givenTo: 'choice',
    onHolidays: 'flag',
    needsPhoto: 'flag',
    reminderMinutes: 'reminder',
    state: 'choice',
  },
  together: [['dueTime', 'dueNextDay']],
});

const recordEdits = {
  createRoutine: editKind({
    route: 'POST /routines',
    does: 'create',
    areas: ['routines'],
    records,
    fields,
  }),
  changeRoutine: editKind({
    route: 'PATCH /routines/:id',
    does: 'change',
    areas: ['routines'],
    records,
    fields,
  }),
};

const mailEdits = {
  setMorningMail: editKind({ route: 'PUT /morning-mail', does: 'report', areas: ['routines'] }),
};

export const routineEdits = { ...recordEdits, ...mailEdits };

export const routineEffects: Effects<typeof recordEdits, ById<Routine>> = {
  createRoutine: adds(({ input, recordId, at }) => draftRoutine({ ...input, id: recordId }, at)),
  changeRoutine: changes((routine, { input }) => ({
    ...routine,
    ...input,
    steps: stepsOf(input.steps ?? routine.steps),
  })),
};

export const morningMailEffects: Effects<typeof mailEdits, MorningMail> = {
  setMorningMail: (_choice, { input: { isOn, language } }) => ({ isOn, language }),
};
