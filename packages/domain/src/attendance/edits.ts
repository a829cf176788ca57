import {
  adds,
  changes,
  editedFields,
  editKind,
  type ById,
  type EditKind,
  type Effects,
} from '../editKind';
import { dayAfter } from './editing';
import type { Change, CorrectionRequest, Day, Tap } from './schemas';

const onRecords = { areas: ['attendance' as const], records: 'GET /attendance' as const };
const onRequests = { areas: ['requests' as const], records: 'GET /attendance/requests' as const };

const asTap = {
  ...onRecords,
  does: 'report',
  areas: ['attendance', 'requests'],
  dated: true,
} satisfies Omit<EditKind, 'route'>;

const tapEdits = {
  checkIn: editKind({ ...asTap, route: 'POST /attendance/check-in' }),
  checkOut: editKind({ ...asTap, route: 'POST /attendance/check-out' }),
} satisfies Record<Tap['kind'], EditKind>;

const times = { checkIn: 'instant', checkOut: 'instant' } as const;
const fields = editedFields<Change>({ types: { date: 'date', ...times, reason: 'longText' } });

const correctionEdits = {
  correctDay: editKind({
    ...onRecords,
    route: 'POST /attendance/corrections',
    does: 'change',
    fields: editedFields<Change>({ types: times, alongside: { reason: 'longText' } }),
  }),
  correctSeveral: editKind({
    ...onRecords,
    route: 'POST /attendance/corrections/bulk',
    does: 'report',
    fields,
  }),
};

const requestEdits = {
  requestCorrection: editKind({
    ...onRequests,
    route: 'POST /attendance/requests',
    does: 'create',
    fields,
  }),
  withdrawRequest: editKind({
    ...onRequests,
    route: 'POST /attendance/requests/:id/withdraw',
    does: 'action',
  }),
};

export const attendanceEdits = { ...tapEdits, ...correctionEdits, ...requestEdits };

/** On the list of taps that still wait on the device. */
export const tapEffects: Effects<typeof tapEdits, Tap[]> = {
  checkIn: (taps, { at }) => [...taps, { kind: 'checkIn', at }],
  checkOut: (taps, { at }) => [...taps, { kind: 'checkOut', at }],
};

/** On one person's day. */
export function dayEffects<Shown extends Day>(
  employeeId: string,
  now: string,
): Effects<typeof correctionEdits, Shown> {
  const corrected = (day: Shown, { date, checkIn, checkOut }: Change, timeZone: string) =>
    date === day.date ? dayAfter(day, { checkIn, checkOut }, timeZone, now) : day;
  return {
    correctDay: (day, { input, timeZone }) =>
      input.employeeId === employeeId ? corrected(day, input, timeZone) : day,
    correctSeveral: (day, { input, timeZone }) =>
      input.people.some((person) => person.employeeId === employeeId)
        ? corrected(day, input, timeZone)
        : day,
  };
}

export const requestEffects: Effects<typeof requestEdits, ById<CorrectionRequest>> = {
  requestCorrection: adds(({ input, shown, recordId, at }) => ({
    id: recordId,
    employeeId: shown.employeeId ?? '',
    employeeName: '',
    date: input.date,
    checkIn: input.checkIn ?? null,
    checkOut: input.checkOut ?? null,
    voidsDay: input.checkIn === null,
    reason: input.reason,
    taps: [],
    status: 'pending',
    reviewerName: null,
    reviewNote: null,
    createdAt: at,
    version: 1,
  })),
  withdrawRequest: changes((request) => ({ ...request, status: 'withdrawn' })),
};
