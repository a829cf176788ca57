export async function addRows({ server, members: { owner }, ids }) {
  const { id } = await owner.post('/employees', { orgId: ids.org, name: 'Test porter' });
  const setting = { employeeId: id, since: '2027-03-15T06:00:00.000Z' };
  await server.services.database.db.insertInto('kioskOnlyPeople').values(setting).execute();
}
