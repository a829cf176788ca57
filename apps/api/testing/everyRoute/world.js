import { pairKiosk } from '../kiosks';
import { allMarks, areas } from './loadAreas';

async function gatherPeople(server) {
  const { orgId, hire, ...members } = await server.company([
    'admin',
    'manager',
    'hr',
    'accountant',
    'employee',
  ]);
  const { owner } = members;
  // Both would see everything if their status were overlooked.
  const [invited, removed] = [await server.signIn(), await hire('admin')];
  const invite = { orgId, email: invited.email, name: 'Test invitee', role: 'admin' };
  const { id: inviteId } = await owner.post('/invites', invite);
  await owner.delete(`/memberships/${removed.membershipId}`);
  const colleague = await hire('employee', 'Test colleague');
  return { orgId, inviteId, members: { ...members, colleague }, invited, removed };
}

/**
 * An organization with someone in every standing and a record of every kind. Records that belong
 * to a person are the `employee`'s, and carry `marks` that show wherever they leak.
 */
export async function makeWorld(server, number = 1) {
  const marks = Object.fromEntries(allMarks.map(([kind, { text }]) => [kind, text(number)]));
  server.setTime('2027-03-01T06:00:00Z');
  const { orgId, inviteId, members, ...others } = await gatherPeople(server);
  const { employee } = members;
  const kiosk = await pairKiosk(server, members.owner, { orgId });
  const ids = {
    org: orgId,
    invite: inviteId,
    user: employee.user.id,
    employee: employee.employeeId,
    membership: employee.membershipId,
  };

  async function addAt(time, step) {
    server.setTime(time);
    for (const area of areas)
      Object.assign(ids, await area[step]?.({ server, members, kiosk, marks, ids }));
  }
  await addAt('2027-03-14T19:00:00Z', 'addRowsLastNight');
  // Monday morning in Baghdad, where the clock then stays.
  await addAt('2027-03-15T06:00:00Z', 'addRows');
  return { ids, marks, members, kiosk, ...others };
}
