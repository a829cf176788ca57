// Who may make each call, written out from the product's rules. Nothing here reads the permission
// table or a route's own guard, so a mistake in either shows as a difference.
import { invoiceFields, onePixelPng } from './world';

const leaders = ['owner', 'admin'];
const managers = [...leaders, 'manager'];
const hr = [...leaders, 'hr'];
const managersAndHr = [...managers, 'hr'];
const accountants = [...leaders, 'accountant'];
const members = [...managersAndHr, 'accountant', 'employee', 'colleague'];
const signedIn = [...members, 'outsider', 'invited', 'removed'];
const anyone = [...signedIn, 'nobody'];
/** The person whose records these are. `colleague` has the same role. */
const self = ['employee'];

/** Who may ever be sent each of the world's marks, in a reply or an event. */
export const readers = {
  salary: [...hr, ...self],
  draftAllowance: hr,
  personalTask: self,
  teamTask: [...managers, ...self],
  correction: [...managersAndHr, ...self],
  leave: [...managersAndHr, ...self],
  books: accountants,
};

/** Each line is a route, who may call it with these fields, and the status they get if not 200. */
export function expectations(id) {
  const org = { orgId: id.org };
  const ofEmployee = { ...org, employeeId: id.employee };
  const month = { month: '2027-03' };
  const range = { from: '2027-03-01', to: '2027-03-31' };
  const day = { date: '2027-03-10', checkIn: '2027-03-10T06:00:00Z', checkOut: '2027-03-10T14:00:00Z', reason: 'Forgot' };
  const placed = { assigneeId: id.employee, projectId: id.project };
  const invitee = { ...org, email: 'new@example.com', name: 'New' };
  const sale = { date: '2027-03-10', type: 'income', amount: '10', currency: 'USD', categoryId: id.category, invoiceId: id.sent };
  const key = (response) => ({ credential: { id: 'AA', rawId: 'AA', type: 'public-key', response: { clientDataJSON: 'AA', ...response } } });

  return [
    ['GET /health', anyone],
    ['GET /.well-known/apple-app-site-association', anyone],
    ['GET /.well-known/assetlinks.json', anyone],
    ['POST /auth/otp/request', anyone, { email: 'someone@example.com' }],
    ['POST /auth/otp/verify', anyone, { email: 'someone@example.com', code: '000000' }, 422],
    ['POST /auth/refresh', anyone, { refreshToken: 'made.1.up' }, 401],
    ['POST /auth/sign-out', anyone, { refreshToken: 'made.1.up' }, 401],
    ['POST /auth/passkey/assert/options', anyone],
    ['POST /auth/passkey/assert', anyone, key({ authenticatorData: 'AA', signature: 'AA' }), 422],
    ['POST /auth/passkey/register/options', signedIn],
    ['POST /auth/passkey/register', signedIn, key({ attestationObject: 'AA' }), 422],
    ['GET /passkeys', signedIn],
    ['DELETE /passkeys/{id}', self, { id: id.passkey }],
    ['GET /sessions', signedIn],
    ['DELETE /sessions/{id}', self, { id: id.session }],
    ['GET /account', signedIn],
    ['PATCH /account', signedIn, { name: 'Renamed' }],
    // Those who own an organization are refused by a rule, until they transfer it.
    ['DELETE /account', signedIn, {}, { owner: 422, outsider: 422 }],
    ['PUT /account/photo', signedIn, { base64: onePixelPng }],
    ['DELETE /account/photo', signedIn],

    ['GET /workspaces', signedIn],
    ['POST /organizations', signedIn, { name: 'Another' }],
    ['GET /organizations/{id}', members, { id: id.org }],
    ['PATCH /organizations/{id}', leaders, { id: id.org, timeZone: 'Asia/Dubai', weekend: [5] }],
    ['PATCH /organizations/{id}', ['owner'], { id: id.emptyOrg, localCurrency: 'JOD' }],
    ['PATCH /organizations/{id}', ['owner'], { id: id.org, localCurrency: 'JOD' }, 422],
    ['POST /organizations/{id}/transfer', ['owner'], { id: id.org, membershipId: id.membership }],
    ['DELETE /organizations/{id}', ['owner'], { id: id.emptyOrg }],
    ['DELETE /organizations/{id}', ['owner'], { id: id.org }, 422],
    ['GET /invites', signedIn],
    ['POST /invites', hr, { ...invitee, role: 'employee' }],
    ['POST /invites', leaders, { ...invitee, role: 'accountant' }],
    ['POST /invites', ['owner'], { ...invitee, role: 'admin' }],
    ['POST /invites/{id}/accept', ['invited'], { id: id.invite }],
    ['GET /memberships', leaders, org],
    ['PATCH /memberships/{id}', leaders, { id: id.membership, role: 'manager' }],
    ['PATCH /memberships/{id}', ['owner'], { id: id.membership, role: 'admin' }],
    ['DELETE /memberships/{id}', leaders, { id: id.membership }],
    ['DELETE /memberships/{id}', ['owner'], { id: id.invite }],
    ['GET /people', managersAndHr, org],
    ['GET /photos', managersAndHr, org],
    ['GET /photos/{id}', [...managersAndHr, ...self], { id: id.photo, workspaceId: id.org }],
    ['GET /employees', hr, org],
    ['GET /employees/{id}', [...managersAndHr, ...self], { id: id.employee }],
    ['PATCH /employees/{id}', hr, { id: id.employee, jobTitle: 'Clerk', leaveBalances: { sick: 3 } }],
    ['GET /notices', members, { workspaceId: id.org }],
    ['GET /notices/unread', members, { workspaceId: id.org }],
    ['POST /notices/read', members, { workspaceId: id.org, ids: [id.notice] }],

    ['GET /tasks', members, { workspaceId: id.org }],
    ['GET /tasks', members, { workspaceId: id.org, ...placed }],
    ['GET /tasks', self, { workspaceId: id.user }],
    ['POST /tasks', managers, { workspaceId: id.org, title: 'New', ...placed, dueAt: day.checkIn, repeat: 'monthly' }],
    ['POST /tasks', self, { workspaceId: id.user, title: 'New' }],
    ['GET /tasks/{id}', [...managers, ...self], { id: id.task }],
    ['GET /tasks/{id}', self, { id: id.personalTask }],
    ['PATCH /tasks/{id}', managers, { id: id.task, version: 1, title: 'Renamed', ...placed, repeat: 'daily', status: 'done' }],
    ['PATCH /tasks/{id}', [...managers, ...self], { id: id.task, version: 1, status: 'done' }],
    ['PATCH /tasks/{id}', self, { id: id.personalTask, version: 1, status: 'done' }],
    // A stale version is answered with the record, so only its readers may get that far.
    ['PATCH /tasks/{id}', [...managers, ...self], { id: id.task, version: 9, status: 'done' }, 409],
    ['DELETE /tasks/{id}', managers, { id: id.task }],
    ['DELETE /tasks/{id}', self, { id: id.personalTask }],
    ['GET /tasks/{id}/activity', [...managers, ...self], { id: id.task }],
    ['POST /tasks/{taskId}/comments', [...managers, ...self], { taskId: id.task, text: 'Soon' }],
    ['DELETE /tasks/{taskId}/comments/{id}', self, { taskId: id.task, id: id.comment }],
    ['GET /workload', members, org],
    ['GET /projects', managers, org],
    ['POST /projects', managers, { ...org, name: 'New' }],
    ['GET /projects/{id}', managers, { id: id.project }],
    ['PATCH /projects/{id}', managers, { id: id.project, archived: true }],
    ['DELETE /projects/{id}', managers, { id: id.project }],
    ['GET /projects/{id}/history', managers, { id: id.project }],
    ['GET /projects/{id}/activity', managers, { id: id.project }],

    ['GET /work-calendar', [...managersAndHr, ...self], { ...ofEmployee, ...range }],
    ['GET /work-calendar', members, { ...org, ...range }],
    ['GET /shifts', managersAndHr, org],
    ['POST /shifts', managersAndHr, { ...org, name: 'Days', start: '08:00', end: '16:00', graceMinutes: 0, workingDays: [1] }],
    ['PATCH /shifts/{id}', managersAndHr, { id: id.shift, graceMinutes: 5 }],
    ['DELETE /shifts/{id}', managersAndHr, { id: id.shift }],
    ['GET /roster', managersAndHr, org],
    ['POST /roster', managersAndHr, { ...org, employeeIds: [id.employee], shiftId: id.shift }],
    ['GET /holidays', members, org],
    ['POST /holidays', managersAndHr, { ...org, date: '2027-05-01', name: 'Labour Day' }],
    ['PATCH /holidays/{id}', managersAndHr, { id: id.holiday, name: 'Newroz' }],
    ['DELETE /holidays/{id}', managersAndHr, { id: id.holiday }],

    ['POST /attendance/check-in', members, org],
    ['POST /attendance/check-out', members, org],
    ['GET /attendance/clock', members, org],
    ['GET /attendance', members, { ...org, ...range }],
    ['GET /attendance', [...managersAndHr, ...self], { ...ofEmployee, ...range }],
    ['GET /attendance/month', [...managersAndHr, ...self], { ...ofEmployee, ...month }],
    ['GET /attendance/day', [...managersAndHr, ...self], { ...ofEmployee, date: '2027-03-08' }],
    ['GET /attendance/requests', members, org],
    ['GET /attendance/requests', [...managersAndHr, ...self], ofEmployee],
    ['POST /attendance/requests', members, { ...org, ...day }],
    ['POST /attendance/requests/{id}/withdraw', self, { id: id.request }],
    ['POST /attendance/requests/{id}/approve', managersAndHr, { id: id.request }],
    ['POST /attendance/requests/{id}/reject', managersAndHr, { id: id.request }],
    ['POST /attendance/corrections', managersAndHr, { ...day, employeeId: id.employee }],
    ['POST /attendance/corrections/bulk', managersAndHr, { ...org, ...day, people: [{ employeeId: id.employee }] }],
    ['POST /attendance/confirm', managersAndHr, { ...org, ids: [id.record] }],
    ['GET /attendance/grid', managersAndHr, org],
    ['GET /attendance/attention', managersAndHr, org],
    ['GET /attendance/attention/count', managersAndHr, org],
    ['GET /attendance/timesheet', managersAndHr, { ...org, ...month }],
    ['GET /attendance/timesheet/export', managersAndHr, { ...org, ...month }],

    ['POST /leave', members, { ...org, type: 'unpaid', startDate: '2027-04-05', endDate: '2027-04-06' }],
    ['GET /leave', members, org],
    ['GET /leave', [...managersAndHr, ...self], ofEmployee],
    ['GET /leave/balances', [...managersAndHr, ...self], ofEmployee],
    ['GET /leave/away', managersAndHr, org],
    ['GET /leave/{id}', [...managersAndHr, ...self], { id: id.leave }],
    ['POST /leave/{id}/approve', managers, { id: id.leave }],
    ['POST /leave/{id}/reject', managers, { id: id.leave }],
    ['POST /leave/{id}/cancel', [...managers, ...self], { id: id.leave }],

    ['POST /payroll/calculate', hr, { ...org, ...month }],
    ['GET /payroll', hr, org],
    ['GET /payroll/{id}', hr, { id: id.draftRun }],
    ['POST /payroll/{id}/process', hr, { id: id.draftRun }],
    ['DELETE /payroll/{id}', hr, { id: id.draftRun }],
    ['GET /payslips', members, org],
    ['GET /payslips', [...hr, ...self], { ...ofEmployee, status: 'draft' }],
    ['GET /payslips/{id}', [...hr, ...self], { id: id.payslip }],
    ['GET /payslips/{id}', hr, { id: id.draftLine }],
    ['PATCH /payslips/{id}', hr, { id: id.draftLine, deductions: '1000' }],

    ['GET /categories', accountants, org],
    ['POST /categories', accountants, { ...org, name: 'New', kind: 'expense' }],
    ['PATCH /categories/{id}', accountants, { id: id.category, archived: true }],
    ['GET /transactions', accountants, { ...org, categoryId: id.category }],
    ['POST /transactions', accountants, { ...org, ...sale, currency: 'IQD', amount: '130000', rateToBase: '0.00076' }],
    ['GET /transactions/{id}', accountants, { id: id.transaction }],
    ['PATCH /transactions/{id}', accountants, { id: id.transaction, ...sale }],
    ['DELETE /transactions/{id}', accountants, { id: id.transaction }],
    ['GET /cash-flow', accountants, { ...org, from: '2027-01', to: '2027-03' }],
    ['GET /invoices', accountants, org],
    ['POST /invoices', accountants, { ...org, ...invoiceFields('New') }],
    ['GET /invoices/{id}', accountants, { id: id.partPaid }],
    ['PATCH /invoices/{id}', accountants, { id: id.draft, ...invoiceFields('Renamed') }],
    ['DELETE /invoices/{id}', accountants, { id: id.draft }],
    ['POST /invoices/{id}/send', accountants, { id: id.draft }],
    ['POST /invoices/{id}/void', accountants, { id: id.sent }],
    ['POST /invoices/{invoiceId}/payments', accountants, { invoiceId: id.sent, amount: '5', date: '2027-03-10' }],
    ['DELETE /invoices/{invoiceId}/payments/{id}', accountants, { invoiceId: id.partPaid, id: id.payment }],
  ].map(([route, allowed, fields = {}, status = 200]) => ({ route, allowed, fields, status }));
}

/** What only the owner may do to their own records, for a member whose role allows it on others'. */
export function ownRecordChanges(id, { employeeId, membershipId }) {
  const day = { date: '2027-03-10', checkIn: '2027-03-10T06:00:00Z', checkOut: '2027-03-10T14:00:00Z', reason: 'Forgot' };
  return [
    ['PATCH /employees/{id}', { id: employeeId, baseSalary: '9000' }],
    ['PATCH /employees/{id}', { id: employeeId, hireDate: '2020-01-01' }],
    ['PATCH /employees/{id}', { id: employeeId, leaveBalances: { vacation: 99 } }],
    ['PATCH /memberships/{id}', { id: membershipId, role: 'hr' }],
    ['POST /roster', { orgId: id.org, employeeIds: [id.employee, employeeId], shiftId: id.shift }],
    ['POST /attendance/corrections', { ...day, employeeId }],
    ['POST /attendance/corrections/bulk', { orgId: id.org, ...day, people: [{ employeeId }] }],
  ];
}
