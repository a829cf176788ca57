import { managersAndHr, members, self } from '../callers';

const june = { startsOn: '2027-06-01', endsOn: '2027-06-30' };
const july = { startsOn: '2027-07-01', endsOn: '2027-07-31' };

const dayOff = (employeeId) => ({ employeeId, date: '2027-06-02', shiftId: null });
const everyOtherDay = (employeeId, shiftId) => ({ employeeId, shiftIds: [shiftId, null] });

export async function addRows({ members: { manager, employee }, ids }) {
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
  const short = await manager.post('/shifts', {
    orgId: ids.org,
    ...nights,
    name: 'Short nights',
    end: '04:00',
  });
  const swap = await manager.post('/shift-swaps', {
    orgId: ids.org,
    fromShiftId: shift.id,
    toShiftId: short.id,
    ...june,
  });
  const employeeId = employee.employeeId;
  await manager.post('/roster', {
    orgId: ids.org,
    employeeIds: [employeeId],
    shiftId: shift.id,
    ...june,
  });
  await manager.put('/rota', {
    orgId: ids.org,
    days: [{ employeeId, date: june.startsOn, shiftId: null }],
  });
  return { shift: shift.id, shortShift: short.id, swap: swap.id, holiday: holiday.id };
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
    ['DELETE /roster', managersAndHr, { ...ofEmployee, ...june }],
    ['GET /rota', [...managersAndHr, ...self], { ...ofEmployee, ...range }],
    ['GET /rota', members, { ...org, ...range }],
    ['PUT /rota', managersAndHr, { ...org, days: [{ ...dayOff(id.employee), shiftId: id.shift }] }],
    ['POST /rota/repeat', managersAndHr, { ...org, ...july, patterns: [everyOtherDay(id.employee, id.shift)] }],
    ['GET /rota/sheet', [...managersAndHr, ...self], { ...ofEmployee, ...range }],
    ['GET /rota/sheet', members, { ...org, ...range, to: '2027-03-07' }],
    ['GET /shift-swaps', managersAndHr, org],
    ['POST /shift-swaps', managersAndHr, { ...org, ...july, fromShiftId: id.shift, toShiftId: id.shortShift }],
    ['PATCH /shift-swaps/{id}', managersAndHr, { id: id.swap, endsOn: '2027-06-29' }],
    ['DELETE /shift-swaps/{id}', managersAndHr, { id: id.swap }],
    ['GET /holidays', members, org],
    ['POST /holidays', managersAndHr, { ...org, date: '2027-05-01', name: 'Labour Day' }],
    ['PATCH /holidays/{id}', managersAndHr, { id: id.holiday, name: 'Newroz' }],
    ['DELETE /holidays/{id}', managersAndHr, { id: id.holiday }],
  ];
}

export const ownRecordChanges = (id, { employeeId }) => [
  ['POST /roster', { orgId: id.org, employeeIds: [id.employee, employeeId], shiftId: id.shift }],
  ['DELETE /roster', { orgId: id.org, employeeId, ...june }],
  ['PUT /rota', { orgId: id.org, days: [dayOff(id.employee), dayOff(employeeId)] }],
  [
    'POST /rota/repeat',
    { orgId: id.org, ...july, patterns: [everyOtherDay(employeeId, id.shift)] },
  ],
];
