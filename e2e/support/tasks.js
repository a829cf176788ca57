import { expect, text } from './test.js';

export const card = (scope, title) => scope.getByRole('group', { name: title, exact: true });
export const choose = (scope, name) =>
  scope.getByRole('radio', { name, exact: typeof name === 'string' }).click();
export const isLive = (page) => expect(text(page, /^Live$/)).toBeVisible();
export const inMinutes = (minutes) => new Date(Date.now() + minutes * 60_000).toISOString();

export async function team(server) {
  const company = await server.company();
  const { orgId, manager } = company;
  const add = (title, fields) => manager.post('/tasks', { workspaceId: orgId, title, ...fields });
  const edit = ({ id, version }, changes) => manager.patch(`/tasks/${id}`, { version, ...changes });
  return {
    ...company,
    add,
    edit,
    home: `/w/${orgId}`,
    held: { assigneeId: company.employee.employeeId },
  };
}
