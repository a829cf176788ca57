import { describe, expect, test } from 'vitest';
import { startServer } from '../../testing/server';

const server = await startServer();
const onePixelPng =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

describe('a profile', () => {
  test('reads a phone number as people type it, and drops an emptied one', async () => {
    const person = await server.signIn();
    const save = async (phone) => (await person.send('PATCH', '/account', { phone })).body;
    expect((await save('\u200e+٩٦٤ (٧٧٠) 000-0000')).phone).toBe('+9647700000000');
    expect((await save('call me')).fields).toEqual({ phone: 'not_a_phone' });
    expect((await save(' ')).phone).toBeNull();
  });

  test('shares its phone only while the person is a member, and never renames their record', async () => {
    const { owner, employee } = await server.company(['employee']);
    const record = () => owner.get(`/employees/${employee.employeeId}`);
    await employee.patch('/account', { name: 'New name', phone: '07700000000' });
    expect(await record()).toMatchObject({ name: 'Test employee', phone: '07700000000' });

    await owner.delete(`/memberships/${employee.membershipId}`);
    await employee.patch('/account', { name: 'Later name' });
    expect(await record()).toMatchObject({ name: 'Test employee', phone: null });
  });

  test("leaves HR's spelling of the name alone when something else changes", async () => {
    const { owner, employee } = await server.company(['employee']);
    await owner.patch(`/employees/${employee.employeeId}`, { name: 'Full legal name' });
    await employee.patch('/account', { name: 'Test employee', timeZone: 'Europe/London' });
    expect((await owner.get(`/employees/${employee.employeeId}`)).name).toBe('Full legal name');
  });
});

describe('a photo', () => {
  test('is shown to its person, and to those who may see colleagues until removal', async () => {
    const company = await server.company(['manager', 'accountant', 'employee']);
    const { orgId, owner, manager, accountant, employee } = company;
    const outsider = await server.company([]);
    const { photoId } = await employee.put('/account/photo', { base64: onePixelPng });
    const open = (person, workspaceId) =>
      person.send('GET', `/photos/${photoId}?workspaceId=${workspaceId}`);

    expect(await manager.list(`/photos?orgId=${orgId}`)).toEqual([
      { id: photoId, employeeId: employee.employeeId },
    ]);
    expect((await open(manager, orgId)).body.uri).toBe(`data:image/png;base64,${onePixelPng}`);
    expect((await open(employee, employee.user.id)).status).toBe(200);
    expect((await open(accountant, orgId)).status).toBe(403);
    expect((await open(outsider.owner, outsider.orgId)).status).toBe(404);

    await owner.delete(`/memberships/${employee.membershipId}`);
    expect((await open(manager, orgId)).status).toBe(404);
  });

  test('must be a small picture, and a refused one leaves the old in place', async () => {
    const person = await server.signIn();
    const { photoId } = await person.put('/account/photo', { base64: onePixelPng });
    const upload = async (base64) =>
      (await person.send('PUT', '/account/photo', { base64 })).body.code;

    expect(await upload(btoa('<svg xmlns="http://www.w3.org/2000/svg"/>'))).toBe('not_a_picture');
    expect(await upload('not base64')).toBe('malformed');
    expect(await upload(`/9j/${'A'.repeat(220_000)}`)).toBe('too_large');
    expect((await person.get('/account')).photoId).toBe(photoId);
    expect((await person.delete('/account/photo')).photoId).toBeNull();
  });
});
