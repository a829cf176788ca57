import { adds, changes, editedFields, editKind, type ById, type Effects } from '../editKind';
import type { LeaveBalances, LeaveRequest } from './schemas';

const records = 'GET /leave';

export const leaveEdits = {
  requestLeave: editKind({
    route: 'POST /leave',
    does: 'create',
    areas: ['leave'],
    records,
    fields: editedFields<LeaveRequest>({
      types: {
        employeeId: 'person',
        type: 'choice',
        startDate: 'date',
        endDate: 'date',
        reason: 'longText',
      },
    }),
  }),
  shortenLeave: editKind({
    route: 'POST /leave/:id/shorten',
    does: 'action',
    areas: ['leave'],
    records,
    fields: editedFields<LeaveRequest>({ types: { startDate: 'date', endDate: 'date' } }),
  }),
  cancelLeave: editKind({
    route: 'POST /leave/:id/cancel',
    does: 'action',
    areas: ['leave'],
    records,
  }),
};

export const leaveEffects: Effects<typeof leaveEdits, ById<LeaveRequest>> = {
  requestLeave: adds(({ input, shown, recordId, at }) => ({
    employeeId: '',
    employeeName: '',
    days: 0,
    reason: '',
    ...shown,
    ...input,
    id: recordId,
    status: 'pending',
    reviewerId: null,
    reviewerName: null,
    reviewNote: null,
    balance: null,
    createdAt: at,
    version: 1,
  })),
  shortenLeave: changes((request, { input, shown }) => ({
    ...request,
    startDate: input.startDate ?? request.startDate,
    endDate: input.endDate ?? request.endDate,
    days: shown.days ?? request.days,
  })),
  cancelLeave: changes((request) => ({ ...request, status: 'cancelled' })),
};

/** One's own request that is still unsent counts as pending too. */
export const balanceEffects: Effects<Pick<typeof leaveEdits, 'requestLeave'>, LeaveBalances> = {
  requestLeave(balances, { input: { type, employeeId }, shown: { days = 0 } }) {
    if (type === 'unpaid' || employeeId) return balances;
    return { ...balances, [type]: { ...balances[type], pending: balances[type].pending + days } };
  },
};
