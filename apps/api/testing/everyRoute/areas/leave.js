import { managers, managersAndHr, members, self } from '../callers';

export const after = ['people', 'schedule'];

export const marks = {
  leave: { text: (world) => `leave-reason-${world}`, readers: [...managersAndHr, ...self] },
};

export async function addRows({ members: { employee, manager }, marks, ids }) {
  const ask = (date) =>
    employee.post('/leave', {
      orgId: ids.org,
      type: 'vacation',
      startDate: date,
      endDate: date,
      reason: marks.leave,
    });
  await manager.post(`/leave/${(await ask('2027-03-22')).id}/approve`);
  return { leave: (await ask('2027-03-23')).id };
}

// prettier-ignore
export function expectations(id) {
  const org = { orgId: id.org };
  const ofEmployee = { orgId: id.org, employeeId: id.employee };
  return [
    ['POST /leave', members, { ...org, type: 'unpaid', startDate: '2027-04-05', endDate: '2027-04-06' }],
    ['POST /leave', [...managersAndHr, ...self], { ...ofEmployee, type: 'unpaid', startDate: '2027-04-12', endDate: '2027-04-13' }],
    ['GET /leave', members, org],
    ['GET /leave', [...managersAndHr, ...self], ofEmployee],
    ['GET /leave/balances', [...managersAndHr, ...self], ofEmployee],
    ['GET /leave/away', managersAndHr, org],
    ['GET /leave/{id}', [...managersAndHr, ...self], { id: id.leave }],
    ['POST /leave/{id}/approve', managers, { id: id.leave }],
    ['POST /leave/{id}/reject', managers, { id: id.leave }],
    ['POST /leave/{id}/shorten', [...managers, ...self], { id: id.leave, endDate: '2027-03-23' }],
    ['POST /leave/{id}/cancel', [...managers, ...self], { id: id.leave }],
  ];
}
