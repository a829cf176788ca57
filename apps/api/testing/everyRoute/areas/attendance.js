import { hr, leaders, managersAndHr, members, self } from '../callers';

export const marks = {
  correction: {
    text: (world) => `correction-${world}`,
    readers: [...managersAndHr, ...self],
    record: 'record',
  },
};

const workedDay = (date, reason) => ({
  date,
  checkIn: `${date}T06:00:00Z`,
  checkOut: `${date}T14:00:00Z`,
  reason,
});
const day = workedDay('2027-03-10', 'Forgot');
const excuse = { date: '2027-03-11', reason: 'Unwell' };
const leaving = { date: '2027-03-14', reason: 'Went home' };
const breakRules = { paidBreakMinutes: 20, lunchMinutes: 45 };

/** Everyone is still at work from last night, after a check-in that was sent late. */
export async function addRowsLastNight({ members: { employee, ...others }, ids }) {
  const checkIn = (person) =>
    person.post('/attendance/check-in', { orgId: ids.org, waitedMs: 3_600_000 });
  const record = await checkIn(employee);
  for (const person of Object.values(others)) await checkIn(person);
  return { record: record.id };
}

export async function addRows({ server, members: { employee, manager, owner }, marks, ids }) {
  const [corrected, requested] = ['2027-03-08', '2027-03-09'].map((date) =>
    workedDay(date, marks.correction),
  );
  await manager.post('/attendance/corrections', { ...corrected, employeeId: ids.employee });
  const org = { orgId: ids.org };
  const holiday = workedDay('2027-03-03', 'Stocktaking');
  await manager.post('/holidays', { ...org, date: holiday.date, name: 'Stocktaking day' });
  const extra = await manager.post('/attendance/corrections', {
    ...holiday,
    employeeId: ids.employee,
  });
  await owner.post('/attendance/close', { ...org, month: '2027-01' });
  await owner.send('PUT', '/attendance/break-rules', { ...org, ...breakRules });
  await server.services.database.db
    .insertInto('reportedNoShows')
    .values({ employeeId: ids.employee, date: '2027-03-11' })
    .execute();
  return {
    overtimeRecord: extra.id,
    request: (await employee.post('/attendance/requests', { orgId: ids.org, ...requested })).id,
  };
}

// prettier-ignore
export function expectations(id) {
  const org = { orgId: id.org };
  const ofEmployee = { orgId: id.org, employeeId: id.employee };
  const month = { month: '2027-03' };
  const range = { from: '2027-03-01', to: '2027-03-31' };
  return [
    ['POST /attendance/check-in', members, org],
    ['POST /attendance/check-out', members, org],
    ['POST /attendance/break', members, { ...org, kind: 'lunch' }],
    ['POST /attendance/resume', members, org, 422],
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
    ['POST /attendance/corrections/check-out', managersAndHr, { ...leaving, employeeId: id.employee }],
    ['POST /attendance/corrections/planned-breaks', managersAndHr, { ...org, reason: 'Lunch', records: [{ id: id.overtimeRecord }] }, 422],
    ['POST /attendance/excuse', managersAndHr, { ...excuse, employeeId: id.employee }],
    ['POST /attendance/overtime', managersAndHr, { ...org, status: 'approved', records: [{ id: id.overtimeRecord }] }],
    ['GET /attendance/month-status', managersAndHr, { ...org, ...month }],
    ['POST /attendance/close', hr, { ...org, month: '2027-02' }],
    ['POST /attendance/reopen', hr, { ...org, month: '2027-01', reason: 'A missed day' }],
    ['PUT /attendance/break-rules', leaders, { ...org, ...breakRules }],
    ['POST /attendance/confirm', managersAndHr, { ...org, ids: [id.record] }],
    ['GET /attendance/grid', managersAndHr, org],
    ['GET /attendance/attention', managersAndHr, org],
    ['GET /attendance/attention/count', managersAndHr, org],
    ['GET /attendance/timesheet', managersAndHr, { ...org, ...month }],
    ['GET /attendance/timesheet/export', managersAndHr, { ...org, ...month }],
    ['GET /attendance/timesheet/export', managersAndHr, { ...ofEmployee, ...month }],
  ];
}

export const ownRecordChanges = (id, { employeeId }) => [
  ['POST /attendance/corrections', { ...day, employeeId }],
  ['POST /attendance/corrections/check-out', { ...leaving, employeeId }],
  ['POST /attendance/excuse', { ...excuse, employeeId }],
  ['POST /attendance/corrections/bulk', { orgId: id.org, ...day, people: [{ employeeId }] }],
];
