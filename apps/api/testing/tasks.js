/** A company, and the calls that tests of its tasks make most. */
export async function teamWithTasks(server) {
  const company = await server.company(['manager', 'employee', 'hr']);
  const { orgId, manager, employee } = company;
  const bellOf = (who) => who.list(`/notices?workspaceId=${orgId}&limit=200`);
  return {
    ...company,
    bellOf,
    assign: (fields) =>
      manager.post('/tasks', {
        workspaceId: orgId,
        title: 'Close the kitchen',
        assigneeId: employee.employeeId,
        ...fields,
      }),
    /** Edits the task as it now stands, and gives the whole reply. */
    async edit(who, { id }, changes) {
      const { version } = await manager.get(`/tasks/${id}`);
      return who.send('PATCH', `/tasks/${id}`, { version, ...changes });
    },
    feedOf: ({ id }) => manager.list(`/tasks/${id}/activity`),
    kindsInBell: async (who) => (await bellOf(who)).map(({ kind }) => kind).sort(),
  };
}

/** A time in March 2027, such as `01T09:00`, on the clock in Baghdad. */
export const inMarch = (wall) => new Date(`2027-03-${wall}:00+03:00`).toISOString();
