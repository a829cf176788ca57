import { members } from '../callers';

export const after = ['tasks'];

export async function addRows({ members: { employee }, ids }) {
  return { notice: (await employee.list(`/notices?workspaceId=${ids.org}`))[0].id };
}

// prettier-ignore
export function expectations(id) {
  return [
    ['GET /notices', members, { workspaceId: id.org }],
    ['GET /notices/unread', members, { workspaceId: id.org }],
    ['POST /notices/read', members, { workspaceId: id.org, ids: [id.notice] }],
  ];
}
