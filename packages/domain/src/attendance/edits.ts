import {
  adds,
  changes,
  editedFields,
  editKind,
  type ById,
  type EditKind,
  type Effects,
} from '../editKind';
import { changeFor } from './corrections';
import { dayAfter, dayExcused } from './editing';
import { askingFor } from './requests';
import type { Change, CorrectionRequest, Day, Tap, TapKind } from './schemas';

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
  startBreak: editKind({ ...asTap, route: 'POST /attendance/break' }),
  resumeWork: editKind({ ...asTap, route: 'POST /attendance/resume' }),
};

/** The queued edit that carries a tap. */
export function editOfTap(kind: TapKind, orgId: string) {
  switch (kind) {
    case 'checkIn':
    case 'checkOut':
      return { kind, input: { orgId } };
    case 'lunch':
    case 'short':
      return { kind: 'startBreak', input: { orgId, kind } } as const;
    case 'resume':
      return { kind: 'resumeWork', input: { orgId } } as const;
  }
}

const times = { checkIn: 'instant', checkOut: 'instant', breaks: 'breaks' } as const;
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
  checkOutFor: editKind({
    ...onRecords,
    route: 'POST /attendance/corrections/check-out',
    does: 'report',
    dated: true,
  }),
  excuseDay: editKind({
    ...onRecords,
    route: 'POST /attendance/excuse',
    does: 'report',
    fields: editedFields<Change>({ types: { reason: 'longText' } }),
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
  startBreak: (taps, { at, input }) => [...taps, { kind: input.kind, at }],
  resumeWork: (taps, { at }) => [...taps, { kind: 'resume', at }],
};

/** On one person's day. */
export function dayEffects<Shown extends Day>(
  employeeId: string,
  now: string,
): Effects<typeof correctionEdits, Shown> {
  const isAbout = (day: Shown, input: { employeeId: string; date: string }) =>
    input.employeeId === employeeId && input.date === day.date;
  return {
    correctDay: (day, { input, timeZone }) =>
      isAbout(day, input) ? dayAfter(day, input, timeZone, now) : day,
    correctSeveral(day, { input, timeZone }) {
      const own = input.people.find((person) => person.employeeId === employeeId);
      const change = own && changeFor(own, input);
      return change?.date === day.date ? dayAfter(day, change, timeZone, now) : day;
    },
    checkOutFor: (day, { input, timeZone, at }) =>
      isAbout(day, input) && !day.record?.checkOut
        ? dayAfter(day, { checkOut: at }, timeZone, at)
        : day,
    excuseDay: (day, { input, timeZone }) =>
      isAbout(day, input) ? dayExcused(day, input.reason, timeZone, now) : day,
  };
}

export const requestEffects: Effects<typeof requestEdits, ById<CorrectionRequest>> = {
  requestCorrection: adds(({ input, shown, recordId, at }) => ({
    id: recordId,
    employeeId: shown.employeeId ?? '',
    employeeName: '',
    date: input.date,
    ...askingFor(input),
    reason: input.reason,
    status: 'pending',
    reviewerName: null,
    reviewNote: null,
    createdAt: at,
    version: 1,
  })),
  withdrawRequest: changes((request) => ({ ...request, status: 'withdrawn' })),
};
