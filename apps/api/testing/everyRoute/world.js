import { makePasskey, registerPasskey } from '../authenticator';

/** Monday morning in Baghdad. The records below lie around it. */
const now = '2027-03-15T06:00:00Z';

export const onePixelPng =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

const idOf = async (record) => (await record).id;

async function gatherPeople(server) {
  const { orgId, hire, ...members } = await server.company([
    'admin',
    'manager',
    'hr',
    'accountant',
    'employee',
  ]);
  const { owner } = members;
  // Both would see everything if their status were overlooked.
  const [invited, removed] = [await server.signIn(), await hire('admin')];
  const invite = { orgId, email: invited.email, name: 'Test invitee', role: 'admin' };
  const inviteId = await idOf(owner.post('/invites', invite));
  await owner.delete(`/memberships/${removed.membershipId}`);
  const colleague = await hire('employee', 'Test colleague');
  return { orgId, inviteId, members: { ...members, colleague }, invited, removed };
}

async function addAccount({ employee, owner }, marks) {
  await registerPasskey(employee, makePasskey());
  const personal = { workspaceId: employee.user.id, title: marks.personalTask };
  return {
    user: employee.user.id,
    personalTask: await idOf(employee.post('/tasks', personal)),
    passkey: (await employee.list('/passkeys'))[0].id,
    session: (await employee.list('/sessions'))[0].id,
    photo: (await employee.put('/account/photo', { base64: onePixelPng })).photoId,
    emptyOrg: await idOf(owner.post('/organizations', { name: 'Nobody else' })),
  };
}

async function addTasks({ employee, manager }, marks, orgId) {
  const project = await idOf(manager.post('/projects', { orgId, name: 'Stocktaking' }));
  const assigned = { workspaceId: orgId, projectId: project, assigneeId: employee.employeeId };
  const task = await idOf(manager.post('/tasks', { ...assigned, title: marks.teamTask }));
  const comment = await idOf(employee.post(`/tasks/${task}/comments`, { text: marks.teamTask }));
  const [notice] = await employee.list(`/notices?workspaceId=${orgId}`);
  return { project, task, comment, notice: notice.id };
}

async function addAttendance({ employee, manager }, marks, orgId) {
  const nights = { name: 'Nights', start: '22:00', end: '06:00', graceMinutes: 10 };
  const day = (date) => ({
    date,
    checkIn: `${date}T06:00:00Z`,
    checkOut: `${date}T14:00:00Z`,
    reason: marks.correction,
  });
  await manager.post('/attendance/corrections', {
    ...day('2027-03-08'),
    employeeId: employee.employeeId,
  });
  return {
    shift: await idOf(manager.post('/shifts', { orgId, ...nights, workingDays: [0, 1, 2] })),
    holiday: await idOf(manager.post('/holidays', { orgId, date: '2027-03-21', name: 'Nowruz' })),
    request: await idOf(employee.post('/attendance/requests', { orgId, ...day('2027-03-09') })),
  };
}

async function addPay({ employee, manager, hr }, marks, orgId) {
  const { employeeId } = employee;
  await hr.patch(`/employees/${employeeId}`, {
    baseSalary: marks.salary,
    salaryCurrency: 'IQD',
    leaveBalances: { vacation: 20 },
  });
  const askLeave = (startDate) => {
    const request = { orgId, type: 'vacation', startDate, endDate: startDate };
    return idOf(employee.post('/leave', { ...request, reason: marks.leave }));
  };
  await manager.post(`/leave/${await askLeave('2027-03-22')}/approve`);

  const lineOf = (run) => run.payslips.find((line) => line.employeeId === employeeId).id;
  const february = await hr.post('/payroll/calculate', { orgId, month: '2027-02' });
  await hr.post(`/payroll/${february.id}/process`);
  const leave = await askLeave('2027-03-23');
  const march = await hr.post('/payroll/calculate', { orgId, month: '2027-03' });
  await hr.patch(`/payslips/${lineOf(march)}`, { allowances: marks.draftAllowance });
  return { leave, payslip: lineOf(february), draftRun: march.id, draftLine: lineOf(march) };
}

export const invoiceFields = (clientName) => ({
  clientName,
  currency: 'USD',
  issueDate: '2027-03-01',
  dueDate: '2027-03-31',
  lines: [{ description: 'Shelving', qty: 2, unitPrice: '250' }],
});

async function addBooks({ accountant }, marks, orgId) {
  const add = (path, fields) => idOf(accountant.post(path, { orgId, ...fields }));
  const addInvoice = () => add('/invoices', invoiceFields(marks.books));
  const category = await add('/categories', { name: marks.books, kind: 'income' });
  const sale = { date: '2027-03-10', type: 'income', amount: '10', currency: 'USD' };
  const [draft, sent, partPaid] = [await addInvoice(), await addInvoice(), await addInvoice()];
  for (const id of [sent, partPaid]) await accountant.post(`/invoices/${id}/send`);
  const paid = await accountant.post(`/invoices/${partPaid}/payments`, sale);
  const transaction = await add('/transactions', { ...sale, categoryId: category });
  return { category, transaction, draft, sent, partPaid, payment: paid.payments[0].id };
}

/**
 * An organization with someone in every standing and a record of every kind. Records that belong
 * to a person are the `employee`'s, and carry `marks` that show wherever they leak.
 */
export async function makeWorld(server, number = 1) {
  const marks = {
    salary: `${number}7654321`,
    draftAllowance: `${number}2468013`,
    personalTask: `personal-${number} "وظيفة" \u2028 🙂`,
    teamTask: `team-task-${number}`,
    correction: `correction-${number}`,
    leave: `leave-reason-${number}`,
    books: `client-${number}`,
  };
  server.setTime('2027-03-01T06:00:00Z');
  const { orgId, inviteId, members, ...others } = await gatherPeople(server);
  const { employee } = members;

  // Everyone is still at work from last night, after a check-in that was sent late.
  server.setTime('2027-03-14T19:00:00Z');
  const checkIn = (person) => person.post('/attendance/check-in', { orgId, waitedMs: 3_600_000 });
  const ids = { org: orgId, invite: inviteId, record: await idOf(checkIn(employee)) };
  for (const person of Object.values(members)) if (person !== employee) await checkIn(person);

  server.setTime(now);
  for (const add of [addAccount, addTasks, addAttendance, addPay, addBooks]) {
    Object.assign(ids, await add(members, marks, orgId));
  }
  Object.assign(ids, { employee: employee.employeeId, membership: employee.membershipId });
  return { ids, marks, members, ...others };
}
