import { describe, expect, test, vi } from 'vitest';
import { startServer } from '../../testing/server';

const server = await startServer();

describe('invites', () => {
  test('reach the address in any letter case, and only its holder can accept', async () => {
    const { orgId, owner } = await server.company([]);
    const [invited, stranger] = [await server.signIn(), await server.signIn()];
    const email = ` ${invited.email.toUpperCase()} `;
    const invite = await owner.post('/invites', { orgId, email, name: 'New hire', role: 'hr' });

    expect(server.outbox.at(-1).text).toContain(`/invite/${invite.id}`);
    expect((await stranger.send('POST', `/invites/${invite.id}/accept`)).status).toBe(404);
    expect(await invited.list('/invites')).toMatchObject([{ orgName: 'Example Trading' }]);
    await invited.post(`/invites/${invite.id}/accept`);
    expect(await invited.list('/workspaces')).toMatchObject([
      { id: invited.user.id, kind: 'personal' },
      { id: orgId, role: 'hr', employeeId: invite.employeeId },
    ]);
  });

  test('give no role above what the inviter may grant, and skip active members', async () => {
    const { orgId, owner, admin, hr } = await server.company(['admin', 'hr']);
    const invite = async (by, role, email = 'new@example.com') =>
      (await by.send('POST', '/invites', { orgId, email, name: 'New hire', role })).status;

    expect(await invite(hr, 'manager')).toBe(403);
    expect(await invite(admin, 'admin')).toBe(403);
    expect(await invite(owner, 'owner')).toBe(400);
    expect(await invite(owner, 'employee', hr.email)).toBe(422);
    expect(await invite(owner, 'admin')).toBe(200);
    expect(await invite(hr, 'employee')).toBe(403);
  });

  test('show on the screens of those who may see colleagues', async () => {
    const { orgId, manager, hire } = await server.company(['manager']);
    const { events } = await manager.listen(orgId);
    await hire('employee');
    await vi.waitFor(() =>
      expect(events).toContainEqual(expect.objectContaining({ area: 'people' })),
    );
    const first = await manager.get(`/people?orgId=${orgId}&limit=2`);
    const rest = await manager.list(`/people?orgId=${orgId}&cursor=${first.nextCursor}`);
    expect([...first.items, ...rest].map(({ name }) => name)).toEqual([
      'Test employee',
      'Test manager',
      'Test owner',
    ]);
  });
});
