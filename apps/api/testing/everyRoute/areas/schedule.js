import { managersAndHr, members, self } from '../callers';

export async function addRows({ members: { manager }, ids }) {
  const nights = {
    name: 'Nights',
    start: '22:00',
    end: '06:00',
    graceMinutes: 10,
    workingDays: [0, 1, 2],
  };
  const shift = await manager.post('/shifts', { orgId: ids.org, ...nights });
  const holiday = await manager.post('/holidays', {
    orgId: ids.org,
    date: '2027-03-21',
    name: 'Nowruz',
  });
  return { shift: shift.id, holiday: holiday.id };
}

// prettier-ignore
export function expectations(id) {
  const org = { orgId: id.org };
  const ofEmployee = { orgId: id.org, employeeId: id.employee };
  const range = { from: '2027-03-01', to: '2027-03-31' };
  return [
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
  ];
}

export const ownRecordChanges = (id, { employeeId }) => [
  ['POST /roster', { orgId: id.org, employeeIds: [id.employee, employeeId], shiftId: id.shift }],
];
