import { describe, expect, test, vi } from 'vitest';
import { makePasskey, registerPasskey } from '../../testing/authenticator';
import { apiClient } from '../../testing/client';
import { startServer } from '../../testing/server';

const server = await startServer();
const eventually = (check) => vi.waitFor(check, { timeout: 10_000 });
const count = (events, area) => events.filter((event) => event.area === area).length;

/** Events arrive in order, so once a later one is here, any earlier one is too. */
async function catchUp(person, events) {
  const before = count(events, 'account');
  await registerPasskey(person, makePasskey());
  await eventually(() => expect(count(events, 'account')).toBe(before + 1));
}

/** How many events a listener gets for a change that only those who see colleagues may hear of. */
async function hearsOfInvite({ orgId, owner }, person, events) {
  await catchUp(person, events);
  const invite = { orgId, email: 'new@example.com', name: 'New hire', role: 'employee' };
  const before = events.length;
  await owner.post('/invites', invite);
  await catchUp(person, events);
  return count(events.slice(before), 'people');
}

describe('connecting', () => {
  test('needs a live token', async () => {
    await expect(server.nobody.listen()).rejects.toThrow(/401/);
    await expect(apiClient(server.url, () => 'made-up').listen()).rejects.toThrow(/401/);
  });

  test("joins only one's own organizations", async () => {
    const company = await server.company([]);
    const [stranger, invited] = [await server.signIn(), await server.signIn()];
    const { orgId, owner } = company;
    await owner.post('/invites', { orgId, email: invited.email, name: 'Invited', role: 'admin' });
    await expect(invited.listen(orgId)).rejects.toThrow("You don't have access");

    const { hub, events } = await stranger.listen();
    for (const target of [orgId, owner.user.id, 'not an id', undefined]) {
      await expect(hub.invoke('JoinOrganization', target)).rejects.toThrow("You don't have access");
    }
    expect(await hearsOfInvite(company, stranger, events)).toBe(0);
  });
});

describe('an open connection', () => {
  test('follows a change of role, both ways', async () => {
    const company = await server.company(['employee']);
    const { orgId, owner, employee } = company;
    const { events } = await employee.listen(orgId);
    async function become(role) {
      const before = count(events, 'workspaces');
      await owner.patch(`/memberships/${employee.membershipId}`, { role });
      await eventually(() => expect(count(events, 'workspaces')).toBe(before + 1));
    }

    expect(await hearsOfInvite(company, employee, events)).toBe(0);
    await become('manager');
    expect(await hearsOfInvite(company, employee, events)).toBe(1);
    await become('accountant');
    expect(await hearsOfInvite(company, employee, events)).toBe(0);
  });

  test('hears nothing of an organization after removal', async () => {
    const company = await server.company(['manager']);
    const { orgId, owner, manager } = company;
    const { hub, events } = await manager.listen(orgId);
    await owner.delete(`/memberships/${manager.membershipId}`);

    expect(await hearsOfInvite(company, manager, events)).toBe(0);
    await eventually(() => expect(count(events, 'workspaces')).toBe(1));
    await expect(hub.invoke('JoinOrganization', orgId)).rejects.toThrow();
  });

  test("closes when its session is revoked, and the person's others stay", async () => {
    const laptop = await server.signIn();
    const phone = await server.signIn(laptop.email);
    const [kept, revoked] = [await laptop.listen(), await phone.listen()];
    const { id } = (await phone.list('/sessions')).find(({ current }) => current);
    await laptop.delete(`/sessions/${id}`);

    await eventually(() => expect(revoked.hub.state).toBe('Disconnected'));
    await eventually(() => expect(count(kept.events, 'account')).toBe(1));
    await expect(phone.listen()).rejects.toThrow(/401/);
  });

  test('closes when its token expires, and a fresh token connects again', async () => {
    server.setTime('2027-03-01T09:00:00Z');
    const person = await server.signIn();
    server.setTime('2027-03-01T09:14:58Z');
    const withFirstToken = apiClient(server.url, () => person.accessToken);
    const { hub } = await withFirstToken.listen();
    const reason = await new Promise((resolve) => hub.onclose(resolve));
    expect(reason.message).toContain('Token expired');

    server.setTime('2027-03-01T09:15:00Z');
    await expect(withFirstToken.listen()).rejects.toThrow(/401/);
    expect((await person.listen()).hub.state).toBe('Connected');
    server.setTime();
  });
});
