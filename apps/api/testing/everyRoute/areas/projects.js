import { managers } from '../callers';

export async function addRows({ members: { manager }, ids }) {
  return { project: (await manager.post('/projects', { orgId: ids.org, name: 'Stocktaking' })).id };
}

// prettier-ignore
export function expectations(id) {
  const org = { orgId: id.org };
  return [
    ['GET /projects', managers, org],
    ['POST /projects', managers, { ...org, name: 'New' }],
    ['GET /projects/{id}', managers, { id: id.project }],
    ['PATCH /projects/{id}', managers, { id: id.project, archived: true }],
    ['DELETE /projects/{id}', managers, { id: id.project }],
    ['GET /projects/{id}/history', managers, { id: id.project }],
    ['GET /projects/{id}/activity', managers, { id: id.project }],
  ];
}
