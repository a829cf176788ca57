import { managers } from '../callers';

const schedule = { weekdays: [0, 1, 2, 3, 4, 5, 6], dueTime: '23:59', onHolidays: true };

export async function addRows({ members: { manager }, ids }) {
  const orgId = ids.org;
  const fields = { orgId, title: 'Close up', ...schedule, peopleIds: [ids.employee] };
  await manager.put('/morning-mail', { orgId, isOn: true, language: 'ar' });
  return { routine: (await manager.post('/routines', fields)).id };
}

// prettier-ignore
export function expectations(id) {
  const org = { orgId: id.org };
  const week = { from: '2027-03-01', to: '2027-03-07' };
  return [
    ['GET /routines', managers, org],
    ['POST /routines', managers, { ...org, title: 'New', ...schedule, peopleIds: [id.employee], steps: [{ text: 'Lock up' }] }],
    ['GET /routines/{id}', managers, { id: id.routine }],
    ['PATCH /routines/{id}', managers, { id: id.routine, state: 'paused', peopleIds: [id.employee] }],
    ['GET /routines/{id}/tasks', managers, { id: id.routine, date: week.from }],
    ['GET /routine-days', managers, { ...org, ...week, routineId: id.routine }],
    ['GET /morning-mail', managers, org],
    ['PUT /morning-mail', managers, { ...org, isOn: true, language: 'en' }],
  ];
}
