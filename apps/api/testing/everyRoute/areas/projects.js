import { managers } from '../callers';

export async function addRows({ server, members: { manager }, ids }) {
  const { id } = await manager.post('/projects', { orgId: ids.org, name: 'Stocktaking' });
  // Such a row lasts only while a large project is being duplicated.
  const planned = { projectId: id, position: 1, taskId: 'since deleted', movedByDays: 7 };
  await server.services.database.write((db) =>
    db.insertInto('tasksToCopy').values(planned).execute(),
  );
  return { project: id };
}

// prettier-ignore
export function expectations(id) {
  const org = { orgId: id.org };
  return [
    ['GET /projects', managers, org],
    ['POST /projects', managers, { ...org, name: 'New' }],
    ['POST /projects', managers, { ...org, name: 'Copy', copyOf: id.project, deadline: '2027-04-01', leadId: id.employee }],
    ['GET /projects/{id}', managers, { id: id.project }],
    ['PATCH /projects/{id}', managers, { id: id.project, archived: true, leadId: id.employee }],
    ['DELETE /projects/{id}', managers, { id: id.project }],
    ['GET /projects/{id}/history', managers, { id: id.project }],
    ['GET /projects/{id}/activity', managers, { id: id.project }],
  ];
}
